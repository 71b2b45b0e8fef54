import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { isInDebt } from '@weftwatch/domain/earnings/lines';
import { fieldRefusal, namingRefusal, Refusal } from '@weftwatch/domain/refusal';
import { dateAt } from '@weftwatch/domain/schedule/zones';
import { addToDate, DAY } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { within, type Context, type MemberContext } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { PayAdjustment } from '../../db/models/PayAdjustment';
import { PayPeriod } from '../../db/models/PayPeriod';
import { calculateShifts } from '../../queries/earnings/calculateLines';
import { listPayPeriods, presentPayPeriod } from '../../queries/earnings/payRecords';
import { calculateStatement } from '../../queries/earnings/readEarnings';
import { runsAround } from '../../queries/schedule/plannedRuns';
import { publishResync } from '../notices/publish';

const refuseUnlessEnded = async (context: Context, to: string) => {
  const { factory, now } = context;
  const coming = await runsAround(context, { startAt: now, endAt: now + 2 * DAY });
  if (to > dateAt(factory.timeZone, now) || coming.some(({ date }) => date <= to))
    throw fieldRefusal('period_not_ended', 'to');
};

/** Nothing before the first period is ever paid, so an advance must not be left there. */
const refuseIfAdjustedBefore = async (context: Context, from: string) => {
  const earliest = await PayAdjustment.findOne({
    ...within(context, { date: { [Op.lt]: from }, voidedAt: null }),
    order: ['date'],
  });
  if (earliest) throw namingRefusal('adjusted_before_period', [earliest.date], 'from');
};

/** Carries each debt into the next period as an adjustment, so that it can be voided if it is repaid in cash. */
const addDebts = ({ factory, member, now, transaction }: MemberContext, closed: Api.Earnings) =>
  PayAdjustment.bulkCreate(
    closed.operators.filter(isInDebt).map(({ operatorId, amount }) => ({
      id: randomUUID(),
      factoryId: factory.id,
      operatorId,
      kind: 'debt',
      date: addToDate(closed.to, 1),
      amount,
      note: '',
      enteredBy: member.userId,
      receivedAt: new Date(now),
    })),
    { transaction },
  );

export const closePeriod = async (
  context: MemberContext,
  { from, to, carryDebts }: Api.NewPayPeriod,
) => {
  const { factory, member, now, transaction } = context;
  await lockFactory(context, factory.id);
  const periods = await listPayPeriods(context);
  const nextFrom = periods[0] ? addToDate(periods[0].to, 1) : from;
  if (from !== nextFrom) throw namingRefusal('period_not_next', [nextFrom], 'from');
  if (periods.length === 0) await refuseIfAdjustedBefore(context, from);
  await refuseUnlessEnded(context, to);

  const { statement, own, changed, work, terms } = await calculateStatement(
    context,
    { from, to },
    periods,
  );
  if (terms.rates.length === 0) throw new Refusal('no_piece_rates');
  for (const { id, fresh, revision } of changed) {
    await PayPeriod.update({ settled: fresh, settledRevision: revision }, within(context, { id }));
  }

  const period = await PayPeriod.create(
    {
      factoryId: factory.id,
      from,
      to,
      statement: { ...statement, state: 'closed' },
      shifts: await calculateShifts(context, work, terms, {}),
      settled: own,
      // It starts as changed, because a correction that is being saved now cannot see this row.
      revision: 1,
      settledRevision: 0,
      closedBy: member.userId,
      closedAt: new Date(now),
    },
    { transaction },
  );
  if (carryDebts) await addDebts(context, statement);
  await publishResync(context);
  return presentPayPeriod(period);
};
