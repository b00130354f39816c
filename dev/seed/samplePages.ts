import {
  addMonths,
  isCardType,
  type DocumentFields,
  type IsoDate,
  type MandatoryType,
} from '@vigenta/core';
import sharp from 'sharp';
import {
  createSampleCard,
  renderCardSvg,
  renderSelfieSvg,
  type CardSide,
  type SamplePerson,
} from '../samples';
import { createCertificatePdf } from '../samples/certificatePdf';

const CERTIFICATE_VALIDITY_MONTHS = 12;
const CERTIFICATE_PREFIXES = { insurance: 'POL', medical: 'RM' };

interface RenderedDocument {
  fields: DocumentFields;
  pages: Uint8Array[];
}

function rasterizeSvg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg({ quality: 88 }).toBuffer();
}

export function renderSelfie(person: SamplePerson): Promise<Buffer> {
  return rasterizeSvg(renderSelfieSvg(person));
}

/** Returns a card as one JPEG for each of `sides`, or a certificate as a PDF, with matching fields. */
export async function renderDocument(
  { type, holder, expiryDate }: { type: MandatoryType; holder: SamplePerson; expiryDate: IsoDate },
  sides: CardSide[],
): Promise<RenderedDocument> {
  if (isCardType(type)) {
    const card = createSampleCard({ type, holder, expiryDate });
    const { number, issueDate, categories } = card;
    return {
      fields: { type, number, issueDate, expiryDate, categories: [...categories], notes: null },
      pages: await Promise.all(sides.map((side) => rasterizeSvg(renderCardSvg(card, side)))),
    };
  }
  const issueDate = addMonths(expiryDate, -CERTIFICATE_VALIDITY_MONTHS);
  const number = `${CERTIFICATE_PREFIXES[type]}-${issueDate.slice(0, 4)}-${holder.nationalId.slice(2, 8)}`;
  return {
    fields: { type, number, issueDate, expiryDate, categories: [], notes: null },
    pages: [await createCertificatePdf({ type, holder, number, issueDate, expiryDate })],
  };
}
