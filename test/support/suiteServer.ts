import { beforeAll } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Runs one test server for the calling Vitest file. The result is usable inside hooks and tests. */
export function setUpSuiteServer() {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
    return server.stop;
  });
  return server;
}
