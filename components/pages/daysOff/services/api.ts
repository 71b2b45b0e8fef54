import type { DayOff, NewDayOff } from '@weftwatch/domain/contracts/shifts';

import { api } from '@/services/api/api';

export const { useDaysOffQuery, useMarkDayOffMutation, useUndoDayOffMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      daysOff: build.query<DayOff[], void>({
        query: () => ({ url: '/days-off' }),
        providesTags: ['DaysOff'],
      }),
      markDayOff: build.mutation<DayOff, NewDayOff>({
        query: (data) => ({ method: 'POST', url: '/days-off', data }),
        invalidatesTags: ['DaysOff'],
      }),
      undoDayOff: build.mutation<unknown, string>({
        query: (id) => ({ method: 'DELETE', url: `/days-off/${id}` }),
        invalidatesTags: ['DaysOff'],
      }),
    }),
  });
