import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { PagedList } from '@/components/layout/PagedList';

import { AlertRow } from './AlertRow';
import { useAlertsInfiniteQuery } from './services/api';

export const ResolvedAlerts = () => {
  const { t } = useTranslation();
  const query = useAlertsInfiniteQuery({ state: 'resolved' });
  return (
    <PagedList
      query={query}
      renderRow={(alert) => <AlertRow alert={alert} />}
      empty={
        <EmptyState
          icon="history"
          title={t('alerts.noneResolved')}
          message={t('alerts.noneResolvedHint')}
        />
      }
    />
  );
};
