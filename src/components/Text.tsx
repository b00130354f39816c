import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  // `flexShrink` makes text in a row wrap instead of overflowing.
  const baseStyle = {
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
    maxWidth: '100%',
  } as const;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[TYPOGRAPHY[variant], baseStyle, style]}
    />
  );
}
