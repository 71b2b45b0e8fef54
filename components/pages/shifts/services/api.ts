import type { Shift, ShiftChange, ShiftRun } from '@weftwatch/domain/contracts/shifts';

import { api, saveTo } from '@/services/api/api';

export const { useShiftsQuery, useRunsQuery, useSaveShiftMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shifts: build.query<Shift[], void>({
      query: () => ({ url: '/shifts' }),
      providesTags: ['Shifts'],
    }),
    runs: build.query<ShiftRun[], string>({
      query: (date) => ({ url: '/runs', params: { date } }),
      providesTags: ['Shifts'],
    }),
    saveShift: build.mutation<Shift, ShiftChange & { id?: string }>({
      query: saveTo('/shifts'),
      invalidatesTags: ['Shifts'],
    }),
  }),
});
