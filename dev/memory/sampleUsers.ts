import type { User } from '@vigenta/core';

const PASSWORD = 'sample-password';

/** The accounts that every in-memory server starts with. */
export const SAMPLE_USERS = {
  driver: {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'driver@example.com',
    password: PASSWORD,
    role: 'driver',
  },
  secondDriver: {
    id: '00000000-0000-4000-8000-000000000002',
    email: 'second.driver@example.com',
    password: PASSWORD,
    role: 'driver',
  },
} satisfies Record<string, User & { password: string }>;
