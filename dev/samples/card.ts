import { renderCardBack } from './cardBack';
import { CARD_HEIGHT, CARD_WIDTH, renderCardBackground } from './cardBackground';
import { renderCardFront } from './cardFront';
import type { SampleCard } from './sampleData';
import { renderSvg } from './svg';

export type CardSide = 'front' | 'back';

/** Returns an 856 × 540 SVG document whose rounded corners are transparent. */
export function renderCardSvg(card: SampleCard, side: CardSide): string {
  const content = side === 'front' ? renderCardFront(card) : renderCardBack(card);
  return renderSvg(CARD_WIDTH, CARD_HEIGHT, renderCardBackground(card.type) + content);
}
