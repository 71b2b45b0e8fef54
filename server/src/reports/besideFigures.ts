import type { Report, ReportQuery } from '@weftwatch/domain/contracts/reports';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { spanOfDates } from '@weftwatch/domain/schedule/zones';

import type { Scope } from '../db/scope';
import { sql } from '../db/sql';

// What a report shows that is not part of any run's figures.

export const defectsByType = async (
  scope: Scope,
  { from, to, shiftId, operatorId }: ReportQuery,
) => {
  const defects = await sql<Report['defects'][number]>(
    scope,
    `SELECT type.id AS "defectTypeId", type.label, count(*)::float8 AS count, sum(metres) AS metres
     FROM quality_issues AS issue JOIN defect_types AS type ON type.id = defect_type_id
     WHERE issue.factory_id = $factoryId AND date BETWEEN $from AND $to
       AND ($shiftId::uuid IS NULL OR shift_id = $shiftId)
       AND ($operatorId::uuid IS NULL OR operator_id = $operatorId)
     GROUP BY type.id ORDER BY metres DESC, type.label`,
    {
      factoryId: scope.factory.id,
      from,
      to,
      shiftId: shiftId ?? null,
      operatorId: operatorId ?? null,
    },
  );
  return defects.map((defect) => ({ ...defect, metres: roundTenth(defect.metres) }));
};

/** They belong to no shift and no operator, so a report on either has none. */
export const picksOutsideShifts = async (scope: Scope, query: ReportQuery) => {
  if (query.shiftId || query.operatorId) return 0;
  const { startAt, endAt } = spanOfDates(scope.factory.timeZone, query.from, query.to);
  const [outside] = await sql<{ picks: number | null }>(
    scope,
    `SELECT sum(picks)::float8 AS picks FROM looms JOIN gateway_buckets ON loom_id = looms.id
     WHERE factory_id = $factoryId AND run_id IS NULL
       AND bucket_at >= from_ms($startAt) AND bucket_at < from_ms($endAt)`,
    { factoryId: scope.factory.id, startAt, endAt: Math.min(endAt, scope.now + 1) },
  );
  return outside?.picks ?? 0;
};
