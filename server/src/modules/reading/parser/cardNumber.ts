import {
  hasSpanishIdFormat,
  isValidSpanishId,
  normalizeIdentifier,
  type CardType,
  type FieldReading,
} from '@vigenta/core';
import {
  createFieldReading,
  findSpans,
  getSpanConfidence,
  type TextLine,
  type TextSpan,
} from '../textLine';

/** A check letter catches 22 of 23 misreadings, so a number with one needs less confidence. */
const MIN_CHECKED_CONFIDENCE = 0.4;
const MIN_UNCHECKED_CONFIDENCE = 0.85;

const TACHOGRAPH_NUMBER_LENGTH = 16;
const TACHOGRAPH_SUFFIX_LENGTH = 6;

const SPANISH_ID_PATTERN =
  /(?<![A-Z\d])(?:\d\d\.?\d{3}\.?\d{3}|[XYZ]-?\d{7})[- ]?[A-Z](?![A-Z\d])/g;
/** Recognition can drop the full stop and space after the label of field 1 or 5. */
const JOINED_SPANISH_ID_PATTERN = /(?<=(?:^| )[15])[\dXYZ]\d{7}-?[A-Z](?![A-Z\d])/g;
/** A DNI that lost or gained a digit, or whose letter was read as a digit. */
const MISREAD_SPANISH_ID_PATTERN = /^[A-Z]?\d{5,10}[A-Z]?$/;
const DATE_FORMAT_PATTERN = /^\d\d[-/]\d\d[-/]\d+/;
const SPANISH_CARD_PATTERN = /REINO ?DE ?ESPANA|CONDUCCION|DEL ?CONDUCTOR/;

/** Matches the value after `label`. A PDF can also name the field in words, before a colon. */
function createLabelledPattern(label: string): RegExp {
  return new RegExp(
    String.raw`(?<=(?:^| )${label}(?:[A-Z .]{3,40}:)? ?)(?=[A-Z/-]*\d)[A-Z\d][A-Z\d/-]{5,16}(?= |$)`,
    'g',
  );
}

const FIELD_5B_PATTERN = createLabelledPattern('5 ?B[.,:]?');

/** In order of precedence. The patterns without a label rely on the number's own format. */
const NUMBER_PATTERNS: Record<CardType, RegExp[]> = {
  licence: [createLabelledPattern('5[.,: ]'), SPANISH_ID_PATTERN, JOINED_SPANISH_ID_PATTERN],
  adr: [createLabelledPattern('1[.,: ]'), SPANISH_ID_PATTERN, JOINED_SPANISH_ID_PATTERN],
  cap: [FIELD_5B_PATTERN, /\bE\d{9}(?= |$)/g],
  tachograph: [FIELD_5B_PATTERN, /E[\dXYZ]\d{7}[A-Z]\d{6}\b/g],
};

function isPlausibleTachographNumber(span: TextSpan): boolean {
  const number = normalizeIdentifier(span.text);
  if (number.length !== TACHOGRAPH_NUMBER_LENGTH) return false;
  if (!/^E[\dXYZ]\d{7}/.test(number)) return getSpanConfidence(span) >= MIN_UNCHECKED_CONFIDENCE;

  // A Spanish number is the country code, the DNI or NIE, and a suffix.
  const suffix = { ...span, startIndex: span.endIndex - TACHOGRAPH_SUFFIX_LENGTH };
  return (
    isValidSpanishId(number.slice(1, -TACHOGRAPH_SUFFIX_LENGTH)) &&
    getSpanConfidence(span) >= MIN_CHECKED_CONFIDENCE &&
    getSpanConfidence(suffix) >= MIN_UNCHECKED_CONFIDENCE
  );
}

function isPlausibleNumber(span: TextSpan, type: CardType, isSpanishCard: boolean): boolean {
  if (DATE_FORMAT_PATTERN.test(span.text)) return false;
  if (type === 'tachograph') return isPlausibleTachographNumber(span);

  const number = normalizeIdentifier(span.text);
  const confidence = getSpanConfidence(span);
  if (hasSpanishIdFormat(number))
    return isValidSpanishId(number) && confidence >= MIN_CHECKED_CONFIDENCE;
  if (isSpanishCard && type !== 'cap' && MISREAD_SPANISH_ID_PATTERN.test(number)) return false;
  return confidence >= MIN_UNCHECKED_CONFIDENCE;
}

/** Reads field 5 of a licence, 5b of a CAP or tachograph card, or 1 of an ADR certificate. */
export function readCardNumber(
  lines: TextLine[],
  type: CardType,
): FieldReading<string> | undefined {
  const isSpanishCard = lines.some((line) => SPANISH_CARD_PATTERN.test(line.text));
  const span = NUMBER_PATTERNS[type]
    .flatMap((pattern) => lines.flatMap((line) => findSpans(line, pattern)))
    .find((candidate) => isPlausibleNumber(candidate, type, isSpanishCard));
  if (!span) return undefined;
  const identifier = normalizeIdentifier(span.text);
  return createFieldReading(hasSpanishIdFormat(identifier) ? identifier : span.text, span);
}
