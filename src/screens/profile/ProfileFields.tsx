import {
  addMonths,
  EMPLOYMENT_TYPES,
  isValidSpanishId,
  normalizeIdentifier,
  parseBirthDate,
  type Profile,
} from '@vigenta/core';
import { useRef, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { DateField } from '../../components/form/DateField';
import { EmailField } from '../../components/form/EmailField';
import { FieldMessage } from '../../components/form/FieldMessage';
import { maskPhoneNumber } from '../../components/form/inputMasks';
import { TextField } from '../../components/form/TextField';
import { RadioGroup } from '../../components/list/RadioGroup';
import { Section } from '../../components/list/Section';
import { useToday } from '../../hooks/useStore';

const TYPICAL_DRIVER_AGE_MONTHS = 45 * 12;

export function ProfileFields({ form }: { form: UseFormReturn<Profile> }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control } = form;
  const employment = useController({ control, name: 'employment' });
  const copiedTaxIdRef = useRef(form.getValues('nationalId'));

  /** The tax ID follows the DNI or NIE until the driver enters a different one. */
  function copyNationalIdToTaxId(text: string): void {
    const nationalId = normalizeIdentifier(text);
    const taxId = form.getValues('taxId');
    if (!isValidSpanishId(nationalId) || (taxId !== '' && taxId !== copiedTaxIdRef.current)) return;
    copiedTaxIdRef.current = nationalId;
    form.setValue('taxId', nationalId, { shouldValidate: true });
  }

  function getNextFieldProps(nextName: keyof Profile): TextInputProps {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(nextName),
    };
  }

  return (
    <>
      <Section title={t('profile.personal')}>
        <TextField
          control={control}
          name="fullName"
          label={t('profile.fullName')}
          autoComplete="name"
          autoCapitalize="words"
          {...getNextFieldProps('nationalId')}
        />
        <TextField
          control={control}
          name="nationalId"
          label={t('profile.nationalId')}
          hint={t('profile.nationalIdHint')}
          autoCapitalize="characters"
          onChangeText={copyNationalIdToTaxId}
          {...getNextFieldProps('birthDate')}
        />
        <DateField
          control={control}
          name="birthDate"
          label={t('profile.birthDate')}
          maxDate={today}
          defaultPickerDate={addMonths(today, -TYPICAL_DRIVER_AGE_MONTHS)}
          parseText={(text) => parseBirthDate(text, today)}
        />
      </Section>
      <Section title={t('profile.tax')}>
        <TextField
          control={control}
          name="taxId"
          label={t('profile.taxId')}
          autoCapitalize="characters"
          {...getNextFieldProps('taxAddress')}
        />
        <TextField
          control={control}
          name="taxAddress"
          label={t('profile.taxAddress')}
          autoComplete="street-address"
          autoCapitalize="words"
          {...getNextFieldProps('phone')}
        />
      </Section>
      <Section title={t('profile.contact')}>
        <TextField
          control={control}
          name="phone"
          label={t('profile.phone')}
          hint={t('profile.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
          maskText={maskPhoneNumber}
        />
        <EmailField control={control} name="contactEmail" label={t('profile.contactEmail')} />
      </Section>
      <RadioGroup
        title={t('profile.employment')}
        options={EMPLOYMENT_TYPES.map((value) => ({ value, label: t(`employment.${value}`) }))}
        selectedValue={employment.field.value}
        onSelect={employment.field.onChange}
      />
      <FieldMessage error={employment.fieldState.error} />
    </>
  );
}
