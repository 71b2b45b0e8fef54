import type { Person } from '@weftwatch/domain/contracts/fields';
import { compact, uniq } from 'es-toolkit';

import { within, type Scope } from '../db/scope';

export type PersonOf = (userId: string) => Person;

/** Looks names up, those of removed members too. */
export const loadPeople = async (scope: Scope, userIds: (string | null)[]): Promise<PersonOf> => {
  const members = await scope.db.Member.findAll({
    ...within(scope, { userId: uniq(compact(userIds)) }),
    attributes: ['userId', 'name'],
    raw: true,
  });
  const names = new Map(members.map(({ userId, name }) => [userId, name]));
  return (userId) => ({ userId, name: names.get(userId) ?? '' });
};
