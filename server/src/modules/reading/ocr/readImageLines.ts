import type { BoxRotation, ImageBox } from '@vigenta/core';
import {
  clamp,
  getBoundingBox,
  getMedian,
  getRotatedBoxCorners,
  type RotatedBox,
  type Size,
} from '../geometry';
import type { TextLine } from '../textLine';
import { detectTextBoxes, isLongBox, PIXEL_COUNTS } from './detection';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { joinSymbols, recognizeRow } from './rowRecognition';
import { alignShortBoxes, groupIntoRows } from './rows';
import { locateTextRegion } from './textRegion';

const MIN_IMAGE_EDGE_PIXELS = 100;

const REFERENCE_BOX_COUNT = 9;
const MIN_RELATIVE_HEIGHT = 0.55;
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 32;
const MAX_SHORT_ROW_COUNT = 4;
/** In line heights, for about 900 characters. A page with more text is not a card. */
const MAX_TOTAL_TEXT_WIDTH = 450;

function toImageBox(box: RotatedBox, { width, height }: Size): ImageBox {
  return getBoundingBox(
    getRotatedBoxCorners(box).map(({ x, y }) => ({
      x: clamp(x / width, 0, 1),
      y: clamp(y / height, 0, 1),
    })),
  );
}

function getUprightRotation({ angle }: RotatedBox): BoxRotation {
  if (Math.abs(Math.cos(angle)) >= Math.SQRT1_2) return Math.cos(angle) > 0 ? 0 : 180;
  return Math.sin(angle) > 0 ? 270 : 90;
}

/** Recognition takes most of the time, so boxes that cannot hold a field are skipped. */
function selectRows(boxes: RotatedBox[], region: RotatedBox): RotatedBox[][] {
  const widestBoxes = boxes
    .toSorted((left, right) => right.width - left.width)
    .slice(0, REFERENCE_BOX_COUNT);
  const minHeight = MIN_RELATIVE_HEIGHT * getMedian(widestBoxes.map(({ height }) => height));
  const fieldBoxes = boxes.filter(
    ({ width, height }) =>
      height >= minHeight &&
      width >= height * MIN_ASPECT_RATIO &&
      width <= height * MAX_ASPECT_RATIO,
  );
  const rows = groupIntoRows(alignShortBoxes(fieldBoxes, region), region);
  // Many rows of only short boxes are a table's empty rows. A few can be field 9.
  const longRows = rows.filter((row) => row.some(isLongBox));
  const hasEmptyTableRows = rows.length - longRows.length > MAX_SHORT_ROW_COUNT;
  return hasEmptyTableRows ? longRows : rows;
}

/** Returns the rows of text in `image` from top to bottom, at any rotation of the image. */
export async function readImageLines(models: OcrModels, image: GrayImage): Promise<TextLine[]> {
  if (Math.min(image.width, image.height) < MIN_IMAGE_EDGE_PIXELS) return [];
  const region = await locateTextRegion(models, image);
  if (!region) return [];
  const pixelCount = region.isTextSmall ? PIXEL_COUNTS.high : PIXEL_COUNTS.medium;
  const boxes = await detectTextBoxes(models, image, region, pixelCount);
  const rows = selectRows(boxes, region);
  const totalTextWidth = rows.flat().reduce((sum, box) => sum + box.width / box.height, 0);
  if (totalTextWidth > MAX_TOTAL_TEXT_WIDTH) return [];

  const lines: TextLine[] = [];
  for (const row of rows) {
    const characters = await recognizeRow(models, image, row);
    lines.push({
      text: joinSymbols(characters),
      confidences: characters.map(({ confidence }) => confidence),
      position: {
        characterBoxes: characters.map(({ box }) => toImageBox(box, image)),
        rotationDegrees: getUprightRotation(region),
      },
    });
  }
  return lines;
}
