import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';

export const {
  useReportQuery,
  useRankingQuery,
  useLazyRankingQuery,
  useReportChoicesQuery,
  useLazyReportQuery,
  useStyleReportQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ ...call('GET /reports'), providesTags: ['Reports'] }),
    ranking: build.query({ ...call('GET /reports/looms'), providesTags: ['Reports'] }),
    styleReport: build.query({ ...call('GET /reports/styles'), providesTags: ['Reports'] }),
    reportChoices: build.query({ ...call('GET /reports/choices'), providesTags: ['Reports'] }),
  }),
});
