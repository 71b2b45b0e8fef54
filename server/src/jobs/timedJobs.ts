import { uniq } from 'es-toolkit';
import { Op } from 'sequelize';

import { applyTimedRules } from '../commands/alerts/applyTimedRules';
import { fillFigures } from '../commands/figures/fillFigures';
import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import type { Context } from '../db/context';
import { Factory } from '../db/models/Factory';
import { Run } from '../db/models/Run';
import { idsOf } from '../db/rows';
import { findFactoriesWithRulesDue } from '../db/sql/read/searches';
import type { Services } from '../services';

/** One factory's failure does not hold up the others. */
const inEachFactory = async (
  services: Services,
  factoryIds: string[],
  job: (context: Context) => Promise<void>,
) => {
  for (const factoryId of factoryIds) {
    try {
      await job(await catchUpFactory(services, { factoryId }));
    } catch (error) {
      services.log.error({ err: error, factoryId }, 'Job failed');
    }
  }
};

/** Applies the timed rules wherever a stoppage or a silence has lasted long enough to matter. */
export const runRules = async (services: Services) => {
  const { clock } = services;
  const due = await findFactoriesWithRulesDue(services, clock.now());
  await inEachFactory(services, idsOf(due), (context) => applyTimedRules(context, clock.uptime()));
};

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
export const keepRuns = async (services: Services) => {
  const byNow = { [Op.lte]: new Date(services.clock.now()) };
  const withRunsDue = await Factory.findAll({ where: { nextRunAt: byNow }, attributes: ['id'] });
  const staleRuns = await Run.findAll({
    where: { endAt: byNow },
    include: { association: 'staleFigures', attributes: [], required: true },
    attributes: ['factoryId'],
    group: ['factoryId'],
    raw: true,
  });
  const factoryIds = uniq([...idsOf(withRunsDue), ...staleRuns.map((run) => run.factoryId)]);
  await inEachFactory(services, factoryIds, fillFigures);
};
