import { createCompany } from '../../test/support/factories';
import { createPdf, saveForm, startAdding } from '../support/documents';
import { test } from '../support/fixtures';
import { auditScreen } from './auditScreen';

const checkScreen = (phone, screenName) => auditScreen(phone, `states/${screenName}`);

async function checkTabs(phone, tabNames, stateName) {
  for (const tabName of tabNames) {
    await phone.openTab(tabName);
    await checkScreen(phone, `${stateName}-${tabName.toLowerCase()}`);
  }
}

const DRIVER_DATA_URL = /api\/(documents|company-link|notification-prefs)/;
const REVIEWER_TABS = ['Home', 'Documents', 'Drivers', 'Profile'];
const ROUTE_HANDLERS = {
  loading: (phone) => (route) => phone.pendingRequests.delete(route.request()),
  error: () => (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
};

for (const [stateName, createHandler] of Object.entries(ROUTE_HANDLERS)) {
  test(`driver screens in the ${stateName} state`, async ({ phone, driver }) => {
    await phone.page.route(DRIVER_DATA_URL, createHandler(phone));
    await phone.signIn(driver);
    await checkTabs(phone, ['Documents', 'Company', 'Home'], `driver-${stateName}`);
    await phone.tapControl('Notifications');
    await checkScreen(phone, `driver-${stateName}-notifications`);
  });

  test(`reviewer screens in the ${stateName} state`, async ({ phone, server }) => {
    await phone.page.route(/api\/company/, createHandler(phone));
    await phone.signIn((await createCompany(server)).reviewer);
    await checkTabs(phone, REVIEWER_TABS, `reviewer-${stateName}`);
  });
}

test('reviewer screens offline, and then with an empty fleet', async ({ phone, server }) => {
  await phone.signIn((await createCompany(server)).reviewer);
  await phone.setOffline(true);
  await checkTabs(phone, ['Drivers'], 'reviewer-offline');
  await phone.setOffline(false);
  await checkTabs(phone, REVIEWER_TABS, 'reviewer-empty');
});

test('a document whose upload failed', async ({ phone, driver }) => {
  await phone.page.route('**/api/files', (route) => route.fulfill({ status: 413 }));
  await phone.signIn(driver);
  await startAdding(phone, 'Insurance');
  await phone.chooseFiles('File', await createPdf());
  await phone.tapControl('Save');
  await checkScreen(phone, 'form-errors');
  await saveForm(phone);
  await checkTabs(phone, ['Documents', 'Home'], 'upload-failed');
  await phone.tapControl(/Not uploaded/);
  await checkScreen(phone, 'upload-failed-detail');
  await phone.tapControl('Enlarge page 1');
  await checkScreen(phone, 'pdf-viewer');
});
