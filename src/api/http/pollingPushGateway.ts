import type { Notice } from '@vigenta/core';
import type { PushGateway } from '../../device/notifications';
import type { AppLifecycle, Clock, Network } from '../../device/system';
import type { NotificationsApi } from '../backend';
import { coalesceCalls } from '../coalesceCalls';

interface PollingOptions {
  notificationsApi: NotificationsApi;
  lifecycle: AppLifecycle;
  network: Network;
  clock: Clock;
}

type NoticeHandler = (notice: Notice) => Promise<void>;

interface Poller {
  /** Never rejects: the next poll repeats whatever failed. */
  pollNotices(): Promise<void>;
  stopPolling(): void;
}

function startPoller(
  { notificationsApi, lifecycle, network, clock }: PollingOptions,
  registerDevice: () => Promise<void>,
  handlers: ReadonlySet<NoticeHandler>,
): Poller {
  let isRegistered = false;
  let isStopped = false;

  async function deliverNotice(notice: Notice): Promise<void> {
    const results = await Promise.allSettled([...handlers].map((handler) => handler(notice)));
    const isHandled = results.length > 0 && results.every(({ status }) => status === 'fulfilled');
    if (isHandled && !isStopped) await notificationsApi.acknowledgeNotice(notice.id);
  }

  const pollNotices = coalesceCalls(async () => {
    if (isStopped) return;
    try {
      if (!isRegistered) await registerDevice();
      isRegistered = true;
      if (isStopped) return;
      for (const notice of await notificationsApi.listNotices()) {
        if (!isStopped) await deliverNotice(notice);
      }
    } catch {
      // The server keeps each notice until it is acknowledged.
    }
  });

  function pollInForeground(): void {
    if (lifecycle.isForeground()) void pollNotices();
  }

  const subscriptions = [
    lifecycle.onChange(pollInForeground),
    network.onChange(pollInForeground),
    clock.onTick(pollInForeground),
  ];

  return {
    pollNotices,
    stopPolling() {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Collects notices from the app's own server while the app is open. No push vendor is involved. */
export function createPollingPushGateway(options: PollingOptions): PushGateway {
  const { notificationsApi } = options;
  const handlers = new Set<NoticeHandler>();
  let poller: Poller | null = null;
  let pendingUnregistration = Promise.resolve();

  return {
    async register(pushToken, platform) {
      const registerDevice = async (): Promise<void> => {
        // An unregistration that reached the server second would undo this registration.
        await pendingUnregistration;
        await notificationsApi.registerDevice({ pushToken, platform });
      };
      poller?.stopPolling();
      poller = startPoller(options, registerDevice, handlers);
      await poller.pollNotices();
    },
    async unregister() {
      poller?.stopPolling();
      poller = null;
      pendingUnregistration = notificationsApi.unregisterDevice().catch(() => {
        // Sign-out must succeed offline. A phone that has stopped polling receives nothing.
      });
      await pendingUnregistration;
    },
    onMessage(handler) {
      handlers.add(handler);
      // A poll that ran without a handler left its notices unacknowledged.
      void poller?.pollNotices();
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
