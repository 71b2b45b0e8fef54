import { acceptInviteSchema } from '@weftwatch/domain/contracts/accounts';
import type { Member } from '@weftwatch/domain/contracts/members';
import { orNotFound } from '@weftwatch/domain/refusal';
import { runOnce } from 'graphile-worker';

import { callerWith } from '../../server/src/accounts/accessTokens';
import { signIn, signUp } from '../../server/src/accounts/signIn';
import { createFactory } from '../../server/src/factory/createFactory';
import { acceptInvite } from '../../server/src/invites/acceptInvite';
import { sendInvite } from '../../server/src/invites/sendInvite';
import { deliveryOptions } from '../../server/src/jobs/deliveries';
import { editProfile } from '../../server/src/members/editProfile';
import type { StandInServices } from '../server/standIns';
import { crew, type CrewMember } from './crew';
import { factory } from './layout';
import { DEMO_PASSWORD, demoLogins } from './logins';

// Sign-in limits count by address, and the demo must not use up the developer's.
const ADDRESS = 'demo';

const hasAccount = async ({ db }: StandInServices, email: string) =>
  (await db.User.count({ where: { email } })) > 0;

const signInAs = async (services: StandInServices, email: string) => {
  const { accessToken } = await signIn(services, { email, password: DEMO_PASSWORD }, ADDRESS);
  return orNotFound(await callerWith(services, accessToken));
};

/** Makes the manager and their factory, unless they exist. */
export const foundFactory = async (services: StandInServices) => {
  const { manager } = demoLogins;
  if (!(await hasAccount(services, manager.email))) await signUp(services, manager, ADDRESS);
  const caller = await signInAs(services, manager.email);
  return caller.member ?? orNotFound((await createFactory(services, caller, factory)).member);
};

const join = async (services: StandInServices, manager: Member, person: CrewMember) => {
  await sendInvite(services, manager, person);
  await runOnce({ ...deliveryOptions(services), concurrency: 1 });
  const token = services.mailer.caught.findLast(({ to }) => to === person.email)?.text;
  const acceptance = { token, name: person.name, password: DEMO_PASSWORD };
  await acceptInvite(services, acceptInviteSchema.parse(acceptance));
};

/** Invites whoever has not joined yet. */
export const hireCrew = async (services: StandInServices, manager: Member) => {
  for (const person of crew) {
    const { email, language } = person;
    if (!(await hasAccount(services, email))) await join(services, manager, person);
    if (language) {
      const { member, sessionId } = await signInAs(services, email);
      await editProfile(services, orNotFound(member), sessionId, { language });
    }
  }
};
