import { exportName } from '@weftwatch/domain/exportName';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from '@/components/layout/ShareSheet';
import { download } from '@/services/api/download';
import { requestTo } from '@/services/api/requestTo';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { usePlan } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';
import { joinFacts } from '@/utils/words';

import { reportHtml } from './pdf/reportHtml';
import { useLazyRankingQuery, useLazyReportQuery } from './services/api';
import type { Filters } from './useReportFilters';

interface ExportSheetProps {
  filters: Filters;
  onClose: () => void;
}

export const ExportSheet = ({ filters, onClose }: ExportSheetProps) => {
  const { t } = useTranslation();
  const { account, services, clock } = useRuntime();
  const { stampOf } = useFactoryTime();
  const [fetchReport] = useLazyReportQuery();
  const factoryName = usePlan()?.factory.name ?? '';
  const [fetchRanking] = useLazyRankingQuery();

  const { query } = filters;
  const selection = joinFacts(filters.dates, ...filters.names);
  const fileName = exportName(query, ...filters.names);

  const sharePdf = async () => {
    const now = clock.now();
    const [report, ranking] = await Promise.all([
      fetchReport(query).unwrap(),
      fetchRanking(query).unwrap(),
    ]);
    const printedAt = stampOf(now);
    await services.sharing.sharePdf(
      `${fileName}.pdf`,
      reportHtml({ factoryName, selection, printedAt, report, ranking }),
    );
  };
  const shareCsv = async () =>
    services.sharing.shareCsv(
      `${fileName}.csv`,
      await download(account, requestTo('GET /reports/export.csv', query)),
    );
  const shareWorkbook = async () =>
    services.sharing.shareWorkbook(
      `${fileName}.xlsx`,
      await download(account, requestTo('GET /reports/export.xlsx', query)),
    );

  return (
    <ShareSheet
      subtitle={selection}
      forms={[
        { label: t('reports.workbook'), icon: 'file-table-outline', share: shareWorkbook },
        { label: t('reports.pdf'), icon: 'file-document-outline', share: sharePdf },
        { label: t('reports.csv'), icon: 'table', share: shareCsv },
      ]}
      hint={t('reports.csvHint')}
      onClose={onClose}
    />
  );
};
