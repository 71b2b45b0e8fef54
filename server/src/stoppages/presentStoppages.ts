import type { Stoppage } from '@weftwatch/domain/contracts/stoppages';
import { holdingsIn, operatorAt } from '@weftwatch/domain/holdings';
import { orNotFound } from '@weftwatch/domain/refusal';
import { spanAt } from '@weftwatch/domain/spans';
import { uniq } from 'es-toolkit';

import { loadAssignments } from '../assignments/loadHoldings';
import type { StoppageFields } from '../db/models/records';
import { within, type Scope } from '../db/scope';
import { listLooms } from '../looms/listLooms';
import { loadPeople } from '../members/loadPeople';
import { runsHolding } from '../runs/storedRuns';
import { listStopReasons } from '../stopReasons/listStopReasons';
import { peopleIn, presentTrail } from '../writes/trail';

/** The shift and operator are those of the stoppage's start, by the schedule as it now stands. */
export const presentStoppages = async (scope: Scope, rows: readonly StoppageFields[]) => {
  const loomIds = uniq(rows.map((row) => row.loomId));
  const looms = await listLooms(scope, { id: loomIds });
  const reasons = await listStopReasons(scope);
  const personOf = await loadPeople(scope, peopleIn(rows));
  const runs = await runsHolding(
    scope,
    rows.map((row) => row.startAt.getTime()),
  );
  const assignments = await loadAssignments(scope, runs, loomIds);

  return rows.map((row): Stoppage => {
    const startAt = row.startAt.getTime();
    const run = spanAt(runs, startAt);
    const holdings = run ? holdingsIn(run, assignments[row.loomId] ?? []) : [];
    return {
      id: row.id,
      loomId: row.loomId,
      loomCode: orNotFound(looms.find((loom) => loom.id === row.loomId)).code,
      shiftId: run?.shiftId ?? null,
      operatorId: run ? operatorAt(run, holdings, startAt) : null,
      kind: row.breakdownAt ? 'breakdown' : 'stop',
      reasonId: row.reasonId,
      reasonLabel: reasons.find((reason) => reason.id === row.reasonId)?.label ?? null,
      note: row.note,
      startAt: row.startAt.toISOString(),
      endAt: row.endAt?.toISOString() ?? null,
      source: row.enteredBy ? 'manual' : 'gateway',
      ...presentTrail(row, row.startAt, personOf),
    };
  });
};

export const findStoppage = async (scope: Scope, id: string) =>
  orNotFound(await scope.db.Stoppage.findOne(within(scope, { id })));

export const readStoppage = async (scope: Scope, id: string) => {
  const [stoppage] = await presentStoppages(scope, [await findStoppage(scope, id)]);
  return orNotFound(stoppage);
};
