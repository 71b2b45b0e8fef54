import type * as Api from '@weftwatch/domain/contracts/types';
import { picksFromPanel } from '@weftwatch/domain/counts';
import { sumOutput } from '@weftwatch/domain/efficiency';
import { addedPicksOf, hasAmount } from '@weftwatch/domain/figures/layCounts';
import type { Count } from '@weftwatch/domain/figures/records';
import type { RunFigures } from '@weftwatch/domain/figures/runFigures';
import { toIso, toIsoOrNull } from '@weftwatch/domain/time';

import type { StoredDialReading } from '../../db/sql/read/searches';

export const NO_FIGURES: RunFigures = { rows: [], counts: [], gaps: [] };

const presentCount = (count: Count, figures: RunFigures) => {
  const laid = figures.counts.find((other) => other.count.id === count.id);
  return {
    id: count.id,
    at: toIso(count.at),
    picks: laid ? addedPicksOf(laid) : 0,
    panelPicks: hasAmount(count)
      ? null
      : picksFromPanel(count.runMinutes ?? 0, count.picksPerMin ?? 0),
  };
};

/** `counts` are the run's, with any baseline among them. */
export const presentRunCount = (figures: RunFigures, counts: readonly Count[]): Api.RunCount => {
  const { picks, capacity, uncountedCapacity } = sumOutput(figures.rows);

  return {
    picks,
    capacity,
    uncountedCapacity,
    lastCountAt: toIsoOrNull(figures.counts.at(-1)?.count.at ?? null),
    counts: counts.map((count) => presentCount(count, figures)),
  };
};

export const presentDialReading = ({
  id,
  at,
  opensRun,
  madeAt,
  reading,
  rolledOver,
}: StoredDialReading) => ({
  id,
  at: toIso(at),
  opensRun,
  madeAt: toIso(madeAt),
  reading,
  rolledOver,
});
