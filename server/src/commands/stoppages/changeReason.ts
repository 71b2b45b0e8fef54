import type * as Api from '@weftwatch/domain/contracts/types';
import { canSetReason } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';

import { spanOf } from '../../db/rows';
import { markStale } from '../../db/sql/write/figureCache';
import { findStoppage, readStoppage } from '../../queries/records/presentStoppages';
import { publishAlertOf } from '../alerts/updateAlerts';
import { publishLooms } from '../notices/publish';
import { findOfferedReason } from '../writes/choices';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import type { WriteContext } from '../writes/writeOnce';

export const changeReason = async (
  context: WriteContext,
  id: string,
  { reasonId, note }: Api.StoppageChange,
) => {
  const { member, madeAt, transaction } = context;
  const stoppage = await findStoppage(context, id);
  const loom = await lockOwnLoom(context, stoppage.loomId);
  // Someone may have given it a reason while we waited for the lock.
  await stoppage.reload({ transaction });
  if (!canSetReason(member, stoppage)) throw new Refusal('reason_already_given');

  if (reasonId) {
    await findOfferedReason(context, reasonId, madeAt);
    if (stoppage.voidedAt) throw new Refusal('record_voided');
  }
  await stoppage.update({ reasonId, note }, { transaction });
  await markStale(context, [{ loomId: loom.id, ...spanOf(stoppage) }]);
  await publishAlertOf(context, id);
  await publishLooms(context, [loom.id]);
  return { record: await readStoppage(context, id), loomIds: [loom.id] };
};
