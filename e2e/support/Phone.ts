import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type FileChooser,
  type Page,
  type Request,
} from '@playwright/test';
import { SIMULATOR_STORAGE_KEY, type SimulatorState } from '../../dev/preview/simulator';
import type { Deployment } from './deployment';

/** Longer than the gap between two consecutive page downloads. */
const NETWORK_IDLE_MS = 500;

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export interface PhoneOptions extends BrowserContextOptions {
  simulator?: Partial<SimulatorState>;
}

/** Runs in the page. On a busy machine a toast can come and go between two polls. */
function recordToasts() {
  window.shownToasts = new Set();
  new MutationObserver(() => {
    document
      .querySelectorAll('[role=alert] button')
      .forEach((toast) => window.shownToasts.add(toast));
  }).observe(document, { childList: true, subtree: true });
}

/** Drives the app in one browser context, as its user would. */
export class Phone {
  readonly consoleErrors: string[] = [];
  readonly pendingRequests = new Set<Request>();
  tapCount = 0;
  private lastResponseTime = 0;

  private constructor(readonly page: Page) {
    page.on(
      'request',
      (request) => request.url().includes('/api/') && this.pendingRequests.add(request),
    );
    page.on('requestfinished', (request) => {
      if (this.pendingRequests.delete(request)) this.lastResponseTime = performance.now();
    });
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every failed request, including the expected ones.
      const isRequestFailure = message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isRequestFailure) this.consoleErrors.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    deployment: Deployment,
    { simulator, ...contextOptions }: PhoneOptions = {},
  ) {
    const simulatorState = {
      clockOffsetMs: deployment.clock.getOffsetMs(),
      cameraFeed: 'licence',
      notifications: 'granted',
      ...simulator,
    };
    const localStorage = [{ name: SIMULATOR_STORAGE_KEY, value: JSON.stringify(simulatorState) }];
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'Europe/Madrid',
      reducedMotion: 'reduce',
      storageState: {
        cookies: [],
        origins: [{ origin: new URL(deployment.phoneUrl).origin, localStorage }],
      },
      ...contextOptions,
    });
    context.setDefaultTimeout(20_000);
    await context.addInitScript(recordToasts);
    const phone = new Phone(await context.newPage());
    const session = await context.newCDPSession(phone.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 28, bottom: 14 } });
    await phone.page.goto(deployment.phoneUrl);
    return phone;
  }

  getByRole(role: Role, name?: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens that stay mounted behind the active one. */
  getByText(text: Name) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator('#root :not([aria-hidden=true] *)'));
  }

  getField(label: string) {
    return this.getByRole('textbox', label);
  }

  getGauge() {
    return this.getByRole('img', /mandatory documents valid$/);
  }

  /** Includes the notifications whose banner has gone. */
  getNotifications() {
    return this.page.locator('.notification-tray button');
  }

  async tapControl(name: Name, role: Role = 'button') {
    this.tapCount += 1;
    await this.getByRole(role, name).first().click();
  }

  /** Waits until the toast has been shown, and dismisses it if it is still on screen. */
  async dismissToast(title: string) {
    await expect
      .poll(() =>
        this.page.evaluate(() => [...window.shownToasts].map((toast) => toast.textContent).join()),
      )
      .toContain(title);
    await this.page.evaluate(() => {
      window.shownToasts.forEach((toast) => toast.click());
      window.shownToasts.clear();
    });
  }

  openTab(name: string) {
    return this.tapControl(name, 'tab');
  }

  async fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(value);
  }

  async chooseFiles(sourceLabel: string, files: Parameters<FileChooser['setFiles']>[0]) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapControl(sourceLabel);
    await (await chooser).setFiles(files);
  }

  async submitCredentials({ email, password }: { email: string; password: string }) {
    await this.page.locator('[autocomplete=email]').fill(email);
    await this.page.locator('[autocomplete=current-password]').fill(password);
    await this.page.keyboard.press('Enter');
  }

  async signIn(credentials: { email: string; password: string }) {
    await this.submitCredentials(credentials);
    await this.getByRole('tablist').waitFor();
  }

  async updateSimulator(changes: Partial<SimulatorState>) {
    await this.page.evaluate(
      ({ key, changedState }) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage[key]), ...changedState }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: SIMULATOR_STORAGE_KEY, changedState: changes },
    );
  }

  returnToForeground() {
    return this.updateSimulator({});
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  /** Unlike `setOffline`, this lets the page reload, and the phone still reports a connection. */
  async setApiReachable(isReachable: boolean) {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    if (!isReachable) await this.page.route('**/api/**', (route) => route.abort());
  }

  /** Delays the requests that match `urlPattern` until the returned function is called. */
  async pauseRequests(urlPattern: string) {
    let resumeRequests!: () => void;
    const resumption = new Promise<void>((resolve) => (resumeRequests = resolve));
    await this.page.route(urlPattern, (route) => resumption.then(() => route.continue()));
    return resumeRequests;
  }

  /** Waits until no request is in flight and the page has stopped changing. */
  async waitUntilStable() {
    let previousHtml = '';
    await expect
      .poll(
        async () => {
          const html = await this.page.evaluate(() =>
            document.fonts.ready.then(() => document.body.innerHTML),
          );
          const isNetworkIdle =
            this.pendingRequests.size === 0 &&
            performance.now() - this.lastResponseTime > NETWORK_IDLE_MS;
          const isStable = html === previousHtml && isNetworkIdle;
          previousHtml = html;
          return isStable;
        },
        { intervals: [150], timeout: 20_000 },
      )
      .toBe(true);
  }

  async limitUploadRate(bitsPerSecond: number) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Network.enable');
    await session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 150,
      downloadThroughput: -1,
      uploadThroughput: bitsPerSecond / 8,
    });
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Returns everything that the app has persisted, apart from the files' bytes. */
  async readStorage() {
    const { origins } = await this.page.context().storageState({ indexedDB: true });
    return JSON.stringify(origins);
  }
}
