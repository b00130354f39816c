import { beforeEach, describe, expect, it } from 'vitest';
import {
  createCompany,
  createDriver,
  linkDriver,
  postDocument,
  postDocumentReview,
  putChanges,
  putDocument,
  type TestCompany,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { PAGE_SIZE } from './pagination';

let company: TestCompany;
const server = setUpSuiteServer();

beforeEach(async () => {
  server.clock.set('2027-07-01T00:30+02:00');
  company = await createCompany(server);
});

async function createLinkedDriver(profile = {}) {
  const driver = await createDriver(server, { profile });
  await linkDriver(server, driver, company);
  return driver;
}

const getFleetData = async (path: string) =>
  (await company.reviewer.request(`GET /company/${path}`)).body;

it.each([
  ['munoz', ['Ana Muñoz']],
  ['MUÑOZ ana', ['Ana Muñoz']],
  ['michal', ['Michał Nowak']],
  ['x-1234567', ['Michał Nowak']],
  ['100%', ['100% Ruiz']],
  ['%', ['100% Ruiz']],
  ['_', []],
  ['-', []],
  ['\\', []],
])('finds for the search %j the drivers %j', async (search, fullNames) => {
  await createLinkedDriver({ fullName: 'Ana Muñoz' });
  await createLinkedDriver({ fullName: 'Michał Nowak', nationalId: 'X1234567L' });
  await createLinkedDriver({ fullName: '100% Ruiz' });
  expect(await getFleetData(`drivers?search=${encodeURIComponent(search)}`)).toMatchObject({
    drivers: fullNames.map((fullName) => ({ fullName })),
    driverCounts: { all: fullNames.length },
  });
});

it('pages through drivers with equal names without a gap or a repeat', async () => {
  const drivers = await Promise.all(
    Array.from({ length: PAGE_SIZE + 2 }, () => createLinkedDriver()),
  );
  const firstPage = await getFleetData('drivers');
  const lastPage = await getFleetData(`drivers?offset=${firstPage.nextOffset}`);
  const listedIds = [...firstPage.drivers, ...lastPage.drivers].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(drivers.map(({ id }) => id).sort());
  expect(lastPage.nextOffset).toBeNull();
});

it.each([
  ['Europe/Madrid', 'expired'],
  ['Atlantic/Canary', 'expiring'],
])(
  'at 00:30 on 1 July in Madrid, shows a reviewer in %s an expiry on 30 June as %s',
  async (timeZone, status) => {
    await postDocument(await createLinkedDriver(), { expiryDate: '2027-06-30' });
    await putChanges(company.reviewer, '/notification-prefs', { timeZone });
    expect((await getFleetData('drivers')).drivers[0].requirements[0]).toEqual({
      type: 'licence',
      status,
      expiryDate: '2027-06-30',
    });
  },
);

it("shows nothing of another company's driver or of a driver who unlinked", async () => {
  const formerDriver = await createLinkedDriver();
  await formerDriver.request('DELETE /company-link');
  const otherDriver = await createDriver(server);
  await linkDriver(server, otherDriver, await createCompany(server));
  for (const driver of [formerDriver, otherDriver])
    await postDocument(driver, { expiryDate: '2027-07-10' });

  expect((await getFleetData('drivers')).drivers).toEqual([]);
  expect((await getFleetData('review-queue')).items).toEqual([]);
  expect(await getFleetData('overview')).toMatchObject({
    driverCounts: { all: 0 },
    unreviewedCount: 0,
    upcomingExpiries: [],
  });
});

it('lists the expiries within 60 days, soonest first', async () => {
  const driver = await createLinkedDriver();
  for (const expiryDate of ['2027-08-31', '2027-08-30', '2027-07-01', '2027-06-30'])
    await postDocument(driver, { expiryDate });
  expect((await getFleetData('overview')).upcomingExpiries).toMatchObject([
    { expiryDate: '2027-07-01' },
    { expiryDate: '2027-08-30' },
  ]);
});

describe('the review queue', () => {
  it('holds only current, unreviewed documents', async () => {
    const driver = await createLinkedDriver();
    await postDocumentReview(company.reviewer, await postDocument(driver));
    const renewal = await postDocument(driver, { replacesId: (await postDocument(driver)).id });
    expect(await getFleetData('review-queue')).toMatchObject({
      items: [{ documentId: renewal.id }],
      totalCount: 1,
      nextOffset: null,
    });
  });

  it('orders by the last change of reviewed content, oldest first', async () => {
    const driver = await createLinkedDriver();
    const edited = await postDocument(driver);
    const annotated = await postDocument(driver);
    await putDocument(driver, edited, { number: 'X1234567L' });
    await putDocument(driver, annotated, { notes: 'In the glovebox' });
    expect((await getFleetData('review-queue')).items).toMatchObject([
      { documentId: annotated.id },
      { documentId: edited.id },
    ]);
  });
});
