import type { StyleReport } from '@weftwatch/domain/contracts/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { Segments } from '@/components/common/Segments';
import { AgeNotice } from '@/components/layout/AgeNotice';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { ReportFilters } from '@/components/pages/reports/ReportFilters';
import { useStyleReportQuery } from '@/components/pages/reports/services/api';
import { useReportFilters } from '@/components/pages/reports/useReportFilters';
import { ClothRow } from '@/components/pages/styles/ClothRow';
import type { ScreenProps } from '@/constants/routes';

export const StyleReportScreen = ({ route }: ScreenProps<'StyleReport'>) => {
  const { t } = useTranslation();
  const filters = useReportFilters(route.params);
  const query = useStyleReportQuery(filters.query);
  const [part, setPart] = useState<keyof StyleReport>('styles');
  const rows = query.currentData?.[part].map((row) =>
    'styleId' in row && !row.styleId ? { ...row, name: t('styles.none') } : row,
  );

  return (
    <LiveScreen title={t('styles.report')} subtitle={filters.dates} scroll={false}>
      <GroupedList
        items={rows ?? []}
        keyOf={({ name }) => name}
        renderRow={(row) => <ClothRow figures={row} />}
        onRefresh={query.refetch}
        header={
          <>
            <ReportFilters filters={filters} />
            <AgeNotice query={query} />
            <Segments
              label={t('styles.report')}
              options={[
                { value: 'styles', label: t('styles.title') },
                { value: 'warpLots', label: t('styles.warpLots') },
              ]}
              value={part}
              onChange={setPart}
            />
          </>
        }
        empty={
          <Fetched query={query}>
            {() => (
              <EmptyState
                icon="texture"
                title={t(part === 'styles' ? 'reports.empty' : 'styles.noLots')}
                message={t(part === 'styles' ? 'reports.emptyHint' : 'styles.noLotsHint')}
              />
            )}
          </Fetched>
        }
      />
    </LiveScreen>
  );
};
