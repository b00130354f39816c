import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      placeholder={t('auth.emailPlaceholder')}
      {...props}
    />
  );
}
