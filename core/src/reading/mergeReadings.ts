import type { IsoDate } from '../dates';
import { hasCategories, type CardType, type LicenceCategory } from '../documentTypes';
import type { BoxRotation, FieldReading, ImageBox, PageReading } from '../schemas/readings';
import { findEarliestDate, findProfessionalExpiry, isProfessionalCategory } from './categories';

export interface DocumentSuggestion {
  /** Has a key only for a field with a suggestion. */
  fields: {
    expiryDate?: IsoDate;
    issueDate?: IsoDate;
    number?: string;
    categories?: LicenceCategory[];
  };
  /** Where `fields.expiryDate` is printed. Null without that field, and for a PDF. */
  expirySource: { pageIndex: number; box: ImageBox; rotationDegrees: BoxRotation } | null;
  /** True when the expiry is withheld because the licence's back is missing or illegible. */
  isBackRequired: boolean;
  /** The type of a page that belongs to another document. Such a page contributes no fields. */
  detectedOtherType: CardType | null;
}

interface ExpiryResult {
  expiry?: FieldReading<IsoDate>;
  isBackRequired: boolean;
}

/** Returns the value on which all readings agree. */
function findUnanimousValue(readings: (FieldReading<string> | undefined)[]): string | undefined {
  const values = readings.flatMap((reading) => reading?.value ?? []);
  return new Set(values).size === 1 ? values[0] : undefined;
}

function mergeCategories(type: CardType, pages: PageReading[]): LicenceCategory[] {
  if (!hasCategories(type)) return [];
  // Field 9 is more reliable than the back's table, where a pictogram can be read as a letter.
  const candidatePages = pages.filter((page) => page.categories);
  const sourcePage = candidatePages.find((page) => !page.categoryRows) ?? candidatePages[0];
  const categories = sourcePage?.categories?.value ?? [];
  return type === 'cap' ? categories.filter(isProfessionalCategory) : categories;
}

function mergeLicenceExpiry(pages: PageReading[]): ExpiryResult {
  const categories = mergeCategories('licence', pages);
  const pageExpiries = pages.map((page) => page.expiryDate);
  const rowExpiry = findEarliestDate(
    pages.map((page) => findProfessionalExpiry(page.categoryRows ?? [], categories)),
  );
  if (rowExpiry) {
    return { expiry: findEarliestDate([rowExpiry, ...pageExpiries]), isBackRequired: false };
  }

  // Field 4b can be five years later than the C and D rows, so it suffices only without them.
  const rows = pages.flatMap((page) => page.categoryRows ?? []);
  const knownCategories = [...categories, ...rows.flatMap((row) => row.category ?? [])];
  if (categories.length > 0 && !knownCategories.some(isProfessionalCategory)) {
    return { expiry: findEarliestDate(pageExpiries), isBackRequired: false };
  }
  return { isBackRequired: knownCategories.length > 0 || pageExpiries.some(Boolean) };
}

function mergeCapExpiry(pages: PageReading[], otherPages: PageReading[]): ExpiryResult {
  const expiry = findEarliestDate([
    ...pages.filter((page) => page.type?.value !== 'licence').map((page) => page.expiryDate),
    ...pages.map((page) => page.code95Date),
  ]);
  const licencePages = otherPages.filter((page) => page.type?.value === 'licence');
  const hasOnlyLicenceFront =
    licencePages.length > 0 && licencePages.every((page) => !page.categoryRows);
  return { expiry, isBackRequired: !expiry && hasOnlyLicenceFront };
}

function mergeExpiry(
  type: CardType,
  pages: PageReading[],
  otherPages: PageReading[],
): ExpiryResult {
  if (type === 'licence') return mergeLicenceExpiry(pages);
  if (type === 'cap') return mergeCapExpiry(pages, otherPages);
  return { expiry: findEarliestDate(pages.map((page) => page.expiryDate)), isBackRequired: false };
}

function findExpirySource(
  readings: (PageReading | undefined)[],
  expiry: FieldReading<IsoDate> | undefined,
): DocumentSuggestion['expirySource'] {
  if (!expiry?.box) return null;
  const pageIndex = readings.findIndex(
    (page) =>
      page?.expiryDate === expiry ||
      page?.code95Date === expiry ||
      page?.categoryRows?.some((row) => row.expiryDate === expiry),
  );
  return { pageIndex, box: expiry.box, rotationDegrees: expiry.rotationDegrees ?? 0 };
}

/** `readings` has one entry for each page of the form: undefined for a page that was not read. */
export function mergeReadings(
  type: CardType,
  readings: (PageReading | undefined)[],
  today: IsoDate,
): DocumentSuggestion {
  const readPages = readings.filter((page) => page !== undefined);
  // Some EU states issue no CAP card and print code 95 on the licence.
  const isLicenceAccepted =
    type === 'cap' && readPages.some((page) => page.code95Date && page.type?.value === 'licence');
  const acceptedTypes = isLicenceAccepted ? [type, 'licence'] : [type];
  const pages = readPages.filter((page) => acceptedTypes.includes(page.type?.value ?? type));
  const otherPages = readPages.filter((page) => !pages.includes(page));

  const categories = mergeCategories(type, pages);
  const { expiry, isBackRequired } = mergeExpiry(type, pages, otherPages);
  const issueDate = findUnanimousValue(pages.map((page) => page.issueDate));
  const number = findUnanimousValue(pages.map((page) => page.number));

  const fields: DocumentSuggestion['fields'] = {};
  if (expiry && (!issueDate || expiry.value > issueDate)) fields.expiryDate = expiry.value;
  if (issueDate && issueDate <= today) fields.issueDate = issueDate;
  if (number) fields.number = number;
  if (categories.length > 0) fields.categories = categories;

  return {
    fields,
    expirySource: fields.expiryDate ? findExpirySource(readings, expiry) : null,
    isBackRequired,
    detectedOtherType: otherPages[0]?.type?.value ?? null,
  };
}
