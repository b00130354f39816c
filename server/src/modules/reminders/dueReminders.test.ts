import { addDays, getDueLeadDay, LEAD_DAY_OPTIONS, REMINDER_HOUR } from '@vigenta/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  collectNotices,
  createDriver,
  postDocument,
  putChanges,
  registerDevice,
} from '../../../../test/support';
import { setUpSuiteServer } from '../../../../test/support/suiteServer';
import { HOUR_MS } from '../../platform/clock';

const server = setUpSuiteServer();

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'Europe/Madrid',
    'Atlantic/Canary',
    'America/Los_Angeles',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe',
  ),
  // Each start is shortly before a daylight saving change in several of the zones.
  startDate: fc.constantFrom('2027-03-10', '2027-03-25', '2027-09-30', '2027-10-28'),
  daysLeft: fc.integer({ min: -2, max: 20 }),
  leadDays: fc.subarray([...LEAD_DAY_OPTIONS]),
  runIntervalsInHours: fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 15, maxLength: 15 }),
});

/** Uses Intl, so that the expectation does not share the server's time zone library. */
function getWallClock(instant: Date, timeZone: string) {
  const [date, time] = instant.toLocaleString('sv', { timeZone }).split(' ');
  return { date, hour: parseInt(time, 10) };
}

it("sends what core's rule yields, once, across zones, clock changes and irregular runs", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { timeZone, leadDays, startDate } = scenario;
    server.clock.set(`${startDate}T12:20Z`);
    const driver = await createDriver(server);
    await registerDevice(driver);
    await putChanges(driver, '/notification-prefs', { timeZone, leadDays });
    const expiryDate = addDays(startDate, scenario.daysLeft);
    await postDocument(driver, { expiryDate });
    const target = { expiryDate, expirySetDate: getWallClock(server.clock.now(), timeZone).date };

    const sentLeadDays = new Set();
    for (const hourCount of scenario.runIntervalsInHours) {
      server.clock.advance(hourCount * HOUR_MS);
      await server.runReminderJob();
      const { date, hour } = getWallClock(server.clock.now(), timeZone);
      const leadDay = hour >= REMINDER_HOUR ? getDueLeadDay(target, leadDays, date) : null;
      const expected = leadDay === null || sentLeadDays.has(leadDay) ? [] : [{ leadDay }];
      expect(await collectNotices(driver)).toMatchObject(expected);
      sentLeadDays.add(leadDay);
    }
    await driver.request('DELETE /account');
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
