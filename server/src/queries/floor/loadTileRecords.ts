import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { OPEN, spanAt } from '@weftwatch/domain/spans';
import { partition } from 'es-toolkit';

import { readTogether, type Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { Stoppage } from '../../db/models/Stoppage';
import { groupByLoom, idsOf } from '../../db/rows';
import { selectGatewayOutput } from '../../db/sql/read/recordSums';
import { findDialReadings } from '../../db/sql/read/searches';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { loadNames } from '../accounts/loadNames';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import { listLooms } from '../looms/listLooms';
import { loadPastSetups } from '../looms/loadSetups';
import { runsOverlapping, type StoredRun } from '../schedule/storedRuns';

/** By loom, its open stoppage, with who has taken it. */
const loadOpenStoppages = async (context: Context, looms: LoomRow[]) => {
  const loomIds = idsOf(looms.filter(({ status }) => status !== 'running'));
  const stoppages =
    loomIds.length === 0
      ? []
      : await Stoppage.findAll({
          where: { loomId: loomIds, endAt: null },
          attributes: ['id', 'loomId', 'reasonId', 'enteredBy'],
          include: { association: 'repair', attributes: ['takenBy'] },
          raw: true,
          nest: true,
          transaction: context.transaction,
        });
  const names = await loadNames(
    context,
    stoppages.map(({ repair }) => repair?.takenBy),
  );

  return new Map(
    stoppages.map(({ id, loomId, reasonId, enteredBy, repair }) => [
      loomId,
      { id, reasonId, enteredBy, fitterName: names.get(repair?.takenBy ?? '') },
    ]),
  );
};

const loadLoomRecords = async (context: Context, runs: StoredRun[], loomIds?: string[]) => {
  // The looms are read before their records, so that a tile holds all that its revision promises.
  const looms = await listLooms(context, loomIds && { id: loomIds });
  const [linked, manual] = partition(looms, (loom) => loom.gatewayId !== null);
  const dials = manual
    .filter(dialStepOf)
    .map(({ id, counterSeries }) => ({ loomId: id, counterSeries }));
  const since = { startAt: runs[0]?.startAt ?? context.now, endAt: OPEN };

  const [histories, counts, pastSetups, openStoppages, dialReadings] = await readTogether(context, [
    () => selectHistories(context, since, idsOf(looms), idsOf(manual)),
    () => loadCounts(context, runs, loomIds ?? null),
    () => loadPastSetups(context, looms, since.startAt),
    () => loadOpenStoppages(context, looms),
    () => findDialReadings(context, dials, since),
  ]);

  // A gateway loom needs more only if it has been counted by hand, or set up anew.
  const handCountedIds = idsOf(linked.filter(({ id }) => counts.has(id)));
  const divided = looms.filter(
    ({ id, gatewayId }) => !gatewayId || counts.has(id) || pastSetups.has(id),
  );
  const [wholeHistories, bucketsApart] = await readTogether(context, [
    () => selectHistories(context, since, handCountedIds, handCountedIds),
    () => loadBuckets(context, runs, divided, { apart: true }),
  ]);

  return {
    looms,
    counts,
    histories: new Map([...histories, ...wholeHistories]),
    bucketsApart,
    pastSetups,
    openStoppages,
    dialReadings: groupByLoom(dialReadings),
  };
};

/** The records that the tiles of all looms, or some, depend on. */
export const loadTileRecords = async (context: Context, loomIds?: string[]) => {
  const { now } = context;
  const runs = await runsOverlapping(context, { startAt: now - COUNT_GRACE, endAt: now + 1 });
  const current = spanAt(runs, now);
  const [fromGateways, records] = await readTogether(context, [
    () => selectGatewayOutput(context, current?.id ?? null, loomIds ?? null),
    () => loadLoomRecords(context, runs, loomIds),
  ]);
  return { current, ended: runs.findLast(({ endAt }) => endAt <= now), fromGateways, ...records };
};

export type TileRecords = Awaited<ReturnType<typeof loadTileRecords>>;
