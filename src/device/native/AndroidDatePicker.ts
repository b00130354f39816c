import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getLocalDate } from '@vigenta/core';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../views';
import { getLocalNoon } from './pickerDates';

/** Uses the imperative API, because the library's component reopens its dialog on each render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(getLocalDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getLocalNoon(props.initialDate),
      maximumDate: props.maxDate ? getLocalNoon(props.maxDate) : undefined,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
