import {
  clamp,
  enclosePoints,
  getBoxCorners,
  getMedian,
  getRotatedBoxCorners,
  type RotatedBox,
} from '../geometry';
import { detectTextBoxes, isLongBox } from './detection';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { recognizeCharacters } from './recognition';

/** The detector misses vertical text, and small text at a low resolution. The cheapest is first. */
const SURVEY_ATTEMPTS = [
  { angle: 0, pixelCount: 260_000 },
  { angle: Math.PI / 2, pixelCount: 260_000 },
  { angle: 0, pixelCount: 520_000 },
  { angle: Math.PI / 2, pixelCount: 520_000 },
];

const MAX_SKEW_RADIANS = 0.2;
const MARGIN_IN_LINE_HEIGHTS = 3;
/** With fewer lines, the survey probably missed part of the card. */
const MIN_RELIABLE_LINE_COUNT = 7;
const WIDE_MARGIN_IN_LINE_HEIGHTS = 8;

const MAX_PROBE_COUNT = 4;
const MAX_PROBE_ASPECT_RATIO = 3.5;
const DECISIVE_SCORE = 2.5;

interface TextSurvey {
  boxes: RotatedBox[];
  /** The long, mutually parallel subset of `boxes`. */
  lineBoxes: RotatedBox[];
  /** Positive for upright lines, negative for inverted lines, and near 0 for illegible ones. */
  uprightScore: number;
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
    .reduce((score, { confidence }) => score + confidence ** 16, 0);
}

async function surveyText(
  models: OcrModels,
  image: GrayImage,
  boxes: RotatedBox[],
): Promise<TextSurvey> {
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

async function findBestSurvey(models: OcrModels, image: GrayImage): Promise<TextSurvey> {
  const corners = getBoxCorners({ x: 0, y: 0, ...image });
  let best: TextSurvey = { boxes: [], lineBoxes: [], uprightScore: 0 };
  for (const { angle, pixelCount } of SURVEY_ATTEMPTS) {
    const boxes = await detectTextBoxes(models, image, enclosePoints(corners, angle), pixelCount);
    const survey = await surveyText(models, image, boxes);
    if (Math.abs(survey.uprightScore) > Math.abs(best.uprightScore)) best = survey;
    if (Math.abs(best.uprightScore) >= DECISIVE_SCORE) break;
  }
  return best;
}

/** Returns the part of `image` that holds text. Its `angle` is the reading direction. */
export async function locateTextRegion(
  models: OcrModels,
  image: GrayImage,
): Promise<RotatedBox | undefined> {
  const { boxes, lineBoxes, uprightScore } = await findBestSurvey(models, image);
  if (lineBoxes.length === 0) return undefined;

  const lineHeight = getMedian(lineBoxes.map((box) => box.height));
  const margin =
    lineHeight *
    (lineBoxes.length < MIN_RELIABLE_LINE_COUNT
      ? WIDE_MARGIN_IN_LINE_HEIGHTS
      : MARGIN_IN_LINE_HEIGHTS);
  const corners = boxes
    .map((box) => ({ ...box, width: box.width + 2 * margin, height: box.height + 2 * margin }))
    .flatMap(getRotatedBoxCorners)
    .map(({ x, y }) => ({ x: clamp(x, 0, image.width), y: clamp(y, 0, image.height) }));
  const region = enclosePoints(corners, getMedian(lineBoxes.map((box) => box.angle)));
  return uprightScore < 0 ? rotateHalfTurn(region) : region;
}
