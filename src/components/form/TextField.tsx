import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../theme/typography';
import { Column, Row, SpaceBetweenRow } from '../Flex';
import { Text } from '../Text';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps<Input extends FieldValues, Output> extends TextInputProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  /** Restates the typed value beside the label. */
  valueDescription?: string;
  hint?: string;
  maskText?(text: string): string;
  accessory?: ReactNode;
}

export function getFieldBorderColor(hasError: boolean, isFocused: boolean): ColorName {
  if (hasError) return 'danger';
  return isFocused ? 'accent' : 'controlBorder';
}

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  valueDescription,
  hint,
  maskText,
  accessory,
  onChangeText,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  function handleChangeText(text: string): void {
    field.onChange(maskText ? maskText(text) : text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <Column $gap={6}>
      <SpaceBetweenRow style={{ columnGap: 8 }}>
        <Text variant="label" color="primary">
          {label}
        </Text>
        {valueDescription ? (
          <Text variant="label" color="success">
            {valueDescription}
          </Text>
        ) : null}
      </SpaceBetweenRow>
      <Frame
        $isFocused={isFocused}
        $borderColor={getFieldBorderColor(fieldState.invalid, isFocused)}
      >
        <Input
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS scrolls a multiline input above the keyboard only when the input itself does not scroll.
          scrollEnabled={inputProps.multiline ? false : undefined}

          placeholderTextColor={colors.muted}
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={TYPOGRAPHY.input}
        />
        {accessory}
      </Frame>
      <FieldMessage error={fieldState.error} hint={hint} />
    </Column>
  );
}

// The padding makes up for the thinner border, so focus does not move the text.
const Frame = styled(Row)<{ $isFocused: boolean; $borderColor: ColorName }>`
  padding: ${({ $isFocused }) => ($isFocused ? 0 : 1)}px;
  border-radius: 12px;
  border-width: ${({ $isFocused }) => ($isFocused ? 2 : 1)}px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 12px 4px 12px 13px;
  color: ${({ theme }) => theme.colors.text};
`;
