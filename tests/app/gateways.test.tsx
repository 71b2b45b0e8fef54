import { followAtOnce, openAs, shown, tap } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

beforeEach(followAtOnce);

const reading = (time, counter) => ({ loom: 'L01', status: 'running', counter, at: at(time) });

const openGateways = async (...readings) => {
  const { supervisor, loom, addGateway } = await server.aMill();
  const gateway = await addGateway([loom]);
  await ok(gateway.send(readings));
  await openAs(server, supervisor);
  await tap('Settings', 'Gateways');
  return gateway;
};

it('names a fast clock on the gateway’s row', async () => {
  await openGateways(reading('07:05', 0));

  expect(await shown(/^Its clock is 5 minutes fast/)).toBeOnTheScreen();
});

it('follows each loom’s readings, and says what is not believed', async () => {
  const gateway = await openGateways(reading('06:59', 50_000));
  await tap('Hall gateway');
  await shown('Counter 50000 · 06:59');

  await ok(gateway.send([reading('07:00', 300)]));

  expect(await shown(/^The counter fell from 50000/)).toBeOnTheScreen();
});

it('asks for a running loom’s count before it is linked', async () => {
  const { manager, addGateway } = await aWorkingMill(server);
  await addGateway([]);
  await openAs(server, manager);

  await tap('Settings', 'Gateways', 'Hall gateway', 'Choose its looms', 'L01, Manual', 'Save');

  expect(await shown('Log production: L01')).toBeOnTheScreen();
});
