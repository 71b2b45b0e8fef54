// Each statement sends its buckets as one JSON list, which Node reads several times faster than rows.

import type { Bucket } from '@weftwatch/domain/figures/records';
import { MINUTE } from '@weftwatch/domain/time';
import type { Connection, Context } from '../../context';
import { groupByLoom } from '../../rows';
import { sql } from '../query';

type Listed = [loomId: string, runId: number, startAt: number, endAt: number, picks: number];

const listOf = (buckets: string) => `(
  SELECT json_agg(json_build_array(loom_id, run_id, to_ms(start_at)::bigint, to_ms(end_at)::bigint, picks))
  FROM (${buckets}) AS bucket)`;

const SUMS = 'min(start_at) AS start_at, max(end_at) AS end_at, sum(picks) AS picks';

const byLoom = (list: Listed[] | null | undefined): Map<string, (Bucket & { runId: number })[]> =>
  groupByLoom(
    (list ?? []).map(([loomId, runId, startAt, endAt, picks]) => ({
      loomId,
      runId,
      startAt,
      endAt,
      picks,
    })),
  );

/** By loom, its buckets: each apart, or else summed into one for each run. */
export const selectBuckets = async (
  connection: Connection,
  runIds: number[],
  loomIds: string[],
  { apart }: { apart: boolean },
) => {
  const wanted = 'gateway_buckets WHERE run_id = ANY($runIds) AND loom_id = ANY($loomIds)';
  const buckets = apart
    ? `SELECT * FROM ${wanted}`
    : `SELECT loom_id, run_id, ${SUMS} FROM ${wanted} GROUP BY loom_id, run_id`;
  const [found] = await sql<{ buckets: Listed[] | null }>(
    connection,
    `SELECT ${listOf(buckets)} AS buckets`,
    { runIds, loomIds },
  );
  return byLoom(found?.buckets);
};

/**
 * By loom, for its tile: its buckets in a run summed into one, and its speed if its counter has moved
 * within `offlineMinutes`. With `loomIds` as `null`, of all looms.
 */
export const selectGatewayOutput = async (
  context: Context,
  runId: number | null,
  loomIds: string[] | null,
) => {
  if (loomIds?.length === 0) return { bucketSums: byLoom([]), speeds: new Map<string, number>() };

  const { factory, now } = context;
  const ofLooms = '($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))';
  const sums = `SELECT loom_id, $runId::integer AS run_id, ${SUMS} FROM gateway_buckets
    WHERE run_id = $runId AND ${ofLooms} GROUP BY loom_id`;
  const [found] = await sql<{ sums: Listed[] | null; speeds: [string, number][] | null }>(
    context,
    `SELECT ${listOf(sums)} AS sums,
       (SELECT json_agg(json_build_array(loom_id, picks_per_min))
        FROM gateway_states JOIN looms ON id = loom_id
        WHERE factory_id = $factoryId AND speed_at > from_ms($since) AND ${ofLooms}) AS speeds`,
    { runId, loomIds, factoryId: factory.id, since: now - factory.offlineMinutes * MINUTE },
  );
  return { bucketSums: byLoom(found?.sums), speeds: new Map(found?.speeds) };
};
