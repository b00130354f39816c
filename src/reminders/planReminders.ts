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

export interface PlannedReminder {
  key: string;
  documentId: string;
  documentType: DocumentType;
  expiryDate: IsoDate;
  /** Epoch milliseconds. */
  triggerAt: number;
  isOverdue: boolean;
}

function planDocumentReminders(
  document: ReminderDocument,
  leadDays: readonly number[],
  now: Date,
): PlannedReminder[] {
  const { expiryDate } = document;
  if (!document.isCurrent || expiryDate === null) return [];
  const target = { expiryDate, expirySetDate: getLocalDate(new Date(document.expirySetAt)) };
  return listReminderDates(target, leadDays, getLocalDate(now)).map(({ leadDay, date }) => {
    const dueAt = moment(date).hour(REMINDER_HOUR).valueOf();
    const isOverdue = dueAt <= now.getTime();
    return {
      key: getReminderKey(document.id, expiryDate, leadDay),
      documentId: document.id,
      documentType: document.type,
      expiryDate,
      triggerAt: isOverdue ? now.getTime() + OVERDUE_DELAY_MS : dueAt,
      isOverdue,
    };
  });
}

/** Returns the nearest reminders that are not in `shownKeys`, soonest first, in the phone's time zone. */
export function planReminders(
  documents: readonly ReminderDocument[],
  leadDays: readonly number[],
  now: Date,
  shownKeys: readonly string[] = [],
): PlannedReminder[] {
  return documents
    .flatMap((document) => planDocumentReminders(document, leadDays, now))
    .filter(({ key }) => !shownKeys.includes(key))
    .sort((first, second) => first.triggerAt - second.triggerAt)
    .slice(0, MAX_SCHEDULED_REMINDERS);
}
