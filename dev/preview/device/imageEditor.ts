import { detectMimeType, FILE_HEADER_BYTES } from '@vigenta/core';
import { heicTo } from 'heic-to';
import type { ImageEditor, Size } from '../../../src/device/images';
import { createBlobUri, getBlob, temporaryFiles } from './files';

async function decodeImage(uri: string): Promise<ImageBitmap> {
  const isHeic =
    detectMimeType(await temporaryFiles.readRange(uri, 0, FILE_HEADER_BYTES)) === 'image/heic';
  // Chromium has no HEIC decoder.
  return isHeic ? heicTo({ blob: getBlob(uri), type: 'bitmap' }) : createImageBitmap(getBlob(uri));
}

export async function renderJpeg(
  size: Size,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<string> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  draw(context);
  return createBlobUri(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

export const imageEditor: ImageEditor = {
  async getUprightSize(uri) {
    const { width, height } = await decodeImage(uri);
    return { width, height };
  },
  async exportJpeg(uri, { crop, outputSize, quality }) {
    const image = await decodeImage(uri);
    return renderJpeg(outputSize, quality, (context) =>
      context.drawImage(
        image,
        crop.x,
        crop.y,
        crop.width,
        crop.height,
        0,
        0,
        outputSize.width,
        outputSize.height,
      ),
    );
  },
  async rotateClockwise(uri, quality) {
    const image = await decodeImage(uri);
    return renderJpeg({ width: image.height, height: image.width }, quality, (context) => {
      context.rotate(Math.PI / 2);
      context.drawImage(image, 0, -image.height);
    });
  },
};
