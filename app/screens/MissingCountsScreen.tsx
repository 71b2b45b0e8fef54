import type { MissingCount } from '@weftwatch/domain/contracts/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { ListRow } from '@/components/common/ListRow';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { CountSheet } from '@/components/pages/production/CountSheet';
import { useMissingCountsQuery } from '@/components/pages/reports/services/api';
import type { ScreenProps } from '@/constants/routes';
import { useLoom } from '@/services/floor/hooks';
import { runKey } from '@/services/floor/runs';
import { useAppSelector } from '@/services/redux/hooks';
import { describeDay, joinFacts } from '@/utils/words';

export const MissingCountsScreen = ({ route }: ScreenProps<'MissingCounts'>) => {
  const { t } = useTranslation();
  const query = useMissingCountsQuery(route.params);
  const outbox = useAppSelector((state) => state.outbox);
  const tiles = useAppSelector((state) => state.snapshot.tiles);
  const [chosen, setChosen] = useState<MissingCount>();
  const loom = useLoom(chosen?.loomId ?? '');

  // A count that waits in the outbox must not be asked for again.
  const isQueued = (missing: MissingCount) =>
    outbox.some(
      (write) =>
        write.kind === 'count' &&
        write.loomId === missing.loomId &&
        runKey(write.body) === runKey(missing),
    );

  return (
    <LiveScreen title={t('missingCounts.title')} subtitle={t('missingCounts.order')} scroll={false}>
      <Fetched query={query}>
        {(counts) => (
          <GroupedList
            items={counts.filter((missing) => !isQueued(missing))}
            keyOf={(missing) => `${missing.loomId} ${runKey(missing)}`}
            renderRow={(missing) => (
              <ListRow
                icon="counter"
                title={joinFacts(missing.code, missing.hall)}
                subtitle={joinFacts(describeDay(missing.date), missing.shiftName)}
                disabled={!tiles[missing.loomId]}
                onPress={() => setChosen(missing)}
              />
            )}
            empty={
              <EmptyState
                icon="check-circle-outline"
                title={t('missingCounts.empty')}
                message={t('missingCounts.emptyHint')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Fetched>
      {loom && <CountSheet loom={loom} run={chosen} onClose={() => setChosen(undefined)} />}
    </LiveScreen>
  );
};
