import type { DeviceRegistration, Notice } from '@vigenta/core';
import type { PushGateway } from '../../src/device/notifications';

interface RecordingPushGateway extends PushGateway {
  /** Every call of `register`, oldest first. */
  registrations: DeviceRegistration[];
  isRegistered: boolean;
  /** Resolves once every handler has, and rejects if one does. */
  sendMessage(notice: Notice): Promise<void>;
}

export function createRecordingPushGateway(): RecordingPushGateway {
  const handlers = new Set<(notice: Notice) => Promise<void>>();
  const gateway: RecordingPushGateway = {
    registrations: [],
    isRegistered: false,
    async register(pushToken, platform) {
      gateway.registrations.push({ pushToken, platform });
      gateway.isRegistered = true;
    },
    async unregister() {
      gateway.isRegistered = false;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    async sendMessage(notice) {
      await Promise.all([...handlers].map((handler) => handler(notice)));
    },
  };
  return gateway;
}
