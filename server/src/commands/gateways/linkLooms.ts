import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { endPeriod } from '@weftwatch/domain/status/steps';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { GatewayState } from '../../db/models/GatewayState';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { loadHistories } from '../../queries/looms/loadHistories';
import { updateAlerts } from '../alerts/updateAlerts';
import { startNewSeries } from '../counts/dialReadings';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';

/** Silence counts from now, and each loom's next reading is a baseline. */
export const restartGatewayStates = ({ now, transaction }: Context, loomIds: string[]) => {
  const fresh = {
    linkedAt: new Date(now),
    heardAt: new Date(now),
    runningAt: null,
    picklessSince: null,
    speedAt: null,
    counter: { good: null, suspect: null, last: null },
    counterBreak: null,
  };
  return GatewayState.bulkCreate(
    loomIds.map((loomId) => ({ loomId, ...fresh })),
    {
      updateOnDuplicate: [
        'linkedAt',
        'heardAt',
        'runningAt',
        'picklessSince',
        'speedAt',
        'counter',
        'counterBreak',
      ],
      returning: false,
      transaction,
    },
  );
};

/** Gives locked looms to a gateway, or with `null` hands them back to people. */
export const linkLooms = async (context: Context, looms: LoomRow[], gatewayId: string | null) => {
  const { now } = context;
  const loomIds = idsOf(looms);
  if (loomIds.length === 0) return;

  if (gatewayId) {
    const gateway = orNotFound(await Gateway.findOne(within(context, { id: gatewayId })));
    if (gateway.revoked) throw fieldRefusal('gateway_revoked', 'gatewayId');
    await restartGatewayStates(context, loomIds);
    const workingByHand = looms.filter((loom) => !loom.gatewayId && loom.wokeAt);
    await Loom.update(
      { handCountedUntil: new Date(now) },
      within(context, { id: idsOf(workingByHand) }),
    );
  }
  await startNewSeries(context, loomIds);
  await Loom.update({ gatewayId }, within(context, { id: loomIds }));

  const updates = (await loadHistories(context, looms, now)).map(({ loom, history }) => ({
    loom,
    history,
    at: now,
    changes: endPeriod(history, 'offline', now),
  }));
  await saveChanges(context, updates);
  await updateAlerts(context, updates);
  await publishLooms(context, loomIds);
};
