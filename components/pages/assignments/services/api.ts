import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const {
  useAssignmentsQuery,
  useAssignMutation,
  useRotationsQuery,
  useSetRotationMutation,
  useStopRotationMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    assignments: build.query({ ...call('GET /assignments'), providesTags: ['Assignments'] }),
    rotations: build.query({ ...call('GET /rotations'), providesTags: ['Assignments'] }),
    setRotation: build.mutation({ ...call('POST /rotations'), invalidatesTags: ['Assignments'] }),
    stopRotation: build.mutation({
      ...call('DELETE /rotations/:id'),
      invalidatesTags: ['Assignments'],
    }),
    assign: build.mutation({ ...call('PUT /assignments'), invalidatesTags: ['Assignments'] }),
  }),
});
