import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useAssignmentsQuery, useAssignMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    assignments: build.query({ ...call('GET /assignments'), providesTags: ['Assignments'] }),
    assign: build.mutation({ ...call('PUT /assignments'), invalidatesTags: ['Assignments'] }),
  }),
});
