import type { LoomDetail } from '@weftwatch/domain/contracts/floor';

import { api } from '@/services/api/api';

export const { useLoomDetailQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    loomDetail: build.query<LoomDetail, string>({
      query: (id) => ({ url: `/looms/${id}` }),
      providesTags: (_detail, _error, id) => [{ type: 'Loom', id }],
    }),
  }),
});
