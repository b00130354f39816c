import type { CardType } from '@vigenta/core';
import { renderRepeated, renderText } from './svg';

/** An ID-1 card, in tenths of a millimetre. */
export const CARD_WIDTH = 856;
export const CARD_HEIGHT = 540;

export const TITLE_COLOR = '#173A8F';

const CARD_COLORS: Record<CardType, { edge: string; center: string; pattern: string }> = {
  licence: { edge: '#F2BFCD', center: '#FBE4E6', pattern: '#C9668A' },
  cap: { edge: '#BBD6EF', center: '#E4F1F7', pattern: '#5187BF' },
  tachograph: { edge: '#DAEADF', center: '#FAFCF8', pattern: '#5E9C7F' },
  adr: { edge: '#F3E6CD', center: '#FFFCF4', pattern: '#CF9648' },
};

/** Renders the tinted card with its guilloche pattern and specimen mark. */
export function renderCardBackground(type: CardType): string {
  const { edge, center, pattern } = CARD_COLORS[type];
  const waves = renderRepeated(48, (index) => {
    const start = `M${-170 + index * 3} ${index * 13 - 40}`;
    return `<path d="${start}q65-36 130 0${'t130 0'.repeat(8)}"/>`;
  });
  const rosette = renderRepeated(
    30,
    (index) => `<ellipse rx="150" ry="58" transform="translate(680 340) rotate(${index * 6})"/>`,
  );
  const outline = `width="${CARD_WIDTH}" height="${CARD_HEIGHT}" rx="32"`;
  return `<defs>
      <linearGradient id="tint-${type}" x2="1" y2="0.6">
        <stop stop-color="${edge}"/><stop offset="0.5" stop-color="${center}"/>
        <stop offset="1" stop-color="${edge}"/>
      </linearGradient>
      <clipPath id="card-outline"><rect ${outline}/></clipPath>
    </defs>
    <rect ${outline} fill="url(#tint-${type})"/>
    <g clip-path="url(#card-outline)" fill="none" stroke="${pattern}" stroke-opacity="0.2">
      ${waves}${rosette}<rect ${outline} stroke-width="4"/>
    </g>
    ${renderText('SPECIMEN', 822, 524, { size: 13, color: pattern, weight: 'bold', anchor: 'end' })}`;
}
