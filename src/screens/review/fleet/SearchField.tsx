import { MAX_NAME_LENGTH } from '@vigenta/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../../theme/typography';

const DEBOUNCE_MS = 250;

export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch(text: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

  return (
    <Frame>
      <Icon name="search" color="muted" />
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        style={TYPOGRAPHY.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="muted"
          label={t('drivers.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </Frame>
  );
}

const Frame = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding-left: 14px;
  border-radius: 12px;
  border-color: ${({ theme }) => theme.colors.controlBorder};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: 48px;
  padding: 8px;
  color: ${({ theme }) => theme.colors.text};
`;
