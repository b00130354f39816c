import type { IOrientationInfo as Orientation } from '@ginpei/exif-orientation';
import type { JpegOptions, Point, Rect, Size } from '../images';

interface CropRequest {
  offset: Point;
  size: Size;
  displaySize: Size;
}

/**
 * From a scale of 2, image-editor subsamples the bitmap and rounds the crop, which then overruns an
 * odd-sized bitmap and throws. An inset of one output pixel keeps the crop inside it.
 */
function insetForSubsampling(crop: Rect, outputSize: Size): Rect {
  const scale = Math.floor(crop.width / outputSize.width);
  if (scale < 2) return crop;
  return {
    x: crop.x + scale,
    y: crop.y + scale,
    width: crop.width - 2 * scale,
    height: crop.height - 2 * scale,
  };
}

/** Maps an upright crop to the stored pixels of a mirrored image (EXIF orientation 2, 4, 5 or 7). */
function mapToStoredPixels(crop: Rect, uprightSize: Size, rotation: number): Rect {
  const { x, y, width, height } = crop;
  const right = uprightSize.width - x - width;
  const bottom = uprightSize.height - y - height;
  switch (rotation) {
    case 90:
      return { x: y, y: x, width: height, height: width };
    case 180:
      return { x, y: bottom, width, height };
    case 270:
      return { x: bottom, y: right, width: height, height: width };
    default:
      return { x: right, y, width, height };
  }
}

/** image-editor takes upright coordinates for a rotated image, but stored ones for a mirrored image. */
export function createCropRequest(
  { crop, outputSize }: JpegOptions,
  uprightSize: Size,
  { rotation, flipped }: Orientation,
): CropRequest {
  const uprightCrop = insetForSubsampling(crop, outputSize);
  const { x, y, width, height } = flipped
    ? mapToStoredPixels(uprightCrop, uprightSize, rotation)
    : uprightCrop;
  const isTransposed = flipped && rotation % 180 !== 0;
  return {
    offset: { x, y },
    size: { width, height },
    displaySize: isTransposed ? { width: outputSize.height, height: outputSize.width } : outputSize,
  };
}
