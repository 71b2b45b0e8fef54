import type * as Api from '@weftwatch/domain/contracts/types';
import { operatorPeriodsIn } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { spanAt } from '@weftwatch/domain/spans';
import { uniq } from 'es-toolkit';
import type { Attributes, FindOptions } from 'sequelize';

import { within, type Context } from '../../db/context';
import { Stoppage } from '../../db/models/Stoppage';
import { included } from '../../db/rows';
import { loadAssignments } from '../schedule/loadOperatorPeriods';
import { runsContaining } from '../schedule/storedRuns';
import { loadAuditNames, presentAudit } from './presentAudit';

/** Stoppages with what `presentStoppages` needs. */
export const loadStoppages = (options: FindOptions<Attributes<Stoppage>>) =>
  Stoppage.findAll({
    ...options,
    include: [
      { association: 'loom', attributes: ['code'] },
      { association: 'reason', attributes: ['label'] },
    ],
  });

/** The shift and operator are those of the stoppage's start, by the schedule as it is now. */
export const presentStoppages = async (context: Context, rows: readonly Stoppage[]) => {
  const names = await loadAuditNames(context, rows);
  const runs = await runsContaining(
    context,
    rows.map((row) => row.startAt.getTime()),
  );
  const assignments = await loadAssignments(context, runs, uniq(rows.map((row) => row.loomId)));

  return rows.map((row): Api.Stoppage => {
    const startAt = row.startAt.getTime();
    const run = spanAt(runs, startAt);
    const periods = run ? operatorPeriodsIn(run, assignments.get(row.loomId) ?? []) : [];
    return {
      id: row.id,
      loomId: row.loomId,
      loomCode: included(row.loom).code,
      shiftId: run?.shiftId ?? null,
      operatorId: spanAt(periods, startAt)?.operatorId ?? null,
      kind: row.breakdownAt ? 'breakdown' : 'stop',
      reasonId: row.reasonId,
      reasonLabel: row.reason?.label ?? null,
      note: row.note,
      startAt: row.startAt.toISOString(),
      endAt: row.endAt?.toISOString() ?? null,
      source: row.enteredBy ? 'manual' : 'gateway',
      ...presentAudit(row, row.startAt, names),
    };
  });
};

export const findStoppage = async (context: Context, id: string) =>
  orNotFound(await Stoppage.findOne(within(context, { id })));

export const readStoppage = async (context: Context, id: string) => {
  const [stoppage] = await presentStoppages(context, await loadStoppages(within(context, { id })));
  return orNotFound(stoppage);
};
