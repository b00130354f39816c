import {
  getLocalDate,
  getReminderKey,
  listReminderDates,
  REMINDER_HOUR,
  type DocumentRecord,
  type DocumentType,
  type IsoDate,
} from '@vigenta/core';
import moment from 'moment';

/** Android allows 50 pending triggers. */
const MAX_SCHEDULED_REMINDERS = 48;

/** A trigger must be in the future, so a reminder that is already due fires after this delay. */
const OVERDUE_DELAY_MS = 10 * 60 * 1000;

export type ReminderDocument = Pick<
  DocumentRecord,
  'id' | 'type' | 'expiryDate' | 'expirySetAt' | 'isCurrent'
>;

interface DatedReminder {
  key: string;
  documentId: string;
  documentType: DocumentType;
  expiryDate: IsoDate;
  date: IsoDate;
}

interface PlannedReminder extends DatedReminder {
  /** Epoch milliseconds. */
  triggerAt: number;
  isOverdue: boolean;
}

function listDocumentReminders(
  document: ReminderDocument,
  leadDays: readonly number[],
  today: IsoDate,
): DatedReminder[] {
  const { expiryDate } = document;
  if (!document.isCurrent || expiryDate === null) return [];
  const target = { expiryDate, expirySetDate: getLocalDate(new Date(document.expirySetAt)) };
  return listReminderDates(target, leadDays, today).map(({ leadDay, date }) => ({
    key: getReminderKey(document.id, expiryDate, leadDay),
    documentId: document.id,
    documentType: document.type,
    expiryDate,
    date,
  }));
}

function addTriggerTime(reminder: DatedReminder, now: Date): PlannedReminder {
  const dueAt = moment(reminder.date).hour(REMINDER_HOUR).valueOf();
  const isOverdue = dueAt <= now.getTime();
  return {
    ...reminder,
    isOverdue,
    triggerAt: isOverdue ? now.getTime() + OVERDUE_DELAY_MS : dueAt,
  };
}

/** Returns the nearest reminders that are not in `shownKeys`, soonest first, in the phone's time zone. */
export function planReminders(
  documents: readonly ReminderDocument[],
  leadDays: readonly number[],
  now: Date,
  shownKeys: readonly string[] = [],
): PlannedReminder[] {
  const today = getLocalDate(now);
  const shownKeySet = new Set(shownKeys);
  return documents
    .flatMap((document) => listDocumentReminders(document, leadDays, today))
    .filter(({ key }) => !shownKeySet.has(key))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((reminder) => addTriggerTime(reminder, now));
}
