import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';

import { within, type Context } from '../../db/context';
import { StopReason } from '../../db/models/StopReason';

// Stop reasons and defect types are retired, never removed.

interface Choice {
  retiredAt: Date | null;
}

/** A write that was made before its choice was retired, and waited on a phone, still stands. */
export const checkOffered = <T extends Choice>(found: T | null, at: number, field: string) => {
  const choice = orNotFound(found);
  if (choice.retiredAt && choice.retiredAt.getTime() <= at) {
    throw fieldRefusal('choice_retired', field);
  }
  return choice;
};

export const retiredAtOf = (choice: Partial<Choice> & { active?: boolean }, now: number) =>
  choice.active === false ? (choice.retiredAt ?? new Date(now)) : null;

export const findOfferedReason = async (context: Context, id: string, at: number) =>
  checkOffered(await StopReason.findOne(within(context, { id })), at, 'reasonId');
