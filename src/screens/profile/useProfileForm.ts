import { valibotResolver } from '@hookform/resolvers/valibot';
import { createProfileRequestSchema, formatPhoneNumber, type Profile } from '@vigenta/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector, useToday } from '../../hooks/useStore';

/** Starts from the saved profile, or from the account's address when there is none. */
export function useProfileForm(): UseFormReturn<Profile> {
  const today = useToday();
  const { formatDate } = useFormatters();
  const profile = useAppSelector((state) => state.accountCache.profile);
  const accountEmail = useAppSelector((state) => state.session.user?.email);
  return useForm<Profile>({
    resolver: valibotResolver(createProfileRequestSchema(today)),
    defaultValues: profile
      ? {
          ...profile,
          birthDate: formatDate(profile.birthDate, 'numeric'),
          phone: formatPhoneNumber(profile.phone),
        }
      : {
          fullName: '',
          nationalId: '',
          birthDate: '',
          taxId: '',
          taxAddress: '',
          phone: '',
          contactEmail: accountEmail,
        },
  });
}
