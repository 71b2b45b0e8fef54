import { applyTimedRules } from '../../server/src/alerts/applyTimedRules';
import { idsOf } from '../../server/src/db/byLoom';
import { fillFigures } from '../../server/src/figures/fillFigures';
import { createLog } from '../../server/src/log';
import { runsOverlapping } from '../../server/src/runs/storedRuns';
import { startServer } from '../../server/src/startServer';
import { plainTransport, standInServices } from '../server/standIns';
import { resumeMillLife } from './millLife';
import { storyAround } from './story';

/**
 * Makes the demo mill's history up to `now`. It runs a server of its own for that, so that no phone
 * meets a clock that is held in the past. It can be cut off anywhere and run again.
 */
export const catchUp = async (databaseUrl: string, now: number) => {
  const { foundedAt } = storyAround(now);
  const services = standInServices({ databaseUrl, log: createLog('warn'), heldAt: foundedAt });
  const server = await startServer(services, plainTransport('127.0.0.1', 0));
  try {
    const life = await resumeMillLife(services, `http://127.0.0.1:${server.port}`, now);
    for (const at of life.stepsTo(now)) {
      services.clock.hold(at);
      await life.liveUntil(at);
      await applyTimedRules(services, life.mill.factoryId);
    }

    // Or the first report would wait for this.
    const scope = await life.mill.scopeAt(now);
    const runs = await runsOverlapping(scope, { startAt: foundedAt, endAt: now });
    await fillFigures(scope, idsOf(runs));
  } finally {
    await server.stop();
    await services.db.sequelize.close();
  }
};
