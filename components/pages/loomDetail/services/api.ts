import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useLoomDetailQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    loomDetail: build.query({
      ...call('GET /looms/:id'),
      providesTags: (_detail, _error, { id }) => [{ type: 'Loom', id }],
    }),
  }),
});
