import { ISO_DATE_FORMAT, type IsoDate } from '@vigenta/core';
import moment from 'moment-timezone';

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.names().includes(timeZone);
}

export function getZonedDate(instant: Date, timeZone: string): IsoDate {
  return moment.tz(instant, timeZone).format(ISO_DATE_FORMAT);
}

/** Returns the instant at which the wall clock in `timeZone` shows `hour` on `date`. */
export function getZonedInstant(date: IsoDate, hour: number, timeZone: string): Date {
  return moment.tz(date, ISO_DATE_FORMAT, timeZone).hour(hour).toDate();
}
