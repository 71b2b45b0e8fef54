import type { Alert } from '@weftwatch/domain/contracts/alerts';
import { sortByCode } from '@weftwatch/domain/loomCodes';
import { orNotFound } from '@weftwatch/domain/refusal';
import { groupBy, uniqBy } from 'es-toolkit';

/** Alerts with one cause, in the order of their looms. Most are alone. */
export interface AlertGroup {
  id: string;
  /** The one that is furthest behind, which stands for them all. */
  lead: Alert;
  alerts: Alert[];
}

export const groupAlerts = (all: readonly Alert[]) =>
  Object.entries(
    groupBy(
      uniqBy(all, ({ id }) => id),
      ({ id, groupId }) => groupId ?? id,
    ),
  ).map(([id, some]): AlertGroup => {
    const alerts = sortByCode(some.map((alert) => ({ alert, code: alert.loomCode }))).map(
      ({ alert }) => alert,
    );
    return {
      id,
      alerts,
      lead: orNotFound(alerts.find(({ state }) => state === 'open') ?? alerts[0]),
    };
  });
