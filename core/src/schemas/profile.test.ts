import * as v from 'valibot';
import { expect, it } from 'vitest';
import { getFieldErrors } from '../errors';
import { createProfileRequestSchema } from './profile';

const schema = createProfileRequestSchema('2027-01-08');
const VALID_PROFILE = {
  fullName: 'Ana Muñoz',
  nationalId: '12345678Z',
  birthDate: '1985-05-04',
  taxId: '12345678Z',
  taxAddress: 'Calle Mayor 1, Madrid',
  phone: '+34612345678',
  contactEmail: 'ana@example.com',
  employment: 'fleet',
};

it.each([
  ['nationalId', '12.345.678-z', '12345678Z'],
  ['nationalId', 'x 1234567 l', 'X1234567L'],
  ['nationalId', '\u202a12345678\u200bZ\u202c', '12345678Z'],
  ['nationalId', 'RX654321', 'RX654321'],
  ['phone', '612 34 56 78', '+34612345678'],
  ['phone', '612\u202f345\u202f678', '+34612345678'],
  ['phone', '0034612345678', '+34612345678'],
  ['phone', '+351912345678', '+351912345678'],
  ['birthDate', '4/5/65', '1965-05-04'],
  ['contactEmail', ' Ana@Example.COM ', 'ana@example.com'],
  ['fullName', "  Ionuț   O'Brien-Núñez ", "Ionuț O'Brien-Núñez"],
  ['fullName', 'Ana Mun\u0303oz', 'Ana Muñoz'],
  ['fullName', '<b>Ana</b>', '<b>Ana</b>'],
])('normalizes %s %j to %j', (fieldName, input, expected) => {
  expect(v.parse(schema, { ...VALID_PROFILE, [fieldName]: input })[fieldName]).toBe(expected);
});

it.each([
  ['nationalId', '12345678A', 'id_check_letter'],
  ['nationalId', 'X1234567A', 'id_check_letter'],
  ['nationalId', 'AB12', 'id_length'],
  ['taxId', 'B'.repeat(21), 'id_length'],
  ['phone', '612 34', 'invalid_phone'],
  ['birthDate', '08/01/2027', 'birth_date_not_past'],
  ['birthDate', '31/02/1980', 'invalid_date'],
  ['contactEmail', 'ana@', 'invalid_email'],
  ['fullName', '   ', 'required'],
  ['fullName', 'Ana\0', 'invalid_characters'],
  ['employment', undefined, 'required'],
])('rejects %s %j with %s', (fieldName, input, expectedCode) => {
  const { issues } = v.safeParse(schema, { ...VALID_PROFILE, [fieldName]: input });
  expect(getFieldErrors(issues)).toEqual({ [fieldName]: expectedCode });
});
