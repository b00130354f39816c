import { EXPIRED_LEAD_DAY, getReminderText, type IsoDate, type Language } from '@vigenta/core';
import { LessThanOrEqual, type EntityManager } from 'typeorm';
import { addMilliseconds, HOUR_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { repeatTransaction } from '../../platform/database/repeatTransaction';
import { enqueueMail } from '../../platform/mail/outbox';
import { getZonedDate } from '../../platform/timeZones';
import { UserEntity } from '../accounts/entities';
import { DocumentEntity } from '../documents/entities';
import { getPrefs } from '../notifications/prefs';
import { ReminderLogEntity, type ReminderId } from './entities';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 6 * HOUR_MS;

const FOOTERS: Record<Language, string> = {
  en: 'Vigenta e-mails you when it cannot confirm that a reminder reached your phone. You can turn these e-mails off in the app, under Notifications.',
  es: 'Vigenta te escribe cuando no puede confirmar que un aviso ha llegado a tu móvil. Puedes desactivar estos correos en la aplicación, en Notificaciones.',
};

/** One expiry date gets at most one mail before it and one after it. */
async function isMailAllowed(
  manager: EntityManager,
  { documentId, expiryDate, leadDay }: ReminderId,
  today: IsoDate,
): Promise<boolean> {
  if (leadDay === EXPIRED_LEAD_DAY) return true;
  if (today > expiryDate) return false;
  return !(await manager.existsBy(ReminderLogEntity, { documentId, expiryDate, status: 'mailed' }));
}

/** Returns false when no unacknowledged reminder has reached the timeout. */
async function processNextReminder(manager: EntityManager, now: Date): Promise<boolean> {
  const reminder = await manager.findOne(ReminderLogEntity, {
    where: {
      status: 'sent',
      sentAt: LessThanOrEqual(addMilliseconds(now, -ACKNOWLEDGEMENT_TIMEOUT_MS)),
    },
    order: { sentAt: 'ASC' },
    lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
  });
  if (reminder === null) return false;

  const { documentId, expiryDate, leadDay } = reminder;
  const { driverId, type } = await manager.findOneByOrFail(DocumentEntity, { id: documentId });
  const { emailEnabled, language, timeZone } = await getPrefs(manager, driverId);
  const today = getZonedDate(now, timeZone);
  const shouldMail = emailEnabled && (await isMailAllowed(manager, reminder, today));
  if (shouldMail) {
    const { email } = await manager.findOneByOrFail(UserEntity, { id: driverId });
    const { title, body } = getReminderText(type, expiryDate, today, language);
    const text = `${title}. ${body}\n\n${FOOTERS[language]}`;
    await enqueueMail(manager, { recipient: email, subject: title, text, documentId });
  }
  await manager.update(
    ReminderLogEntity,
    { documentId, expiryDate, leadDay },
    { status: shouldMail ? 'mailed' : 'unconfirmed' },
  );
  return true;
}

/** Mails the reminders that no phone acknowledged in time, in case it is lost or silenced. */
export async function enqueueBackupMails({ database, clock }: Context): Promise<void> {
  await repeatTransaction(database, (manager) => processNextReminder(manager, clock.now()));
}
