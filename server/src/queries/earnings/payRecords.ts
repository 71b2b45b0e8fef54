import type * as Api from '@weftwatch/domain/contracts/types';
import type { PayTerms } from '@weftwatch/domain/earnings/lines';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { code as currencyWith } from 'currency-codes';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { PayAdjustment } from '../../db/models/PayAdjustment';
import { PayPeriod } from '../../db/models/PayPeriod';
import { findMember } from '../accounts/listMembers';
import type { Names } from '../accounts/loadNames';
import { loadAuditNames, presentAudit } from '../records/presentAudit';
import { listPieceRates } from '../settings/listPieceRates';
import { loadStyleNames } from '../settings/listStyles';

/** How many decimals a currency's smallest unit has. */
export const decimalsOf = (currency: string) => {
  const found = currencyWith(currency);
  if (!found) throw fieldRefusal('unknown_currency', 'currency');
  return found.digits;
};

export const loadPayTerms = async (context: Context): Promise<PayTerms> => ({
  rates: await listPieceRates(context),
  decimals: decimalsOf(context.factory.currency),
  styleNames: await loadStyleNames(context),
});

export const findPayAdjustments = (context: Context, { from, to, operatorId }: Api.EarningsQuery) =>
  PayAdjustment.findAll({
    ...within(context, { date: { [Op.between]: [from, to] }, ...(operatorId && { operatorId }) }),
    order: ['date', 'receivedAt', 'id'],
  });

export const adjustmentLineOf = ({ id, kind, date, amount, note }: PayAdjustment) => ({
  id,
  kind,
  date,
  amount,
  note,
});

export const presentPayAdjustment = (
  adjustment: PayAdjustment,
  names: Names,
): Api.PayAdjustment => ({
  operatorId: adjustment.operatorId,
  ...adjustmentLineOf(adjustment),
  ...presentAudit(adjustment, adjustment.receivedAt, names),
});

export const listPayAdjustments = async (context: Context, query: Api.EarningsQuery) => {
  if (query.operatorId) await findMember(context, query.operatorId);
  const adjustments = await findPayAdjustments(context, query);
  const names = await loadAuditNames(context, adjustments);
  return adjustments.map((adjustment) => presentPayAdjustment(adjustment, names));
};

/** The latest first, without their statements. */
export const listPayPeriods = (context: Context) =>
  PayPeriod.findAll({
    ...within(context),
    attributes: { exclude: ['statement', 'shifts', 'settled'] },
    order: [['from', 'DESC']],
  });

export const presentPayPeriod = ({ id, from, to, closedAt }: PayPeriod): Api.PayPeriod => ({
  id,
  from,
  to,
  closedAt: closedAt.toISOString(),
});
