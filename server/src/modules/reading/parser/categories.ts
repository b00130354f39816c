import { LICENCE_CATEGORIES, type FieldReading, type LicenceCategory } from '@vigenta/core';
import {
  createFieldReading,
  findSpans,
  getSpanConfidence,
  type TextLine,
  type TextSpan,
} from '../textLine';
import { findDates } from './dates';

export const MIN_CATEGORY_CONFIDENCE = 0.6;

const LONGEST_CATEGORY_PATTERN = new RegExp(
  LICENCE_CATEGORIES.toSorted((left, right) => right.length - left.length).join('|'),
  'g',
);
/** Categories that exist in one state only, such as Germany's L and T or Spain's BTP. */
const NATIONAL_CATEGORY_PATTERN = /^([F-Z]|BTP|LCM|LVA|TR|TB|TV)$/;
const FIELD_9_PATTERN = /(?<=(?:^| )9[.,:]? ?(?:CATEGORI[A-Z]*:? )?)(?!CATEGORI)[A-D].*/g;

/**
 * Splits `word` into categories, since recognition drops the spaces between them and confuses 1
 * with I and L. Returns null unless the whole word consists of categories.
 */
export function splitCategories(word: string): LicenceCategory[] | null {
  const text = word.replaceAll('+', '').replace(/(?<=[A-D])[IL]/g, '1');
  const names: string[] = text.match(LONGEST_CATEGORY_PATTERN) ?? [];
  const categories = LICENCE_CATEGORIES.filter((category) => names.includes(category));
  return categories.join('').length === text.length ? categories : null;
}

function parseCategoryList(span: TextSpan): FieldReading<LicenceCategory[]> | undefined {
  if (getSpanConfidence(span) < MIN_CATEGORY_CONFIDENCE) return undefined;
  const groups = span.text
    .replace(/ ?\+ ?/g, '')
    .split(/[ ,./;-]+/)
    .filter((word) => !NATIONAL_CATEGORY_PATTERN.test(word))
    .map(splitCategories);
  if (groups.includes(null)) return undefined;
  const categories = LICENCE_CATEGORIES.filter((category) => groups.flat().includes(category));
  return categories.length > 0 ? createFieldReading(categories, span) : undefined;
}

/** Reads field 9 of a licence or CAP. */
export function readCategories(lines: TextLine[]): FieldReading<LicenceCategory[]> | undefined {
  const labelledSpans = lines.flatMap((line) => findSpans(line, FIELD_9_PATTERN));
  // A name such as ADAM also splits into categories, but names come before the dates.
  const lastDateIndex = lines.findLastIndex((line) => findDates(line).length > 0);
  const linesAfterDates = lastDateIndex === -1 ? [] : lines.slice(lastDateIndex + 1);
  const unlabelledSpans = linesAfterDates.flatMap((line) => findSpans(line, /^[A-D].{2,}/g));
  return [...labelledSpans, ...unlabelledSpans].map(parseCategoryList).find(Boolean);
}
