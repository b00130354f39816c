import { renderCardBackground, TITLE_COLOR } from './cardBackground';
import { renderEuFlag, renderHolderPhoto } from './cardFront';
import { formatCardDate } from './cardText';
import { getPortraitPalette, renderPortrait } from './portrait';
import type { SamplePerson } from './sampleData';
import { renderRepeated, renderSvg, renderText } from './svg';

const SELFIE_WIDTH = 900;
const SELFIE_HEIGHT = 1200;

function renderIdentityCard(person: SamplePerson): string {
  const fields = Object.entries({
    DNI: person.nationalId,
    APELLIDOS: person.surnames,
    NOMBRE: person.givenName,
    NACIMIENTO: formatCardDate(person.birthDate, 'DD MM YYYY'),
  }).map(
    ([label, value], index) =>
      renderText(label, 268, 180 + index * 82, { size: 19, color: TITLE_COLOR }) +
      renderText(value.toUpperCase(), 268, 218 + index * 82, { size: 36, weight: 'bold' }),
  );
  return [
    renderCardBackground('cap'),
    renderEuFlag('ES'),
    renderText('REINO DE ESPAÑA', 268, 68, { size: 38, color: TITLE_COLOR, weight: 'bold' }),
    renderText('DOCUMENTO NACIONAL DE IDENTIDAD', 268, 106, { size: 24, color: TITLE_COLOR }),
    renderHolderPhoto(person),
    ...fields,
  ].join('');
}

/** Returns a 900 × 1200 SVG document of `person` holding an identity card. */
export function renderSelfieSvg(person: SamplePerson): string {
  const { skin, shadow, shirt } = getPortraitPalette(person);
  const fingers = renderRepeated(
    4,
    (index) =>
      `<rect x="400" y="${96 + index * 50}" width="${130 + index * 8}" height="52" rx="26"/>`,
  );
  const content = `<defs>
      <linearGradient id="wall" x2="0" y2="1">
        <stop stop-color="#DCE6EF"/><stop offset="1" stop-color="#A9B9CA"/>
      </linearGradient>
    </defs>
    <rect width="${SELFIE_WIDTH}" height="${SELFIE_HEIGHT}" fill="url(#wall)"/>
    <rect x="30" y="1088" width="840" height="112" fill="${shirt}"/>
    <g transform="translate(30 40) scale(4.2)">${renderPortrait(person)}</g>
    <g transform="translate(250 840) rotate(-4)">
      <g fill="${skin}" stroke="${shadow}" stroke-width="3">
        ${fingers}<path d="M380 280H552C556 340 540 380 548 440H386C384 390 350 340 380 280Z"/>
      </g>
      <rect x="4" y="8" width="480" height="302" rx="18" fill-opacity="0.2"/>
      <g transform="scale(0.56)">${renderIdentityCard(person)}</g>
      <path d="M470 350L428 248" stroke="${skin}" stroke-width="58" stroke-linecap="round"/>
    </g>`;
  return renderSvg(SELFIE_WIDTH, SELFIE_HEIGHT, content);
}
