import { beforeAll, expect, it } from 'vitest';
import { createCompany, createDriver, createEmail, dumpDatabase, sendRequest } from '../support';
import { setUpSuiteServer } from '../support/suiteServer';
import { buildServer, type ServerBuild } from '../support/serverProcess';

let build: ServerBuild;
const server = setUpSuiteServer();

beforeAll(async () => {
  build = await buildServer();
  return build.remove;
});

/** `commandLine` is split at spaces. */
async function runAdmin(commandLine: string) {
  const environment = { DATABASE_URL: server.context.settings.databaseUrl };
  return (await build.runAdmin(environment, commandLine.split(' '))).stdout;
}

async function getCompanyAfterCodeSignIn(email: string) {
  await sendRequest(server.url, 'POST /auth/otp/request', { email });
  const code = await server.mailbox.waitForCode(email);
  const { body: session } = await sendRequest(server.url, 'POST /auth/otp/verify', { email, code });
  return (await sendRequest(server.url, 'GET /company', undefined, session.accessToken)).body;
}

it('lists the commands in --help', async () => {
  expect(await runAdmin('--help')).toMatch(/create-company.*add-reviewer.*remove-reviewer/s);
});

it('creates a company whose reviewer signs in by code, and prints its invite code', async () => {
  const email = createEmail();
  const output = await runAdmin(
    `create-company --name Alba --tax-id b-50.123.454 --reviewer ${email.toUpperCase()}`,
  );
  const [, inviteCode] = output.match(/Invite code: ([2-9A-HJKMNP-Z]{8})$/m);
  expect(await getCompanyAfterCodeSignIn(email)).toMatchObject({
    name: 'Alba',
    taxId: 'B50123454',
    inviteCode,
  });
});

it('adds a reviewer to a company', async () => {
  const { id, taxId } = await createCompany(server);
  const email = createEmail();
  await runAdmin(`add-reviewer --tax-id ${taxId} --reviewer ${email}`);
  expect((await getCompanyAfterCodeSignIn(email)).id).toBe(id);
});

it("ends a removed reviewer's access at once", async () => {
  const { reviewer } = await createCompany(server);
  await runAdmin(`remove-reviewer --reviewer ${reviewer.email}`);
  expect((await reviewer.request('GET /company')).status).toBe(401);
});

it("does not remove a driver's account", async () => {
  const { email } = await createDriver(server);
  await expect(runAdmin(`remove-reviewer --reviewer ${email}`)).rejects.toThrow(
    'No reviewer has the address',
  );
});

it("creates no company when the reviewer's address is a driver's", async () => {
  const { email } = await createDriver(server);
  await expect(
    runAdmin(`create-company --name Alba --tax-id B99999999 --reviewer ${email}`),
  ).rejects.toThrow('already has a driver account');
  expect(await dumpDatabase(server)).not.toContain('B99999999');
});

it('names the option whose value is invalid', async () => {
  await expect(runAdmin('remove-reviewer --reviewer marta')).rejects.toThrow(
    "option '--reviewer <email>' argument 'marta' is invalid",
  );
});
