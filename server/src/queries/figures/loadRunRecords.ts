import type { RunRecords } from '@weftwatch/domain/figures/records';
import { cutAtEdges, type Span } from '@weftwatch/domain/spans';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { Beam } from '../../db/models/Beam';
import type { LoomRow } from '../../db/models/Loom';
import { groupByLoom, idsOf, spanOf } from '../../db/rows';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { historyOf } from '../looms/loadHistories';
import { loadPastRates, ratesOf } from '../looms/loadRates';
import { loadOperatorPeriods } from '../schedule/loadOperatorPeriods';
import type { StoredRun } from '../schedule/storedRuns';
import { loadBuckets, loadCounts } from './loadProduction';

const loadBeams = async ({ transaction }: Context, run: Span, loomIds: string[]) => {
  const beams = await Beam.findAll({
    where: {
      loomId: loomIds,
      startAt: { [Op.lt]: new Date(run.endAt) },
      [Op.or]: [{ endAt: null }, { endAt: { [Op.gt]: new Date(run.startAt) } }],
    },
    attributes: ['id', 'loomId', 'startAt', 'endAt'],
    raw: true,
    transaction,
  });
  return groupByLoom(beams.map((beam) => ({ id: beam.id, loomId: beam.loomId, ...spanOf(beam) })));
};

export interface RecordOptions {
  /** Neither picks nor capacity depends on the ended stoppages, which are the slowest to load. */
  withoutDowntime?: boolean;
}

/** Everything that the calculation needs about each of some looms in one run. */
export const loadRunRecords = async (
  context: Context,
  run: StoredRun,
  looms: readonly LoomRow[],
  { withoutDowntime = false }: RecordOptions = {},
) => {
  const loomIds = idsOf(looms);
  const histories = await selectHistories(context, run, {
    wholeIds: withoutDowntime ? [] : loomIds,
    briefIds: withoutDowntime ? loomIds : [],
  });
  const pastRates = await loadPastRates(context, loomIds, run.startAt);
  const operatorPeriods = groupByLoom(await loadOperatorPeriods(context, run, loomIds));
  const beams = await loadBeams(context, run, loomIds);
  const counts = await loadCounts(context, run.id, loomIds);

  const isDivided = (id: string) =>
    cutAtEdges(run, [...(operatorPeriods.get(id) ?? []), ...(beams.get(id) ?? [])]).length > 1;
  const buckets = await loadBuckets(context, run.id, loomIds, loomIds.filter(isDivided));

  return looms.map((loom): RunRecords & { loomId: string } => ({
    loomId: loom.id,
    history: historyOf(loom, histories),
    rates: ratesOf(loom, pastRates),
    operatorPeriods: operatorPeriods.get(loom.id) ?? [],
    beams: beams.get(loom.id) ?? [],
    counts: counts.get(loom.id) ?? [],
    buckets: buckets.get(loom.id) ?? [],
  }));
};
