import { OTP_LIFETIME_MINUTES, OTP_MAX_ATTEMPTS, type Profile, type User } from '@vigenta/core';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createEmail } from '../support/factories';
import { expectErrorCode } from './expectErrorCode';
import { describeContract, PASSWORD, signUpDriver, type ContractPhone } from './implementations';

const PROFILE: Profile = {
  fullName: "Ionuț O'Brien-Núñez",
  nationalId: '12345678Z',
  birthDate: '1980-05-04',
  taxId: '12345678Z',
  taxAddress: 'Calle Mayor 1, Madrid',
  phone: '+34612345678',
  contactEmail: 'ionut@example.com',
  employment: 'fleet',
};

describeContract((getImplementation) => {
  let phone: ContractPhone & { user: User };
  let newPhone: ContractPhone;
  let email: string;

  beforeEach(async () => {
    phone = await signUpDriver(getImplementation());
    newPhone = getImplementation().createPhone();
    email = phone.user.email;
  });

  async function requestCode() {
    await newPhone.accounts.requestOtp({ email });
    return getImplementation().readCode(email);
  }

  async function resetPassword(password: string) {
    await newPhone.accounts.requestPasswordReset({ email });
    await newPhone.accounts.verifyOtp({
      email,
      password,
      code: await getImplementation().readCode(email),
    });
  }

  describe('sign-up', () => {
    it('creates a driver', () => {
      expect(phone.user).toEqual({ id: expect.any(String), email, role: 'driver' });
    });

    it('sets no password before the code is verified', async () => {
      const credentials = { email: createEmail(), password: PASSWORD };
      await newPhone.accounts.signUp(credentials);

      await expectErrorCode(newPhone.accounts.signIn(credentials), 'invalid_credentials');
    });

    it('names an invalid field', async () => {
      await expectErrorCode(
        newPhone.accounts.signUp({ email, password: 'short' }),
        'invalid_request',
        {
          fields: { password: 'password_length' },
        },
      );
    });
  });

  describe('sign-in by password', () => {
    it("ignores the address's case and outer spaces", async () => {
      const credentials = { email: ` ${email.toUpperCase()} `, password: PASSWORD };

      expect(await newPhone.accounts.signIn(credentials)).toEqual(phone.user);
    });

    it('refuses a wrong password', async () => {
      await expectErrorCode(
        newPhone.accounts.signIn({ email, password: 'wrong' }),
        'invalid_credentials',
      );
    });

    it('accepts the new password after a reset', async () => {
      await resetPassword('new password');

      expect(await phone.accounts.signIn({ email, password: 'new password' })).toEqual(phone.user);
    });
  });

  describe('a one-time code', () => {
    it('works once', async () => {
      const code = await requestCode();

      expect(await newPhone.accounts.verifyOtp({ email, code })).toEqual(phone.user);
      await expectErrorCode(newPhone.accounts.verifyOtp({ email, code }), 'invalid_code');
    });

    it('expires', async () => {
      const code = await requestCode();
      await getImplementation().advanceTime((OTP_LIFETIME_MINUTES + 1) * 60_000);

      await expectErrorCode(newPhone.accounts.verifyOtp({ email, code }), 'invalid_code');
    });

    it('is refused after the maximum number of wrong attempts', async () => {
      const code = await requestCode();
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < OTP_MAX_ATTEMPTS; attempt++) {
        await expectErrorCode(
          newPhone.accounts.verifyOtp({ email, code: wrongCode }),
          'invalid_code',
        );
      }

      await expectErrorCode(newPhone.accounts.verifyOtp({ email, code }), 'invalid_code');
    });

    it('can be requested for an unknown address without an error', async () => {
      await expect(newPhone.accounts.requestOtp({ email: createEmail() })).resolves.toBeUndefined();
    });
  });

  describe('a session', () => {
    it('continues after a day', async () => {
      await getImplementation().advanceTime(24 * 3_600_000);

      expect(await phone.records.listDocuments()).toEqual([]);
    });

    it('expires when another phone resets the password', async () => {
      const listener = vi.fn();
      phone.accounts.onSessionExpired(listener);
      await resetPassword('new password');

      await expectErrorCode(phone.records.listDocuments(), 'unauthorized');
      expect(listener).toHaveBeenCalledOnce();
    });

    it('is reported as expired on a phone without tokens', async () => {
      const listener = vi.fn();
      newPhone.accounts.onSessionExpired(listener);

      await expectErrorCode(newPhone.records.listDocuments(), 'unauthorized');
      expect(listener).toHaveBeenCalledOnce();
    });

    it('ends on an offline sign-out, which is not reported as an expiry', async () => {
      const listener = vi.fn();
      phone.accounts.onSessionExpired(listener);
      phone.network.setConnected(false);
      await phone.accounts.signOut();
      phone.network.setConnected(true);

      await expectErrorCode(phone.records.listDocuments(), 'unauthorized');
      expect(listener).not.toHaveBeenCalled();
    });

    it('cannot start after the account is deleted', async () => {
      await phone.accounts.deleteAccount();

      await expectErrorCode(
        phone.accounts.signIn({ email, password: PASSWORD }),
        'invalid_credentials',
      );
    });
  });

  describe('the profile', () => {
    it('is null until it is saved', async () => {
      expect(await phone.records.getProfile()).toBeNull();
    });

    it('is stored normalized', async () => {
      await phone.records.saveProfile({
        ...PROFILE,
        nationalId: '12.345.678-z',
        phone: '612 34 56 78',
      });

      expect(await phone.records.getProfile()).toEqual(PROFILE);
    });

    it('is refused with a wrong check letter', async () => {
      await expectErrorCode(
        phone.records.saveProfile({ ...PROFILE, nationalId: '12345678A' }),
        'invalid_request',
        {
          fields: { nationalId: 'id_check_letter' },
        },
      );
    });
  });
});
