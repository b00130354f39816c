import * as v from 'valibot';
import { expect, it } from 'vitest';
import { getFieldErrors } from '../errors';
import { createDocumentFieldsSchema } from './documents';

const schema = createDocumentFieldsSchema('2027-01-08');
const VALID_FIELDS = { type: 'licence', number: '12345678Z', expiryDate: '2030-03-14' };

it('normalizes typed fields', () => {
  const input = {
    type: 'licence',
    number: ' 12345678Z ',
    issueDate: '8.1.27',
    expiryDate: '5/3/2030',
    categories: ['c+e', 'B', 'CE'],
    notes: ' ',
  };
  expect(v.parse(schema, input)).toEqual({
    type: 'licence',
    number: '12345678Z',
    issueDate: '2027-01-08',
    expiryDate: '2030-03-05',
    categories: ['B', 'CE'],
    notes: null,
  });
});

it.each([
  ['type "other" without an expiry date', { type: 'other', expiryDate: '' }],
  ['null for each optional field', { issueDate: null, categories: null, notes: null }],
  ['an expired document', { expiryDate: '2020-01-01' }],
  ['an emoji in the notes', { notes: 'Glovebox 🚚' }],
])('accepts %s', (_description, overrides) => {
  expect(v.safeParse(schema, { ...VALID_FIELDS, ...overrides }).success).toBe(true);
});

it.each([
  [{ expiryDate: '' }, { expiryDate: 'required' }],
  [{ expiryDate: '05/03/2' }, { expiryDate: 'invalid_date' }],
  [{ issueDate: '31/02/2026' }, { issueDate: 'invalid_date' }],
  [{ issueDate: '2027-01-09' }, { issueDate: 'issue_date_in_future' }],
  [{ issueDate: '2026-05-05', expiryDate: '2026-05-05' }, { expiryDate: 'expiry_not_after_issue' }],
  [
    { number: '', expiryDate: '' },
    { number: 'required', expiryDate: 'required' },
  ],
  [{ notes: 'x'.repeat(2001) }, { notes: 'too_long' }],
])('rejects invalid fields, case %#', (overrides, expectedErrors) => {
  expect(getFieldErrors(v.safeParse(schema, { ...VALID_FIELDS, ...overrides }).issues)).toEqual(
    expectedErrors,
  );
});
