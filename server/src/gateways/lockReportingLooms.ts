import type { Rejection } from '@weftwatch/domain/contracts/gateways';
import type { Rate } from '@weftwatch/domain/figures/records';
import {
  freshReadings,
  type Signal,
  type TimedReading,
} from '@weftwatch/domain/gateway/applyReadings';
import { codeKey } from '@weftwatch/domain/loomCodes';
import { uniq } from 'es-toolkit';

import type { LoomFields } from '../db/models/looms';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import type { MovedLoom } from '../history/saveHistories';
import type { PostingGateway } from './findByCredential';
import { rejection, type NumberedReading } from './readBatch';
import { SIGNAL } from './signals';

type ReportingLoom = MovedLoom & Rate & Pick<LoomFields, 'code' | 'retired'> & { signal: Signal };

// Locked in id order, so that two batches cannot deadlock. The signal is locked with its loom,
// since after a wait PostgreSQL reads afresh only the rows that it locks.
const lockByCode = (scope: Scope, gatewayId: string, codes: string[]) =>
  sql<ReportingLoom>(
    scope,
    `SELECT id, code, retired, status, status_since AS "statusSince", woke_at AS "wokeAt",
            rated_picks_per_min AS "ratedPicksPerMin", picks_per_metre AS "picksPerMetre",
            ${SIGNAL} AS signal
     FROM looms JOIN loom_signals ON loom_id = id
     WHERE gateway_id = $gatewayId AND lower(code) IN (SELECT lower(unnest($codes::text[])))
     ORDER BY id FOR NO KEY UPDATE OF looms, loom_signals`,
    { gatewayId, codes },
  );

/** Locks the looms that a batch names, and gives each the readings that are new to it. */
export const lockReportingLooms = async (
  scope: Scope,
  gateway: PostingGateway,
  readings: NumberedReading[],
) => {
  const looms = await lockByCode(scope, gateway.id, uniq(readings.map((reading) => reading.loom)));
  const reasonIds = new Map(gateway.codedReasons.map(({ id, code }) => [codeKey(code), id]));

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
    const { signal } = loom;
    const fresh = freshReadings(signal, usable.map(timed));
    return fresh[0] ? [{ loom, signal, readings: fresh, at: fresh[0].at }] : [];
  });
  return { reports, rejected };
};
