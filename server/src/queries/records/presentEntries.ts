import type * as Api from '@weftwatch/domain/contracts/types';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { layCounts, sharesOf } from '@weftwatch/domain/figures/layCounts';
import { operatorAt } from '@weftwatch/domain/operatorPeriods';
import { orNotFound } from '@weftwatch/domain/refusal';
import { sortBy, uniqBy } from 'es-toolkit';
import type { Attributes, FindOptions } from 'sequelize';

import type { Context } from '../../db/context';
import type { LoomRow } from '../../db/models/Loom';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { included } from '../../db/rows';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { countOf } from '../figures/loadProduction';
import { loadRunRecords, type LoomRun } from '../figures/loadRunRecords';
import { findLoom } from '../looms/listLooms';
import { storedRunOf } from '../schedule/storedRuns';
import { presentAudit } from './presentAudit';

/** Counts with the associations that are needed to present them. */
export const loadEntries = (options: FindOptions<Attributes<ProductionEntry>>) =>
  ProductionEntry.findAll({ ...options, include: { association: 'run', include: ['shift'] } });

const enteredAs = ({ reading, picks, metres }: ProductionEntry) => {
  if (reading !== null) return 'reading';
  if (picks !== null) return 'picks';
  return metres === null ? 'panel' : 'metres';
};

/** A voided count is shown with what it would count if it stood. A baseline counts nothing. */
const layEntry = (entry: ProductionEntry, records: LoomRun) => {
  const others = records.counts.filter(({ id }) => id !== entry.replacedBy);
  const counts = entry.voidedAt ? sortBy([...others, countOf(entry)], ['at']) : records.counts;
  return layCounts(records.run, { ...records, counts }).find(({ count }) => count.id === entry.id);
};

/** The counts of one loom, in these runs. */
export const presentEntries = async (
  context: Context,
  loom: LoomRow,
  entries: readonly ProductionEntry[],
  runs = uniqBy(entries, ({ runId }) => runId).map(({ run }) => storedRunOf(included(run))),
) => {
  const allRecords = await loadRunRecords(context, runs, [loom]);
  const names = await loadNames(context, [
    ...entries.flatMap(({ enteredBy, voidedBy, operatorId }) => [enteredBy, voidedBy, operatorId]),
    ...allRecords.flatMap(({ operatorPeriods }) =>
      operatorPeriods.map(({ operatorId }) => operatorId),
    ),
  ]);

  return entries.map((entry): Api.ProductionEntry => {
    const records = orNotFound(allRecords.find(({ run }) => run.id === entry.runId));
    const { run, operatorPeriods } = records;
    const laid = layEntry(entry, records);
    return {
      id: entry.id,
      loomId: entry.loomId,
      shiftId: run.shiftId,
      shiftName: run.shiftName,
      date: run.date,
      operatorId: entry.operatorId ?? operatorAt(run, operatorPeriods, entry.countedAt.getTime()),
      picks: laid?.picks ?? 0,
      metres: roundTenth(laid?.metres ?? 0),
      reading: entry.reading,
      baseline: entry.baseline,
      enteredAs: enteredAs(entry),
      enteredMetres: entry.metres,
      runMinutes: entry.runMinutes,
      stops: entry.stops,
      picksPerMin: entry.picksPerMin,
      shares: sharesOf(laid?.parts ?? [], operatorPeriods, entry.operatorId).map(
        ({ operatorId, picks }) => ({
          operator: operatorId ? presentPerson(names, operatorId) : null,
          picks,
        }),
      ),
      countedAt: entry.countedAt.toISOString(),
      at: entry.at.toISOString(),
      source: 'manual',
      ...presentAudit(entry, entry.at, names),
    };
  });
};

export const readEntry = async (context: Context, id: string) => {
  const entries = await loadEntries({ where: { id }, transaction: context.transaction });
  const loom = await findLoom(context, orNotFound(entries[0]).loomId);
  return orNotFound((await presentEntries(context, loom, entries)).at(0));
};
