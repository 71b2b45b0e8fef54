import type { Rejection } from '@weftwatch/domain/contracts/gateways';
import { freshReadings, type TimedReading } from '@weftwatch/domain/gateway/applyReadings';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { uniq } from 'es-toolkit';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { rejection, type NumberedReading } from './readBatch';
import { loadSignals } from './signals';

type ReportingLoom = Pick<
  LoomFields,
  | 'id'
  | 'code'
  | 'gatewayId'
  | 'retired'
  | 'ratedPicksPerMin'
  | 'picksPerMetre'
  | 'wokeAt'
  | 'status'
  | 'statusSince'
>;

const lockByCode = (scope: Scope, gatewayId: string, codes: string[]) =>
  sql<ReportingLoom>(
    scope,
    // Locked in id order, so that two batches cannot deadlock.
    `SELECT id, code, gateway_id AS "gatewayId", retired, rated_picks_per_min AS "ratedPicksPerMin",
            picks_per_metre AS "picksPerMetre", woke_at AS "wokeAt", status, status_since AS "statusSince"
     FROM looms
     WHERE factory_id = $factoryId AND gateway_id = $gatewayId
       AND lower(code) = ANY(lower($codes::text[]::text)::text[])
     ORDER BY id FOR NO KEY UPDATE`,
    { factoryId: scope.factory.id, gatewayId, codes },
  );

const loadReasonIds = async (scope: Scope, readings: NumberedReading[]) => {
  const reasons = readings.some((reading) => reading.stopCode)
    ? await sql<{ id: string; code: string }>(
        scope,
        'SELECT id, code FROM stop_reasons WHERE factory_id = $id AND active AND code IS NOT NULL',
        { id: scope.factory.id },
      )
    : [];
  return new Map(reasons.map(({ id, code }) => [codeKey(code), id]));
};

/** Locks the looms that a batch names, and gives each the readings that are new to it. */
export const lockReportingLooms = async (
  scope: Scope,
  gatewayId: string,
  readings: NumberedReading[],
) => {
  const looms = await lockByCode(scope, gatewayId, uniq(readings.map((reading) => reading.loom)));
  const signalOf = await loadSignals(scope, looms);
  const reasonIds = await loadReasonIds(scope, readings);

  const sent = new Map(
    looms.map((loom) => [codeKey(loom.code), { loom, own: [] as NumberedReading[] }]),
  );
  const rejected: Rejection[] = [];
  for (const reading of readings) {
    const found = sent.get(codeKey(reading.loom));
    if (found && !found.loom.retired) found.own.push(reading);
    else
      rejected.push(
        rejection(reading.index, found ? 'loom_retired' : 'unknown_loom', reading.loom),
      );
  }

  const timed = ({ status, counter, wrapsAt, at, stopCode }: NumberedReading): TimedReading => ({
    status,
    counter,
    wrapsAt,
    at: at ?? scope.now,
    reasonId: reasonIds.get(codeKey(stopCode ?? '')) ?? null,
  });

  const reports = [...sent.values()].flatMap(({ loom, own }) => {
    // Of a loom's readings without a time, only the last can be the present one.
    const lastUntimed = own.findLast((reading) => !reading.at);
    const usable = own.filter((reading) => reading.at || reading === lastUntimed);
    const signal = signalOf(loom.id);
    const fresh = freshReadings(signal, usable.map(timed));
    return fresh[0] ? [{ loom, signal, readings: fresh, at: fresh[0].at }] : [];
  });
  return { reports, rejected };
};
