import type * as Api from '@weftwatch/domain/contracts/types';
import { canSupervise } from '@weftwatch/domain/permissions';
import { orNotFound, Refusal } from '@weftwatch/domain/refusal';
import { isOpen, OPEN } from '@weftwatch/domain/spans';
import { applyChanges, combine } from '@weftwatch/domain/status/changes';
import { endByIdling, idleLoom, removeIdlePeriod, startLoom } from '@weftwatch/domain/status/rules';
import { toIso } from '@weftwatch/domain/time';

import { intersection } from 'es-toolkit';
import type { Context } from '../../db/context';
import { lockLoom } from '../../db/locks';
import type { LoomRow } from '../../db/models/Loom';
import { StatusPeriod } from '../../db/models/StatusPeriod';
import type { Voiding } from '../../db/models/voidingAttributes';
import { idsOf, spanOf } from '../../db/rows';
import { loadMoment } from '../../queries/looms/loadMoments';
import { presentIdlePeriods } from '../../queries/records/listIdlePeriods';
import { reopenAlertsOf, updateAlerts } from '../alerts/updateAlerts';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';
import { lockOwnLoom } from '../writes/lockOwnLoom';
import { timeOfChange } from '../writes/timeOfChange';
import { orRefuseAsVoided, replacementBy, spanOfInput, voidingOf } from '../writes/voiding';
import type { WriteContext } from '../writes/writes';

const findIdlePeriod = async ({ transaction }: Context, id: string, loomId?: string) =>
  orNotFound(
    await StatusPeriod.findOne({
      where: { id, kind: 'idle', ...(loomId && { loomId }) },
      transaction,
    }),
  );

/** Voids the idle time, and returns the stoppages that it had ended, which now go on. */
const removeIdle = async (
  context: WriteContext,
  loom: LoomRow,
  period: StatusPeriod,
  voiding: Voiding,
) => {
  const { history, moment } = await loadMoment(context, loom, period.startAt.getTime());
  const standing = orRefuseAsVoided(history.periods.find(({ id }) => id === period.id));

  const changes = removeIdlePeriod(history, moment, standing);

  await period.update(voiding, { transaction: context.transaction });
  await saveChanges(context, [{ loom, history, at: moment.at, changes }]);
  return (changes.changed ?? []).filter((record) => record.kind === 'stoppage');
};

/** Starts a loom or sets it idle. Idle time may be already over, and may replace other idle time. */
export const setStatus = async (context: WriteContext, loomId: string, input: Api.NewStatus) => {
  const { id, status, replaces } = input;
  const loom = await lockOwnLoom(context, loomId);
  if (replaces && !canSupervise(context.member)) throw new Refusal('not_allowed');
  const original = replaces ? await findIdlePeriod(context, replaces, loomId) : null;
  const span = spanOfInput(
    context,
    input,
    original ? spanOf(original) : { startAt: timeOfChange(context, loom), endAt: OPEN },
  );
  const reopened = original
    ? await removeIdle(context, loom, original, replacementBy(context, id))
    : [];
  const { history, moment } = await loadMoment(context, loom, span.startAt);

  const changes =
    status === 'running'
      ? startLoom(history, moment)
      : combine([
          endByIdling(reopened, span.startAt),
          idleLoom(history, moment, {
            id,
            kind: 'idle',
            enteredBy: context.member.userId,
            ...span,
          }),
        ]);
  const updates = [{ loom, history, at: span.startAt, changes }];

  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  const stillOpen = applyChanges(history, changes).stoppages.filter(isOpen);
  await reopenAlertsOf(context, intersection(idsOf(reopened), idsOf(stillOpen)));
  await publishLooms(context, [loomId]);
  return { record: { id, loomId, status, at: toIso(span.startAt) }, loomIds: [loomId] };
};

/** Voiding one that is already void succeeds, and the first note stands. */
export const voidIdlePeriod = async (context: WriteContext, id: string, note: string) => {
  const period = await findIdlePeriod(context, id);
  // This also refuses another factory's period.
  const loom = await lockLoom(context, period.loomId);
  await period.reload({ transaction: context.transaction });

  if (!period.voidedAt) {
    const reopened = await removeIdle(context, loom, period, voidingOf(context, note));
    await reopenAlertsOf(context, idsOf(reopened.filter(isOpen)));
    await publishLooms(context, [loom.id]);
  }
  const [record] = await presentIdlePeriods(context, [period]);
  return { record: orNotFound(record), loomIds: [loom.id] };
};
