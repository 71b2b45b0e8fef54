import { layCounts, hasAmount } from '@weftwatch/domain/figures/layCounts';
import { movePicksToCounts } from '@weftwatch/domain/gateway/movePicks';
import { orNotFound } from '@weftwatch/domain/refusal';
import { lengthOf, intersect, type Span } from '@weftwatch/domain/spans';
import { DAY } from '@weftwatch/domain/time';
import { groupBy, sumBy } from 'es-toolkit';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { GatewayBucket } from '../../db/models/GatewayBucket';
import { LongRise } from '../../db/models/LongRise';
import type { ProductionEntry } from '../../db/models/ProductionEntry';
import { spanOf, overlapping } from '../../db/rows';
import { markStale } from '../../db/sql/write/figureCache';
import { loadRunRecords } from '../../queries/figures/loadRunRecords';
import { findLoom } from '../../queries/looms/listLooms';
import { type StoredRun, runsOverlapping } from '../../queries/schedule/storedRuns';

/** What people counted on a loom in some runs, as one amount for each stretch of time. */
const loadCountedAmounts = async (context: Context, loomId: string, runs: StoredRun[]) => {
  const records = await loadRunRecords(context, runs, [await findLoom(context, loomId)]);
  const counts = records
    .flatMap((ofRun) => layCounts(ofRun.run, ofRun))
    .filter(({ count, span }) => hasAmount(count) && lengthOf(span) > 0);
  return Object.values(groupBy(counts, ({ span }) => span.startAt)).map((sharing) => ({
    ...orNotFound(sharing[0]).span,
    picks: sumBy(sharing, ({ picks }) => picks),
  }));
};

const fitRise = async (context: Context, rise: LongRise) => {
  const { transaction } = context;
  const { loomId } = rise;
  const span = spanOf(rise);
  const stored = await GatewayBucket.findAll({
    // No bucket is longer than a day, and the index goes by `bucketAt`.
    where: {
      loomId,
      bucketAt: { [Op.gt]: new Date(span.startAt - 2 * DAY) },
      ...overlapping(span),
    },
    order: ['bucketAt'],
    transaction,
  });
  const moves = movePicksToCounts(
    rise.picks,
    stored.map((row) => ({ row, ...intersect(spanOf(row), span) })),
    await loadCountedAmounts(context, loomId, await runsOverlapping(context, span)),
  );

  const movedNow: LongRise['moved'] = {};
  for (const {
    bucket: { row },
    moved,
  } of moves) {
    const key = row.bucketAt.toISOString();
    await row.update({ picks: row.picks - (rise.moved[key] ?? 0) + moved }, { transaction });
    movedNow[key] = moved;
  }
  await rise.update({ moved: movedNow }, { transaction });
  await markStale(context, [{ loomId, ...span }]);
};

/** Call it when a locked loom's hand counts or long rises have changed in a span. */
export const fitRisesToCounts = async (context: Context, loomId: string, span: Span) => {
  const rises = await LongRise.findAll({
    where: { loomId, ...overlapping(span) },
    transaction: context.transaction,
  });
  for (const rise of rises) await fitRise(context, rise);
};

/** Only a count that stands in for a gateway can meet a rise. */
export const fitRisesToCount = async (
  context: Context,
  { loomId, coversFrom }: ProductionEntry,
) => {
  if (coversFrom)
    await fitRisesToCounts(context, loomId, { startAt: coversFrom.getTime(), endAt: context.now });
};
