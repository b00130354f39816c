import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, ButtonRow } from '../../components/Button';
import { FlexColumn, Row } from '../../components/Flex';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { GUTTER } from '../../theme/theme';
import type { CameraSession } from './useCamera';

const SHUTTER_SIZE = 78;

interface CameraControlsProps {
  camera: CameraSession;
  hint: string;
  isShutterBlocked?: boolean;
  leftAction?: ReactNode;
  rightAction?: ReactNode;
  confirmLabel: string;
  isConfirming?: boolean;
  onConfirm(): void;
}

/** The hint, above the shutter or, once there is a photo, above Retake and the confirm button. */
export function CameraControls({
  camera,
  hint,
  isShutterBlocked = false,
  leftAction,
  rightAction,
  confirmLabel,
  isConfirming = false,
  onConfirm,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  useAnnouncement(hint);
  return (
    <Container>
      <Text variant={isLargeText ? 'badge' : 'row'} color="onDark" align="center">
        {hint}
      </Text>
      <Actions>
        {camera.photo ? (
          <ButtonRow>
            <Button
              variant="secondaryOnDark"
              label={t('camera.retake')}
              grow={1}
              isDisabled={isConfirming}
              onPress={camera.clearPhoto}
            />
            <Button
              variant="primaryOnDark"
              label={confirmLabel}
              grow={1}
              isLoading={isConfirming}
              onPress={onConfirm}
            />
          </ButtonRow>
        ) : (
          <Row $gap={8}>
            <FlexColumn style={{ alignItems: 'flex-start' }}>{leftAction}</FlexColumn>
            <Shutter
              aria-label={t('camera.shutter')}
              disabled={isShutterBlocked || camera.isCapturing || camera.capabilities === null}
              onPress={camera.capturePhoto}
            >
              <ShutterCenter>{camera.isCapturing && <Spinner color="brand" />}</ShutterCenter>
            </Shutter>
            <FlexColumn style={{ alignItems: 'flex-end' }}>{rightAction}</FlexColumn>
          </Row>
        )}
      </Actions>
    </Container>
  );
}

const Container = styled.View`
  gap: 14px;
  padding: 14px ${GUTTER}px ${GUTTER}px;
`;

const Actions = styled.View`
  justify-content: center;
  min-height: ${SHUTTER_SIZE}px;
`;

const Shutter = styled(Touchable)`
  width: ${SHUTTER_SIZE}px;
  height: ${SHUTTER_SIZE}px;
  padding: 4px;
  border-radius: ${SHUTTER_SIZE / 2}px;
  border-width: 4px;
  border-color: ${({ theme }) => theme.colors.onDark};
  opacity: ${({ disabled }) => (disabled ? 0.45 : 1)};
`;

const ShutterCenter = styled.View`
  flex: 1;
  justify-content: center;
  border-radius: ${SHUTTER_SIZE / 2}px;
  background-color: ${({ theme }) => theme.colors.onDark};
`;
