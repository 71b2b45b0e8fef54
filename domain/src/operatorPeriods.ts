import { spanAt, type Span } from './spans';

/** An assignment of one loom. */
export interface AssignmentRecord {
  id: string;
  loomId: string;
  shiftId: string;
  operatorId: string | null;
  date: string;
  lastDate: string;
  repeats: boolean;
  /** Set on a handover. */
  fromAt: number | null;
  /** Set on one that a coming swap will store. Until then it has the id of the one that it follows. */
  isUnstored?: boolean;
}

/** The part of a run for which one operator has a loom. */
export interface OperatorPeriod extends Span {
  operatorId: string;
}

interface RunName {
  shiftId: string;
  date: string;
}

/** The assignments that apply to a loom's run: the one it starts with, then each handover. */
export const assignmentsIn = <T extends AssignmentRecord>(run: RunName, all: readonly T[]) => {
  const covering = all.filter(
    ({ shiftId, date, lastDate }) =>
      shiftId === run.shiftId && date <= run.date && run.date <= lastDate,
  );
  const wholeRun = covering.filter(({ fromAt }) => fromAt === null);
  const first = wholeRun.find(({ repeats }) => !repeats) ?? wholeRun[0];
  const handovers = covering
    .filter(({ fromAt }) => fromAt !== null)
    .sort((a, b) => Number(a.fromAt) - Number(b.fromAt));
  return first ? [first, ...handovers] : handovers;
};

export const operatorPeriodsIn = (
  run: RunName & Span,
  all: readonly AssignmentRecord[],
): OperatorPeriod[] => {
  const inOrder = assignmentsIn(run, all).filter(
    ({ operatorId }, index, assignments) => operatorId !== assignments[index - 1]?.operatorId,
  );
  return inOrder.flatMap(({ operatorId, fromAt }, index) => {
    const startAt = Math.max(fromAt ?? run.startAt, run.startAt);
    const endAt = Math.min(inOrder[index + 1]?.fromAt ?? run.endAt, run.endAt);
    return operatorId && startAt < endAt ? [{ operatorId, startAt, endAt }] : [];
  });
};

/** Whoever had the loom at that time or, once the run is over, last in it. */
export const operatorAt = (run: Span, operatorPeriods: readonly OperatorPeriod[], at: number) => {
  const period =
    at >= run.endAt
      ? operatorPeriods[operatorPeriods.length - 1]
      : spanAt(operatorPeriods, Math.max(at, run.startAt));
  return period?.operatorId ?? null;
};

/** Who is credited with the work of an instant. `ownerId` is set on an operator's own count. */
export const creditedOperatorAt = (
  periods: readonly OperatorPeriod[],
  at: number,
  ownerId?: string | null,
) => ownerId ?? spanAt(periods, at)?.operatorId ?? null;

/** Who had a loom at an instant, going by its assignments. Between runs, nobody has. */
export const assignedOperatorAt = (
  runs: readonly (RunName & Span)[],
  assignments: readonly AssignmentRecord[] | undefined,
  at: number,
) => {
  const run = spanAt(runs, at);
  return run && assignments ? operatorAt(run, operatorPeriodsIn(run, assignments), at) : null;
};
