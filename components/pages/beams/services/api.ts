import { api } from '@/services/api/api';
import { call, callByPage } from '@/services/api/calls';

export const { useBeamsQuery, usePastBeamsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    beams: build.query(call('GET /beams')),
    pastBeams: build.infiniteQuery({
      ...callByPage('GET /looms/:id/beams'),
      providesTags: (_pages, _error, { id }) => [{ type: 'Loom', id }],
    }),
  }),
});
