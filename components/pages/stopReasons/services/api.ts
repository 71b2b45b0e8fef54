import { api } from '@/services/api/api';
import { addOrEdit, call } from '@/services/api/calls';

export const { useStopReasonsQuery, useSaveStopReasonMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    stopReasons: build.query({ ...call('GET /stop-reasons'), providesTags: ['StopReasons'] }),
    saveStopReason: build.mutation({
      ...addOrEdit('POST /stop-reasons', 'PATCH /stop-reasons/:id'),
      invalidatesTags: ['StopReasons'],
    }),
  }),
});
