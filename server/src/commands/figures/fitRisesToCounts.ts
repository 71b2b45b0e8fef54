import { layCounts, addedPicksOf } from '@weftwatch/domain/figures/layCounts';
import { shareOut } from '@weftwatch/domain/figures/shareOut';
import { picksLeftToSpread } from '@weftwatch/domain/gateway/picksLeftToSpread';
import { orNotFound } from '@weftwatch/domain/refusal';
import { intersect, type Span, overlap, spanAround } from '@weftwatch/domain/spans';
import { DAY } from '@weftwatch/domain/time';
import { groupBy, sumBy } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { LongRise } from '../../db/models/LongRise';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { spanOf, overlapping, groupByLoom } from '../../db/rows';
import { markStale } from '../../db/sql/write/figureCache';
import { loadRunRecords } from '../../queries/figures/loadRunRecords';
import { findLoom } from '../../queries/looms/listLooms';
import { type StoredRun, runsOverlapping } from '../../queries/schedule/storedRuns';

/** What a loom's counts add in some runs, as one amount for each stretch of time. */
const loadAddedPicks = async (context: Context, loomId: string, runs: StoredRun[]) => {
  const records = await loadRunRecords(context, runs, [await findLoom(context, loomId)]);
  const counts = records.flatMap((ofRun) => layCounts(ofRun.run, ofRun));
  const bySpan = groupBy(counts, ({ span }) => `${span.startAt} ${span.endAt}`);
  return Object.values(bySpan).map((sharing) => ({
    ...orNotFound(sharing[0]).span,
    picks: sumBy(sharing, addedPicksOf),
  }));
};

const spreadAnew = async ({ transaction }: Context, rise: LongRise, spreadPicks: number) => {
  const span = spanOf(rise);
  const buckets = await GatewayBucket.findAll({
    // No bucket is longer than a run, and the index goes by `bucketAt`.
    where: {
      loomId: rise.loomId,
      bucketAt: { [Op.gt]: new Date(span.startAt - 2 * DAY) },
      ...overlapping(span),
    },
    order: ['bucketAt'],
    transaction,
  });
  const sharesOf = (picks: number) =>
    shareOut(picks, buckets, (bucket) => overlap(spanOf(bucket), span));

  for (const { item: bucket, picks } of sharesOf(rise.spreadPicks)) bucket.picks -= picks;
  for (const { item: bucket, picks } of sharesOf(spreadPicks)) bucket.picks += picks;
  for (const bucket of buckets) await bucket.save({ transaction });
  await rise.update({ spreadPicks }, { transaction });
  return buckets.map((bucket) => intersect(spanOf(bucket), span));
};

const fitRise = async (context: Context, rise: LongRise) => {
  const { loomId, picks } = rise;
  const span = spanOf(rise);
  // With the rise taken out, the counts show all that they say about its time.
  const time = await spreadAnew(context, rise, 0);
  const counts = await loadAddedPicks(context, loomId, await runsOverlapping(context, span));
  await spreadAnew(context, rise, picksLeftToSpread(picks, time, counts));
  await markStale(context, [{ loomId, ...span }]);
};

/** Call it when some locked looms' long rises, or their hand counts' picks, have changed in a span. */
export const fitRisesToCounts = async (context: Context, loomIds: string[], span: Span) => {
  const { transaction } = context;
  const rises = await LongRise.findAll({
    where: { loomId: loomIds, ...overlapping(span) },
    transaction,
  });
  if (rises.length === 0) return;

  const { startAt } = spanAround(rises.map(spanOf));
  const counts = await ProductionEntry.findAll({
    where: { loomId: loomIds, countedAt: { [Op.gt]: new Date(startAt) } },
    attributes: ['loomId'],
    raw: true,
    transaction,
  });
  const counted = groupByLoom(counts);
  for (const rise of rises) if (counted.has(rise.loomId)) await fitRise(context, rise);
};

/** Only a count that stands in for a gateway can meet a rise. */
export const fitRisesToCount = async (
  context: Context,
  { loomId, coversFrom, countedAt }: ProductionEntry,
) => {
  if (coversFrom)
    await fitRisesToCounts(context, [loomId], spanOf({ startAt: coversFrom, endAt: countedAt }));
};
