import { randomUUID } from 'node:crypto';
import {
  addDays,
  type DocumentType,
  type IsoDate,
  type Profile,
  type ReviewRequest,
} from '@vigenta/core';
import { createUser } from '../../server/src/modules/accounts/users';
import { requestLink } from '../../server/src/modules/companies/driverLink';
import { addDocument } from '../../server/src/modules/documents/service';
import { reviewDocument, reviewLink } from '../../server/src/modules/fleet/decisions';
import { saveProfile } from '../../server/src/modules/profiles/service';
import { addMilliseconds, DAY_MS } from '../../server/src/platform/clock';
import type { Context } from '../../server/src/platform/context';
import type { CardSide } from '../samples';
import type { SampleDocument, SampleDriver } from './sampleDrivers';
import { renderDocument, renderSelfie } from './samplePages';
import { storeBytes } from './storeBytes';
import { SAMPLE_INVITE_CODE } from './testLogins';

const DECIDED_AGE_DAYS = 21;
const UNDECIDED_AGE_DAYS = 2;

interface SeedOptions {
  reviewerId: string;
  today: IsoDate;
  cardSides: CardSide[];
}

/** Past events carry past timestamps and leave no notices. */
function backdateContext(context: Context, ageDays: number): Context {
  return {
    ...context,
    clock: { now: () => addMilliseconds(context.clock.now(), -ageDays * DAY_MS) },
    pushSender: { ...context.pushSender, send: async () => {} },
  };
}

export function createSampleProfile({
  person,
  email,
  linkStatus,
}: Omit<SampleDriver, 'documents'>): Profile {
  return {
    fullName: `${person.givenName} ${person.surnames}`,
    nationalId: person.nationalId,
    birthDate: person.birthDate,
    taxId: person.nationalId,
    taxAddress: `Calle Mayor ${Number(person.nationalId.slice(6, 8)) + 1}, 50001 Zaragoza`,
    phone: `+3460${person.nationalId.slice(1, 8)}`,
    contactEmail: email,
    employment: linkStatus === 'none' ? 'self_employed' : 'fleet',
  };
}

async function seedLink(
  context: Context,
  driverId: string,
  driver: SampleDriver,
  reviewerId: string,
): Promise<void> {
  const isApproved = driver.linkStatus === 'approved';
  const selfieFileId = await storeBytes(context, driverId, await renderSelfie(driver.person));
  const pastContext = backdateContext(context, isApproved ? DECIDED_AGE_DAYS : UNDECIDED_AGE_DAYS);
  await requestLink(pastContext, driverId, { inviteCode: SAMPLE_INVITE_CODE, selfieFileId });
  if (isApproved) {
    await reviewLink(pastContext, reviewerId, driverId, {
      decision: 'approved',
      reason: null,
      revision: 1,
    });
  }
}

function toReviewRequest({ review }: SampleDocument): ReviewRequest | null {
  if (review === 'unreviewed') return null;
  return review
    ? { decision: 'rejected', reason: review.rejectionReason, revision: 1 }
    : { decision: 'approved', reason: null, revision: 1 };
}

async function seedDocuments(
  context: Context,
  driverId: string,
  driver: SampleDriver,
  { reviewerId, today, cardSides }: SeedOptions,
): Promise<void> {
  const currentIdByType = new Map<DocumentType, string>();
  for (const document of driver.documents) {
    const { type, daysLeft } = document;
    const expiryDate = addDays(today, daysLeft);
    const { fields, pages } = await renderDocument(
      { type, expiryDate, holder: driver.person },
      cardSides,
    );
    const fileIds = await Promise.all(pages.map((page) => storeBytes(context, driverId, page)));
    const review = driver.linkStatus === 'approved' ? toReviewRequest(document) : null;
    const pastContext = backdateContext(context, review ? DECIDED_AGE_DAYS : UNDECIDED_AGE_DAYS);

    const id = randomUUID();
    await addDocument(pastContext, driverId, {
      ...fields,
      id,
      fileIds,
      replacesId: currentIdByType.get(type),
    });
    if (review) await reviewDocument(pastContext, reviewerId, id, review);
    currentIdByType.set(type, id);
  }
}

export async function seedDriver(
  context: Context,
  driver: SampleDriver,
  options: SeedOptions,
): Promise<void> {
  const { id } = await createUser(context.database.manager, {
    email: driver.email,
    role: 'driver',
    createdAt: context.clock.now(),
  });
  await saveProfile(context, id, createSampleProfile(driver));
  if (driver.linkStatus !== 'none') await seedLink(context, id, driver, options.reviewerId);
  await seedDocuments(context, id, driver, options);
}
