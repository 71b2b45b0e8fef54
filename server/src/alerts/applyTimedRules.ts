import { workingSince } from '@weftwatch/domain/alerts/workingSince';
import { MAX_ALERT_MINUTES } from '@weftwatch/domain/limits';
import { beginSpell } from '@weftwatch/domain/status/machine';
import { MINUTE } from '@weftwatch/domain/time';

import { idsOf } from '../db/byLoom';
import { lockLooms } from '../db/locks';
import type { Scope } from '../db/scope';
import { sql } from '../db/sql';
import { moveLooms } from '../history/saveHistories';
import { OUTAGE_SPREAD } from '../push/queuePushes';
import { readFactory } from '../runs/inFactory';
import { runsOverlapping } from '../runs/storedRuns';
import type { Services } from '../services';
import { hasShifts } from '../shifts/listShifts';
import {
  DUE_STOPPAGES,
  dueStoppageValues,
  publishAlerts,
  raiseOfflineAlerts,
  raiseStoppageAlerts,
} from './raiseAlerts';

const NOTHING_IS_DUE = -Infinity;

/** The latest instants at which a stop or a silence can have begun, and be due now. */
interface Cutoffs {
  stoppageAlert: number;
  offlineStatus: number;
  offlineAlert: number;
}

const cutoffsOf = async (scope: Scope, uptime: number): Promise<Cutoffs> => {
  const { factory, now } = scope;
  const runs = await runsOverlapping(scope, {
    startAt: now - MAX_ALERT_MINUTES * MINUTE,
    endAt: now + 1,
  });
  // Between runs alerts wait. With no shifts at all they never do.
  const since = workingSince(runs, now) ?? ((await hasShifts(scope)) ? Infinity : -Infinity);
  const inWorkingTime = (cutoff: number) => (since <= cutoff ? cutoff : NOTHING_IS_DUE);

  // A server that has just started cannot tell a silent loom from its own absence.
  const silence = factory.offlineMinutes * MINUTE;
  const offlineStatus = uptime >= silence ? now - silence : NOTHING_IS_DUE;
  return {
    stoppageAlert: inWorkingTime(now - factory.stopMinutes * MINUTE),
    offlineStatus,
    offlineAlert: inWorkingTime(offlineStatus),
  };
};

const GATEWAY_LOOMS = `
  SELECT id FROM looms JOIN loom_signals ON loom_id = id
  WHERE factory_id = $factoryId AND gateway_id IS NOT NULL AND NOT retired`;

const NEWLY_SILENT = `${GATEWAY_LOOMS} AND status <> 'offline' AND heard_at <= from_ms($offlineStatus)`;

const newlySilent = async (scope: Scope, offlineStatus: number) =>
  idsOf(
    await sql<{ id: string }>(scope, NEWLY_SILENT, { factoryId: scope.factory.id, offlineStatus }),
  );

const dueLoomIds = async (scope: Scope, cutoffs: Cutoffs) =>
  idsOf(
    await sql<{ id: string }>(
      scope,
      `${NEWLY_SILENT}
       UNION ${GATEWAY_LOOMS} AND status = 'offline' AND heard_at <= from_ms($offlineAlert)
         AND NOT EXISTS (SELECT FROM alerts WHERE loom_id = looms.id AND offline_since = status_since)
       UNION SELECT loom_id FROM (${DUE_STOPPAGES}) AS due`,
      { ...cutoffs, ...dueStoppageValues(scope, cutoffs.stoppageAlert) },
    ),
  );

const applyTo = async (scope: Scope, loomIds: string[], cutoffs: Cutoffs) => {
  const { now, factory } = scope;
  // Everything is judged again under the locks: a reading or another server may have come first.
  const looms = await lockLooms(scope, loomIds);
  const silentIds = new Set(await newlySilent(scope, cutoffs.offlineStatus));
  const silent = looms.filter((loom) => silentIds.has(loom.id));
  await moveLooms(scope, silent, now, (history) => beginSpell(history, 'offline', now));

  const stoppageAlerts = await raiseStoppageAlerts(scope, loomIds, cutoffs.stoppageAlert);
  const offlineAlerts = await raiseOfflineAlerts(scope, loomIds, cutoffs.offlineAlert);

  // One outage reaches its looms over a whole posting cycle. Its push waits for the last of them.
  const soon = Math.min(OUTAGE_SPREAD, (factory.offlineMinutes * MINUTE) / 2);
  const isSpreading = (await newlySilent(scope, cutoffs.offlineStatus + soon)).length > 0;
  await publishAlerts(scope, [...stoppageAlerts, ...offlineAlerts], {
    holdPushes: isSpreading && stoppageAlerts.length === 0,
  });
};

/** Marks a factory's silent looms offline, and raises the alerts that time alone brings. */
export const applyTimedRules = async (services: Services, factoryId: string) => {
  const scope = await readFactory(services, { factoryId });
  const cutoffs = await cutoffsOf(scope, services.clock.uptime());
  const loomIds = await dueLoomIds(scope, cutoffs);
  if (loomIds.length === 0) return;
  await services.db.sequelize.transaction((transaction) =>
    applyTo({ ...scope, transaction }, loomIds, cutoffs),
  );
};
