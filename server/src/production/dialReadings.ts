import { mostPicksIn, picksFromDial } from '@weftwatch/domain/counts';
import { MAX_WRITE_AGE } from '@weftwatch/domain/limits';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { wake } from '@weftwatch/domain/status/machine';
import { DAY } from '@weftwatch/domain/time';
import { clamp } from 'es-toolkit';
import { literal, Op, type WhereOptions } from 'sequelize';

import type { LoomFields } from '../db/models/looms';
import type { ProductionEntryRow } from '../db/models/records';
import { within, type Scope } from '../db/scope';
import { markEntryStale } from '../figures/markStale';
import { moveLooms } from '../history/saveHistories';
import { runById } from '../runs/storedRuns';

// On a loom that is counted by its dial, each entry's picks depend on the reading before it.

/** After a change to how looms are counted, their next reading is a baseline. */
export const startNewSeries = (scope: Scope, loomIds: string[]) =>
  scope.db.Loom.update(
    { counterSeries: literal('counter_series + 1'), lastReading: null },
    within(scope, { id: loomIds }),
  );

type Series = Pick<ProductionEntryRow, 'loomId' | 'counterSeries'>;

const firstInSeries = (
  { db, transaction }: Scope,
  { loomId, counterSeries }: Series,
  direction: 'ASC' | 'DESC',
  where: WhereOptions = {},
) =>
  db.ProductionEntry.findOne({
    where: { loomId, counterSeries, voidedAt: null, ...where },
    order: [
      ['countedAt', direction],
      ['position', direction],
    ],
    transaction,
  });

const neighbourOf = (scope: Scope, entry: ProductionEntryRow, side: 'before' | 'after') => {
  const beyond = side === 'before' ? Op.lt : Op.gt;
  return firstInSeries(scope, entry, side === 'before' ? 'DESC' : 'ASC', {
    [Op.or]: [
      { countedAt: { [beyond]: entry.countedAt } },
      { countedAt: entry.countedAt, position: { [beyond]: entry.position } },
    ],
  });
};

const isBelow = (entry: ProductionEntryRow | null, other: ProductionEntryRow | null) =>
  Boolean(entry && other && Number(entry.reading) < Number(other.reading));

/** `runLength` bounds the picks, unless readings were missed and the gap is longer. */
const countFrom = async (
  scope: Scope,
  entry: ProductionEntryRow,
  previous: ProductionEntryRow | null,
  runLength = DAY,
) => {
  const step = Number(entry.counterMultiplier);
  const picks = picksFromDial(Number(entry.reading), previous?.reading ?? null, step);
  const gap = entry.countedAt.getTime() - (previous ?? entry).countedAt.getTime();
  if (picks > mostPicksIn(clamp(gap, runLength, MAX_WRITE_AGE))) {
    throw fieldRefusal('count_too_high', 'reading');
  }
  await entry.update(
    { picks, metres: picks / entry.picksPerMetre, baseline: !previous },
    { transaction: scope.transaction },
  );
  await markEntryStale(scope, entry);
};

const refreshLastReading = async (scope: Scope, { id, counterSeries }: LoomFields) => {
  const last = await firstInSeries(scope, { loomId: id, counterSeries }, 'DESC');
  await scope.db.Loom.update({ lastReading: last?.reading ?? null }, within(scope, { id }));
};

/** A baseline left a new loom idle. Once it counts picks, the loom needs capacity for them. */
const wakeInRunOf = async (scope: Scope, loom: LoomFields, entry: ProductionEntryRow) => {
  const run = await runById(scope, entry.runId);
  if (run) await moveLooms(scope, [loom], run.startAt, (history) => wake(history, run.startAt));
};

/** Works out a new reading's picks, and those of a later one that it arrived behind. */
export const joinSeries = async (
  scope: Scope,
  loom: LoomFields,
  entry: ProductionEntryRow,
  { counterReset, runLength }: { counterReset?: boolean; runLength: number },
) => {
  const previous = await neighbourOf(scope, entry, 'before');
  const next = await neighbourOf(scope, entry, 'after');
  if (isBelow(entry, previous) && !counterReset) throw fieldRefusal('reading_lower', 'reading');
  if (isBelow(next, entry) && !isBelow(next, previous)) {
    throw fieldRefusal('reading_above_next', 'reading');
  }

  await countFrom(scope, entry, previous, runLength);
  if (next?.baseline) await wakeInRunOf(scope, loom, next);
  if (next) await countFrom(scope, next, entry);
  await refreshLastReading(scope, loom);
};

/** The reading after a voided one counts from the one before it. */
export const leaveSeries = async (scope: Scope, loom: LoomFields, entry: ProductionEntryRow) => {
  const next = await neighbourOf(scope, entry, 'after');
  if (next) await countFrom(scope, next, await neighbourOf(scope, entry, 'before'));
  await refreshLastReading(scope, loom);
};
