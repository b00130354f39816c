import { afterAll, beforeAll, describe } from 'vitest';
import { createMemoryBackend } from '../../dev/memory/memoryBackend';
import { createMemoryServer } from '../../dev/memory/memoryServer';
import { createMemoryFileStorage } from '../../dev/memory/storage';
import { createMemoryClock, createMemoryNetwork } from '../../dev/memory/system';
import { createEmail } from '../support/factories';
import { startTestServer } from '../support/testServer';
import { createHttpPhone, type HttpPhone } from './httpPhone';

const START_TIME = new Date('2027-03-01T10:00:00Z');
export const PASSWORD = 'contract password';

export type ContractPhone = Pick<HttpPhone, 'accounts' | 'records' | 'network' | 'fileStorage'>;

interface Implementation {
  createPhone(): ContractPhone;
  readCode(email: string): Promise<string>;
  /** Moves the server's clock, and runs its clean-up. */
  advanceTime(milliseconds: number): Promise<void>;
  stop(): Promise<void>;
}

async function startMemoryImplementation(): Promise<Implementation> {
  const clock = createMemoryClock(START_TIME);
  const server = createMemoryServer(clock);
  return {
    createPhone() {
      const device = { network: createMemoryNetwork(), fileStorage: createMemoryFileStorage() };
      return { ...createMemoryBackend({ server, ...device }), ...device };
    },
    readCode: async (email) => server.accounts.getIssuedCode(email)!,
    advanceTime: async (milliseconds) => clock.advanceTime(milliseconds),
    stop: async () => {},
  };
}

async function startHttpImplementation(): Promise<Implementation> {
  const server = await startTestServer({ now: START_TIME });
  return {
    createPhone: () => createHttpPhone(server.url),
    readCode: (email) => server.mailbox.waitForCode(email),
    async advanceTime(milliseconds) {
      server.clock.advance(milliseconds);
      await server.runCleanupJob();
    },
    stop: server.stop,
  };
}

/** Defines the same tests once for the in-memory backend and once for the real server. */
export function describeContract(defineTests: (getImplementation: () => Implementation) => void) {
  describe.each([
    ['in-memory backend', startMemoryImplementation],
    ['HTTP backend on the real server', startHttpImplementation],
  ])('%s', (_name, startImplementation) => {
    let implementation: Implementation;
    beforeAll(async () => {
      implementation = await startImplementation();
    });
    afterAll(() => implementation.stop());
    defineTests(() => implementation);
  });
}

export async function signUpDriver(implementation: Implementation) {
  const phone = implementation.createPhone();
  const credentials = { email: createEmail(), password: PASSWORD };
  await phone.accounts.signUp(credentials);
  const code = await implementation.readCode(credentials.email);
  const user = await phone.accounts.verifyOtp({ ...credentials, code });
  return { ...phone, user };
}
