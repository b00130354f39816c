import { ISO_DATE_FORMAT, type IsoDate } from '@vigenta/core';
import moment from 'moment';

/** The native pickers take instants. Local noon exists on every date, also on a clock change. */
export function getLocalNoon(date: IsoDate): Date {
  return moment(date, ISO_DATE_FORMAT).hour(12).toDate();
}
