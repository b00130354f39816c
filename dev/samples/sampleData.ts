import { addMonths, type CardType, type IsoDate, type LicenceCategory } from '@vigenta/core';

export interface SamplePerson {
  givenName: string;
  surnames: string;
  /** A DNI or NIE. Its digits also select the portrait's colours. */
  nationalId: string;
  birthDate: IsoDate;
  hairStyle: 'short' | 'beard' | 'long';
}

export interface SampleCard {
  type: CardType;
  holder: SamplePerson;
  number: string;
  /** An ADR certificate does not print it. */
  issueDate: IsoDate;
  /** On a licence, the expiry of the C and D rows. */
  expiryDate: IsoDate;
  categories: readonly LicenceCategory[];
  /** Licence only: field 4b and the A and B rows, when later than `expiryDate`. */
  frontExpiryDate?: IsoDate;
  /** Licence only: prints code 95 in column 12 of the C and D rows. */
  code95ExpiryDate?: IsoDate;
}

export const SAMPLE_PERSON: SamplePerson = {
  givenName: 'Carmen',
  surnames: 'Ruiz Ortega',
  nationalId: '12345678Z',
  birthDate: '1984-06-12',
  hairStyle: 'long',
};

const VALIDITY_MONTHS = 60;

const DEFAULT_CATEGORIES: Record<CardType, LicenceCategory[]> = {
  licence: ['B', 'C', 'CE'],
  cap: ['C', 'CE'],
  tachograph: [],
  adr: [],
};

function createCardNumber(type: CardType, nationalId: string): string {
  if (type === 'cap') return `E86${nationalId.slice(1, 8)}`;
  if (type === 'tachograph') return `E${nationalId}000001`;
  return nationalId;
}

/** By default the card is issued five years before `expiryDate`, to `SAMPLE_PERSON`. */
export function createSampleCard(
  fields: Pick<SampleCard, 'type' | 'expiryDate'> & Partial<SampleCard>,
): SampleCard {
  const {
    type,
    expiryDate,
    holder = SAMPLE_PERSON,
    number = createCardNumber(type, holder.nationalId),
    issueDate = addMonths(expiryDate, -VALIDITY_MONTHS),
    categories = DEFAULT_CATEGORIES[type],
  } = fields;
  return { ...fields, holder, number, issueDate, categories };
}
