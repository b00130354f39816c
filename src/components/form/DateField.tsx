import { parseDate, type IsoDate } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useLanguage, useToday } from '../../hooks/useStore';
import { IconButton } from '../IconButton';
import { maskDate } from './inputMasks';
import { TextField, type TextFieldProps } from './TextField';

interface DateFieldProps<Input extends FieldValues, Output> extends TextFieldProps<Input, Output> {
  maxDate?: IsoDate;
  /** Where the calendar opens while the field holds no date. Defaults to today. */
  defaultPickerDate?: IsoDate;
  parseText?(text: string): IsoDate | null;
}

export function DateField<Input extends FieldValues, Output>({
  maxDate,
  defaultPickerDate,
  parseText = parseDate,
  ...fieldProps
}: DateFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().views;
  const { formatDate } = useFormatters();
  const language = useLanguage();
  const today = useToday();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = parseText(field.value ?? '');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(pickedDate: IsoDate): void {
    setIsPickerOpen(false);
    field.onChange(formatDate(pickedDate, 'numeric'));
  }

  return (
    <>
      <TextField
        inputMode="numeric"
        placeholder={t('dateField.placeholder')}
        maskText={maskDate}
        valueDescription={date === null ? undefined : formatDate(date, 'long')}
        accessory={
          <IconButton
            icon="calendar-outline"
            color="muted"
            label={t('dateField.openCalendar', { field: fieldProps.label })}
            onPress={openPicker}
          />
        }
        {...fieldProps}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={date ?? defaultPickerDate ?? today}
          maxDate={maxDate}
          language={language}
          confirmLabel={t('common.ok')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
