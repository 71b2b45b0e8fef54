import { union, uniq } from 'es-toolkit';
import { Op } from 'sequelize';

import { applyTimedRules } from '../commands/alerts/applyTimedRules';
import { awaitingBrief, pushBriefs } from '../commands/alerts/pushBriefs';
import { fillFigures } from '../commands/figures/fillFigures';
import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import type { Context } from '../db/context';
import { Alert } from '../db/models/Alert';
import { Factory } from '../db/models/Factory';
import { Gateway } from '../db/models/Gateway';
import { Run } from '../db/models/Run';
import { Stoppage } from '../db/models/Stoppage';
import { idsOf } from '../db/rows';
import { checkWritable } from '../db/sql/write/postgres';
import type { Services } from '../services';

/** A job for some of the factories. */
export interface FactoryJob {
  findFactoryIds(services: Services): Promise<string[]>;
  run(context: Context, services: Services): Promise<void>;
}

const BY_FACTORY = { attributes: ['factoryId'], group: ['factoryId'], raw: true };
const factoryIdsOf = (rows: { factoryId: string }[]) =>
  uniq(rows.map(({ factoryId }) => factoryId));

/**
 * Returns a function that runs a job in each factory that needs it, and is not still busy with it.
 * So one factory's failure, or its hours of work, hold up no other.
 */
const inEachFactory = (job: FactoryJob) => {
  const busyIds = new Set<string>();

  const runIn = async (services: Services, factoryId: string) => {
    busyIds.add(factoryId);
    try {
      await job.run(await catchUpFactory(services, { factoryId }), services);
    } catch (error) {
      services.log.error({ err: error, factoryId }, 'Job failed');
    } finally {
      busyIds.delete(factoryId);
    }
  };

  return async (services: Services) => {
    const factoryIds = (await job.findFactoryIds(services)).filter((id) => !busyIds.has(id));
    await Promise.all(factoryIds.map((factoryId) => runIn(services, factoryId)));
  };
};

/** No reading is stored while the database is away or read-only, so for the rules the server was down too. */
export const rulesJob = () => {
  let failedAtUptime = 0;

  return inEachFactory({
    findFactoryIds: async (services) => {
      await checkWritable(services).catch((error: unknown) => {
        failedAtUptime = services.clock.uptime();
        throw error;
      });
      return factoryIdsOf([
        ...(await Stoppage.findAll({ ...BY_FACTORY, where: { endAt: null } })),
        ...(await Gateway.findAll({ ...BY_FACTORY, where: { revoked: false } })),
        ...(await Alert.findAll({ ...BY_FACTORY, where: { escalateAt: { [Op.ne]: null } } })),
      ]);
    },
    run: (context, { clock }) => applyTimedRules(context, clock.uptime() - failedAtUptime),
  });
};

/** Stores the runs that have begun, and caches the figures of those that have ended. */
export const runsJob = () =>
  inEachFactory({
    findFactoryIds: async ({ clock }) => {
      const byNow = { [Op.lte]: new Date(clock.now()) };
      const withRunsDue = await Factory.findAll({
        where: { nextRunAt: byNow },
        attributes: ['id'],
      });
      const staleRuns = await Run.findAll({
        ...BY_FACTORY,
        where: { endAt: byNow },
        include: { association: 'staleFigures', attributes: [], required: true },
      });
      return union(idsOf(withRunsDue), factoryIdsOf(staleRuns));
    },
    run: (context) => fillFigures(context),
  });

export const briefsJob = () =>
  inEachFactory({
    findFactoryIds: async ({ clock }) =>
      factoryIdsOf(await Run.findAll({ ...BY_FACTORY, where: awaitingBrief(clock.now()) })),
    run: pushBriefs,
  });
