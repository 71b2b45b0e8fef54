import { latestBelievable } from '@weftwatch/domain/limits';
import { OPEN, type Span } from '@weftwatch/domain/spans';
import type { FullHistory } from '@weftwatch/domain/status/changes';
import type { History } from '@weftwatch/domain/status/history';

import type { Connection, Context } from '../../context';
import { sql } from '../query';

// One row of JSON for each loom is read several times faster than one row for each stoppage.

export interface LoomSpan extends Span {
  loomId: string;
}

interface HistoryRow<Of extends History> {
  loomId: string;
  stoppages: Of['stoppages'] | null;
  periods: Of['periods'] | null;
}

const byLoomId = <Of extends History>(rows: HistoryRow<Of>[]) => {
  for (const { stoppages, periods } of rows) {
    for (const span of [...(stoppages ?? []), ...(periods ?? [])]) span.endAt ??= OPEN;
  }
  return new Map(rows.map((row) => [row.loomId, row]));
};

/** What figures need of each loom's history in a span. `briefIds` get no ended stoppages. */
export const selectHistories = async (
  connection: Connection,
  { startAt, endAt }: Span,
  { wholeIds, briefIds }: { wholeIds: string[]; briefIds: string[] },
) =>
  byLoomId(
    await sql<HistoryRow<History>>(
      connection,
      `SELECT wanted.id AS "loomId", stoppages, periods
       FROM (SELECT unnest($wholeIds::uuid[]) AS id, from_ms($startAt) AS earliest_end
             UNION ALL SELECT unnest($briefIds::uuid[]), 'infinity') AS wanted,
       LATERAL (SELECT json_agg(stoppage) AS stoppages FROM (
         SELECT id, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
                to_ms(breakdown_at) AS "breakdownAt", reason_id AS "reasonId"
         FROM stoppages WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= earliest_end AND start_at < from_ms($endAt)
         ORDER BY coalesce(end_at, 'infinity')) AS stoppage) AS stopped,
       LATERAL (SELECT json_agg(period) AS periods FROM (
         SELECT kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt"
         FROM status_periods WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= from_ms($startAt) AND start_at < from_ms($endAt)
         ORDER BY start_at) AS period) AS rested
       WHERE stoppages IS NOT NULL OR periods IS NOT NULL`,
      { wholeIds, briefIds, startAt, endAt },
    ),
  );

/** All that is stored of each loom's history, from an instant of its own until now. */
export const selectFullHistories = async (
  context: Context,
  wanted: readonly { loomId: string; from: number }[],
) =>
  byLoomId(
    await sql<HistoryRow<FullHistory>>(
      context,
      `SELECT wanted.id AS "loomId", stoppages, periods
       FROM unnest($loomIds::uuid[], $instants::float8[]) AS wanted (id, ms),
       LATERAL (SELECT json_agg(stoppage) AS stoppages FROM (
         SELECT id, 'stoppage' AS kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt",
                to_ms(breakdown_at) AS "breakdownAt", reason_id AS "reasonId", note,
                entered_by AS "enteredBy", floor_stop_id AS "floorStopId",
                ended_by AS "endedBy", reported, explained_by AS "explainedBy"
         FROM stoppages WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= from_ms(ms)
             AND (end_at IS NULL OR start_at <= from_ms($latest))
           ORDER BY coalesce(end_at, 'infinity')) AS stoppage) AS stopped,
       LATERAL (SELECT json_agg(period) AS periods FROM (
         SELECT id, kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt"
         FROM status_periods WHERE loom_id = wanted.id AND voided_at IS NULL
           AND coalesce(end_at, 'infinity') >= from_ms(ms)
             AND (end_at IS NULL OR start_at <= from_ms($latest))
           ORDER BY start_at) AS period) AS rested
       WHERE stoppages IS NOT NULL OR periods IS NOT NULL`,
      {
        latest: latestBelievable(context.now),
        loomIds: wanted.map(({ loomId }) => loomId),
        instants: wanted.map(({ from }) => from),
      },
    ),
  );
