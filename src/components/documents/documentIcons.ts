import type { DocumentType } from '@vigenta/core';
import type { IconName } from '../Icon';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  licence: 'card-outline',
  cap: 'school-outline',
  tachograph: 'speedometer-outline',
  adr: 'flame-outline',
  insurance: 'umbrella-outline',
  medical: 'medkit-outline',
  other: 'document-text-outline',
};
