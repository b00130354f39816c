import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createMemoryLocalNotifications } from '../../dev/memory/localNotifications';
import { createMemoryKeyValueStorage } from '../../dev/memory/storage';
import { createMemoryClock } from '../../dev/memory/system';
import { createNotificationScheduler } from './notificationScheduler';

const DOCUMENT = {
  id: 'cap',
  type: 'cap',
  expiryDate: '2027-06-30',
  expirySetAt: '2027-01-01T00:00:00Z',
  isCurrent: true,
};
const INPUT = {
  documents: [DOCUMENT],
  prefs: { pushEnabled: true, leadDays: [7] },
  language: 'en',
};
const SERVER_NOTICE = {
  key: 'cap:2027-06-30:7',
  documentId: 'cap',
  title: 'From the server',
  body: '',
};
const AFTER_TRIGGER = new Date('2027-06-23T06:05:00Z');

function createFixture(permissionStatus = 'granted') {
  const services = {
    keyValueStorage: createMemoryKeyValueStorage(),
    localNotifications: createMemoryLocalNotifications(),
    permissions: { getStatus: async () => permissionStatus },
    clock: createMemoryClock(new Date('2027-03-01T12:00:00Z')),
  };
  return { ...services, scheduler: createNotificationScheduler(services, 'account') };
}

beforeEach(() => vi.stubEnv('TZ', 'Europe/Madrid'));
afterEach(() => vi.unstubAllEnvs());

it('stays silent for a notice whose trigger fired while the app was closed', async () => {
  const fixture = createFixture();
  await fixture.scheduler.updateSchedule(INPUT);
  fixture.clock.setTime(AFTER_TRIGGER);
  fixture.localNotifications.fireDueTriggers(AFTER_TRIGGER);

  await createNotificationScheduler(fixture, 'account').showOnce(SERVER_NOTICE, vi.fn());
  expect(fixture.localNotifications.shown).toMatchObject([{ title: 'CAP expires in 7 days' }]);
});

it('cancels a delayed trigger once the server’s notice is shown', async () => {
  const { scheduler, clock, localNotifications } = createFixture();
  await scheduler.updateSchedule(INPUT);
  clock.setTime(AFTER_TRIGGER);
  await scheduler.showOnce(SERVER_NOTICE, vi.fn());

  localNotifications.fireDueTriggers(new Date('2027-06-25T00:00:00Z'));
  expect(localNotifications.shown).toEqual([SERVER_NOTICE]);
});

it('shows a notice in the app once when notifications are blocked', async () => {
  const { scheduler } = createFixture('denied');
  const showInApp = vi.fn();
  await scheduler.showOnce(SERVER_NOTICE, showInApp);
  await scheduler.showOnce(SERVER_NOTICE, showInApp);
  expect(showInApp).toHaveBeenCalledOnce();
});

it('moves the triggers to 08:00 in a new time zone', async () => {
  const { scheduler, localNotifications } = createFixture();
  await scheduler.updateSchedule(INPUT);
  vi.stubEnv('TZ', 'Atlantic/Canary');
  await scheduler.updateSchedule(INPUT);
  expect(new Date(localNotifications.scheduled[0].triggerAt).toISOString()).toBe(
    '2027-06-23T07:00:00.000Z',
  );
});

it('replaces the old version’s triggers after a renewal', async () => {
  const { scheduler, localNotifications } = createFixture();
  await scheduler.updateSchedule(INPUT);
  await scheduler.updateSchedule({
    ...INPUT,
    documents: [
      { ...DOCUMENT, isCurrent: false },
      { ...DOCUMENT, id: 'renewal', expiryDate: '2032-06-30' },
    ],
  });
  expect(await localNotifications.listPendingKeys()).toEqual([
    'renewal:2032-06-30:7',
    'renewal:2032-06-30:-1',
  ]);
});

it('schedules only the nearest 48 reminders', async () => {
  const { scheduler, localNotifications } = createFixture();
  const documents = Array.from({ length: 48 }, (_, index) => ({
    ...DOCUMENT,
    id: `document-${index}`,
  }));
  await scheduler.updateSchedule({ ...INPUT, documents });
  expect(localNotifications.scheduled.map(({ title }) => title)).toEqual(
    Array(48).fill('CAP expires in 7 days'),
  );
});
