import { waitFor } from '@testing-library/react-native';

import { fill, logPicks, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

describe('a reading just after the end of a counter', () => {
  it.each([
    [['Yes, it went round'], 25_000],
    [['No', 'Yes, it was reset'], 15_000],
  ])('with the answers %j counts %i picks', async (answers, picks) => {
    const mill = await aWorkingMill(server);
    const { manager, loom } = mill;
    await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 100 }));
    await ok(manager.write('/production', { loomId: loom.id, reading: 99_900 }));
    server.setTime(at('08:00'));
    await openAs(server, mill.operator);

    await logPicks('150');
    await tap(...answers);

    await waitFor(async () => expect((await manager.report()).picks).toBe(picks));
  });
});

it('a roll-over is offered after a missed reading', async () => {
  const mill = await aWorkingMill(server);
  const { manager, loom } = mill;
  await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 100 }));
  await ok(manager.write('/production', { loomId: loom.id, reading: 96_500 }));
  server.setTime(at('21:00'));
  await openAs(server, manager);

  await tap(tile('L01'), 'Log production');
  await fill({ 'Counter reading': '300' });
  await tap('Save');

  expect(await shown('Did the counter go past 99999?')).toBeOnTheScreen();
});

it('a roll-over is offered when only the server knows the reading before', async () => {
  const mill = await aWorkingMill(server);
  const { manager, loom } = mill;
  await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 100 }));
  server.setTime(at('08:00'));
  const { phone } = await openAs(server, mill.operator);
  phone.goOffline();
  await logPicks('150');
  await ok(manager.write('/production', { loomId: loom.id, reading: 99_900, at: at('07:00') }));
  phone.goOnline();

  await tap('1 not sent', /^L01 · Count/, 'No, it went round');

  await waitFor(async () => expect((await manager.report()).picks).toBe(25_000));
});
