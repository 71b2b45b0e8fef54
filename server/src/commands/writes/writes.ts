import { MAX_CLOCK_LEAD } from '@weftwatch/domain/limits';
import { maxWriteAge } from '@weftwatch/domain/permissions';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';

import { within, type Context, type MemberContext } from '../../db/context';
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

/** Takes a write's id. If the same write has come before, this returns it, with its first result. */
export const claimWrite = async (
  context: MemberContext,
  { id, action, subjectId }: { id: string; action: string; subjectId: string | null },
) => {
  if (await claimWriteId(context, { id, action, subjectId })) return null;

  const first = await Write.findOne(
    within(context, { id, action, enteredBy: context.member.userId }),
  );
  if (!first || (first.subjectId && first.subjectId !== subjectId)) throw new Refusal('id_in_use');
  return first;
};

/** Keeps the reply to a claimed write, in case it is sent again. */
export const saveWriteResult = (context: Context, id: string, result: object) =>
  Write.update({ result }, { ...within(context, { id }), validate: false });
