import type { DeviceRegistration, Notice } from '@vigenta/core';
import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  key: string;
  title: string;
  body: string;
  /** The document that a press opens. Null opens the Company tab. */
  documentId: string | null;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. */
  triggerAt: number;
}

export type NotificationPress = Pick<LocalNotification, 'documentId'>;

export interface LocalNotifications {
  /** Creates or renames the Android channel. Call it before showing or scheduling. */
  configureChannel(channelName: string): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces every pending trigger. Triggers fire with the app closed. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** The keys of triggers that have not fired. An inexact trigger can be pending after `triggerAt`. */
  listPendingKeys(): Promise<string[]>;
  /** Removes pending triggers and displayed notifications. */
  cancelAll(): Promise<void>;
  /** Also reports, once, a press that occurred before subscription, such as the one that launched the app. */
  onPress(listener: (press: NotificationPress) => void): Unsubscribe;
}

export interface PushGateway {
  register(token: string, platform: DeviceRegistration['platform']): Promise<void>;
  unregister(): Promise<void>;
  /** A notice is acknowledged after `handler` resolves, and delivered again if it rejects. */
  onMessage(handler: (notice: Notice) => Promise<void>): Unsubscribe;
}
