import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { PayAdjustment } from '../../db/models/PayAdjustment';
import { PayPeriod } from '../../db/models/PayPeriod';
import { PieceRate } from '../../db/models/PieceRate';
import { decimalsOf } from '../../queries/earnings/payRecords';
import { publishResync } from '../notices/publish';

const checkNewCurrency = async (context: Context, currency: string) => {
  decimalsOf(currency);
  const amounts =
    (await PieceRate.count(within(context))) +
    (await PayAdjustment.count(within(context))) +
    (await PayPeriod.count(within(context)));
  if (amounts > 0) throw fieldRefusal('currency_in_use', 'currency');
};

export const editFactory = async (
  context: Context,
  change: Api.FactoryChange | Partial<Api.AlertRules>,
) => {
  const factory = await lockFactory(context, context.factory.id);
  if ('currency' in change && change.currency && change.currency !== factory.currency)
    await checkNewCurrency(context, change.currency);
  await factory.update(change, { transaction: context.transaction });
  await publishResync(context);
  return factory.get();
};
