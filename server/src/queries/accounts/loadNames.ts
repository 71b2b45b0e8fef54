import type * as Api from '@weftwatch/domain/contracts/types';
import { compact, uniq } from 'es-toolkit';

import { within, type Context } from '../../db/context';
import { Member } from '../../db/models/Member';

/** Members' names by their user ids. */
export type Names = Map<string, string>;

/** Removed members have theirs too. */
export const loadNames = async (
  context: Context,
  userIds: (string | null | undefined)[],
): Promise<Names> => {
  if (!userIds.some(Boolean)) return new Map();
  const members = await Member.findAll({
    ...within(context, { userId: uniq(compact(userIds)) }),
    attributes: ['userId', 'shownName'],
    raw: true,
  });
  return new Map(members.map(({ userId, shownName }) => [userId, shownName]));
};

export const presentPerson = (names: Names, userId: string): Api.Person => ({
  userId,
  name: names.get(userId) ?? '',
});
