import { In, type EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { OutgoingMailEntity } from '../../platform/mail/outbox';
import { DocumentEntity, type DocumentRow } from '../documents/entities';
import { getReminderCollapseKey } from '../notifications/collapseKeys';
import { ReminderLogEntity, ReminderScheduleEntity, type ReminderId } from './entities';

/** Earlier than any clock reading, so the next run of the job evaluates the document. */
const NEXT_RUN = new Date(0);
const UNDELIVERED_STATUSES = ['sent', 'unconfirmed'];

export async function scheduleReminders(manager: EntityManager, documentId: string): Promise<void> {
  await manager.insert(ReminderScheduleEntity, { documentId, checkAt: NEXT_RUN });
}

/** Required after the driver's lead days or time zone change. */
export async function rescheduleReminders(manager: EntityManager, driverId: string): Promise<void> {
  const documents = await manager.find(DocumentEntity, {
    select: { id: true },
    where: { driverId, isCurrent: true },
  });
  const documentId = In(documents.map(({ id }) => id));
  await manager.update(ReminderScheduleEntity, { documentId }, { checkAt: NEXT_RUN });
}

/** Stops future reminders, and withdraws the notice and the mail that were not delivered. */
export async function cancelReminders(
  { pushSender }: Context,
  manager: EntityManager,
  { id: documentId, driverId }: DocumentRow,
): Promise<void> {
  // Each delete waits for a job that holds the row, so the following ones see what that job wrote.
  await manager.delete(ReminderScheduleEntity, { documentId });
  await manager.delete(ReminderLogEntity, { documentId, status: In(UNDELIVERED_STATUSES) });
  await manager.delete(OutgoingMailEntity, { documentId });
  await pushSender.cancel(manager, driverId, getReminderCollapseKey(documentId));
}

/** Call it before deleting the account, whose cascade would otherwise deadlock with the job. */
export async function cancelDriverReminders(
  context: Context,
  manager: EntityManager,
  driverId: string,
): Promise<void> {
  const documents = await manager.findBy(DocumentEntity, { driverId, isCurrent: true });
  for (const document of documents) await cancelReminders(context, manager, document);
}

/** An acknowledged reminder needs no backup mail, nor do the earlier ones that it replaced. */
export async function acknowledgeReminder(
  manager: EntityManager,
  { documentId, expiryDate }: ReminderId,
): Promise<void> {
  await manager.update(
    ReminderLogEntity,
    { documentId, expiryDate, status: In(UNDELIVERED_STATUSES) },
    { status: 'acknowledged' },
  );
}
