import { randomUUID } from 'node:crypto';

import type { BatchResult, Rejection } from '@weftwatch/domain/contracts/gateways';
import { applyReadings } from '@weftwatch/domain/gateway/applyReadings';
import { endSpell } from '@weftwatch/domain/status/machine';
import { SECOND, toIso } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';

import { idsOf } from '../db/byLoom';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { loadHistories, onwards } from '../history/loadHistories';
import { saveHistories } from '../history/saveHistories';
import { announce } from '../live/announce';
import { loadRates } from '../looms/loadRates';
import { inFactory } from '../runs/inFactory';
import type { Services } from '../services';
import type { PostingGateway } from './findByCredential';
import { lockReportingLooms } from './lockReportingLooms';
import { readBatch, type NumberedReading } from './readBatch';
import { saveBuckets } from './saveBuckets';
import { saveSignals } from './signals';

const storeReadings = async (
  scope: Scope,
  gateway: PostingGateway,
  readings: NumberedReading[],
) => {
  const { reports, rejected } = await lockReportingLooms(scope, gateway, readings);
  const looms = reports.map(({ loom }) => loom);
  const earliest = Math.min(...reports.map(({ signal, at }) => signal.counter.good?.at ?? at));
  const historyOf = await loadHistories(
    scope,
    reports.map(({ loom, at }) => onwards(loom, at)),
  );
  const ratesOf = await loadRates(scope, looms, earliest);

  const results = reports.map((report) => {
    const { loom, at } = report;
    const before = historyOf(loom);
    const rates = ratesOf(loom);
    const { history, signal, rises } = applyReadings(
      { history: before, signal: report.signal, rates },
      report.readings,
      randomUUID,
    );
    return {
      loom,
      at,
      before,
      after: endSpell(history, 'offline', scope.now),
      signal,
      rises,
      rates,
    };
  });

  await saveSignals(
    scope,
    results.map(({ loom, signal }) => ({ loomId: loom.id, ...signal })),
  );
  await saveBuckets(scope, results);
  await saveHistories(scope, results);
  await announce(scope, 'counts', idsOf(looms));
  return { accepted: sumBy(reports, (report) => report.readings.length), rejected };
};

/** Kept out of the batch's transaction, so that one gateway's batches do not queue on its row. */
const noteContact = async (
  { db }: Services,
  { id, lastSeen }: PostingGateway,
  now: number,
  rejection: Rejection | undefined,
) => {
  if (!rejection && Math.abs(now - (lastSeen ?? 0)) < SECOND) return;
  await sql(
    { db },
    `UPDATE gateways
     SET last_seen = from_ms($now), last_rejection = coalesce($rejection, last_rejection)
     WHERE id = $id`,
    { id, now, rejection: rejection ? JSON.stringify({ ...rejection, at: toIso(now) }) : null },
  );
};

/** Takes one batch, in one transaction. */
export const takeReadings = async (
  services: Services,
  gateway: PostingGateway,
  body: unknown,
): Promise<BatchResult> => {
  const now = services.clock.now();
  const batch = readBatch(body, now);
  const stored = await inFactory(services, gateway, (scope) =>
    storeReadings(scope, gateway, batch.readings),
  );

  const { accepted } = stored;
  const rejected = [...batch.rejected, ...stored.rejected].sort((a, b) => a.index - b.index);
  await noteContact(services, gateway, now, rejected.at(-1));
  return { accepted, skipped: batch.size - accepted - rejected.length, rejected };
};
