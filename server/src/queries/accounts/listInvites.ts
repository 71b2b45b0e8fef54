import type * as Api from '@weftwatch/domain/contracts/types';

import { within, type Context } from '../../db/context';
import { Invite } from '../../db/models/Invite';

/** The pending ones. An expired one stays listed, to be resent or revoked. */
export const listInvites = (context: Context) =>
  Invite.findAll({ ...within(context, { state: 'pending' }), order: ['email'] });

export const presentInvite = ({ id, email, role, state, expiresAt }: Invite): Api.Invite => ({
  id,
  email,
  role,
  revoked: state === 'revoked',
  expiresAt: expiresAt.toISOString(),
});
