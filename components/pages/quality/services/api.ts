import type { DefectType, DefectTypeChange } from '@weftwatch/domain/contracts/quality';

import { api, saveTo } from '@/services/api/api';

export const { useDefectTypesQuery, useSaveDefectTypeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    defectTypes: build.query<DefectType[], void>({
      query: () => ({ url: '/defect-types' }),
      providesTags: ['DefectTypes'],
    }),
    saveDefectType: build.mutation<DefectType, DefectTypeChange & { id?: string }>({
      query: saveTo('/defect-types'),
      invalidatesTags: ['DefectTypes'],
    }),
  }),
});
