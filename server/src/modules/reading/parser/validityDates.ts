import { addMonths, type CardType, type IsoDate, type PageReading } from '@vigenta/core';
import { getPrecedingText, type TextLine } from '../textLine';
import { findDates, hasShortYear, isCode95Date, toDateReading, type DateSpan } from './dates';

type DateLabel = 'birth' | 'issue' | 'expiry';

/** No card lasts longer than 15 years, and no holder is younger than 16. */
const VALIDITY_LIMIT_MONTHS = 16 * 12;

const LABEL_PATTERNS: [DateLabel, RegExp][] = [
  [
    'expiry',
    /(4 ?B|HASTA|UNTIL|VALID ?TO|BIS|JUSQU.?AU|VALIDO ?ATE|FINO ?AL|CADUCIDAD|EXPIRACION)\W*$/,
  ],
  ['issue', /(4 ?A|DESDE|EXPEDICION)\W*$/],
  ['birth', /((^| )3|NACIMIENTO|BIRTH)\W*$/],
];

export function getDateLabel(date: DateSpan): DateLabel | undefined {
  const precedingText = getPrecedingText(date);
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(precedingText))?.[0];
}

/** False for a date too old or too distant for a card's validity, such as a birth date. */
function isNearToday(date: IsoDate, today: IsoDate): boolean {
  return (
    date > addMonths(today, -VALIDITY_LIMIT_MONTHS) &&
    date < addMonths(today, VALIDITY_LIMIT_MONTHS)
  );
}

/**
 * Labels are small and are the first text to blur. Without them, the EU's field order identifies
 * two dates, and a single date is the expiry only if it is in the future.
 */
function inferDatesFromOrder(
  dates: DateSpan[],
  today: IsoDate,
): { issue?: DateSpan; expiry?: DateSpan } {
  const [first, second, ...others] = dates.filter(
    (date) => date.value && isNearToday(date.value, today) && getDateLabel(date) !== 'birth',
  );
  if (!first?.value || others.length > 0) return {};
  if (!second) return first.value > today && !getDateLabel(first) ? { expiry: first } : {};
  const areConsecutive = dates.indexOf(second) === dates.indexOf(first) + 1;
  if (!areConsecutive || getDateLabel(first) === 'expiry' || getDateLabel(second) === 'issue')
    return {};
  return { issue: first, expiry: second };
}

/** A card prints its dates in one format, so a short year beside full years has lost digits. */
function discardTruncatedDates(dates: DateSpan[]): DateSpan[] {
  if (dates.every(hasShortYear)) return dates;
  return dates.map((date) => (hasShortYear(date) ? { ...date, value: null } : date));
}

/** Reads fields 4a and 4b of a card's front, or field 8 of an ADR certificate. */
export function readValidityDates(
  lines: TextLine[],
  type: CardType,
  today: IsoDate,
): Pick<PageReading, 'issueDate' | 'expiryDate'> {
  const dates = discardTruncatedDates(
    lines.flatMap(findDates).filter((date) => !isCode95Date(date)),
  );
  const inferred = inferDatesFromOrder(dates, today);
  const issue = toDateReading(
    dates.find((date) => getDateLabel(date) === 'issue') ?? inferred.issue,
  );
  const expiry = toDateReading(
    dates.find((date) => getDateLabel(date) === 'expiry') ?? inferred.expiry,
  );
  // Either date can be the misread one.
  if (issue && expiry && expiry.value <= issue.value) return {};

  return {
    issueDate: issue && issue.value <= today && type !== 'adr' ? issue : undefined,
    expiryDate: expiry && isNearToday(expiry.value, today) ? expiry : undefined,
  };
}
