// Models, on sharp, the behaviour read from the native source of image-editor and nitro-image.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import BlobUtil from './fakeBlobUtil';

export const Platform = { OS: 'android' };

function createOutputPath() {
  return `${BlobUtil.fs.dirs.CacheDir}/${randomUUID()}`;
}

export async function getImageSize(uri) {
  return (await sharp(fileURLToPath(uri)).metadata()).autoOrient;
}

/** Mirrored orientations are not mapped. */
function mapCropToStoredPixels({ x, y }, { width, height }, stored) {
  switch (stored.orientation) {
    case 3:
      return { left: stored.width - width - x, top: stored.height - height - y, width, height };
    case 6:
      return { left: y, top: stored.height - width - x, width: height, height: width };
    case 8:
      return { left: stored.width - height - y, top: x, width: height, height: width };
    default:
      return { left: x, top: y, width, height };
  }
}

function checkSubsampledBounds(region, target, stored) {
  const scale = Math.min(region.width / target.width, region.height / target.height);
  const sampleSize = 2 ** Math.max(0, Math.floor(Math.log2(scale)));
  const isOutside = (offset, length, limit) =>
    Math.round(offset / sampleSize) + Math.round(length / sampleSize) > limit / sampleSize;
  if (
    isOutside(region.left, region.width, stored.width) ||
    isOutside(region.top, region.height, stored.height)
  ) {
    throw new Error('x + width must be <= bitmap.width()');
  }
}

/** Android's `cropImage`: the pixels keep their stored orientation, and the EXIF tags are copied. */
export async function cropImage(uri, { offset, size, displaySize = size, format }) {
  const source = sharp(fileURLToPath(uri));
  const stored = await source.metadata();
  const region = mapCropToStoredPixels(offset, size, stored);
  const target = mapCropToStoredPixels(offset, displaySize, stored);
  checkSubsampledBounds(region, target, stored);
  const path = createOutputPath();
  await source
    .extract(region)
    .resize(target.width, target.height)
    .keepExif()
    .toFormat(format, format === 'jpeg' ? { quality: 100 } : {})
    .toFile(path);
  return { path, base64: await readFile(path, 'base64') };
}

async function createImage(pipeline) {
  const { data, info } = await pipeline.png().toBuffer({ resolveWithObject: true });
  let isDisposed = false;
  const readPixels = () => {
    if (isDisposed) throw new Error('The image is disposed');
    return sharp(data);
  };
  return {
    width: info.width,
    height: info.height,
    readPixels,
    dispose: () => (isDisposed = true),
    rotateAsync: (degrees) => createImage(readPixels().rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(readPixels().flop()),
    async renderIntoAsync(image, x, y, width, height) {
      const input = await image
        .readPixels()
        .resize(Math.round(width), Math.round(height), { fit: 'fill' })
        .extract({
          left: Math.round(-x),
          top: Math.round(-y),
          width: info.width,
          height: info.height,
        })
        .toBuffer();
      return createImage(readPixels().composite([{ input }]));
    },
    async saveToTemporaryFileAsync(_format, quality) {
      const path = createOutputPath();
      await readPixels().jpeg({ quality }).toFile(path);
      return path;
    },
  };
}

export const Images = {
  loadFromFileAsync: (path) => createImage(sharp(path, { autoOrient: Platform.OS === 'ios' })),
  createBlankImageAsync(width, height, _enableAlpha, { r, g, b }) {
    const background = { r: r * 255, g: g * 255, b: b * 255 };
    return createImage(sharp({ create: { width, height, channels: 4, background } }));
  },
};
