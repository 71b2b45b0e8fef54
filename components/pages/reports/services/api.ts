import type {
  MissingCount,
  Ranking,
  Report,
  ReportChoices,
  ReportQuery,
} from '@weftwatch/domain/contracts/reports';
import { MINUTE } from '@weftwatch/domain/time';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';

export const {
  useReportQuery,
  useRankingQuery,
  useLazyRankingQuery,
  useReportChoicesQuery,
  useMissingCountsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query<Report, ReportQuery>({
      query: (params) => ({ url: '/reports', params }),
      providesTags: ['Reports'],
    }),
    ranking: build.query<Ranking, ReportQuery>({
      query: (params) => ({ url: '/reports/looms', params }),
      providesTags: ['Reports'],
    }),
    missingCounts: build.query<MissingCount[], ReportQuery>({
      query: (params) => ({ url: '/reports/missing-counts', params }),
      providesTags: (counts = []) => counts.map(({ loomId }) => ({ type: 'Loom', id: loomId })),
    }),
    reportChoices: build.query<ReportChoices, ReportQuery>({
      query: (params) => ({ url: '/reports/choices', params }),
      providesTags: ['Reports'],
    }),
  }),
});

/** As bytes: read as text, it would lose the byte order mark that Excel needs. */
export const downloadCsv = async (account: Account, params: ReportQuery) =>
  new Uint8Array(
    await account.send<ArrayBuffer>({
      url: '/reports/export.csv',
      params,
      responseType: 'arraybuffer',
      timeout: 3 * MINUTE,
    }),
  );
