import type * as Api from '@weftwatch/domain/contracts/types';
import { checkAdjustment } from '@weftwatch/domain/earnings/adjustments';
import { namingRefusal, orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context, type MemberContext } from '../../db/context';
import { lockFactory } from '../../db/locks';
import { PayAdjustment } from '../../db/models/PayAdjustment';
import { findMember } from '../../queries/accounts/listMembers';
import {
  decimalsOf,
  listPayPeriods,
  presentPayAdjustment,
} from '../../queries/earnings/payRecords';
import { loadAuditNames } from '../../queries/records/presentAudit';
import { markPayChanged } from '../figures/markStale';
import { voidingOf } from '../writes/voiding';

const present = async (context: Context, adjustment: PayAdjustment) =>
  presentPayAdjustment(adjustment, await loadAuditNames(context, [adjustment]));

/** The same id again gets the first one, and adds nothing. */
export const addPayAdjustment = async (context: MemberContext, input: Api.NewPayAdjustment) => {
  const { member, now, transaction } = context;
  const { id: factoryId, currency } = await lockFactory(context, context.factory.id);
  await findMember(context, input.operatorId);
  const first = await PayAdjustment.findOne(
    within(context, { id: input.id, operatorId: input.operatorId, enteredBy: member.userId }),
  );
  if (first) return present(context, first);

  // No period can be closed before the first, so such a date would never be paid.
  const firstFrom = (await listPayPeriods(context)).at(-1)?.from;
  if (firstFrom && input.date < firstFrom)
    throw namingRefusal('before_first_period', [firstFrom], 'date');

  const { kind, amount } = checkAdjustment(input, decimalsOf(currency));

  const adjustment = await PayAdjustment.create(
    { ...input, factoryId, kind, amount, enteredBy: member.userId, receivedAt: new Date(now) },
    { transaction },
  );
  await markPayChanged(context, input.date, input.date);
  return present(context, adjustment);
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidPayAdjustment = async (context: MemberContext, id: string, note: string) => {
  await lockFactory(context, context.factory.id);
  const adjustment = orNotFound(await PayAdjustment.findOne(within(context, { id })));
  if (!adjustment.voidedAt) {
    await adjustment.update(voidingOf({ ...context, madeAt: context.now }, note), {
      transaction: context.transaction,
    });
    await markPayChanged(context, adjustment.date, adjustment.date);
  }
  return present(context, adjustment);
};
