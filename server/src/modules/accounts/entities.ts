import type { User } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';

export interface UserRow extends User {
  /** Null for an account that signs in by code only. */
  passwordHash: string | null;
  createdAt: Date;
}

export const UserEntity = new EntitySchema<UserRow>({
  name: 'User',
  tableName: 'users',
  columns: {
    id: { type: 'uuid', primary: true },
    email: { type: 'text', unique: true },
    role: { type: 'text' },
    passwordHash: { type: 'text', nullable: true },
    createdAt: { type: 'timestamptz' },
  },
});

interface SessionRow {
  id: string;
  userId: string;
  /** The sequence number of the newest refresh token. */
  generation: number;
  refreshedAt: Date;
}

export const SessionEntity = new EntitySchema<SessionRow>({
  name: 'Session',
  tableName: 'sessions',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: defineForeignKey('User', 'CASCADE'),
    generation: { type: 'integer' },
    refreshedAt: { type: 'timestamptz' },
  },
  indices: [{ columns: ['userId'] }],
});

/** Keyed by address, because an account exists only after its first code is verified. */
interface OneTimeCodeRow {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export const OneTimeCodeEntity = new EntitySchema<OneTimeCodeRow>({
  name: 'OneTimeCode',
  tableName: 'one_time_codes',
  columns: {
    email: { type: 'text', primary: true },
    codeHash: { type: 'text' },
    attemptCount: { type: 'integer' },
    expiresAt: { type: 'timestamptz' },
  },
});
