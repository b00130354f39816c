import { sessionSchema } from '@vigenta/core';
import axios from 'axios';
import type { Keystore } from '../../device/storage';
import type { Network } from '../../device/system';
import type { Backend } from '../backend';
import { createAccountsApi } from './accountsApi';
import { addAuthInterceptors } from './authInterceptors';
import {
  createCompanyLinkApi,
  createNotificationsApi,
  createReadingApi,
  createRecordsApi,
  type CreateFilePart,
} from './driverApis';
import { createHttpClient } from './httpClient';
import { createReviewApi } from './reviewApi';
import { createSessionStore } from './sessionStore';

interface HttpBackendOptions {
  baseUrl: string;
  keystore: Keystore;
  network: Network;
  createFilePart: CreateFilePart;
}

export function createHttpBackend({
  baseUrl,
  keystore,
  network,
  createFilePart,
}: HttpBackendOptions): Backend {
  const instance = axios.create({ baseURL: baseUrl });
  const sessionStore = createSessionStore(keystore);
  const client = createHttpClient(instance, sessionStore, network);
  addAuthInterceptors(instance, sessionStore, (refreshToken) =>
    client.requestJson(sessionSchema, {
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
      isPublic: true,
    }),
  );

  return {
    accounts: createAccountsApi(client, sessionStore),
    records: createRecordsApi(client, createFilePart),
    reading: createReadingApi(client, createFilePart),
    notifications: createNotificationsApi(client),
    companyLink: createCompanyLinkApi(client),
    review: createReviewApi(client),
  };
}
