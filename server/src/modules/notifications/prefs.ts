import type { IsoDate, NotificationPrefs } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { createNotFoundError, RequestError } from '../../platform/errors';
import { getZonedDate, isKnownTimeZone } from '../../platform/timeZones';
import { runWithUserLock } from '../accounts/users';
import { rescheduleReminders } from '../reminders/schedule';
import { NoticeEntity, NotificationPrefsEntity } from './entities';

export async function getPrefs(manager: EntityManager, userId: string): Promise<NotificationPrefs> {
  const row = await manager.findOneBy(NotificationPrefsEntity, { userId });
  if (row === null) throw createNotFoundError();
  const { userId: _userId, ...prefs } = row;
  return prefs;
}

export async function savePrefs(
  { database }: Context,
  userId: string,
  prefs: NotificationPrefs,
): Promise<NotificationPrefs> {
  if (!isKnownTimeZone(prefs.timeZone)) {
    throw new RequestError('invalid_request', `timeZone ${prefs.timeZone} is not an IANA name.`, {
      fields: { timeZone: 'unknown_time_zone' },
    });
  }
  await runWithUserLock(database, userId, async (manager) => {
    await manager.update(NotificationPrefsEntity, { userId }, prefs);
    await rescheduleReminders(manager, userId);
    if (!prefs.pushEnabled) await manager.delete(NoticeEntity, { userId });
  });
  return prefs;
}

export async function getUserToday({ database, clock }: Context, userId: string): Promise<IsoDate> {
  const { timeZone } = await getPrefs(database.manager, userId);
  return getZonedDate(clock.now(), timeZone);
}
