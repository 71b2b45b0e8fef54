import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { OPEN, spanAt } from '@weftwatch/domain/spans';
import { compact, once, partition } from 'es-toolkit';
import { readTogether, type Context } from '../../db/context';
import { Repair } from '../../db/models/Repair';
import { groupByLoom, idsOf } from '../../db/rows';
import { selectGatewayOutput } from '../../db/sql/read/buckets';
import { findDialReadings } from '../../db/sql/read/searches';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { loadNames } from '../accounts/loadNames';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import { listLoomsForTiles, type TileLoom } from '../looms/listLooms';
import { loadPastSetups } from '../looms/loadSetups';
import { runsOverlapping, type StoredRun } from '../schedule/storedRuns';

/** By breakdown, the name of whoever has taken it. */
const loadFitterNames = async (context: Context, stoppageIds: string[]) => {
  if (stoppageIds.length === 0) return new Map<string, never>();
  const repairs = await Repair.findAll({
    where: { stoppageId: stoppageIds },
    raw: true,
    transaction: context.transaction,
  });
  const names = await loadNames(
    context,
    repairs.map(({ takenBy }) => takenBy),
  );
  return new Map(
    repairs.map(({ stoppageId, takenBy }) => [stoppageId, takenBy && names.get(takenBy)]),
  );
};

const loadLoomRecords = async (
  context: Context,
  looms: TileLoom[],
  runs: StoredRun[],
  loomIds: string[] | null,
) => {
  const [linked, manual] = partition(looms, (loom) => loom.gatewayId !== null);
  const dials = manual
    .filter(dialStepOf)
    .map(({ id, counterSeries }) => ({ loomId: id, counterSeries }));
  const since = { startAt: runs[0]?.startAt ?? context.now, endAt: OPEN };
  const loadHistories = (ids: string[] | null, withEndedIds: string[]) =>
    selectHistories(context, since, { loomIds: ids, withEndedIds, withReasons: false });

  const [histories, counts, pastSetups, dialReadings] = await readTogether(context, [
    () => loadHistories(loomIds, idsOf(manual)),
    () => loadCounts(context, runs, loomIds),
    () => loadPastSetups(context, looms, since.startAt),
    () => findDialReadings(context, dials, since),
  ]);

  // A gateway loom needs more only if it has been counted by hand, or set up anew.
  const handCountedIds = idsOf(linked.filter(({ id }) => counts.has(id)));
  const divided = looms.filter(
    ({ id, gatewayId }) => !gatewayId || counts.has(id) || pastSetups.has(id),
  );
  const breakdownIds = [...histories.values()].map(
    ({ stoppages }) => stoppages.find(({ breakdownAt }) => breakdownAt !== null)?.id,
  );
  const [wholeHistories, bucketsApart, fitterNames] = await readTogether(context, [
    () => loadHistories(handCountedIds, handCountedIds),
    () => loadBuckets(context, runs, divided, { apart: true }),
    () => loadFitterNames(context, compact(breakdownIds)),
  ]);

  return {
    counts,
    histories: new Map([...histories, ...wholeHistories]),
    bucketsApart,
    pastSetups,
    fitterNames,
    dialReadings: groupByLoom(dialReadings),
  };
};

/** The records that the tiles of some looms depend on, or with `null` of all. */
export const loadTileRecords = async (context: Context, loomIds: string[] | null) => {
  const { now } = context;
  const readLooms = once(() => listLoomsForTiles(context, loomIds));
  const readRuns = once(() =>
    runsOverlapping(context, { startAt: now - COUNT_GRACE, endAt: now + 1 }),
  );
  // The looms are read before their records, so that a tile holds all that its revision promises.
  const readRecords = async () =>
    loadLoomRecords(context, await readLooms(), await readRuns(), loomIds);
  // Gateways' picks raise no revision, so a whole floor's need not wait for its looms.
  const readGatewayOutput = async () => {
    const linkedIds = loomIds && idsOf((await readLooms()).filter(({ gatewayId }) => gatewayId));
    return selectGatewayOutput(context, spanAt(await readRuns(), now)?.id ?? null, linkedIds);
  };

  const [runs, looms, fromGateways, records] = await readTogether(context, [
    readRuns,
    readLooms,
    readGatewayOutput,
    readRecords,
  ]);
  const current = spanAt(runs, now);
  const ended = runs.findLast(({ endAt }) => endAt <= now);
  return { now, looms, current, ended, ...fromGateways, ...records };
};

export type TileRecords = Awaited<ReturnType<typeof loadTileRecords>>;
