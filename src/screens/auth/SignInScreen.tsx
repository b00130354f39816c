import { valibotResolver } from '@hookform/resolvers/valibot';
import { emailSchema, signInRequestSchema } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { WrapRow } from '../../components/Flex';
import { EmailField } from '../../components/form/EmailField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { OtpChallenge, ScreenProps } from '../../navigation/routes';
import { startSession } from '../../store/sessionThunks';
import { PasswordField } from './PasswordField';
import { SignInLayout } from './SignInLayout';
import { useSendOtp } from './useSendOtp';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useServices().backend;
  const dispatch = useAppDispatch();
  const sendOtp = useSendOtp();
  const { showError } = useFeedback();
  const session = useAppSelector((state) => state.session);
  const [isSendingOtp, setIsSendingOtp] = useState(false);
  const form = useForm({
    resolver: valibotResolver(signInRequestSchema),
    defaultValues: { email: session.user?.email ?? '', password: '' },
  });
  const submission = useFormSubmit(form, async (request) => {
    await dispatch(startSession(await accounts.signIn(request)));
  });

  async function signInWithOtp(): Promise<void> {
    form.clearErrors('password');
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const challenge: OtpChallenge = {
      purpose: 'signIn',
      email: v.parse(emailSchema, form.getValues('email')),
    };
    setIsSendingOtp(true);
    await sendOtp(challenge).then(() => navigation.navigate('VerifyCode', challenge), showError);
    setIsSendingOtp(false);
  }

  return (
    <SignInLayout>
      <Text role="heading" variant="title">
        {t('auth.signIn')}
      </Text>
      {session.isExpired && (
        <Banner tone="accent" icon="information-circle" message={t('auth.sessionExpired')} />
      )}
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
        label={t('auth.password')}
        autoComplete="current-password"
        onSubmitEditing={submission.submitForm}
      />
      <ForgotPasswordRow>
        <TextButton
          label={t('auth.forgotPassword')}
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </ForgotPasswordRow>
      <SubmitButton label={t('auth.signIn')} submission={submission} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('auth.emailCode')}
        isLoading={isSendingOtp}
        onPress={signInWithOtp}
      />
      <CreateAccountRow>
        <Text color="muted">{t('auth.newHere')}</Text>
        <TextButton
          label={t('auth.signUp.title')}
          onPress={() => navigation.navigate('CreateAccount', { email: form.getValues('email') })}
        />
      </CreateAccountRow>
    </SignInLayout>
  );
}

const ForgotPasswordRow = styled.View`
  align-items: flex-end;
  margin: -10px 0;
`;

const CreateAccountRow = styled(WrapRow)`
  justify-content: center;
  column-gap: 6px;
`;
