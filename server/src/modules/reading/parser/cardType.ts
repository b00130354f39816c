import type { CardType } from '@vigenta/core';
import type { TextLine } from '../textLine';

const LICENCE_TITLES = [
  'PERMISO DE CONDUCCION',
  'DRIVING LICEN',
  'FUHRERSCHEIN',
  'PERMIS DE CONDUIRE',
  'PERMIS DE CONDUCERE',
  'CARTA DE CONDUCAO',
  'PATENTE DI GUIDA',
  'PRAWO JAZDY',
  'RIJBEWIJS',
  'RIDICSKY PRUKAZ',
  'VODICSKY PREUKAZ',
  'VAIRUOTOJO PAZYMEJIMAS',
  'VEZETOI ENGEDELY',
  'KORKORT',
];

const TACHOGRAPH_TITLES = [
  'TARJETA DEL CONDUCTOR',
  'TARJETA DE CONDUCTOR',
  'TACOGRAFO',
  'DRIVER CARD',
  'FAHRERKARTE',
  'CARTE DE CONDUCTEUR',
  'CARTAO DE CONDUTOR',
  'CARTA DEL CONDUCENTE',
  'CARTELA CONDUCATORULUI',
  'KARTA KIEROWCY',
  'BESTUURDERSKAART',
];

/** In order of precedence: the other cards also name the licence, in the legend of field 5a. */
const TITLES_BY_TYPE: [CardType, string[]][] = [
  [
    'cap',
    [
      'CUALIFICACION',
      'APTITUD PROFESIONAL',
      'QUALIFI',
      'KWALIFI',
      'KVALIFI',
      'PREGATIRE PROFESIONALA',
    ],
  ],
  ['tachograph', TACHOGRAPH_TITLES],
  ['licence', LICENCE_TITLES],
];

const ADR_TITLE_PATTERN = /\bADR\b|ADR\W*CERTIF|FORMACION ?DEL ?CONDUCTOR/;
/** Only a licence has a field 5 directly after 4b. The other cards have 4c, 5a and 5b. */
const LICENCE_FIELDS_PATTERN = /\b4B\..*\n5\. ?[A-Z\d]{6}/;

/** Recognition often drops spaces, so titles are compared without them. */
function keepLetters(text: string): string {
  return text.replace(/[^A-Z]/g, '');
}

export function detectCardType(lines: TextLine[]): CardType | undefined {
  const pageText = lines.map((line) => line.text).join('\n');
  if (ADR_TITLE_PATTERN.test(pageText)) return 'adr';
  const letters = keepLetters(pageText);
  for (const [type, titles] of TITLES_BY_TYPE) {
    if (titles.some((title) => letters.includes(keepLetters(title)))) return type;
  }
  return LICENCE_FIELDS_PATTERN.test(pageText) ? 'licence' : undefined;
}

/** True for a front with the EU's date labels, which is readable without its title. */
export function hasNumberedDateField(lines: TextLine[]): boolean {
  return lines.some(({ text }) => /(\b4 ?[AB]|\b8\W*VALID[A-Z ]*)\W*\d\d/.test(text));
}
