import type { DeviceRegistration, NotificationPrefs } from '@vigenta/core';
import { EntitySchema } from 'typeorm';
import { defineForeignKey } from '../../platform/database/columns';
import type { PushMessage } from '../../platform/pushSender';

/** Every user has a row, created with the account. */
export const NotificationPrefsEntity = new EntitySchema<NotificationPrefs & { userId: string }>({
  name: 'NotificationPrefs',
  tableName: 'notification_prefs',
  columns: {
    userId: { ...defineForeignKey('User', 'CASCADE'), primary: true },
    pushEnabled: { type: 'boolean' },
    emailEnabled: { type: 'boolean' },
    leadDays: { type: 'integer', array: true },
    timeZone: { type: 'text' },
    language: { type: 'text' },
  },
});

interface DeviceRegistrationRow extends DeviceRegistration {
  sessionId: string;
  registeredAt: Date;
}

export const DeviceRegistrationEntity = new EntitySchema<DeviceRegistrationRow>({
  name: 'DeviceRegistration',
  tableName: 'device_registrations',
  columns: {
    sessionId: { ...defineForeignKey('Session', 'CASCADE'), primary: true },
    pushToken: { type: 'text' },
    platform: { type: 'text' },
    registeredAt: { type: 'timestamptz' },
  },
});

interface NoticeRow extends PushMessage {
  id: string;
  createdAt: Date;
  firstAcknowledgedAt: Date | null;
  acknowledgedPushTokens: string[];
}

export const NoticeEntity = new EntitySchema<NoticeRow>({
  name: 'Notice',
  tableName: 'notices',
  columns: {
    id: { type: 'uuid', primary: true },
    userId: defineForeignKey('User', 'CASCADE'),
    collapseKey: { type: 'text' },
    payload: { type: 'jsonb' },
    createdAt: { type: 'timestamptz' },
    firstAcknowledgedAt: { type: 'timestamptz', nullable: true },
    acknowledgedPushTokens: { type: 'text', array: true },
  },
  uniques: [{ columns: ['userId', 'collapseKey'] }],
});
