import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  vi,
  type Mock,
} from 'vitest';
import {
  createMemoryClock,
  createMemoryLifecycle,
  type MemoryClock,
  type MemoryLifecycle,
} from '../../../dev/memory/system';
import { signInHttpPhone, type HttpPhone } from '../../../test/contract/httpPhone';
import {
  createCompany,
  createDriver,
  linkDriver,
  type TestUser,
} from '../../../test/support/factories';
import { startTestServer, type TestServer } from '../../../test/support/testServer';
import type { PushGateway } from '../../device/notifications';
import { createPollingPushGateway } from './pollingPushGateway';

let server: TestServer;
let driver: TestUser;
let phone: HttpPhone;
let lifecycle: MemoryLifecycle;
let clock: MemoryClock;
let gateway: PushGateway;
let handler: Mock;
let removeHandler: () => void;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  driver = await createDriver(server);
  phone = await signInHttpPhone(server.url, driver);
  lifecycle = createMemoryLifecycle();
  clock = createMemoryClock(new Date());
  gateway = createPollingPushGateway({
    notificationsApi: phone.notifications,
    network: phone.network,
    lifecycle,
    clock,
  });
  handler = vi.fn(async () => {});
  removeHandler = gateway.onMessage(handler);
});
afterEach(() => gateway.unregister());

async function createNotice() {
  const company = await createCompany(server);
  await linkDriver(server, driver, company);
  await company.reviewer.request(`DELETE /company/drivers/${driver.id}`);
}

function registerPhone() {
  return gateway.register('push-token', 'android');
}

async function expectOneDelivery() {
  await vi.waitFor(async () => expect(handler).toHaveBeenCalled(), 10_000);
  expect(handler.mock.calls).toMatchObject([[{ kind: 'link_removed' }]]);
}

async function expectNoPollOnTick() {
  const listNotices = vi.spyOn(phone.notifications, 'listNotices');
  clock.advanceTime(60_000);
  await new Promise((resolve) => setImmediate(resolve));
  expect(listNotices).not.toHaveBeenCalled();
}

describe('collects notices', () => {
  it('on registration', async () => {
    await createNotice();
    await registerPhone();

    await expectOneDelivery();
  });

  it.each([
    ['on foreground', () => lifecycle.setForeground(true)],
    ['on reconnect', () => phone.network.setConnected(true)],
    ['on a clock tick', () => clock.advanceTime(60_000)],
  ])('%s', async (_name, triggerPoll) => {
    await registerPhone();
    await createNotice();
    triggerPoll();

    await expectOneDelivery();
  });

  it('after a registration that was made offline', async () => {
    await createNotice();
    phone.network.setConnected(false);
    await registerPhone();
    phone.network.setConnected(true);

    await expectOneDelivery();
  });

  it('after a registration that follows a slow unregistration', async () => {
    const { unregisterDevice } = phone.notifications;
    vi.spyOn(phone.notifications, 'unregisterDevice').mockImplementationOnce(async () => {
      await createNotice();
      await unregisterDevice();
    });
    await Promise.all([gateway.unregister(), registerPhone()]);

    await expectOneDelivery();
  });

  it('for a handler that subscribes after registration', async () => {
    removeHandler();
    await createNotice();
    await registerPhone();
    gateway.onMessage(handler);

    await expectOneDelivery();
  });
});

describe('does not poll', () => {
  it('in the background', async () => {
    await registerPhone();
    lifecycle.setForeground(false);

    await expectNoPollOnTick();
  });

  it('after an unregistration, even an offline one', async () => {
    await registerPhone();
    phone.network.setConnected(false);
    await gateway.unregister();
    phone.network.setConnected(true);

    await expectNoPollOnTick();
  });
});

describe('acknowledgement', () => {
  beforeEach(createNotice);

  it('follows the completion of the handler', async () => {
    handler.mockImplementation(() => phone.notifications.listNotices());
    await registerPhone();

    expect(await handler.mock.results[0].value).toHaveLength(1);
    expect(await phone.notifications.listNotices()).toEqual([]);
  });

  it('is omitted when the handler rejects', async () => {
    handler.mockRejectedValue(new Error('The notification was not shown'));
    await registerPhone();

    expect(await phone.notifications.listNotices()).toHaveLength(1);
  });
});
