import type * as Api from '@weftwatch/domain/contracts/types';
import { OPEN } from '@weftwatch/domain/spans';
import { idleLoom, startLoom } from '@weftwatch/domain/status/rules';
import { toIso } from '@weftwatch/domain/time';
import { Op } from 'sequelize';

import type { Context } from '../../db/context';
import { ProductionEntry } from '../../db/models/ProductionEntry';
import { loadMoment } from '../../queries/looms/loadMoments';
import { updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfChange } from '../writes/timeOfChange';
import type { WriteContext } from '../writes/writeOnce';

/** "Idle" that arrives late must not swallow a later run in which the loom was counted. */
const nextCountedRunStart = async ({ transaction }: Context, loomId: string, at: number) => {
  const later = { [Op.gt]: new Date(at) };
  const entry = await ProductionEntry.findOne({
    where: { loomId, countedAt: later, picks: { [Op.gt]: 0 }, voidedAt: null },
    include: { association: 'run', where: { startAt: later } },
    order: [['run', 'startAt', 'ASC']],
    transaction,
  });
  return entry?.run?.startAt.getTime() ?? OPEN;
};

export const setStatus = async (context: WriteContext, loomId: string, input: Api.NewStatus) => {
  const { id, status } = input;
  const loom = await lockOwnLoom(context, loomId);
  const at = timeOfChange(context, input, loom);
  const { history, moment } = await loadMoment(context, loom, at);

  const changes =
    status === 'running'
      ? startLoom(history, moment)
      : idleLoom(history, moment, id, await nextCountedRunStart(context, loomId, at));
  const updates = [{ loom, history, at, changes }];

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, [loomId]);
  return { record: { id, loomId, status, at: toIso(at) }, loomIds: [loomId] };
};
