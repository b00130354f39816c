import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares libuv's four threads with token checks and file I/O, which it must not starve.
const limitConcurrency = pLimit(2);

/** Normalizes first, because keyboards differ in how they compose a letter such as ñ. */
export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => hash(password.normalize()));
}

/** Takes as long with a null `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() => verify(passwordHash, password.normalize()));
}
