import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { MINUTE_MS } from '../clock';
import { getErrorMessage } from '../errors';
import type { Settings } from '../settings';

/** Allows 10 MB at 50 kbit/s. Node's default of 5 minutes cuts off an upload on a weak signal. */
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
const SOCKET_IDLE_TIMEOUT_MS = 2 * MINUTE_MS;
/** Longer than the 60 s for which common proxies reuse a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

interface Listener {
  url: string;
  /** Refuses new connections, and resolves when the requests in flight have finished. */
  close(): Promise<void>;
}

function createServer(app: http.RequestListener, tls: Settings['tls']): http.Server {
  const options = { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  if (tls === undefined) return http.createServer(options, app);
  try {
    return https.createServer({ ...options, ...tls }, app);
  } catch (cause) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must hold a PEM certificate and its key.', {
      cause,
    });
  }
}

async function closeServer(server: http.Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const pollTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}

export async function startListener(
  app: http.RequestListener,
  { host, port, tls }: Pick<Settings, 'host' | 'port' | 'tls'>,
): Promise<Listener> {
  const server = createServer(app, tls).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  try {
    await once(server.listen(port, host), 'listening');
  } catch (cause) {
    throw new Error(`Cannot listen (${getErrorMessage(cause)}). Set another PORT or HOST.`, {
      cause,
    });
  }
  const urlHost = isIPv6(host) ? `[${host}]` : host;
  return {
    url: `${tls ? 'https' : 'http'}://${urlHost}:${(server.address() as AddressInfo).port}`,
    close: () => closeServer(server),
  };
}
