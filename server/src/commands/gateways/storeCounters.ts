import { capacityOf } from '@weftwatch/domain/efficiency';
import { QUARTER } from '@weftwatch/domain/figures/quarters';
import { applyCounters } from '@weftwatch/domain/gateway/applyReadings';
import { bucketsOf } from '@weftwatch/domain/gateway/buckets';
import type { Rise } from '@weftwatch/domain/gateway/counter';
import { lengthOf, spanAround, spanAt } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';

import type { Context } from '../../db/context';
import { GatewaySilence } from '../../db/models/GatewaySilence';
import { LongRise } from '../../db/models/LongRise';
import { groupByLoom } from '../../db/rows';
import { addToBuckets, updateGatewayStates, type BucketAddition } from '../../db/sql/write/ingest';
import { isSilentSince } from '../../queries/gateways/loadGatewayStates';
import { loadPastSetups, setupsOf } from '../../queries/looms/loadSetups';
import { runsAround } from '../../queries/schedule/plannedRuns';
import { fitRisesToCounts } from '../figures/fitRisesToCounts';
import type { LoomReadings } from './lockReportingLooms';

// One reading after a long outage spreads over hundreds of buckets. Between writes, others get their turn.
const BUCKETS_PER_WRITE = 2000;

/** A count that was made during one of these, and waited on a phone, must still be taken. */
const noteSilences = async (context: Context, byLoom: LoomReadings[]) => {
  const { now, transaction } = context;
  const silences = byLoom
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

// A smaller rise leaves some quarters with no bucket, and is too small to be worth fitting to counts.
const LEAST_PICKS_PER_MIN = 1;

const isLongRise = ({ factory }: Context, rise: Rise) =>
  lengthOf(rise) >= factory.offlineMinutes * MINUTE &&
  rise.picks >= capacityOf(LEAST_PICKS_PER_MIN, lengthOf(rise));

/** They are kept so that hand counts, earlier or later, can say when their picks were woven. */
const keepLongRises = async (context: Context, rises: (Rise & { loomId: string })[]) => {
  if (rises.length === 0) return;
  const { transaction } = context;
  await LongRise.bulkCreate(
    rises.map((rise) => ({
      ...rise,
      startAt: new Date(rise.startAt),
      endAt: new Date(rise.endAt),
      spreadPicks: rise.picks,
    })),
    { ignoreDuplicates: true, returning: false, transaction },
  );

  await fitRisesToCounts(context, [...groupByLoom(rises).keys()], spanAround(rises));
};

/** Adds what the looms' counters say that they wove to their buckets. */
export const storeCounters = async (context: Context, byLoom: LoomReadings[]) => {
  const span = spanAround(
    byLoom.map(({ loom, at, readings }) => ({
      startAt: (loom.state.counter.good?.at ?? at) - QUARTER,
      endAt: readings.at(-1)?.at ?? at,
    })),
  );
  const runs = await runsAround(context, span);
  const pastSetups = await loadPastSetups(
    context,
    byLoom.map(({ loom }) => loom),
    span.startAt,
  );

  const states = [];
  const longRises = [];
  const additions: BucketAddition[] = [];
  for (const { loom, readings } of byLoom) {
    const setups = setupsOf(loom, pastSetups);
    const { state, rises } = applyCounters(loom.state, readings, {
      setups,
      runs,
      now: context.now,
    });
    states.push({ loomId: loom.id, ...state });
    for (const rise of rises)
      if (isLongRise(context, rise)) longRises.push({ loomId: loom.id, ...rise });
    for (const bucket of bucketsOf(rises, runs)) {
      additions.push({
        loomId: loom.id,
        runId: spanAt(runs, bucket.bucketAt)?.id ?? null,
        ...bucket,
      });
    }
    if (additions.length >= BUCKETS_PER_WRITE) await addToBuckets(context, additions.splice(0));
  }

  await noteSilences(context, byLoom);
  await updateGatewayStates(context, states);
  await addToBuckets(context, additions);
  await keepLongRises(context, longRises);
};
