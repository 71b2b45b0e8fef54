import type * as Api from '@weftwatch/domain/contracts/types';
import type { Span } from '@weftwatch/domain/spans';

import type { Connection, Context } from '../../context';
import { sql } from '../query';
import type { FigureFilter } from './figureSums';

export const sumPicksOutsideShifts = async (
  context: Context,
  { startAt, endAt }: Span,
  loomIds: string[] | null,
) => {
  const [outside] = await sql<{ picks: number | null }>(
    context,
    `SELECT sum(picks)::float8 AS picks FROM looms JOIN gateway_buckets ON loom_id = looms.id
     WHERE factory_id = $factoryId AND run_id IS NULL
       AND bucket_at >= from_ms($startAt) AND bucket_at < from_ms($endAt)
       AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))`,
    { factoryId: context.factory.id, startAt, endAt, loomIds },
  );
  return outside?.picks ?? 0;
};

const setupFieldAt = (column: string, loomId: string, at: string) => `(
  SELECT ${column} FROM loom_setups
  WHERE loom_id = ${loomId} AND at <= ${at} AND ${column} IS NOT NULL AND voided_at IS NULL
  ORDER BY at DESC, position DESC LIMIT 1)`;

export const sumDefectsByType = (
  context: Context,
  { from, to, shiftId }: Api.ReportQuery,
  { styleId, loomIds }: FigureFilter,
  issueIds: string[] | null,
) =>
  sql<Api.Report['defects'][number]>(
    context,
    `SELECT type.id AS "defectTypeId", type.label, count(*)::float8 AS count, sum(metres) AS metres
     FROM quality_issues AS issue JOIN defect_types AS type ON type.id = defect_type_id
     WHERE issue.factory_id = $factoryId AND date BETWEEN $from AND $to AND voided_at IS NULL
       AND ($shiftId::uuid IS NULL OR shift_id = $shiftId)
       AND ($issueIds::uuid[] IS NULL OR issue.id = ANY($issueIds))
     AND ($loomIds::uuid[] IS NULL OR loom_id = ANY($loomIds))
       AND ($styleId::uuid IS NULL OR $styleId = ${setupFieldAt('style_id', 'issue.loom_id', 'issue.at')})
     GROUP BY type.id ORDER BY metres DESC, type.label`,
    {
      factoryId: context.factory.id,
      from,
      to,
      shiftId: shiftId ?? null,
      issueIds,
      styleId,
      loomIds,
    },
  );

/** What was woven from each beam in runs that have ended, and outside shifts. */
export const sumWovenFromBeams = async (connection: Connection, beamIds: string[]) => {
  const sums = await sql<{
    id: string;
    metres: number;
    lastCountAt: number | null;
  }>(
    connection,
    `SELECT beams.id,
       (SELECT coalesce(sum(metres), 0) FROM run_figures WHERE beam_id = beams.id) +
       (SELECT coalesce(sum(picks / coalesce(
           ${setupFieldAt('picks_per_metre', 'looms.id', 'bucket_at')}, looms.picks_per_metre)), 0)
         FROM gateway_buckets WHERE loom_id = beams.loom_id AND run_id IS NULL
           AND bucket_at >= beams.start_at AND bucket_at < coalesce(beams.end_at, 'infinity')
       ) AS metres,
       (SELECT to_ms(max(counted_at)) FROM production_entries
        WHERE loom_id = beams.loom_id AND voided_at IS NULL) AS "lastCountAt"
     FROM beams JOIN looms ON looms.id = loom_id WHERE beams.id = ANY($beamIds)`,
    { beamIds },
  );
  return new Map(sums.map((sum) => [sum.id, sum]));
};
