import { describe, expect, it } from 'vitest';
import { addDays } from './dates';
import { getDocumentBadge, getExpiryStatus, listUpcomingExpiries } from './documentStatus';
import { DEFAULT_MANDATORY_TYPES } from './documentTypes';
import { computeGauge, getMandatoryTypes } from './gauge';

const TODAY = '2027-02-10';

function buildDocument(type, daysLeft, overrides = {}) {
  return {
    type,
    expiryDate: addDays(TODAY, daysLeft),
    isCurrent: true,
    reviewStatus: 'unreviewed',
    ...overrides,
  };
}

describe('getExpiryStatus', () => {
  it.each([
    [-1, 'expired'],
    [0, 'expiring'],
    [60, 'expiring'],
    [61, 'valid'],
  ])('maps %i days left to %s', (daysLeft, expected) => {
    expect(getExpiryStatus(addDays(TODAY, daysLeft), TODAY)).toBe(expected);
  });

  it('treats a document without an expiry date as valid', () => {
    expect(getExpiryStatus(null, TODAY)).toBe('valid');
  });
});

describe('getDocumentBadge', () => {
  it.each([
    [-5, 'rejected', true, 'rejected'],
    [-5, 'unreviewed', true, 'expired'],
    [5, 'unreviewed', true, 'expiring'],
    [100, 'unreviewed', true, 'pending_review'],
    [100, 'unreviewed', false, 'valid'],
    [100, 'approved', true, 'valid'],
  ])(
    'maps %i days left, %s, linked=%s to %s',
    (daysLeft, reviewStatus, hasActiveLink, expected) => {
      expect(
        getDocumentBadge(buildDocument('cap', daysLeft, { reviewStatus }), TODAY, hasActiveLink),
      ).toBe(expected);
    },
  );
});

describe('listUpcomingExpiries', () => {
  it('lists only current documents inside the window, soonest first', () => {
    const documents = [
      buildDocument('cap', 60),
      buildDocument('adr', 61),
      buildDocument('licence', -1),
      buildDocument('insurance', 0),
      buildDocument('medical', 5, { isCurrent: false }),
    ];
    expect(listUpcomingExpiries(documents, TODAY).map(({ type }) => type)).toEqual([
      'insurance',
      'cap',
    ]);
  });
});

describe('computeGauge', () => {
  const validDocuments = [buildDocument('licence', 400), buildDocument('tachograph', 400)];

  it.each([
    ['a valid CAP', [buildDocument('cap', 400)], 3, 'green'],
    ['an expiring CAP', [buildDocument('cap', 45)], 3, 'amber'],
    ['no CAP', [], 2, 'red'],
    ['an expired CAP', [buildDocument('cap', -1)], 2, 'red'],
    ['a rejected CAP', [buildDocument('cap', 400, { reviewStatus: 'rejected' })], 2, 'red'],
    ['only an archived CAP', [buildDocument('cap', 400, { isCurrent: false })], 2, 'red'],
    [
      'an expired and a valid CAP',
      [buildDocument('cap', -1), buildDocument('cap', 400)],
      3,
      'green',
    ],
    [
      'an expired optional document',
      [buildDocument('cap', 400), buildDocument('adr', -1)],
      3,
      'green',
    ],
  ])('evaluates %s', (_description, documents, validCount, color) => {
    const gauge = computeGauge([...validDocuments, ...documents], DEFAULT_MANDATORY_TYPES, TODAY);
    expect(gauge).toMatchObject({ validCount, totalCount: 3, color });
  });

  it('is red when one type is expiring and another is missing', () => {
    expect(computeGauge([buildDocument('cap', 45)], DEFAULT_MANDATORY_TYPES, TODAY).color).toBe(
      'red',
    );
  });
});

describe('getMandatoryTypes', () => {
  it.each([
    ['pending', ['adr']],
    ['approved', ['adr']],
    ['rejected', DEFAULT_MANDATORY_TYPES],
  ])('selects the set for a %s link', (status, expected) => {
    expect(getMandatoryTypes({ status, company: { mandatoryTypes: ['adr'] } })).toEqual(expected);
  });
});
