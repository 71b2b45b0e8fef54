import type { Bucket, Count } from '@weftwatch/domain/figures/records';

import { byLoom } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

/** Some looms in a run, or with `null` all of them. */
const CHOSEN = 'run_id = $runId AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))';

export const loadCounts = async (scope: Scope, runId: number, loomIds: string[] | null) =>
  byLoom(
    await sql<Count & { loomId: string }>(
      scope,
      `SELECT loom_id AS "loomId", to_ms(counted_at) AS at, operator_id AS "operatorId", picks, metres
       FROM production_entries
       WHERE ${CHOSEN} AND voided_at IS NULL AND NOT baseline
       ORDER BY counted_at`,
      { runId, loomIds },
    ),
  );

/** Each loom's buckets summed into one, except those of the looms that need them apart. */
export const loadBuckets = async (
  scope: Scope,
  runId: number,
  loomIds: string[] | null,
  apartIds: string[] = [],
) =>
  byLoom(
    await sql<Bucket & { loomId: string }>(
      scope,
      `SELECT loom_id AS "loomId", to_ms(min(start_at)) AS "startAt", to_ms(max(end_at)) AS "endAt",
              sum(picks)::float8 AS picks, sum(metres) AS metres
       FROM gateway_buckets
       WHERE ${CHOSEN}
       GROUP BY loom_id, CASE WHEN cardinality($apartIds::uuid[]) > 0 AND loom_id = ANY($apartIds)
                              THEN bucket_at END`,
      { runId, loomIds, apartIds },
    ),
  );
