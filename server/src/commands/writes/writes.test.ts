import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const DAY = 24 * 60;
const NOT_THEIRS = refused(403, 'not_your_loom');

const anAssignedLoom = async () => {
  const mill = await backend.aMill();
  await mill.assign(mill.operator, [mill.loom]);
  return { ...mill, runA: { shiftId: mill.shifts.A.id, date: TODAY } };
};

describe('a write that is sent again', () => {
  it('gets the first success, not "Loom already stopped"', async () => {
    const { manager, loom } = await backend.aMill();
    const id = randomUUID();
    const first = await manager.startStoppage(loom, { id });

    backend.passMinutes(1);

    expect(await manager.startStoppage(loom, { id })).toEqual(first);
    expect(await manager.stoppages(loom)).toMatchObject([{ id }]);
  });

  it('counts once when its copies arrive together', async () => {
    const { manager, loom } = await backend.aMill();
    const id = randomUUID();

    const copies = Array.from({ length: 20 }, () => ok(manager.count(loom, 500, { id })));

    expect(await Promise.all(copies)).toEqual(Array(20).fill(await copies[0]));
    expect((await manager.report()).picks).toBe(500);
  });

  it('does not undo what has happened since', async () => {
    const { manager, loom } = await backend.aMill();
    const { id } = await ok(manager.idle(loom));
    backend.passMinutes(1);
    await ok(manager.start(loom));

    await ok(manager.idle(loom, { id }));

    expect((await manager.detail(loom)).status).toBe('running');
  });

  it('gets its first result even when it has grown too old', async () => {
    const { operator, loom } = await anAssignedLoom();
    const write = { id: randomUUID(), at: at('07:00') };
    const first = await operator.count(loom, 500, write);

    backend.passMinutes(8 * DAY);

    expect(await operator.count(loom, 500, write)).toEqual(first);
  });

  it('is judged afresh if it was refused', async () => {
    const { operator, loom, assign } = await backend.aMill();
    const id = randomUUID();
    await operator.count(loom, 500, { id });

    await assign(operator, [loom]);

    expect((await operator.count(loom, 500, { id })).status).toBe(201);
  });

  it('does not show its result to another factory', async () => {
    const [own, other] = [await backend.aMill(), await backend.aMill()];
    const { id } = await ok(own.manager.count(own.loom, 500));

    const response = await other.manager.count(other.loom, 500, { id });

    expect(response).toMatchObject(refused(409, 'id_in_use'));
  });
});

describe('the time of a write', () => {
  it.each([
    ['07:02:00', 201],
    ['07:02:01', 400],
  ])('at %s, sent at 07:00, gets %i', async (time, status) => {
    const { manager, loom } = await backend.aMill();

    expect((await manager.count(loom, 500, { at: at(time) })).status).toBe(status);
  });

  describe.each([
    ['operator', 7],
    ['supervisor', 92],
  ])('from the %s', (role, days) => {
    const sendLate = async (time) => {
      const mill = await anAssignedLoom();
      backend.passMinutes(days * DAY);
      return mill[role].count(mill.loom, 500, { at: at(time) });
    };

    it(`may be ${days} days old`, async () => {
      expect((await sendLate('07:00')).status).toBe(201);
    });

    it('may be no older', async () => {
      expect(await sendLate('06:59')).toMatchObject(refused(400, 'time_too_old'));
    });
  });

  it('puts a count from 13:55 that is sent at 14:10 in the ended shift, marked late', async () => {
    const { operator, loom, runA } = await anAssignedLoom();
    backend.setTime(at('14:10'));

    const entry = await ok(operator.count(loom, 500, { at: at('13:55') }));

    expect(entry).toMatchObject({ ...runA, at: at('13:55'), receivedAt: at('14:10'), late: true });
  });
});

describe('an operator', () => {
  it('can make no write to a loom that is not theirs', async () => {
    const { manager, operator, addLoom } = await anAssignedLoom();
    const loom = await addLoom('L02');
    const stoppage = await ok(manager.startStoppage(loom, { at: at('06:30') }));
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));

    const responses = await Promise.all([
      operator.count(loom, 500),
      operator.startStoppage(loom),
      operator.endStoppage(stoppage),
      operator.patch(`/stoppages/${stoppage.id}`, { note: 'Mine now' }),
      operator.idle(loom),
      operator.write(`/looms/${loom.id}/beams`),
      operator.write('/quality-issues', { loomId: loom.id, defectTypeId, metres: 1 }),
    ]);

    expect(responses).toMatchObject(Array(7).fill(NOT_THEIRS));
  });

  it('cannot stop their loom once the shift is over', async () => {
    const { operator, loom } = await anAssignedLoom();

    backend.setTime(at('14:00'));

    expect(await operator.startStoppage(loom)).toMatchObject(NOT_THEIRS);
  });

  it('can send a stop and its end from their shift on the next day', async () => {
    const { manager, operator, loom } = await anAssignedLoom();
    backend.passMinutes(DAY);

    const stoppage = await ok(operator.startStoppage(loom, { at: at('09:00') }));
    await ok(operator.endStoppage(stoppage, { at: at('09:20') }));

    expect((await manager.report({ from: TODAY })).downtimeMinutes).toBe(20);
  });

  it.each([
    ['14:59', 201],
    ['15:00', 403],
  ])('who names their ended run at %s gets %i', async (time, status) => {
    const { operator, loom, runA } = await anAssignedLoom();

    backend.setTime(at(time));

    expect((await operator.count(loom, 500, runA)).status).toBe(status);
  });
});
