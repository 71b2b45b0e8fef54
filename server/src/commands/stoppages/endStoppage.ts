import { canRepair } from '@weftwatch/domain/permissions';
import { fieldRefusal } from '@weftwatch/domain/refusal';
import { resumeLoom } from '@weftwatch/domain/status/stoppageRules';

import { lockLoom } from '../../db/locks';
import { loadHistory } from '../../queries/looms/loadHistories';
import {
  findLatestVersion,
  findStoppage,
  readStoppage,
} from '../../queries/records/presentStoppages';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writes';

export const endStoppage = async (context: WriteContext, namedId: string) => {
  const at = context.madeAt;
  const stoppage = await findStoppage(context, namedId);
  // Whoever started a stop may end it, even when the loom is no longer theirs.
  const isAuthor = stoppage.enteredBy === context.member.userId;
  const isFitter = stoppage.breakdownAt !== null && canRepair(context.member);
  const loom = await (isAuthor || isFitter ? lockLoom : lockOwnLoom)(context, stoppage.loomId);
  const { id, startAt } = await findLatestVersion(context, namedId);
  if (at <= startAt.getTime()) throw fieldRefusal('end_before_start', 'at');
  const history = await loadHistory(context, loom, startAt.getTime());

  const updates = [{ loom, history, at, changes: resumeLoom(history, id, at) }];

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, [loom.id]);
  return { record: await readStoppage(context, namedId), loomIds: [loom.id] };
};
