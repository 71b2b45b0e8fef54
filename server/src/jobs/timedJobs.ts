import { applyTimedRules } from '../alerts/applyTimedRules';
import { sql } from '../db/sql';
import { fillFigures } from '../figures/fillFigures';
import { readFactory } from '../runs/inFactory';
import type { Services } from '../services';

/** One factory's failure does not hold up the others. */
const inEachFactory = async (
  services: Services,
  query: string,
  job: (id: string) => Promise<void>,
) => {
  const { db, clock, log } = services;
  for (const { id } of await sql<{ id: string }>({ db }, query, { now: clock.now() })) {
    await job(id).catch((error: unknown) => log.error({ err: error, factoryId: id }, 'Job failed'));
  }
};

/** Applies the timed rules wherever a stoppage or a silence has lasted long enough to matter. */
export const runRules = (services: Services) =>
  inEachFactory(
    services,
    `SELECT factories.id FROM stoppages JOIN factories ON factories.id = factory_id
     WHERE end_at IS NULL
       AND (breakdown_at IS NOT NULL OR start_at <= from_ms($now) - stop_minutes * interval '1 minute')
       AND NOT EXISTS (
         SELECT FROM alerts
         WHERE stoppage_id = stoppages.id AND (type = 'breakdown' OR breakdown_at IS NULL))
     UNION
     SELECT factories.id
     FROM looms JOIN loom_signals ON loom_id = looms.id JOIN factories ON factories.id = factory_id
     WHERE gateway_id IS NOT NULL AND NOT retired
       AND heard_at <= from_ms($now) - offline_minutes * interval '1 minute'
       AND NOT EXISTS (SELECT FROM alerts WHERE loom_id = looms.id AND offline_since = status_since AND status = 'offline')`,
    (factoryId) => applyTimedRules(services, factoryId),
  );

/** No reading is stored while the database is away, so for the rules the server was down too. */
export const rulesAcrossOutages = () => {
  let failedAtUptime = 0;
  const applyRules = (services: Services) => {
    const { clock } = services;
    const uptime = () => clock.uptime() - failedAtUptime;
    return runRules({ ...services, clock: { ...clock, uptime } }).catch((error: unknown) => {
      failedAtUptime = clock.uptime();
      throw error;
    });
  };
  return applyRules;
};

/** Stores the runs that have begun, and caches the figures of those that have ended. */
export const keepRuns = (services: Services) =>
  inEachFactory(
    services,
    `SELECT id FROM factories WHERE next_run_at <= from_ms($now)
     UNION
     SELECT factory_id FROM runs
     WHERE end_at <= from_ms($now) AND id IN (SELECT run_id FROM stale_figures)`,
    async (factoryId) => fillFigures(await readFactory(services, { factoryId })),
  );
