import { addDays, addMonths, formatDate, type IsoDate, type Language } from './dates';
import type { DocumentType } from './documentTypes';

// The sources of these rules are listed in docs/using-the-app.md.
const LICENCE_RENEWAL_MONTHS = 3;
const COURSE_WINDOW_MONTHS = 12;
/** 15 working days, without public holidays. */
const TACHOGRAPH_APPLICATION_DAYS = 21;

const ENGLISH_ADVICE = {
  licenceLater: (date: string): string => `In Spain you can renew it from ${date}.`,
  licenceNow: (): string => 'In Spain you can renew it now.',
  capLater: (date: string): string =>
    `In Spain you can take the 35-hour course from ${date} without losing any time.`,
  capNow: (date: string): string =>
    `In Spain, book your 35-hour course now, to finish it before ${date}.`,
  adrLater: (date: string): string =>
    `In Spain you can take the course and exam from ${date} without losing any time.`,
  adrNow: (date: string): string =>
    `In Spain, book your course and exam now, to pass before ${date}.`,
  tachographLater: (date: string): string =>
    `In Spain, apply for the new card by ${date}, or sooner around public holidays.`,
  tachographNow: (): string =>
    'In Spain you must apply 15 working days before expiry, so apply today.',
};

const ADVICE: Record<Language, typeof ENGLISH_ADVICE> = {
  en: ENGLISH_ADVICE,
  es: {
    licenceLater: (date) => `En España puedes renovarlo desde el ${date}.`,
    licenceNow: () => 'En España ya puedes renovarlo.',
    capLater: (date) =>
      `En España puedes hacer el curso de 35 horas desde el ${date} sin perder vigencia.`,
    capNow: (date) =>
      `En España, reserva ya el curso de 35 horas para terminarlo antes del ${date}.`,
    adrLater: (date) =>
      `En España puedes hacer el curso y el examen desde el ${date} sin perder vigencia.`,
    adrNow: (date) => `En España, reserva ya el curso y el examen para aprobar antes del ${date}.`,
    tachographLater: (date) =>
      `En España, pide la nueva tarjeta como tarde el ${date}, o antes si hay festivos.`,
    tachographNow: () =>
      'En España hay que pedirla 15 días hábiles antes de que caduque: pídela hoy.',
  },
};

/** Returns one line on Spain's renewal rule, or null when the type has none or the document has expired. */
export function getRenewalAdvice(
  type: DocumentType,
  expiryDate: IsoDate,
  today: IsoDate,
  language: Language,
): string | null {
  if (expiryDate < today) return null;
  const advice = ADVICE[language];
  const formatLongDate = (date: IsoDate): string => formatDate(date, language, 'long');

  switch (type) {
    case 'licence': {
      const startDate = addMonths(expiryDate, -LICENCE_RENEWAL_MONTHS);
      return today < startDate
        ? advice.licenceLater(formatLongDate(startDate))
        : advice.licenceNow();
    }
    case 'cap':
    case 'adr': {
      const startDate = addMonths(expiryDate, -COURSE_WINDOW_MONTHS);
      return today < startDate
        ? advice[`${type}Later`](formatLongDate(startDate))
        : advice[`${type}Now`](formatLongDate(expiryDate));
    }
    case 'tachograph': {
      const deadline = addDays(expiryDate, -TACHOGRAPH_APPLICATION_DAYS);
      return today < deadline
        ? advice.tachographLater(formatLongDate(deadline))
        : advice.tachographNow();
    }
    default:
      return null;
  }
}
