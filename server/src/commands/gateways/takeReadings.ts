import { randomUUID } from 'node:crypto';

import type * as Api from '@weftwatch/domain/contracts/types';
import { applyReadings } from '@weftwatch/domain/gateway/applyReadings';
import { combine, hasChanges } from '@weftwatch/domain/status/changes';
import { endPeriod } from '@weftwatch/domain/status/steps';
import { SECOND, toIso } from '@weftwatch/domain/time';
import { sumBy } from 'es-toolkit';

import { inTransaction, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { selectFullHistories } from '../../db/sql/read/selectHistories';
import { updateGatewayStates } from '../../db/sql/write/ingest';
import type { PostingGateway } from '../../queries/gateways/findByCredential';
import { historyOf } from '../../queries/looms/loadHistories';
import { loadPastRates, ratesOf } from '../../queries/looms/loadRates';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publish, publishLooms } from '../notices/publish';
import { lockReportingLooms } from './lockReportingLooms';
import { readBatch, type NumberedReading } from './readBatch';
import { saveBuckets } from './saveBuckets';

const storeReadings = async (
  context: Context,
  gateway: PostingGateway,
  readings: NumberedReading[],
) => {
  const { reports, rejected } = await lockReportingLooms(context, gateway, readings);
  if (reports.length === 0) return { accepted: 0, rejected };

  const loomIds = reports.map(({ loom }) => loom.id);
  const earliest = Math.min(...reports.map(({ loom, at }) => loom.state.counter.good?.at ?? at));
  const pastRates = await loadPastRates(context, loomIds, earliest);
  const histories = await selectFullHistories(
    context,
    reports.map(({ loom, at }) => ({ loomId: loom.id, from: at })),
  );

  const results = reports.map(({ loom, at, readings: ofLoom }) => {
    const history = historyOf(loom, histories);
    const rates = ratesOf(loom, pastRates);
    const { changes, state, rises } = applyReadings(
      { history, state: loom.state, rates },
      ofLoom,
      randomUUID,
    );
    const backOnline = endPeriod(history, 'offline', context.now);
    return { loom, history, at, changes: combine([changes, backOnline]), state, rises, rates };
  });
  const updates = results.filter(({ changes }) => hasChanges(changes));

  await updateGatewayStates(
    context,
    results.map(({ loom, state }) => ({ loomId: loom.id, ...state })),
  );
  await saveBuckets(context, results);
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(
    context,
    updates.map(({ loom }) => loom.id),
  );
  await publish(context, 'counts', loomIds);
  return { accepted: sumBy(reports, (report) => report.readings.length), rejected };
};

/** Kept out of the batch's transaction, so that one gateway's batches do not queue on its row. */
const noteContact = async (
  { id, lastSeen }: PostingGateway,
  now: number,
  rejection: Api.Rejection | undefined,
) => {
  const wasJustSeen = lastSeen !== null && Math.abs(now - lastSeen.getTime()) < SECOND;
  if (wasJustSeen && !rejection) return;
  await Gateway.update(
    { lastSeen: new Date(now), lastRejection: rejection && { ...rejection, at: toIso(now) } },
    { where: { id } },
  );
};

/** Takes one batch, in one transaction. */
export const takeReadings = async (
  context: Context,
  gateway: PostingGateway,
  sent: unknown[],
): Promise<Api.BatchResult> => {
  const batch = readBatch(sent, context.now);
  const stored = await inTransaction(context, (inner) =>
    storeReadings(inner, gateway, batch.readings),
  );

  const { accepted } = stored;
  const rejected = [...batch.rejected, ...stored.rejected].sort((a, b) => a.index - b.index);
  await noteContact(gateway, context.now, rejected.at(-1));
  return { accepted, skipped: sent.length - accepted - rejected.length, rejected };
};
