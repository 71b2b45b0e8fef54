import { api } from '@/services/api/api';
import { callByPage } from '@/services/api/calls';

export const { useStoppagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    stoppages: build.infiniteQuery({
      ...callByPage('GET /stoppages'),
      providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
    }),
  }),
});
