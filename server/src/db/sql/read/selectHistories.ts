import { OPEN, type Span } from '@weftwatch/domain/spans';
import type { StatusSpan, StoppageSpan } from '@weftwatch/domain/status/history';

import type { Connection } from '../../context';
import { sql } from '../query';

type Column<Value> = (Value | null)[];

/** A loom's stoppages and status periods, with a list for each field. A stoppage has no kind. */
interface HistoryColumns {
  loomId: string;
  starts: number[];
  ends: Column<number>;
  kinds: Column<StatusSpan['kind']>;
  breakdowns: Column<number>;
  reasonIds: Column<string>;
}

const toRecords = ({ starts, ends, kinds, breakdowns, reasonIds }: HistoryColumns) => {
  const stoppages: StoppageSpan[] = [];
  const periods: StatusSpan[] = [];

  starts.forEach((startAt, place) => {
    const kind = kinds[place];
    const endAt = ends[place] ?? OPEN;
    if (kind) periods.push({ kind, startAt, endAt });
    else
      stoppages.push({
        startAt,
        endAt,
        breakdownAt: breakdowns[place] ?? null,
        reasonId: reasonIds[place] ?? null,
      });
  });
  return { stoppages, periods };
};

/** What figures need of some looms' histories in a span. Only `withEndedIds` get their ended stoppages. */
export const selectHistories = async (
  connection: Connection,
  { startAt, endAt }: Span,
  loomIds: string[],
  withEndedIds: string[],
) => {
  if (loomIds.length === 0) return new Map<string, never>();

  // PostgreSQL writes lists, and Node reads them, several times faster than a row for each stoppage.
  const rows = await sql<HistoryColumns>(
    connection,
    `SELECT loom_id AS "loomId", json_agg(to_ms(start_at)::bigint) AS starts,
       json_agg(to_ms(end_at)::bigint) AS ends, json_agg(kind) AS kinds,
       json_agg(to_ms(breakdown_at)) AS breakdowns, json_agg(reason_id) AS "reasonIds"
     FROM (
       SELECT loom_id, start_at, end_at, NULL AS kind, breakdown_at, reason_id FROM stoppages
       WHERE loom_id = ANY($withEndedIds) AND voided_at IS NULL AND end_at IS NOT NULL
         AND coalesce(end_at, 'infinity') >= from_ms($startAt)
       UNION ALL
       SELECT loom_id, start_at, end_at, NULL, breakdown_at, reason_id FROM stoppages
       WHERE loom_id = ANY($loomIds) AND end_at IS NULL
       UNION ALL
       SELECT loom_id, start_at, end_at, kind, NULL, NULL FROM status_periods
       WHERE loom_id = ANY($loomIds) AND voided_at IS NULL
         AND coalesce(end_at, 'infinity') >= from_ms($startAt)
     ) AS record
     WHERE start_at < from_ms($endAt) GROUP BY loom_id`,
    { loomIds, withEndedIds, startAt, endAt },
  );
  return new Map(rows.map((row) => [row.loomId, toRecords(row)]));
};
