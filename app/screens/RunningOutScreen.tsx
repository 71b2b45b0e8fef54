import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { GroupedList } from '@/components/common/GroupedList';
import { Fetched } from '@/components/layout/Fetched';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { BeamRow } from '@/components/pages/beams/BeamRow';
import { useBeamsQuery } from '@/components/pages/beams/services/api';

export const RunningOutScreen = () => {
  const { t } = useTranslation();
  const query = useBeamsQuery();

  return (
    <LiveScreen title={t('beams.runningOut')} subtitle={t('beams.soonestFirst')} scroll={false}>
      <Fetched query={query}>
        {(beams) => (
          <GroupedList
            items={beams}
            keyOf={({ id }) => id}
            renderRow={(beam) => <BeamRow beam={beam} />}
            empty={
              <EmptyState
                icon="timer-sand"
                title={t('beams.empty')}
                message={t('beams.emptyHint')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Fetched>
    </LiveScreen>
  );
};
