import type { ProductionEntry } from '@weftwatch/domain/contracts/production';
import { roundTenth } from '@weftwatch/domain/efficiency';
import { holdingsIn, operatorAt } from '@weftwatch/domain/holdings';
import { orNotFound } from '@weftwatch/domain/refusal';

import { loadAssignments } from '../assignments/loadHoldings';
import type { ProductionEntryRow } from '../db/models/records';
import { within, type Scope } from '../db/scope';
import { loadPeople } from '../members/loadPeople';
import { timesOf } from '../runs/storedRuns';
import { listShifts } from '../shifts/listShifts';
import { peopleIn, presentTrail } from '../writes/trail';

export const presentEntries = async (scope: Scope, entries: readonly ProductionEntryRow[]) => {
  const runs = await scope.db.Run.findAll(within(scope, { id: entries.map(({ runId }) => runId) }));
  const shifts = await listShifts(scope);
  const assignments = await loadAssignments(
    scope,
    runs,
    entries.map(({ loomId }) => loomId),
  );
  const personOf = await loadPeople(scope, peopleIn(entries));

  return entries.map((entry): ProductionEntry => {
    const run = timesOf(orNotFound(runs.find(({ id }) => id === entry.runId)));
    const holdings = holdingsIn(run, assignments[entry.loomId] ?? []);
    return {
      id: entry.id,
      loomId: entry.loomId,
      shiftId: run.shiftId,
      shiftName: orNotFound(shifts.find(({ id }) => id === run.shiftId)).name,
      date: run.date,
      operatorId: entry.operatorId ?? operatorAt(run, holdings, entry.countedAt.getTime()),
      picks: entry.picks,
      metres: roundTenth(entry.metres),
      reading: entry.reading,
      baseline: entry.baseline,
      at: entry.at.toISOString(),
      source: 'manual',
      ...presentTrail(entry, entry.at, personOf),
    };
  });
};

export const presentEntry = async (scope: Scope, entry: ProductionEntryRow) =>
  orNotFound((await presentEntries(scope, [entry])).at(0));
