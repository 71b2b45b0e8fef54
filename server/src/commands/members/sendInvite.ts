import type * as Api from '@weftwatch/domain/contracts/types';
import { worksLooms } from '@weftwatch/domain/permissions';
import { fieldRefusal, orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { DAY } from '@weftwatch/domain/time';
import { compact } from 'es-toolkit';

import { inTransaction, within, type Context, type MemberContext } from '../../db/context';
import { lock, lockFactory } from '../../db/locks';
import { Invite } from '../../db/models/Invite';
import { Member } from '../../db/models/Member';
import { appLinkOf } from '../../http/invitePage';
import { presentInvite } from '../../queries/accounts/listInvites';
import { findMember } from '../../queries/accounts/listMembers';
import { hashSecret, newSecret } from '../../secrets';
import type { Services } from '../../services';
import { limitOn } from '../accounts/limits';
import { queueMail } from '../notices/mailQueue';
import { publishResync } from '../notices/publish';

const INVITE_DAYS = 7;

/** An operator who was added by name gets one e-mail, so any earlier invite for them is revoked. */
const makeWayForEmail = async (context: Context, userId: string, role: Api.Role) => {
  const operator = await findMember(context, userId);
  if (operator.email) throw new Refusal('has_password');
  if (!worksLooms({ role, active: operator.active })) throw fieldRefusal('needs_password', 'role');
  await Invite.update({ state: 'revoked' }, within(context, { userId, state: 'pending' }));
};

/** Inviting an address again is how an invite is resent: the new token replaces the old. */
export const sendInvite = async (
  services: Services,
  outer: MemberContext,
  { email, role, userId }: Api.NewInvite,
) => {
  const { member } = outer;
  await limitOn(services, 'invitesOfFactory', member.factoryId).spend();
  await limitOn(services, 'invitesToEmail', `${member.factoryId} ${email}`).spend();

  return inTransaction(outer, async (context) => {
    const { transaction, factory, now } = context;
    await lockFactory(context, factory.id);
    if (await Member.findOne(within(context, { email, active: true }))) {
      throw fieldRefusal('already_member', 'email');
    }

    if (userId) await makeWayForEmail(context, userId, role);

    const token = newSecret();
    const links = compact([
      services.publicUrl && `${services.publicUrl}/invite?token=${token}`,
      appLinkOf(token),
    ]);
    await publishResync(context);
    await queueMail(services, transaction, {
      to: email,
      subject: `Join ${factory.name} on Weftwatch`,
      text: [
        `${member.name} has invited you to ${factory.name} on Weftwatch. Your role: ${role}.`,
        `Open this link on a phone that has Weftwatch:\n${links.join('\nor ')}`,
        `Or tap "I have an invite" in the app, and paste this token:\n${token}`,
        `The invite works once, for ${INVITE_DAYS} days.`,
      ].join('\n\n'),
    });

    const fields = {
      role,
      userId: userId ?? null,
      sentBy: member.userId,
      tokenHash: hashSecret(token),
      expiresAt: new Date(now + INVITE_DAYS * DAY),
    };
    const [invite] = await Invite.findOrBuild(within(context, { email, state: 'pending' }));
    return presentInvite(await invite.set(fields).save({ transaction }));
  });
};

export const editInvite = async (context: Context, id: string, change: Api.InviteChange) => {
  const unused = within(context, { id, state: ['pending', 'revoked'] });
  const invite = orNotFound(await Invite.findOne({ ...unused, lock }));
  if (invite.userId && change.role && change.role !== invite.role)
    throw fieldRefusal('needs_password', 'role');
  const state = change.revoked ? 'revoked' : invite.state;
  await invite.update({ role: change.role, state }, { transaction: context.transaction });
  await publishResync(context);
  return presentInvite(invite);
};
