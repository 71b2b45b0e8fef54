import { api } from '@/services/api/api';
import { addOrEdit, call, callByPage } from '@/services/api/calls';

export const { useStylesQuery, useSaveStyleMutation, useSetupsInfiniteQuery } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      styles: build.query({ ...call('GET /styles'), providesTags: ['Styles'] }),
      saveStyle: build.mutation({
        ...addOrEdit('POST /styles', 'PATCH /styles/:id'),
        invalidatesTags: ['Styles'],
      }),
      setups: build.infiniteQuery({
        ...callByPage('GET /setups'),
        providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
      }),
    }),
  },
);
