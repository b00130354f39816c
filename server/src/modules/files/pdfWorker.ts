import { readFile } from 'node:fs/promises';
import { PDFiumLibrary } from '@hyzyla/pdfium';

type PdfInspection = { pageCount: number } | { failure: 'password_required' | 'damaged' };

interface PageRequest {
  filePath: string;
  pageIndex: number;
}

interface RenderRequest extends PageRequest {
  longEdgePixels: number;
}

interface RgbaBitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

const libraryPromise = PDFiumLibrary.init();

export async function inspectPdf(filePath: string): Promise<PdfInspection> {
  const library = await libraryPromise;
  const bytes = await readFile(filePath);
  try {
    const document = await library.loadDocument(bytes);
    const pageCount = document.getPageCount();
    document.destroy();
    return pageCount > 0 ? { pageCount } : { failure: 'damaged' };
  } catch (error) {
    // The library reports the cause only in the message.
    return { failure: /password/i.test(String(error)) ? 'password_required' : 'damaged' };
  }
}

export async function extractText({ filePath, pageIndex }: PageRequest): Promise<string> {
  const library = await libraryPromise;
  const document = await library.loadDocument(await readFile(filePath));
  try {
    return document.getPage(pageIndex).getText();
  } finally {
    document.destroy();
  }
}

export async function renderBitmap({
  filePath,
  pageIndex,
  longEdgePixels,
}: RenderRequest): Promise<RgbaBitmap> {
  const library = await libraryPromise;
  const document = await library.loadDocument(await readFile(filePath));
  try {
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = longEdgePixels / Math.max(originalWidth, originalHeight);
    return await page.render({ scale, render: 'bitmap', renderFormFields: true });
  } finally {
    document.destroy();
  }
}
