import type * as Api from '@weftwatch/domain/contracts/types';

import type { Context } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { publishResync } from '../notices/publish';

export const editFactory = async (
  context: Context,
  change: Api.FactoryChange | Partial<Api.AlertRules>,
) => {
  const factory = await lockFactory(context, context.factory.id);
  await factory.update(change, { transaction: context.transaction });
  await publishResync(context);
  return factory.get();
};
