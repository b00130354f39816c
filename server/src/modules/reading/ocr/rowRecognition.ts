import { toBoxOffset, toImagePoint, type RotatedBox } from '../geometry';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { recognizeCharacters, type RecognizedCharacter } from './recognition';

const DEFAULT_WIDTH_SCALE = 0.85;
/** Longer boxes mostly hold titles, names and legends, which stay legible when narrowed. */
const MIN_NARROWED_ASPECT_RATIO = 9;
const NARROW_WIDTH_SCALE = 0.7;

const RETRY_WIDTH_SCALE = 1.4;
const RETRY_HEIGHT_SCALE = 1.15;
const MIN_RETRY_DIGIT_COUNT = 3;
const CERTAIN_CONFIDENCE = 0.9;

const LABEL_ASPECT_RATIO = 2;
const LABEL_PATTERN = /^\d[A-D]?\.?$/;
const UNLABELLED_VALUE_PATTERN = /^(?!\d[A-D.])\S*\d\d\S{3,}$/;

function getLowestConfidence(characters: RecognizedCharacter[]): number {
  const alphanumerics = characters.filter(({ symbol }) => /[A-Z\d]/.test(symbol));
  return Math.min(1, ...alphanumerics.map(({ confidence }) => confidence));
}

export function joinSymbols(characters: RecognizedCharacter[]): string {
  return characters.map(({ symbol }) => symbol).join('');
}

function getDigits(characters: RecognizedCharacter[]): string {
  return joinSymbols(characters).replace(/\D/g, '');
}

/** Recognizes doubtful digits a second time, from a different crop. */
async function recognizeBox(
  models: OcrModels,
  image: GrayImage,
  box: RotatedBox,
): Promise<RecognizedCharacter[]> {
  const widthScale =
    box.width > box.height * MIN_NARROWED_ASPECT_RATIO ? NARROW_WIDTH_SCALE : DEFAULT_WIDTH_SCALE;
  const first = await recognizeCharacters(models, image, box, widthScale);
  if (getDigits(first).length < MIN_RETRY_DIGIT_COUNT) return first;
  if (getLowestConfidence(first) >= CERTAIN_CONFIDENCE) return first;

  const tallerBox = { ...box, height: box.height * RETRY_HEIGHT_SCALE };
  const second = await recognizeCharacters(models, image, tallerBox, RETRY_WIDTH_SCALE);
  const best = getLowestConfidence(second) > getLowestConfidence(first) ? second : first;
  if (getDigits(first) === getDigits(second)) return best;
  // After a disagreement, squaring rejects the doubtful characters and keeps the certain ones.
  return best.map((character) => ({ ...character, confidence: character.confidence ** 2 }));
}

/** The detector misses a small field label, so the empty space before a value is recognized too. */
async function recognizeMissedLabel(
  models: OcrModels,
  image: GrayImage,
  box: RotatedBox,
  previousBox: RotatedBox | undefined,
): Promise<RecognizedCharacter[]> {
  const width = box.height * LABEL_ASPECT_RATIO;
  const labelBox = {
    ...box,
    width,
    center: toImagePoint(box, { x: -(box.width + width) / 2, y: 0 }),
  };
  const isOccupied =
    previousBox && toBoxOffset(previousBox, labelBox.center).x < (previousBox.width + width) / 2;
  if (isOccupied) return [];
  const characters = await recognizeCharacters(models, image, labelBox);
  return LABEL_PATTERN.test(joinSymbols(characters)) ? characters : [];
}

/** Returns the characters of the boxes in `row`, with a space between boxes. */
export async function recognizeRow(
  models: OcrModels,
  image: GrayImage,
  row: RotatedBox[],
): Promise<RecognizedCharacter[]> {
  const segments: RecognizedCharacter[][] = [];
  for (const [index, box] of row.entries()) {
    const segment = await recognizeBox(models, image, box);
    if (UNLABELLED_VALUE_PATTERN.test(joinSymbols(segment))) {
      segments.push(await recognizeMissedLabel(models, image, box, row[index - 1]));
    }
    segments.push(segment);
  }

  const characters: RecognizedCharacter[] = [];
  for (const segment of segments.filter(({ length }) => length > 0)) {
    const previous = characters.at(-1);
    if (previous) characters.push({ ...previous, symbol: ' ' });
    characters.push(...segment);
  }
  return characters;
}
