import type { InviteChange, NewInvite } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { DAY } from '@weftwatch/domain/time';

import { limitOn } from '../accounts/limits';
import { lock, lockFactory } from '../db/locks';
import { within } from '../db/scope';
import { queueMail } from '../mail/mailQueue';
import { inFactory } from '../runs/inFactory';
import { hashSecret, newSecret } from '../secrets';
import type { Services } from '../services';

const INVITE_DAYS = 7;

/** Inviting an address again is how an invite is resent: the new token replaces the old. */
export const sendInvite = async (
  services: Services,
  member: Member,
  { email, role }: NewInvite,
) => {
  await limitOn(services, 'invitesOfFactory', member.factoryId).spend();
  await limitOn(services, 'invitesToEmail', `${member.factoryId} ${email}`).spend();

  return inFactory(services, member, async (scope) => {
    const { db, transaction, factory, now } = scope;
    await lockFactory(scope, factory.id);
    if (await db.Member.findOne(within(scope, { email, active: true }))) {
      throw fieldRefusal('already_member', 'email');
    }

    const token = newSecret();
    await queueMail(services, transaction, {
      to: email,
      subject: `Join ${factory.name} on Weftwatch`,
      text: [
        `${member.name} has invited you to ${factory.name} on Weftwatch. Your role: ${role}.`,
        `Open this link on a phone that has Weftwatch:\nweftwatch://invite?token=${token}`,
        `Or tap "I have an invite" in the app, and paste this token:\n${token}`,
        `The invite works once, for ${INVITE_DAYS} days.`,
      ].join('\n\n'),
    });

    const fields = {
      role,
      tokenHash: hashSecret(token),
      expiresAt: new Date(now + INVITE_DAYS * DAY),
    };
    const pending = await db.Invite.findOne(within(scope, { email, state: 'pending' }));
    if (pending) return pending.update(fields, { transaction });
    return db.Invite.create(
      { ...fields, factoryId: factory.id, email, state: 'pending' },
      { transaction },
    );
  });
};

export const editInvite = (services: Services, member: Member, id: string, change: InviteChange) =>
  inFactory(services, member, async (scope) => {
    const unused = within(scope, { id, state: ['pending', 'revoked'] });
    const invite = orNotFound(await scope.db.Invite.findOne({ ...unused, lock }));
    const state = change.revoked ? 'revoked' : invite.state;
    return invite.update({ role: change.role, state }, { transaction: scope.transaction });
  });
