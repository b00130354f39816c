import { valibotResolver } from '@hookform/resolvers/valibot';
import { OTP_LENGTH, otpVerifyRequestSchema } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldMessage } from '../../components/form/FieldMessage';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { toFailure } from '../../store/failure';
import { startSession } from '../../store/sessionThunks';
import { OtpInput } from './OtpInput';
import { ResendButton } from './ResendButton';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { t } = useTranslation();
  const { accounts } = useServices().backend;
  const dispatch = useAppDispatch();
  const { email, password } = route.params;
  const form = useForm({
    resolver: valibotResolver(otpVerifyRequestSchema),
    defaultValues: { email, password, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const submission = useFormSubmit(form, async (request) => {
    try {
      await dispatch(startSession(await accounts.verifyOtp(request)));
    } catch (error) {
      // A full input ignores the next code that is typed or pasted.
      if (toFailure(error).failureCode === 'invalid_code') field.onChange('');
      throw error;
    }
  });

  function handleCodeChange(code: string): void {
    field.onChange(code);
    if (code.length === OTP_LENGTH) submission.submitForm();
  }

  return (
    <Screen title={t('auth.otp.title')}>
      <ScreenIntro
        icon="mail-unread-outline"
        title={t('auth.otp.heading')}
        message={t('auth.otp.message', { email })}
      />
      <OtpInput code={field.value} hasError={fieldState.invalid} onChange={handleCodeChange} />
      <FieldMessage error={fieldState.error} />
      <SubmitButton label={t('auth.otp.verify')} submission={submission} />
      <ResendButton challenge={route.params} />
    </Screen>
  );
}
