import sharp from 'sharp';
import { expect, it } from 'vitest';
import { isImageComplete } from './isImageComplete';

const image = sharp({ create: { width: 600, height: 400, channels: 3, background: 'red' } });
const jpeg = await image.clone().jpeg().toBuffer();
const png = await image.clone().png().toBuffer();
const segmentWithEndMarker = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);

it.each([
  ['a whole JPEG', 'image/jpeg', true, jpeg],
  ['a JPEG followed by a video', 'image/jpeg', true, Buffer.concat([jpeg, Buffer.alloc(300_000)])],
  [
    'a JPEG whose end marker spans two chunks',
    'image/jpeg',
    true,
    Buffer.concat([jpeg, Buffer.alloc(65_535)]),
  ],
  ['a truncated JPEG', 'image/jpeg', false, jpeg.subarray(0, -100)],
  [
    'a truncated JPEG with a thumbnail',
    'image/jpeg',
    false,
    Buffer.concat([jpeg.subarray(0, 2), segmentWithEndMarker, jpeg.subarray(2, -100)]),
  ],
  ['a whole PNG', 'image/png', true, png],
  ['a truncated PNG', 'image/png', false, png.subarray(0, -100)],
])('checks %s', async (_description, mime, expected, bytes) => {
  const readRange = async (start, end) => bytes.subarray(start, end);
  expect(await isImageComplete(readRange, mime, bytes.length)).toBe(expected);
});
