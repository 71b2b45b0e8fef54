import type { AlertsQuery } from '@weftwatch/domain/contracts/alerts';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Fetched } from '@/components/layout/Fetched';

import { AlertList } from './AlertList';
import { useAlertsInfiniteQuery } from './services/api';

interface FetchedAlertsProps {
  filter: AlertsQuery;
}

/** Those that the phone does not keep: resolved ones, or the ones that a filter finds. */
export const FetchedAlerts = ({ filter }: FetchedAlertsProps) => {
  const { t } = useTranslation();
  const query = useAlertsInfiniteQuery({ ...filter, groups: 'whole' });
  const empty =
    (filter.type ?? filter.loomId) ? (
      <EmptyState icon="filter-outline" title={t('alerts.noneMatch')} />
    ) : (
      <EmptyState
        icon="history"
        title={t('alerts.noneResolved')}
        message={t('alerts.noneResolvedHint')}
      />
    );

  return (
    <Fetched query={query}>
      {({ pages }) => (
        <AlertList
          alerts={pages.flatMap(({ items }) => items)}
          empty={empty}
          loadingMore={query.isFetchingNextPage}
          onEndReached={query.hasNextPage ? () => void query.fetchNextPage() : undefined}
          onRefresh={query.refetch}
        />
      )}
    </Fetched>
  );
};
