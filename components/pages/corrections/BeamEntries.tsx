import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import type { LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { describeMetres, joinFacts } from '@/utils/words';

import { BeamSheet } from '../beams/BeamSheet';
import { usePastBeamsInfiniteQuery } from '../beams/services/api';
import { correctIn, RecordList, voidBy } from './RecordList';

interface BeamEntriesProps {
  loom: LoomView;
}

export const BeamEntries = ({ loom }: BeamEntriesProps) => {
  const { t } = useTranslation();
  const { periodOf } = useFactoryTime();
  const { canCorrect } = useAccess();

  return (
    <RecordList
      query={usePastBeamsInfiniteQuery({ id: loom.id })}
      describe={(beam) => ({
        icon: 'paper-roll-outline',
        title: joinFacts(beam.style, beam.number, beam.warpLot) || t('beams.title'),
        subtitle: joinFacts(
          periodOf({ startAt: beam.loadedAt, endAt: beam.removedAt }),
          t('units.stoppages', { count: beam.stoppageCount }),
        ),
        value: describeMetres(beam.metres),
      })}
      correctionsOf={(beam) =>
        canCorrect({ ...beam, at: beam.loadedAt })
          ? [
              correctIn((onClose) => <BeamSheet loom={loom} original={beam} onClose={onClose} />),
              voidBy({ kind: 'voidBeam', loomId: loom.id, targetId: beam.id }),
            ]
          : []
      }
      empty={
        <EmptyState
          icon="paper-roll-outline"
          title={t('entries.noBeams')}
          message={t('entries.noBeamsHint')}
        />
      }
    />
  );
};
