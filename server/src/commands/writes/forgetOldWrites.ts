import { MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { DAY } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { Write } from '../../db/models/Write';
import type { Services } from '../../services';

const AT_A_TIME = 10_000;

/** A write this old is refused if it comes again, so its reply is no longer needed. */
export const forgetOldWrites = async ({ clock }: Services) => {
  await Write.destroy({
    where: { receivedAt: { [Op.lt]: new Date(clock.now() - MAX_WRITE_AGE - DAY) } },
    limit: AT_A_TIME,
  });
};
