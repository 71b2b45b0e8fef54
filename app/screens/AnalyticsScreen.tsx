import { useTranslation } from 'react-i18next';

import { LiveScreen } from '@/components/layout/LiveScreen';
import { RankingView } from '@/components/pages/reports/RankingView';
import { useRankingQuery } from '@/components/pages/reports/services/api';
import { useReportFilters } from '@/components/pages/reports/useReportFilters';
import type { ScreenProps } from '@/constants/routes';

export const AnalyticsScreen = ({ route }: ScreenProps<'Analytics'>) => {
  const { t } = useTranslation();
  const filters = useReportFilters(route.params);
  const query = useRankingQuery(filters.query);

  return (
    <LiveScreen title={t('analytics.title')} subtitle={filters.dates} width="wide" scroll={false}>
      <RankingView filters={filters} query={query} />
    </LiveScreen>
  );
};
