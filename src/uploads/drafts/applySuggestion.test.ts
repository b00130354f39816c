import { expect, it } from 'vitest';
import { applySuggestion } from './applySuggestion';
import { createAddDraft } from './draft';

const EMPTY_VALUES = createAddDraft('cap').values;
const FIELDS = { number: 'E-NEW', expiryDate: '2030-03-14', categories: ['C', 'CE'] };

it('fills empty fields', () => {
  expect(applySuggestion(EMPTY_VALUES, EMPTY_VALUES, FIELDS)).toMatchObject({
    number: 'E-NEW',
    expiryDate: '14/03/2030',
    issueDate: '',
    categories: ['C', 'CE'],
  });
});

it('keeps typed values', () => {
  const typedValues = { ...EMPTY_VALUES, expiryDate: '14/0', categories: ['D'] };
  expect(applySuggestion(typedValues, EMPTY_VALUES, FIELDS)).toEqual({
    ...typedValues,
    number: 'E-NEW',
  });
});

it('replaces the number that a renewal started with', () => {
  const initialValues = { ...EMPTY_VALUES, number: 'E-OLD' };
  expect(applySuggestion(initialValues, initialValues, FIELDS).number).toBe('E-NEW');
});
