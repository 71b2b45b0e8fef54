import { pick } from 'es-toolkit';
import fc from 'fast-check';

import { selectCurrentRun, selectEndedRun, selectFloorStops } from '@/services/floor/selectors';

import { drop, loseReply } from './support/network';
import { eventually, holdTimers, runAs, startRuntime, watchPicks } from './support/runtime';
import { serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

// For a longer search: SEED=7 RUNS=200 npx jest offlineProperties
const search = {
  seed: Number(process.env.SEED ?? 1),
  numRuns: Number(process.env.RUNS ?? 10),
  endOnFailure: true,
};
jest.setTimeout(search.numRuns * 20_000);

const someOf = (step) => fc.array(step, { minLength: 6, maxLength: 14 });

beforeEach(() => void holdTimers());

it('stores each write once and in order, or shows it as refused, whatever goes wrong', async () => {
  const { supervisor, reason, shifts, addLoom } = await server.aMill();
  const steps = someOf(fc.constantFrom('count', 'count', 'stop', 'end', 'retry', 'restart'));
  const faults = someOf(fc.constantFrom('pass', 'drop', 'loseReply'));
  let looms = 0;

  const property = fc.asyncProperty(steps, faults, async (stepsToTake, faultsToCome) => {
    const loom = await addLoom(`P${++looms}`);
    const ahead = [...faultsToCome];
    const arrived = new Set();
    const badNetwork = (request) => {
      const fault = ahead.shift() ?? 'pass';
      if (fault !== 'drop') arrived.add(JSON.parse(request.data).id);
      return { pass: httpAdapter, drop, loseReply }[fault](request);
    };
    let app = await runAs(server, supervisor);
    app.phone.disturb(/^POST \/(?!auth)/, badNetwork);
    const shown = watchPicks(app, loom);
    const totals = [0];
    const made = [];
    let stopId;

    const take = {
      count: async () => {
        made.push(await app.count(loom, 100, shifts.A));
        totals.push(totals.at(-1) + 100);
      },
      stop: async () => {
        const body = { kind: 'stop', reasonId: reason.id };
        stopId = await app.write({ kind: 'startStoppage', loomId: loom.id, body });
        made.push(stopId);
      },
      end: async () => {
        if (stopId)
          made.push(await app.write({ kind: 'endStoppage', loomId: loom.id, targetId: stopId }));
      },
      retry: () =>
        Promise.all([app.runtime.outbox.drain(), app.runtime.memberRuntime.sync.fetch()]),
      restart: async () => {
        app.kill();
        app = await startRuntime(app.phone);
        watchPicks(app, loom, shown);
      },
    };
    for (const step of stepsToTake) {
      server.passMinutes(0.05);
      await take[step]();
    }
    await eventually(async () => {
      await app.runtime.outbox.drain();
      expect(app.queue().waiting).toEqual([]);
    });
    await app.settle();
    const notSent = app.queue().stuck.map(({ id }) => id);
    app.kill();

    const isSent = (id) => !notSent.includes(id);
    const stored = await server.services.db.sequelize.models.Write.findAll({ where: { id: made } });
    expect([...stored].map(({ id }) => id).sort()).toEqual(made.filter(isSent).sort());
    expect([...arrived].filter(isSent)).toEqual(made.filter(isSent));
    expect((await supervisor.detail(loom)).picks).toBe(totals.at(-1));
    expect(shown).toEqual(totals);
  });

  await fc.assert(property, search);
});

/** The write that the screens would offer for this wish, if any. */
const draftFor = (app, loom, { wish, amount }, reasonId) => {
  const { id: loomId, hall, baseStatus, isNew, openStoppageId, ...tile } = app.tileOf(loom);
  const isWorking = baseStatus !== 'idle' || isNew;
  const floorStop = selectFloorStops(app.state()).find((stop) => stop.hall === hall);
  const countIn = (run, unit) => {
    if (!run || !isWorking) return null;
    const counted = tile.counterMultiplier
      ? { reading: (tile.lastReading ?? 0) + amount }
      : { [unit]: amount };
    return { kind: 'count', loomId, body: { ...counted, shiftId: run.shiftId, date: run.date } };
  };

  switch (wish) {
    case 'picks':
    case 'metres':
      return countIn(selectCurrentRun(app.state()), wish);
    case 'closingCount':
      // A higher reading cannot go in ahead of a lower one.
      if (tile.counterMultiplier && tile.lastReading !== null) return null;
      return tile.endedRun?.capacity ? countIn(selectEndedRun(app.state()), 'picks') : null;
    case 'stopOrEnd':
      if (openStoppageId) return { kind: 'endStoppage', loomId, targetId: openStoppageId };
      if (baseStatus !== 'running' && !isNew) return null;
      return { kind: 'startStoppage', loomId, body: { kind: 'breakdown', reasonId } };
    case 'idleOrStart':
      return {
        kind: 'status',
        loomId,
        body: { status: baseStatus === 'idle' ? 'running' : 'idle' },
      };
    case 'powerOffOrOn':
      if (floorStop) return { kind: 'resumeFloor', loomId: null, targetId: floorStop.id };
      return { kind: 'stopFloor', loomId: null, body: { hall, reasonId } };
  }
};

const figuresOf = (tile) => ({
  ...pick(tile, ['code', 'status', 'statusSince', 'isNew', 'openReasonId', 'picksPerMin']),
  ...pick(tile, ['picks', 'capacity', 'efficiencyPct', 'lastCountAt', 'lastReading', 'endedRun']),
});

it('predicts from waiting writes the tiles that the server gives once they are sent', async () => {
  const { supervisor, reason, addLoom } = await server.aMill();
  const steps = someOf(
    fc.record({
      minutes: fc.integer({ min: 1, max: 15 }),
      loom: fc.nat(2),
      wish: fc.constantFrom(
        'picks',
        'metres',
        'closingCount',
        'stopOrEnd',
        'idleOrStart',
        'powerOffOrOn',
      ),
      amount: fc.integer({ min: 1, max: 50 }),
    }),
  );
  let halls = 0;

  const property = fc.asyncProperty(steps, async (stepsToTake) => {
    // Each try has a hall and a day of its own, and begins half an hour before the bell.
    const hall = `H${++halls}`;
    server.setTime(at('13:30'));
    server.passMinutes(halls * 24 * 60);
    const looms = [
      await addLoom(`${hall}-running`, { hall }),
      await addLoom(`${hall}-new`, { hall }),
      await addLoom(`${hall}-dial`, { hall, counterMultiplier: 100 }),
    ];
    await ok(supervisor.start(looms[0]));
    const app = await runAs(server, supervisor);
    app.phone.goOffline();

    for (const step of stepsToTake) {
      server.passMinutes(step.minutes);
      await jest.advanceTimersByTimeAsync(10_000);
      const draft = draftFor(app, looms[step.loom], step, reason.id);
      if (draft) await app.write(draft);
    }
    const predicted = looms.map(app.tileOf);
    await jest.advanceTimersByTimeAsync(0);
    app.phone.goOnline();
    await app.settle();
    const { stuck } = app.queue();
    app.kill();

    expect(stuck).toEqual([]);
    for (const tile of predicted) {
      const stored = await supervisor.detail(tile);
      expect(figuresOf(tile)).toEqual(figuresOf(stored));
      expect(Math.abs(tile.metres - stored.metres)).toBeLessThan(0.1);
    }
  });

  await fc.assert(property, search);
});
