import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SpaceBetweenRow } from '../../components/Flex';
import { SubmitButton } from '../../components/form/SubmitButton';
import { PageTitle } from '../../components/layout/PageTitle';
import { Screen } from '../../components/layout/Screen';
import { QueryFallback } from '../../components/states/QueryFallback';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppSelector } from '../../hooks/useStore';
import { useGetProfileQuery, useSaveProfileMutation } from '../../store/driverApi';
import { useDriverAccountActions } from '../settings/useAccountActions';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut, deleteAccount } = useDriverAccountActions();
  const profileQuery = useGetProfileQuery();
  // A returning driver also passes through here, until the server has sent the profile.
  const isProfileMissing = useAppSelector((state) => state.accountCache.profile === null);
  const [saveProfile] = useSaveProfileMutation();
  const form = useProfileForm();
  const submission = useFormSubmit(form, async (profile) => {
    await saveProfile(profile).unwrap();
  });
  // The radio group is last and takes no focus, so its own error can be outside the viewport.
  const errorMessage = form.formState.errors.employment
    ? t('profile.employmentRequired')
    : submission.errorMessage;

  return (
    <Screen
      footer={
        isProfileMissing && (
          <SubmitButton label={t('common.save')} submission={{ ...submission, errorMessage }} />
        )
      }
    >
      <SpaceBetweenRow>
        <PageTitle>{isProfileMissing ? t('profile.setupTitle') : 'Vigenta'}</PageTitle>
        <TextButton label={t('settings.signOut')} onPress={signOut} />
      </SpaceBetweenRow>
      {isProfileMissing ? (
        <>
          <Text color="muted">{t('profile.setupMessage')}</Text>
          <ProfileFields form={form} />
          <TextButton label={t('settings.deleteAccount')} color="danger" onPress={deleteAccount} />
        </>
      ) : (
        <QueryFallback query={profileQuery} />
      )}
    </Screen>
  );
}
