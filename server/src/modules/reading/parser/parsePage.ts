import {
  findEarliestDate,
  findProfessionalExpiry,
  hasCategories,
  LICENCE_CATEGORIES,
  type CardType,
  type CategoryRow,
  type IsoDate,
  type PageReading,
} from '@vigenta/core';
import type { TextLine } from '../textLine';
import { readCardNumber } from './cardNumber';
import { detectCardType, hasNumberedDateField } from './cardType';
import { readCategories } from './categories';
import { readCategoryTable } from './categoryTable';
import { findDates, isCode95Date, toDateReading } from './dates';
import { readValidityDates } from './validityDates';

/** Birth, issue and expiry. */
const FRONT_DATE_COUNT = 3;

function readCode95Date(lines: TextLine[]): PageReading['code95Date'] {
  const readings = lines.flatMap(findDates).filter(isCode95Date).map(toDateReading);
  return readings.includes(undefined) ? undefined : findEarliestDate(readings);
}

function readFront(lines: TextLine[], requestedType: CardType, today: IsoDate): PageReading {
  const detectedType = detectCardType(lines);
  const type = detectedType ?? requestedType;
  const fields = {
    number: readCardNumber(lines, type),
    ...readValidityDates(lines, type, today),
    categories: hasCategories(type) ? readCategories(lines) : undefined,
  };
  const mainFields = [fields.number, fields.issueDate, fields.expiryDate];
  if (!detectedType) {
    const isCompleteFront =
      mainFields.every(Boolean) && lines.flatMap(findDates).length === FRONT_DATE_COUNT;
    return isCompleteFront || hasNumberedDateField(lines) ? fields : {};
  }
  // A title without any field is probably a legend on the back that names another card.
  return mainFields.some(Boolean) ? { type: { value: detectedType }, ...fields } : {};
}

function listRowCategories(rows: CategoryRow[]): PageReading['categories'] {
  const categories = LICENCE_CATEGORIES.filter((category) =>
    rows.some((row) => row.category === category),
  );
  return categories.length === rows.length ? { value: categories } : undefined;
}

/** A scan or a PDF can hold both sides, so `otherLines` are read as the front. */
function readLicenceBack(rows: CategoryRow[], otherLines: TextLine[], today: IsoDate): PageReading {
  const front = readFront(otherLines, 'licence', today);
  return {
    ...front,
    type: { value: 'licence' },
    expiryDate: findEarliestDate([findProfessionalExpiry(rows, []), front.expiryDate]),
    categories: front.categories ?? listRowCategories(rows),
    categoryRows: rows,
  };
}

/** `requestedType` selects the fields when the page's title is not legible. */
export function parsePage(lines: TextLine[], requestedType: CardType, today: IsoDate): PageReading {
  const table = readCategoryTable(lines, today);
  const reading = table
    ? readLicenceBack(table.rows, table.otherLines, today)
    : readFront(lines, requestedType, today);
  const code95Date = readCode95Date(lines);
  if (requestedType !== 'cap') return { ...reading, code95Date };

  const cardExpiry = reading.type?.value === 'licence' ? undefined : reading.expiryDate;
  return { ...reading, code95Date, expiryDate: findEarliestDate([cardExpiry, code95Date]) };
}
