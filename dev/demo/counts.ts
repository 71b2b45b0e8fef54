import { dialStepOf } from '@weftwatch/domain/counts';
import { contains, intersect, lengthOf, type Span } from '@weftwatch/domain/spans';
import { MINUTE, toIso } from '@weftwatch/domain/time';

import { findLoom } from '../../server/src/looms/listLooms';
import { logProduction } from '../../server/src/production/logProduction';
import { voidCount } from '../../server/src/production/voidCount';
import type { StoredRun } from '../../server/src/runs/storedRuns';
import { ticksIn } from '../simulator/ticks';
import type { Chore } from './chores';
import type { MillLoom } from './mill';
import type { StaffedMill } from './roster';

const COUNT_EVERY = 30 * MINUTE;
const WALK_TO_NEXT_LOOM = 2.5 * MINUTE;

/** What the loom has woven since its last count, which may be one that a real person made. */
const uncounted = async (mill: StaffedMill, loom: MillLoom, run: StoredRun, at: number) => {
  const { scope } = mill;
  const last = await scope.db.ProductionEntry.findOne({
    where: { loomId: loom.id, runId: run.id, voidedAt: null },
    order: [['countedAt', 'DESC']],
  });
  const picks = loom.picksIn({ startAt: last?.countedAt.getTime() ?? run.startAt, endAt: at });

  const stored = await findLoom(scope, loom.id);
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
  if (!isSlip || !amount.picks) return logProduction(mill.servicesAt(at), operator, entry);

  await logProduction(mill.servicesAt(at), operator, { ...entry, picks: amount.picks * 10 });
  const later = mill.servicesAt(at + 4 * MINUTE);
  await voidCount(later, supervisor, entry.id, { id: idOf('void'), note: 'One zero too many' });
  return logProduction(later, supervisor, { ...entry, id: idOf('replacement'), at: toIso(at) });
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
