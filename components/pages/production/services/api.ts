import type { Page } from '@weftwatch/domain/contracts/fields';
import type { RunCount } from '@weftwatch/domain/contracts/floor';
import type { ProductionEntry } from '@weftwatch/domain/contracts/production';
import type { RunName } from '@weftwatch/domain/contracts/shifts';

import { api, byCursor } from '@/services/api/api';

export const { useEntriesInfiniteQuery, useRunCountQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    entries: build.infiniteQuery<Page<ProductionEntry>, string, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        url: '/production',
        params: { loomId: queryArg, cursor: pageParam },
      }),
      providesTags: (_pages, _error, id) => [{ type: 'Loom', id }],
    }),
    runCount: build.query<RunCount, RunName & { loomId: string }>({
      query: ({ loomId, ...params }) => ({ url: `/looms/${loomId}/count`, params }),
    }),
  }),
});
