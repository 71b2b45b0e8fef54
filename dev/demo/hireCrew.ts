import { acceptInviteSchema } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';
import { orNotFound } from '@weftwatch/domain/refusal';
import { runOnce } from 'graphile-worker';

import { signIn, signUp } from '../../server/src/commands/accounts/signIn';
import { acceptInvite } from '../../server/src/commands/members/acceptInvite';
import { editProfile } from '../../server/src/commands/members/editProfile';
import { sendInvite } from '../../server/src/commands/members/sendInvite';
import { catchUpFactory } from '../../server/src/commands/schedule/catchUpFactory';
import { createFactory } from '../../server/src/commands/settings/createFactory';
import { User } from '../../server/src/db/models/User';
import { deliveryOptions } from '../../server/src/jobs/deliveries';
import { callerWith } from '../../server/src/queries/accounts/accessTokens';
import type { StandInServices } from '../server/standIns';
import { crew, type CrewMember } from './crew';
import { factory } from './layout';
import { DEMO_PASSWORD, demoLogins } from './logins';

// Sign-in limits count by address, and the demo must not use up the developer's.
const ADDRESS = 'demo';

const hasAccount = async (email: string) => (await User.count({ where: { email } })) > 0;

const signInAs = async (services: StandInServices, email: string) => {
  const { accessToken } = await signIn(services, { email, password: DEMO_PASSWORD }, ADDRESS);
  return orNotFound(await callerWith(services, accessToken));
};

/** Makes the manager and their factory, unless they exist. */
export const foundFactory = async (services: StandInServices) => {
  const { manager } = demoLogins;
  if (!(await hasAccount(manager.email))) await signUp(services, manager, ADDRESS);
  const caller = await signInAs(services, manager.email);
  return caller.member ?? orNotFound((await createFactory(services, caller, factory)).member);
};

const join = async (services: StandInServices, manager: Member, person: CrewMember) => {
  const context = await catchUpFactory(services, manager);
  await sendInvite(services, { ...context, member: manager }, person);
  await runOnce({ ...deliveryOptions(services), concurrency: 1 });
  const token = services.mailer.caught.findLast(({ to }) => to === person.email)?.text;
  const acceptance = { token, name: person.name, password: DEMO_PASSWORD };
  await acceptInvite(services, acceptInviteSchema.parse(acceptance));
};

/** Invites whoever has not joined yet. */
export const hireCrew = async (services: StandInServices, manager: Member) => {
  for (const person of crew) {
    const { email, language } = person;
    if (!(await hasAccount(email))) await join(services, manager, person);
    if (language) {
      const { member, sessionId } = await signInAs(services, email);
      await editProfile(services, orNotFound(member), sessionId, { language });
    }
  }
};
