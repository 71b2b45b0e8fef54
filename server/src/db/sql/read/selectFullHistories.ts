import { latestBelievable } from '@weftwatch/domain/limits';
import { OPEN } from '@weftwatch/domain/spans';
import type { PeriodRecord, StoppageRecord } from '@weftwatch/domain/status/changes';

import type { Context } from '../../context';
import { sql } from '../query';

interface HistoryRow {
  loomId: string;
  stoppages: StoppageRecord[] | null;
  periods: PeriodRecord[] | null;
}

/** All that is stored of each loom's history, from an instant of its own until now. */
export const selectFullHistories = async (
  context: Context,
  wanted: readonly { loomId: string; from: number }[],
) => {
  const rows = await sql<HistoryRow>(
    context,
    `SELECT wanted.id AS "loomId", stoppages, periods
     FROM unnest($loomIds::uuid[], $instants::float8[]) AS wanted (id, ms),
       LATERAL (SELECT json_agg(stoppage) AS stoppages FROM (
         SELECT id, 'stoppage' AS kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
           to_ms(breakdown_at) AS "breakdownAt", reason_id AS "reasonId", note,
           entered_by AS "enteredBy", floor_stop_id AS "floorStopId", ended_by AS "endedBy",
           reported, explained_by AS "explainedBy"
         FROM stoppages
         WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= from_ms(ms)
           AND (end_at IS NULL OR start_at <= from_ms($latest))
         ORDER BY coalesce(end_at, 'infinity')) AS stoppage) AS stopped,
       LATERAL (SELECT json_agg(period) AS periods FROM (
         SELECT id, kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
           ended_by AS "endedBy"
         FROM status_periods
         WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= from_ms(ms)
           AND (end_at IS NULL OR start_at <= from_ms($latest))
         ORDER BY start_at) AS period) AS rested
     WHERE stoppages IS NOT NULL OR periods IS NOT NULL`,
    {
      latest: latestBelievable(context.now),
      loomIds: wanted.map(({ loomId }) => loomId),
      instants: wanted.map(({ from }) => from),
    },
  );

  for (const { stoppages, periods } of rows) {
    for (const record of [...(stoppages ?? []), ...(periods ?? [])]) record.endAt ??= OPEN;
  }
  return new Map(rows.map((row) => [row.loomId, row]));
};
