import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GestureResponderEvent } from 'react-native';
import styled from 'styled-components/native';
import { PageImage } from '../../components/documents/PageImage';
import { AbsoluteFill } from '../../components/Flex';
import type { Point, Size } from '../../device/images';
import type { CameraViewProps } from '../../device/views';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useServices } from '../../hooks/useServices';
import { fitAspectRatio } from '../../uploads/intake/imageGeometry';
import type { CameraSession } from './useCamera';

const DEFAULT_ASPECT_RATIO = 3 / 4;
const FOCUS_RING_RADIUS = 36;
const FOCUS_RING_DURATION_MS = 900;

interface CameraViewportProps extends Pick<
  CameraViewProps,
  'position' | 'isTorchOn' | 'onFaceCountChange'
> {
  camera: CameraSession;
  renderGuide(frame: Size): ReactNode;
}

/** The live preview with its guide, covered by the photo while the driver judges it. */
export function CameraViewport({
  camera,
  renderGuide,
  ...viewOptions
}: CameraViewportProps): ReactElement {
  const { t } = useTranslation();
  const { CameraView } = useServices().views;
  const { size, onLayout } = useMeasuredSize();
  const [focusPoint, setFocusPoint] = useState<Point | null>(null);
  const frame =
    size && fitAspectRatio(camera.capabilities?.aspectRatio ?? DEFAULT_ASPECT_RATIO, size);

  useEffect(() => {
    const timer = setTimeout(() => setFocusPoint(null), FOCUS_RING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [focusPoint]);

  function handleFocusPress({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setFocusPoint(point);
    camera.focusAt(point);
  }

  return (
    <Container onLayout={onLayout}>
      {frame && camera.viewProps && (
        <Frame style={frame}>
          <CameraView {...camera.viewProps} {...viewOptions} />
          <AbsoluteFill>{renderGuide(frame)}</AbsoluteFill>
          {focusPoint && <FocusRing style={{ left: focusPoint.x, top: focusPoint.y }} />}
          <AbsoluteFill
            accessible
            role="img"
            aria-label={t('camera.preview')}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleFocusPress}
          />
        </Frame>
      )}
      {camera.photo && (
        <PhotoCover accessible role="img" aria-label={t('camera.photo')}>
          <PageImage page={camera.photo} resizeMode="contain" />
        </PhotoCover>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Frame = styled.View`
  position: absolute;
  overflow: hidden;
`;

const FocusRing = styled.View`
  position: absolute;
  width: ${2 * FOCUS_RING_RADIUS}px;
  height: ${2 * FOCUS_RING_RADIUS}px;
  margin: -${FOCUS_RING_RADIUS}px;
  border-radius: ${FOCUS_RING_RADIUS}px;
  border-width: 2px;
  border-color: ${({ theme }) => theme.colors.gaugeAmber};
`;

const PhotoCover = styled(AbsoluteFill)`
  background-color: ${({ theme }) => theme.colors.darkBackground};
`;
