import { Refusal } from '@weftwatch/domain/refusal';
import { DAY, HOUR, MINUTE, SECOND } from '@weftwatch/domain/time';
import { RateLimiterPostgres } from 'rate-limiter-flexible';

import { hashSecret } from '../../secrets';
import type { Services } from '../../services';

// A whole mill shares one address, so the limits on an address alone are far above real use.
const limits = {
  failuresOfAccountAtAddress: { most: 10, per: 15 * MINUTE },
  failuresOfAccount: { most: 100, per: 15 * MINUTE },
  failuresAtAddress: { most: 1000, per: 15 * MINUTE },
  wrongJoinCodesAtAddress: { most: 100, per: 15 * MINUTE },
  signUpsAtAddress: { most: 1000, per: HOUR },
  resetCodesOfAccount: { most: 5, per: HOUR },
  resetCodesAtAddress: { most: 1000, per: HOUR },
  invitesToEmail: { most: 10, per: HOUR },
  invitesOfFactory: { most: 1000, per: DAY },
};

/** One limit on one subject. It is counted in PostgreSQL, so all servers share it. */
export const limitOn = ({ db, clock }: Services, name: keyof typeof limits, subject: string) => {
  const { most, per } = limits[name];
  const limiter = new RateLimiterPostgres({
    storeClient: db.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: most,
    duration: per / SECOND,
  });
  // The library reads the system's clock. Putting the period in the key makes it follow ours.
  const key = `${hashSecret(subject)}:${Math.floor(clock.now() / per)}`;

  return {
    count: () => limiter.penalty(key),
    refuseIfReached: async () => {
      const used = (await limiter.get(key))?.consumedPoints ?? 0;
      if (used >= most) throw new Refusal('too_many_tries');
    },
    spend: async () => {
      if ((await limiter.penalty(key)).consumedPoints > most) throw new Refusal('too_many_tries');
    },
  };
};

/** Checks a password or a code within some limits. Only wrong ones count against them. */
export const checkWithinLimits = async <Found>(
  failures: ReturnType<typeof limitOn>[],
  check: () => Promise<Found | null>,
) => {
  const refuseIfReached = () => Promise.all(failures.map((limit) => limit.refuseIfReached()));

  await refuseIfReached();
  const found = await check();
  // Again, or guesses sent all at once would each be answered.
  await refuseIfReached();
  if (!found) await Promise.all(failures.map((limit) => limit.count()));
  return found;
};
