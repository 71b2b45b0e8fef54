import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useDaysOffQuery, useMarkDayOffMutation, useUndoDayOffMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      daysOff: build.query({ ...call('GET /days-off'), providesTags: ['DaysOff'] }),
      markDayOff: build.mutation({ ...call('POST /days-off'), invalidatesTags: ['DaysOff'] }),
      undoDayOff: build.mutation({ ...call('DELETE /days-off/:id'), invalidatesTags: ['DaysOff'] }),
    }),
  });
