import { canSupervise } from '@weftwatch/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { HallChips } from '@/components/pages/floor/HallChips';
import { RunChoice } from '@/components/pages/production/RunChoice';
import { useLikelyRun } from '@/components/pages/production/useLikelyRun';
import { CountRound } from '@/components/pages/shiftEnd/CountRound';
import type { ScreenProps } from '@/constants/routes';
import { isSameRun, runKey } from '@/services/floor/runs';
import { selectLooms } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const ShiftEndCountsScreen = ({ route }: ScreenProps<'ShiftEndCounts'>) => {
  const { t } = useTranslation();
  const { hoursOf } = useFactoryTime();
  const { runsToCount } = useAccess();
  const isSupervisor = usePermission(canSupervise);
  const manual = useAppSelector(selectLooms).filter((loom) => !loom.gatewayId);
  const { runs, likely } = useLikelyRun(manual);

  // Chosen once: the bell may ring, or the last count come in, in the middle of a round.
  const [chosen, setChosen] = useState(likely);
  const [hall, setHall] = useState(
    manual.find((loom) => loom.hall === route.params.hall)?.hall ?? null,
  );
  const run = runs.find((other) => isSameRun(other, chosen)) ?? runs.at(-1);

  return (
    <LiveScreen
      title={t('shiftEnd.title')}
      subtitle={run && joinFacts(run.name, hoursOf(run))}
      width="wide"
      scroll={false}
    >
      {run ? (
        <CountRound
          key={`${runKey(run)} ${hall}`}
          run={run}
          looms={manual.filter(
            (loom) => runsToCount(loom).includes(run) && (hall === null || loom.hall === hall),
          )}
        >
          {isSupervisor && <HallChips among={manual} value={hall} onChange={setHall} />}
          <RunChoice runs={runs} value={run} onChange={setChosen} />
        </CountRound>
      ) : (
        <EmptyState icon="counter" title={t('shiftEnd.empty')} message={t('shiftEnd.emptyHint')} />
      )}
    </LiveScreen>
  );
};
