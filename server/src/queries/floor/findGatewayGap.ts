import { gapsIn } from '@weftwatch/domain/figures/gaps';
import { orNotFound } from '@weftwatch/domain/refusal';
import { intersect, type Span } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';
import { compact } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { GatewaySilence } from '../../db/models/GatewaySilence';
import { GatewayState } from '../../db/models/GatewayState';
import { LongRise } from '../../db/models/LongRise';
import type { LoomRow } from '../../db/models/Loom';
import { overlapping, spanOf } from '../../db/rows';
import { loadLoomRun } from '../figures/loadRunRecords';
import { isSilentSince } from '../gateways/loadGatewayStates';
import type { StoredRun } from '../schedule/storedRuns';

/** When the silence began in which a count was made, or `null` if the gateway was being heard. */
const findSilenceStart = async (context: Context, loom: LoomRow, run: Span, madeAt: number) => {
  const { transaction } = context;

  const past = await GatewaySilence.findOne({
    where: { loomId: loom.id, endAt: { [Op.gt]: new Date(madeAt) } },
    order: ['endAt'],
    transaction,
  });
  if (past) return past.startAt?.getTime() ?? run.startAt;

  const state = orNotFound(await GatewayState.findByPk(loom.id, { transaction }));
  return isSilentSince(context, state.heardAt) ? (state.counter.good?.at ?? run.startAt) : null;
};

/** The latest silence in a span of which the gateway kept no readings, so that its picks lie by guess. */
const findUnrecordedSilence = async ({ transaction }: Context, loomId: string, span: Span) => {
  const silences = await GatewaySilence.findAll({
    where: { loomId, ...overlapping(span) },
    transaction,
  });
  const rise = await LongRise.findOne({
    where: {
      loomId,
      endAt: { [Op.gt]: new Date(span.startAt) },
      startAt: compact(silences.map(({ startAt }) => startAt)),
    },
    order: [['endAt', 'DESC']],
    transaction,
  });
  return rise && intersect(spanOf(rise), span);
};

/**
 * The time for which a count on a gateway loom stands in: the silence in which it was made, or else
 * the latest stretch of its run in which the loom ran and the gateway sent no picks, or no readings.
 */
export const findGatewayGap = async (
  context: Context,
  loom: LoomRow,
  run: StoredRun,
  { madeAt, countedAt }: { madeAt: number; countedAt: number },
): Promise<Span | null> => {
  const silentFrom = await findSilenceStart(context, loom, run, madeAt);
  if (silentFrom !== null && silentFrom < countedAt) {
    return { startAt: Math.max(silentFrom, run.startAt), endAt: countedAt };
  }

  const { history, buckets, handCountedUntil } = await loadLoomRun(context, run, loom, {
    everyBucket: true,
  });
  const counted = { startAt: run.startAt, endAt: countedAt };
  const gap = gapsIn(counted, history, buckets, context.now).findLast(
    ({ startAt, runningMs }) =>
      startAt < handCountedUntil || runningMs >= context.factory.offlineMinutes * MINUTE,
  );
  return gap ?? findUnrecordedSilence(context, loom.id, counted);
};
