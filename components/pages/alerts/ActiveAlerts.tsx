import { canSupervise } from '@weftwatch/domain/permissions';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { useAppDispatch, useAppSelector, usePermission } from '@/services/redux/hooks';
import { alertPageArrived } from '@/services/redux/snapshot';
import { useFetchFloor } from '@/services/useRuntime';

import { AlertList } from './AlertList';
import { useLazyOlderAlertsQuery } from './services/api';

/** The open and acknowledged alerts. They are part of the snapshot, so they can be read offline. */
export const ActiveAlerts = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fetchFloor = useFetchFloor();
  const canSwipe = usePermission(canSupervise);
  const { items, nextCursor } = useAppSelector((state) => state.snapshot.alerts);
  const [fetchOlder, older] = useLazyOlderAlertsQuery();

  const showOlder = async () => {
    const page = nextCursor && (await fetchOlder({ cursor: nextCursor, groups: 'whole' })).data;
    if (page) dispatch(alertPageArrived(page));
  };

  return (
    <AlertList
      alerts={items}
      empty={
        <EmptyState
          icon="bell-check-outline"
          title={t('alerts.empty')}
          message={t('alerts.emptyHint')}
        />
      }
      footer={
        <>
          <ErrorNotice error={older.error} onRetry={showOlder} />
          {canSwipe && items.length > 0 && (
            <Text variant="caption" tone="muted" align="center">
              {t('alerts.swipeHint')}
            </Text>
          )}
        </>
      }
      loadingMore={older.isFetching}
      onEndReached={() => void showOlder()}
      onRefresh={fetchFloor}
    />
  );
};
