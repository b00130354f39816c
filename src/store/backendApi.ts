import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import type { Services } from '../services';
import { toFailure, type Failure } from './failure';

export const REFRESHABLE_TAGS = [
  'Profile',
  'CompanyLink',
  'NotificationPrefs',
  'Company',
  'Fleet',
] as const;

/** This cache is never persisted, so a reviewer's phone stores no driver's data. */
export const backendApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: REFRESHABLE_TAGS,
  endpoints: () => ({}),
});

type QueryFunction<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Adapts a call on the injected services to an RTK Query `queryFn`. */
export function createQueryFunction<Result, Argument>(
  call: (services: Services, argument: Argument, signal: AbortSignal) => Promise<Result>,
): QueryFunction<Result, Argument> {
  return async (argument, { extra, signal }) => {
    try {
      const result = await call(extra as Services, argument, signal);
      // RTK Query rejects `data: undefined`, which a void call would produce.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: toFailure(error) };
    }
  };
}
