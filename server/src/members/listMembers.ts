import type { Member } from '@weftwatch/domain/contracts/members';

import { within, type Scope } from '../db/scope';

/** Removed members too. */
export const listMembers = (scope: Scope) =>
  scope.db.Member.findAll({ ...within(scope), order: ['name', 'email'], raw: true });

/** It leaves out the push token. */
export const presentMember = (member: Member): Member => ({
  userId: member.userId,
  factoryId: member.factoryId,
  name: member.name,
  email: member.email,
  role: member.role,
  active: member.active,
  pushEnabled: member.pushEnabled,
  shiftIds: member.shiftIds,
  language: member.language,
});
