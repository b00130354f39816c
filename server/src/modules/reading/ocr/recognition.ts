import { Tensor } from 'onnxruntime-web';
import { clamp, toImagePoint, type RotatedBox } from '../geometry';
import { cropRotatedBox, resizeImage, type GrayImage } from './grayImage';
import type { OcrModels } from './models';

export interface RecognizedCharacter {
  symbol: string;
  confidence: number;
  box: RotatedBox;
}

interface Prediction {
  symbol: string;
  confidence: number;
  /** The column of the crop at which the symbol was predicted. */
  column: number;
}

const INPUT_HEIGHT = 48;
const INPUT_CHANNEL_COUNT = 3;
const COLUMNS_PER_STEP = 8;
const OUTLIER_SHARE = 0.01;
const MIN_CLASS_PROBABILITY = 0.002;

const GLARE_LUMINANCE = 248;
const MIN_GLARE_PIXEL_COUNT = 60;
const WHITE_LUMINANCE = 238;
const MIN_WHITE_BACKGROUND_SHARE = 0.25;

/** Stretches the luminance to the model's input range of -1 to 1. */
function normalizeLuminance({ data }: GrayImage): Float32Array {
  const sortedValues = data.toSorted();
  const outlierCount = Math.ceil(data.length * OUTLIER_SHARE);
  const darkest = sortedValues.at(outlierCount) ?? 0;
  const range = Math.max(1, (sortedValues.at(-outlierCount) ?? 0) - darkest);
  return new Float32Array(data).map((value) => clamp((2 * (value - darkest)) / range - 1, -1, 1));
}

async function predictProbabilities(models: OcrModels, crop: GrayImage): Promise<Float32Array> {
  const plane = normalizeLuminance(crop);
  const input = new Float32Array(INPUT_CHANNEL_COUNT * plane.length);
  for (let offset = 0; offset < input.length; offset += plane.length) input.set(plane, offset);
  const outputs = await models.recognizer.run({
    x: new Tensor(input, [1, INPUT_CHANNEL_COUNT, crop.height, crop.width]),
  });
  return Object.values(outputs)[0]?.data as Float32Array;
}

/** Classes that share a symbol, such as `c` and `C`, add their probabilities. */
function decodeStep(probabilities: Float32Array, symbols: string[], column: number): Prediction {
  const totals = new Map<string, number>();
  let best = { symbol: '', confidence: 0, column };
  probabilities.forEach((probability, classIndex) => {
    if (probability < MIN_CLASS_PROBABILITY) return;
    const symbol = symbols[classIndex] ?? '';
    const confidence = (totals.get(symbol) ?? 0) + probability;
    totals.set(symbol, confidence);
    if (confidence > best.confidence) best = { symbol, confidence, column };
  });
  return best;
}

/**
 * Greedy CTC decoding. paddleocr's decoder reports only the mean confidence of a line, which hides
 * one doubtful digit, and no character positions.
 */
function decodeSteps(
  probabilities: Float32Array,
  symbols: string[],
  stepWidth: number,
): Prediction[] {
  const predictions: Prediction[] = [];
  for (let step = 0; step < probabilities.length / symbols.length; step++) {
    const stepProbabilities = probabilities.subarray(
      step * symbols.length,
      (step + 1) * symbols.length,
    );
    const prediction = decodeStep(stepProbabilities, symbols, (step + 0.5) * stepWidth);
    const previous = predictions.at(-1);
    if (previous?.symbol === prediction.symbol) {
      previous.confidence = Math.max(previous.confidence, prediction.confidence);
    } else {
      predictions.push(prediction);
    }
  }
  return predictions.filter(({ symbol }) => symbol !== '');
}

function hasWhiteBackground({ data }: GrayImage): boolean {
  const whitePixelCount = data.filter((value) => value >= WHITE_LUMINANCE).length;
  return whitePixelCount >= data.length * MIN_WHITE_BACKGROUND_SHARE;
}

function countGlarePixels(crop: GrayImage, startColumn: number, endColumn: number): number {
  let pixelCount = 0;
  for (let rowOffset = 0; rowOffset < crop.data.length; rowOffset += crop.width) {
    const pixels = crop.data.subarray(rowOffset + startColumn, rowOffset + endColumn);
    pixelCount += pixels.filter((value) => value >= GLARE_LUMINANCE).length;
  }
  return pixelCount;
}

/**
 * Recognizes the single line of text in `box`. A character under glare gets confidence 0, because
 * the model is certain that a partly erased 8 is a 3. `widthScale` stretches the text, and the
 * recognition time is proportional to it.
 */
export async function recognizeCharacters(
  models: OcrModels,
  image: GrayImage,
  box: RotatedBox,
  widthScale = 1,
): Promise<RecognizedCharacter[]> {
  const scale = INPUT_HEIGHT / box.height;
  const crop = cropRotatedBox(image, box, scale);
  const input = await resizeImage(crop, {
    width: Math.round(crop.width * widthScale),
    height: INPUT_HEIGHT,
  });
  const probabilities = await predictProbabilities(models, input);
  const predictions = decodeSteps(probabilities, models.symbols, COLUMNS_PER_STEP / widthScale);
  const canDetectGlare = !hasWhiteBackground(crop);

  return predictions.map(({ symbol, confidence, column }, index) => {
    const previous = predictions[index - 1];
    const next = predictions[index + 1];
    const startColumn = previous ? (previous.column + column) / 2 : 0;
    const endColumn = next ? (column + next.column) / 2 : crop.width;
    const hasGlare =
      canDetectGlare && countGlarePixels(crop, startColumn, endColumn) >= MIN_GLARE_PIXEL_COUNT;
    const centerOffset = { x: (startColumn + endColumn - crop.width) / 2 / scale, y: 0 };
    return {
      symbol,
      confidence: hasGlare ? 0 : confidence,
      box: {
        ...box,
        center: toImagePoint(box, centerOffset),
        width: (endColumn - startColumn) / scale,
      },
    };
  });
}
