import type { Loom, LoomChange, NewLooms } from '@weftwatch/domain/contracts/looms';

import { api, saveTo } from '@/services/api/api';

export const { useLoomsQuery, useAddLoomsMutation, useEditLoomMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    looms: build.query<Loom[], void>({ query: () => ({ url: '/looms' }), providesTags: ['Looms'] }),
    addLooms: build.mutation<Loom[], NewLooms>({
      query: (data) => ({ method: 'POST', url: '/looms/batch', data }),
      invalidatesTags: ['Looms'],
    }),
    editLoom: build.mutation<Loom, LoomChange & { id: string }>({
      query: saveTo('/looms'),
      invalidatesTags: ['Looms'],
    }),
  }),
});
