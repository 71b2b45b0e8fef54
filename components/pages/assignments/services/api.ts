import type { Assignment, AssignmentChange } from '@weftwatch/domain/contracts/assignments';
import type { RunName } from '@weftwatch/domain/contracts/shifts';

import { api } from '@/services/api/api';

export const { useAssignmentsQuery, useAssignMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    assignments: build.query<Assignment[], RunName>({
      query: (params) => ({ url: '/assignments', params }),
      providesTags: ['Assignments'],
    }),
    assign: build.mutation<Assignment[], AssignmentChange>({
      query: (data) => ({ method: 'PUT', url: '/assignments', data }),
      invalidatesTags: ['Assignments'],
    }),
  }),
});
