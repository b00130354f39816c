import { countDaysBetween, formatDate, type IsoDate, type Language } from './dates';
import type { DocumentType } from './documentTypes';
import { getRenewalAdvice } from './renewalAdvice';

export const DOCUMENT_TYPE_NAMES: Record<Language, Record<DocumentType, string>> = {
  en: {
    licence: 'Driving licence',
    cap: 'CAP',
    tachograph: 'Tachograph card',
    adr: 'ADR',
    insurance: 'Insurance',
    medical: 'Medical',
    other: 'Other',
  },
  es: {
    licence: 'Permiso de conducir',
    cap: 'CAP',
    tachograph: 'Tarjeta de tacógrafo',
    adr: 'ADR',
    insurance: 'Seguro',
    medical: 'Certificado médico',
    other: 'Otro',
  },
};

const ENGLISH_PHRASES = {
  otherSubject: 'A document',
  expired: 'has expired',
  expiresToday: 'expires today',
  expiresTomorrow: 'expires tomorrow',
  expiresInDays: (dayCount: number): string => `expires in ${dayCount} days`,
  validUntil: (date: string): string => `Valid until ${date}.`,
  expiredOn: (date: string): string => `It expired on ${date}. Add the renewal when you have it.`,
};
type Phrases = typeof ENGLISH_PHRASES;

const PHRASES: Record<Language, Phrases> = {
  en: ENGLISH_PHRASES,
  es: {
    otherSubject: 'Un documento',
    expired: 'ha caducado',
    expiresToday: 'caduca hoy',
    expiresTomorrow: 'caduca mañana',
    expiresInDays: (dayCount) => `caduca en ${dayCount} días`,
    validUntil: (date) => `En vigor hasta el ${date}.`,
    expiredOn: (date) => `Caducó el ${date}. Añade la renovación cuando la tengas.`,
  },
};

function describeDaysLeft(daysLeft: number, phrases: Phrases): string {
  if (daysLeft < 0) return phrases.expired;
  if (daysLeft === 0) return phrases.expiresToday;
  return daysLeft === 1 ? phrases.expiresTomorrow : phrases.expiresInDays(daysLeft);
}

/** Returns the text of a notification or mail that is read on `today`. It never holds the document number. */
export function getReminderText(
  type: DocumentType,
  expiryDate: IsoDate,
  today: IsoDate,
  language: Language,
): { title: string; body: string } {
  const phrases = PHRASES[language];
  const subject = type === 'other' ? phrases.otherSubject : DOCUMENT_TYPE_NAMES[language][type];
  const daysLeft = countDaysBetween(today, expiryDate);
  const formattedDate = formatDate(expiryDate, language, 'long');
  const dateSentence =
    daysLeft < 0 ? phrases.expiredOn(formattedDate) : phrases.validUntil(formattedDate);
  const advice = getRenewalAdvice(type, expiryDate, today, language);
  return {
    title: `${subject} ${describeDaysLeft(daysLeft, phrases)}`,
    body: advice === null ? dateSentence : `${dateSentence} ${advice}`,
  };
}
