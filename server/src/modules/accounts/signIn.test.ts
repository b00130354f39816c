import { describe, expect, it, onTestFinished } from 'vitest';
import { createDriver, createEmail, dumpDatabase, sendRequest } from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { MINUTE_MS } from '../../platform/clock';
import { AUTH_REQUESTS_PER_IP, CODES_PER_EMAIL, PASSWORD_ATTEMPTS_PER_EMAIL } from './rateLimits';

const PASSWORD = 'contraseña larga';
const server = setUpSuiteServer();

const postAuthRequest = (path: string, body: object) =>
  sendRequest(server.url, `POST /auth/${path}`, body);

async function requestCode(path: string, email: string, password?: string) {
  expect(await postAuthRequest(path, { email, password })).toMatchObject({
    status: 202,
    body: undefined,
  });
  return server.mailbox.waitForCode(email);
}

const getIncorrectCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-up', () => {
  it('creates a driver when the password arrives with the mailed code', async () => {
    const email = createEmail();
    const code = await requestCode('sign-up', email, PASSWORD);
    const { body } = await postAuthRequest('otp/verify', { email, code, password: PASSWORD });
    expect(body.user).toMatchObject({ email, role: 'driver' });
    expect((await postAuthRequest('sign-in', { email, password: PASSWORD })).body.user).toEqual(
      body.user,
    );
  });

  it("opens nothing for a stranger who signs up with an existing account's address", async () => {
    const { email, password } = await createDriver(server);
    await requestCode('sign-up', email, 'stranger password');
    expect(
      (await postAuthRequest('sign-in', { email, password: 'stranger password' })).status,
    ).toBe(400);
    expect((await postAuthRequest('sign-in', { email, password })).status).toBe(200);
  });

  it("never activates a stranger's password when the owner uses that sign-up's code", async () => {
    const email = createEmail();
    const code = await requestCode('sign-up', email, 'stranger password');
    expect((await postAuthRequest('otp/verify', { email, code })).status).toBe(200);
    expect(
      (await postAuthRequest('sign-in', { email, password: 'stranger password' })).status,
    ).toBe(400);
  });

  it('stores the password only as an argon2id hash', async () => {
    const { password } = await createDriver(server);
    const dump = await dumpDatabase(server);
    expect(dump).toContain('$argon2id$');
    expect(dump).not.toContain(password);
  });
});

describe('password sign-in', () => {
  it('ignores case and outer spaces in the address', async () => {
    const { email, password } = await createDriver(server);
    expect(
      (await postAuthRequest('sign-in', { email: ` ${email.toUpperCase()} `, password })).status,
    ).toBe(200);
  });

  it('accepts a password whose ñ is composed differently', async () => {
    const email = createEmail();
    const code = await requestCode('sign-up', email, PASSWORD);
    await postAuthRequest('otp/verify', { email, code, password: PASSWORD });
    expect(
      (await postAuthRequest('sign-in', { email, password: PASSWORD.normalize('NFD') })).status,
    ).toBe(200);
  });

  it('answers the same 400 for an incorrect password and an unknown address', async () => {
    const { email } = await createDriver(server);
    const known = await postAuthRequest('sign-in', { email, password: 'incorrect' });
    const unknown = await postAuthRequest('sign-in', {
      email: createEmail(),
      password: 'incorrect',
    });
    expect(known).toMatchObject({ status: 400, body: { code: 'invalid_credentials' } });
    expect(unknown).toMatchObject({ status: 400, body: known.body });
  });
});

describe('one-time codes', () => {
  it('works once, also when sent twice in parallel', async () => {
    const { email } = await createDriver(server);
    const code = await requestCode('otp/request', email);
    const responses = await Promise.all([
      postAuthRequest('otp/verify', { email, code }),
      postAuthRequest('otp/verify', { email, code }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('after %i minutes gets status %i', async (minuteCount, status) => {
    const { email } = await createDriver(server);
    const code = await requestCode('otp/request', email);
    server.clock.advance(minuteCount * MINUTE_MS);
    expect((await postAuthRequest('otp/verify', { email, code })).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i incorrect attempts gets status %i', async (attemptCount, status) => {
    const { email } = await createDriver(server);
    const code = await requestCode('otp/request', email);
    for (let index = 0; index < attemptCount; index++) {
      const { body } = await postAuthRequest('otp/verify', { email, code: getIncorrectCode(code) });
      expect(body.code).toBe('invalid_code');
    }
    expect((await postAuthRequest('otp/verify', { email, code })).status).toBe(status);
  });

  it.each(['otp/request', 'password-reset'])(
    '%s answers 202 for an unknown address and mails no code',
    async (path) => {
      const email = createEmail();
      expect((await postAuthRequest(path, { email })).status).toBe(202);
      expect((await server.mailbox.waitForMessage(email)).text).not.toMatch(/\d{6}/);
    },
  );

  it.each([
    ['en', 'is your Vigenta code'],
    ['es', 'es tu código de Vigenta'],
  ])('is mailed in language %s', async (language, subject) => {
    const { email } = await createDriver(server);
    await postAuthRequest('otp/request', { email, language });
    expect((await server.mailbox.waitForMessage(email)).subject).toContain(subject);
  });
});

describe('password reset', () => {
  async function resetPassword(email: string) {
    const code = await requestCode('password-reset', email);
    await postAuthRequest('otp/verify', { email, code, password: PASSWORD });
  }

  it('replaces the password', async () => {
    const { email, password: oldPassword } = await createDriver(server);
    await resetPassword(email);
    expect((await postAuthRequest('sign-in', { email, password: oldPassword })).status).toBe(400);
    expect((await postAuthRequest('sign-in', { email, password: PASSWORD })).status).toBe(200);
  });

  it('ends the existing sessions at once', async () => {
    const driver = await createDriver(server);
    await resetPassword(driver.email);
    expect((await driver.request('GET /documents')).status).toBe(401);
    expect((await postAuthRequest('refresh', driver.session)).status).toBe(401);
  });
});

describe('rate limits', () => {
  async function exhaustPasswordAttempts(email: string) {
    for (let index = 0; index < PASSWORD_ATTEMPTS_PER_EMAIL.maxCount; index++) {
      await postAuthRequest('sign-in', { email, password: 'incorrect' });
    }
  }

  it('refuses even the correct password after too many attempts, with Retry-After', async () => {
    const { email, password } = await createDriver(server);
    await exhaustPasswordAttempts(email);
    const { status, headers } = await postAuthRequest('sign-in', { email, password });
    expect(status).toBe(429);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('lets the owner sign in by code while password attempts are blocked', async () => {
    const { email } = await createDriver(server);
    await exhaustPasswordAttempts(email);
    const code = await requestCode('otp/request', email);
    expect((await postAuthRequest('otp/verify', { email, code })).status).toBe(200);
  });

  it('limits the codes mailed to one address', async () => {
    const email = createEmail();
    for (let index = 0; index < CODES_PER_EMAIL.maxCount; index++)
      await postAuthRequest('otp/request', { email });
    expect((await postAuthRequest('sign-up', { email, password: PASSWORD })).status).toBe(429);
  });

  it('signs in a depot of 100 drivers behind one IP address together', async () => {
    const drivers = await Promise.all(
      Array.from({ length: 100 }, () => createDriver(server, { profile: null })),
    );
    const responses = await Promise.all(
      drivers.map(({ email, password }) => postAuthRequest('sign-in', { email, password })),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(100);
  });

  it('limits the requests from one IP address', async () => {
    const { rateLimiter } = server.context;
    await rateLimiter.reset(AUTH_REQUESTS_PER_IP, '127.0.0.1');
    onTestFinished(() => rateLimiter.reset(AUTH_REQUESTS_PER_IP, '127.0.0.1'));
    for (let index = 0; index < AUTH_REQUESTS_PER_IP.maxCount; index++) {
      await rateLimiter.consume(AUTH_REQUESTS_PER_IP, '127.0.0.1');
    }
    expect((await postAuthRequest('otp/request', { email: createEmail() })).status).toBe(429);
  });
});
