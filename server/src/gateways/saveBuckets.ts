import { QUARTER } from '@weftwatch/domain/figures/quarters';
import type { Rates } from '@weftwatch/domain/figures/records';
import { bucketsOf } from '@weftwatch/domain/gateway/buckets';
import type { Rise } from '@weftwatch/domain/gateway/counter';
import { spanAt } from '@weftwatch/domain/spans';

import type { Scope } from '../db/scope';
import { writeRows } from '../db/sql';
import { runsAround } from '../runs/plannedRuns';

// One reading after a long outage spreads over thousands of buckets.
const BUCKETS_PER_WRITE = 20_000;

const ADD_TO_BUCKETS = `
  WITH saved AS (
    INSERT INTO gateway_buckets AS bucket (loom_id, bucket_at, start_at, end_at, picks, metres, run_id)
    SELECT "loomId", from_ms("bucketAt"), from_ms("startAt"), from_ms("endAt"), picks, metres, "runId"
    FROM json_to_recordset($rows) AS added (
      "loomId" uuid, "bucketAt" float8, "startAt" float8, "endAt" float8,
      picks integer, metres float8, "runId" integer)
    ON CONFLICT (loom_id, bucket_at) DO UPDATE
    SET picks = bucket.picks + excluded.picks, metres = bucket.metres + excluded.metres,
        end_at = excluded.end_at, run_id = coalesce(excluded.run_id, bucket.run_id)
    RETURNING run_id, loom_id)
  INSERT INTO stale_figures SELECT DISTINCT run_id, loom_id FROM saved WHERE run_id IS NOT NULL
  ON CONFLICT DO NOTHING`;

/** Adds the rises of locked looms to their buckets, and marks the runs that they reach as stale. */
export const saveBuckets = async (
  scope: Scope,
  woven: { loom: { id: string }; rises: Rise[]; rates: Rates }[],
) => {
  const allRises = woven.flatMap(({ rises }) => rises);
  if (allRises.length === 0) return;
  const runs = await runsAround(scope, {
    startAt: Math.min(...allRises.map((rise) => rise.startAt)) - QUARTER,
    endAt: Math.max(...allRises.map((rise) => rise.endAt)),
  });

  const rows: object[] = [];
  for (const { loom, rises, rates } of woven) {
    for (const bucket of bucketsOf(rises, runs, rates)) {
      rows.push({ loomId: loom.id, runId: spanAt(runs, bucket.bucketAt)?.id, ...bucket });
    }
    if (rows.length >= BUCKETS_PER_WRITE) await writeRows(scope, ADD_TO_BUCKETS, rows.splice(0));
  }
  await writeRows(scope, ADD_TO_BUCKETS, rows);
};
