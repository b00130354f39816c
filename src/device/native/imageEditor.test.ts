import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import BlobUtil from '../../../test/native/fakeBlobUtil';
import { cropImage, getImageSize, Images, Platform } from '../../../test/native/fakeImageLibraries';
import { imageEditor } from './imageEditor';

vi.mock('react-native', () => ({ Platform, Image: { getSize: getImageSize } }));
vi.mock('react-native-blob-util', () => ({ default: BlobUtil }));
vi.mock('react-native-nitro-image', () => ({ Images }));
vi.mock('@react-native-community/image-editor', () => ({ default: { cropImage } }));

const MAX_JPEG_ERROR = 4;
const OFF_CENTER_CROP = {
  crop: { x: 10, y: 30, width: 80, height: 40 },
  outputSize: { width: 60, height: 30 },
  quality: 1,
};

/** Red encodes x and green encodes y, so any wrong crop, rotation or mirroring changes the pixels. */
function createGradient(width, height) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index += 1) {
    pixels[index * 3] = ((index % width) * 255) / width;
    pixels[index * 3 + 1] = (Math.floor(index / width) * 255) / height;
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } }).jpeg({ quality: 100 });
}

async function writeSource(image) {
  const path = `${BlobUtil.fs.dirs.DocumentDir}/source`;
  await image.toFile(path);
  return pathToFileURL(path).href;
}

function openImage(uri) {
  return sharp(fileURLToPath(uri));
}

async function getMeanError(actualImage, expectedImage) {
  const actual = await actualImage.raw().toBuffer();
  const expected = await expectedImage.raw().toBuffer();
  return (
    expected.reduce((sum, value, index) => sum + Math.abs(value - actual[index]), 0) /
    expected.length
  );
}

describe.each(['android', 'ios'])('imageEditor on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'exports the upright crop for EXIF orientation %i',
    async (orientation) => {
      const uri = await writeSource(createGradient(200, 120).withMetadata({ orientation }));

      const outputUri = await imageEditor.exportJpeg(uri, OFF_CENTER_CROP);

      const uprightSource = sharp(await openImage(uri).autoOrient().png().toBuffer());
      const expected = uprightSource
        .extract({ left: 10, top: 30, width: 80, height: 40 })
        .resize(60, 30);
      expect(await getMeanError(openImage(outputUri), expected)).toBeLessThan(MAX_JPEG_ERROR);
    },
  );

  it('downscales an odd-sized image by more than half', async () => {
    const uri = await writeSource(createGradient(401, 301));
    const outputSize = { width: 200, height: 150 };

    const outputUri = await imageEditor.exportJpeg(uri, {
      crop: { x: 0, y: 0, width: 401, height: 301 },
      outputSize,
      quality: 0.8,
    });

    expect(await openImage(outputUri).metadata()).toMatchObject(outputSize);
  });

  it('removes location data', async () => {
    const uri = await writeSource(
      createGradient(200, 120).withExif({ IFD3: { GPSLatitudeRef: 'N' } }),
    );

    const outputUri = await imageEditor.exportJpeg(uri, OFF_CENTER_CROP);

    expect((await openImage(outputUri).metadata()).exif).toBeUndefined();
  });

  it('flattens transparency onto white', async () => {
    const transparentImage = sharp({
      create: { width: 200, height: 120, channels: 4, background: 'transparent' },
    });
    const uri = await writeSource(transparentImage.png());

    const outputUri = await imageEditor.exportJpeg(uri, OFF_CENTER_CROP);

    expect(new Set(await openImage(outputUri).raw().toBuffer())).toEqual(new Set([255]));
  });

  it('deletes its intermediate files', async () => {
    const uri = await writeSource(createGradient(200, 120));

    const outputUri = await imageEditor.exportJpeg(uri, OFF_CENTER_CROP);

    expect(await readdir(BlobUtil.fs.dirs.CacheDir)).toEqual([basename(outputUri)]);
  });

  it('rotates clockwise', async () => {
    const uri = await writeSource(createGradient(200, 120));

    const outputUri = await imageEditor.rotateClockwise(uri, 1);

    expect(await getMeanError(openImage(outputUri), openImage(uri).rotate(90))).toBeLessThan(
      MAX_JPEG_ERROR,
    );
  });
});
