import { QUARTER } from '@weftwatch/domain/figures/quarters';
import { applyCounters } from '@weftwatch/domain/gateway/applyReadings';
import { bucketsOf } from '@weftwatch/domain/gateway/buckets';
import { spanAround, spanAt } from '@weftwatch/domain/spans';

import type { Context } from '../../db/context';
import { GatewaySilence } from '../../db/models/GatewaySilence';
import { addToBuckets, updateGatewayStates, type BucketAddition } from '../../db/sql/write/ingest';
import { isSilentSince } from '../../queries/gateways/loadGatewayStates';
import { loadPastSetups, setupsOf } from '../../queries/looms/loadSetups';
import { runsAround } from '../../queries/schedule/plannedRuns';
import type { LoomReport } from './lockReportingLooms';

// One reading after a long outage spreads over hundreds of buckets. Between writes, others get their turn.
const BUCKETS_PER_WRITE = 2000;

/** A count that was made during one of these, and waited on a phone, must still be taken. */
const noteSilences = async (context: Context, reports: LoomReport[]) => {
  const { now, transaction } = context;
  const silences = reports
    .filter(({ loom }) => isSilentSince(context, new Date(loom.heardAt)))
    .map(({ loom }) => {
      const { good } = loom.state.counter;
      return { loomId: loom.id, startAt: good && new Date(good.at), endAt: new Date(now) };
    });
  await GatewaySilence.bulkCreate(silences, {
    ignoreDuplicates: true,
    returning: false,
    transaction,
  });
};

/** Adds what the looms' counters say that they wove to their buckets. */
export const storeCounters = async (context: Context, reports: LoomReport[]) => {
  const span = spanAround(
    reports.map(({ loom, at, readings }) => ({
      startAt: (loom.state.counter.good?.at ?? at) - QUARTER,
      endAt: readings.at(-1)?.at ?? at,
    })),
  );
  const runs = await runsAround(context, span);
  const pastSetups = await loadPastSetups(
    context,
    reports.map(({ loom }) => loom),
    span.startAt,
  );

  const states = [];
  const additions: BucketAddition[] = [];
  for (const { loom, readings } of reports) {
    const setups = setupsOf(loom, pastSetups);
    const { state, rises } = applyCounters(loom.state, readings, {
      setups,
      runs,
      now: context.now,
    });
    states.push({ loomId: loom.id, ...state });
    for (const bucket of bucketsOf(rises, runs)) {
      additions.push({
        loomId: loom.id,
        runId: spanAt(runs, bucket.bucketAt)?.id ?? null,
        ...bucket,
      });
    }
    if (additions.length >= BUCKETS_PER_WRITE) await addToBuckets(context, additions.splice(0));
  }

  await noteSilences(context, reports);
  await updateGatewayStates(context, states);
  await addToBuckets(context, additions);
};
