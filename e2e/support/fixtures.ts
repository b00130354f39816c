import { test as base, expect } from '@playwright/test';
import { createDriver, type TestUser } from '../../test/support/factories';
import { findChromium } from './chromium';
import { startDeployment, type Deployment } from './deployment';
import { Phone, type PhoneOptions } from './Phone';

interface Fixtures {
  server: Deployment;
  /** A driver with a profile and no documents. */
  driver: TestUser;
  phoneOptions: PhoneOptions;
  /** Opens another phone. A console error on any phone fails the test. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  phone: Phone;
}

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, use) => use({ ...launchOptions, executablePath: findChromium() }),
    { scope: 'worker' },
  ],
  phoneOptions: [{}, { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const deployment = await startDeployment();
    await use(deployment);
    await deployment.stop();
  },
  driver: async ({ server }, use) => use(await createDriver(server)),
  openPhone: async ({ browser, server, phoneOptions }, use, testInfo) => {
    const phones: Phone[] = [];
    await use(async (options) => {
      const phone = await Phone.open(browser, server, { ...phoneOptions, ...options });
      phones.push(phone);
      return phone;
    });
    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(phones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  },
  phone: async ({ openPhone }, use) => use(await openPhone()),
});

export { expect };
