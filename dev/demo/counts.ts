import type { NewCount } from '@weftwatch/domain/contracts/production';
import { dialStepOf, neighboursOf, timeOfReading } from '@weftwatch/domain/dialReadings';
import {
  contains,
  intersect,
  lengthOf,
  overlap,
  totalLength,
  without,
  type Span,
} from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';

import { logProduction } from '../../server/src/commands/counts/logProduction';
import { ProductionEntry } from '../../server/src/db/models/ProductionEntry';
import { findDialReadings } from '../../server/src/db/sql/read/searches';
import { findLoom } from '../../server/src/queries/looms/listLooms';
import type { StoredRun } from '../../server/src/queries/schedule/storedRuns';
import { ticksIn } from '../simulator/ticks';
import type { Chore } from './chores';
import { profileOf } from './layout';
import type { MillLoom } from './mill';
import type { StaffedMill } from './roster';

const COUNT_EVERY = 30 * MINUTE;
const WALK_TO_NEXT_LOOM = 2.5 * MINUTE;

/** What the loom has woven since its last count, which may be one that a real person made. */
const uncounted = async (mill: StaffedMill, loom: MillLoom, run: StoredRun, at: number) => {
  const { context } = mill;
  const last = await ProductionEntry.findOne({
    where: { loomId: loom.id, runId: run.id, voidedAt: null },
    order: [['countedAt', 'DESC']],
  });
  const picks = loom.picksIn({ startAt: last?.countedAt.getTime() ?? run.startAt, endAt: at });

  const stored = await findLoom(context, loom.id);
  const step = dialStepOf(stored);
  if (!step) return { picks };
  const series = { loomId: loom.id, counterSeries: stored.counterSeries };
  const { previous } = neighboursOf(
    await findDialReadings(context, [series], { startAt: at, endAt: at }),
    timeOfReading({ run, at, madeAt: at }),
  );
  return { reading: (previous?.reading ?? 0) + Math.round(picks / step) };
};

/** What the loom's own panel shows at the bell. */
const panelOf = (loom: MillLoom, run: StoredRun) => {
  const stops = loom.stopsIn(run).filter((stop) => overlap(stop, run) > 0);
  return {
    runMinutes: Math.round(totalLength(without(run, stops)) / MINUTE),
    stops: stops.length,
    picksPerMin: Math.round(profileOf(loom).picksPerMin),
  };
};

const count = async (mill: StaffedMill, loom: MillLoom, run: StoredRun, at: number) => {
  const { supervisor, story, idOf } = mill;
  const operator = mill.whoMinds(loom, Math.min(at, run.endAt - 1));
  const amount: Partial<NewCount> =
    loom.countedByPanel && at === run.endAt
      ? panelOf(loom, run)
      : await uncounted(mill, loom, run, at);
  const { shiftId, date } = run;
  const entry = { id: idOf('count', loom.id, at), loomId: loom.id, shiftId, date, ...amount };

  const isSlip = loom.code === story.slip.code && at === story.slip.at;
  if (!isSlip || !amount.picks) return mill.write(operator, at, entry, logProduction);

  await mill.write(operator, at, { ...entry, picks: amount.picks * 10 }, logProduction);
  const replacement = { ...entry, id: idOf('replacement'), replaces: entry.id };
  return mill.write(supervisor, at + 4 * MINUTE, replacement, logProduction);
};

/** A count at every bell. Those in between are left out of long spans, to keep the start quick. */
export const countChores = (mill: StaffedMill, loom: MillLoom, span: Span) => {
  const { slip, forgotten } = mill.story;
  const turn = (mill.looms.indexOf(loom) + 0.5) * WALK_TO_NEXT_LOOM;
  return mill.runs.flatMap((run): Chore[] => {
    if (loom.code === forgotten.code && run.endAt === forgotten.at) return [];
    const between =
      lengthOf(span) <= COUNT_EVERY ? ticksIn(intersect(run, span), COUNT_EVERY, turn) : [];
    const slips = loom.code === slip.code && contains(run, slip.at) ? [slip.at] : [];
    return [...slips, ...between, run.endAt].map((at) => ({
      at,
      perform: () => count(mill, loom, run, at),
    }));
  });
};
