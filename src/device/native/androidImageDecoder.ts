import { getOrientation, type IOrientationInfo as Orientation } from '@ginpei/exif-orientation';
import NativeImageEditor from '@react-native-community/image-editor';
import { detectMimeType, FILE_HEADER_BYTES } from '@vigenta/core';
import { toByteArray } from 'base64-js';
import { Images, type Image } from 'react-native-nitro-image';
import type { JpegOptions, Size } from '../images';
import { createCropRequest } from './androidCropRequest';
import { deleteIfExists, temporaryFiles } from './temporaryFiles';

const UPRIGHT: Orientation = { rotation: 0, flipped: false };

/** image-editor copies the source's EXIF tags to its JPEG output, also from a HEIC or PNG source. */
async function readOrientation(uri: string): Promise<Orientation> {
  const probe = await NativeImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size: { width: 1, height: 1 },
    format: 'jpeg',
    includeBase64: true,
  });
  await deleteIfExists(probe.path);
  const { buffer } = new Uint8Array(toByteArray(probe.base64));
  return (await getOrientation(buffer)) ?? UPRIGHT;
}

/**
 * Returns the upright crop at its output size. On Android, nitro-image decodes at full resolution
 * and ignores EXIF, while image-editor subsamples but leaves the pixels in their stored orientation.
 */
export async function decodeUprightCrop(
  uri: string,
  options: JpegOptions,
  uprightSize: Size,
): Promise<Image> {
  const orientation = await readOrientation(uri);
  const mimeType = detectMimeType(await temporaryFiles.readRange(uri, 0, FILE_HEADER_BYTES));
  const { path } = await NativeImageEditor.cropImage(uri, {
    ...createCropRequest(options, uprightSize, orientation),
    // A JPEG intermediate would turn transparent pixels black.
    format: mimeType === 'image/png' ? 'png' : 'jpeg',
    quality: 1,
  });
  try {
    const storedImage = await Images.loadFromFileAsync(path);
    const rotatedImage = await storedImage
      .rotateAsync(orientation.rotation)
      .finally(() => storedImage.dispose());
    if (!orientation.flipped) return rotatedImage;
    return await rotatedImage.mirrorHorizontallyAsync().finally(() => rotatedImage.dispose());
  } finally {
    await deleteIfExists(path);
  }
}
