import type { CardType, PageReading } from '@vigenta/core';
import type { Context } from '../../platform/context';
import type { Upload } from '../../platform/http/upload';
import { resolveWorkerUrl, type WorkerPoolDefinition } from '../../platform/workerPools';
import { sanitizeImage } from '../files/images';
import { countPdfPages, extractPdfText, renderPdfPage } from '../files/pdfs';
import { getUserToday } from '../notifications/prefs';
import type { recognizeText } from './ocrWorker';
import { findDates } from './parser/dates';
import { parsePage } from './parser/parsePage';
import { splitTextLines, type TextLine } from './textLine';

export const OCR_POOL: WorkerPoolDefinition = {
  workerUrl: resolveWorkerUrl(import.meta.url, 'ocrWorker'),
  threadCount: 1,
  maxQueueLength: 6,
  timeoutMs: 30_000,
  idleTimeoutMs: 600_000,
};

/** A front and a back. */
const MAX_PDF_PAGE_COUNT = 2;
/** About 250 dpi on A4, where a card covers a tenth of the page. */
const PDF_LONG_EDGE_PIXELS = 2900;
/** A shorter text without a date is a scanner app's watermark. */
const MIN_TEXT_LAYER_LENGTH = 80;
/** Bounds the time that parsing takes on the event loop. */
const MAX_TEXT_LAYER_LENGTH = 3000;

function recognizeImage(
  { workerPools }: Context,
  source: string | Uint8Array,
): Promise<TextLine[]> {
  return workerPools.run<typeof recognizeText>(OCR_POOL, 'recognizeText', source);
}

async function readImageFile(context: Context, upload: Upload): Promise<TextLine[]> {
  await sanitizeImage(upload);
  return recognizeImage(context, upload.path);
}

async function readPdfPage(
  context: Context,
  filePath: string,
  pageIndex: number,
): Promise<TextLine[]> {
  const text = await extractPdfText(context, { filePath, pageIndex });
  const lines = splitTextLines(text.slice(0, MAX_TEXT_LAYER_LENGTH));
  if (text.length >= MIN_TEXT_LAYER_LENGTH || lines.flatMap(findDates).length > 0) return lines;
  const request = { filePath, pageIndex, longEdgePixels: PDF_LONG_EDGE_PIXELS };
  const scannedLines = await recognizeImage(context, await renderPdfPage(context, request));
  // A position in the rendered page means nothing to the caller, who has only the PDF.
  return scannedLines.map((line) => ({ ...line, position: undefined }));
}

async function readPdfFile(context: Context, filePath: string): Promise<TextLine[]> {
  const pageCount = Math.min(await countPdfPages(context, filePath), MAX_PDF_PAGE_COUNT);
  const lines: TextLine[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    lines.push(...(await readPdfPage(context, filePath, pageIndex)));
  }
  return lines;
}

export async function readUpload(
  context: Context,
  userId: string,
  type: CardType,
  upload: Upload,
): Promise<PageReading> {
  const lines =
    upload.mime === 'application/pdf'
      ? await readPdfFile(context, upload.path)
      : await readImageFile(context, upload);
  return parsePage(lines, type, await getUserToday(context, userId));
}
