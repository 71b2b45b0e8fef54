import { SECOND } from '@weftwatch/domain/time';

import { selectFloorStops } from '@/services/floor/selectors';
import { answerWith, drop, loseReply, slowReply } from '@/tests/app/support/network';
import { tokensOf } from '@/tests/app/support/phone';
import { eventually, holdTimers, runAs, watchPicks } from '@/tests/app/support/runtime';
import { aWorkingMill, serverForFile } from '@/tests/app/support/server';

const server = serverForFile();
const { at, ok } = backend;
const pass = (time) => jest.advanceTimersByTimeAsync(time);

const aFloor = async (time = '07:00') => {
  const mill = await aWorkingMill(server);
  server.setTime(at(time));
  const app = await runAs(server, mill.supervisor);
  return {
    ...mill,
    app,
    phone: app.phone,
    fetchFloor: () => app.runtime.memberRuntime.sync.fetch(),
  };
};

beforeEach(() => void holdTimers());

describe('the floor', () => {
  it('is not polled while the socket is up', async () => {
    const { phone } = await aFloor();
    const before = phone.callsTo('GET /floor');

    await pass(20 * SECOND);

    expect(phone.callsTo('GET /floor')).toBe(before);
  });

  it('is polled every 10 seconds once a silent socket has missed two heartbeats', async () => {
    const { app, phone, fetchFloor } = await aFloor();
    const pollsIn = async (time) => {
      await fetchFloor();
      const before = phone.callsTo('GET /floor');
      await pass(time);
      return phone.callsTo('GET /floor') - before;
    };
    app.runtime.services.openSocket = () => ({ close: () => {} });

    phone.silenceSockets();

    expect(await pollsIn(20 * SECOND)).toBe(0);
    expect(await pollsIn(SECOND)).toBe(1);
    expect(await pollsIn(10 * SECOND)).toBe(1);
    expect(await pollsIn(10 * SECOND)).toBe(1);
  });

  it('moves its figures on without a fetch', async () => {
    const { app, phone, loom } = await aFloor();
    const before = phone.callsTo('GET /floor');

    server.passMinutes(5);
    await pass(10 * SECOND);

    expect(app.tileOf(loom).capacity).toBe(65 * 600);
    expect(phone.callsTo('GET /floor')).toBe(before);
  });

  it('starts the new shift’s figures at the bell, with no word from the server', async () => {
    const { app, loom, manager } = await aFloor('13:58');
    await ok(manager.count(loom, 200_000));
    await app.settle();

    server.passMinutes(4);
    await pass(10 * SECOND);

    expect(app.tileOf(loom)).toMatchObject({
      picks: 0,
      capacity: 2 * 600,
      endedRun: { picks: 200_000, capacity: 480 * 600 },
    });
  });

  it('counts as out of reach when a captive portal answers for it', async () => {
    const { app, phone, fetchFloor } = await aFloor();
    phone.disturb('GET /floor', answerWith(200, { captive: true }));

    await fetchFloor();

    expect(app.state().connection.isReached).toBe(false);
    expect(app.runtime.clock.stamp()).toBe(at('07:00'));
  });
});

it('does not set the clock by an answer that arrives after the phone has slept', async () => {
  const { app, phone, fetchFloor } = await aFloor();
  const reply = slowReply();
  phone.silenceSockets();
  phone.disturb('GET /floor', reply.fault);
  const fetched = fetchFloor();
  await reply.answered;

  server.passMinutes(10);
  reply.release();
  await fetched;

  expect(app.runtime.clock.stamp()).toBe(at('07:10'));
});

describe('a count shows exactly once', () => {
  it('when the server has it but the reply was lost', async () => {
    const { app, phone, loom, shifts, storedCounts, fetchFloor } = await aFloor('14:05');
    const shown = watchPicks(app, loom);
    const mend = phone.disturb('POST /production', loseReply);

    await app.count(loom, 500, shifts.A);
    await eventually(async () => expect(await storedCounts()).toHaveLength(1));
    await fetchFloor();
    mend();
    await pass(SECOND);
    await app.settle();

    expect(shown).toEqual([0, 500]);
  });

  it('when the socket tells of it first, and the phone’s clock has crept ahead', async () => {
    const { app, phone, loom, shifts, fetchFloor } = await aFloor();
    const shown = watchPicks(app, loom);
    const reply = slowReply();
    phone.disturb('POST /production', reply.fault);
    app.runtime.services.now = () => phone.now() + SECOND;

    await app.count(loom, 500, shifts.A);
    await reply.answered;
    await fetchFloor();
    reply.release();
    await app.settle();

    expect(shown).toEqual([0, 500]);
  });

  it('when a fetch from before it arrives after it', async () => {
    const { app, phone, loom, shifts, fetchFloor } = await aFloor();
    const shown = watchPicks(app, loom);
    const reply = slowReply();
    phone.silenceSockets();
    phone.disturb('GET /floor', reply.fault);
    const fetched = fetchFloor();
    await reply.answered;

    await app.count(loom, 500, shifts.A);
    await eventually(() => expect(app.queue().waiting).toEqual([]));
    reply.release();
    await fetched;

    expect(shown).toEqual([0, 500]);
  });

  it('when its reply was lost, and its author signs out and in again', async () => {
    const { app, phone, loom, shifts, supervisor, storedCounts, fetchFloor } =
      await aFloor('14:05');
    phone.disturb('POST /production', loseReply);
    await app.count(loom, 500, shifts.A);
    await eventually(async () => expect(await storedCounts()).toHaveLength(1));
    await app.runtime.account.signOut();
    server.passMinutes(1);

    await app.runtime.account.signIn(await tokensOf(server, supervisor));
    await fetchFloor();

    expect(app.tileOf(loom)).toMatchObject({ isWaiting: true, endedRun: { picks: 500 } });
  });

  it('when it is the second for a shift that has ended', async () => {
    const { app, phone, loom, shifts } = await aFloor('14:05');
    phone.goOffline();

    await app.count(loom, 500, shifts.A);
    await app.count(loom, 300, shifts.A);

    expect(app.tileOf(loom).endedRun.picks).toBe(800);
  });
});

it('keeps a sent floor stop, ready to resume, if the network goes down with the power', async () => {
  const { app, phone, loom, reason } = await aFloor();
  phone.silenceSockets();
  phone.disturb('GET /floor', drop);

  await app.write({ kind: 'stopFloor', loomId: null, body: { reasonId: reason.id } });
  await app.settle();

  expect(app.tileOf(loom).status).toBe('stopped');
  expect(selectFloorStops(app.state())).toMatchObject([{ openLoomIds: [loom.id] }]);
});

it('shows what others did to a loom once its own writes are refused', async () => {
  const { app, phone, loom, reason, manager } = await aFloor();
  const mend = phone.disturb(`POST /looms/${loom.id}/stoppages`, drop);
  const body = { kind: 'stop', reasonId: reason.id };
  const targetId = await app.write({ kind: 'startStoppage', loomId: loom.id, body });
  await app.write({ kind: 'endStoppage', loomId: loom.id, targetId });
  await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

  mend();
  await pass(5 * SECOND);

  await eventually(() => expect(app.tileOf(loom).status).toBe('breakdown'));
});

describe('a write that was sent', () => {
  it('shows the tile of its reply, with no fetch', async () => {
    const { app, phone, loom, shifts, manager } = await aFloor();
    phone.silenceSockets();
    await ok(manager.count(loom, 300));
    const fetches = phone.callsTo('GET /floor');

    await app.count(loom, 500, shifts.A);

    await eventually(() =>
      expect(app.tileOf(loom)).toMatchObject({ picks: 800, isWaiting: false }),
    );
    expect(phone.callsTo('GET /floor')).toBe(fetches);
  });

  it('keeps a newer tile that arrived before its reply', async () => {
    const { app, phone, loom, shifts, manager } = await aFloor();
    const reply = slowReply();
    phone.disturb('POST /production', reply.fault);
    await app.count(loom, 500, shifts.A);
    await reply.answered;
    await ok(manager.startStoppage(loom));
    await eventually(() => expect(app.tileOf(loom).status).toBe('stopped'));

    reply.release();

    await eventually(() => expect(app.queue().waiting).toEqual([]));
    expect(app.tileOf(loom)).toMatchObject({ status: 'stopped', picks: 500 });
  });
});
