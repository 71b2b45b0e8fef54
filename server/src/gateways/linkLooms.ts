import { fieldRefusal, orNotFound } from '@weftwatch/domain/refusal';
import { endSpell } from '@weftwatch/domain/status/machine';

import { idsOf } from '../db/byLoom';
import type { LoomFields } from '../db/models/looms';
import { within, type Scope } from '../db/scope';
import { moveLooms } from '../history/saveHistories';
import { announce } from '../live/announce';
import { startNewSeries } from '../production/dialReadings';
import { restartSignals } from './signals';

/** Gives locked looms to a gateway, or with `null` hands them back to people. */
export const linkLooms = async (scope: Scope, looms: LoomFields[], gatewayId: string | null) => {
  const { db, now } = scope;
  const loomIds = idsOf(looms);
  if (loomIds.length === 0) return;

  if (gatewayId) {
    const gateway = orNotFound(await db.Gateway.findOne(within(scope, { id: gatewayId })));
    if (gateway.revoked) throw fieldRefusal('gateway_revoked', 'gatewayId');
    await restartSignals(scope, loomIds);
  }
  await db.Loom.update({ gatewayId }, within(scope, { id: loomIds }));
  await startNewSeries(scope, loomIds);
  await moveLooms(scope, looms, now, (history) => endSpell(history, 'offline', now));
  await announce(scope, 'looms', loomIds);
};
