import {
  addDays,
  DEFAULT_MANDATORY_TYPES,
  type ActiveLinkStatus,
  type MandatoryType,
} from '@vigenta/core';
import { SAMPLE_PERSON, type SamplePerson } from '../samples';
import { TEST_EMAILS } from './testLogins';

export interface SampleDocument {
  type: MandatoryType;
  /** Days from today to the expiry date; negative for an expired document. */
  daysLeft: number;
  /** The default is approved, for a driver whose link is approved. */
  review?: 'unreviewed' | { rejectionReason: string };
}

export interface SampleDriver {
  email: string;
  person: SamplePerson;
  linkStatus: ActiveLinkStatus | 'none';
  /** A document renews the earlier one of the same type. */
  documents: SampleDocument[];
}

const DNI_CHECK_LETTERS = 'TRWAGMYFPDXBNJZSQVHLCKE';
const BLURRED = { rejectionReason: 'La foto está borrosa y no se lee la fecha de caducidad.' };
const CROPPED = { rejectionReason: 'La tarjeta no se ve entera.' };

/** `seed` selects the DNI and the date of birth. */
function createPerson(
  fullName: string,
  hairStyle: SamplePerson['hairStyle'],
  seed: number,
): SamplePerson {
  const [givenName = '', ...surnames] = fullName.split(' ');
  const dniNumber = 20_417_583 + seed * 1_093_717;
  return {
    givenName,
    surnames: surnames.join(' '),
    nationalId: `${dniNumber}${DNI_CHECK_LETTERS[dniNumber % DNI_CHECK_LETTERS.length]}`,
    birthDate: addDays('1968-03-14', (seed * 6_469) % 11_000),
    hairStyle,
  };
}

export const LOGIN_DRIVERS: SampleDriver[] = [
  {
    email: TEST_EMAILS.approvedDriver,
    person: createPerson('Ana Muñoz', 'long', 1),
    linkStatus: 'approved',
    documents: [
      { type: 'licence', daysLeft: 1150 },
      { type: 'cap', daysLeft: -1781 },
      { type: 'cap', daysLeft: 45 },
      { type: 'tachograph', daysLeft: 610 },
      { type: 'adr', daysLeft: 1420, review: 'unreviewed' },
      { type: 'insurance', daysLeft: 12 },
    ],
  },
  {
    email: TEST_EMAILS.nonCompliantDriver,
    person: { ...createPerson('Ionuț Popescu', 'beard', 2), nationalId: 'X1234567L' },
    linkStatus: 'approved',
    documents: [
      { type: 'licence', daysLeft: 830 },
      { type: 'cap', daysLeft: -9 },
      { type: 'tachograph', daysLeft: 400, review: BLURRED },
    ],
  },
  {
    email: TEST_EMAILS.selfEmployedDriver,
    person: createPerson('Manuel Ferreiro Souto', 'short', 3),
    linkStatus: 'none',
    documents: [
      { type: 'licence', daysLeft: 960 },
      { type: 'cap', daysLeft: 540 },
      { type: 'tachograph', daysLeft: 1310 },
      { type: 'insurance', daysLeft: 200 },
      { type: 'medical', daysLeft: 150 },
    ],
  },
  { email: TEST_EMAILS.newDriver, person: SAMPLE_PERSON, linkStatus: 'none', documents: [] },
];

/** One for each column of `FLEET_NAMES`. */
const FLEET_HAIR_STYLES = ['long', 'short', 'beard', 'short', 'beard'] as const;

const FLEET_NAMES = `
  Lucía Navarro Gil, José García Romero, Andrés Peña Molina, Youssef El Amrani, Michał Kowalski,
  Rocío Jiménez Vega, Iñaki Etxeberria Goñi, João Ferreira Costa, Francisco Martín Cano, Jordi Puig Ferrer,
  Nuria Ibáñez Soler, Georgi Dimitrov, Raúl Sánchez Prieto, Sergio Domínguez Rey, Vasile Munteanu,
  Elena Castaño Mora, Óscar Rubio Marín, Antonio López Heredia, Wilson Quishpe Andrade, Javier Ortiz Luna,
  Pilar Herrero Sanz, Rubén Calvo Nieto, Oleksandr Bondarenko, Miguel Serrano Díaz, Álvaro Núñez Crespo,
  Irene Vidal Campos, Tomás Aguilar Bravo, Mamadou Diallo, Daniel Ramos Pastor, Víctor Lozano Arias,
  Sonia Méndez Rivas, Pedro Gallego Moya, Adrián Santos Vera, Emilio Cortés Roldán, Xoán Castro Varela,
  Beatriz Román Soto, Hugo Benítez Parra, Ramón Fuentes Carmona`
  .split(',')
  .map((name) => name.trim());

/** How the first fleet drivers differ from an approved driver with three valid, approved cards. */
const FLEET_DEVIATIONS: {
  isPending?: true;
  missingTypes?: MandatoryType[];
  document?: SampleDocument;
}[] = [
  { isPending: true },
  { isPending: true, missingTypes: ['cap', 'tachograph'] },
  { isPending: true, missingTypes: ['licence', 'cap', 'tachograph'] },
  { missingTypes: ['tachograph'] },
  { document: { type: 'licence', daysLeft: -3 } },
  { document: { type: 'cap', daysLeft: 720, review: CROPPED } },
  { document: { type: 'tachograph', daysLeft: 6 } },
  { document: { type: 'cap', daysLeft: 19 } },
  { document: { type: 'licence', daysLeft: 27 } },
  { document: { type: 'tachograph', daysLeft: 52 } },
  { document: { type: 'cap', daysLeft: 1810, review: 'unreviewed' } },
  { document: { type: 'medical', daysLeft: 340, review: 'unreviewed' } },
  { document: { type: 'adr', daysLeft: 38 } },
  { document: { type: 'adr', daysLeft: 905 } },
];

export const FLEET_DRIVERS = FLEET_NAMES.map((fullName, index): SampleDriver => {
  const { isPending, missingTypes = [], document } = FLEET_DEVIATIONS[index] ?? {};
  const validCards = DEFAULT_MANDATORY_TYPES.filter(
    (type) => type !== document?.type && !missingTypes.includes(type),
  ).map((type, typeIndex) => ({ type, daysLeft: 120 + ((index * 211 + typeIndex * 467) % 1500) }));
  const hairStyle = FLEET_HAIR_STYLES[index % FLEET_HAIR_STYLES.length] ?? 'short';
  return {
    email: `driver${index + 1}@example.com`,
    person: createPerson(fullName, hairStyle, LOGIN_DRIVERS.length + index),
    linkStatus: isPending ? 'pending' : 'approved',
    documents: document ? [...validCards, document] : validCards,
  };
});
