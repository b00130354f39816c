import sharp from 'sharp';
import type { Context } from '../../platform/context';
import { RequestError } from '../../platform/errors';
import { resolveWorkerUrl, type WorkerPoolDefinition } from '../../platform/workerPools';
import type { extractText, inspectPdf, renderBitmap } from './pdfWorker';

const INSPECTION_POOL: WorkerPoolDefinition = {
  workerUrl: resolveWorkerUrl(import.meta.url, 'pdfWorker'),
  threadCount: 1,
  maxQueueLength: 200,
  timeoutMs: 15_000,
  idleTimeoutMs: 300_000,
};

/** A small PDF can take minutes to render, so rendering has its own threads and never delays uploads. */
const RENDERING_POOL: WorkerPoolDefinition = { ...INSPECTION_POOL, threadCount: 2 };

/** Throws unless the PDF opens without a password. */
export async function countPdfPages({ workerPools }: Context, filePath: string): Promise<number> {
  const result = await workerPools.run<typeof inspectPdf>(INSPECTION_POOL, 'inspectPdf', filePath);
  if ('pageCount' in result) return result.pageCount;
  throw result.failure === 'password_required'
    ? new RequestError('pdf_password_required', 'file is a PDF that needs a password to open.')
    : new RequestError('file_damaged', 'file is a truncated or damaged PDF.');
}

export function extractPdfText(
  { workerPools }: Context,
  request: Parameters<typeof extractText>[0],
): Promise<string> {
  return workerPools.run<typeof extractText>(RENDERING_POOL, 'extractText', request);
}

/** Returns the page as a JPEG. */
export async function renderPdfPage(
  { workerPools }: Context,
  request: Parameters<typeof renderBitmap>[0],
): Promise<Buffer> {
  const { data, width, height } = await workerPools.run<typeof renderBitmap>(
    RENDERING_POOL,
    'renderBitmap',
    request,
  );
  return sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg()
    .toBuffer();
}
