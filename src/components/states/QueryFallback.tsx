import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './SkeletonList';

export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** Stands in for a query's content while it loads, or after it fails. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactElement {
  const { formatError } = useFormatters();
  if (query.error === undefined || query.isFetching) return <SkeletonList />;
  return <ErrorState message={formatError(query.error)} onRetry={query.refetch} />;
}
