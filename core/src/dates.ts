import moment from 'moment';
import 'moment/locale/es.js';

// The stock abbreviations end in a full stop, which neither the design nor typed input has.
moment.updateLocale('es', {
  monthsShort: 'ene feb mar abr may jun jul ago sep oct nov dic'.split(' '),
});
// Loading a locale also makes it moment's global default.
moment.locale('en');

/** A calendar date as `YYYY-MM-DD`. Such strings sort chronologically. */
export type IsoDate = string;
export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_TIME_ZONE = 'Europe/Madrid';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const FULL_YEAR_FORMATS = ['YYYY-MM-DD', 'DD-MM-YYYY', 'DDMMYYYY', 'DD-MMMM-YYYY', 'DD-MMM-YYYY'];
const SHORT_YEAR_FORMATS = ['DD-MM-YY', 'DDMMYY', 'DD-MMMM-YY', 'DD-MMM-YY'];

export function isIsoDate(text: string): boolean {
  const date = moment.utc(text, ISO_DATE_FORMAT, true);
  return date.isValid() && date.year() >= MIN_YEAR && date.year() <= MAX_YEAR;
}

/** Calendar dates are handled in UTC, where every day has 24 hours. */
export function addDays(date: IsoDate, dayCount: number): IsoDate {
  // `Date.parse` is many times faster than moment's parser, and this runs for every reminder.
  return moment.utc(Date.parse(date)).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return moment.utc(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return moment.duration(Date.parse(endDate) - Date.parse(startDate)).asDays();
}

/** Returns the date at `instant` in the runtime's time zone, which on a phone is the driver's. */
export function getLocalDate(instant: Date): IsoDate {
  return moment(instant).format(ISO_DATE_FORMAT);
}

const DISPLAY_FORMATS = {
  numeric: { en: 'DD/MM/YYYY', es: 'DD/MM/YYYY' },
  short: { en: 'D MMM YYYY', es: 'D MMM YYYY' },
  long: { en: 'D MMMM YYYY', es: 'D [de] MMMM [de] YYYY' },
  weekday: { en: 'dddd D MMMM YYYY', es: 'dddd, D [de] MMMM [de] YYYY' },
} as const;
export type DateStyle = keyof typeof DISPLAY_FORMATS;

export function formatDate(date: IsoDate, language: Language, style: DateStyle): string {
  return moment.utc(date).locale(language).format(DISPLAY_FORMATS[style][language]);
}

function parseWithFormats(text: string, formats: string[]): IsoDate | null {
  const tokens = text
    .toLowerCase()
    .split(/[\s/.,-]+/)
    .filter((token) => !['', 'de', 'del'].includes(token));
  // The year is not padded, so an unfinished `05/03/2` does not become 2002.
  const yearIndex = tokens[0]?.length === 4 ? 0 : 2;
  const paddedText = tokens
    .map((token, index) => (index === yearIndex ? token : token.padStart(2, '0')))
    .join('-');
  for (const language of LANGUAGES) {
    const date = moment.utc(paddedText, formats, language, true).format(ISO_DATE_FORMAT);
    if (isIsoDate(date)) return date;
  }
  return null;
}

/** Parses an ISO date, or a day-first date with any separator and a numeric or named month. */
export function parseDate(text: string): IsoDate | null {
  if (isIsoDate(text)) return text;
  return parseWithFormats(text, FULL_YEAR_FORMATS) ?? parseWithFormats(text, SHORT_YEAR_FORMATS);
}

/** Like `parseDate`, but a two-digit year resolves to the past: 65 is 1965. */
export function parseBirthDate(text: string, today: IsoDate): IsoDate | null {
  const shortYearDate = parseWithFormats(text, SHORT_YEAR_FORMATS);
  if (shortYearDate !== null && shortYearDate >= today) return addMonths(shortYearDate, -100 * 12);
  return parseDate(text);
}
