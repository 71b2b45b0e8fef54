import type { Assignment } from '@weftwatch/domain/contracts/assignments';
import type { RunName } from '@weftwatch/domain/contracts/shifts';
import { assignmentsIn } from '@weftwatch/domain/holdings';
import { canSupervise, type Actor } from '@weftwatch/domain/permissions';
import { toIsoOrNull } from '@weftwatch/domain/time';

import type { Scope } from '../db/scope';
import { loadPeople } from '../members/loadPeople';
import { checkShiftsExist } from '../shifts/listShifts';
import { loadAssignments } from './loadHoldings';

/** Who has each loom in a run, after any handover. An operator sees only their own. */
export const listAssignments = async (scope: Scope, member: Actor, run: RunName) => {
  await checkShiftsExist(scope, [run.shiftId]);
  const latest = Object.values(await loadAssignments(scope, [run])).flatMap((assignments) =>
    assignmentsIn(run, assignments).slice(-1),
  );
  const personOf = await loadPeople(
    scope,
    latest.map(({ operatorId }) => operatorId),
  );

  return latest.flatMap(({ id, loomId, operatorId, repeats, fromAt }): Assignment[] => {
    if (!operatorId || !(canSupervise(member) || operatorId === member.userId)) return [];
    return [
      {
        id,
        loomId,
        shiftId: run.shiftId,
        date: run.date,
        operatorId,
        operatorName: personOf(operatorId).name,
        repeat: repeats,
        from: toIsoOrNull(fromAt),
      },
    ];
  });
};
