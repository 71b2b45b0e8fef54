import { dialStepOf } from '@weftwatch/domain/dialReadings';
import { contains, intersect, lengthOf, type Span } from '@weftwatch/domain/spans';
import { MINUTE, toIso } from '@weftwatch/domain/time';

import { logProduction } from '../../server/src/commands/counts/logProduction';
import { voidCount } from '../../server/src/commands/counts/voidCount';
import { ProductionEntry } from '../../server/src/db/models/ProductionEntry';
import { findLoom } from '../../server/src/queries/looms/listLooms';
import type { StoredRun } from '../../server/src/queries/schedule/storedRuns';
import { ticksIn } from '../simulator/ticks';
import type { Chore } from './chores';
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
  return step ? { reading: (stored.lastReading ?? 0) + Math.round(picks / step) } : { picks };
};

const count = async (mill: StaffedMill, loom: MillLoom, run: StoredRun, at: number) => {
  const { supervisor, story, idOf } = mill;
  const operator = mill.whoMinds(loom, Math.min(at, run.endAt - 1));
  const amount = await uncounted(mill, loom, run, at);
  const { shiftId, date } = run;
  const entry = { id: idOf('count', loom.id, at), loomId: loom.id, shiftId, date, ...amount };

  const isSlip = loom.code === story.slip.code && at === story.slip.at;
  if (!isSlip || !amount.picks) return mill.write(operator, at, entry, logProduction);

  await mill.write(operator, at, { ...entry, picks: amount.picks * 10 }, logProduction);
  const later = at + 4 * MINUTE;
  await mill.write(supervisor, later, { id: idOf('void') }, (context) =>
    voidCount(context, entry.id, 'One zero too many'),
  );
  return mill.write(
    supervisor,
    later,
    { ...entry, id: idOf('replacement'), at: toIso(at) },
    logProduction,
  );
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
