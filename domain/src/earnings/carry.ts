import { Big } from 'big.js';
import { compact, intersection, isEqual, sumBy } from 'es-toolkit';

import type { CarriedLine, PayLine, WorkLine } from '../contracts/earnings';
import { isWork, metresIn, totalOf } from './lines';

const causesOf = (before: readonly PayLine[], after: readonly PayLine[]): CarriedLine['causes'] => {
  const differs = (read: (work: WorkLine[]) => unknown) =>
    !isEqual(read(before.filter(isWork)), read(after.filter(isWork)));
  const styleIdsIn = (lines: readonly PayLine[]) =>
    lines.filter(isWork).map(({ styleId }) => styleId);
  const keptStyleIds = intersection(styleIdsIn(before), styleIdsIn(after));
  const adjustmentIdsIn = (lines: readonly PayLine[]) =>
    lines.flatMap((line) => ('id' in line ? line.id : []));

  // A new density moves either the picks or the metres of the same counts, and never both.
  const counts = differs((work) => sumBy(work, (line) => line.picks)) && differs(metresIn);
  const rate = differs((work) =>
    work
      .filter((line) => keptStyleIds.includes(line.styleId))
      .map((line) => `${line.styleId} ${line.per} ${line.rate}`)
      .sort(),
  );
  const style =
    !counts &&
    !rate &&
    differs((work) => work.map((line) => `${line.styleId} ${line.quantity}`).sort());
  const adjustment = !isEqual(adjustmentIdsIn(before), adjustmentIdsIn(after));
  return compact([
    counts && 'counts',
    style && 'style',
    rate && 'rate',
    adjustment && 'adjustment',
  ]);
};

/** What one operator is owed, or owes, because a closed period's lines are no longer those that were settled. */
export const carriedLineOf = (
  settled: readonly PayLine[],
  fresh: readonly PayLine[],
  { decimals, ...when }: Pick<CarriedLine, 'date' | 'period'> & { decimals: number },
): CarriedLine | null => {
  const [was, now] = [totalOf(settled, decimals), totalOf(fresh, decimals)];
  if (was === now) return null;
  return {
    kind: 'carried',
    ...when,
    causes: causesOf(settled, fresh),
    was,
    now,
    amount: new Big(now).minus(was).toFixed(decimals),
  };
};
