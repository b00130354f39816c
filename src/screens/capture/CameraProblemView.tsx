import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { GUTTER } from '../../theme/theme';
import type { CameraProblem } from './useCamera';

interface CameraProblemViewProps {
  problem: CameraProblem;
  onRetry(): void;
  /** Buttons for the other sources. */
  children?: ReactNode;
}

export function CameraProblemView({
  problem,
  onRetry,
  children,
}: CameraProblemViewProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', gap: 12, padding: GUTTER }}
    >
      <IconCircle>
        <Icon name="camera-outline" size={40} color="onDark" />
      </IconCircle>
      <Text role="heading" variant="title" color="onDark" align="center">
        {t(`camera.problems.${problem}.title`)}
      </Text>
      <Message color="onDarkMuted" align="center">
        {t(`camera.problems.${problem}.message`)}
      </Message>
      {problem === 'permission_denied' && (
        <Button
          variant="primaryOnDark"
          label={t('permissions.openSettings')}
          onPress={() => permissions.openSettings('camera')}
        />
      )}
      {problem === 'camera_error' && (
        <Button variant="primaryOnDark" label={t('common.retry')} onPress={onRetry} />
      )}
      {children}
    </ScrollView>
  );
}

const IconCircle = styled.View`
  align-self: center;
  padding: 24px;
  border-radius: 48px;
  background-color: ${({ theme }) => theme.colors.onDarkFill};
`;

const Message = styled(Text)`
  margin-bottom: 16px;
`;
