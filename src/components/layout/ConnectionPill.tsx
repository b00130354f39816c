import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The pill covers the screen's top padding, so an unstable signal does not move the content. */
const OVERLAY_STYLE = { minHeight: 20, marginTop: -4, marginBottom: -16 };

export function ConnectionPill(): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  const { isLargeText } = useLayout();
  if (isConnected) return null;
  return (
    <Pill $gap={4} role="status" style={!isLargeText && OVERLAY_STYLE}>
      <Icon name="cloud-offline-outline" size={12} color="background" />
      <Text variant="tab" color="background">
        {t('common.offline')}
      </Text>
    </Pill>
  );
}

const Pill = styled(Row)`
  align-self: center;
  z-index: 1;
  padding: 0 10px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.text};
`;
