import type { Invite } from '@weftwatch/domain/contracts/accounts';

import type { InviteRow } from '../db/models/credentials';
import { within, type Scope } from '../db/scope';

/** The pending ones. An expired one stays listed, to be resent or revoked. */
export const listInvites = (scope: Scope) =>
  scope.db.Invite.findAll({ ...within(scope, { state: 'pending' }), order: ['email'] });

export const presentInvite = ({ id, email, role, state, expiresAt }: InviteRow): Invite => ({
  id,
  email,
  role,
  revoked: state === 'revoked',
  expiresAt: expiresAt.toISOString(),
});
