import type * as Api from '@weftwatch/domain/contracts/types';
import { JOIN_CODE_DIGITS, JOIN_CODE_LIFE } from '@weftwatch/domain/limits';
import { fieldRefusal, Refusal } from '@weftwatch/domain/refusal';
import { Op } from 'sequelize';

import type { MemberContext } from '../../db/context';
import { lock } from '../../db/locks';
import { JoinCode } from '../../db/models/JoinCode';
import { hashDigits, newDigits } from '../../secrets';
import type { Services } from '../../services';
import { checkWithinLimits, limitOn } from '../accounts/limits';
import { leaveSending, openSession } from '../accounts/sessions';
import { grantAccess } from './grantAccess';

const hashCode = ({ tokenSecret }: Services, code: string) =>
  hashDigits(tokenSecret, `join code ${code}`);

/** It takes the place of any earlier code of theirs. */
export const makeJoinCode = async (
  services: Services,
  context: MemberContext,
  userId: string,
): Promise<Api.JoinCode> => {
  const operator = await grantAccess(context, userId, 'code');
  if (operator.email) throw new Refusal('has_password');

  const code = newDigits(JOIN_CODE_DIGITS);
  const expiresAt = new Date(context.now + JOIN_CODE_LIFE);
  await JoinCode.upsert(
    { userId, hash: hashCode(services, code), expiresAt },
    { transaction: context.transaction },
  );
  return { code, expiresAt: expiresAt.toISOString() };
};

export const signInByCode = async (services: Services, code: string, address: string) => {
  const { db, clock } = services;
  const where = { hash: hashCode(services, code), expiresAt: { [Op.gt]: new Date(clock.now()) } };
  const failures = [
    limitOn(services, 'wrongJoinCodesAtAddress', address),
    limitOn(services, 'failuresAtAddress', address),
  ];

  const tokens = await checkWithinLimits(failures, () =>
    db.sequelize.transaction(async (transaction) => {
      const found = await JoinCode.findOne({ where, lock, transaction });
      if (!found) return null;
      const { userId } = found;
      await found.destroy({ transaction });
      // Their last phone may be lost, or it may only be out of reach with entries waiting.
      await leaveSending(services, transaction, userId, { madeWith: 'code' });
      return openSession(services, transaction, userId, { madeWith: 'code' });
    }),
  );
  if (!tokens) throw fieldRefusal('bad_join_code', 'code');
  return tokens;
};
