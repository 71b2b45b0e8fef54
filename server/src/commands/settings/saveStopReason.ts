import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_STOP_REASONS } from '@weftwatch/domain/limits';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lock, lockFactory } from '../../db/locks';
import { StopReason } from '../../db/models/StopReason';
import { presentStopReason } from '../../queries/settings/listStopReasons';
import { publishResync } from '../notices/publish';
import { retiredAtOf } from '../writes/choices';

const save = async (context: Context, reason: StopReason) => {
  reason.set({ code: reason.code || null, retiredAt: retiredAtOf(reason, context.now) });
  await reason.save({ transaction: context.transaction });
  await publishResync(context);
  return presentStopReason(reason.get());
};

export const addStopReason = async (context: Context, input: Api.NewStopReason) => {
  const factoryId = context.factory.id;
  await lockFactory(context, factoryId);
  if ((await StopReason.count(within(context))) >= MAX_STOP_REASONS)
    throw new Refusal('too_many_reasons');
  return save(context, StopReason.build({ ...input, factoryId }));
};

export const editStopReason = async (
  context: Context,
  id: string,
  change: Api.StopReasonChange,
) => {
  const reason = orNotFound(await StopReason.findOne({ ...within(context, { id }), lock }));
  return save(context, reason.set(change));
};
