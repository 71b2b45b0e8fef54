import { memoryStorage } from '@/tests/app/support/memoryStores';

import { savedWrites } from './savedWrites';
import { sortQueue } from './sortQueue';
// What the first release leaves on a phone. Never edit it: every later release must open it.
import version1 from './version1.fixture.json';
import { requestFor } from './writes';

const AUTHOR = '7d0c6a52-3f1e-4b8a-9c47-1e5b2a9d6f30';
const LOOM = 'b3f1c9e4-6a2d-4e7b-8d15-0c9a7f4e2b61';
const idOf = (position) => `00000000-0000-4000-8000-${String(position).padStart(12, '0')}`;

const open = async (more = {}) => {
  const storage = memoryStorage();
  await storage.multiSet(Object.entries({ ...version1, ...more }));
  return sortQueue(await savedWrites(storage).read());
};

describe('an outbox saved as version 1', () => {
  it('sends each kind of write to its route', async () => {
    const { waiting } = await open();

    expect(waiting.map(requestFor).map(({ method, url }) => `${method} ${url}`)).toEqual([
      `POST /looms/${LOOM}/status`,
      `POST /looms/${LOOM}/stoppages`,
      `PATCH /stoppages/${idOf(2)}`,
      `POST /stoppages/${idOf(2)}/end`,
      `POST /stoppages/${idOf(2)}/void`,
      'POST /production',
      `POST /production/${idOf(6)}/void`,
      'POST /quality-issues',
      `POST /looms/${LOOM}/beams`,
      'POST /floor-stops',
      `POST /floor-stops/${idOf(10)}/end`,
    ]);
  });

  it('sends a count with its own id, time and amount', async () => {
    const { waiting } = await open();

    expect(requestFor(waiting[5]).data).toMatchObject({
      id: idOf(6),
      at: '2027-01-11T07:06:00.000Z',
      loomId: LOOM,
      date: '2027-01-11',
      picks: 500,
    });
  });

  it('keeps a refused write aside, with its reason', async () => {
    const { stuck } = await open();

    expect(stuck).toMatchObject([{ body: { metres: 12.5 }, refusal: { code: 'loom_retired' } }]);
  });

  it('knows whose each write is', async () => {
    const { waiting } = await open();

    expect(waiting[0].author).toEqual({ userId: AUTHOR });
  });

  it('passes over what a newer release saved', async () => {
    const newer = { [`outbox/${AUTHOR}/new`]: JSON.stringify({ version: 99, write: {} }) };

    expect(await open(newer)).toEqual(await open());
  });
});
