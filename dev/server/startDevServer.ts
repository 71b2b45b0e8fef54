import cors from 'cors';

import { startJobs } from '../../server/src/jobs/startJobs';
import { startServer } from '../../server/src/startServer';
import { localUrl } from './addresses';
import { devRoutes } from './routes';
import { plainTransport, type StandInServices } from './standIns';

/** The real server and its jobs, over plain HTTP, with the dev routes in front. */
export const startDevServer = async (services: StandInServices, host: string, port: number) => {
  // CORS is for the browser preview. It comes second, so that no web page can read caught mail.
  const front = [devRoutes(services), cors({ maxAge: 600 })];
  const server = await startServer(services, plainTransport(host, port), front);
  services.publicUrl ??= localUrl(host, server.port);
  const stopJobs = await startJobs(services);
  return {
    port: server.port,
    stop: async () => {
      await Promise.all([server.stop(), stopJobs()]);
      await services.db.sequelize.close();
    },
  };
};
