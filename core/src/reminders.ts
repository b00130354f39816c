import { addDays, countDaysBetween, type IsoDate } from './dates';

/** Reminders are due from this hour in the driver's time zone. */
export const REMINDER_HOUR = 8;

/** The lead day of the notice that follows expiry. It has no switch. */
export const EXPIRED_LEAD_DAY = -1;

export interface ReminderTarget {
  expiryDate: IsoDate;
  /** The driver's local date of the document's `expirySetAt`. */
  expirySetDate: IsoDate;
}

/** Identifies a reminder on the phone, on the server and in mail. A corrected date yields new keys. */
export function getReminderKey(documentId: string, expiryDate: IsoDate, leadDay: number): string {
  return `${documentId}:${expiryDate}:${leadDay}`;
}

/** Returns the nearest enabled lead day reached on `today`, so missed days yield one reminder. */
export function getDueLeadDay(
  target: ReminderTarget,
  leadDays: readonly number[],
  today: IsoDate,
): number | null {
  if (target.expirySetDate > target.expiryDate) return null;
  const daysLeft = countDaysBetween(today, target.expiryDate);
  const reachedLeadDays = [...leadDays, EXPIRED_LEAD_DAY].filter((leadDay) => leadDay >= daysLeft);
  return reachedLeadDays.length > 0 ? Math.min(...reachedLeadDays) : null;
}

/** Returns what a daily `getDueLeadDay` check yields from `firstDate` on, each lead day once. */
export function listReminderDates(
  target: ReminderTarget,
  leadDays: readonly number[],
  firstDate: IsoDate,
): { leadDay: number; date: IsoDate }[] {
  return [...leadDays, EXPIRED_LEAD_DAY]
    .map((leadDay) => {
      const nominalDate = addDays(target.expiryDate, -leadDay);
      return { leadDay, date: nominalDate > firstDate ? nominalDate : firstDate };
    })
    .filter(({ leadDay, date }) => getDueLeadDay(target, leadDays, date) === leadDay);
}
