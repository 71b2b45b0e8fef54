import type * as Api from '@weftwatch/domain/contracts/types';
import { canRepair } from '@weftwatch/domain/permissions';
import { Refusal } from '@weftwatch/domain/refusal';
import { uniq, compact } from 'es-toolkit';

import { lockLoom } from '../../db/locks';
import { Repair } from '../../db/models/Repair';
import {
  findLatestVersion,
  findStoppage,
  readStoppage,
} from '../../queries/records/presentStoppages';
import { moveAlerts } from '../alerts/moveAlert';
import { refreshAlertOf } from '../alerts/updateAlerts';
import { publishLooms } from '../notices/publish';
import type { WriteContext } from '../writes/writes';
import { endStoppage } from './endStoppage';

/** Locks a breakdown's loom, and returns its repair, which may not be stored yet. */
const lockRepair = async (context: WriteContext, namedId: string) => {
  const { transaction } = context;
  const { loomId } = await findStoppage(context, namedId);
  if (!canRepair(context.member)) throw new Refusal('not_a_fitter');
  await lockLoom(context, loomId);
  const stoppage = await findLatestVersion(context, namedId);
  if (stoppage.voidedAt) throw new Refusal('record_voided');
  if (!stoppage.breakdownAt) throw new Refusal('not_a_breakdown');

  const [repair] = await Repair.findOrBuild({ where: { stoppageId: stoppage.id }, transaction });
  return { loomId, repair };
};

/** "I'm on it", which also acknowledges the alert. Of two who say so, the earlier stands. */
export const takeBreakdown = async (context: WriteContext, namedId: string) => {
  const { member, transaction } = context;
  const { loomId, repair } = await lockRepair(context, namedId);
  const { stoppageId } = repair;
  const takenAt = new Date(context.madeAt);
  if (!repair.takenAt || takenAt < repair.takenAt)
    await repair.set({ takenBy: member.userId, takenAt }).save({ transaction });

  await moveAlerts(context, { stoppageId }, 'acknowledged');
  await refreshAlertOf(context, stoppageId);
  await publishLooms(context, [loomId]);
  return { record: await readStoppage(context, namedId), loomIds: [loomId] };
};

const together = (earlier = '', later = '') =>
  uniq(compact([...earlier.split('; '), later])).join('; ');

/** The loom may be running already. Every note and part is kept, and of two repairs the earlier stands. */
export const repairBreakdown = async (
  context: WriteContext,
  stoppageId: string,
  { note, part }: Api.NewRepair,
) => {
  const { repair } = await lockRepair(context, stoppageId);
  repair.set({ note: together(repair.note, note), part: together(repair.part, part) });
  const repairedAt = new Date(context.madeAt);
  if (!repair.repairedAt || repairedAt < repair.repairedAt)
    repair.set({ repairedBy: context.member.userId, repairedAt });
  await repair.save({ transaction: context.transaction });
  return endStoppage(context, stoppageId);
};
