import { api } from '@/services/api/api';
import { call, callByPage } from '@/services/api/calls';

export const {
  useAlertQuery,
  useAlertsInfiniteQuery,
  useLazyOlderAlertsQuery,
  useMoveAlertMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    alert: build.query({ ...call('GET /alerts/:id'), providesTags: ['Alerts'] }),
    alerts: build.infiniteQuery({ ...callByPage('GET /alerts'), providesTags: ['Alerts'] }),
    olderAlerts: build.query(call('GET /alerts')),
    moveAlert: build.mutation({ ...call('PATCH /alerts/:id'), invalidatesTags: ['Alerts'] }),
  }),
});
