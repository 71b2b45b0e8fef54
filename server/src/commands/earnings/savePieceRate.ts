import type * as Api from '@weftwatch/domain/contracts/types';
import { rateFor } from '@weftwatch/domain/earnings/lines';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { Big } from 'big.js';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { PayPeriod } from '../../db/models/PayPeriod';
import { PieceRate } from '../../db/models/PieceRate';
import { Style } from '../../db/models/Style';
import { decimalsOf } from '../../queries/earnings/payRecords';
import { listPieceRates } from '../../queries/settings/listPieceRates';
import { markPayChanged } from '../figures/markStale';
import { publishResync } from '../notices/publish';

export const setPieceRate = async (
  context: Context,
  { styleId, from, per, amount }: Api.NewPieceRate,
) => {
  const { currency } = await lockFactory(context, context.factory.id);
  if (styleId) orNotFound(await Style.findOne(within(context, { id: styleId })));

  // "1.8" and "1.800" are one rate, and so are written alike.
  const [, fraction = ''] = new Big(amount).toFixed().split('.');
  const written = new Big(amount).toFixed(Math.max(fraction.length, decimalsOf(currency)));
  const [rate] = await PieceRate.findOrBuild(within(context, { styleId, from }));
  await rate.set({ per, amount: written }).save({ transaction: context.transaction });

  await markPayChanged(context, from);
  await publishResync(context);
  return { id: rate.id, styleId, from, per, amount: written };
};

export const removePieceRate = async (context: Context, id: string) => {
  await lockFactory(context, context.factory.id);
  const rate = orNotFound(await PieceRate.findOne(within(context, { id })));
  const others = (await listPieceRates(context)).filter((other) => other.id !== rate.id);
  const isInClosedPeriod = await PayPeriod.count(within(context, { to: { [Op.gte]: rate.from } }));
  const instead = rateFor(others, {
    styleId: rate.styleId,
    date: rate.from,
  });
  if (isInClosedPeriod && !instead) throw new Refusal('rate_was_paid');

  await rate.destroy({ transaction: context.transaction });
  await markPayChanged(context, rate.from);
  await publishResync(context);
};
