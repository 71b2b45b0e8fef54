import type * as Api from '@weftwatch/domain/contracts/types';
import { carriedLineOf } from '@weftwatch/domain/earnings/carry';
import { metresIn, totalOf, type PayTerms } from '@weftwatch/domain/earnings/lines';
import { orNotFound } from '@weftwatch/domain/refusal';
import { addToDate } from '@weftwatch/domain/time';
import { compact, omit } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { PayPeriod } from '../../db/models/PayPeriod';
import { findMember, listMembers } from '../accounts/listMembers';
import { calculateLines, calculateShifts, selectWork } from './calculateLines';
import { decimalsOf, listPayPeriods, loadPayTerms } from './payRecords';

/** The closed periods that may have changed since they were last settled, each with what it comes to now. */
const recalculateChanged = async (
  context: Context,
  periods: PayPeriod[],
  terms: PayTerms,
  operatorId?: string,
) => {
  const changed = [];
  for (const { id, from, to, revision } of periods
    .filter((period) => period.revision > period.settledRevision)
    .reverse()) {
    const { settled } = orNotFound(
      await PayPeriod.findOne({ ...within(context, { id }), attributes: ['settled'] }),
    );
    const fresh = await calculateLines(
      context,
      await selectWork(context, { from, to, operatorId }, terms),
      terms,
    );
    changed.push({ id, revision, period: { from, to }, settled, fresh });
  }
  return changed;
};

/** A statement from today's records, and what closing it would settle. `periods` are the closed ones. */
export const calculateStatement = async (
  context: Context,
  query: Api.EarningsQuery,
  periods: PayPeriod[],
) => {
  const { from, to, operatorId } = query;
  const terms = await loadPayTerms(context);
  const { decimals } = terms;
  const firstOpenDate = periods[0] && addToDate(periods[0].to, 1);
  const changed =
    from === firstOpenDate ? await recalculateChanged(context, periods, terms, operatorId) : [];
  const work = await selectWork(context, query, terms);
  const own = await calculateLines(context, work, terms);
  const shifts = await calculateShifts(context, work, terms, { operatorId: operatorId ?? null });

  const members = operatorId ? [await findMember(context, operatorId)] : await listMembers(context);
  const operators = members.flatMap(({ userId, shownName, staffNumber, language }): Api.Slip[] => {
    const carried = changed.map(({ period, settled, fresh }) =>
      carriedLineOf(settled[userId] ?? [], fresh[userId] ?? [], { date: from, period, decimals }),
    );
    const lines = [...(own[userId] ?? []), ...compact(carried)];
    if (lines.length === 0) return [];
    return [
      {
        operatorId: userId,
        name: shownName,
        staffNumber,
        language,
        lines,
        metres: metresIn(lines),
        amount: totalOf(lines, decimals),
        shifts: operatorId ? (shifts[userId] ?? []) : undefined,
      },
    ];
  });

  const statement: Api.Earnings = {
    from,
    to,
    operators,
    state: firstOpenDate && from < firstOpenDate ? 'overlapping' : 'open',
    currency: context.factory.currency,
    amount: totalOf(operators, decimals),
    withoutOperator: (shifts[''] ?? []).map((shift) => omit(shift, ['amount'])),
  };
  return { statement, own, changed, work, terms };
};

const readClosed = async (
  context: Context,
  id: string,
  operatorId?: string,
): Promise<Api.Earnings> => {
  const attributes = operatorId ? ['statement', 'shifts'] : ['statement'];
  const { statement, shifts } = orNotFound(
    await PayPeriod.findOne({ ...within(context, { id }), attributes }),
  );
  if (!operatorId) return statement;

  await findMember(context, operatorId);
  const operators = statement.operators
    .filter((slip) => slip.operatorId === operatorId)
    .map((slip) => ({ ...slip, shifts: shifts[operatorId] ?? [] }));
  return {
    ...statement,
    operators,
    amount: totalOf(operators, decimalsOf(statement.currency)),
    withoutOperator: [],
  };
};

export const readEarnings = async (context: Context, query: Api.EarningsQuery) => {
  const periods = await listPayPeriods(context);
  const closed = periods.find(({ from, to }) => from === query.from && to === query.to);
  return closed
    ? readClosed(context, closed.id, query.operatorId)
    : (await calculateStatement(context, query, periods)).statement;
};
