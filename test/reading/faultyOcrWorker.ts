import sharp from 'sharp';

/** The width of the submitted image selects the fault. */
export const IMAGE_WIDTHS = { noFault: 1, crash: 2, hang: 3 };

/** Stands in for the server's OCR worker. */
export async function recognizeText(filePath: string) {
  const { width } = await sharp(filePath).metadata();
  if (width === IMAGE_WIDTHS.crash) process.exit(1);
  if (width === IMAGE_WIDTHS.hang) await new Promise(() => {});
  return [{ text: '4B. 14/03/2030' }];
}
