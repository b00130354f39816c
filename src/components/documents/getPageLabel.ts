import { isCardType, type DocumentType } from '@vigenta/core';
import type { TFunction } from 'i18next';

/** A card's first two pages are its front and back. Every other page has no side. */
export function getPageSide(type: DocumentType, pageIndex: number): 'front' | 'back' | 'page' {
  if (!isCardType(type) || pageIndex > 1) return 'page';
  return pageIndex === 0 ? 'front' : 'back';
}

export function getPageLabel(t: TFunction, type: DocumentType, pageIndex: number): string {
  return t(`pages.${getPageSide(type, pageIndex)}`, { number: pageIndex + 1 });
}
