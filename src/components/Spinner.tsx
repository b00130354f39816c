import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { ColorName } from '../theme/colors';

export function Spinner({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={t('common.loading')} />;
}
