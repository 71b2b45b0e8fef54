import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_WRITE_AGE, PAGE_SIZE } from '@weftwatch/domain/limits';
import { orNotFound } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { toIso } from '@weftwatch/domain/time';
import { pick } from 'es-toolkit';
import { Op, type Attributes } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { RunDoubt } from '../../db/models/RunDoubt';
import { readCursor } from '../../db/paging';
import { idsOf, included } from '../../db/rows';
import { calculateRun } from '../figures/calculateRows';
import { loadConfirmations, loadRunDoubts, openDoubtsOf } from '../figures/findDoubts';
import { loadCounts } from '../figures/loadProduction';
import { loadGatewayStates } from '../gateways/loadGatewayStates';
import { listLooms } from '../looms/listLooms';
import { loadStoppages } from '../records/presentStoppages';
import { runAt, runsOverlapping, storedRunOf, type StoredRun } from '../schedule/storedRuns';
import { findDoubtfulBeams } from './findDoubtfulBeams';

const presentDoubt = (doubt: Attributes<RunDoubt>, run: StoredRun, code: string): Api.Check => ({
  id: `${doubt.kind} ${doubt.loomId} ${run.id}`,
  kind: doubt.kind,
  loomId: doubt.loomId,
  name: code,
  startAt: doubt.startAt.toISOString(),
  endAt: doubt.endAt.toISOString(),
  run: {
    ...pick(run, ['shiftId', 'shiftName', 'date']),
    picks: doubt.picks,
    capacity: doubt.capacity,
  },
});

const findDoubtsUnderWay = async (context: Context) => {
  const run = await runAt(context, context.now);
  if (!run) return [];
  const looms = await listLooms(context, {
    id: [...(await loadCounts(context, [run], null)).keys()],
  });
  const codes = new Map(looms.map(({ id, code }) => [id, code]));
  const confirmations = await loadConfirmations(context, run);
  return calculateRun(context, run, looms, (figures, records) =>
    openDoubtsOf(figures, records, confirmations, context.now).map((doubt) =>
      presentDoubt(doubt, run, orNotFound(codes.get(doubt.loomId))),
    ),
  );
};

const findGuessedEnds = async (context: Context) => {
  const stoppages = await loadStoppages({
    ...within(context, {
      endedBy: 'guess',
      enteredBy: { [Op.ne]: null },
      voidedAt: null,
      startAt: { [Op.gt]: new Date(context.now - MAX_WRITE_AGE) },
    }),
    order: [['startAt', 'DESC'], 'id'],
  });
  return stoppages.map(({ id, loomId, loom, startAt, endAt }): Api.Check => ({
    id,
    kind: 'unknown_end',
    loomId,
    name: included(loom).code,
    startAt: startAt.toISOString(),
    endAt: endAt?.toISOString() ?? null,
    stoppageId: id,
  }));
};

const findDoubtfulCounters = async (context: Context) =>
  (await loadGatewayStates(context, { onlyDoubtful: true })).map((state): Api.Check => {
    const { code, gatewayId } = included(state.loom);
    const { loomId, counterBreak, picklessSince } = state;
    const about = {
      id: `counter ${loomId}`,
      kind: 'counter' as const,
      loomId,
      name: code,
      gatewayId: orNotFound(gatewayId),
    };
    if (!counterBreak)
      return { ...about, startAt: orNotFound(picklessSince).toISOString(), endAt: null };
    const { startAt, endAt, from, to } = counterBreak;
    return { ...about, startAt: toIso(startAt), endAt: toIso(endAt), counter: { from, to } };
  });

const findRefusedGateways = async (context: Context) => {
  const gateways = await Gateway.findAll({
    ...within(context, { revoked: false, refusedSince: { [Op.ne]: null } }),
    order: ['name'],
  });
  return gateways.map(({ id, name, refusedSince }): Api.Check => ({
    id,
    kind: 'gateway',
    loomId: null,
    name,
    startAt: orNotFound(refusedSince).toISOString(),
    endAt: null,
    gatewayId: id,
  }));
};

/** What is going on comes first, and then the ended runs that can still be corrected, latest first. */
export const listChecks = async (
  context: Context,
  { cursor, from = '', to }: Api.ChecksQuery,
): Promise<Api.CheckPage> => {
  const { factory, now } = context;
  const [runs, ...ongoing] = await Promise.all([
    runsOverlapping(context, { startAt: now - MAX_WRITE_AGE, endAt: now }),
    findRefusedGateways(context),
    findDoubtfulCounters(context),
    findGuessedEnds(context),
    findDoubtfulBeams(context),
    findDoubtsUnderWay(context),
  ]);
  const isWanted = (date: string) => !to || date <= to;
  const first = ongoing
    .flat()
    .filter((check) =>
      isWanted(check.run?.date ?? dateAt(factory.timeZone, Date.parse(check.startAt))),
    );

  // The rows come from several tables, so the cursor holds the number that were read.
  const offset = cursor ? Math.max(0, readCursor(cursor).value) : 0;
  const items = first.slice(offset, offset + PAGE_SIZE);
  const where = { runId: idsOf(runs.filter(({ date }) => from <= date && isWanted(date))) };
  const [count, doubts] = await Promise.all([
    RunDoubt.count({ where }),
    loadRunDoubts(where, {
      offset: Math.max(0, offset - first.length),
      limit: PAGE_SIZE - items.length,
    }),
  ]);
  items.push(
    ...doubts.map((doubt) =>
      presentDoubt(doubt, storedRunOf(included(doubt.run)), included(doubt.loom).code),
    ),
  );

  const total = first.length + count;
  const read = offset + PAGE_SIZE;
  return { items, total, nextCursor: read < total ? `${read}_${factory.id}` : null };
};
