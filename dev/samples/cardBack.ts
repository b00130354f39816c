import {
  addMonths,
  isProfessionalCategory,
  LICENCE_CATEGORIES,
  type LicenceCategory,
} from '@vigenta/core';
import { TITLE_COLOR } from './cardBackground';
import { formatCardDate } from './cardText';
import type { SampleCard } from './sampleData';
import { renderText } from './svg';

const DATE_FORMAT = 'DD.MM.YY';
const TABLE = { top: 22, right: 826, height: 480 };

const HOLDER_LEGEND = ['1. Apellidos', '2. Nombre', '3. Fecha de nacimiento'];
const VALIDITY_LEGEND = ['4a. Fecha de expedición', '4b. Fecha de expiración', '4c. Expedido por'];
const NUMBER_LEGEND = ['5a. Número del permiso', '5b. Número de la tarjeta'];

/** Keyed by the category's first letter. */
const VEHICLE_PATHS: Record<string, string> = {
  A: 'M9-4H21L27-7L26-10H30L37 5H35L31-3L25 5H19Z',
  B: 'M2 4V-2L10-3L15-9H29L35-3L43-1V4Z',
  C: 'M0 4V-10H30V4ZM32 4V-7H40L45-1V4Z',
  D: 'M0 4V-10H43L45-2V4ZM4-3H41V-7H4Z',
};

function renderVehicle(category: string, x: number, y: number): string {
  return `<g transform="translate(${x} ${y})" fill="#3B3F55" fill-rule="evenodd">
    <path d="${VEHICLE_PATHS[category.charAt(0)]}"/>
    <circle cx="10" cy="6" r="4"/><circle cx="36" cy="6" r="4"/></g>`;
}

function renderLines(lines: string[], x: number, y: number, size: number): string {
  return lines
    .map((line, index) => renderText(line, x, y + index * size * 1.6, { size, color: '#3B3F55' }))
    .join('');
}

/** The first cell of each row is a category. `columnOffsets` are the columns' left edges. */
function renderTable(header: string[], rows: string[][], columnOffsets: number[]): string {
  const [left = 0] = columnOffsets;
  const rowHeight = TABLE.height / (rows.length + 1);
  const getCenterY = (rowIndex: number): number => TABLE.top + (rowIndex + 0.5) * rowHeight;
  const cells = [header, ...rows].flatMap((row, rowIndex) =>
    columnOffsets.map((x, columnIndex) =>
      renderText(row[columnIndex] ?? '', x + 16, getCenterY(rowIndex) + 7, {
        size: 20,
        weight: 'bold',
        color: rowIndex === 0 ? TITLE_COLOR : undefined,
      }),
    ),
  );
  const vehicles = rows.map(([category = ''], index) =>
    renderVehicle(category, left + 80, getCenterY(index + 1)),
  );
  const gridPath = [
    ...rows.map((_, index) => `M${left} ${TABLE.top + (index + 1) * rowHeight}H${TABLE.right}`),
    ...columnOffsets.map((x) => `M${x} ${TABLE.top}v${TABLE.height}`),
  ].join('');
  return `<g stroke="#3B3F55" stroke-opacity="0.5">
      <rect x="${left}" y="${TABLE.top}" width="${TABLE.right - left}" height="${TABLE.height}"
        fill="#FFFFFF" fill-opacity="0.45"/><path d="${gridPath}"/>
    </g>${cells.join('')}${vehicles.join('')}`;
}

/** Returns the cells of columns 9 to 12 on a licence's back. */
export function listLicenceCells(card: SampleCard, category: LicenceCategory): string[] {
  if (!card.categories.includes(category)) return [category];
  const { issueDate, expiryDate, frontExpiryDate = expiryDate, code95ExpiryDate } = card;
  if (!isProfessionalCategory(category)) {
    return [
      category,
      formatCardDate(addMonths(issueDate, -100), DATE_FORMAT),
      formatCardDate(frontExpiryDate, DATE_FORMAT),
    ];
  }
  return [
    category,
    formatCardDate(addMonths(issueDate, -60), DATE_FORMAT),
    formatCardDate(expiryDate, DATE_FORMAT),
    code95ExpiryDate ? `95(${formatCardDate(code95ExpiryDate, DATE_FORMAT)})` : '',
  ];
}

function renderLicenceBack(card: SampleCard): string {
  const rows = LICENCE_CATEGORIES.map((category) => listLicenceCells(card, category));
  const legend = [
    ...HOLDER_LEGEND,
    ...VALIDITY_LEGEND,
    '5. Número del permiso',
    '9. Categoría',
    '10. Válido desde',
    '11. Válido hasta',
    '12. Códigos',
  ];
  return (
    renderLines(['13.', '14.'], 34, 52, 20) +
    renderLines(legend, 34, 270, 14) +
    renderTable(['9.', '10.', '11.', '12.'], rows, [246, 392, 528, 664])
  );
}

function renderCapBack({ categories, expiryDate }: SampleCard): string {
  const code95Text = `95(${formatCardDate(expiryDate, DATE_FORMAT)})`;
  const rows = LICENCE_CATEGORIES.filter(isProfessionalCategory).map((category) => [
    category,
    categories.includes(category) ? code95Text : '',
  ]);
  const legend = [
    ...HOLDER_LEGEND,
    ...VALIDITY_LEGEND,
    ...NUMBER_LEGEND,
    '9. Categorías',
    '10. Código de la Unión',
  ];
  return renderLines(legend, 44, 130, 20) + renderTable(['9.', '10.'], rows, [400, 580]);
}

function renderTachographBack(): string {
  const returnAddress = ['En caso de pérdida, devolver a:', 'Ministerio de Transportes, Madrid'];
  return `<g transform="translate(92 180)" stroke="#9A7A2C" stroke-width="2">
      <rect width="130" height="112" rx="18" fill="#E4C56C"/>
      <path d="M0 38H44M0 74H44M86 38H130M86 74H130M44 0V112M86 0V112M44 56H86"/>
    </g>
    ${renderLines([...HOLDER_LEGEND, ...VALIDITY_LEGEND, ...NUMBER_LEGEND], 340, 90, 22)}
    ${renderLines(returnAddress, 340, 430, 20)}`;
}

function renderAdrBack(): string {
  const headingStyle = { size: 24, color: TITLE_COLOR, weight: 'bold' } as const;
  const classes = ['2', '3', '4.1, 4.2, 4.3', '5.1, 5.2', '6.1, 6.2', '8', '9'];
  return `${renderText('VÁLIDO PARA LAS CLASES O LOS NÚMEROS ONU:', 60, 70, headingStyle)}
    <path d="M60 96H796M410 96V480" stroke="#3B3F55" stroke-opacity="0.5"/>
    ${renderText('9. EN CISTERNAS', 60, 146, headingStyle)}
    ${renderLines(['2', '3'], 92, 200, 26)}
    ${renderText('10. DISTINTO DE CISTERNAS', 440, 146, headingStyle)}
    ${renderLines(classes, 482, 200, 26)}`;
}

export function renderCardBack(card: SampleCard): string {
  switch (card.type) {
    case 'licence':
      return renderLicenceBack(card);
    case 'cap':
      return renderCapBack(card);
    case 'tachograph':
      return renderTachographBack();
    case 'adr':
      return renderAdrBack();
  }
}
