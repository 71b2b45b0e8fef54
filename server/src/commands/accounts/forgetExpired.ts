import { Op } from 'sequelize';

import { JoinCode } from '../../db/models/JoinCode';
import { RateLimit } from '../../db/models/RateLimit';
import { RefreshToken } from '../../db/models/RefreshToken';
import { ResetCode } from '../../db/models/ResetCode';
import { Session } from '../../db/models/Session';
import { idsOf } from '../../db/rows';
import type { Services } from '../../services';

/** Clears out credentials and counters that can no longer matter. */
export const forgetExpired = async ({ clock }: Services) => {
  const expired = { where: { expiresAt: { [Op.lt]: new Date(clock.now()) } } };
  await RefreshToken.destroy(expired);
  await ResetCode.destroy(expired);
  await JoinCode.destroy(expired);
  await RateLimit.destroy({ where: { expire: { [Op.lt]: clock.now() } } });

  const withoutTokens = await Session.findAll({
    include: { association: 'refreshTokens', attributes: [] },
    where: { '$refreshTokens.hash$': null },
  });
  await Session.destroy({ where: { id: idsOf(withoutTokens) } });
};
