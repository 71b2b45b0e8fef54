import type * as Api from '@weftwatch/domain/contracts/types';
import { Refusal } from '@weftwatch/domain/refusal';
import type { Transaction } from 'sequelize';

import { Factory } from '../../db/models/Factory';
import { User } from '../../db/models/User';
import { lockName } from '../../db/sql/write/postgres';
import type { Services } from '../../services';
import { checkWithinLimits, limitOn } from './limits';
import { hashPassword, isPasswordOf } from './passwords';
import { openSession } from './sessions';

export const refuseIfSignUpClosed = async (
  { db, isSignUpOpen }: Services,
  transaction?: Transaction,
) => {
  if (isSignUpOpen) return;
  // Or two strangers could each create the first factory.
  if (transaction) await lockName({ db, transaction }, 'first factory');
  if (await Factory.findOne({ transaction })) throw new Refusal('sign_up_closed');
};

export const signUp = async (
  services: Services,
  { name, email, password }: Api.SignUp,
  address: string,
) => {
  const { db, clock } = services;
  await refuseIfSignUpClosed(services);
  await limitOn(services, 'signUpsAtAddress', address).spend();
  const passwordHash = await hashPassword(password);
  return db.sequelize.transaction(async (transaction) => {
    const createdAt = new Date(clock.now());
    const user = await User.create({ name, email, passwordHash, createdAt }, { transaction });
    return openSession(services, transaction, user.id);
  });
};

export const userWithPassword = async (
  services: Services,
  { email, password }: Api.SignIn,
  address: string,
) => {
  const user = await User.findOne({ where: { email } });
  // Wrong tries count against one password, so a reset lets its owner in again.
  const account = `${email} ${user?.passwordHash ?? ''}`;
  const failures = [
    limitOn(services, 'failuresOfAccountAtAddress', `${account} ${address}`),
    limitOn(services, 'failuresOfAccount', account),
    limitOn(services, 'failuresAtAddress', address),
  ];
  return checkWithinLimits(failures, async () =>
    (await isPasswordOf(user, password)) ? user : null,
  );
};

export const signIn = async (services: Services, input: Api.SignIn, address: string) => {
  const user = await userWithPassword(services, input, address);
  if (!user) throw new Refusal('wrong_details');
  return services.db.sequelize.transaction((transaction) =>
    openSession(services, transaction, user.id),
  );
};
