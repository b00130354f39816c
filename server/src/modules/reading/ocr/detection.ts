import { normalizeInputToRgb } from 'paddleocr';
import { createRotatedBox, getBoxCorners, toImagePoint, type RotatedBox } from '../geometry';
import { cropRotatedBox, equalizeLighting, resizeImage, type GrayImage } from './grayImage';
import type { OcrModels } from './models';

/** The score threshold is below the library's default, which misses a lone letter in a table. */
const DETECTION_OPTIONS = {
  maxSideLength: 1600,
  boxScoreThreshold: 0.45,
  textPixelThreshold: 0.25,
};

/** The resolutions of detection. `high` sets the worker's peak memory. */
export const PIXEL_COUNTS = { low: 260_000, medium: 400_000, high: 600_000 };

const MIN_LONG_ASPECT_RATIO = 2.4;

/** True for a box that can hold a date. Short boxes hold labels, categories and pictograms. */
export function isLongBox({ width, height }: RotatedBox): boolean {
  return width >= height * MIN_LONG_ASPECT_RATIO;
}

/**
 * Finds the text inside `region`, scaled to `pixelCount` pixels. Time and memory grow with
 * `pixelCount`. The boxes are in the coordinates of `image`.
 */
export async function detectTextBoxes(
  models: OcrModels,
  image: GrayImage,
  region: RotatedBox,
  pixelCount: number,
): Promise<RotatedBox[]> {
  const scale = Math.sqrt(pixelCount / (region.width * region.height));
  const resizedImage = await resizeImage(cropRotatedBox(image, region, 1), {
    width: Math.ceil(region.width * scale),
    height: Math.ceil(region.height * scale),
  });
  const input = normalizeInputToRgb(await equalizeLighting(resizedImage));
  const detections = await models.detector.run(input, DETECTION_OPTIONS);

  return detections.map((detection) => {
    const box = createRotatedBox(detection.points ?? getBoxCorners(detection));
    return {
      center: toImagePoint(region, {
        x: box.center.x / scale - region.width / 2,
        y: box.center.y / scale - region.height / 2,
      }),
      width: box.width / scale,
      height: box.height / scale,
      angle: region.angle + box.angle,
    };
  });
}
