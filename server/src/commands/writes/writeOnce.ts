import type * as Api from '@weftwatch/domain/contracts/types';
import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';
import { maxWriteAge } from '@weftwatch/domain/permissions';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';

import { inTransaction, within, type MemberContext } from '../../db/context';
import { Write } from '../../db/models/Write';
import { claimWriteId } from '../../db/sql/write/inserts';

/** The context of a write from the floor. */
export interface WriteContext extends MemberContext {
  /** When its author made it, which may be long before it arrived. */
  madeAt: number;
}

/** What such a command returns: the reply's record, and the looms whose tiles go with it. */
export interface Written<Record> {
  record: Record;
  loomIds: string[];
}

export const checkWriteTime = ({ now, member }: MemberContext, at: number, field = 'at') => {
  if (at > now + MAX_CLOCK_LEAD) throw fieldRefusal('time_ahead', field);
  if (at < now - maxWriteAge(member)) throw fieldRefusal('time_too_old', field);
};

/**
 * Performs a write from the floor, in one transaction.
 * The same id again gets the first result and changes nothing.
 */
export const writeOnce = <Result extends object>(
  outer: MemberContext,
  { action, id, at, subjectId = null }: Api.Write & { action: string; subjectId?: string | null },
  perform: (context: WriteContext) => Promise<Result>,
) =>
  inTransaction(outer, async (context) => {
    if (!(await claimWriteId(context, { id, action, subjectId }))) {
      const first = await Write.findOne(
        within(context, { id, action, enteredBy: context.member.userId }),
      );
      if (!first || (first.subjectId && first.subjectId !== subjectId))
        throw new Refusal('id_in_use');
      return first.result as Result;
    }

    const madeAt = at ? Date.parse(at) : context.now;
    checkWriteTime(context, madeAt);
    const result = await perform({ ...context, madeAt });
    await Write.update({ result }, within(context, { id }));
    return result;
  });
