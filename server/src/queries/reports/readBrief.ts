import { summarySchema } from '@weftwatch/domain/contracts/reports';
import type * as Api from '@weftwatch/domain/contracts/types';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { summarise } from '@weftwatch/domain/figures/summary';
import { sumTotals } from '@weftwatch/domain/figures/totals';
import { MAX_RANGE_DAYS } from '@weftwatch/domain/limits';
import { orNotFound } from '@weftwatch/domain/refusal';
import { addToDate } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import { within, type Context } from '../../db/context';
import { RunDoubt } from '../../db/models/RunDoubt';
import { RunTotal } from '../../db/models/RunTotal';
import { idsOf, included } from '../../db/rows';
import { listBeamsDue } from '../beams/listBeams';
import { loadStoppages } from '../records/presentStoppages';
import { listHandoverNotes } from '../schedule/listHandoverNotes';
import {
  lastRunEndedBy,
  nameOfRun,
  presentRun,
  runNamed,
  runsBeside,
  runsOnDates,
  type StoredRun,
} from '../schedule/storedRuns';
import { listMissingCounts } from './missingCounts';
import { rankLooms } from './rankLooms';
import { readReport } from './readReport';
import { selectReport } from './selectReport';

const USUAL_RUNS = 7;
const WORST_LOOMS = 5;

/** The run of a brief, and the runs of its shift that it is compared with. */
export const selectBrief = async (context: Context, { shiftId, date }: Partial<Api.RunName>) => {
  const run = orNotFound(
    shiftId && date
      ? await runNamed(context, { shiftId, date })
      : await lastRunEndedBy(context, context.now),
  );
  const earlier = await runsOnDates(
    context,
    addToDate(run.date, -MAX_RANGE_DAYS),
    addToDate(run.date, -1),
    run.shiftId,
  );
  return { run, earlier: earlier.slice(-USUAL_RUNS) };
};

const readUsual = async (earlier: StoredRun[]) => {
  const byRun = await RunTotal.findAll({ where: { runId: idsOf(earlier) }, raw: true });
  const totals = byRun.filter(({ picks }) => picks > 0);
  if (totals.length === 0) return null;
  return {
    runs: totals.length,
    metres: roundTenth(sumTotals(totals).metres / totals.length),
    efficiencyPct: summarise(totals).efficiencyPct,
  };
};

const listOpenBreakdowns = async (context: Context) => {
  const stoppages = await loadStoppages({
    ...within(context, { endAt: null, breakdownAt: { [Op.ne]: null } }),
    order: ['startAt'],
  });
  return stoppages.map(({ loomId, loom, startAt, reason }) => ({
    loomId,
    code: included(loom).code,
    since: startAt.toISOString(),
    reason: reason?.label ?? null,
  }));
};

export const readBrief = async (
  context: Context,
  { run, earlier }: Awaited<ReturnType<typeof selectBrief>>,
): Promise<Api.Brief> => {
  const selected = await selectReport(context, {
    from: run.date,
    to: run.date,
    shiftId: run.shiftId,
  });
  const [
    report,
    ranking,
    usual,
    openBreakdowns,
    beamsDue,
    missingCounts,
    otherDoubts,
    notes,
    { previous, next },
  ] = await Promise.all([
    readReport(context, selected),
    rankLooms(context, selected),
    readUsual(earlier),
    listOpenBreakdowns(context),
    listBeamsDue(context),
    listMissingCounts(context, selected),
    RunDoubt.count({ where: { runId: run.id, kind: { [Op.ne]: 'missing_count' } } }),
    listHandoverNotes(context, [run]),
    runsBeside(context, run),
  ]);

  return {
    ...summarySchema.parse(report),
    shift: presentRun(run),
    previous: nameOfRun(previous),
    next: next && next.endAt <= context.now ? nameOfRun(next) : null,
    worstLooms: ranking.looms
      .filter(({ lostMetres }) => lostMetres > 0)
      .sort((a, b) => b.lostMetres - a.lostMetres)
      .slice(0, WORST_LOOMS),
    usual,
    openBreakdowns,
    beamsDue,
    missingCounts,
    otherDoubts,
    notes,
  };
};
