import { gapsIn } from '@weftwatch/domain/figures/gaps';
import { canSupervise } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import type { Span } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { GatewaySilence } from '../../db/models/GatewaySilence';
import { GatewayState } from '../../db/models/GatewayState';
import type { LoomRow } from '../../db/models/Loom';
import { loadLoomRun } from '../../queries/figures/loadRunRecords';
import { isSilentSince } from '../../queries/gateways/loadGatewayStates';
import type { StoredRun } from '../../queries/schedule/storedRuns';
import { madeAtOrNow } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writeOnce';

/** When the silence began in which a count was made, or `null` if the gateway was being heard. */
const findSilenceStart = async (context: WriteContext, loom: LoomRow, run: Span) => {
  const { transaction } = context;
  const madeAt = new Date(madeAtOrNow(context));
  const past = await GatewaySilence.findOne({
    where: { loomId: loom.id, endAt: { [Op.gt]: madeAt } },
    order: ['endAt'],
    transaction,
  });
  if (past) return past.startAt?.getTime() ?? run.startAt;

  const state = orNotFound(await GatewayState.findByPk(loom.id, { transaction }));
  return isSilentSince(context, state.heardAt) ? (state.counter.good?.at ?? run.startAt) : null;
};

/**
 * The time for which a count on a gateway loom stands in: the silence in which it was made, or else
 * the latest stretch of its run in which the loom ran and the gateway sent no picks.
 */
export const findGatewayGap = async (
  context: WriteContext,
  loom: LoomRow,
  run: StoredRun,
  countedAt: number,
): Promise<Span> => {
  if (!canSupervise(context.member)) throw new Refusal('loom_has_gateway');

  const silentFrom = await findSilenceStart(context, loom, run);
  if (silentFrom !== null && silentFrom < countedAt) {
    return { startAt: Math.max(silentFrom, run.startAt), endAt: countedAt };
  }

  const { history, buckets, handCountedUntil } = await loadLoomRun(context, run, loom, {
    everyBucket: true,
  });
  const gap = gapsIn(
    { startAt: run.startAt, endAt: countedAt },
    history,
    buckets,
    context.now,
  ).findLast(
    ({ startAt, runningMs }) =>
      startAt < handCountedUntil || runningMs >= context.factory.offlineMinutes * MINUTE,
  );
  if (!gap) throw new Refusal('loom_has_gateway');
  return gap;
};
