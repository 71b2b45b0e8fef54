import type { ReactNode } from 'react';

import { ErrorState } from '@/components/common/ErrorState';
import { Loading } from '@/components/common/Loading';
import { describeError } from '@/services/api/describeError';

import { AgeNotice } from './AgeNotice';

export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface FetchedProps<Data> {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's data, kept current, once it is there, and until then its loading or error state. */
export const Fetched = <Data,>({ query, children }: FetchedProps<Data>) => {
  if (query.currentData !== undefined) {
    return (
      <>
        <AgeNotice query={query} />
        {children(query.currentData)}
      </>
    );
  }
  if (!query.error || query.isFetching) return <Loading />;
  return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
};
