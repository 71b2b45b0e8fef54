import type * as Api from '@weftwatch/domain/contracts/types';
import { RESET_CODE_DIGITS } from '@weftwatch/domain/limits';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { MINUTE } from '@weftwatch/domain/time';

import { lock } from '../../db/locks';
import { ResetCode } from '../../db/models/ResetCode';
import { User } from '../../db/models/User';
import { hashDigits, newDigits } from '../../secrets';
import type { Services } from '../../services';
import { queueMail } from '../notices/mailQueue';
import { limitOn } from './limits';
import { hashPassword } from './passwords';
import { endSessions, openSession } from './sessions';

const CODE_MINUTES = 10;
const MOST_TRIES = 5;

const hashCode = ({ tokenSecret }: Services, code: string) =>
  hashDigits(tokenSecret, `reset code ${code}`);

/** Does nothing for an address with no account, and says so to nobody. */
export const sendResetCode = async (services: Services, email: string, address: string) => {
  const { db, clock } = services;
  await limitOn(services, 'resetCodesAtAddress', address).spend();
  await limitOn(services, 'resetCodesOfAccount', email).spend();
  const user = await User.findOne({ where: { email } });
  if (!user) return;

  const code = newDigits(RESET_CODE_DIGITS);
  const expiresAt = new Date(clock.now() + CODE_MINUTES * MINUTE);
  await db.sequelize.transaction(async (transaction) => {
    const hash = hashCode(services, code);
    await ResetCode.upsert({ userId: user.id, hash, tries: 0, expiresAt }, { transaction });
    await queueMail(services, transaction, {
      to: email,
      subject: 'Reset your Weftwatch password',
      text: [
        `Your code is ${code}`,
        `Enter it in Weftwatch within ${CODE_MINUTES} minutes to choose a new password.`,
        'If you did not ask for it, ignore this mail. Your password stays as it is.',
      ].join('\n\n'),
    });
  });
};

export const resetPassword = async (
  services: Services,
  { email, code, password }: Api.Reset,
  address: string,
) => {
  const { db, clock } = services;
  const failures = limitOn(services, 'failuresAtAddress', address);
  await failures.refuseIfReached();

  const tokens = await db.sequelize.transaction(async (transaction) => {
    const user = await User.findOne({ where: { email }, transaction });
    const sent = user && (await ResetCode.findByPk(user.id, { lock, transaction }));
    if (!sent || sent.tries >= MOST_TRIES || sent.expiresAt.getTime() <= clock.now()) return null;
    if (sent.hash !== hashCode(services, code)) {
      await sent.increment('tries', { transaction });
      return null;
    }

    await sent.destroy({ transaction });
    await user.update({ passwordHash: await hashPassword(password) }, { transaction });
    await endSessions(services, transaction, user.id);
    return openSession(services, transaction, user.id);
  });
  if (tokens) return tokens;

  // Thrown out here, so that the wrong try is committed.
  await failures.count();
  throw fieldRefusal('bad_reset_code', 'code');
};
