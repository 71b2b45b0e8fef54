import type { StopReason, StopReasonChange } from '@weftwatch/domain/contracts/stopReasons';

import { api, saveTo } from '@/services/api/api';

export const { useStopReasonsQuery, useSaveStopReasonMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    stopReasons: build.query<StopReason[], void>({
      query: () => ({ url: '/stop-reasons' }),
      providesTags: ['StopReasons'],
    }),
    saveStopReason: build.mutation<StopReason, StopReasonChange & { id?: string }>({
      query: saveTo('/stop-reasons'),
      invalidatesTags: ['StopReasons'],
    }),
  }),
});
