import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_PREFS, type User } from '@vigenta/core';
import type { DataSource, EntityManager } from 'typeorm';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { createNotFoundError } from '../../platform/errors';
import { OutgoingMailEntity } from '../../platform/mail/outbox';
import { NotificationPrefsEntity } from '../notifications/entities';
import { OneTimeCodeEntity, UserEntity, type UserRow } from './entities';

const lockUser = definePreparedQuery(
  'lock_user',
  'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE',
);

export async function createUser(
  manager: EntityManager,
  fields: Pick<UserRow, 'email' | 'role' | 'createdAt'>,
): Promise<User> {
  const id = randomUUID();
  await manager.insert(UserEntity, { ...fields, id, passwordHash: null });
  await manager.insert(NotificationPrefsEntity, { ...DEFAULT_NOTIFICATION_PREFS, userId: id });
  return { id, email: fields.email, role: fields.role };
}

/** Foreign keys delete the user's other rows, and mark the user's files as deleted. */
export async function deleteUser(manager: EntityManager, { id, email }: User): Promise<void> {
  await manager.delete(OneTimeCodeEntity, { email });
  await manager.delete(OutgoingMailEntity, { recipient: email });
  await manager.delete(UserEntity, { id });
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. Every write to a driver's
 * profile, documents or link takes it, a reviewer's too, so a check stays true until the commit.
 */
export function runWithUserLock<T>(
  database: DataSource,
  userId: string,
  operation: (manager: EntityManager) => Promise<T>,
): Promise<T> {
  return database.transaction(async (manager) => {
    const lockedUsers = await lockUser(manager, [userId]);
    if (lockedUsers.length === 0) throw createNotFoundError();
    return operation(manager);
  });
}
