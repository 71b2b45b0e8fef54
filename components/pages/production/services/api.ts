import { api } from '@/services/api/api';
import { call, callByPage } from '@/services/api/calls';

export const { useEntriesInfiniteQuery, useRunCountQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    entries: build.infiniteQuery({
      ...callByPage('GET /production'),
      providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
    }),
    runCount: build.query(call('GET /looms/:id/count')),
  }),
});
