import { acceptInviteSchema } from '@weftwatch/domain/contracts/accounts';
import { orNotFound } from '@weftwatch/domain/refusal';
import { differenceBy, pick } from 'es-toolkit';
import { runOnce } from 'graphile-worker';

import { signIn, signUp } from '../../server/src/commands/accounts/signIn';
import { setPin } from '../../server/src/commands/crew/pins';
import { acceptInvite } from '../../server/src/commands/members/acceptInvite';
import { addOperator } from '../../server/src/commands/members/addOperators';
import { editMember } from '../../server/src/commands/members/editMember';
import { sendInvite } from '../../server/src/commands/members/sendInvite';
import { createFactory } from '../../server/src/commands/settings/createFactory';
import { inTransaction, type MemberContext } from '../../server/src/db/context';
import { User } from '../../server/src/db/models/User';
import { deliveryOptions } from '../../server/src/jobs/deliveries';
import { callerWith } from '../../server/src/queries/accounts/accessTokens';
import { listMembers, listOperators } from '../../server/src/queries/accounts/listMembers';
import type { StandInServices } from '../server/standIns';
import { crew, type DemoPerson } from './crew';
import { factory } from './layout';
import { DEMO_PASSWORD, DEMO_PIN, demoLogins } from './logins';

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

const join = async (
  services: StandInServices,
  context: MemberContext,
  { name, role }: DemoPerson,
  email: string,
) => {
  await sendInvite(services, context, { email, role });
  await runOnce({ ...deliveryOptions(services), concurrency: 1 });
  const token = services.mailer.caught.findLast(({ to }) => to === email)?.text;
  await acceptInvite(services, acceptInviteSchema.parse({ token, name, password: DEMO_PASSWORD }));
};

/** Invites or adds whoever has not joined yet, and gives every operator the demo's PIN. */
export const hireCrew = async (services: StandInServices, context: MemberContext) => {
  for (const person of differenceBy(crew, await listMembers(context), ({ name }) => name)) {
    if (person.email) await join(services, context, person, person.email);
    else
      await inTransaction(context, (inner) =>
        addOperator(inner, pick(person, ['name', 'language'])),
      );
  }
  for (const { userId, name } of await listOperators(context)) {
    const fitter = crew.some((person) => person.name === name && person.fitter);
    await inTransaction(context, (inner) => editMember(inner, userId, { fitter }));
    await inTransaction(context, (inner) => setPin(services, inner, userId, DEMO_PIN));
  }
};
