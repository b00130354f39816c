import { addMonths, type CardType, type IsoDate } from '@vigenta/core';
import {
  CARD_HEIGHT,
  CARD_WIDTH,
  createSampleCard,
  renderCardSvg,
  type SampleCard,
} from '../../samples';

export const SCENE_SIZE = { width: 1800, height: 2400 };
const CARD_SCALE = 1.76;

/** The card that the sample camera shows. */
export function getCameraSampleCard(type: CardType, today: IsoDate): SampleCard {
  return createSampleCard({ type, expiryDate: addMonths(today, 38) });
}

/** Draws the card on a table, slightly rotated, as the camera sees it. */
export function renderCardScene(card: SampleCard, side: 'front' | 'back'): string {
  const { width, height } = SCENE_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="table"><stop stop-color="#7a6a57"/><stop offset="1" stop-color="#463c33"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#table)"/>
    <g transform="translate(${width / 2} ${height / 2}) rotate(-1) scale(${CARD_SCALE}) translate(${-CARD_WIDTH / 2} ${-CARD_HEIGHT / 2})">
      ${renderCardSvg(card, side)}
    </g>
  </svg>`;
}
