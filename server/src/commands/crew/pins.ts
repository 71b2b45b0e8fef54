import type * as Api from '@weftwatch/domain/contracts/types';
import { afterWrongPin, isPinLocked, NO_TRIES } from '@weftwatch/domain/pinTries';
import { Refusal } from '@weftwatch/domain/refusal';
import { Transaction } from 'sequelize';

import type { MemberContext } from '../../db/context';
import { lock } from '../../db/locks';
import { Member } from '../../db/models/Member';
import { presentMember } from '../../queries/accounts/listMembers';
import { findDevice } from '../../queries/crew/listDevices';
import { hashDigits } from '../../secrets';
import type { Services } from '../../services';
import { openSession } from '../accounts/sessions';
import { publishResync } from '../notices/publish';
import { grantAccess } from './grantAccess';

const hashPin = ({ tokenSecret }: Services, userId: string, pin: string) =>
  hashDigits(tokenSecret, `PIN ${userId} ${pin}`);

/** A new PIN is not locked. Their sessions stay, since entries of theirs may be waiting on a device. */
export const setPin = async (
  services: Services,
  context: MemberContext,
  userId: string,
  pin: string,
) => {
  const operator = await grantAccess(context, userId, 'pin');
  // Devices tell one PIN from the next by this, so it rises even if the clock does not.
  const setAt = Math.max(context.now, (operator.pin?.setAt ?? 0) + 1);
  await operator.update(
    { pin: { hash: hashPin(services, userId, pin), setAt, tries: NO_TRIES } },
    { transaction: context.transaction },
  );
  await publishResync(context);
  return presentMember(operator);
};

export const signInByPin = async (
  services: Services,
  { credential, userId, pin: typed }: Api.PinSignIn,
) => {
  const now = services.clock.now();
  const tokens = await services.db.sequelize.transaction(async (transaction) => {
    // Locked, so that a device that is being revoked gains no session.
    const device = await findDevice(credential, { lock: Transaction.LOCK.SHARE, transaction });
    const member = await Member.findOne({
      where: { factoryId: device.factoryId, userId },
      lock,
      transaction,
    });
    const pin = member?.pin;
    if (!pin) return null;
    if (isPinLocked(pin.tries, now)) throw new Refusal('pin_locked');

    const isRight = pin.hash === hashPin(services, userId, typed);
    await member.update(
      { pin: { ...pin, tries: isRight ? NO_TRIES : afterWrongPin(pin.tries, now) } },
      { transaction },
    );
    return isRight
      ? openSession(services, transaction, userId, { madeWith: 'pin', deviceId: device.id })
      : null;
  });
  // Thrown out here, so that the wrong try is committed.
  if (!tokens) throw new Refusal('wrong_pin');
  return tokens;
};
