import type { Rate, Rates } from '@weftwatch/domain/figures/records';

import { byLoom, idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

type RatedLoom = Rate & { id: string };

/** The rated speeds and densities that looms have had from an instant on. */
export const loadRates = async (scope: Scope, looms: readonly RatedLoom[], since: number) => {
  const pastOf = byLoom(
    await sql<Rate & { loomId: string; endAt: number }>(
      scope,
      `SELECT loom_id AS "loomId", to_ms(end_at) AS "endAt",
              rated_picks_per_min AS "ratedPicksPerMin", picks_per_metre AS "picksPerMetre"
       FROM past_rates WHERE loom_id = ANY($loomIds) AND end_at > from_ms($since)
       ORDER BY end_at`,
      { loomIds: idsOf(looms), since },
    ),
  );
  return (loom: RatedLoom): Rates => ({ current: loom, past: pastOf(loom.id) });
};
