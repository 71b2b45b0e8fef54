import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { at, ok, refused, statusesOf } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { Stoppage } from '../../db/models/Stoppage';

const backend = backendForFile();

const ALREADY_STOPPED = { status: 409, body: { message: 'Loom already stopped' } };

const aStoppedLoom = async (more?) => {
  const mill = await backend.aMill();
  await mill.assign(mill.operator, [mill.loom]);
  const stoppage = await ok(mill.operator.startStoppage(mill.loom, { at: at('06:30'), ...more }));
  return { ...mill, stoppage };
};

describe('starting a stoppage', () => {
  it.each([
    ['stop', 'stopped'],
    ['breakdown', 'breakdown'],
  ])('of the kind %s turns the tile to %s', async (kind, status) => {
    const { supervisor, stoppage } = await aStoppedLoom({ kind });

    expect((await supervisor.floor()).looms).toMatchObject([
      { status, statusSince: at('06:30'), openStoppageId: stoppage.id },
    ]);
  });

  it('records its shift, operator, reason and note', async () => {
    const { stoppage, shifts, operator, reason } = await aStoppedLoom({ note: 'Left selvedge' });

    expect(stoppage).toMatchObject({
      shiftId: shifts.A.id,
      operatorId: operator.userId,
      reasonId: reason.id,
      note: 'Left selvedge',
      source: 'manual',
    });
  });

  it('is refused on a stopped loom', async () => {
    const { supervisor, loom } = await aStoppedLoom();

    expect(await supervisor.startStoppage(loom)).toMatchObject(ALREADY_STOPPED);
  });

  it('is refused on a loom that a phone with a fast clock has just stopped', async () => {
    const { supervisor, loom } = await aStoppedLoom({ at: at('07:01') });

    expect(await supervisor.startStoppage(loom)).toMatchObject(ALREADY_STOPPED);
  });

  it('succeeds for one of many who try at once', async () => {
    const { supervisor, loom } = await backend.aMill();

    const tries = Array.from({ length: 10 }, () => supervisor.startStoppage(loom));

    expect(await statusesOf(tries)).toEqual([201, ...Array(9).fill(409)]);
  });

  it('is refused by the database itself while another is open', async () => {
    const { stoppage } = await aStoppedLoom();
    const row = await Stoppage.findByPk(stoppage.id, { raw: true });

    await expect(Stoppage.create({ ...row, id: randomUUID() })).rejects.toMatchObject({
      parent: { constraint: 'stoppages_one_open' },
    });
  });

  it.each([
    ['06:59', { status: 201 }],
    ['07:00', refused(409, 'choice_retired')],
  ])('at %s takes a reason only if it was not yet retired', async (time, response) => {
    const { manager, loom, reason } = await backend.aMill();
    await ok(manager.patch(`/stop-reasons/${reason.id}`, { active: false }));

    expect(await manager.startStoppage(loom, { at: at(time) })).toMatchObject(response);
  });

  it.each([
    ['06:30', 'end_before_start'],
    ['08:00', 'time_ahead'],
  ])('from 06:30 to %s is refused as %s', async (end, code) => {
    const { manager, loom } = await backend.aMill();

    const response = await manager.startStoppage(loom, { at: at('06:30'), endAt: at(end) });

    expect(response).toMatchObject(refused(400, code));
  });
});

describe('ending a stoppage', () => {
  it('sets the loom running', async () => {
    const { operator, stoppage } = await aStoppedLoom();

    await ok(operator.endStoppage(stoppage));

    expect((await operator.floor()).looms).toMatchObject([
      { status: 'running', statusSince: at('07:00'), openStoppageId: null },
    ]);
  });

  it('must come later than its start', async () => {
    const { operator, stoppage } = await aStoppedLoom();

    const response = await operator.endStoppage(stoppage, { at: at('06:30') });

    expect(response).toMatchObject(refused(400, 'end_before_start'));
  });

  it('keeps the earliest of several ends', async () => {
    const { operator, loom, stoppage } = await aStoppedLoom();

    for (const time of ['06:50', '06:40', '06:55']) {
      await ok(operator.endStoppage(stoppage, { at: at(time) }));
    }

    expect(await operator.detail(loom)).toMatchObject({
      downtimeMinutes: 10,
      statusSince: at('06:40'),
    });
  });
});

describe('changing a reason', () => {
  const change = async (person, { manager, stoppage }) => {
    const { id: reasonId } = await ok(manager.post('/stop-reasons', { label: 'Weft break' }));
    return person.patch(`/stoppages/${stoppage.id}`, { reasonId });
  };

  it('is refused to an operator', async () => {
    const mill = await aStoppedLoom();

    expect(await change(mill.operator, mill)).toMatchObject(refused(403, 'reason_already_given'));
  });

  it('moves the downtime of a run that has ended', async () => {
    const mill = await aStoppedLoom({ endAt: at('06:45') });
    backend.setTime(at('16:00'));
    await mill.manager.report();

    await ok(change(mill.supervisor, mill));

    expect((await mill.manager.report()).reasons).toMatchObject([
      { label: 'Weft break', minutes: 15, count: 1 },
    ]);
  });
});

describe('voiding a stoppage', () => {
  const aVoidedBreakdown = async () => {
    const mill = await aStoppedLoom({ kind: 'breakdown', at: at('06:59:30') });
    await ok(mill.supervisor.write(`/stoppages/${mill.stoppage.id}/void`, { note: 'Wrong loom' }));
    return mill;
  };

  it('restarts the loom and takes back the downtime', async () => {
    const { supervisor, loom, stoppage } = await aStoppedLoom();
    await ok(supervisor.count(loom, 500));

    await ok(supervisor.void('stoppages', stoppage));

    expect(await supervisor.detail(loom)).toMatchObject({
      status: 'running',
      downtimeMinutes: 0,
      stoppageCount: 0,
    });
  });

  it('resolves its alert', async () => {
    const { supervisor } = await aVoidedBreakdown();

    expect(await supervisor.alerts('?state=resolved')).toMatchObject([{ type: 'breakdown' }]);
  });

  it('keeps it listed, with who, when and why', async () => {
    const { supervisor, loom } = await aVoidedBreakdown();

    expect(await supervisor.stoppages(loom)).toMatchObject([
      { voided: { by: { name: 'Test Supervisor' }, at: at('07:00'), note: 'Wrong loom' } },
    ]);
  });

  it('frees its time for a replacement', async () => {
    const { supervisor, loom } = await aVoidedBreakdown();

    await ok(supervisor.startStoppage(loom, { at: at('06:20'), endAt: at('06:40') }));

    expect((await supervisor.detail(loom)).downtimeMinutes).toBe(20);
  });
});
