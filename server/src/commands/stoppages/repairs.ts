import type * as Api from '@weftwatch/domain/contracts/types';
import { canRepair } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';

import { lockLoom } from '../../db/locks';
import { Repair } from '../../db/models/Repair';
import { findStoppage, readStoppage } from '../../queries/records/presentStoppages';
import { moveAlerts } from '../alerts/moveAlert';
import { refreshAlertOf } from '../alerts/updateAlerts';
import { publishLooms } from '../notices/publish';
import type { WriteContext } from '../writes/writeOnce';
import { endStoppage } from './endStoppage';

/** Locks a breakdown's loom, and returns its repair, which may not be stored yet. */
const lockRepair = async (context: WriteContext, stoppageId: string) => {
  const { transaction } = context;
  const stoppage = await findStoppage(context, stoppageId);
  if (!canRepair(context.member)) throw new Refusal('not_a_fitter');
  await lockLoom(context, stoppage.loomId);
  await stoppage.reload({ transaction });
  if (stoppage.voidedAt) throw new Refusal('record_voided');
  if (!stoppage.breakdownAt) throw new Refusal('not_a_breakdown');

  const [repair] = await Repair.findOrBuild({ where: { stoppageId }, transaction });
  return { loomId: stoppage.loomId, repair };
};

/** "I'm on it", which also acknowledges the alert. Of two who say so, the earlier stands. */
export const takeBreakdown = async (context: WriteContext, stoppageId: string) => {
  const { member, transaction } = context;
  const { loomId, repair } = await lockRepair(context, stoppageId);
  const takenAt = new Date(context.madeAt);
  if (!repair.takenAt || takenAt < repair.takenAt)
    await repair.set({ takenBy: member.userId, takenAt }).save({ transaction });

  await moveAlerts(context, { stoppageId }, 'acknowledged');
  await refreshAlertOf(context, stoppageId);
  await publishLooms(context, [loomId]);
  return { record: await readStoppage(context, stoppageId), loomIds: [loomId] };
};

/** The loom may be running already. Its note and part are still kept. */
export const repairBreakdown = async (
  context: WriteContext,
  stoppageId: string,
  { note, part }: Api.NewRepair,
) => {
  const { repair } = await lockRepair(context, stoppageId);
  repair.set({ note: note || repair.note, part: part || repair.part });
  if (!repair.repairedAt)
    repair.set({ repairedBy: context.member.userId, repairedAt: new Date(context.madeAt) });
  await repair.save({ transaction: context.transaction });
  return endStoppage(context, stoppageId);
};
