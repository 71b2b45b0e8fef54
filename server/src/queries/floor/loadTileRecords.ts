import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { OPEN, spanAt } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';
import { compact, partition } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { GatewayState } from '../../db/models/GatewayState';
import type { LoomRow } from '../../db/models/Loom';
import { Stoppage } from '../../db/models/Stoppage';
import { groupByLoom, idsOf } from '../../db/rows';
import { findDialReadings } from '../../db/sql/read/searches';
import { selectHistories } from '../../db/sql/read/selectHistories';
import { loadNames } from '../accounts/loadNames';
import { loadBuckets, loadCounts } from '../figures/loadProduction';
import { listLooms } from '../looms/listLooms';
import { loadPastSetups } from '../looms/loadSetups';
import { runsOverlapping } from '../schedule/storedRuns';

/** The speeds of those gateway looms whose counter has moved within `offlineMinutes`. */
const loadSpeeds = async ({ factory, now, transaction }: Context, loomIds: string[]) => {
  if (loomIds.length === 0) return new Map<string, number>();
  const states = await GatewayState.findAll({
    where: {
      loomId: loomIds,
      speedAt: { [Op.gt]: new Date(now - factory.offlineMinutes * MINUTE) },
    },
    attributes: ['loomId', 'picksPerMin'],
    raw: true,
    transaction,
  });
  return new Map(states.map(({ loomId, picksPerMin }) => [loomId, picksPerMin]));
};

/** By loom, who has taken its breakdown. */
const loadFitterNames = async (context: Context, looms: LoomRow[]) => {
  const loomIds = idsOf(
    looms.filter(({ status }) => status === 'breakdown' || status === 'offline'),
  );
  if (loomIds.length === 0) return new Map<string, string | undefined>();
  const taken = await Stoppage.findAll({
    where: { loomId: loomIds, endAt: null },
    attributes: ['loomId'],
    include: { association: 'repair', attributes: ['takenBy'], required: true },
    transaction: context.transaction,
  });
  const names = await loadNames(
    context,
    taken.map(({ repair }) => repair?.takenBy),
  );
  return new Map(taken.map(({ loomId, repair }) => [loomId, names.get(repair?.takenBy ?? '')]));
};

/** The records that tiles depend on, which leaves out operators, beams and gateways' past stops. */
export const loadTileRecords = async (context: Context, loomIds?: string[]) => {
  const { now } = context;
  // The looms are read before their records, so that a tile holds all that its revision promises.
  const [looms, runs] = await Promise.all([
    listLooms(context, loomIds && { id: loomIds }),
    runsOverlapping(context, { startAt: now - COUNT_GRACE, endAt: now + 1 }),
  ]);
  const counts = await loadCounts(context, runs, loomIds ?? null);
  const [linked, manual] = partition(looms, (loom) => loom.gatewayId !== null);
  const [handCounted, gatewayOnly] = partition(linked, ({ id }) => counts.has(id));
  const current = spanAt(runs, now);
  const ended = runs.findLast(({ endAt }) => endAt <= now);
  const dials = manual
    .filter(dialStepOf)
    .map(({ id, counterSeries }) => ({ loomId: id, counterSeries }));
  const since = { startAt: runs[0]?.startAt ?? now, endAt: OPEN };

  const setUpAnew = looms.filter(({ setupChangedAt }) => Number(setupChangedAt) > since.startAt);
  const [buckets, endedBuckets, histories, pastSetups, speeds, dialReadings] = await Promise.all([
    loadBuckets(
      context,
      compact([current]),
      loomIds ?? null,
      idsOf([...handCounted, ...setUpAnew]),
    ),
    loadBuckets(context, compact([ended]), idsOf(manual), []),
    selectHistories(context, since, {
      wholeIds: idsOf([...manual, ...handCounted]),
      briefIds: idsOf(gatewayOnly),
    }),
    loadPastSetups(context, looms, since.startAt),
    loadSpeeds(context, idsOf(linked)),
    findDialReadings(context, dials, since),
  ]);
  return {
    looms,
    counts,
    current: current && { run: current, buckets },
    ended: ended && { run: ended, buckets: endedBuckets },
    histories,
    pastSetups,
    speeds,
    fitterNames: await loadFitterNames(context, looms),
    dialReadings: groupByLoom(dialReadings),
  };
};

export type TileRecords = Awaited<ReturnType<typeof loadTileRecords>>;
