import type * as Api from '@weftwatch/domain/contracts/types';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { OPEN } from '@weftwatch/domain/spans';
import type { StoppageRecord } from '@weftwatch/domain/status/changes';
import { stopLoom } from '@weftwatch/domain/status/rules';

import type { MemberContext } from '../../db/context';
import { loadMoment } from '../../queries/looms/loadMoments';
import { readStoppage } from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { findOfferedReason } from '../writes/choices';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfChange } from '../writes/timeOfChange';
import { checkWriteTime, type WriteContext } from '../writes/writeOnce';

/** Checks what a person entered, and gives it the form that the rules take. */
export const checkStoppage = async (
  context: MemberContext,
  input: Api.NewFloorStop,
  at: number,
): Promise<StoppageRecord> => {
  const reason = await findOfferedReason(context, input.reasonId, at);
  const endAt = input.endAt ? Date.parse(input.endAt) : OPEN;
  if (endAt <= at) throw fieldRefusal('end_before_start', 'endAt');
  if (input.endAt) checkWriteTime(context, endAt, 'endAt');
  return {
    id: input.id,
    kind: 'stoppage',
    startAt: at,
    endAt,
    breakdownAt: (input.kind ?? reason.kind) === 'breakdown' ? at : null,
    reasonId: reason.id,
    note: input.note ?? '',
    enteredBy: context.member.userId,
    floorStopId: null,
  };
};

export const startStoppage = async (
  context: WriteContext,
  loomId: string,
  input: Api.NewStoppage,
) => {
  const loom = await lockOwnLoom(context, loomId);
  const at = timeOfChange(context, input, loom);
  const stoppage = await checkStoppage(context, input, at);
  const { history, moment } = await loadMoment(context, loom, at);

  const updates = [{ loom, history, at, changes: stopLoom(history, moment, stoppage) }];

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, [loomId]);
  return { record: await readStoppage(context, input.id), loomIds: [loomId] };
};
