import type * as Api from '@weftwatch/domain/contracts/types';
import { picksFromPanel } from '@weftwatch/domain/counts';
import { sumOutput } from '@weftwatch/domain/efficiency';
import { addedPicksOf, hasAmount } from '@weftwatch/domain/figures/layCounts';
import type { Count } from '@weftwatch/domain/figures/records';
import type { RunFigures } from '@weftwatch/domain/figures/runFigures';
import { toIso, toIsoOrNull } from '@weftwatch/domain/time';

import type { StoredDialReading } from '../../db/sql/read/searches';

export const NO_FIGURES: RunFigures = { rows: [], counts: [], gaps: [] };

/** `counts` are the run's, with any baseline among them. */
export const presentRunCount = (figures: RunFigures, counts: readonly Count[]): Api.RunCount => {
  const { picks, capacity, uncountedCapacity } = sumOutput(figures.rows);
  const added = new Map(figures.counts.map((laid) => [laid.count.id, addedPicksOf(laid)]));
  return {
    picks,
    capacity,
    uncountedCapacity,
    lastCountAt: toIsoOrNull(figures.counts.at(-1)?.count.at ?? null),
    counts: counts.map((count) => ({
      id: count.id,
      at: toIso(count.at),
      picks: added.get(count.id) ?? 0,
      panelPicks: hasAmount(count)
        ? null
        : picksFromPanel(count.runMinutes ?? 0, count.picksPerMin ?? 0),
    })),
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
