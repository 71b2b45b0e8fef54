import { api } from '@/services/api/api';
import { addOrEdit, call } from '@/services/api/calls';

export const { useDefectTypesQuery, useSaveDefectTypeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    defectTypes: build.query({ ...call('GET /defect-types'), providesTags: ['DefectTypes'] }),
    saveDefectType: build.mutation({
      ...addOrEdit('POST /defect-types', 'PATCH /defect-types/:id'),
      invalidatesTags: ['DefectTypes'],
    }),
  }),
});
