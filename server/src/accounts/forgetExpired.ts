import { sql } from '../db/sql';
import type { Services } from '../services';

/** Clears out credentials and counters that can no longer matter. */
export const forgetExpired = async ({ db, clock }: Services) => {
  const values = { now: clock.now() };
  await sql({ db }, 'DELETE FROM refresh_tokens WHERE expires_at < from_ms($now)', values);
  await sql({ db }, 'DELETE FROM reset_codes WHERE expires_at < from_ms($now)', values);
  await sql({ db }, 'DELETE FROM rate_limits WHERE expire < $now', values);
  await sql(
    { db },
    'DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)',
  );
};
