import { api } from '@/services/api/api';
import { addOrEdit, call } from '@/services/api/calls';

export const { useShiftsQuery, useRunsQuery, useSaveShiftMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    shifts: build.query({ ...call('GET /shifts'), providesTags: ['Shifts'] }),
    runs: build.query({ ...call('GET /runs'), providesTags: ['Shifts'] }),
    saveShift: build.mutation({
      ...addOrEdit('POST /shifts', 'PATCH /shifts/:id'),
      invalidatesTags: ['Shifts'],
    }),
  }),
});
