import sharp, { type Sharp } from 'sharp';
import { clamp, toImagePoint, type RotatedBox, type Size } from '../geometry';

/** One byte of luminance for each pixel, row by row. */
export interface GrayImage extends Size {
  data: Uint8Array;
}

const MAX_EDGE_PIXELS = 3000;

const BACKGROUND_BLUR_SIGMA = 12;
const BACKGROUND_LUMINANCE = 220;

async function toGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function decodeImage(source: string | Uint8Array): Promise<GrayImage> {
  const options = { fit: 'inside', withoutEnlargement: true } as const;
  return toGrayImage(sharp(source).resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, options));
}

function createPipeline({ data, width, height }: GrayImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export function resizeImage(image: GrayImage, size: Size): Promise<GrayImage> {
  return toGrayImage(createPipeline(image).resize({ ...size, fit: 'fill' }));
}

/**
 * Divides each pixel by its local background, which removes shadows and underexposure. Squaring the
 * ratio darkens faint text.
 */
export async function equalizeLighting(image: GrayImage): Promise<GrayImage> {
  const background = await toGrayImage(createPipeline(image).blur(BACKGROUND_BLUR_SIGMA));
  const data = image.data.map((value, index) => {
    const ratio = value / (background.data[index] || 1);
    return Math.min(255, BACKGROUND_LUMINANCE * ratio * ratio);
  });
  return { ...image, data };
}

function sampleBilinear({ data, width, height }: GrayImage, x: number, y: number): number {
  const left = clamp(Math.floor(x), 0, width - 2);
  const top = clamp(Math.floor(y), 0, height - 2);
  const xWeight = clamp(x - left, 0, 1);
  const yWeight = clamp(y - top, 0, 1);
  const upperIndex = top * width + left;
  const lowerIndex = upperIndex + width;
  const upper = (data[upperIndex] ?? 0) * (1 - xWeight) + (data[upperIndex + 1] ?? 0) * xWeight;
  const lower = (data[lowerIndex] ?? 0) * (1 - xWeight) + (data[lowerIndex + 1] ?? 0) * xWeight;
  return upper * (1 - yWeight) + lower * yWeight;
}

/**
 * Returns the content of `box` upright, enlarged by `scale`. sharp would rotate the whole image for
 * each box.
 */
export function cropRotatedBox(image: GrayImage, box: RotatedBox, scale: number): GrayImage {
  const width = Math.round(box.width * scale);
  const height = Math.round(box.height * scale);
  const xStep = Math.cos(box.angle) / scale;
  const yStep = Math.sin(box.angle) / scale;
  const data = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = toImagePoint(box, { x: -box.width / 2, y: row / scale - box.height / 2 });
    for (let column = 0; column < width; column++) {
      data[row * width + column] = sampleBilinear(
        image,
        start.x + column * xStep,
        start.y + column * yStep,
      );
    }
  }
  return { data, width, height };
}
