import { hasIdentityChanged } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { useDialogs } from '../../hooks/useDialogs';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppSelector } from '../../hooks/useStore';
import { useCompanyLink } from '../../hooks/useWalletState';
import type { ScreenProps } from '../../navigation/routes';
import { useSaveProfileMutation } from '../../store/driverApi';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const link = useCompanyLink();
  const savedProfile = useAppSelector((state) => state.accountCache.profile);
  const [saveProfile] = useSaveProfileMutation();
  const form = useProfileForm();
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submission = useFormSubmit(form, async (profile) => {
    if (link?.status === 'approved' && savedProfile && hasIdentityChanged(savedProfile, profile)) {
      const isConfirmed = await confirmAction({
        title: t('profile.identityChange.title'),
        message: t('profile.identityChange.message', { company: link.company.name }),
        confirmLabel: t('profile.identityChange.confirm'),
      });
      if (!isConfirmed) return;
    }
    await saveProfile(profile).unwrap();
    showSuccess(t('profile.saved'));
    leaveScreen(navigation.goBack);
  });

  return (
    <Screen
      title={t('profile.edit')}
      footer={<SubmitButton label={t('common.save')} submission={submission} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}
