import { describe, expect, it } from 'vitest';
import { mergeReadings } from './mergeReadings';

const TODAY = '2027-01-08';
const BOX = { x: 0.6, y: 0.6, width: 0.1, height: 0.05 };

function createFront(overrides = {}) {
  const values = {
    type: 'licence',
    number: '12345678Z',
    issueDate: '2025-03-14',
    expiryDate: '2035-03-14',
    categories: ['B', 'C', 'CE'],
    ...overrides,
  };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value && { value }]),
  );
}

function createRow(category, expiryDate) {
  return {
    category,
    expiryDate: expiryDate && { value: expiryDate, box: BOX, rotationDegrees: 90 },
  };
}

function createBack(...categoryRows) {
  return { type: { value: 'licence' }, categoryRows };
}

const BACK = createBack(
  createRow('B', '2035-03-14'),
  createRow('C', '2030-03-14'),
  createRow('CE', '2030-06-01'),
);

function getLicenceExpiry(...readings) {
  return mergeReadings('licence', readings, TODAY).fields.expiryDate;
}

describe('a licence', () => {
  it('expires with its earliest C or D row', () => {
    expect(getLicenceExpiry(createFront(), BACK)).toBe('2030-03-14');
  });

  it('expires with field 4b when that is earlier than the rows', () => {
    expect(getLicenceExpiry(createFront({ expiryDate: '2028-01-01' }), BACK)).toBe('2028-01-01');
  });

  it('ignores an earlier A or B row', () => {
    const back = createBack(createRow('A', '2027-05-05'), ...BACK.categoryRows);

    expect(getLicenceExpiry(createFront(), back)).toBe('2030-03-14');
  });

  it('reports the page and box of the expiry, counting unread pages', () => {
    const { expirySource } = mergeReadings('licence', [undefined, BACK, createFront()], TODAY);

    expect(expirySource).toEqual({ pageIndex: 1, box: BOX, rotationDegrees: 90 });
  });

  it('suggests everything but the expiry until the back is read', () => {
    expect(mergeReadings('licence', [createFront(), undefined], TODAY)).toStrictEqual({
      fields: { number: '12345678Z', issueDate: '2025-03-14', categories: ['B', 'C', 'CE'] },
      expirySource: null,
      isBackRequired: true,
      detectedOtherType: null,
    });
  });

  it('requires the back when the categories are illegible', () => {
    expect(
      mergeReadings('licence', [createFront({ categories: undefined })], TODAY).isBackRequired,
    ).toBe(true);
  });

  it('prefers the categories of the front to those of the back', () => {
    const back = { ...BACK, categories: { value: ['A', 'C', 'CE'] } };

    expect(mergeReadings('licence', [back, createFront()], TODAY).fields.categories).toEqual([
      'B',
      'C',
      'CE',
    ]);
  });

  it('needs no back without C or D categories', () => {
    expect(getLicenceExpiry(createFront({ categories: ['AM', 'B'] }))).toBe('2035-03-14');
  });

  it.each([
    ['is missing', []],
    ['has an illegible date', [createRow('CE', undefined)]],
    ['has an illegible category and an earlier date', [createRow(undefined, '2029-01-01')]],
  ])('has no expiry when the CE row %s', (_description, rows) => {
    expect(
      getLicenceExpiry(createFront(), createBack(createRow('C', '2030-03-14'), ...rows)),
    ).toBeUndefined();
  });

  it('tolerates an illegible category whose date is not earlier', () => {
    const back = createBack(createRow(undefined, '2030-03-14'), createRow('CE', '2030-03-14'));

    expect(getLicenceExpiry(createFront(), back)).toBe('2030-03-14');
  });

  it('has no expiry before its issue date', () => {
    const back = createBack(createRow('C', '2024-01-01'), createRow('CE', '2024-01-01'));

    expect(getLicenceExpiry(createFront(), back)).toBeUndefined();
  });
});

describe('a CAP', () => {
  it('expires with code 95 when that is earlier than field 4b', () => {
    const readings = [createFront({ type: 'cap' }), { code95Date: { value: '2029-02-02' } }];

    expect(mergeReadings('cap', readings, TODAY).fields.expiryDate).toBe('2029-02-02');
  });

  it('can be a licence with code 95', () => {
    const readings = [
      createFront({ expiryDate: '2028-01-01' }),
      { ...BACK, code95Date: { value: '2031-02-02' } },
    ];

    expect(mergeReadings('cap', readings, TODAY)).toMatchObject({
      fields: { expiryDate: '2031-02-02', number: '12345678Z', categories: ['C', 'CE'] },
      detectedOtherType: null,
    });
  });

  it('requires the back of a licence', () => {
    expect(mergeReadings('cap', [createFront()], TODAY).isBackRequired).toBe(true);
  });

  it('cannot be a licence without code 95', () => {
    expect(mergeReadings('cap', [createFront(), BACK], TODAY)).toEqual({
      fields: {},
      expirySource: null,
      isBackRequired: false,
      detectedOtherType: 'licence',
    });
  });
});

describe('any card', () => {
  it('takes no field from a page of another type', () => {
    const { fields, detectedOtherType } = mergeReadings(
      'adr',
      [createFront({ type: 'tachograph' })],
      TODAY,
    );

    expect({ fields, detectedOtherType }).toEqual({ fields: {}, detectedOtherType: 'tachograph' });
  });

  it('has no number when two pages disagree', () => {
    const readings = [createFront(), createFront({ number: '87654321X' })];

    expect(mergeReadings('licence', readings, TODAY).fields.number).toBeUndefined();
  });

  it('has no issue date in the future', () => {
    expect(
      mergeReadings('licence', [createFront({ issueDate: '2027-01-09' })], TODAY).fields.issueDate,
    ).toBeUndefined();
  });

  it('suggests nothing for illegible pages', () => {
    expect(mergeReadings('licence', [{}, undefined], TODAY)).toEqual({
      fields: {},
      expirySource: null,
      isBackRequired: false,
      detectedOtherType: null,
    });
  });
});
