import type { EarningsQuery } from '@weftwatch/domain/contracts/earnings';
import { exportName } from '@weftwatch/domain/exportName';
import { useTranslation } from 'react-i18next';

import { describeRange } from '@/components/common/calendarDates';
import { ShareSheet } from '@/components/layout/ShareSheet';
import { download } from '@/services/api/download';
import { requestTo } from '@/services/api/requestTo';
import { usePlan } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';
import { joinFacts } from '@/utils/words';

import { useLazyEarningsQuery } from './services/api';
import { slipsHtml } from './slipsHtml';

interface EarningsExportSheetProps {
  query: EarningsQuery;
  /** The operator's, if it is for only one. */
  name?: string;
  onClose: () => void;
}

export const EarningsExportSheet = ({ query, name, onClose }: EarningsExportSheetProps) => {
  const { t, i18n } = useTranslation();
  const { account, services } = useRuntime();
  const factoryName = usePlan()?.factory.name ?? '';
  const [fetchEarnings] = useLazyEarningsQuery();

  const shareWorkbook = async () =>
    services.sharing.shareWorkbook(
      `${exportName(query, 'earnings', name)}.xlsx`,
      await download(account, requestTo('GET /earnings/export.xlsx', query)),
    );
  const shareSlips = async () =>
    services.sharing.sharePdf(
      `${exportName(query, 'slips', name)}.pdf`,
      slipsHtml(await fetchEarnings(query).unwrap(), factoryName),
    );

  return (
    <ShareSheet
      subtitle={joinFacts(name, describeRange(query, i18n.language))}
      forms={[
        { label: t('reports.workbook'), icon: 'file-table-outline', share: shareWorkbook },
        { label: t('earnings.slips'), icon: 'file-document-outline', share: shareSlips },
      ]}
      onClose={onClose}
    />
  );
};
