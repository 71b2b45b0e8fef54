import { useNavigation } from '@react-navigation/native';
import { canManage } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { ExportSheet } from '@/components/pages/reports/ExportSheet';
import { ReportFilters } from '@/components/pages/reports/ReportFilters';
import { ReportView } from '@/components/pages/reports/ReportView';
import { isEmpty } from '@/components/pages/reports/reportWords';
import { useReportQuery } from '@/components/pages/reports/services/api';
import { useReportFilters } from '@/components/pages/reports/useReportFilters';
import { localName } from '@/locales';
import { api } from '@/services/api/api';
import { useAppDispatch, usePermission, usePlan } from '@/services/redux/hooks';
import { describeDay, joinFacts } from '@/utils/words';

export const ReportsScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { navigate } = useNavigation();
  const { hasPieceRates, lastEndedRun: lastRun } = usePlan() ?? {};
  const showsEarnings = usePermission(canManage) && hasPieceRates;
  const filters = useReportFilters();
  const query = useReportQuery(filters.query);
  const report = query.currentData;
  const [isExporting, setIsExporting] = useState(false);

  return (
    <LiveScreen
      title={t('reports.title')}
      subtitle={filters.dates}
      action={
        <IconButton
          icon="export-variant"
          label={t('reports.export')}
          disabled={!report || isEmpty(report)}
          onPress={() => setIsExporting(true)}
        />
      }
      width="wide"
      onRefresh={() => dispatch(api.util.invalidateTags(['Reports']))}
    >
      {(lastRun || showsEarnings) && (
        <ListGroup>
          {lastRun && (
            <ListRow
              icon="text-box-outline"
              title={t('brief.title')}
              value={joinFacts(localName(lastRun.name), describeDay(lastRun.date))}
              onPress={() => navigate('Brief', { shiftId: lastRun.id, date: lastRun.date })}
            />
          )}
          {showsEarnings && (
            <ListRow
              icon="cash-multiple"
              title={t('earnings.title')}
              onPress={() => navigate('Earnings')}
            />
          )}
        </ListGroup>
      )}
      <ReportFilters filters={filters} />
      <Fetched query={query}>
        {(fetched) => <ReportView report={fetched} query={filters.query} />}
      </Fetched>
      {isExporting && <ExportSheet filters={filters} onClose={() => setIsExporting(false)} />}
    </LiveScreen>
  );
};
