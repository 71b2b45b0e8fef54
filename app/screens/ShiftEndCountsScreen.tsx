import { canSupervise } from '@weftwatch/domain/permissions';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { LiveScreen } from '@/components/layout/LiveScreen';
import { HallChips } from '@/components/pages/floor/HallChips';
import { RunChoice } from '@/components/pages/production/RunChoice';
import { useRecentTotals } from '@/components/pages/production/useRunTotals';
import { CountRound } from '@/components/pages/shiftEnd/CountRound';
import type { ScreenProps } from '@/constants/routes';
import { runKey } from '@/services/floor/runs';
import { selectLooms } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, usePermission } from '@/services/redux/hooks';
import { joinFacts } from '@/utils/words';

export const ShiftEndCountsScreen = ({ route }: ScreenProps<'ShiftEndCounts'>) => {
  const { t } = useTranslation();
  const { hoursOf } = useFactoryTime();
  const { runsToCount } = useAccess();
  const { awaitsClosingCount } = useRecentTotals();
  const isSupervisor = usePermission(canSupervise);
  const manual = useAppSelector(selectLooms).filter((loom) => !loom.gatewayId);
  const runs = uniq(manual.flatMap(runsToCount)).sort((a, b) => a.startAt - b.startAt);

  // Chosen once: the bell may ring, or the last count come in, in the middle of a round.
  const [chosenKey, setChosenKey] = useState(() => {
    const unclosed = runs.find((run) =>
      manual.some((loom) => runsToCount(loom).includes(run) && awaitsClosingCount(loom, run)),
    );
    return runKey(unclosed ?? runs.at(-1) ?? {});
  });
  const [hall, setHall] = useState(
    manual.find((loom) => loom.hall === route.params.hall)?.hall ?? null,
  );
  const run = runs.find((other) => runKey(other) === chosenKey) ?? runs.at(-1);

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
          <RunChoice runs={runs} value={run} onChange={(chosen) => setChosenKey(runKey(chosen))} />
          {isSupervisor && <HallChips among={manual} value={hall} onChange={setHall} />}
        </CountRound>
      ) : (
        <EmptyState icon="counter" title={t('shiftEnd.empty')} message={t('shiftEnd.emptyHint')} />
      )}
    </LiveScreen>
  );
};
