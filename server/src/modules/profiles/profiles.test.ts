import { expect, it } from 'vitest';
import { createDriver, putChanges } from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';

const server = setUpSuiteServer();

it('answers 404 until the profile is saved', async () => {
  const driver = await createDriver(server, { profile: null });
  expect((await driver.request('GET /profile')).status).toBe(404);
});

it.each([
  ['nationalId', '12.345.678-z', '12345678Z'],
  ['phone', '612 34 56 78', '+34612345678'],
  ['birthDate', '5/3/65', '1965-03-05'],
  ['fullName', "Ionuț O'Brien-Núñez", "Ionuț O'Brien-Núñez"],
  ['fullName', '<b>Ana</b>', '<b>Ana</b>'],
])('stores %s "%s" as "%s"', async (fieldName, input, expected) => {
  const driver = await createDriver(server);
  await putChanges(driver, '/profile', { [fieldName]: input });
  expect((await driver.request('GET /profile')).body[fieldName]).toBe(expected);
});

it.each([
  ['nationalId', '12345678A', 'id_check_letter'],
  ['birthDate', '31/02/1980', 'invalid_date'],
  ['birthDate', '0000-01-01', 'invalid_date'],
  ['birthDate', '2150-01-01', 'birth_date_not_past'],
  ['fullName', 'Ana\0', 'invalid_characters'],
  ['taxAddress', ' ', 'required'],
])('refuses %s %j with %s', async (fieldName, input, fieldError) => {
  const driver = await createDriver(server);
  expect(await putChanges(driver, '/profile', { [fieldName]: input })).toMatchObject({
    status: 400,
    body: { code: 'invalid_request', fields: { [fieldName]: fieldError } },
  });
});
