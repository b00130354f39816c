import {
  clamp,
  enclosePoints,
  getBoxCorners,
  getMedian,
  getRotatedBoxCorners,
  type RotatedBox,
} from '../geometry';
import { detectTextBoxes, isLongBox, PIXEL_COUNTS } from './detection';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { recognizeCharacters } from './recognition';

/** The detector misses vertical text, and small text at a low resolution. The cheapest is first. */
const DETECTION_ATTEMPTS = [
  { angle: 0, pixelCount: PIXEL_COUNTS.low },
  { angle: Math.PI / 2, pixelCount: PIXEL_COUNTS.low },
  { angle: 0, pixelCount: PIXEL_COUNTS.high },
  { angle: Math.PI / 2, pixelCount: PIXEL_COUNTS.high },
];

const MAX_SKEW_RADIANS = 0.2;
const MARGIN_IN_LINE_HEIGHTS = 3;
/** With fewer lines, the coarse detection probably missed part of the card. */
const MIN_RELIABLE_LINE_COUNT = 7;
const WIDE_MARGIN_IN_LINE_HEIGHTS = 8;
/** As a share of the image's long edge. A card on a full-page scan has smaller lines. */
const SMALL_TEXT_RELATIVE_HEIGHT = 0.021;

const MAX_PROBE_COUNT = 4;
const MAX_PROBE_ASPECT_RATIO = 3.5;
/** Makes a confidence of 0.99 count almost fully, and 0.8 hardly at all. */
const CERTAINTY_EXPONENT = 16;
const DECISIVE_SCORE = 2.5;

interface TextRegion extends RotatedBox {
  isTextSmall: boolean;
}

interface CoarseDetection {
  boxes: RotatedBox[];
  /** The long, mutually parallel subset of `boxes`. */
  lineBoxes: RotatedBox[];
  /** Positive for upright lines, negative for inverted lines, and near 0 for illegible ones. */
  uprightScore: number;
}

function detectInWholeImage(
  models: OcrModels,
  image: GrayImage,
  angle: number,
  pixelCount: number,
): Promise<RotatedBox[]> {
  const corners = getBoxCorners({ x: 0, y: 0, width: image.width, height: image.height });
  return detectTextBoxes(models, image, enclosePoints(corners, angle), pixelCount);
}

function rotateHalfTurn(box: RotatedBox): RotatedBox {
  return { ...box, angle: box.angle + Math.PI };
}

/** Returns about the number of characters that the model is certain of. */
async function scoreLegibility(
  models: OcrModels,
  image: GrayImage,
  box: RotatedBox,
): Promise<number> {
  const characters = await recognizeCharacters(models, image, box);
  return characters
    .filter(({ symbol }) => /[A-Z\d.]/.test(symbol))
    .reduce((score, { confidence }) => score + confidence ** CERTAINTY_EXPONENT, 0);
}

async function scoreDetection(
  models: OcrModels,
  image: GrayImage,
  boxes: RotatedBox[],
): Promise<CoarseDetection> {
  const longBoxes = boxes.filter(isLongBox);
  const medianAngle = getMedian(longBoxes.map((box) => box.angle));
  const lineBoxes = longBoxes
    .filter((box) => Math.abs(box.angle - medianAngle) <= MAX_SKEW_RADIANS)
    .toSorted((left, right) => right.width - left.width);

  let uprightScore = 0;
  for (const box of lineBoxes.slice(0, MAX_PROBE_COUNT)) {
    const probe = { ...box, width: Math.min(box.width, box.height * MAX_PROBE_ASPECT_RATIO) };
    uprightScore += await scoreLegibility(models, image, probe);
    uprightScore -= await scoreLegibility(models, image, rotateHalfTurn(probe));
    if (Math.abs(uprightScore) >= DECISIVE_SCORE) break;
  }
  return { boxes, lineBoxes, uprightScore };
}

async function findBestDetection(models: OcrModels, image: GrayImage): Promise<CoarseDetection> {
  let best: CoarseDetection = { boxes: [], lineBoxes: [], uprightScore: 0 };
  for (const { angle, pixelCount } of DETECTION_ATTEMPTS) {
    const boxes = await detectInWholeImage(models, image, angle, pixelCount);
    const detection = await scoreDetection(models, image, boxes);
    if (Math.abs(detection.uprightScore) > Math.abs(best.uprightScore)) best = detection;
    if (Math.abs(best.uprightScore) >= DECISIVE_SCORE) break;
  }
  return best;
}

/** Finds the part of `image` that holds text, and the direction in which it reads. */
export async function locateTextRegion(
  models: OcrModels,
  image: GrayImage,
): Promise<TextRegion | undefined> {
  const { boxes, lineBoxes, uprightScore } = await findBestDetection(models, image);
  if (lineBoxes.length === 0) return undefined;

  const angle = getMedian(lineBoxes.map((box) => box.angle)) + (uprightScore < 0 ? Math.PI : 0);
  const lineHeight = getMedian(lineBoxes.map((box) => box.height));
  const isTextSmall = lineHeight < SMALL_TEXT_RELATIVE_HEIGHT * Math.max(image.width, image.height);
  const smallBoxes = isTextSmall
    ? await detectInWholeImage(models, image, angle, PIXEL_COUNTS.high)
    : [];

  const hasFewLines = lineBoxes.length < MIN_RELIABLE_LINE_COUNT;
  const margin = lineHeight * (hasFewLines ? WIDE_MARGIN_IN_LINE_HEIGHTS : MARGIN_IN_LINE_HEIGHTS);
  const corners = [...boxes, ...smallBoxes]
    .map((box) => ({ ...box, width: box.width + 2 * margin, height: box.height + 2 * margin }))
    .flatMap(getRotatedBoxCorners)
    .map(({ x, y }) => ({ x: clamp(x, 0, image.width), y: clamp(y, 0, image.height) }));
  return { ...enclosePoints(corners, angle), isTextSmall };
}
