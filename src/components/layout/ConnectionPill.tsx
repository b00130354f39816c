import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppSelector } from '../../hooks/useStore';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function ConnectionPill(): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useAppSelector((state) => state.device.isConnected);
  if (isConnected) return null;
  return (
    <Pill $gap={6} role="status">
      <Icon name="cloud-offline-outline" size={14} color="background" />
      <Text variant="badge" color="background">
        {t('common.offline')}
      </Text>
    </Pill>
  );
}

const Pill = styled(Row)`
  align-self: center;
  margin: 4px 0;
  padding: 4px 12px;
  border-radius: 20px;
  background-color: ${({ theme }) => theme.colors.text};
`;
