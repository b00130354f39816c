import DateTimePicker from '@react-native-community/datetimepicker';
import { getLocalDate } from '@vigenta/core';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { GUTTER } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/typography';
import type { DatePickerProps } from '../views';
import { getLocalNoon } from './pickerDates';

/** Both locales order the wheels day, month, year, like the app's date fields. */
const PICKER_LOCALES = { es: 'es-ES', en: 'en-GB' };

/** The iOS picker is an inline view that reports only changes, so this modal adds the two actions. */
export function IosDatePicker({
  initialDate,
  maxDate,
  language,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(
    maxDate && initialDate > maxDate ? maxDate : initialDate,
  );

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Overlay onAccessibilityEscape={onCancel}>
        <Backdrop accessible={false} onPress={onCancel} />
        <Sheet style={{ paddingBottom: insets.bottom }}>
          <Actions>
            <Action role="button" onPress={onCancel}>
              <ActionLabel>{cancelLabel}</ActionLabel>
            </Action>
            <Action role="button" onPress={() => onConfirm(selectedDate)}>
              <ActionLabel $isPrimary>{confirmLabel}</ActionLabel>
            </Action>
          </Actions>
          <DateTimePicker
            mode="date"
            display="spinner"
            value={getLocalNoon(selectedDate)}
            maximumDate={maxDate ? getLocalNoon(maxDate) : undefined}
            locale={PICKER_LOCALES[language]}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setSelectedDate(getLocalDate(date))}
          />
        </Sheet>
      </Overlay>
    </Modal>
  );
}

const Overlay = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Backdrop = styled.Pressable`
  flex: 1;
`;

const Sheet = styled.View`
  align-items: center;
  border-top-left-radius: 32px;
  border-top-right-radius: 32px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Actions = styled.View`
  align-self: stretch;
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
`;

const Action = styled.TouchableOpacity`
  padding: ${GUTTER}px;
`;

const ActionLabel = styled.Text<{ $isPrimary?: boolean }>`
  font-family: ${TYPOGRAPHY.button.fontFamily};
  font-size: ${TYPOGRAPHY.button.fontSize}px;
  color: ${({ theme, $isPrimary }) => ($isPrimary ? theme.colors.accent : theme.colors.muted)};
`;
