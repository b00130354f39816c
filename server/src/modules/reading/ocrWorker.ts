import { decodeImage } from './ocr/grayImage';
import { loadOcrModels, type OcrModels } from './ocr/models';
import { readImageLines } from './ocr/readImageLines';
import type { TextLine } from './textLine';

let models: OcrModels | undefined;

/** `source` is the path or the bytes of an image that is known to decode. */
export async function recognizeText(source: string | Uint8Array): Promise<TextLine[]> {
  models ??= await loadOcrModels();
  return readImageLines(models, await decodeImage(source));
}
