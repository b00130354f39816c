import type {
  Company,
  DriverDetail,
  DriverListQuery,
  DriverPage,
  FleetOverview,
  MandatoryType,
  ReviewQueuePage,
  ReviewRequest,
} from '@vigenta/core';
import type { ImageRequest } from '../api/backend';
import { backendApi, createQueryFunction } from './backendApi';

/** Images are large, so they leave memory soon after they leave the screen. */
const IMAGE_CACHE_SECONDS = 15;

const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: { nextOffset: number | null }): number | null => lastPage.nextOffset,
};

const reviewApi = backendApi.injectEndpoints({
  endpoints: (build) => ({
    getCompany: build.query<Company, void>({
      queryFn: createQueryFunction(({ backend }) => backend.review.getCompany()),
      providesTags: ['Company'],
    }),
    saveMandatoryTypes: build.mutation<Company, MandatoryType[]>({
      queryFn: createQueryFunction(({ backend }, types) =>
        backend.review.saveMandatoryTypes(types),
      ),
      invalidatesTags: ['Company', 'Fleet'],
    }),
    replaceInviteCode: build.mutation<Company, void>({
      queryFn: createQueryFunction(({ backend }) => backend.review.replaceInviteCode()),
      invalidatesTags: ['Company'],
    }),
    getFleetOverview: build.query<FleetOverview, void>({
      queryFn: createQueryFunction(({ backend }) => backend.review.getFleetOverview()),
      providesTags: ['Fleet'],
    }),
    listDrivers: build.infiniteQuery<DriverPage, Omit<DriverListQuery, 'offset'>, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFunction(({ backend }, { queryArg, pageParam }) =>
        backend.review.listDrivers({ ...queryArg, offset: pageParam }),
      ),
      providesTags: ['Fleet'],
    }),
    listReviewQueue: build.infiniteQuery<ReviewQueuePage, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFunction(({ backend }, { pageParam }) =>
        backend.review.listReviewQueue(pageParam),
      ),
      providesTags: ['Fleet'],
    }),
    getDriver: build.query<DriverDetail, string>({
      queryFn: createQueryFunction(({ backend }, driverId) => backend.review.getDriver(driverId)),
      providesTags: ['Fleet'],
    }),
    reviewDocument: build.mutation<void, { documentId: string; request: ReviewRequest }>({
      queryFn: createQueryFunction(({ backend }, { documentId, request }) =>
        backend.review.reviewDocument(documentId, request),
      ),
      invalidatesTags: ['Fleet'],
    }),
    reviewDriver: build.mutation<void, { driverId: string; request: ReviewRequest }>({
      queryFn: createQueryFunction(({ backend }, { driverId, request }) =>
        backend.review.reviewDriver(driverId, request),
      ),
      invalidatesTags: ['Fleet'],
    }),
    removeDriver: build.mutation<void, string>({
      queryFn: createQueryFunction(({ backend }, driverId) =>
        backend.review.removeDriver(driverId),
      ),
      invalidatesTags: ['Fleet'],
    }),
    getImageDataUri: build.query<string, ImageRequest>({
      queryFn: createQueryFunction(({ backend }, request) =>
        backend.review.getImageDataUri(request),
      ),
      // A file never changes, so only a failed request is repeated on refresh.
      providesTags: (_dataUri, error) => (error ? ['Fleet'] : []),
      keepUnusedDataFor: IMAGE_CACHE_SECONDS,
    }),
  }),
});

export const {
  useGetCompanyQuery,
  useSaveMandatoryTypesMutation,
  useReplaceInviteCodeMutation,
  useGetFleetOverviewQuery,
  useListDriversInfiniteQuery,
  useListReviewQueueInfiniteQuery,
  useGetDriverQuery,
  useReviewDocumentMutation,
  useReviewDriverMutation,
  useRemoveDriverMutation,
  useGetImageDataUriQuery,
} = reviewApi;
