import type {
  CardType,
  CompanyLink,
  CompanySummary,
  NotificationPrefs,
  PageReading,
  Profile,
} from '@vigenta/core';
import type { StoredFile } from '../api/backend';
import { readPage } from '../uploads/readPage';
import { backendApi, createQueryFunction } from './backendApi';

/** Long enough for a reading to outlast the camera visit that started it. */
const READING_CACHE_SECONDS = 600;

export const driverApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile | null, void>({
      queryFn: createQueryFunction(({ backend }) => backend.records.getProfile()),
      providesTags: ['Profile'],
    }),
    saveProfile: build.mutation<Profile, Profile>({
      queryFn: createQueryFunction(({ backend }, profile) => backend.records.saveProfile(profile)),
      invalidatesTags: ['Profile', 'CompanyLink'],
    }),
    getCompanyLink: build.query<CompanyLink, void>({
      queryFn: createQueryFunction(({ backend }) => backend.companyLink.getLink()),
      providesTags: ['CompanyLink'],
    }),
    previewCompany: build.mutation<CompanySummary, string>({
      queryFn: createQueryFunction(({ backend }, inviteCode) =>
        backend.companyLink.previewCompany(inviteCode),
      ),
    }),
    requestCompanyLink: build.mutation<CompanyLink, { inviteCode: string; selfie: StoredFile }>({
      queryFn: createQueryFunction(async ({ backend }, { inviteCode, selfie }) => {
        const uploadedFile = await backend.records.uploadFile(selfie);
        return backend.companyLink.requestLink({ inviteCode, selfieFileId: uploadedFile.id });
      }),
      invalidatesTags: ['CompanyLink'],
    }),
    deleteCompanyLink: build.mutation<void, void>({
      queryFn: createQueryFunction(({ backend }) => backend.companyLink.deleteLink()),
      invalidatesTags: ['CompanyLink'],
    }),
    getNotificationPrefs: build.query<NotificationPrefs, void>({
      queryFn: createQueryFunction(({ backend }) => backend.notifications.getPrefs()),
      providesTags: ['NotificationPrefs'],
    }),
    saveNotificationPrefs: build.mutation<NotificationPrefs, NotificationPrefs>({
      queryFn: createQueryFunction(({ backend }, prefs) => backend.notifications.savePrefs(prefs)),
      invalidatesTags: (savedPrefs) => (savedPrefs ? ['NotificationPrefs'] : []),
    }),
    readPage: build.query<PageReading, { accountId: string; type: CardType; file: StoredFile }>({
      queryFn: createQueryFunction((services, request, signal) =>
        readPage(services, { ...request, signal }),
      ),
      keepUnusedDataFor: READING_CACHE_SECONDS,
    }),
  }),
});

export const {
  useGetProfileQuery,
  useSaveProfileMutation,
  useGetCompanyLinkQuery,
  usePreviewCompanyMutation,
  useRequestCompanyLinkMutation,
  useDeleteCompanyLinkMutation,
  useGetNotificationPrefsQuery,
  useSaveNotificationPrefsMutation,
} = driverApi;
