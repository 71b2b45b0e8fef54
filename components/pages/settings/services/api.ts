import type { AlertRules } from '@weftwatch/domain/contracts/alerts';
import type { Factory, FactoryChange } from '@weftwatch/domain/contracts/factory';

import { api } from '@/services/api/api';

export const { useEditFactoryMutation, useAlertRulesQuery, useEditAlertRulesMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      editFactory: build.mutation<Factory, FactoryChange>({
        query: (data) => ({ method: 'PATCH', url: '/factory', data }),
      }),
      alertRules: build.query<AlertRules, void>({
        query: () => ({ url: '/alert-rules' }),
        providesTags: ['AlertRules'],
      }),
      editAlertRules: build.mutation<AlertRules, AlertRules>({
        query: (data) => ({ method: 'PATCH', url: '/alert-rules', data }),
        invalidatesTags: ['AlertRules'],
      }),
    }),
  });
