import { randomBytes, randomUUID } from 'node:crypto';
import {
  addDays,
  type ActiveLinkStatus,
  type AddDocumentRequest,
  type DocumentRecord,
  type MandatoryType,
  type Profile,
  type User,
} from '@vigenta/core';
import { SAMPLE_PERSON } from '../../dev/samples';
import { renderDocument, renderSelfie } from '../../dev/seed/samplePages';
import { createSampleProfile } from '../../dev/seed/seedDriver';
import { storeBytes } from '../../dev/seed/storeBytes';
import { UserEntity } from '../../server/src/modules/accounts/entities';
import { hashPassword } from '../../server/src/modules/accounts/passwords';
import { authenticateCaller, createSession } from '../../server/src/modules/accounts/sessions';
import { createUser } from '../../server/src/modules/accounts/users';
import * as administration from '../../server/src/modules/companies/administration';
import { updateCompany } from '../../server/src/modules/companies/companySettings';
import { requestLink } from '../../server/src/modules/companies/driverLink';
import { CompanyLinkEntity } from '../../server/src/modules/companies/entities';
import { addDocument } from '../../server/src/modules/documents/service';
import { getUserToday } from '../../server/src/modules/notifications/prefs';
import { saveProfile } from '../../server/src/modules/profiles/service';
import { HOUR_MS } from '../../server/src/platform/clock';
import { sendRequest } from './httpClient';
import type { TestServer } from './testServer';

type Server = Pick<TestServer, 'url' | 'context'>;
export type TestUser = Awaited<ReturnType<typeof signInUser>>;
export type TestCompany = Awaited<ReturnType<typeof createCompany>>;

const PASSWORD = 'correct horse battery';
let passwordHash: Promise<string> | undefined;
let selfie: Promise<Buffer> | undefined;

export function createEmail(prefix = 'driver') {
  return `${prefix}-${randomBytes(4).toString('hex')}@example.com`;
}

/** Starts a new session, as on another phone. */
export async function signInUser(server: Server, user: User) {
  const { context } = server;
  const { manager } = context.database;
  passwordHash ??= hashPassword(PASSWORD);
  await manager.update(UserEntity, { id: user.id }, { passwordHash: await passwordHash });
  const session = await createSession(context, manager, user);
  const caller = await authenticateCaller(context, session.accessToken);

  /** Returns a token of the same session that is valid now, wherever the test has set the clock. */
  const getAccessToken = () => context.tokenSigner.sign('access', { ...caller }, HOUR_MS);
  const request = async (route: string, body?: unknown) =>
    sendRequest(server.url, route, body, await getAccessToken());
  return { ...user, password: PASSWORD, session, getAccessToken, request };
}

/** Creates a signed-in driver with a password. `profile: null` leaves the profile unsaved. */
export async function createDriver(
  server: Server,
  options: { email?: string; profile?: Partial<Profile> | null } = {},
) {
  const { context } = server;
  const { email = createEmail(), profile } = options;
  const user = await createUser(context.database.manager, {
    email,
    role: 'driver',
    createdAt: context.clock.now(),
  });
  if (profile !== null) {
    const defaults = createSampleProfile({ person: SAMPLE_PERSON, email, linkStatus: 'none' });
    await saveProfile(context, user.id, { ...defaults, ...profile });
  }
  return signInUser(server, user);
}

/** Creates a company with a signed-in reviewer who has a password. */
export async function createCompany(
  server: Server,
  {
    name = 'Transportes Alba',
    mandatoryTypes,
  }: { name?: string; mandatoryTypes?: MandatoryType[] } = {},
) {
  const { context } = server;
  const { manager } = context.database;
  const taxId = `B${randomBytes(4).toString('hex').toUpperCase()}`;
  let company = await administration.createCompany(manager, { name, taxId });
  const user = await administration.addReviewer(manager, {
    taxId,
    email: createEmail('reviewer'),
    createdAt: context.clock.now(),
  });
  if (mandatoryTypes) company = await updateCompany(context, user.id, { mandatoryTypes });
  return { ...company, reviewer: await signInUser(server, user) };
}

/** Links the driver without leaving a notice. */
export async function linkDriver(
  { context }: Server,
  driver: { id: string },
  { inviteCode }: { inviteCode: string },
  status: ActiveLinkStatus = 'approved',
) {
  selfie ??= renderSelfie(SAMPLE_PERSON);
  const selfieFileId = await storeBytes(context, driver.id, await selfie);
  await requestLink(context, driver.id, { inviteCode, selfieFileId });
  if (status === 'approved') {
    const decision = { status, decidedAt: context.clock.now() };
    await context.database.manager.update(CompanyLinkEntity, { driverId: driver.id }, decision);
  }
  return { selfieFileId };
}

interface DocumentOptions extends Partial<Omit<AddDocumentRequest, 'fileIds'>> {
  /** Sets `expiryDate` relative to the driver's today. */
  daysLeft?: number;
  /** The default is a generated front and back for a card, and otherwise a generated PDF. */
  pages?: Uint8Array[];
}

/** Creates a document with its files; by default a licence that expires in 300 days. */
export async function createDocument(
  { context }: Server,
  driver: { id: string },
  { type = 'licence', daysLeft = 300, pages, ...fields }: DocumentOptions = {},
): Promise<DocumentRecord> {
  const expiryDate = fields.expiryDate ?? addDays(await getUserToday(context, driver.id), daysLeft);
  const sample = await renderDocument(
    { type: type === 'other' ? 'medical' : type, holder: SAMPLE_PERSON, expiryDate },
    pages ? [] : ['front', 'back'],
  );
  const fileIds = await Promise.all(
    (pages ?? sample.pages).map((page) => storeBytes(context, driver.id, page)),
  );
  return addDocument(context, driver.id, {
    ...sample.fields,
    id: randomUUID(),
    type,
    fileIds,
    ...fields,
  });
}
