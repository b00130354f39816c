import { formatDate, type IsoDate } from '@vigenta/core';
import { PageSizes, PDFDocument, rgb, StandardFonts, type Color } from 'pdf-lib';
import type { SamplePerson } from './sampleData';

interface SampleCertificate {
  type: 'insurance' | 'medical';
  holder: SamplePerson;
  number: string;
  issueDate: IsoDate;
  expiryDate: IsoDate;
}

interface CertificateContent {
  issuer: string;
  title: string;
  color: Color;
  rows: Record<string, string>;
  statement: string;
}

const MARGIN = 56;
const ROW_HEIGHT = 36;
const MUTED_COLOR = rgb(0.37, 0.4, 0.46);
const RULE_COLOR = rgb(0.87, 0.88, 0.9);

function getCertificateContent(certificate: SampleCertificate): CertificateContent {
  const { type, holder, number, issueDate, expiryDate } = certificate;
  const fullName = `${holder.givenName} ${holder.surnames}`;
  if (type === 'insurance') {
    return {
      issuer: 'Mutua Calzada Seguros',
      title: 'Certificado de seguro',
      color: rgb(0.05, 0.33, 0.42),
      rows: {
        'Número de póliza': number,
        'Tomador y asegurado': fullName,
        'DNI o NIE': holder.nationalId,
        Modalidad: 'Responsabilidad civil del transportista',
        'Ámbito territorial': 'España y Unión Europea',
        'Suma asegurada': '300.000 € por siniestro',
        'Fecha de efecto': formatDate(issueDate, 'es', 'long'),
        Vencimiento: formatDate(expiryDate, 'es', 'long'),
      },
      statement:
        'La entidad certifica que la póliza indicada está en vigor y al corriente de pago, con las garantías y los límites de sus condiciones particulares.',
    };
  }
  return {
    issuer: 'Centro Médico Las Acacias',
    title: 'Certificado de aptitud',
    color: rgb(0.1, 0.42, 0.3),
    rows: {
      Referencia: number,
      'Nombre y apellidos': fullName,
      'DNI o NIE': holder.nationalId,
      Puesto: 'Conducción de vehículos pesados',
      Conclusión: 'APTO',
      'Fecha del reconocimiento': formatDate(issueDate, 'es', 'long'),
      'Válido hasta': formatDate(expiryDate, 'es', 'long'),
    },
    statement:
      'Este certificado recoge solo la conclusión de aptitud para el puesto. No contiene datos clínicos.',
  };
}

/** Creates a one-page A4 PDF. Its standard fonts encode only Windows-1252 text. */
export async function createCertificatePdf(certificate: SampleCertificate): Promise<Uint8Array> {
  const { issuer, title, color, rows, statement } = getCertificateContent(certificate);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(PageSizes.A4);
  const { width, height } = page.getSize();
  const contentWidth = width - 2 * MARGIN;

  page.drawRectangle({ x: 0, y: height - 110, width, height: 110, color });
  page.drawText(issuer, {
    x: MARGIN,
    y: height - 66,
    size: 24,
    font: boldFont,
    color: rgb(1, 1, 1),
  });
  page.drawText(title, { x: MARGIN, y: height - 172, size: 22, font: boldFont, color });

  let y = height - 226;
  for (const [label, value] of Object.entries(rows)) {
    page.drawText(label, { x: MARGIN, y, size: 11, color: MUTED_COLOR });
    page.drawText(value, { x: MARGIN + 170, y, size: 13, font: boldFont });
    page.drawRectangle({ x: MARGIN, y: y - 13, width: contentWidth, height: 1, color: RULE_COLOR });
    y -= ROW_HEIGHT;
  }

  page.drawText(statement, {
    x: MARGIN,
    y: y - 20,
    size: 11,
    lineHeight: 17,
    maxWidth: contentWidth,
  });
  page.drawText('SPECIMEN · Documento de muestra, sin validez', {
    x: MARGIN,
    y: MARGIN,
    size: 9,
    color: MUTED_COLOR,
  });
  return pdf.save();
}
