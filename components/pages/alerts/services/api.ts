import { api } from '@/services/api/api';
import { call, callByPage } from '@/services/api/calls';

export const {
  useAlertQuery,
  useAlertsInfiniteQuery,
  useLazyOlderAlertsQuery,
  useMoveAlertMutation,
  useMoveAlertGroupMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    alert: build.query({ ...call('GET /alerts/:id'), providesTags: ['Alerts'] }),
    alerts: build.infiniteQuery({ ...callByPage('GET /alerts'), providesTags: ['Alerts'] }),
    olderAlerts: build.query(call('GET /alerts')),
    moveAlertGroup: build.mutation({
      ...call('PATCH /alert-groups/:id'),
      invalidatesTags: ['Alerts'],
    }),
    moveAlert: build.mutation({ ...call('PATCH /alerts/:id'), invalidatesTags: ['Alerts'] }),
  }),
});
