import { api } from '@/services/api/api';
import { addOrEdit, call } from '@/services/api/calls';

export const { useShiftsQuery, useRunsQuery, useSaveShiftMutation, useEditShiftsMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      shifts: build.query({ ...call('GET /shifts'), providesTags: ['Shifts'] }),
      runs: build.query({ ...call('GET /runs'), providesTags: ['Shifts'] }),
      editShifts: build.mutation({ ...call('PATCH /shifts'), invalidatesTags: ['Shifts'] }),
      saveShift: build.mutation({
        ...addOrEdit('POST /shifts', 'PATCH /shifts/:id'),
        invalidatesTags: ['Shifts'],
      }),
    }),
  });
