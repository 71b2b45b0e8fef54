import type { ReportQuery } from '@weftwatch/domain/contracts/reports';
import { MINUTE } from '@weftwatch/domain/time';
import type { AxiosRequestConfig } from 'axios';

import type { Account } from '@/services/api/Account';
import { api } from '@/services/api/api';
import { call } from '@/services/api/calls';
import { requestTo } from '@/services/api/requestTo';

export const {
  useReportQuery,
  useRankingQuery,
  useLazyRankingQuery,
  useReportChoicesQuery,
  useLazyReportQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    report: build.query({ ...call('GET /reports'), providesTags: ['Reports'] }),
    ranking: build.query({ ...call('GET /reports/looms'), providesTags: ['Reports'] }),
    reportChoices: build.query({ ...call('GET /reports/choices'), providesTags: ['Reports'] }),
  }),
});

/** As bytes: read as text, it would lose the byte order mark that Excel needs. */
export const downloadCsv = async (account: Account, query: ReportQuery) => {
  const download: AxiosRequestConfig = {
    ...requestTo('GET /reports/export.csv', query),
    responseType: 'arraybuffer',
    timeout: 3 * MINUTE,
  };
  return new Uint8Array(await account.send<ArrayBuffer>(download));
};
