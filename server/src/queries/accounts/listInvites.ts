import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Invite } from '../../db/models/Invite';
import { included } from '../../db/rows';
import { hashSecret } from '../../secrets';
import type { Services } from '../../services';

/** The pending ones. An expired one stays listed, to be resent or revoked. */
export const listInvites = (context: Context) =>
  Invite.findAll({ ...within(context, { state: 'pending' }), order: ['email'] });

export const presentInvite = ({
  id,
  email,
  role,
  userId,
  state,
  expiresAt,
}: Invite): Api.Invite => ({
  id,
  email,
  role,
  userId: userId ?? undefined,
  revoked: state === 'revoked',
  expiresAt: expiresAt.toISOString(),
});

/** A used one is shown too: whoever accepted it may not have heard the answer. */
export const previewInvite = async (
  { clock }: Services,
  token: string,
): Promise<Api.InvitePreview> => {
  const invite = await Invite.findOne({
    where: {
      tokenHash: hashSecret(token),
      state: ['pending', 'accepted'],
      expiresAt: { [Op.gt]: new Date(clock.now()) },
    },
    include: 'factory',
  });
  if (!invite) throw fieldRefusal('bad_invite', 'token');
  return {
    factoryName: included(invite.factory).name,
    role: invite.role,
    email: invite.email,
    used: invite.state === 'accepted',
  };
};
