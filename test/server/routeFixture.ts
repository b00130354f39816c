import { DEFAULT_NOTIFICATION_PREFS } from '@vigenta/core';
import type { Route } from '../../server/src/platform/http/route';
import {
  createCompany,
  createDocument,
  createDriver,
  createFileForm,
  createImage,
  linkDriver,
  listNotices,
  postDocumentReview,
  prepareDocumentRequest,
  registerDevice,
  uploadFile,
  type TestServer,
  type TestUser,
} from '../support';

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;

export function getRouteName({ method, path }: Route) {
  return `${method.toUpperCase()} ${path}`;
}

/** An approved driver with a reviewed PDF document and a notice, and a valid request for each route. */
export async function createRouteFixture(server: TestServer) {
  const owner = await createDriver(server);
  const company = await createCompany(server);
  const { selfieFileId } = await linkDriver(server, owner, company);
  const document = await createDocument(server, owner, { type: 'insurance' });
  await registerDevice(owner);
  await postDocumentReview(company.reviewer, document);
  const [notice] = await listNotices(owner);

  const idsByCollection = {
    files: document.files[0].id,
    documents: document.id,
    drivers: owner.id,
    notices: notice.id,
  };
  const {
    email,
    password,
    session: { refreshToken },
  } = owner;
  const { inviteCode } = company;
  const review = { decision: 'rejected', reason: 'Blurred', revision: 1 };
  const createImageForm = async () => createFileForm(await createImage().jpeg().toBuffer());

  const bodyFactories: Record<string, (driver: TestUser) => object> = {
    'POST /auth/sign-up': () => ({ email, password, language: 'en' }),
    'POST /auth/otp/request': () => ({ email, language: 'en' }),
    'POST /auth/password-reset': () => ({ email, language: 'en' }),
    'POST /auth/otp/verify': () => ({ email, password, code: '000000' }),
    'POST /auth/sign-in': () => ({ email, password }),
    'POST /auth/refresh': () => ({ refreshToken }),
    'POST /auth/sign-out': () => ({ refreshToken }),
    'PUT /profile': async () => (await owner.request('GET /profile')).body,
    'POST /files': createImageForm,
    'POST /readings': async () => {
      const form = await createImageForm();
      form.append('type', 'licence');
      return form;
    },
    'POST /documents': (driver) =>
      prepareDocumentRequest(driver, {
        issueDate: null,
        categories: [],
        notes: null,
        replacesId: null,
      }),
    'PUT /documents/:id': async () => ({
      ...(await prepareDocumentRequest(owner, { fileIds: [document.files[0].id] })),
      revision: 1,
    }),
    'PUT /notification-prefs': () => DEFAULT_NOTIFICATION_PREFS,
    'POST /devices': () => ({ pushToken: 'token', platform: 'ios' }),
    'POST /company-link/preview': () => ({ inviteCode }),
    'POST /company-link': async (driver) => ({
      inviteCode,
      selfieFileId: driver === owner ? selfieFileId : await uploadFile(driver),
    }),
    'PUT /company': () => ({ mandatoryTypes: ['adr'] }),
    'POST /company/drivers/:id/review': () => review,
    'POST /documents/:id/review': () => review,
  };

  return {
    owner,
    company,
    selfieFileId,
    /** Fills the path parameters with the owner's resources. */
    resolveRoute: (routeName: string) =>
      routeName
        .replace(
          /(\w+)\/:id/,
          (_match, collection) => `${collection}/${idsByCollection[collection]}`,
        )
        .replace(':page', '1'),
    /** Files that the body names are uploaded as `driver`. */
    createBody: async (routeName: string, driver = owner) => bodyFactories[routeName]?.(driver),
  };
}
