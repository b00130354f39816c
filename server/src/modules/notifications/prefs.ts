import type { IsoDate, NotificationPrefs } from '@vigenta/core';
import type { EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { definePreparedQuery } from '../../platform/database/preparedQuery';
import { createNotFoundError, RequestError } from '../../platform/errors';
import { getZonedDate, isKnownTimeZone } from '../../platform/timeZones';
import { runWithUserLock } from '../accounts/users';
import { rescheduleReminders } from '../reminders/schedule';
import { NoticeEntity, NotificationPrefsEntity } from './entities';

const selectPrefs = definePreparedQuery<NotificationPrefs>(
  'select_prefs',
  `SELECT push_enabled AS "pushEnabled", email_enabled AS "emailEnabled", lead_days AS "leadDays",
     time_zone AS "timeZone", language
   FROM notification_prefs WHERE user_id = $1`,
);

export async function getPrefs(manager: EntityManager, userId: string): Promise<NotificationPrefs> {
  const [prefs] = await selectPrefs(manager, [userId]);
  if (prefs === undefined) throw createNotFoundError();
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
