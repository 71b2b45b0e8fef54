import type * as Api from '@weftwatch/domain/contracts/types';
import type { Bucket } from '@weftwatch/domain/figures/records';
import type { Span } from '@weftwatch/domain/spans';

import type { Connection, Context } from '../../context';
import type { Beam } from '../../models/Beam';
import { sql } from '../query';

/**
 * Each loom's buckets in a run summed into one, except those of the looms that need them apart.
 * With `loomIds` as `null`, all looms.
 */
export const sumBuckets = (
  connection: Connection,
  runIds: number[],
  loomIds: string[] | null,
  apartIds: string[],
) =>
  sql<Bucket & { loomId: string; runId: number }>(
    connection,
    `SELECT run_id AS "runId", loom_id AS "loomId", to_ms(min(start_at)) AS "startAt",
            to_ms(max(end_at)) AS "endAt", sum(picks)::float8 AS picks, sum(metres) AS metres
     FROM gateway_buckets
     WHERE run_id = ANY($runIds) AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
     GROUP BY run_id, loom_id,
              CASE WHEN cardinality($apartIds::uuid[]) > 0 AND loom_id = ANY($apartIds) THEN bucket_at END`,
    { runIds, loomIds, apartIds },
  );

export const sumPicksOutsideShifts = async (context: Context, { startAt, endAt }: Span) => {
  const [outside] = await sql<{ picks: number | null }>(
    context,
    `SELECT sum(picks)::float8 AS picks FROM looms JOIN gateway_buckets ON loom_id = looms.id
     WHERE factory_id = $factoryId AND run_id IS NULL
       AND bucket_at >= from_ms($startAt) AND bucket_at < from_ms($endAt)`,
    { factoryId: context.factory.id, startAt, endAt },
  );
  return outside?.picks ?? 0;
};

export const sumDefectsByType = (
  context: Context,
  { from, to, shiftId, operatorId }: Api.ReportQuery,
) =>
  sql<Api.Report['defects'][number]>(
    context,
    `SELECT type.id AS "defectTypeId", type.label, count(*)::float8 AS count, sum(metres) AS metres
     FROM quality_issues AS issue JOIN defect_types AS type ON type.id = defect_type_id
     WHERE issue.factory_id = $factoryId AND date BETWEEN $from AND $to AND voided_at IS NULL
       AND ($shiftId::uuid IS NULL OR shift_id = $shiftId)
       AND ($operatorId::uuid IS NULL OR operator_id = $operatorId)
     GROUP BY type.id ORDER BY metres DESC, type.label`,
    {
      factoryId: context.factory.id,
      from,
      to,
      shiftId: shiftId ?? null,
      operatorId: operatorId ?? null,
    },
  );

interface BeamInUse extends Pick<Beam, 'id' | 'loomId' | 'style' | 'lengthMetres' | 'startAt'> {
  /** What was woven from it in runs that have ended, and outside shifts. */
  earlierMetres: number;
  /** When its loom was last counted by hand. */
  lastCountAt: number | null;
}

export const sumBeamsInUse = (connection: Connection, loomIds: string[]) =>
  sql<BeamInUse>(
    connection,
    `SELECT id, loom_id AS "loomId", style, length_metres AS "lengthMetres", start_at AS "startAt",
            (SELECT coalesce(sum(metres), 0) FROM run_figures WHERE beam_id = beams.id)
              + (SELECT coalesce(sum(metres), 0) FROM gateway_buckets
                 WHERE loom_id = beams.loom_id AND run_id IS NULL AND bucket_at >= beams.start_at)
              AS "earlierMetres",
            (SELECT to_ms(max(counted_at)) FROM production_entries
             WHERE loom_id = beams.loom_id AND voided_at IS NULL) AS "lastCountAt"
     FROM beams WHERE loom_id = ANY($loomIds) AND end_at IS NULL`,
    { loomIds },
  );
