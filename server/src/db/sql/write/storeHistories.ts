import type * as Api from '@weftwatch/domain/contracts/types';
import type { PeriodRecord, StoppageRecord } from '@weftwatch/domain/status/changes';

import type { Context } from '../../context';
import type { Voiding } from '../../models/voidingAttributes';
import { sql, writeRows } from '../query';

// A batch of readings or a power cut changes thousands of looms, each in its own way.

type OfLoom<Row> = Row & { loomId: string };

export const insertStoppages = (context: Context, stoppages: OfLoom<StoppageRecord>[]) =>
  writeRows(
    context,
    `INSERT INTO stoppages (id, factory_id, loom_id, start_at, end_at, breakdown_at, reason_id,
                            note, floor_stop_id, entered_by, ended_by, reported, explained_by,
                            received_at)
     SELECT id, $factoryId, "loomId", from_ms("startAt"), from_ms("endAt"), from_ms("breakdownAt"),
            "reasonId", note, "floorStopId", "enteredBy", "endedBy", reported, "explainedBy",
            from_ms($now)
     FROM json_to_recordset($rows) AS added (
       id uuid, "loomId" uuid, "startAt" float8, "endAt" float8, "breakdownAt" float8,
       "reasonId" uuid, note text, "floorStopId" uuid, "enteredBy" uuid,
       "endedBy" text, reported jsonb, "explainedBy" uuid)`,
    stoppages,
    { factoryId: context.factory.id, now: context.now },
  );

export const updateStoppages = (context: Context, stoppages: StoppageRecord[]) =>
  writeRows(
    context,
    `UPDATE stoppages
     SET end_at = from_ms("endAt"), breakdown_at = from_ms("breakdownAt"), reason_id = "reasonId",
         note = changed.note, floor_stop_id = "floorStopId", ended_by = "endedBy",
         reported = changed.reported, explained_by = "explainedBy"
     FROM json_to_recordset($rows) AS changed (
       id uuid, "endAt" float8, "breakdownAt" float8, "reasonId" uuid, note text,
       "floorStopId" uuid, "endedBy" text, reported jsonb, "explainedBy" uuid)
     WHERE stoppages.id = changed.id`,
    stoppages,
  );

/** The database allows a loom one stoppage with no end, so an open one is ended as it is voided. */
export const markStoppagesVoid = (context: Context, ids: string[], voiding: Voiding) =>
  sql(
    context,
    `UPDATE stoppages
     SET voided_by = $voidedBy, voided_at = $voidedAt, void_note = $voidNote, replaced_by = $replacedBy,
         end_at = coalesce(end_at, greatest(start_at, $voidedAt))
     WHERE factory_id = $factoryId AND id = ANY($ids)`,
    { factoryId: context.factory.id, ids, ...voiding },
  );

export const insertPeriods = (context: Context, periods: OfLoom<PeriodRecord>[]) =>
  writeRows(
    context,
    `INSERT INTO status_periods (id, loom_id, kind, start_at, end_at, ended_by, entered_by,
                                 received_at)
     SELECT id, "loomId", kind, from_ms("startAt"), from_ms("endAt"), "endedBy", "enteredBy",
            from_ms($now)
     FROM json_to_recordset($rows) AS added (
       id uuid, "loomId" uuid, kind text, "startAt" float8, "endAt" float8, "endedBy" text,
       "enteredBy" uuid)`,
    periods,
    { now: context.now },
  );

export const updatePeriods = (context: Context, periods: PeriodRecord[]) =>
  writeRows(
    context,
    `UPDATE status_periods SET end_at = from_ms("endAt"), ended_by = "endedBy"
     FROM json_to_recordset($rows) AS changed (id uuid, "endAt" float8, "endedBy" text)
     WHERE status_periods.id = changed.id`,
    periods,
  );

export const updateLoomStatuses = (
  context: Context,
  statuses: {
    id: string;
    status: Api.LoomStatus;
    since: number;
    wokeAt: number;
    startedAt?: number;
  }[],
) =>
  writeRows(
    context,
    `UPDATE looms
     SET status = changed.status, status_since = from_ms(since), woke_at = from_ms("wokeAt"),
         started_at = least(started_at, from_ms("startedAt"))
     FROM json_to_recordset($rows)
       AS changed (id uuid, status text, since float8, "wokeAt" float8, "startedAt" float8)
     WHERE looms.id = changed.id`,
    statuses,
  );
