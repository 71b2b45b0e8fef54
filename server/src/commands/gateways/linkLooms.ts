import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { endPeriod } from '@weftwatch/domain/status/steps';

import { within, type Context } from '../../db/context';
import { Gateway } from '../../db/models/Gateway';
import { Loom, type LoomRow } from '../../db/models/Loom';
import { idsOf } from '../../db/rows';
import { restartGatewayStates } from '../../db/sql/write/ingest';
import { loadHistories } from '../../queries/looms/loadHistories';
import { updateAlerts } from '../alerts/updateAlerts';
import { startNewSeries } from '../counts/dialReadings';
import { saveChanges } from '../history/saveChanges';
import { publishLooms } from '../notices/publish';

/** Gives locked looms to a gateway, or with `null` hands them back to people. */
export const linkLooms = async (context: Context, looms: LoomRow[], gatewayId: string | null) => {
  const { now } = context;
  const loomIds = idsOf(looms);
  if (loomIds.length === 0) return;

  if (gatewayId) {
    const gateway = orNotFound(await Gateway.findOne(within(context, { id: gatewayId })));
    if (gateway.revoked) throw fieldRefusal('gateway_revoked', 'gatewayId');
    await restartGatewayStates(context, loomIds);
  }
  await Loom.update({ gatewayId }, within(context, { id: loomIds }));
  await startNewSeries(context, loomIds);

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
