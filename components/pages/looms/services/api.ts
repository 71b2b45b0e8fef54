import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useLoomsQuery, useAddLoomsMutation, useEditLoomMutation, useRenameHallMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      looms: build.query({ ...call('GET /looms'), providesTags: ['Looms'] }),
      addLooms: build.mutation({ ...call('POST /looms/batch'), invalidatesTags: ['Looms'] }),
      renameHall: build.mutation({ ...call('PATCH /halls'), invalidatesTags: ['Looms'] }),
      editLoom: build.mutation({ ...call('PATCH /looms/:id'), invalidatesTags: ['Looms'] }),
    }),
  });
