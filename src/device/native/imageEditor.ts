import { Image as ReactNativeImage, Platform } from 'react-native';
import { Images, type Image } from 'react-native-nitro-image';
import type { ImageEditor, JpegOptions, Rect, Size } from '../images';
import { decodeUprightCrop } from './androidImageDecoder';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { rethrowStorageError } from './storageErrors';

const WHITE = { r: 1, g: 1, b: 1 };

/** `getSize` reads the header without downsampling, and applies the EXIF orientation. */
async function getUprightSize(uri: string): Promise<Size> {
  const { width, height } = await ReactNativeImage.getSize(uri);
  // iOS resolves to 0 × 0 for a file that it cannot decode.
  if (width === 0 || height === 0) throw new Error(`Cannot decode the image at ${uri}`);
  return { width, height };
}

/** Disposes of `image`. */
async function drawOnWhite(image: Image, target: Rect, canvasSize: Size): Promise<Image> {
  // Without an alpha channel, Android allocates a 16-bit bitmap, which shows banding.
  const canvas = await Images.createBlankImageAsync(
    canvasSize.width,
    canvasSize.height,
    true,
    WHITE,
  );
  try {
    return await canvas.renderIntoAsync(image, target.x, target.y, target.width, target.height);
  } finally {
    canvas.dispose();
    image.dispose();
  }
}

/** Disposes of `image`. The file has none of the source's EXIF tags, and therefore no location. */
async function saveJpeg(image: Image, quality: number): Promise<string> {
  const path = await image
    .saveToTemporaryFileAsync('jpg', Math.round(quality * 100))
    .catch(rethrowStorageError)
    .finally(() => image.dispose());
  return convertPathToUri(path);
}

async function renderCropOnAndroid(uri: string, options: JpegOptions): Promise<Image> {
  const image = await decodeUprightCrop(uri, options, await getUprightSize(uri));
  return drawOnWhite(image, { x: 0, y: 0, ...options.outputSize }, options.outputSize);
}

/**
 * UIKit applies the orientation while drawing, so one draw crops and scales. image-editor would
 * hold two full-resolution bitmaps.
 */
async function renderCropOnIos(uri: string, { crop, outputSize }: JpegOptions): Promise<Image> {
  const image = await Images.loadFromFileAsync(convertUriToPath(uri));
  const scaleX = outputSize.width / crop.width;
  const scaleY = outputSize.height / crop.height;
  const target = {
    x: -crop.x * scaleX,
    y: -crop.y * scaleY,
    width: image.width * scaleX,
    height: image.height * scaleY,
  };
  return drawOnWhite(image, target, outputSize);
}

export const imageEditor: ImageEditor = {
  getUprightSize,

  async exportJpeg(uri, options) {
    const renderCrop = Platform.OS === 'android' ? renderCropOnAndroid : renderCropOnIos;
    const image = await renderCrop(uri, options).catch(rethrowStorageError);
    return saveJpeg(image, options.quality);
  },

  async rotateClockwise(uri, quality) {
    const image = await Images.loadFromFileAsync(convertUriToPath(uri));
    const rotatedImage = await image.rotateAsync(90).finally(() => image.dispose());
    return saveJpeg(rotatedImage, quality);
  },
};
