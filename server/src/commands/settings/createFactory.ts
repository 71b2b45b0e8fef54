import type * as Api from '@weftwatch/domain/contracts/types';
import { orNotFound } from '@weftwatch/domain/refusal';

import { Factory } from '../../db/models/Factory';
import { Member } from '../../db/models/Member';
import { Session } from '../../db/models/Session';
import { User } from '../../db/models/User';
import type { Caller } from '../../queries/accounts/accessTokens';
import { checkTimeZone } from '../../queries/settings/timeZones';
import type { Services } from '../../services';
import { issueTokens } from '../accounts/sessions';
import { refuseIfSignUpClosed } from '../accounts/signIn';

/** Its creator becomes its manager, and gets tokens that say so. */
export const createFactory = (
  services: Services,
  { userId, sessionId }: Caller,
  input: Api.NewFactory,
) =>
  services.db.sequelize.transaction(async (transaction) => {
    const { clock } = services;
    await refuseIfSignUpClosed(services, transaction);
    const { name, email } = orNotFound(await User.findByPk(userId, { transaction }));
    const factory = await Factory.create(
      { ...input, timeZone: checkTimeZone(input.timeZone), createdAt: new Date(clock.now()) },
      { transaction },
    );
    await Member.create(
      {
        factoryId: factory.id,
        userId,
        name,
        shownName: name,
        staffNumber: '1',
        email,
        role: 'manager',
      },
      { transaction },
    );
    const session = orNotFound(await Session.findByPk(sessionId, { transaction }));
    return issueTokens(services, transaction, session);
  });
