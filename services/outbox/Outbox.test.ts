import { MINUTE } from '@weftwatch/domain/time';

import { memoryStorage } from '@/tests/app/support/memoryStores';
import { answerWith, drop } from '@/tests/app/support/network';

import { createHttp } from '../api/http';
import { Outbox } from './Outbox';
import { savedWrites } from './savedWrites';
import { sortQueue } from './sortQueue';

const AT = '2027-01-11T07:00:00.000Z';
const aWrite = (id, more?) => ({ id, at: AT, kind: 'count', loomId: 'L1', body: {}, ...more });
const aStop = (id, more?) => aWrite(id, { kind: 'startStoppage', ...more });
const anEnd = (id, targetId) => aWrite(id, { kind: 'endStoppage', targetId });
const failWith = (status) => answerWith(status, { code: 'a_code', message: 'A message' });
const idsOf = (writes) => writes.map(({ id }) => id);
const pass = (time) => jest.advanceTimersByTimeAsync(time);

/** Its server takes every write, except for what `faults` says of a write's id or of "health". */
const anOutbox = async (faults = {}, storage = memoryStorage()) => {
  const seen = { sent: [], tries: 0, waiting: [], stuck: [] };
  const httpAdapter = (request) => {
    const { id = 'health' } = JSON.parse(request.data ?? '{}');
    return (faults[id] ?? answerWith(200, { id }))(request);
  };
  const outbox = new Outbox({
    disk: savedWrites(storage),
    author: () => ({ userId: 'author' }),
    senderFor: () => createHttp({ apiUrl: '', httpAdapter }),
    isReached: () => true,
    onStall: () => {},
    onChange: (writes) => {
      const { waiting, stuck } = sortQueue(writes);
      Object.assign(seen, { waiting: idsOf(waiting), stuck: idsOf(stuck) });
    },
    onAttempt: ({ id }, { outcome }) => {
      seen.tries += 1;
      if (outcome === 'sent') seen.sent.push(id);
    },
    onPause: () => outbox.forgetSent(),
  });
  await outbox.open();

  const put = async (...writes) => {
    await Promise.all(writes.map((write) => outbox.put(write)));
    await pass(0);
  };
  return { outbox, seen, put, faults, storage };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a write that does not get through', () => {
  describe.each([
    ['a network error', drop],
    ...[401, 408, 429, 502, 503, 504].map((status) => [`a ${status}`, failWith(status)]),
    ['a proxy’s own 500', answerWith(500, '<h1>Error</h1>', 'text/html')],
    ['a captive portal’s page', answerWith(200, '<h1>Log in</h1>', 'text/html')],
    ['a captive portal’s 403', answerWith(403, '<h1>Log in</h1>', 'text/html')],
    ['a captive portal’s JSON', answerWith(200, { captive: true })],
  ])('that gets %s', (_name, fault) => {
    const afterTenMinutes = async () => {
      const outbox = await anOutbox({ a: fault });
      await outbox.put(aWrite('a'), aWrite('b'));
      await pass(10 * MINUTE);
      return outbox;
    };

    it('keeps its turn', async () => {
      const { seen } = await afterTenMinutes();

      expect(seen).toMatchObject({ sent: [], waiting: ['a', 'b'] });
    });

    it('is sent when that ends', async () => {
      const { seen, faults } = await afterTenMinutes();

      delete faults.a;
      await pass(MINUTE / 2);

      expect(seen).toMatchObject({ sent: ['a', 'b'], waiting: [] });
    });
  });

  it('is tried less and less often', async () => {
    const { seen, put } = await anOutbox({ a: drop });

    await put(aWrite('a'));
    await pass(MINUTE);

    expect(seen.tries).toBeGreaterThanOrEqual(6);
    expect(seen.tries).toBeLessThanOrEqual(8);
  });

  it('is set aside after five 500s from a healthy server', async () => {
    const { seen, put } = await anOutbox({ a: failWith(500) });

    await put(aWrite('a'), aWrite('b'));
    await pass(10 * MINUTE);

    expect(seen).toMatchObject({ stuck: ['a'], sent: ['b'], tries: 5 + 1 });
  });

  it('goes on waiting through 500s while the server is unwell', async () => {
    const { seen, put } = await anOutbox({ a: failWith(500), health: failWith(503) });

    await put(aWrite('a'));
    await pass(10 * MINUTE);

    expect(seen).toMatchObject({ waiting: ['a'], stuck: [] });
  });
});

describe('a refused write', () => {
  /** Queued without a connection. The first is refused once there is one. */
  const refuseFirstOf = async (...writes) => {
    const [{ id }] = writes;
    const queue = await anOutbox({ [id]: drop });
    await queue.put(...writes);
    queue.faults[id] = failWith(409);
    await pass(MINUTE);
    queue.faults[id] = undefined;
    return queue;
  };

  it('holds back the end of its stoppage, and nothing else', async () => {
    const { seen } = await refuseFirstOf(aStop('stop'), anEnd('end', 'stop'), aWrite('count'));

    expect(seen).toMatchObject({ stuck: ['stop', 'end'], sent: ['count'] });
  });

  it('holds back the next stop of the loom that it would have restarted', async () => {
    const elsewhere = aStop('elsewhere', { loomId: 'L2' });

    const { seen } = await refuseFirstOf(anEnd('end', 'stored'), aStop('next'), elsewhere);

    expect(seen).toMatchObject({ stuck: ['end', 'next'], sent: ['elsewhere'] });
  });

  it('does not hold back a stop that is made after the refusal', async () => {
    const { seen, put } = await refuseFirstOf(anEnd('end', 'stored'));

    await put(aStop('later'));

    expect(seen.sent).toEqual(['later']);
  });

  it('is sent again ahead of what it held back', async () => {
    const { seen, put } = await refuseFirstOf(aStop('stop'), anEnd('end', 'stop'));

    await put(aStop('stop'));

    expect(seen).toMatchObject({ sent: ['stop', 'end'], stuck: [] });
  });

  it('is still set aside after a restart', async () => {
    const { storage } = await refuseFirstOf(aStop('stop'), anEnd('end', 'stop'));

    const { seen } = await anOutbox({}, storage);

    expect(seen).toMatchObject({ stuck: ['stop', 'end'], waiting: [] });
  });

  it('is discarded with the writes that act on it', async () => {
    const { outbox, storage } = await refuseFirstOf(aStop('stop'), anEnd('end', 'stop'));

    await outbox.discard('stop');

    expect(await storage.getAllKeys()).toEqual([]);
  });
});

describe('the disk', () => {
  it('has a write before it is shown or sent', async () => {
    const { seen, put, storage } = await anOutbox();
    storage.isFull = true;

    await expect(put(aWrite('a'))).rejects.toThrow('full');

    expect(seen).toMatchObject({ waiting: [], tries: 0 });
  });

  it('cannot let a write overtake one that is slow to save', async () => {
    const { outbox, seen, storage } = await anOutbox();
    const slowSave = () => new Promise((resolve) => setTimeout(resolve, 500));
    jest.spyOn(storage, 'setItem').mockImplementationOnce(slowSave);

    await Promise.all([outbox.put(aWrite('a')), outbox.put(aWrite('b')), pass(MINUTE)]);

    expect(seen.sent).toEqual(['a', 'b']);
  });
});
