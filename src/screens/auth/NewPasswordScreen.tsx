import { valibotResolver } from '@hookform/resolvers/valibot';
import { signUpRequestSchema } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmailField } from '../../components/form/EmailField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import type { OtpChallenge, ScreenProps } from '../../navigation/routes';
import { PasswordField } from './PasswordField';
import { useSendOtp } from './useSendOtp';

/** Creating an account and resetting a password both take an address and a new password. */
export function NewPasswordScreen({
  navigation,
  route,
}: ScreenProps<'CreateAccount' | 'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const sendOtp = useSendOtp();
  const purpose = route.name === 'CreateAccount' ? 'signUp' : 'passwordReset';
  const form = useForm({
    resolver: valibotResolver(signUpRequestSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  useDiscardGuard(form.formState.isDirty);
  const submission = useFormSubmit(form, async ({ email, password }) => {
    const challenge: OtpChallenge = { purpose, email, password };
    await sendOtp(challenge);
    navigation.navigate('VerifyCode', challenge);
  });

  return (
    <Screen
      title={t(`auth.${purpose}.title`)}
      footer={<SubmitButton label={t('common.continue')} submission={submission} />}
    >
      <ScreenIntro
        icon={purpose === 'signUp' ? 'wallet-outline' : 'key-outline'}
        title={t(`auth.${purpose}.heading`)}
        message={t(`auth.${purpose}.message`)}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t(`auth.${purpose}.password`)}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        onSubmitEditing={submission.submitForm}
      />
    </Screen>
  );
}
