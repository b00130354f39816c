import type {
  LocalNotification,
  LocalNotifications,
  NotificationPress,
  ScheduledNotification,
} from '../../../src/device/notifications';
import { createEmitter } from '../../../src/device/subscription';
import { getSimulatorState } from '../simulator';
import { clock } from './system';

const BANNER_DURATION_MS = 8000;

const presses = createEmitter<NotificationPress>();
const tray = Object.assign(document.createElement('aside'), {
  className: 'notification-tray',
  ariaLabel: 'System notifications',
});
document.body.append(tray);

/** `?pressedDocumentId=` simulates a cold start from a notification. */
let launchDocumentId = new URLSearchParams(location.search).get('pressedDocumentId');

function readSchedule(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem('scheduledNotifications') ?? '[]');
}

function writeSchedule(notifications: ScheduledNotification[]): void {
  localStorage.setItem('scheduledNotifications', JSON.stringify(notifications));
}

function showBanner({ title, body, documentId }: LocalNotification): void {
  if (getSimulatorState().notifications !== 'granted') return;
  const banner = document.createElement('button');
  banner.append(Object.assign(document.createElement('strong'), { textContent: title }), body);
  banner.onclick = () => {
    banner.hidden = true;
    presses.emit({ documentId });
  };
  tray.append(banner);
  // A hidden banner stays in the tray, as in a phone's notification history.
  setTimeout(() => (banner.hidden = true), BANNER_DURATION_MS);
}

function fireDueTriggers(): void {
  const now = clock.now().getTime();
  const schedule = readSchedule();
  writeSchedule(schedule.filter(({ triggerAt }) => triggerAt > now));
  schedule.filter(({ triggerAt }) => triggerAt <= now).forEach(showBanner);
}

fireDueTriggers();
clock.onTick(fireDueTriggers);

export const localNotifications: LocalNotifications = {
  configureChannel: async () => undefined,
  showNotification: async (notification) => showBanner(notification),
  replaceSchedule: async (notifications) => writeSchedule(notifications),
  listPendingKeys: async () => readSchedule().map(({ key }) => key),
  async cancelAll() {
    writeSchedule([]);
    tray.replaceChildren();
  },
  onPress(listener) {
    const documentId = launchDocumentId;
    launchDocumentId = null;
    if (documentId !== null) listener({ documentId });
    return presses.subscribe(listener);
  },
};
