import type { DeviceRegistration, Notice } from '@vigenta/core';
import { ArrayContains, IsNull, LessThan, MoreThanOrEqual, Not, Or } from 'typeorm';
import { addMilliseconds, DAY_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Caller } from '../../platform/http/route';
import { runWithUserLock } from '../accounts/users';
import { acknowledgeReminder } from '../reminders/schedule';
import { DeviceRegistrationEntity, NoticeEntity } from './entities';

const NOTICE_LIFETIME_MS = 90 * DAY_MS;

export async function registerDevice(
  { database, clock }: Context,
  sessionId: string,
  registration: DeviceRegistration,
): Promise<void> {
  await database
    .createQueryBuilder()
    .insert()
    .into(DeviceRegistrationEntity)
    .values({ ...registration, sessionId, registeredAt: clock.now() })
    .orUpdate(['push_token', 'platform'], ['session_id'])
    .execute();
}

export async function unregisterDevice({ database }: Context, sessionId: string): Promise<void> {
  await database.manager.delete(DeviceRegistrationEntity, { sessionId });
}

/** A newly registered phone also gets the earlier notices that no phone had shown. */
export async function listNotices(
  { database: { manager } }: Context,
  { userId, sessionId }: Caller,
): Promise<Notice[]> {
  const device = await manager.findOneBy(DeviceRegistrationEntity, { sessionId });
  if (device === null) return [];
  const rows = await manager.find(NoticeEntity, {
    where: {
      userId,
      acknowledgedPushTokens: Not(ArrayContains([device.pushToken])),
      firstAcknowledgedAt: Or(IsNull(), MoreThanOrEqual(device.registeredAt)),
    },
    order: { createdAt: 'ASC' },
  });
  return rows.map(({ id, payload, createdAt }) => ({
    ...payload,
    id,
    createdAt: createdAt.toISOString(),
  }));
}

/** Ignores an unknown `noticeId`: the notice may have been replaced since the phone listed it. */
export async function acknowledgeNotice(
  { database, clock }: Context,
  { userId, sessionId }: Caller,
  noticeId: string,
): Promise<void> {
  await runWithUserLock(database, userId, async (manager) => {
    const device = await manager.findOneBy(DeviceRegistrationEntity, { sessionId });
    const notice = await manager.findOneBy(NoticeEntity, { id: noticeId, userId });
    if (device === null || notice === null) return;
    if (notice.payload.kind === 'reminder') await acknowledgeReminder(manager, notice.payload);
    await manager.update(
      NoticeEntity,
      { id: noticeId },
      {
        firstAcknowledgedAt: notice.firstAcknowledgedAt ?? clock.now(),
        acknowledgedPushTokens: [...new Set([...notice.acknowledgedPushTokens, device.pushToken])],
      },
    );
  });
}

export async function deleteExpiredNotices({ database, clock }: Context): Promise<void> {
  const createdAt = LessThan(addMilliseconds(clock.now(), -NOTICE_LIFETIME_MS));
  await database.manager.delete(NoticeEntity, { createdAt });
}
