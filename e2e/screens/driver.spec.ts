import { createCompany, createEmail } from '../../test/support/factories';
import { test } from '../support/fixtures';
import { createFullWallet } from './sampleWallet';
import { describeVariants } from './variants';

describeVariants(({ t, checkScreen }) => {
  const matchText = (key) => new RegExp(t(key));

  test('account screens', async ({ phone, server }) => {
    await phone.getField(t('auth.email')).waitFor();
    await checkScreen(phone, 'sign-in');
    const email = createEmail();
    await phone.submitCredentials({ email, password: 'wrong password' });
    await phone.getByText(t('errors.invalid_credentials')).waitFor();
    await checkScreen(phone, 'sign-in-error');
    await phone.tapControl(t('auth.forgotPassword'));
    await checkScreen(phone, 'reset-password');
    await phone.tapControl(t('common.back'));
    await phone.tapControl(t('auth.signUp.title'));
    await phone.fillFields({ [t('auth.password')]: 'a long password' });
    await checkScreen(phone, 'create-account');
    await phone.tapControl(t('common.continue'));
    await phone.fillFields({ [t('auth.otp.label')]: '481' });
    await checkScreen(phone, 'verify-code');
    await phone.fillFields({ [t('auth.otp.label')]: await server.mailbox.waitForCode(email) });
    await phone.getField(t('profile.fullName')).waitFor();
    await checkScreen(phone, 'profile-setup');
    await phone.fillFields({
      [t('profile.nationalId')]: '12345678A',
      [t('profile.birthDate')]: '4/9/75',
    });
    await phone.tapControl(t('common.save'));
    await checkScreen(phone, 'profile-setup-errors');
  });

  test('screens that add a document', async ({ phone, driver }) => {
    await phone.updateSimulator({ notifications: 'undetermined' });
    await phone.signIn(driver);
    await phone.getByText(t('documents.emptyTitle')).waitFor();
    await checkScreen(phone, 'home-empty');
    await phone.openTab(t('tabs.Documents'));
    await checkScreen(phone, 'documents-empty');
    await phone.tapControl(t('actions.add'));
    await checkScreen(phone, 'choose-type');
    await phone.tapControl(matchText('types.licence'));
    await checkScreen(phone, 'source-sheet');
    await phone.tapControl(t('capture.sources.camera'));
    await checkScreen(phone, 'camera-front');
    await phone.tapControl(t('camera.shutter'));
    await phone.getByRole('img', t('camera.photo')).waitFor();
    await checkScreen(phone, 'camera-review');
    await phone.tapControl(t('camera.use'));
    await checkScreen(phone, 'camera-back');
    await phone.tapControl(t('camera.shutter'));
    await phone.tapControl(t('camera.use'));
    await phone
      .getByRole('button', t('reading.accept'))
      .scrollIntoViewIfNeeded({ timeout: 60_000 });
    await checkScreen(phone, 'form-suggestion');
    await phone.tapControl(t('reading.accept'));
    await checkScreen(phone, 'form-filled');
    await phone.tapControl(t('pages.options', { page: t('pages.front') }));
    await checkScreen(phone, 'page-menu');
    await phone.tapControl(t('pages.enlarge'));
    await checkScreen(phone, 'viewer');
    await phone.tapControl(t('common.back'));
    await phone.tapControl(t('common.back'));
    await checkScreen(phone, 'discard-dialog');
    await phone.tapControl(t('discard.cancel'));
    await phone.setOffline(true);
    await phone.tapControl(t('common.save'));
    await phone.dismissToast(t('form.saved'));
    await checkScreen(phone, 'notification-offer');
    await phone.tapControl(t('notifications.offer.confirm'));
    await checkScreen(phone, 'documents-waiting');
    await phone.openTab(t('tabs.Home'));
    await checkScreen(phone, 'home-waiting');
    await phone.tapControl(matchText('sync.waiting'));
    await checkScreen(phone, 'detail-waiting');
  });

  test('screens of a full wallet', async ({ phone, server }) => {
    const { driver } = await createFullWallet(server);
    await phone.signIn(driver);
    await phone.getByText(t('home.atHand')).waitFor();
    await checkScreen(phone, 'home-full');
    await phone.getByText(t('home.atHand')).scrollIntoViewIfNeeded();
    await checkScreen(phone, 'home-full-scrolled');
    await phone.openTab(t('tabs.Documents'));
    await checkScreen(phone, 'documents-full');
    await phone.tapControl(/E860116311/);
    await checkScreen(phone, 'detail');
    await phone.getByText(t('history.version', { version: 1 })).scrollIntoViewIfNeeded();
    await checkScreen(phone, 'detail-history');
    await phone.tapControl(t('actions.delete'));
    await checkScreen(phone, 'delete-dialog');
    await phone.tapControl(t('common.cancel'));
    await phone.tapControl(t('common.back'));
    await phone.tapControl(matchText('badges.rejected'));
    await checkScreen(phone, 'detail-rejected');
    await phone.tapControl(t('actions.retake'));
    await checkScreen(phone, 'form-rejected');
    await phone.tapControl(t('common.back'));
    await phone.tapControl(t('common.back'));
    await phone.openTab(t('tabs.Company'));
    await checkScreen(phone, 'company-approved');
    await phone.openTab(t('tabs.Profile'));
    await checkScreen(phone, 'profile');
    await phone.tapControl(t('profile.edit'));
    await checkScreen(phone, 'edit-profile');
    await phone.tapControl(t('common.back'));
    await phone.updateSimulator({ notifications: 'denied' });
    await phone.tapControl(t('settings.title'));
    await checkScreen(phone, 'settings');
    await phone.tapControl(matchText('settings.notificationsSummary'));
    await checkScreen(phone, 'notifications');
  });

  test('company link screens', async ({ phone, server, driver }) => {
    const company = await createCompany(server, { mandatoryTypes: ['licence', 'cap', 'adr'] });
    await phone.signIn(driver);
    await phone.openTab(t('tabs.Company'));
    await phone.fillFields({ [t('company.inviteCode')]: company.inviteCode });
    await checkScreen(phone, 'company-none');
    await phone.tapControl(t('common.continue'));
    await phone.getByText(company.name).waitFor();
    await checkScreen(phone, 'company-confirm');
    await phone.updateSimulator({ camera: 'denied' });
    await phone.tapControl(t('company.takeSelfie'));
    await checkScreen(phone, 'camera-denied');
    await phone.updateSimulator({ camera: 'granted' });
    await checkScreen(phone, 'selfie');
    await phone.tapControl(t('camera.shutter'));
    await phone.tapControl(t('selfie.submit'));
    await phone.dismissToast(t('company.requestSent'));
    await checkScreen(phone, 'company-pending');
    await company.reviewer.request(`POST /company/drivers/${driver.id}/review`, {
      decision: 'rejected',
      reason: t('review.reasons.selfieUnclear'),
      revision: 1,
    });
    await phone.openTab(t('tabs.Company'));
    await phone.getByText(t('company.rejectionReason')).waitFor();
    await checkScreen(phone, 'company-rejected');
  });
});
