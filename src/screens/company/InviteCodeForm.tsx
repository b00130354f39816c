import { valibotResolver } from '@hookform/resolvers/valibot';
import { inviteCodeRequestSchema } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { maskInviteCode } from '../../components/form/inputMasks';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { usePreviewCompanyMutation } from '../../store/driverApi';

export function InviteCodeForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [previewCompany] = usePreviewCompanyMutation();
  const form = useForm({
    resolver: valibotResolver(inviteCodeRequestSchema),
    defaultValues: { inviteCode: '' },
  });
  const submission = useFormSubmit(form, async ({ inviteCode }) => {
    const company = await previewCompany(inviteCode).unwrap();
    navigation.navigate('ConfirmCompany', { inviteCode, company });
  });
  return (
    <>
      <TextField
        control={form.control}
        name="inviteCode"
        label={t('company.inviteCode')}
        hint={t('company.inviteCodeHint')}
        maskText={maskInviteCode}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('common.continue')} submission={submission} />
    </>
  );
}
