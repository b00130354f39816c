import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import selfsigned from 'selfsigned';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createDocument, createDriver, listNotices, registerDevice } from '../support';
import { createDeployment, type Deployment } from '../support/deployment';
import { buildServer, type ServerBuild } from '../support/serverProcess';
import { startTcpProxy } from '../support/tcpProxy';

let build: ServerBuild;
let deployment: Deployment;

beforeAll(async () => {
  build = await buildServer();
  deployment = await createDeployment(build);
  return () => deployment.destroy().then(build.remove);
});

describe('start-up', () => {
  it.each([
    [{ TOKEN_SECRET: '' }, /^Invalid settings.*TOKEN_SECRET.*\n$/],
    [{ TRUST_PROXY: '' }, /^Set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY.*\n$/],
    [{ TRUST_PROXY: 'yes' }, /^TRUST_PROXY must be.*\n$/],
  ])('exits with one line for %j', async (overrides, message) => {
    await expect(deployment.startInstance(overrides)).rejects.toThrow(message);
  });

  it('exits with one line when the database is unreachable', async () => {
    const proxy = await startTcpProxy(deployment.environment.DATABASE_URL, 5432);
    proxy.stop();
    await expect(deployment.startInstance({ DATABASE_URL: proxy.url })).rejects.toThrow(
      /^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/,
    );
  });

  it('sends reminders with no further set-up, once from two instances', async () => {
    const driver = await createDriver(deployment);
    await createDocument(deployment, driver, { daysLeft: 5 });
    // The instances run on the real clock, so choose a zone where it is past 08:00.
    const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Tokyo' : 'America/Sao_Paulo';
    await deployment.context.database.query('UPDATE notification_prefs SET time_zone = $1', [
      timeZone,
    ]);

    const instances = await Promise.all([deployment.startInstance(), deployment.startInstance()]);
    onTestFinished(async () => {
      for (const instance of instances) await instance.stop();
    });
    await registerDevice(driver);
    await expect
      .poll(() => listNotices(driver), { timeout: 20_000 })
      .toMatchObject([{ kind: 'reminder', leadDay: 7 }]);
  });
});

describe('with its own certificate', () => {
  let certificate: string;

  beforeAll(async () => {
    const pems = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
      algorithm: 'sha256',
      extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
    });
    certificate = pems.cert;
    const TLS_CERT_FILE = path.join(deployment.environment.FILES_DIR, 'cert.pem');
    const TLS_KEY_FILE = path.join(deployment.environment.FILES_DIR, 'key.pem');
    await writeFile(TLS_CERT_FILE, pems.cert);
    await writeFile(TLS_KEY_FILE, pems.private);
    const instance = await deployment.startInstance({
      TLS_CERT_FILE,
      TLS_KEY_FILE,
      TRUST_PROXY: '',
    });
    return () => instance.stop();
  });

  it('serves HTTPS with HSTS', async () => {
    const [response] = await once(
      https.get(`${deployment.url}/health`, { ca: certificate }),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
    expect(response.headers['strict-transport-security']).toContain('max-age');
  });

  it('refuses plain HTTP', async () => {
    await expect(fetch(`${deployment.url.replace('https', 'http')}/health`)).rejects.toThrow();
  });
});

describe('behind a proxy', () => {
  beforeAll(async () => {
    await deployment.startInstance();
  });

  it('refuses a request that the proxy did not receive over HTTPS', async () => {
    const response = await fetch(`${deployment.url}/documents`, {
      headers: { 'X-Forwarded-Proto': 'http' },
    });
    expect(await response.json()).toMatchObject({ code: 'https_required' });
  });

  it('answers a plain health check', async () => {
    expect((await fetch(`${deployment.url}/health`)).status).toBe(200);
  });

  it('renders a PDF in the built worker', async () => {
    const driver = await createDriver(deployment);
    const { files } = await createDocument(deployment, driver, { type: 'insurance' });
    expect((await driver.request(`GET ${files[0].url}/pages/1`)).status).toBe(200);
  });
});
