import type { NewFactory } from '@weftwatch/domain/contracts/factory';
import { orNotFound } from '@weftwatch/domain/refusal';

import type { Caller } from '../accounts/accessTokens';
import { issueTokens } from '../accounts/sessions';
import type { Services } from '../services';
import { checkTimeZone } from './timeZones';

/** Its creator becomes its manager, and gets tokens that say so. */
export const createFactory = (
  services: Services,
  { userId, sessionId }: Caller,
  input: NewFactory,
) =>
  services.db.sequelize.transaction(async (transaction) => {
    const { db, clock } = services;
    const { name, email } = orNotFound(await db.User.findByPk(userId, { transaction }));
    const factory = await db.Factory.create(
      { ...input, timeZone: checkTimeZone(input.timeZone), createdAt: new Date(clock.now()) },
      { transaction },
    );
    await db.Member.create(
      { factoryId: factory.id, userId, name, email, role: 'manager' },
      { transaction },
    );
    const session = orNotFound(await db.Session.findByPk(sessionId, { transaction }));
    return issueTokens(services, transaction, session);
  });
