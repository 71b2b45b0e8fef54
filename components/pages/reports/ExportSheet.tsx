import { exportName } from '@weftwatch/domain/exportName';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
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
  const [error, setError] = useState<unknown>(null);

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
    <Sheet title={t('reports.export')} subtitle={selection} onClose={onClose}>
      <Button
        label={t('reports.workbook')}
        icon="file-table-outline"
        onPress={() => shareWorkbook().then(onClose, setError)}
      />
      <Button
        label={t('reports.pdf')}
        icon="file-document-outline"
        variant="secondary"
        onPress={() => sharePdf().then(onClose, setError)}
      />
      <Button
        label={t('reports.csv')}
        icon="table"
        variant="secondary"
        onPress={() => shareCsv().then(onClose, setError)}
      />
      <Text variant="small" tone="muted">
        {t('reports.csvHint')}
      </Text>
      <ErrorNotice error={error} />
    </Sheet>
  );
};
