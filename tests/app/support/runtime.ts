import uuid from 'react-native-uuid';

import { selectLoom, selectQueue } from '@/services/floor/selectors';
import { Runtime } from '@/services/Runtime';

import { memoryStorage } from './memoryStores';
import { phoneOf } from './phone';

const realTimeout = setTimeout;
const running = new Set();

afterEach(() => {
  running.forEach((stop) => stop());
  running.clear();
  jest.useRealTimers();
});

/** The app's timers move only when a test moves them. The server's are outside Jest, and real. */
export const holdTimers = () =>
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });

/** Like `waitFor`, but it leaves held timers where they are. */
export const eventually = async (check) => {
  const deadline = Date.now() + 60_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => realTimeout(resolve, 20));
    }
  }
};

/** The app without its screens. */
export const startRuntime = async (phone) => {
  const storage = { ...phone.storage };
  const runtime = new Runtime({ ...phone, storage });
  const stop = runtime.watch();
  running.add(stop);
  await runtime.restore();

  const state = () => runtime.store.getState();
  const write = async (draft) => {
    const id = uuid.v4();
    await runtime.outbox.put({ body: {}, ...draft, id, at: runtime.clock.stamp() });
    return id;
  };

  return {
    phone,
    runtime,
    state,
    write,
    /** For today's run of that shift. */
    count: (loom, picks, shift) =>
      write({
        kind: 'count',
        loomId: loom.id,
        body: { picks, shiftId: shift.id, date: backend.TODAY },
      }),
    tileOf: (loom) => selectLoom(state(), loom.id),
    queue: () => selectQueue(state()),
    /** Waits until nothing is left to send, and the floor is the server's own. */
    settle: async () => {
      await eventually(() => expect(selectQueue(state()).waiting).toEqual([]));
      await runtime.memberRuntime.sync.fetch();
    },
    /** As a flat battery does: nothing more reaches the disk. */
    kill: () => {
      Object.assign(storage, memoryStorage());
      running.delete(stop);
      stop();
    },
  };
};

/** Starts as someone, and waits for the floor and the socket. */
export const runAs = async (server, person, overrides?) => {
  const app = await startRuntime(await phoneOf(server, person, overrides));
  // The socket's "ready" brings the second fetch.
  await eventually(() => expect(app.phone.callsTo('GET /floor')).toBeGreaterThan(1));
  await app.settle();
  return app;
};

/** Each total of picks that a loom's tile shows from now on, added to `shown`. */
export const watchPicks = (app, loom, shown = []) => {
  const note = () => {
    const tile = app.tileOf(loom);
    const picks = tile && tile.picks + (tile.endedRun?.picks ?? 0);
    if (picks !== undefined && picks !== shown.at(-1)) shown.push(picks);
  };
  note();
  app.runtime.store.subscribe(note);
  return shown;
};
