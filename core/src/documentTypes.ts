export const DOCUMENT_TYPES = [
  'licence',
  'cap',
  'tachograph',
  'adr',
  'insurance',
  'medical',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/** The types that a company can require. */
export type MandatoryType = Exclude<DocumentType, 'other'>;
export const MANDATORY_TYPE_OPTIONS = DOCUMENT_TYPES.filter((type) => type !== 'other');
export const DEFAULT_MANDATORY_TYPES: readonly MandatoryType[] = ['licence', 'cap', 'tachograph'];

export const LICENCE_CATEGORIES = [
  'AM',
  'A1',
  'A2',
  'A',
  'B1',
  'B',
  'BE',
  'C1',
  'C1E',
  'C',
  'CE',
  'D1',
  'D1E',
  'D',
  'DE',
] as const;
export type LicenceCategory = (typeof LICENCE_CATEGORIES)[number];

/** The types issued as a two-sided ID-1 card. A driver normally holds one of each. */
export const CARD_TYPES = ['licence', 'cap', 'tachograph', 'adr'] as const;
export type CardType = (typeof CARD_TYPES)[number];

export function isCardType(type: DocumentType): type is CardType {
  return CARD_TYPES.some((cardType) => cardType === type);
}

export function requiresExpiryDate(type: DocumentType): boolean {
  return type !== 'other';
}

export function hasCategories(type: DocumentType): boolean {
  return type === 'licence' || type === 'cap';
}
