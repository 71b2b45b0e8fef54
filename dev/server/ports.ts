import { once } from 'node:events';
import { createServer } from 'node:net';

import { SetupProblem } from './setupProblem';

const HIGHEST_PORT = 65_535;

/** The system's code for why nothing can listen there, or `null` if it can. */
const obstacleAt = async (host: string, port: number) => {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
    await once(probe.close(), 'close');
    return null;
  } catch (error) {
    return (error as NodeJS.ErrnoException).code;
  }
};

const nextFreePort = async (host: string, port: number): Promise<number> =>
  (await obstacleAt(host, port + 1)) === 'EADDRINUSE' ? nextFreePort(host, port + 1) : port + 1;

/** The port that an environment variable names, once it is known to be free. */
export const freePortFrom = async (variable: string, usual: number, host: string) => {
  const script = process.env.npm_lifecycle_event ?? 'dev';
  const rerunWith = (setting: string) => `  ${setting} npm run ${script}`;

  const port = Number(process.env[variable] || usual);
  const obstacle = await obstacleAt(host, port);
  if (obstacle === null) return port;

  if (obstacle === 'EADDRINUSE') {
    throw new SetupProblem(
      `Port ${port} is taken. Stop what is using it (lsof -i :${port} shows it), or use another:`,
      rerunWith(`${variable}=${await nextFreePort(host, port)}`),
    );
  }
  if (obstacle === 'ERR_SOCKET_BAD_PORT' || obstacle === 'EACCES') {
    throw new SetupProblem(
      `${variable} needs a port from 1024 to ${HIGHEST_PORT}:`,
      rerunWith(`${variable}=${usual}`),
    );
  }
  throw new SetupProblem(
    `HOST is ${host}, which is not an address of this machine. Unset it, or:`,
    rerunWith('HOST=127.0.0.1'),
  );
};

export const freeServerPort = (host: string) => freePortFrom('PORT', 4000, host);
