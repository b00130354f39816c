import {
  addDays,
  DEFAULT_NOTIFICATION_PREFS,
  getLocalDate,
  getReminderKey,
  LEAD_DAY_OPTIONS,
} from '@vigenta/core';
import fc from 'fast-check';
import { afterAll, expect, it, vi } from 'vitest';
import { ReminderLogEntity } from '../../server/src/modules/reminders/entities';
import { planReminders } from '../../src/reminders/planReminders';
import { createDocument, createDriver } from '../support/factories';
import { startTestServer } from '../support/testServer';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(
    'Europe/Madrid',
    'Atlantic/Canary',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
  ),
  // Both dates precede the daylight saving transitions of these zones by a few weeks.
  baseDate: fc.constantFrom('2027-03-05', '2027-09-25'),
  startHour: fc.integer({ min: 0, max: 30 * 24 }),
  leadDays: fc.subarray([...LEAD_DAY_OPTIONS]),
  daysLeft: fc.integer({ min: -3, max: 100 }),
});

const server = await startTestServer();
afterAll(async () => {
  vi.unstubAllEnvs();
  await server.stop();
});

async function listSentKeysAt(epochMs, documentId) {
  server.clock.set(new Date(epochMs));
  await server.runReminderJob();
  const logs = await server.context.database.manager.find(ReminderLogEntity, {
    where: { documentId },
    order: { sentAt: 'ASC' },
  });
  return logs.map(({ expiryDate, leadDay }) => getReminderKey(documentId, expiryDate, leadDay));
}

it('sends each reminder from the server at the instant that the phone planned for it', async () => {
  const property = fc.asyncProperty(
    scenarioArbitrary,
    async ({ timeZone, baseDate, startHour, leadDays, daysLeft }) => {
      vi.stubEnv('TZ', timeZone);
      const start = new Date(Date.parse(baseDate) + startHour * HOUR_MS);
      server.clock.set(start);
      const driver = await createDriver(server);
      await driver.request('PUT /notification-prefs', {
        ...DEFAULT_NOTIFICATION_PREFS,
        emailEnabled: false,
        timeZone,
        leadDays,
      });
      const document = await createDocument(server, driver, {
        type: 'insurance',
        expiryDate: addDays(getLocalDate(start), daysLeft),
      });

      const expectedKeys = [];
      for (const { key, triggerAt, isOverdue } of planReminders([document], leadDays, start)) {
        if (!isOverdue)
          expect(await listSentKeysAt(triggerAt - MINUTE_MS, document.id)).toEqual(expectedKeys);
        expectedKeys.push(key);
        expect(await listSentKeysAt(triggerAt, document.id)).toEqual(expectedKeys);
      }
      expect(await listSentKeysAt(start.getTime() + 120 * 24 * HOUR_MS, document.id)).toEqual(
        expectedKeys,
      );
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 40 });
});
