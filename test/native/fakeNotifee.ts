import { beforeEach, vi } from 'vitest';

export const AlarmType = { SET_AND_ALLOW_WHILE_IDLE: 1 };
export const AndroidStyle = { BIGTEXT: 1 };
export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1 };
export const TriggerType = { TIMESTAMP: 0 };

const notifee = {
  cancelTriggerNotifications: vi.fn(),
  createTriggerNotification: vi.fn(async (_notification, { timestamp }) => {
    if (timestamp <= Date.now()) throw new Error("'trigger.timestamp' date must be in the future.");
  }),
  displayNotification: vi.fn(),
  getInitialNotification: vi.fn(async () => null),
  getNotificationSettings: vi.fn(async () => ({ authorizationStatus: AuthorizationStatus.DENIED })),
  getTriggerNotificationIds: vi.fn(async () => []),
  isChannelBlocked: vi.fn(async () => false),
  onBackgroundEvent: vi.fn(),
  onForegroundEvent: vi.fn(),
  requestPermission: vi.fn(),
};
beforeEach(() => Object.values(notifee).forEach((method) => method.mockReset()));

export default notifee;
