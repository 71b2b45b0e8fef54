import type { Page } from '@weftwatch/domain/contracts/fields';
import type { Stoppage, StoppagesQuery } from '@weftwatch/domain/contracts/stoppages';

import { api, byCursor } from '@/services/api/api';

export const { useStoppagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    stoppages: build.infiniteQuery<Page<Stoppage>, StoppagesQuery, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/stoppages',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
    }),
  }),
});
