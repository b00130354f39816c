import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '../notifications';
import type { PermissionStatus } from '../permissions';
import { createPressDispatcher } from './pressDispatcher';

const CHANNEL_ID = 'reminders';
const FIRST_API_LEVEL_WITH_PROMPT = 33;
/** notifee throws on a past timestamp, and iOS truncates a timestamp to whole seconds. */
const MIN_TRIGGER_DELAY_MS = 2000;

/** On Android, notifee renders the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function convertNotification({ key, title, body, documentId }: LocalNotification): Notification {
  return {
    id: key,
    title: escapeText(title),
    body: escapeText(body),
    data: documentId === null ? {} : { documentId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

async function createTrigger(notification: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(convertNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(notification.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
    // An inexact alarm needs no permission and fires in Doze. notifee restores it after a reboot.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

/**
 * On Android, notifee deletes cancelled triggers after its promise resolves, which can delete a new
 * trigger with the same id. Only obsolete ids are therefore cancelled, and the rest are overwritten.
 */
async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  const scheduledKeys = new Set(notifications.map(({ key }) => key));
  const pendingKeys = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(pendingKeys.filter((key) => !scheduledKeys.has(key)));
  await Promise.all(notifications.map(createTrigger));
}

/** Call it once from the entry point: notifee needs its background handler before React mounts. */
export function createLocalNotifications(): LocalNotifications {
  const pressDispatcher = createPressDispatcher();

  function dispatchPress(notification: Notification | undefined): void {
    if (notification?.id === undefined) return;
    const documentId = notification.data?.documentId;
    pressDispatcher.dispatch(notification.id, {
      documentId: typeof documentId === 'string' ? documentId : null,
    });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) dispatchPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async configureChannel(name) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },
    async showNotification(notification) {
      await notifee.displayNotification(convertNotification(notification));
    },
    replaceSchedule,
    listPendingKeys: () => notifee.getTriggerNotificationIds(),
    cancelAll: () => notifee.cancelAllNotifications(),
    onPress(listener) {
      // iOS reports the press that launched the app as a foreground event.
      if (Platform.OS === 'android') {
        void notifee
          .getInitialNotification()
          .then((initial) => dispatchPress(initial?.notification));
      }
      return pressDispatcher.subscribe(listener);
    },
  };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    // Android also reports DENIED before its first prompt.
    const hasPrompt = Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_PROMPT;
    return hasPrompt ? 'undetermined' : 'denied';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export const notificationPermission = {
  getStatus: getPermissionStatus,
  async showPrompt(): Promise<boolean> {
    await notifee.requestPermission();
    return (await getPermissionStatus()) === 'granted';
  },
  openAndroidSettings: (): Promise<void> => notifee.openNotificationSettings(),
};
