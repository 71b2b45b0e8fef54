import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import { User } from '../../db/models/User';
import type { Caller } from '../../queries/accounts/accessTokens';
import type { Services } from '../../services';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import { userWithPassword } from './signIn';

/** It signs the account out everywhere else. */
export const changePassword = async (
  services: Services,
  { userId, sessionId }: Caller,
  change: Api.PasswordChange,
  address: string,
) => {
  const { email } = orNotFound(await User.findByPk(userId));
  const user =
    email &&
    (await userWithPassword(services, { email, password: change.currentPassword }, address));
  if (!user) throw fieldRefusal('wrong_password', 'currentPassword');

  const passwordHash = await hashPassword(change.password);
  await services.db.sequelize.transaction(async (transaction) => {
    await user.update({ passwordHash }, { transaction });
    await endSessions(services, transaction, userId, { id: { [Op.ne]: sessionId } });
  });
};
