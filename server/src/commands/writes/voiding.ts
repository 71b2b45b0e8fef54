import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { OPEN, type Span } from '@weftwatch/domain/spans';

import type { Voiding } from '../../db/models/voidingAttributes';
import { checkWriteTime, type WriteContext } from './writes';

export const voidingOf = ({ member, madeAt }: WriteContext, note: string): Voiding => ({
  voidedBy: member.userId,
  voidedAt: new Date(madeAt),
  voidNote: note,
  replacedBy: null,
});

/** A replacement's own time is that of its record, so the void is dated by its arrival. */
export const replacementBy = ({ member, now }: WriteContext, id: string): Voiding => ({
  voidedBy: member.userId,
  voidedAt: new Date(now),
  voidNote: '',
  replacedBy: id,
});

/** Of two people who correct one record, the second is told that it has changed. */
export const orRefuseAsVoided = <Standing>(record: Standing | undefined) => {
  if (!record) throw new Refusal('record_voided');
  return record;
};

/** When a stop or idle time starts and ends. A replacement keeps whichever it does not give. */
export const spanOfInput = (
  context: WriteContext,
  input: { at?: string; endAt?: string | null },
  otherwise: Span,
): Span => {
  const startAt = input.at ? context.madeAt : otherwise.startAt;
  if (input.endAt === null) return { startAt, endAt: OPEN };

  const endAt = input.endAt ? Date.parse(input.endAt) : otherwise.endAt;
  if (endAt <= startAt) throw fieldRefusal('end_before_start', 'endAt');
  if (input.endAt) checkWriteTime(context, endAt, 'endAt');
  return { startAt, endAt };
};
