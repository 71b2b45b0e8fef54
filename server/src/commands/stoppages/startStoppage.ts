import type * as Api from '@weftwatch/domain/contracts/types';
import { OPEN, type Span } from '@weftwatch/domain/spans';
import type { StoppageRecord } from '@weftwatch/domain/status/changes';
import { stopLoom } from '@weftwatch/domain/status/stoppageRules';

import type { MemberContext } from '../../db/context';
import { loadMoment } from '../../queries/looms/loadMoments';
import { readStoppage } from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { findOfferedReason } from '../writes/choices';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfChange } from '../writes/timeOfChange';
import { spanOfInput } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';

/** Checks what a person entered, and gives it the form that the rules take. */
export const stoppageFromInput = async (
  context: MemberContext,
  input: Api.NewStoppage,
  span: Span,
): Promise<StoppageRecord> => {
  const reason = await findOfferedReason(context, input.reasonId, span.startAt);
  return {
    id: input.id,
    kind: 'stoppage',
    ...span,
    breakdownAt: (input.kind ?? reason.kind) === 'breakdown' ? span.startAt : null,
    reasonId: reason.id,
    note: input.note ?? '',
    enteredBy: context.member.userId,
    floorStopId: null,
    endedBy: null,
    reported: null,
    explainedBy: null,
  };
};

export const startStoppage = async (
  context: WriteContext,
  loomId: string,
  input: Api.NewStoppage,
) => {
  const loom = await lockOwnLoom(context, loomId);
  const span = spanOfInput(context, input, { startAt: timeOfChange(context, loom), endAt: OPEN });
  const stoppage = await stoppageFromInput(context, input, span);
  const { history, moment } = await loadMoment(context, loom, span.startAt);

  const updates = [
    { loom, history, at: span.startAt, changes: stopLoom(history, moment, stoppage) },
  ];

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, [loomId]);
  return { record: await readStoppage(context, input.id), loomIds: [loomId] };
};
