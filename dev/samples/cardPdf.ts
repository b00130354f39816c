import { PageSizes, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { renderCardSvg } from './card';
import { CARD_HEIGHT, CARD_WIDTH } from './cardBackground';
import { CARD_TITLES, listFrontFields } from './cardFront';
import type { SampleCard } from './sampleData';

const POINTS_PER_CARD_UNIT = 72 / 254;

/** Creates a PDF whose text layer holds the fields of the card's front. */
export async function createCardTextPdf(card: SampleCard): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([CARD_WIDTH, CARD_HEIGHT]);
  page.drawText(CARD_TITLES[card.type].text, { x: 40, y: CARD_HEIGHT - 60 });
  for (const { label, value, x, y } of listFrontFields(card)) {
    page.drawText(`${label} ${value}`, { x, y: CARD_HEIGHT - y });
  }
  return pdf.save();
}

/** Creates an A4 scan with both sides of the card at their real size, and no text layer. */
export async function createCardScanPdf(card: SampleCard): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage(PageSizes.A4);
  for (const side of ['front', 'back'] as const) {
    const svg = Buffer.from(renderCardSvg(card, side));
    const image = await pdf.embedPng(await sharp(svg).png().toBuffer());
    page.drawImage(image, {
      x: 80,
      y: side === 'front' ? 600 : 420,
      ...image.scale(POINTS_PER_CARD_UNIT),
    });
  }
  return pdf.save();
}
