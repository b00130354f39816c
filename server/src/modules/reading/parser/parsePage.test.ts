import { pageReadingSchema } from '@vigenta/core';
import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { splitTextLines } from '../textLine';
import { parsePage } from './parsePage';

const TODAY = '2027-01-08';

const TITLES = {
  licence: 'Permiso de conducción',
  cap: 'Tarjeta de cualificación del conductor',
  tachograph: 'Tarjeta del conductor',
  adr: 'ADR - Certificado de formación del conductor',
};

/** A `|` separates the lines of `text`. */
function toLines(text) {
  return splitTextLines(text.replaceAll('|', '\n'));
}

function parseText(text, type = 'licence') {
  return parsePage(toLines(text), type, TODAY);
}

function parseFront(text, type = 'licence') {
  return parseText(`${TITLES[type]}|${text}`, type);
}

function listRows(text) {
  return parseText(text).categoryRows?.map((row) => [row.category, row.expiryDate?.value]);
}

describe('the expiry date', () => {
  it.each([
    '4b. 14-03-2030',
    '4b 14/03/2030',
    '4b.14.03.30',
    '4b. 2030-03-14',
    '4b. 1403.2030',
    '4b. 14 03 2030',
    '4a.14.03.254b.14.03.304c.Madrid',
    '4b. Fecha de expiración: 14/03/2030',
    '12.06.1984|14.03.2025 14.03.2030',
    '3. 12.06.64|14.03.30',
  ])('is read from "%s"', (text) => {
    expect(parseFront(text).expiryDate?.value).toBe('2030-03-14');
  });

  it('is field 8 of an ADR certificate, also when expired', () => {
    expect(parseFront('4. 12/06/1984|8. Válido hasta: 14/03/2026', 'adr').expiryDate?.value).toBe(
      '2026-03-14',
    );
  });

  it.each([
    ['the birth date', '3. 12-06-1984'],
    ['a birth date with a short year and no label', '12.06.64|4a. 14.03.25'],
    ['the issue date', '12-06-1984|14-03-2025'],
    ['before the issue date', '4a. 14-03-2025|4b. 14-03-2020'],
    ['more than 16 years ahead', '4a. 14-03-2025|4b. 14-03-2080'],
    ['outside the calendar', '4b. 31-02-2030'],
    ['a year that lost two digits', '3. 12-06-1984|4b. 14-03-20'],
    ['a day that lost a digit', '4b. 4-03-2030'],
    ['a birth date beside a stray label', '4b. 12-06-1984'],
  ])('is never %s', (_description, text) => {
    expect(parseFront(text).expiryDate).toBeUndefined();
  });

  it('is blank when one digit is doubtful', () => {
    const text = '4B. 14-03-2030';
    const confidences = [...text].map((_, index) => (index === 5 ? 0.55 : 1));

    expect(parsePage([{ text, confidences }], 'licence', TODAY).expiryDate).toBeUndefined();
  });
});

describe('the issue date', () => {
  it('is field 4a', () => {
    expect(parseFront('3. 12-06-1984|4a. 14-03-2025 4c. 28-00').issueDate?.value).toBe(
      '2025-03-14',
    );
  });

  it('is never in the future', () => {
    expect(parseFront('4a. 09-01-2027|4b. 14-03-2030').issueDate).toBeUndefined();
  });
});

describe('the number', () => {
  it.each([
    ['licence', '5. 12345678-Z', '12345678Z'],
    ['licence', '5. 12345678 Z', '12345678Z'],
    ['licence', '5. 12.345.678-Z', '12345678Z'],
    ['licence', 'X1234567L', 'X1234567L'],
    ['licence', '512345678Z', '12345678Z'],
    ['licence', '4d. 84061204719 5. B072RRE2I55', 'B072RRE2I55'],
    ['cap', '5a. 12345678Z 5b. E860116311', 'E860116311'],
    ['tachograph', '5a. 12345678Z|5b. E12345678Z000001', 'E12345678Z000001'],
    ['tachograph', '5b. DF00000012345601', 'DF00000012345601'],
    ['adr', 'E 1. 12345678Z', '12345678Z'],
  ])('of a %s is read from "%s"', (type, text, expected) => {
    expect(parseFront(text, type).number?.value).toBe(expected);
  });

  it.each([
    ['a DNI whose letter fails', 'licence', '5. 12345678A'],
    ['a DNI whose letter was read as a digit', 'licence', '5. 123456782'],
    ['the licence number in field 5a', 'cap', '5a. 12345678Z'],
    ['a tachograph number that lost a digit', 'tachograph', '5b. E12345678Z00001'],
    ['a tachograph number whose DNI fails', 'tachograph', '5b. E12345678A000001'],
    ['a date beside a misread label', 'adr', '1. 12/06/1984'],
  ])('is never %s', (_description, type, text) => {
    expect(parseFront(text, type).number).toBeUndefined();
  });
});

describe('the categories', () => {
  it.each([
    '9. B C1 C CE',
    '9.BC1CCE',
    '9. B, CI, C, C+E',
    '9. B/C1/C/CE/L/T',
    '9. Categorías: B C1 C CE',
    'B C1 C CE',
  ])('are read from "%s"', (text) => {
    expect(parseFront(`4b. 14-03-2030|${text}`).categories?.value).toEqual(['B', 'C1', 'C', 'CE']);
  });

  it.each([
    ['a name', 'Adam|4b. 14-03-2030'],
    ['a list with a misread entry', '4b. 14-03-2030|9. B C7 CE'],
  ])('are never taken from %s', (_description, text) => {
    expect(parseFront(text).categories).toBeUndefined();
  });
});

describe("a licence's back", () => {
  const table =
    '9. 10. 11. 12.|AM|B 14.11.96 14.03.35|C 14.03.20 14.03.30 95(02.02.29)|C+E 14.03.21 01.06.30 95.02.02.2029';

  it('gives its filled rows', () => {
    expect(listRows(table)).toEqual([
      ['B', '2035-03-14'],
      ['C', '2030-03-14'],
      ['CE', '2030-06-01'],
    ]);
  });

  it('expires with its earliest C or D row', () => {
    expect(parseText(table).expiryDate?.value).toBe('2030-03-14');
  });

  it('expires with code 95 when requested as a CAP', () => {
    expect(parseText(table, 'cap').expiryDate?.value).toBe('2029-02-02');
  });

  it.each(['95(02.02.29)', '95 (02/02/2029)', '95.02.02.29', '01.06, 95.02.02.2029'])(
    'gives the date of the code in "%s"',
    (code) => {
      expect(parseText(`C 14.03.20 14.03.30 ${code}`).code95Date?.value).toBe('2029-02-02');
    },
  );

  it('does not take the year 95 for code 95', () => {
    expect(listRows('B 14.11.95 14.03.35|C 14.03.1995 14.03.2030')).toEqual([
      ['B', '2035-03-14'],
      ['C', '2030-03-14'],
    ]);
  });

  it('does not take column 10 for the expiry', () => {
    expect(listRows(`${table}|D 14.03.20`)?.at(-1)).toEqual(['D', undefined]);
  });

  it('does not take the word "de" in the legend for category DE', () => {
    expect(listRows(`${table}|4a. Fecha de expedición D 14.03.20 14.03.30`)?.at(-1)).toEqual([
      'D',
      '2030-03-14',
    ]);
  });

  it('gives rows whose column 10 is a footnote mark', () => {
    expect(listRows('B *|C * 14.03.30|CE * 01.06.30|14. (10) 14.03.25')).toEqual([
      ['C', '2030-03-14'],
      ['CE', '2030-06-01'],
    ]);
  });

  it('gives a single C row below a B row without an expiry', () => {
    expect(parseText('B 14.11.96|C 14.03.20 14.03.30').expiryDate?.value).toBe('2030-03-14');
  });
});

describe('the type', () => {
  it.each(Object.entries(TITLES))('is %s by its title, whatever was requested', (type, title) => {
    expect(parseText(`${title}|Válido hasta 14/03/2030`, 'adr').type?.value).toBe(type);
  });

  it('is a licence by its field numbers under a title in another alphabet', () => {
    expect(parseText('ΑΔΕΙΑ ΟΔΗΓΗΣΗΣ|4b. 14.03.2030|5. 120004567', 'cap').type?.value).toBe(
      'licence',
    );
  });

  it('is not taken from a legend that names another card', () => {
    expect(
      parseText('5a. Driving licence number|C 95(02.02.29)|CE 95(02.02.29)', 'cap').type,
    ).toBeUndefined();
  });

  it('is absent, with every other field, for a document that is not a card', () => {
    expect(parseText('Póliza 4417|DNI 12345678Z|Desde 01/03/2026 hasta 01/03/2027')).toEqual({});
  });
});

it('returns a valid reading for any arrangement of card text', () => {
  const tokens = [
    ...Object.values(TITLES),
    ...'| | 3. 4a. 4b. 5. 5b. 9. 95( B C 14.03.30 01/02/2025 99.99.99 12345678Z'.split(' '),
  ];
  const property = fc.property(
    fc.array(fc.constantFrom(...tokens), { size: 'medium' }),
    (words) => {
      expect(v.safeParse(pageReadingSchema, parseText(words.join(' '))).issues).toBeUndefined();
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
});
