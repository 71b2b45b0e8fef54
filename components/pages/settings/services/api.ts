import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useEditFactoryMutation, useAlertRulesQuery, useEditAlertRulesMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      editFactory: build.mutation(call('PATCH /factory')),
      alertRules: build.query({ ...call('GET /alert-rules'), providesTags: ['AlertRules'] }),
      editAlertRules: build.mutation({
        ...call('PATCH /alert-rules'),
        invalidatesTags: ['AlertRules'],
      }),
    }),
  });
