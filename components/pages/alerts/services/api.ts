import type { Alert } from '@weftwatch/domain/contracts/alerts';
import type { Page } from '@weftwatch/domain/contracts/fields';

import { api, byCursor, saveTo } from '@/services/api/api';

export const {
  useAlertQuery,
  useResolvedAlertsInfiniteQuery,
  useLazyOlderAlertsQuery,
  useMoveAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    alert: build.query<Alert, string>({
      query: (id) => ({ url: `/alerts/${id}` }),
      providesTags: ['Alerts'],
    }),
    olderAlerts: build.query<Page<Alert>, string>({
      query: (cursor) => ({ url: '/alerts', params: { cursor } }),
    }),
    resolvedAlerts: build.infiniteQuery<Page<Alert>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam }) => ({
        url: '/alerts',
        params: { state: 'resolved', cursor: pageParam },
      }),
      providesTags: ['Alerts'],
    }),
    moveAlert: build.mutation<Alert, Pick<Alert, 'id' | 'state'>>({
      query: saveTo('/alerts'),
      invalidatesTags: ['Alerts'],
    }),
  }),
});
