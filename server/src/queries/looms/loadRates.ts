import type { Rate, Rates } from '@weftwatch/domain/figures/records';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { PastRate } from '../../db/models/PastRate';
import { groupByLoom } from '../../db/rows';

export type PastRatesByLoom = Map<string, Rates['past']>;

/** The rated speeds and densities that looms have given up since an instant. */
export const loadPastRates = async (
  { transaction }: Context,
  loomIds: string[],
  since: number,
): Promise<PastRatesByLoom> => {
  const rates = await PastRate.findAll({
    where: { loomId: loomIds, endAt: { [Op.gt]: new Date(since) } },
    order: ['endAt'],
    raw: true,
    transaction,
  });
  return groupByLoom(rates.map((rate) => ({ ...rate, endAt: rate.endAt.getTime() })));
};

export const ratesOf = (loom: Rate & { id: string }, pastRates: PastRatesByLoom): Rates => ({
  current: loom,
  past: pastRates.get(loom.id) ?? [],
});
