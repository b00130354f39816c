import {
  isProfessionalCategory,
  type CategoryRow,
  type IsoDate,
  type LicenceCategory,
} from '@vigenta/core';
import { findSpans, getSpanConfidence, type TextLine } from '../textLine';
import { MIN_CATEGORY_CONFIDENCE, splitCategories } from './categories';
import { findDates, isCode95Date, toDateReading, type DateSpan } from './dates';
import { getDateLabel } from './validityDates';

const MAX_CATEGORY_LENGTH = 'C1+E'.length;

interface CategoryTable {
  /** Only the filled rows. */
  rows: CategoryRow[];
  /** The lines above and below the table. */
  otherLines: TextLine[];
}

interface RowCells {
  category: LicenceCategory | undefined;
  /** Columns 10 and 11. */
  dates: DateSpan[];
}

/** Reads column 9. The line can start with legend text, and a pictogram can be read as a letter. */
function findRowCategory(line: TextLine, endIndex: number): LicenceCategory | undefined {
  const words = findSpans(line, /[A-Z\d+]+/g).filter((word) => word.endIndex <= endIndex);
  const legendEndIndex = words.findLastIndex((word) => word.text.length > MAX_CATEGORY_LENGTH);
  const categories = words
    .slice(legendEndIndex + 1)
    .filter((word) => getSpanConfidence(word) >= MIN_CATEGORY_CONFIDENCE)
    .flatMap((word) => splitCategories(word.text) ?? []);
  return categories.length === 1 ? categories[0] : undefined;
}

function readRowCells(line: TextLine): RowCells {
  const dates = findDates(line).filter((date) => !isCode95Date(date));
  const isFrontField = dates.some(getDateLabel);
  if (!dates[0] || isFrontField) return { category: undefined, dates: [] };
  return { category: findRowCategory(line, dates[0].startIndex), dates };
}

/** Selects column 11. A date on its own can be column 10 unless it is in the future. */
function selectRowExpiry([first, second]: DateSpan[], today: IsoDate): DateSpan | undefined {
  if (!first?.value) return second;
  if (!second) return first.value > today ? first : undefined;
  return second.value && second.value > first.value ? second : undefined;
}

/** One pair of dates, or an A and a B before dates, can also be a front's blurred 4a and 4b. */
function isCategoryTable(rows: RowCells[]): boolean {
  const datePairCount = rows.filter(({ dates }) => dates.length >= 2).length;
  const professionalDates = rows
    .filter(({ category }) => category && isProfessionalCategory(category))
    .flatMap(({ dates }) => dates);
  return datePairCount >= 2 || professionalDates.length >= 2;
}

/** Returns undefined for a page without the table of a licence's back. */
export function readCategoryTable(lines: TextLine[], today: IsoDate): CategoryTable | undefined {
  const rows = lines.map(readRowCells);
  if (!isCategoryTable(rows)) return undefined;

  const isCertainRow = ({ category, dates }: RowCells): boolean =>
    dates.length >= (category ? 1 : 2);
  const startIndex = rows.findIndex(isCertainRow);
  const endIndex = rows.findLastIndex(isCertainRow) + 1;
  return {
    rows: rows
      .slice(startIndex, endIndex)
      .filter(({ dates }) => dates.length > 0)
      .map(({ category, dates }) => ({
        category,
        expiryDate: toDateReading(selectRowExpiry(dates, today)),
      })),
    otherLines: [...lines.slice(0, startIndex), ...lines.slice(endIndex)],
  };
}
