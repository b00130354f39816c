import {
  companyLinkSchema,
  companySummarySchema,
  documentListSchema,
  documentSchema,
  noticeListSchema,
  notificationPrefsSchema,
  pageReadingSchema,
  profileSchema,
  uploadedFileSchema,
} from '@vigenta/core';
import type {
  CompanyLinkApi,
  NotificationsApi,
  ReadingApi,
  RecordsApi,
  StoredFile,
} from '../backend';
import type { HttpClient } from './httpClient';
import { toApiError } from './toApiError';

/** Resolves to what the runtime's `FormData` takes: `{ uri, type, name }` on a phone, or a `File`. */
export type CreateFilePart = (file: StoredFile) => Promise<unknown>;

function buildFormData(filePart: unknown, textFields: Record<string, string> = {}): FormData {
  const formData = new FormData();
  Object.entries(textFields).forEach(([name, value]) => formData.append(name, value));
  formData.append('file', filePart as Blob);
  return formData;
}

export function createRecordsApi(client: HttpClient, createFilePart: CreateFilePart): RecordsApi {
  return {
    async getProfile() {
      try {
        return await client.requestJson(profileSchema, { method: 'GET', url: '/profile' });
      } catch (error) {
        if (toApiError(error).code === 'not_found') return null;
        throw error;
      }
    },
    saveProfile: (data) =>
      client.requestJson(profileSchema, { method: 'PUT', url: '/profile', data }),
    uploadFile: (file, options) =>
      client.requestJson(uploadedFileSchema, {
        method: 'POST',
        url: '/files',
        createFormData: async () => buildFormData(await createFilePart(file)),
        ...options,
      }),
    async downloadFile(fileId, options) {
      const { bytes } = await client.requestFile(`/files/${fileId}`, options);
      return bytes;
    },
    async listDocuments() {
      const list = await client.requestJson(documentListSchema, {
        method: 'GET',
        url: '/documents',
      });
      return list.documents;
    },
    addDocument: (data) =>
      client.requestJson(documentSchema, { method: 'POST', url: '/documents', data }),
    editDocument: (documentId, data) =>
      client.requestJson(documentSchema, { method: 'PUT', url: `/documents/${documentId}`, data }),
    deleteDocument: (documentId, scope) =>
      client.requestEmpty({ method: 'DELETE', url: `/documents/${documentId}`, params: { scope } }),
  };
}

export function createReadingApi(client: HttpClient, createFilePart: CreateFilePart): ReadingApi {
  return {
    readPage: (type, file, options) =>
      client.requestJson(pageReadingSchema, {
        method: 'POST',
        url: '/readings',
        createFormData: async () => buildFormData(await createFilePart(file), { type }),
        ...options,
      }),
  };
}

export function createNotificationsApi(client: HttpClient): NotificationsApi {
  const prefsUrl = '/notification-prefs';
  return {
    getPrefs: () => client.requestJson(notificationPrefsSchema, { method: 'GET', url: prefsUrl }),
    savePrefs: (data) =>
      client.requestJson(notificationPrefsSchema, { method: 'PUT', url: prefsUrl, data }),
    registerDevice: (data) => client.requestEmpty({ method: 'POST', url: '/devices', data }),
    unregisterDevice: () => client.requestEmpty({ method: 'DELETE', url: '/devices' }),
    async listNotices() {
      const list = await client.requestJson(noticeListSchema, { method: 'GET', url: '/notices' });
      return list.notices;
    },
    acknowledgeNotice: (noticeId) =>
      client.requestEmpty({ method: 'POST', url: `/notices/${noticeId}/ack` }),
  };
}

export function createCompanyLinkApi(client: HttpClient): CompanyLinkApi {
  const url = '/company-link';
  return {
    getLink: () => client.requestJson(companyLinkSchema, { method: 'GET', url }),
    previewCompany: (inviteCode) =>
      client.requestJson(companySummarySchema, {
        method: 'POST',
        url: `${url}/preview`,
        data: { inviteCode },
      }),
    requestLink: (data) => client.requestJson(companyLinkSchema, { method: 'POST', url, data }),
    deleteLink: () => client.requestEmpty({ method: 'DELETE', url }),
  };
}
