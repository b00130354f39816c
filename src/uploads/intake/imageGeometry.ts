import { isCardType, type DocumentType } from '@vigenta/core';
import type { Rect, Size } from '../../device/images';

/** ISO/IEC 7810 ID-1. */
export const CARD_ASPECT_RATIO = 85.6 / 53.98;
const A4_ASPECT_RATIO = 210 / 297;

const GUIDE_FRAME_FRACTION = 0.88;
/** Kept on each side of the guide, as a fraction of its longer edge, for a card held off center. */
const CROP_MARGIN_FRACTION = 0.05;

export function getGuideAspectRatio(type: DocumentType): number {
  return isCardType(type) ? CARD_ASPECT_RATIO : A4_ASPECT_RATIO;
}

/** Returns the largest size with `aspectRatio` that fits in `bounds`. */
export function fitAspectRatio(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

function centerInFrame(size: Size, frame: Size): Rect {
  const width = Math.floor(Math.min(size.width, frame.width));
  const height = Math.floor(Math.min(size.height, frame.height));
  return {
    x: Math.floor((frame.width - width) / 2),
    y: Math.floor((frame.height - height) / 2),
    width,
    height,
  };
}

/** `frame` is the preview or the photo; the guide covers the same part of both. */
export function getGuideRect(frame: Size, guideAspectRatio: number): Rect {
  const bounds = {
    width: frame.width * GUIDE_FRAME_FRACTION,
    height: frame.height * GUIDE_FRAME_FRACTION,
  };
  return centerInFrame(fitAspectRatio(guideAspectRatio, bounds), frame);
}

export function getCropRect(photo: Size, guideAspectRatio: number): Rect {
  const guide = getGuideRect(photo, guideAspectRatio);
  const margin = Math.max(guide.width, guide.height) * CROP_MARGIN_FRACTION;
  return centerInFrame(
    { width: guide.width + 2 * margin, height: guide.height + 2 * margin },
    photo,
  );
}

/** Scales down to `maxLongEdge`, and never up. */
export function limitLongEdge({ width, height }: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
