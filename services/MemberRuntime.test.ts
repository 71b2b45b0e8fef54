import { SECOND } from '@weftwatch/domain/time';
import { sum } from 'es-toolkit';

import { drop, slowReply } from '@/tests/app/support/network';
import { moveApp, phoneOf } from '@/tests/app/support/phone';
import { holdTimers, runAs, startRuntime } from '@/tests/app/support/runtime';
import { aWorkingMill, serverForFile } from '@/tests/app/support/server';

import { Runtime } from './Runtime';
import { keysUnder } from './storage/stores';

const server = serverForFile();
const { ok } = backend;

/** What the phone would open on with no network, if it died now. */
const afterDying = (app) => {
  app.kill();
  app.phone.goOffline();
  return startRuntime(app.phone);
};

beforeEach(() => void holdTimers());

describe('sending starts again', () => {
  it.each([
    ['when the network changes', (phone) => phone.goOnline()],
    ['when the app comes to the front', () => moveApp('active')],
    // As on Wi-Fi without internet, which the phone does not report as a connection.
    ['with no word that the network is back', () => jest.advanceTimersByTimeAsync(SECOND)],
  ])('%s', async (_name, happen) => {
    const { operator, loom, shifts, storedCounts } = await aWorkingMill(server);
    const app = await runAs(server, operator);
    const mend = app.phone.disturb('POST /production', drop);
    await app.count(loom, 500, shifts.A);
    await app.runtime.memberRuntime.sync.fetch();
    mend();

    await happen(app.phone);

    await app.settle();
    expect(await storedCounts()).toMatchObject([{ picks: 500 }]);
  });
});

describe('the snapshot', () => {
  const withANewCount = async () => {
    const { manager, loom } = await aWorkingMill(server);
    const app = await runAs(server, manager);
    await ok(manager.count(loom, 500));
    await app.settle();
    return { app, savedPicks: async () => (await afterDying(app)).tileOf(loom).picks };
  };

  it('is not saved for each piece of news', async () => {
    const { savedPicks } = await withANewCount();

    expect(await savedPicks()).toBe(0);
  });

  it('is saved within 20 seconds of news', async () => {
    const { savedPicks } = await withANewCount();

    await jest.advanceTimersByTimeAsync(20 * SECOND);

    expect(await savedPicks()).toBe(500);
  });

  it('is saved when the app leaves the screen', async () => {
    const { savedPicks } = await withANewCount();

    moveApp('background');

    expect(await savedPicks()).toBe(500);
  });

  it('is cleared at sign-out, and no late save brings it back', async () => {
    const { app } = await withANewCount();

    await app.runtime.account.signOut();
    await jest.advanceTimersByTimeAsync(60 * SECOND);

    expect(await keysUnder(app.phone.storage, 'snapshot/')).toEqual([]);
  });

  it.each([2000, 5000])('of %d looms fits Android’s limits, with 1 MB to spare', async (count) => {
    const { manager, operator, shifts, addLooms, assign } = await server.aMill();
    const looms = await addLooms(count - 1, { hall: 'Weaving shed 1' });
    for (const { id } of Object.values(shifts))
      await assign(operator, looms, { shiftId: id, repeat: true });
    // In the hour after the bell, tiles hold two runs.
    server.setTime(backend.at('14:30'));
    const app = await runAs(server, manager);

    const restarted = await afterDying(app);

    const sizes = [...app.phone.storage.values.values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
    expect(sum(sizes)).toBeLessThan(5_000_000);
    expect(Object.keys(restarted.state().snapshot.tiles)).toHaveLength(count);
  });
});

describe('a phone that dies', () => {
  it('halfway through sending comes back with every count on its tile', async () => {
    const { operator, loom, shifts } = await aWorkingMill(server);
    const app = await runAs(server, operator);
    const second = slowReply();
    app.phone.goOffline();
    app.phone.disturb(
      'POST /production',
      jest.fn(second.fault).mockImplementationOnce(httpAdapter),
    );
    await app.count(loom, 500, shifts.A);
    await app.count(loom, 300, shifts.A);
    await jest.advanceTimersByTimeAsync(0);
    app.phone.goOnline();
    await second.answered;

    const restarted = await afterDying(app);

    expect(restarted.tileOf(loom).picks).toBe(800);
  });

  it('after sending comes back with the count on its tile, and nothing waiting', async () => {
    const { operator, loom, shifts } = await aWorkingMill(server);
    const app = await runAs(server, operator);
    await app.count(loom, 500, shifts.A);
    await app.settle();

    const restarted = await afterDying(app);

    expect(restarted.tileOf(loom)).toMatchObject({ picks: 500, isWaiting: false });
  });
});

it('leaves no timer running if it is closed while it opens', async () => {
  const phone = await phoneOf(server, (await server.aMill()).operator);
  const runtime = new Runtime(phone);
  const stop = runtime.watch();
  jest.spyOn(phone.storage, 'getAllKeys').mockImplementationOnce(async () => {
    stop();
    return [];
  });

  await runtime.restore();
  await jest.advanceTimersByTimeAsync(SECOND);

  expect(jest.getTimerCount()).toBe(0);
});
