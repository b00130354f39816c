// Browser-safe exports. `certificatePdf.ts` is imported directly, to keep pdf-lib out of the preview.
export { renderCardSvg, type CardSide } from './card';
export { CARD_HEIGHT, CARD_WIDTH } from './cardBackground';
export { createSampleCard, SAMPLE_PERSON, type SampleCard, type SamplePerson } from './sampleData';
export { renderSelfieSvg } from './selfie';
