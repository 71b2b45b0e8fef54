import type * as Api from '@weftwatch/domain/contracts/types';
import { assignmentsIn } from '@weftwatch/domain/operatorPeriods';
import { canSupervise } from '@weftwatch/domain/permissions';
import { toIsoOrNull } from '@weftwatch/domain/time';

import type { MemberContext } from '../../db/context';
import { loadNames, presentPerson } from '../accounts/loadNames';
import { checkShiftsExist } from './listShifts';
import { loadAssignments } from './loadAssignments';

/** Who has each loom in a run, after any handover. An operator sees only their own. */
export const listAssignments = async (context: MemberContext, run: Api.RunName) => {
  const { member } = context;
  await checkShiftsExist(context, [run.shiftId]);
  const latest = [...(await loadAssignments(context, [run])).values()].flatMap((assignments) =>
    assignmentsIn(run, assignments).slice(-1),
  );
  const names = await loadNames(
    context,
    latest.map(({ operatorId }) => operatorId),
  );

  return latest.flatMap(({ id, loomId, operatorId, repeats, fromAt }): Api.Assignment[] => {
    if (!operatorId || !(canSupervise(member) || operatorId === member.userId)) return [];
    return [
      {
        id,
        loomId,
        shiftId: run.shiftId,
        date: run.date,
        operatorId,
        operatorName: presentPerson(names, operatorId).name,
        repeat: repeats,
        from: toIsoOrNull(fromAt),
      },
    ];
  });
};
