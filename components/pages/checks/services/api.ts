import { api } from '@/services/api/api';
import { call, callByPage } from '@/services/api/calls';

export const { useChecksInfiniteQuery, useConfirmCheckMutation, useStoppageQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      checks: build.infiniteQuery({ ...callByPage('GET /checks'), providesTags: ['Checks'] }),
      confirmCheck: build.mutation({
        ...call('POST /checks/confirm'),
        invalidatesTags: ['Checks'],
      }),
      stoppage: build.query({ ...call('GET /stoppages/:id'), keepUnusedDataFor: 0 }),
    }),
  });
