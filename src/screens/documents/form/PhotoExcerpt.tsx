import type { BoxRotation, ImageBox } from '@vigenta/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import styled from 'styled-components/native';
import type { Size } from '../../../device/images';
import { useServices } from '../../../hooks/useServices';

const EXCERPT_SIZE = { width: 116, height: 44 };
const BOX_FILL_FRACTION = 0.92;

interface PhotoExcerptProps {
  fileName: string;
  box: ImageBox;
  rotationDegrees: BoxRotation;
}

/** Shows the region of a photo where a value was read, upright and centered. */
export function PhotoExcerpt({ fileName, box, rotationDegrees }: PhotoExcerptProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage, imageEditor } = useServices();
  const [imageSize, setImageSize] = useState<Size | null>(null);
  const uri = fileStorage.getUri(fileName);

  useEffect(() => {
    imageEditor.getUprightSize(uri).then(setImageSize, () => setImageSize(null));
  }, [imageEditor, uri]);

  const size = imageSize && getDisplaySize(imageSize, box, rotationDegrees);
  return (
    <Frame accessible role="img" aria-label={t('reading.excerpt')} style={EXCERPT_SIZE}>
      {size && (
        <Pivot style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}>
          <Image
            source={{ uri }}
            style={{
              ...size,
              position: 'absolute',
              left: -(box.x + box.width / 2) * size.width,
              top: -(box.y + box.height / 2) * size.height,
            }}
          />
        </Pivot>
      )}
    </Frame>
  );
}

/** Returns the size of the whole image at which the rotated `box` fills the excerpt. */
function getDisplaySize(image: Size, box: ImageBox, rotationDegrees: BoxRotation): Size {
  const isSideways = rotationDegrees % 180 !== 0;
  const target = isSideways
    ? { width: EXCERPT_SIZE.height, height: EXCERPT_SIZE.width }
    : EXCERPT_SIZE;
  const scale =
    BOX_FILL_FRACTION *
    Math.min(target.width / (box.width * image.width), target.height / (box.height * image.height));
  return { width: image.width * scale, height: image.height * scale };
}

const Frame = styled.View`
  overflow: hidden;
  align-items: center;
  justify-content: center;
  border-radius: 8px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Pivot = styled.View`
  width: 1px;
  height: 1px;
`;
