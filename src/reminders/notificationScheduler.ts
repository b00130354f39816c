import {
  getLocalDate,
  getReminderText,
  type Language,
  type NotificationPrefs,
} from '@vigenta/core';
import type { LocalNotification, ScheduledNotification } from '../device/notifications';
import type { Services } from '../services';
import { planReminders, type ReminderDocument } from './planReminders';

/** Bounds the log. A key matters only until its document reaches the next lead day. */
const MAX_SHOWN_KEYS = 2000;

type SchedulerServices = Pick<
  Services,
  'keyValueStorage' | 'localNotifications' | 'permissions' | 'clock'
>;

interface NotificationLog {
  version: 1;
  shownKeys: string[];
  scheduled: Pick<ScheduledNotification, 'key' | 'triggerAt'>[];
}

export interface ScheduleInput {
  documents: readonly ReminderDocument[];
  prefs: Pick<NotificationPrefs, 'pushEnabled' | 'leadDays'>;
  language: Language;
}

/** Shows each key once, whether it comes from the phone's schedule or from the server. */
export interface NotificationScheduler {
  updateSchedule(input: ScheduleInput): Promise<void>;
  /** Calls `showInApp` when system notifications are not permitted. */
  showOnce(notification: LocalNotification, showInApp: () => Promise<void>): Promise<void>;
}

function getStorageKey(accountId: string): string {
  return `notifications:${accountId}`;
}

export async function clearNotifications(
  { keyValueStorage, localNotifications }: SchedulerServices,
  accountId: string,
): Promise<void> {
  await localNotifications.cancelAll();
  await keyValueStorage.removeItem(getStorageKey(accountId));
}

export function createNotificationScheduler(
  { keyValueStorage, localNotifications, permissions, clock }: SchedulerServices,
  accountId: string,
): NotificationScheduler {
  const storageKey = getStorageKey(accountId);
  let latestInput: ScheduleInput | null = null;
  let lastTask = Promise.resolve();

  function runExclusively(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function isPermitted(): Promise<boolean> {
    return (await permissions.getStatus('notifications')) === 'granted';
  }

  /** Also counts as shown the triggers that have fired since the log was written. */
  async function readLog(): Promise<NotificationLog> {
    const storedJson = await keyValueStorage.getItem(storageKey);
    if (storedJson === null) return { version: 1, shownKeys: [], scheduled: [] };
    const log = JSON.parse(storedJson) as NotificationLog;
    if (!(await isPermitted())) return log;
    const pendingKeys = await localNotifications.listPendingKeys();
    const firedKeys = log.scheduled
      .filter(
        ({ key, triggerAt }) => triggerAt <= clock.now().getTime() && !pendingKeys.includes(key),
      )
      .map(({ key }) => key);
    return { ...log, shownKeys: [...new Set([...log.shownKeys, ...firedKeys])] };
  }

  function writeLog(log: NotificationLog): Promise<void> {
    return keyValueStorage.setItem(
      storageKey,
      JSON.stringify({ ...log, shownKeys: log.shownKeys.slice(-MAX_SHOWN_KEYS) }),
    );
  }

  async function replaceSchedule({ documents, prefs, language }: ScheduleInput): Promise<void> {
    const log = await readLog();
    // A trigger that fires while notifications are blocked would later be mistaken for a shown one.
    const isEnabled = prefs.pushEnabled && (await isPermitted());
    const reminders = isEnabled
      ? planReminders(documents, prefs.leadDays, clock.now(), log.shownKeys)
      : [];
    await localNotifications.replaceSchedule(
      reminders.map(({ key, documentId, documentType, expiryDate, triggerAt }) => ({
        key,
        documentId,
        triggerAt,
        ...getReminderText(documentType, expiryDate, getLocalDate(new Date(triggerAt)), language),
      })),
    );
    await writeLog({
      ...log,
      scheduled: reminders.map(({ key, triggerAt }) => ({ key, triggerAt })),
    });
  }

  return {
    updateSchedule(input) {
      latestInput = input;
      return runExclusively(() => replaceSchedule(input));
    },
    showOnce: (notification, showInApp) =>
      runExclusively(async () => {
        const log = await readLog();
        if (log.shownKeys.includes(notification.key)) return;
        if (await isPermitted()) await localNotifications.showNotification(notification);
        else await showInApp();
        await writeLog({ ...log, shownKeys: [...log.shownKeys, notification.key] });
        // Cancels the phone's own pending trigger for this key.
        if (latestInput) await replaceSchedule(latestInput);
      }),
  };
}
