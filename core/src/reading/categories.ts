import type { IsoDate } from '../dates';
import type { LicenceCategory } from '../documentTypes';
import type { CategoryRow, FieldReading } from '../schemas/readings';

/** True for the lorry (C) and bus (D) categories, which expire sooner than A and B. */
export function isProfessionalCategory(category: LicenceCategory): boolean {
  return category.startsWith('C') || category.startsWith('D');
}

/** Returns the first of the readings with the earliest date. */
export function findEarliestDate<Reading extends FieldReading<IsoDate>>(
  readings: (Reading | undefined)[],
): Reading | undefined {
  let earliest: Reading | undefined;
  for (const reading of readings) {
    if (reading && (!earliest || reading.value < earliest.value)) earliest = reading;
  }
  return earliest;
}

/**
 * Returns the earliest expiry of the C and D rows, or undefined when an illegible cell or a missing
 * row of `heldCategories` could hold an earlier one.
 */
export function findProfessionalExpiry(
  rows: CategoryRow[],
  heldCategories: LicenceCategory[],
): FieldReading<IsoDate> | undefined {
  const professionalRows = rows.filter(
    ({ category }) => category && isProfessionalCategory(category),
  );
  const candidateRows = [...professionalRows, ...rows.filter(({ category }) => !category)];
  if (candidateRows.length < heldCategories.filter(isProfessionalCategory).length) return undefined;
  if (candidateRows.some(({ expiryDate }) => !expiryDate)) return undefined;

  const earliest = findEarliestDate(candidateRows.map(({ expiryDate }) => expiryDate));
  return professionalRows.some(({ expiryDate }) => expiryDate === earliest) ? earliest : undefined;
}
