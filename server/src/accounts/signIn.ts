import type { SignIn, SignUp } from '@weftwatch/domain/contracts/accounts';
import { Refusal } from '@weftwatch/domain/refusal';

import type { Services } from '../services';
import { guess, limitOn } from './limits';
import { hashPassword, isPasswordOf } from './passwords';
import { openSession } from './sessions';

export const signUp = async (
  services: Services,
  { name, email, password }: SignUp,
  address: string,
) => {
  const { db, clock } = services;
  await limitOn(services, 'signUpsAtAddress', address).spend();
  const passwordHash = await hashPassword(password);
  return db.sequelize.transaction(async (transaction) => {
    const createdAt = new Date(clock.now());
    const user = await db.User.create({ name, email, passwordHash, createdAt }, { transaction });
    return openSession(services, transaction, user.id);
  });
};

export const userWithPassword = (
  services: Services,
  { email, password }: SignIn,
  address: string,
) =>
  guess(services, { account: email, address }, async () => {
    const user = await services.db.User.findOne({ where: { email } });
    return (await isPasswordOf(user, password)) ? user : null;
  });

export const signIn = async (services: Services, input: SignIn, address: string) => {
  const user = await userWithPassword(services, input, address);
  if (!user) throw new Refusal('wrong_details');
  return services.db.sequelize.transaction((transaction) =>
    openSession(services, transaction, user.id),
  );
};
