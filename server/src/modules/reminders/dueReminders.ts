import {
  getReminderKey,
  listReminderDates,
  REMINDER_HOUR,
  type DocumentType,
  type IsoDate,
  type ReminderTarget,
} from '@vigenta/core';
import { LessThanOrEqual, type EntityManager } from 'typeorm';
import type { Context } from '../../platform/context';
import { repeatTransaction } from '../../platform/database/repeatTransaction';
import type { PushMessage } from '../../platform/pushSender';
import { getZonedDate, getZonedInstant } from '../../platform/timeZones';
import { getReminderCollapseKey } from '../notifications/collapseKeys';
import { ReminderScheduleEntity } from './entities';

const BATCH_SIZE = 500;

interface ScheduledDocument {
  documentId: string;
  driverId: string;
  documentType: DocumentType;
  expiryDate: IsoDate;
  expirySetAt: Date;
  leadDays: number[];
  timeZone: string;
}

interface Timing {
  /** The reminder that is due now, which may have been sent already. */
  leadDay: number | null;
  nextCheckAt: Date | null;
}

type Evaluation = ScheduledDocument & Timing;
type DueReminder = Evaluation & { leadDay: number };

const SELECT_DOCUMENTS_SQL = `
  SELECT document.id AS "documentId", document.driver_id AS "driverId",
    document.type AS "documentType", document.expiry_date AS "expiryDate",
    document.expiry_set_at AS "expirySetAt", prefs.lead_days AS "leadDays",
    prefs.time_zone AS "timeZone"
  FROM documents document JOIN notification_prefs prefs ON prefs.user_id = document.driver_id
  WHERE document.id = ANY($1) AND document.expiry_date IS NOT NULL`;

/** The primary key admits each reminder once, and only the inserted rows are returned. */
const INSERT_LOGS_SQL = `
  INSERT INTO reminder_logs (document_id, expiry_date, lead_day, sent_at, status)
  SELECT reminder.*, $2, 'sent'
  FROM json_to_recordset($1) AS reminder("documentId" uuid, "expiryDate" date, "leadDay" integer)
  ON CONFLICT DO NOTHING
  RETURNING document_id AS id`;

const UPDATE_SCHEDULES_SQL = `
  UPDATE reminder_schedules schedule SET check_at = next.check_at
  FROM unnest($1::uuid[], $2::timestamptz[]) AS next(document_id, check_at)
  WHERE schedule.document_id = next.document_id`;

function computeTiming(
  target: ReminderTarget,
  { leadDays, timeZone }: ScheduledDocument,
  now: Date,
): Timing {
  // `leadDays` is stored in descending order, so the reminders are chronological.
  const reminders = listReminderDates(target, leadDays, getZonedDate(now, timeZone)).map(
    ({ leadDay, date }) => ({ leadDay, dueAt: getZonedInstant(date, REMINDER_HOUR, timeZone) }),
  );
  return {
    leadDay: reminders.find(({ dueAt }) => dueAt <= now)?.leadDay ?? null,
    nextCheckAt: reminders.find(({ dueAt }) => dueAt > now)?.dueAt ?? null,
  };
}

/** The documents due on one day share a few expiry dates, so each timing is computed once. */
function evaluateDocuments(documents: ScheduledDocument[], now: Date): Evaluation[] {
  const timingCache = new Map<string, Timing>();
  return documents.map((document) => {
    const { expiryDate, expirySetAt, leadDays, timeZone } = document;
    const target = { expiryDate, expirySetDate: getZonedDate(expirySetAt, timeZone) };
    const wasSetAfterExpiry = target.expirySetDate > expiryDate;
    const cacheKey = JSON.stringify([expiryDate, wasSetAfterExpiry, leadDays, timeZone]);
    const timing = timingCache.get(cacheKey) ?? computeTiming(target, document, now);
    timingCache.set(cacheKey, timing);
    return { ...document, ...timing };
  });
}

function toPushMessage(reminder: DueReminder): PushMessage {
  const { driverId, documentId, documentType, expiryDate, leadDay } = reminder;
  const key = getReminderKey(documentId, expiryDate, leadDay);
  return {
    userId: driverId,
    collapseKey: getReminderCollapseKey(documentId),
    payload: { kind: 'reminder', key, documentId, documentType, expiryDate, leadDay },
  };
}

async function sendUnloggedReminders(
  { clock, pushSender }: Context,
  manager: EntityManager,
  reminders: DueReminder[],
): Promise<void> {
  const insertedLogs = await manager.query<{ id: string }[]>(INSERT_LOGS_SQL, [
    JSON.stringify(reminders),
    clock.now(),
  ]);
  const insertedIds = new Set(insertedLogs.map(({ id }) => id));
  const newReminders = reminders.filter(({ documentId }) => insertedIds.has(documentId));
  await pushSender.send(manager, newReminders.map(toPushMessage));
}

/** Returns false when no document is due. Row locks divide the documents between instances. */
async function processNextBatch(context: Context, manager: EntityManager): Promise<boolean> {
  const now = context.clock.now();
  const schedules = await manager.find(ReminderScheduleEntity, {
    where: { checkAt: LessThanOrEqual(now) },
    order: { checkAt: 'ASC' },
    take: BATCH_SIZE,
    lock: { mode: 'pessimistic_write', onLocked: 'skip_locked' },
  });
  if (schedules.length === 0) return false;

  const documentIds = schedules.map(({ documentId }) => documentId);
  const documents = await manager.query<ScheduledDocument[]>(SELECT_DOCUMENTS_SQL, [documentIds]);
  const evaluations = evaluateDocuments(documents, now);
  const dueReminders = evaluations.filter((item): item is DueReminder => item.leadDay !== null);
  await sendUnloggedReminders(context, manager, dueReminders);

  const nextCheckById = new Map(evaluations.map((item) => [item.documentId, item.nextCheckAt]));
  const nextChecks = documentIds.map((documentId) => nextCheckById.get(documentId) ?? null);
  await manager.query(UPDATE_SCHEDULES_SQL, [documentIds, nextChecks]);
  return true;
}

/** Writes each due reminder's log row and notice in one transaction. */
export async function sendDueReminders(context: Context): Promise<void> {
  await repeatTransaction(context.database, (manager) => processNextBatch(context, manager));
}
