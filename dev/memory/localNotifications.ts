import type {
  LocalNotification,
  LocalNotifications,
  NotificationPress,
  ScheduledNotification,
} from '../../src/device/notifications';
import { createEmitter } from '../../src/device/subscription';

interface MemoryLocalNotifications extends LocalNotifications {
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
  fireDueTriggers(now: Date): void;
  pressNotification(press: NotificationPress): void;
}

export function createMemoryLocalNotifications(): MemoryLocalNotifications {
  const presses = createEmitter<NotificationPress>();
  const notifications: MemoryLocalNotifications = {
    shown: [],
    scheduled: [],
    fireDueTriggers(now) {
      notifications.shown.push(
        ...notifications.scheduled.filter(({ triggerAt }) => triggerAt <= now.getTime()),
      );
      notifications.scheduled = notifications.scheduled.filter(
        ({ triggerAt }) => triggerAt > now.getTime(),
      );
    },
    pressNotification: presses.emit,
    configureChannel: async () => undefined,
    async showNotification(notification) {
      notifications.shown.push(notification);
    },
    async replaceSchedule(scheduled) {
      notifications.scheduled = scheduled;
    },
    listPendingKeys: async () => notifications.scheduled.map(({ key }) => key),
    cancelAll: () => notifications.replaceSchedule([]),
    onPress: presses.subscribe,
  };
  return notifications;
}
