import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const {
  useEditFactoryMutation,
  useAlertRulesQuery,
  useEditAlertRulesMutation,
  useAddStarterListMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    addStarterList: build.mutation({
      ...call('POST /starter-lists'),
      invalidatesTags: ['Shifts', 'StopReasons', 'DefectTypes'],
    }),
    editFactory: build.mutation(call('PATCH /factory')),
    alertRules: build.query({ ...call('GET /alert-rules'), providesTags: ['AlertRules'] }),
    editAlertRules: build.mutation({
      ...call('PATCH /alert-rules'),
      invalidatesTags: ['AlertRules'],
    }),
  }),
});
