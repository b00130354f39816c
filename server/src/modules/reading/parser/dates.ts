import { parseDate, type FieldReading, type IsoDate } from '@vigenta/core';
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

const FULL_YEAR = String.raw`(?:19|20)\d\d`;
const SEPARATOR = String.raw` ?[-./,:] ?`;
/** Recognition can drop the space before the next field's label, or before code 95. */
const DATE_END = String.raw`(?=$|[^\dA-Z]|4[A-D]|95)`;

const DATE_PATTERN = new RegExp(
  [
    String.raw`${FULL_YEAR}[-./]\d\d[-./]\d\d${DATE_END}(?![-./]\d)`,
    // Blur erases separators, which a date with a full year can do without.
    String.raw`\d\d${SEPARATOR}\d\d(?:${SEPARATOR}| )?${FULL_YEAR}(?:${DATE_END}|(?=[A-Z]))`,
    String.raw`(?<!\d)\d\d ?\d\d${SEPARATOR}${FULL_YEAR}${DATE_END}`,
    // Eight digits are a date, and no card number, only directly after another date or a date's label.
    String.raw`(?<=(?:[-./]${FULL_YEAR} |\b4[AB]\.? ?))\d{4}${FULL_YEAR}${DATE_END}`,
    String.raw`\d\d${SEPARATOR}\d\d${SEPARATOR}\d\d(?:${DATE_END}|(?=\d\d\.\d\d\.))`,
  ].join('|'),
  'g',
);

export function findDates(line: TextLine): DateSpan[] {
  return findSpans(line, DATE_PATTERN).map((span) => {
    if (getSpanConfidence(span) < MIN_DATE_CONFIDENCE) return { ...span, value: null };
    return { ...span, value: parseDate(span.text) ?? parseDate(span.text.replace(/\D/g, '')) };
  });
}

export function hasShortYear({ text }: DateSpan): boolean {
  return text.replace(/\D/g, '').length === 6;
}

/** States print it as `95(14.03.30)` or `95.14.03.2030`. A date in 1995 is not the code. */
export function isCode95Date(date: DateSpan): boolean {
  return /(?<!\d\d[-./]\d\d[-./](?:19)?)95 ?[^\dA-Z]{0,2}$/.test(getPrecedingText(date));
}

export function toDateReading(date: DateSpan | undefined): FieldReading<IsoDate> | undefined {
  return date?.value ? createFieldReading(date.value, date) : undefined;
}
