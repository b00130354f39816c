import { getLocalDate, type CardType } from '@vigenta/core';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { CameraViewProps } from '../../../src/device/views';
import { renderSelfieSvg, SAMPLE_PERSON } from '../../samples';
import { renderJpeg } from './imageEditor';
import { getCameraSampleCard, renderCardScene, SCENE_SIZE } from './sampleScene';
import { clock } from './system';

/** Shows a generated card or selfie. The card turns over after each photo and on a tap. */
export function SampleCameraView({
  ref,
  cardType,
  position,
  isTorchOn,
  onReady,
  onFaceCountChange,
}: CameraViewProps & { cardType: CardType }): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const [isFrontUp, setIsFrontUp] = useState(true);
  const card = getCameraSampleCard(cardType, getLocalDate(clock.now()));
  const svg =
    position === 'front'
      ? renderSelfieSvg(SAMPLE_PERSON)
      : renderCardScene(card, isFrontUp ? 'front' : 'back');

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const image = imageRef.current as HTMLImageElement;
      await image.decode();
      const uri = await renderJpeg(SCENE_SIZE, 0.95, (context) =>
        context.drawImage(image, 0, 0, SCENE_SIZE.width, SCENE_SIZE.height),
      );
      setIsFrontUp(!isFrontUp);
      return uri;
    },
    focusAt: async () => setIsFrontUp(!isFrontUp),
  }));

  function handleLoad(): void {
    onReady({ hasTorch: position === 'back', aspectRatio: SCENE_SIZE.width / SCENE_SIZE.height });
    // The sample selfie has the person's face and the portrait on the ID.
    onFaceCountChange?.(2);
  }

  return (
    <img
      ref={imageRef}
      className="camera-feed"
      alt=""
      src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
      style={{ filter: isTorchOn ? 'brightness(1.15)' : undefined }}
      onLoad={handleLoad}
    />
  );
}
