import { describe, expect, it, vi } from 'vitest';
import notifee, { EventType } from '../../../test/native/fakeNotifee';
import { createLocalNotifications } from './localNotifications';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('@notifee/react-native', () => import('../../../test/native/fakeNotifee'));

const NOTIFICATION = { id: 'key-1', data: { documentId: 'document-1' } };

function createReminder(key, triggerAt = Date.now() + 60_000) {
  return {
    key,
    title: 'CAP expires in 7 days',
    body: 'Renew it.',
    documentId: 'document-1',
    triggerAt,
  };
}

function emitBackgroundEvent(type, notification) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

async function collectPresses(localNotifications) {
  const presses = [];
  localNotifications.onPress((press) => presses.push(press));
  await notifee.getInitialNotification.mock.results.at(-1).value;
  return presses;
}

describe('replaceSchedule', () => {
  it('cancels only the triggers that are absent from the new schedule', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValue(['kept', 'obsolete']);

    await createLocalNotifications().replaceSchedule([
      createReminder('kept'),
      createReminder('added'),
    ]);

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledExactlyOnceWith(['obsolete']);
  });

  it('schedules a reminder whose time passed after it was planned', async () => {
    await createLocalNotifications().replaceSchedule([createReminder('late', Date.now() - 1)]);

    expect(notifee.createTriggerNotification).toHaveResolvedTimes(1);
  });
});

describe('showNotification', () => {
  it('escapes markup, which Android would render', async () => {
    await createLocalNotifications().showNotification({
      ...createReminder('key-1'),
      title: '<b>Alba & Hijos',
    });

    expect(notifee.displayNotification.mock.lastCall[0].title).toBe('&lt;b>Alba &amp; Hijos');
  });
});

describe('onPress', () => {
  it('reports the notification that launched the app', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });

    expect(await collectPresses(createLocalNotifications())).toEqual([
      { documentId: 'document-1' },
    ]);
  });

  it('reports once a press that is both an event and the initial notification', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: NOTIFICATION });
    const localNotifications = createLocalNotifications();
    await emitBackgroundEvent(EventType.PRESS, NOTIFICATION);

    expect(await collectPresses(localNotifications)).toHaveLength(1);
  });

  it('reports a null documentId for a company notice', async () => {
    const localNotifications = createLocalNotifications();
    await emitBackgroundEvent(EventType.PRESS, { id: 'key-2', data: {} });

    expect(await collectPresses(localNotifications)).toEqual([{ documentId: null }]);
  });

  it('ignores a dismissal', async () => {
    const localNotifications = createLocalNotifications();
    await emitBackgroundEvent(EventType.DISMISSED, NOTIFICATION);

    expect(await collectPresses(localNotifications)).toEqual([]);
  });
});
