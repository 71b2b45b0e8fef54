import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const { useRepairReportQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    repairReport: build.query({ ...call('GET /reports/repairs'), providesTags: ['Reports'] }),
  }),
});
