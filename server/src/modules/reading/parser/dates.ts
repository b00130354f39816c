import { ISO_DATE_FORMAT, type FieldReading, type IsoDate } from '@vigenta/core';
import moment from 'moment-timezone';
import {
  createFieldReading,
  findSpans,
  getPrecedingText,
  getSpanConfidence,
  type TextLine,
  type TextSpan,
} from '../textLine';

export interface DateSpan extends TextSpan {
  /** Null when the text has the shape of a date but is doubtful or not in the calendar. */
  value: IsoDate | null;
}

const MIN_DATE_CONFIDENCE = 0.7;
const SHORT_DATE_DIGIT_COUNT = 6;

const DAY = String.raw`[0-3]\d`;
const MONTH = String.raw`[01]\d`;
const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const SEPARATOR = String.raw` ?[-./,:] ?`;
/** Recognition can drop the space before the next field's label, or before code 95. */
const DATE_END = String.raw`(?=$|[^\dA-Z]|4[A-D]|95)(?![-./]\d\d)`;
const AFTER_DATE_OR_LABEL = String.raw`(?<=[-./]${FULL_YEAR} |\b4[AB]\.? ?)`;

const DATE_PATTERN = new RegExp(
  [
    // 2030-03-14
    `${FULL_YEAR}[-./]${MONTH}[-./]${DAY}${DATE_END}`,
    // 14.03.2030, and 14.032030 or 1403.2030 where blur erased a separator
    `${DAY}${SEPARATOR}${MONTH}(?:${SEPARATOR}| )?${FULL_YEAR}(?:${DATE_END}|(?=[A-Z]))`,
    String.raw`(?<!\d)${DAY} ?${MONTH}${SEPARATOR}${FULL_YEAR}${DATE_END}`,
    // 14 03 2030 and 14032030, which anywhere else can be part of a card number
    `${AFTER_DATE_OR_LABEL}${DAY} ?${MONTH} ?${FULL_YEAR}${DATE_END}`,
    // 14.03.30
    String.raw`${DAY}${SEPARATOR}${MONTH}${SEPARATOR}\d\d${DATE_END}`,
  ].join('|'),
  'g',
);

/** core's `parseDate` tries every typed format, which is too slow for a page full of dates. */
function parseMatchedDate(text: string): IsoDate | null {
  const digits = text.replace(/\D/g, '');
  const isYearFirst = /^\d{4}\D\d\d\D/.test(text);
  const dayFirstFormat = digits.length === SHORT_DATE_DIGIT_COUNT ? 'DDMMYY' : 'DDMMYYYY';
  const date = moment.utc(digits, isYearFirst ? 'YYYYMMDD' : dayFirstFormat, true);
  return date.isValid() ? date.format(ISO_DATE_FORMAT) : null;
}

export function findDates(line: TextLine): DateSpan[] {
  return findSpans(line, DATE_PATTERN).map((span) => ({
    ...span,
    value: getSpanConfidence(span) >= MIN_DATE_CONFIDENCE ? parseMatchedDate(span.text) : null,
  }));
}

export function hasShortYear({ text }: DateSpan): boolean {
  return text.replace(/\D/g, '').length === SHORT_DATE_DIGIT_COUNT;
}

/** States print it as `95(14.03.30)` or `95.14.03.2030`. A date in 1995 is not the code. */
export function isCode95Date(date: DateSpan): boolean {
  return /(?<!\d\d[-./]\d\d[-./](?:19)?)95 ?[^\dA-Z]{0,2}$/.test(getPrecedingText(date));
}

export function toDateReading(date: DateSpan | undefined): FieldReading<IsoDate> | undefined {
  return date?.value ? createFieldReading(date.value, date) : undefined;
}
