import type { CardType } from '@vigenta/core';
import { TITLE_COLOR } from './cardBackground';
import { formatCardDate, renderCardField, type CardField } from './cardText';
import { renderPortrait } from './portrait';
import type { SampleCard, SamplePerson } from './sampleData';
import { renderRepeated, renderText } from './svg';

export const CARD_TITLES: Record<CardType, { text: string; size: number }> = {
  licence: { text: 'PERMISO DE CONDUCCIÓN', size: 36 },
  cap: { text: 'TARJETA DE CUALIFICACIÓN DEL CONDUCTOR', size: 23 },
  tachograph: { text: 'TARJETA DEL CONDUCTOR', size: 36 },
  adr: { text: 'ADR - CERTIFICADO DE FORMACIÓN DEL CONDUCTOR', size: 20 },
};

const STAR_PATH = 'M0-7L1.6-2.2H6.7L2.5 0.8L4.1 5.7L0 2.7L-4.1 5.7L-2.5 0.8L-6.7-2.2H-1.6Z';
const SIGNATURE_PATH =
  'M0 8C14-34 40-30 24-4S4 22 34 2S52-12 52 2S70-16 76-2S92 6 102-18S98 18 118 0S140 2 168-10M14 20Q90 6 184 10';

function createField(label: string, value: string, rowIndex: number, columnIndex = 0): CardField {
  return { label, value, x: 268 + columnIndex * 236, y: 152 + rowIndex * 43 };
}

function listHolderFields({ surnames, givenName }: SamplePerson, birthText: string): CardField[] {
  return [
    createField('1.', surnames, 0),
    createField('2.', givenName, 1),
    createField('3.', birthText, 2),
  ];
}

function listLicenceFields(card: SampleCard): CardField[] {
  const format = 'DD-MM-YYYY';
  return [
    ...listHolderFields(card.holder, `${formatCardDate(card.holder.birthDate, format)} España`),
    createField('4a.', formatCardDate(card.issueDate, format), 3),
    createField('4c.', '28-00', 3, 1),
    createField('4b.', formatCardDate(card.frontExpiryDate ?? card.expiryDate, format), 4),
    createField('5.', card.number, 5),
    createField('7.', '', 6.3),
    createField('9.', card.categories.join(' '), 8),
  ];
}

/** The CAP and the tachograph card share this layout. */
function listDriverCardFields(card: SampleCard, authority: string): CardField[] {
  const format = 'DD/MM/YYYY';
  return [
    ...listHolderFields(card.holder, formatCardDate(card.holder.birthDate, format)),
    createField('4a.', formatCardDate(card.issueDate, format), 3),
    createField('4b.', formatCardDate(card.expiryDate, format), 3, 1),
    createField('4c.', authority, 4),
    createField('5a.', card.holder.nationalId, 5),
    createField('5b.', card.number, 5, 1),
    createField('7.', '', 6.3),
  ];
}

function listAdrFields({ holder, number, expiryDate }: SampleCard): CardField[] {
  const format = 'DD/MM/YYYY';
  return [
    createField('1.', number, 0),
    createField('2.', holder.surnames, 1),
    createField('3.', holder.givenName, 2),
    createField('4.', formatCardDate(holder.birthDate, format), 3),
    createField('5.', 'Española', 4),
    createField('6.', '', 5.3),
    createField('7.', 'Dirección General de Tráfico', 6.8),
    createField('8.', `Válido hasta: ${formatCardDate(expiryDate, format)}`, 7.8),
  ];
}

/** The field with an empty value is the signature. */
export function listFrontFields(card: SampleCard): CardField[] {
  switch (card.type) {
    case 'licence':
      return listLicenceFields(card);
    case 'cap':
      return [
        ...listDriverCardFields(card, 'Comunidad de Madrid'),
        createField('9.', card.categories.join(' '), 8),
      ];
    case 'tachograph':
      return listDriverCardFields(card, 'Ministerio de Transportes');
    case 'adr':
      return listAdrFields(card);
  }
}

export function renderEuFlag(countryCode: string): string {
  const stars = renderRepeated(12, (index) => {
    const transform = `translate(134 80) rotate(${index * 30}) translate(0 -39) rotate(${-index * 30})`;
    return `<path d="${STAR_PATH}" transform="${transform}" fill="#FFD21F"/>`;
  });
  return `<rect x="34" y="28" width="200" height="104" rx="8" fill="#143CA0"/>${stars}
    ${renderText(countryCode, 134, 93, { size: 36, color: '#FFFFFF', weight: 'bold', anchor: 'middle' })}`;
}

/** ADR is not an EU agreement, so its certificate carries the country's oval sign. */
function renderCountrySign(): string {
  return `<ellipse cx="134" cy="80" rx="78" ry="46" fill="#FFFFFF" stroke="#1B1B24" stroke-width="4"/>
    ${renderText('E', 134, 100, { size: 56, weight: 'bold', anchor: 'middle' })}`;
}

export function renderHolderPhoto(holder: SamplePerson): string {
  return `<g transform="translate(34 166)">
    <rect width="200" height="260" fill="#F1F3F6"/>
    <g transform="translate(0 10)">${renderPortrait(holder)}</g>
    <rect width="200" height="260" fill="none" stroke="#FFFFFF" stroke-opacity="0.8" stroke-width="2"/></g>`;
}

function renderSignature({ x, y }: CardField): string {
  return `<path d="${SIGNATURE_PATH}" transform="translate(${x + 50} ${y})" fill="none"
    stroke="#22284A" stroke-width="2.4" stroke-linecap="round"/>`;
}

export function renderCardFront(card: SampleCard): string {
  const title = CARD_TITLES[card.type];
  const fields = listFrontFields(card);
  return [
    card.type === 'adr' ? renderCountrySign() : renderEuFlag('E'),
    renderText(title.text, 268, 64, { size: title.size, color: TITLE_COLOR, weight: 'bold' }),
    renderText('REINO DE ESPAÑA', 268, 98, { size: 20, color: TITLE_COLOR }),
    renderHolderPhoto(card.holder),
    ...fields.map(renderCardField),
    ...fields.filter((field) => field.value === '').map(renderSignature),
  ].join('');
}
