import { creditChangesOf, type RunRecords } from '@weftwatch/domain/figures/records';
import { operatorPeriodsIn } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { cutAtEdges, spanAround, type Span } from '@weftwatch/domain/spans';
import { once } from 'es-toolkit';
import { Op } from 'sequelize';

import { readTogether, type Context } from '../../db/context';
import { findInBulk } from '../../db/findInBulk';
import { Beam } from '../../db/models/Beam';
import type { LoomRow } from '../../db/models/Loom';
import { anyOf, groupByLoom, idsOf, spanOf } from '../../db/rows';
import { selectHistories } from '../../db/sql/read/selectHistories';
import type { CalculatedLoom } from '../looms/listLooms';
import { handCountedUntilIn, loadPastCountings } from '../looms/loadCountings';
import { historyOf } from '../looms/loadHistories';
import { loadPastSetups, setupsOf } from '../looms/loadSetups';
import { loadAssignments } from '../schedule/loadAssignments';
import type { StoredRun } from '../schedule/storedRuns';
import { inRun, loadBuckets, loadCounts } from './loadProduction';

const loadBeams = async ({ transaction }: Context, run: Span, loomIds: string[]) => {
  const beams = await findInBulk(Beam, ['id', 'loomId', 'startAt', 'endAt'], {
    where: {
      loomId: anyOf(loomIds),
      voidedAt: null,
      startAt: { [Op.lt]: new Date(run.endAt) },
      [Op.or]: [{ endAt: null }, { endAt: { [Op.gt]: new Date(run.startAt) } }],
    },
    transaction,
  });
  return groupByLoom(beams.map((beam) => ({ id: beam.id, loomId: beam.loomId, ...spanOf(beam) })));
};

export interface LoomRun extends RunRecords {
  loomId: string;
  run: StoredRun;
}

export interface RecordOptions {
  /** How far back the history is wanted, if further than the first run's start. */
  since?: number | null;
  /** A gateway loom's picks do not depend on its ended stoppages, which are the slowest to load. */
  withoutDowntime?: boolean;
  withoutOperators?: boolean;
  /** Otherwise a loom's buckets come summed into one, wherever that gives the same figures. */
  everyBucket?: boolean;
}

/** Everything that the calculation needs about each of some looms, in each of some runs. */
export const loadRunRecords = async (
  context: Context,
  runs: readonly StoredRun[],
  looms: readonly CalculatedLoom[],
  { since, withoutDowntime, withoutOperators, everyBucket }: RecordOptions = {},
) => {
  if (runs.length === 0) return [];
  const loomIds = idsOf(looms);
  const span = spanAround(runs);
  const readCounts = once(() => loadCounts(context, runs, loomIds));
  const readHistories = async () => {
    const counted = withoutDowntime ? await readCounts() : null;
    const withEnded = counted
      ? looms.filter(({ id, gatewayId }) => !gatewayId || counted.has(id))
      : looms;
    return selectHistories(
      context,
      { ...span, startAt: since ?? span.startAt },
      { loomIds, withEndedIds: idsOf(withEnded), withReasons: !withoutDowntime },
    );
  };
  const [histories, counts, bucketSums, pastSetups, assignments, beams, countings] =
    await readTogether(context, [
      readHistories,
      readCounts,
      () => loadBuckets(context, runs, everyBucket ? [] : looms, { apart: false }),
      () => loadPastSetups(context, looms, span.startAt),
      () => loadAssignments(context, withoutOperators ? [] : runs, loomIds),
      () => loadBeams(context, span, loomIds),
      () => loadPastCountings(context, loomIds, Math.min(...runs.map(({ endAt }) => endAt))),
    ]);

  const records = runs.flatMap((run) =>
    looms.map((loom): LoomRun => ({
      run,
      loomId: loom.id,
      history: historyOf(loom, histories),
      setups: setupsOf(loom, pastSetups),
      operatorPeriods: operatorPeriodsIn(run, assignments.get(loom.id) ?? []),
      beams: beams.get(loom.id) ?? [],
      counts: inRun(counts, loom, run),
      buckets: [],
      handCountedUntil: handCountedUntilIn(run, loom, countings.get(loom.id)),
    })),
  );

  const divided = groupByLoom(
    records.filter(
      (one) =>
        everyBucket ||
        one.counts.length > 0 ||
        cutAtEdges(one.run, creditChangesOf(one)).length > 1,
    ),
  );
  const bucketsApart = await loadBuckets(
    context,
    runs,
    looms.filter(({ id }) => divided.has(id)),
    { apart: true },
  );
  for (const one of records) {
    one.buckets = inRun(
      divided.has(one.loomId) ? bucketsApart : bucketSums,
      { id: one.loomId },
      one.run,
    );
  }
  return records;
};

export const loadLoomRun = async (
  context: Context,
  run: StoredRun,
  loom: LoomRow,
  options?: RecordOptions,
) => orNotFound((await loadRunRecords(context, [run], [loom], options)).at(0));
