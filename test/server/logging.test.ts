import { expect, it } from 'vitest';
import { createCompany, createDriver, createFileForm, putChanges } from '../support';
import { setUpSuiteServer } from '../support/suiteServer';

const server = setUpSuiteServer();

it('logs requests without tokens, codes or personal data', async () => {
  const driver = await createDriver(server);
  const { reviewer } = await createCompany(server);
  const { email, password } = driver;
  await driver.request('POST /auth/otp/request', { email });
  const code = await server.mailbox.waitForCode(email);
  await putChanges(driver, '/profile', { fullName: 'Ana Munoz' });
  await driver.request('POST /files', createFileForm('text', 'Munoz.pdf'));
  await reviewer.request('GET /company/drivers?search=Munoz');
  await reviewer.request('GET /unknown/Munoz');
  await driver.request('POST /auth/otp/verify', { email, code, password });

  const logText = server.logLines.join('');
  expect(logText).toContain('"route":"/company/drivers","status":200');
  const jwtPrefix = 'eyJ';
  for (const value of [email, password, `"${code}"`, jwtPrefix, 'Munoz'])
    expect(logText).not.toContain(value);
});

it("logs a failed query's code and stack, but not its parameters", async () => {
  const { database, logger } = server.context;
  const error = await database.query('SELECT $1::uuid', ['12345678Z']).catch((reason) => reason);
  expect(error.message).toContain('12345678Z');
  logger.error({ error }, 'request failed');

  const logLine = server.logLines.at(-1);
  expect(JSON.parse(logLine).error).toMatchObject({
    code: '22P02',
    stackFrames: expect.any(Array),
  });
  expect(logLine).not.toContain('12345678Z');
});
