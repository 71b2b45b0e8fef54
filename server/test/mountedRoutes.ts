import { devDatabaseUrl } from '../../dev/server/databases';
import { plainTransport, standInServices } from '../../dev/server/standIns';
import { connectTo } from '../src/db/database';
import { createLog } from '../src/log';
import { createApp } from '../src/routes/createApp';

const routesIn = ({ stack = [] }) =>
  stack.flatMap(({ route, handle }) =>
    route
      ? Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`)
      : routesIn(handle),
  );

/** Every route that the production server answers, as "GET /looms/:id", in order. */
export const mountedRoutes = () => {
  const services = standInServices({ db: connectTo(devDatabaseUrl()), log: createLog('error') });
  return routesIn(createApp(services, plainTransport('127.0.0.1', 0), []).router).sort();
};
