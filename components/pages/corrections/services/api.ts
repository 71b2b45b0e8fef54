import { api } from '@/services/api/api';
import { callByPage } from '@/services/api/calls';

export const { useIdlePeriodsInfiniteQuery, useQualityIssuesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    idlePeriods: build.infiniteQuery({
      ...callByPage('GET /idle-periods'),
      providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
    }),
    qualityIssues: build.infiniteQuery({
      ...callByPage('GET /quality-issues'),
      providesTags: (_pages, _error, { loomId }) => [{ type: 'Loom', id: loomId }],
    }),
  }),
});
