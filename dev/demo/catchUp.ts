import { applyTimedRules } from '../../server/src/commands/alerts/applyTimedRules';
import { fillFigures } from '../../server/src/commands/figures/fillFigures';
import type { Database } from '../../server/src/db/database';
import { createLog } from '../../server/src/log';
import { startServer } from '../../server/src/startServer';
import { plainTransport, standInServices } from '../server/standIns';
import { resumeMillLife } from './millLife';
import { storyAround } from './story';

/**
 * Makes the demo mill's history up to `now`. It runs a server of its own for that, so that no phone
 * meets a clock that is held in the past. It can be cut off anywhere and run again.
 */
export const catchUp = async (db: Database, now: number) => {
  const { foundedAt } = storyAround(now);
  const services = standInServices({
    db,
    log: createLog('warn'),
    heldAt: foundedAt,
  });
  const server = await startServer(services, plainTransport('127.0.0.1', 0));
  try {
    const life = await resumeMillLife(services, `http://127.0.0.1:${server.port}`, now);
    for (const at of life.stepsTo(now)) {
      services.clock.hold(at);
      await life.liveUntil(at);
      await applyTimedRules(await life.mill.contextAt(at), services.clock.uptime());
    }

    // Or the first report would wait for this.
    await fillFigures(await life.mill.contextAt(now));
  } finally {
    await server.stop();
  }
};
