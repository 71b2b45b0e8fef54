import { orNotFound } from '@weftwatch/domain/refusal';
import { OPEN, type Span } from '@weftwatch/domain/spans';
import type { StatusSpan, StoppageSpan } from '@weftwatch/domain/status/history';
import type { Context } from '../../context';
import { sql } from '../query';

/** A loom's ended stoppages. Lists are several times faster to write and read than a row for each. */
interface EndedStoppages {
  loomId: string;
  starts: number[];
  ends: number[];
  breakdowns: (number | null)[] | null;
  reasonIds: (string | null)[] | null;
}

interface FoundStoppage extends StoppageSpan {
  /** Only an open one has this, and its id. */
  enteredBy?: string | null;
}

interface Found {
  ended: EndedStoppages[] | null;
  open: (Omit<FoundStoppage, 'endAt'> & { loomId: string })[] | null;
  periods: (Omit<StatusSpan, 'endAt'> & { loomId: string; endAt: number | null })[] | null;
}

type Histories = Map<string, { stoppages: FoundStoppage[]; periods: StatusSpan[] }>;

const toHistories = ({ ended, open, periods }: Found) => {
  const histories: Histories = new Map();
  const ofLoom = (loomId: string) => {
    const history = histories.get(loomId) ?? { stoppages: [], periods: [] };
    histories.set(loomId, history);
    return history;
  };

  for (const { loomId, starts, ends, breakdowns, reasonIds } of ended ?? []) {
    ofLoom(loomId).stoppages = starts.map((startAt, place) => ({
      startAt,
      endAt: ends[place] ?? OPEN,
      breakdownAt: breakdowns?.[place] ?? null,
      reasonId: reasonIds?.[place] ?? null,
    }));
  }
  for (const stoppage of open ?? [])
    ofLoom(stoppage.loomId).stoppages.push({ endAt: OPEN, ...stoppage });
  for (const { loomId, kind, startAt, endAt } of periods ?? [])
    ofLoom(loomId).periods.push({ kind, startAt, endAt: endAt ?? OPEN });
  return histories;
};

interface Wanted {
  /** `null` stands for all looms. */
  loomIds: string[] | null;
  /** Those among them whose ended stoppages are wanted. */
  withEndedIds: string[];
  /** Otherwise the ended ones come as plain stops with no reason, which is enough for picks and speeds. */
  withReasons: boolean;
}

/** What figures need of some looms' histories in a span. */
export const selectHistories = async (
  context: Context,
  { startAt, endAt }: Span,
  wanted: Wanted,
): Promise<Histories> => {
  if (wanted.loomIds?.length === 0) return new Map();

  const loomIds = wanted.loomIds
    ? '$loomIds'
    : 'ARRAY(SELECT id FROM looms WHERE factory_id = $factoryId)';
  const inSpan = `voided_at IS NULL
    AND coalesce(end_at, 'infinity') >= from_ms($startAt) AND start_at < from_ms($endAt)`;
  const [found] = await sql<Found>(
    context,
    `SELECT
       (SELECT json_agg(lists) FROM (
          SELECT loom_id AS "loomId", json_agg(to_ms(start_at)::bigint) AS starts,
            json_agg(to_ms(end_at)::bigint) AS ends,
            json_agg(to_ms(breakdown_at)) FILTER (WHERE $withReasons) AS breakdowns,
            json_agg(reason_id) FILTER (WHERE $withReasons) AS "reasonIds"
          FROM stoppages WHERE loom_id = ANY($withEndedIds) AND end_at IS NOT NULL AND ${inSpan}
          GROUP BY loom_id) AS lists) AS ended,
       (SELECT json_agg(stoppage) FROM (
          SELECT id, loom_id AS "loomId", to_ms(start_at) AS "startAt", reason_id AS "reasonId",
            to_ms(breakdown_at) AS "breakdownAt", entered_by AS "enteredBy"
          FROM stoppages
          WHERE loom_id = ANY(${loomIds}) AND end_at IS NULL AND start_at < from_ms($endAt)
        ) AS stoppage) AS open,
       (SELECT json_agg(period) FROM (
          SELECT loom_id AS "loomId", kind, to_ms(start_at) AS "startAt", to_ms(end_at) AS "endAt"
          FROM status_periods WHERE loom_id = ANY(${loomIds}) AND ${inSpan}) AS period) AS periods`,
    { ...wanted, factoryId: context.factory.id, startAt, endAt },
  );
  return toHistories(orNotFound(found));
};
