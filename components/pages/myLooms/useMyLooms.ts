import { selectLooms, selectRuns, type LoomView } from '@/services/floor/selectors';
import { useAccess } from '@/services/floor/useAccess';
import { useFactoryTime } from '@/services/floor/useFactoryTime';
import { useAppSelector, useMember, useNow } from '@/services/redux/hooks';

export interface MyLoom {
  loom: LoomView;
  /** On a loom that is not theirs yet: when it will be, later today. */
  startsAt?: number;
  /** Their shift is over: they may only count it, or end a stop that they began. */
  isAfterShift?: boolean;
}

/** An operator's looms: those to work or count now, in a steady order, then those of later today. */
export const useMyLooms = (): MyLoom[] => {
  const { canWrite, canCount, runsToCount, startedStopOn } = useAccess();
  const { dateOf, today } = useFactoryTime();
  const userId = useMember()?.userId;
  const now = useNow();
  const runs = useAppSelector(selectRuns);
  const looms = useAppSelector(selectLooms);

  const isMine = (loom: LoomView) => canWrite(loom) || canCount(loom) || startedStopOn(loom);
  const later = looms.flatMap((loom) => {
    const period = runs
      .flatMap((run) => run.operatorPeriods[loom.id] ?? [])
      .find(
        ({ operatorId, startAt }) =>
          operatorId === userId && startAt > now && dateOf(startAt) === today,
      );
    return period && !isMine(loom) ? { loom, startsAt: period.startAt } : [];
  });
  const isAfterShift = (loom: LoomView) =>
    !canWrite(loom) && runsToCount(loom).every(({ endAt }) => endAt <= now);

  return [
    ...looms.filter(isMine).map((loom) => ({ loom, isAfterShift: isAfterShift(loom) })),
    ...later,
  ];
};
