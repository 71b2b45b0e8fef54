import type * as Api from '@weftwatch/domain/contracts/types';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { operatorAt, operatorPeriodsIn } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { uniq } from 'es-toolkit';
import type { Attributes, FindOptions } from 'sequelize';

import type { Context } from '../../db/context';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { included } from '../../db/rows';
import { loadAssignments } from '../schedule/loadOperatorPeriods';
import { timesOf } from '../schedule/storedRuns';
import { loadAuditNames, presentAudit } from './presentAudit';

/** Counts with what `presentEntries` needs. */
export const loadEntries = (options: FindOptions<Attributes<ProductionEntry>>) =>
  ProductionEntry.findAll({ ...options, include: { association: 'run', include: ['shift'] } });

export const presentEntries = async (context: Context, entries: readonly ProductionEntry[]) => {
  const assignments = await loadAssignments(
    context,
    entries.map(({ run }) => included(run)),
    uniq(entries.map(({ loomId }) => loomId)),
  );
  const names = await loadAuditNames(context, entries);

  return entries.map((entry): Api.ProductionEntry => {
    const run = timesOf(included(entry.run));
    const periods = operatorPeriodsIn(run, assignments.get(entry.loomId) ?? []);
    return {
      id: entry.id,
      loomId: entry.loomId,
      shiftId: run.shiftId,
      shiftName: included(entry.run?.shift).name,
      date: run.date,
      operatorId: entry.operatorId ?? operatorAt(run, periods, entry.countedAt.getTime()),
      picks: entry.picks,
      metres: roundTenth(entry.metres),
      reading: entry.reading,
      baseline: entry.baseline,
      at: entry.at.toISOString(),
      source: 'manual',
      ...presentAudit(entry, entry.at, names),
    };
  });
};

export const readEntry = async (context: Context, id: string) => {
  const entries = await loadEntries({ where: { id }, transaction: context.transaction });
  return orNotFound((await presentEntries(context, entries)).at(0));
};
