import { startDemoServer } from './demo/startDemoServer';
import { startMetro } from './launch/metro';
import { welcome } from './launch/welcome';
import { devDatabaseUrl } from './server/databases';
import { freePortFrom, freeServerPort } from './server/ports';
import { exitWith, SetupProblem } from './server/setupProblem';
import { stopRequested, stopWithNpm } from './server/signals';

const main = async () => {
  stopWithNpm();
  const host = process.env.HOST || '0.0.0.0';
  const databaseUrl = devDatabaseUrl();
  const port = await freeServerPort(host);
  const metroPort = await freePortFrom('METRO_PORT', 8081, host);
  if (metroPort === port || metroPort === 0) {
    throw new SetupProblem(
      'Metro needs a port of its own:',
      '  PORT=4000 METRO_PORT=8081 npm run dev',
    );
  }

  // Until this returns, Ctrl-C simply ends the process. The next start goes on from there.
  const server = await startDemoServer({ databaseUrl, host, port, print: console.log });
  const metro = startMetro(host, metroPort, server.port);
  void metro.comesUp().then((isUp) => {
    if (isUp)
      console.log(welcome({ host, metroPort, previewUrl: metro.url, serverUrl: server.url }));
  });

  // In a terminal Metro reads the keyboard, so there it alone hears Ctrl-C.
  await Promise.race([stopRequested(), metro.exited]);
  await Promise.all([metro.stop(), server.stop()]);
  if (metro.hasFailed()) throw new SetupProblem('Metro has stopped. Its message above says why.');
};

main().catch(exitWith);
