import { QUARTER } from '@weftwatch/domain/figures/quarters';
import type { Rates } from '@weftwatch/domain/figures/records';
import { bucketsOf } from '@weftwatch/domain/gateway/buckets';
import type { Rise } from '@weftwatch/domain/gateway/counter';
import { spanAt } from '@weftwatch/domain/spans';

import type { Context } from '../../db/context';
import { addToBuckets, type BucketAddition } from '../../db/sql/write/ingest';
import { runsAround } from '../../queries/schedule/plannedRuns';

// One reading after a long outage spreads over thousands of buckets.
const BUCKETS_PER_WRITE = 20_000;

/** Adds the rises of locked looms to their buckets, and marks the runs that they reach as stale. */
export const saveBuckets = async (
  context: Context,
  woven: { loom: { id: string }; rises: Rise[]; rates: Rates }[],
) => {
  const allRises = woven.flatMap(({ rises }) => rises);
  if (allRises.length === 0) return;
  const runs = await runsAround(context, {
    startAt: Math.min(...allRises.map((rise) => rise.startAt)) - QUARTER,
    endAt: Math.max(...allRises.map((rise) => rise.endAt)),
  });

  const rows: BucketAddition[] = [];
  for (const { loom, rises, rates } of woven) {
    for (const bucket of bucketsOf(rises, runs, rates)) {
      rows.push({ loomId: loom.id, runId: spanAt(runs, bucket.bucketAt)?.id ?? null, ...bucket });
    }
    if (rows.length >= BUCKETS_PER_WRITE) await addToBuckets(context, rows.splice(0));
  }
  await addToBuckets(context, rows);
};
