import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ColorName } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/theme';
import { FlexColumn, Row } from '../Flex';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useLayout } from '../../hooks/useLayout';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
  color?: ColorName;
}

/** The header of every pushed screen, and the app's only back control. */
export function ScreenHeader({ title, action, color = 'text' }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLargeText } = useLayout();
  return (
    <Container>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        color={color}
        onPress={navigation.goBack}
      />
      <FlexColumn>
        <Text role="heading" variant={isLargeText ? 'row' : 'header'} color={color} align="center">
          {title}
        </Text>
      </FlexColumn>
      <ActionSlot>{action}</ActionSlot>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 6px 10px;
`;

const ActionSlot = styled.View`
  width: ${MIN_TOUCH_SIZE}px;
`;
