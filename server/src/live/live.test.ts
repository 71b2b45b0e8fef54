import { on, once } from 'node:events';

import { HEARTBEAT_MS } from '@weftwatch/domain/contracts/live';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { ok, serverOn } from '../../test/backend';
import { backendForFile } from '../../test/backendForFile';
import { sql } from '../db/sql/query';
import { TIME_TO_AUTHENTICATE } from './admit';
import { sendTo } from './client';

const backend = backendForFile();

const holdTimers = (...toFake) => {
  vi.useFakeTimers({ toFake, shouldClearNativeTimers: true });
  onTestFinished(() => void vi.useRealTimers());
};

const aSocket = async (server = backend, options?) => {
  const socket = new WebSocket(`${server.url}/live`, options);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closeCode = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');

  const next = async (type) => {
    const message = JSON.parse((await messages.next()).value[0]);
    return message.type === type ? message : next(type);
  };
  return { socket, next, closeCode };
};

/** On a new server, which has heard none of the notices that setting up the test has sent. */
const socketOf = async (person, options?) => {
  const server = await serverOn(backend.services.db);
  const live = await aSocket(server, options);
  onTestFinished(() => {
    vi.useRealTimers();
    return server.stop();
  });
  live.socket.send(JSON.stringify({ type: 'auth', accessToken: person.tokens.accessToken }));
  await live.next('ready');
  return { ...live, server };
};

describe('a socket', () => {
  it('hears of a stop that was made on another server', async () => {
    const { manager, supervisor, loom } = await backend.aMill();
    const { next } = await socketOf(supervisor);

    const stoppage = await ok(manager.startStoppage(loom));

    expect((await next('looms')).looms).toMatchObject([
      { id: loom.id, status: 'stopped', openStoppageId: stoppage.id },
    ]);
  });

  it('hears nothing of another factory', async () => {
    const [own, other] = [await backend.aMill(), await backend.aMill()];
    const { next } = await socketOf(own.manager);

    await ok(other.manager.startStoppage(other.loom));
    await ok(own.manager.startStoppage(own.loom));

    expect((await next('looms')).looms).toMatchObject([{ id: own.loom.id }]);
  });

  it("of an operator hears only their own looms' alerts", async () => {
    const { manager, operator, loom, addLoom, assign } = await backend.aMill();
    await assign(operator, [loom]);
    const { next } = await socketOf(operator);

    await ok(manager.startStoppage(await addLoom('L02'), { kind: 'breakdown' }));
    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));

    expect((await next('alerts')).alerts).toMatchObject([{ loomId: loom.id }]);
  });

  it('gets the counts of several batches together', async () => {
    const { manager, addLooms, addGateway } = await backend.aMill();
    const gateway = await addGateway(await addLooms(2));
    const reading = (loom, counter) => ({ loom, status: 'running', counter });
    const { next, server } = await socketOf(manager);
    holdTimers('setTimeout', 'clearTimeout');
    await ok(gateway.send([reading('M1', 0), reading('M2', 0)]));
    // Once for the new status, and once for the first counts.
    await next('looms');
    await next('looms');

    backend.passMinutes(1);
    server.passMinutes(1);
    await ok(gateway.send([reading('M1', 500)]));
    await ok(gateway.send([reading('M2', 600)]));
    // Notices arrive in order, so this one shows that those of the batches have.
    await ok(manager.patch('/factory', { name: 'Renamed' }));
    await next('resync');
    vi.advanceTimersByTime(3000);

    expect((await next('looms')).looms).toMatchObject([{ picks: 500 }, { picks: 600 }]);
  });

  it('gets a heartbeat', async () => {
    const { manager } = await backend.aMill();
    holdTimers('setInterval', 'clearInterval');
    const { next } = await socketOf(manager);

    vi.advanceTimersByTime(HEARTBEAT_MS);

    expect(await next('heartbeat')).toEqual({ type: 'heartbeat' });
  });

  it('is told to fetch again, and hears on, after the LISTEN connection is cut', async () => {
    const { manager, loom } = await backend.aMill();
    const { next } = await socketOf(manager);

    await sql(
      backend.services,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'weftwatch-live'`,
    );
    await next('resync');
    await ok(manager.startStoppage(loom));

    expect((await next('looms')).looms).toMatchObject([{ status: 'stopped' }]);
  });
});

describe('a socket is closed with 4401', () => {
  it.each(['not json', '{"type":"auth","accessToken":"a.b.c"}'])('after %s', async (message) => {
    const { socket, closeCode } = await aSocket();

    socket.send(message);

    expect(await closeCode).toBe(4401);
  });

  it('if it never authenticates', async () => {
    holdTimers('setTimeout', 'clearTimeout');
    const { closeCode } = await aSocket();

    vi.advanceTimersByTime(TIME_TO_AUTHENTICATE);

    expect(await closeCode).toBe(4401);
  });

  it('when its token expires', async () => {
    holdTimers('setInterval', 'clearInterval');
    const { closeCode, server } = await socketOf((await backend.aMill()).manager);

    server.passMinutes(15);
    vi.advanceTimersByTime(1000);

    expect(await closeCode).toBe(4401);
  });

  it.each([{ active: false }, { role: 'operator' }])('when its member gets %j', async (change) => {
    const { manager, supervisor } = await backend.aMill();
    const { closeCode } = await socketOf(supervisor);

    await ok(manager.patch(`/members/${supervisor.userId}`, change));

    expect(await closeCode).toBe(4401);
  });
});

describe('a socket is cut off', () => {
  it('for a message over 4 KB', async () => {
    const { socket, closeCode } = await aSocket();

    socket.send('a'.repeat(4097));

    expect(await closeCode).toBe(1009);
  });

  it('for more than 100 messages', async () => {
    const { socket, closeCode } = await socketOf((await backend.aMill()).manager);

    for (let count = 0; count < 100; count += 1) socket.send('{}');

    expect(await closeCode).toBe(1008);
  });

  it('when it leaves pings unanswered', async () => {
    const { manager } = await backend.aMill();
    holdTimers('setInterval', 'clearInterval');
    const { closeCode } = await socketOf(manager, { autoPong: false });

    vi.advanceTimersByTime(90_000);

    expect(await closeCode).toBe(1006);
  });

  it('when 8 MB wait unread', () => {
    const socket = { bufferedAmount: 8 * 1024 * 1024 + 1, terminate: vi.fn() };

    sendTo([{ socket }], { type: 'heartbeat' });

    expect(socket.terminate).toHaveBeenCalled();
  });
});
