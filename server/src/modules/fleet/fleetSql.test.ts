import { addDays, computeGauge, MANDATORY_TYPE_OPTIONS } from '@vigenta/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  createCompany,
  createDriver,
  linkDriver,
  listDocuments,
  postDocument,
  postDocumentReview,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';

const TODAY = '2027-03-01';
const FILTER_BY_COLOR = { red: 'not_in_order', amber: 'expiring', green: 'valid' };
const server = setUpSuiteServer();

const createDocumentArbitrary = (types) =>
  fc.record({
    type: fc.constantFrom(...types),
    daysLeft: fc.constantFrom(-1, 0, 60, 61, 400),
    history: fc.constantFrom('unreviewed', 'approved', 'rejected', 'renewed'),
  });

const fleetArbitrary = fc
  .subarray(MANDATORY_TYPE_OPTIONS, { minLength: 1, maxLength: 3 })
  .chain((mandatoryTypes) =>
    fc.record({
      mandatoryTypes: fc.constant(mandatoryTypes),
      wallets: fc.array(
        fc.array(createDocumentArbitrary([...mandatoryTypes, 'adr']), { maxLength: 7 }),
        { minLength: 3, maxLength: 4 },
      ),
    }),
  );

async function createFleetDriver(company, wallet) {
  const driver = await createDriver(server);
  await linkDriver(server, driver, company);
  for (const { type, daysLeft, history } of wallet) {
    const previous = history === 'renewed' ? await postDocument(driver, { type }) : null;
    const document = await postDocument(driver, {
      type,
      expiryDate: addDays(TODAY, daysLeft),
      replacesId: previous?.id,
    });
    if (history === 'approved') await postDocumentReview(company.reviewer, document);
    if (history === 'rejected') await postDocumentReview(company.reviewer, document, 'Blurred');
  }
  const documents = await listDocuments(driver);
  const { validCount, color } = computeGauge(documents, company.mandatoryTypes, TODAY);
  return { documents, gauge: { id: driver.id, validCount, color } };
}

function compareWorstFirst(first, second) {
  const colors = Object.keys(FILTER_BY_COLOR);
  return (
    colors.indexOf(first.color) - colors.indexOf(second.color) ||
    first.validCount - second.validCount ||
    (first.id < second.id ? -1 : 1)
  );
}

it("sorts, filters and counts a fleet in SQL as core's gauge does", async () => {
  server.clock.set(`${TODAY}T12:00Z`);
  const generatedColors = new Set();

  const property = fc.asyncProperty(fleetArbitrary, async ({ mandatoryTypes, wallets }) => {
    const company = await createCompany(server, { mandatoryTypes });
    const getFleetData = async (path) =>
      (await company.reviewer.request(`GET /company/${path}`)).body;
    const drivers = await Promise.all(wallets.map((wallet) => createFleetDriver(company, wallet)));
    const gauges = drivers.map(({ gauge }) => gauge).sort(compareWorstFirst);
    for (const { color } of gauges) generatedColors.add(color);

    expect((await getFleetData('drivers')).drivers).toMatchObject(gauges);
    const overview = await getFleetData('overview');
    for (const [color, filter] of Object.entries(FILTER_BY_COLOR)) {
      const expected = gauges.filter((gauge) => gauge.color === color);
      expect((await getFleetData(`drivers?filter=${filter}`)).drivers).toMatchObject(expected);
      expect(overview.driverCounts[filter]).toBe(expected.length);
    }
    for (const type of MANDATORY_TYPE_OPTIONS) {
      const holders = drivers.filter(
        ({ documents }) => computeGauge(documents, [type], TODAY).validCount === 1,
      );
      expect(overview.holderCounts[type]).toBe(holders.length);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
  expect(generatedColors.size).toBe(3);
});
