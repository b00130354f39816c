import { OTP_LENGTH } from '@vigenta/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import styled from 'styled-components/native';
import { Row } from '../../components/Flex';
import { getFieldBorderColor } from '../../components/form/TextField';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

interface OtpInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

/** One transparent input covers the boxes, so paste and autofill deliver the whole code. */
export function OtpInput({ code, hasError, onChange }: OtpInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row $gap={8} aria-hidden>
        {Array.from({ length: OTP_LENGTH }, (_, index) => (
          <DigitBox key={index} $borderColor={getFieldBorderColor(hasError, index === code.length)}>
            <Text variant="figure">{code[index] ?? ' '}</Text>
          </DigitBox>
        ))}
      </Row>
      <TransparentInput
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        aria-label={t('auth.otp.label')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, OTP_LENGTH))}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const DigitBox = styled.View<{ $borderColor: ColorName }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  min-height: 58px;
  border-radius: 12px;
  border-width: ${({ $borderColor }) => ($borderColor === 'accent' ? 2 : 1)}px;
  border-color: ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  background-color: ${({ theme }) => theme.colors.card};
`;

// iOS sends no touches to a view whose opacity is 0.01 or less.
const TransparentInput = styled.TextInput`
  color: transparent;
  opacity: 0.02;
`;
