import { describe, expect, it } from 'vitest';

import { at, ok, refused, statusesOf, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TOMORROW = '2027-01-12';
const MORNING = { name: 'A', start: '06:00', end: '14:00' };
const aMorningMill = async () => {
  const mill = await backend.aMill({ shifts: [MORNING] });
  const edit = (change) => ok(mill.manager.patch(`/shifts/${mill.shifts.A.id}`, change));
  return { ...mill, edit };
};
const currentRun = async (person) => (await person.floor()).shift;

describe('a run', () => {
  it('holds the instant at which it starts', async () => {
    const { manager } = await backend.aMill();

    backend.setTime(at('14:00'));

    expect(await currentRun(manager)).toMatchObject({ name: 'B', date: TODAY });
  });

  it.each(['Asia/Kolkata', 'Asia/Calcutta'])('from 06:00 in %s starts at 00:30Z', async (zone) => {
    const { manager } = await backend.aMill({ timeZone: zone });

    expect((await currentRun(manager)).startAt).toBe(at('00:30'));
  });

  it('that crosses midnight takes a count at 01:30 under the date of its start', async () => {
    backend.setTime(at('21:00', '2027-05-24'));
    const { operator, loom, shifts, assign } = await backend.aMill();
    await assign(operator, [loom], { shiftId: shifts.C.id });

    backend.setTime(at('01:30', '2027-05-25'));

    expect(await ok(operator.count(loom, 500))).toMatchObject({ date: '2027-05-24' });
  });

  it('is not missed while no server is up, nor stored twice afterwards', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.start(loom));
    backend.setTime(at('06:00', '2027-01-14'));

    const reports = await Promise.all([1, 2, 3].map(() => manager.report({ from: TODAY })));

    expect(reports.map(({ capacity }) => capacity.total)).toEqual(Array(3).fill(3 * 1440 * 600));
  });
});

describe('a new shift', () => {
  it('that is under way runs from its start time', async () => {
    const { manager } = await aMorningMill();

    expect(await currentRun(manager)).toMatchObject({ startAt: at('06:00'), endAt: at('14:00') });
  });

  it('has no run before that one', async () => {
    const { manager } = await aMorningMill();

    expect(await ok(manager.get('/runs?date=2027-01-10'))).toEqual([]);
  });

  it('never runs from before the end of the previous run', async () => {
    const { manager, edit } = await aMorningMill();
    backend.setTime(at('15:00'));
    await edit({ retired: true });

    await ok(manager.post('/shifts', { name: 'Day', start: '08:00', end: '20:00' }));

    expect(await currentRun(manager)).toMatchObject({ name: 'Day', startAt: at('14:00') });
  });

  it('may not overlap another, even one that is added at the same moment', async () => {
    const { manager } = await backend.aMill({ shifts: [] });

    const statuses = await statusesOf([
      manager.post('/shifts', { name: 'Night', start: '22:00', end: '06:00' }),
      manager.post('/shifts', { name: 'Early', start: '05:00', end: '13:00' }),
    ]);

    expect(statuses).toEqual([201, 409]);
  });
});

describe('an edit to a shift', () => {
  const anEditDuringACountedRun = async () => {
    const { manager, loom, edit } = await aMorningMill();
    backend.setTime(at('10:00'));
    await ok(manager.count(loom, 100_000));
    await edit({ start: '07:00' });
    return { manager, loom };
  };

  it('leaves a run with counts as it is', async () => {
    const { manager, loom } = await anEditDuringACountedRun();

    expect((await manager.detail(loom)).capacity).toBe(240 * 600);
  });

  it('applies from the next run', async () => {
    const { manager } = await anEditDuringACountedRun();

    backend.setTime(at('10:00', TOMORROW));

    expect((await currentRun(manager)).startAt).toBe(at('07:00', TOMORROW));
  });

  it('applies at once to a run with no record in it', async () => {
    const { manager, edit } = await aMorningMill();

    await edit({ start: '06:30', end: '15:00' });

    expect(await currentRun(manager)).toMatchObject({ startAt: at('06:30'), endAt: at('15:00') });
  });

  it('that retires it lets a run with a stoppage finish', async () => {
    const { manager, loom, edit } = await aMorningMill();
    await ok(manager.startStoppage(loom));

    await edit({ retired: true });

    backend.setTime(at('12:00', TOMORROW));
    expect((await manager.report({ from: TODAY })).downtimeMinutes).toBe(7 * 60);
  });

  it('can leave out weekdays', async () => {
    const { manager, loom, edit } = await aMorningMill();
    await ok(manager.start(loom));

    await edit({ weekdays: [1, 3] });

    backend.setTime(at('15:00', '2027-01-17'));
    const { days } = await manager.report({ from: TODAY });
    expect(days.map(({ date }) => date)).toEqual([TODAY, '2027-01-13']);
  });

  it('may not make it overlap another', async () => {
    const { manager, shifts } = await backend.aMill();

    const response = await manager.patch(`/shifts/${shifts.A.id}`, { end: '14:01' });

    expect(response).toMatchObject(refused(409, 'shifts_overlap'));
  });
});

describe('time outside every run', () => {
  it('takes a stoppage, but has no downtime', async () => {
    const { manager, loom } = await aMorningMill();
    backend.setTime(at('15:00'));

    await ok(manager.startStoppage(loom));

    backend.setTime(at('06:10', TOMORROW));
    expect((await manager.report({ from: TODAY })).days).toMatchObject([
      { downtimeMinutes: 0, stoppageCount: 0 },
      { downtimeMinutes: 10, stoppageCount: 1 },
    ]);
  });

  it('takes no count', async () => {
    const { manager, loom } = await aMorningMill();

    backend.setTime(at('14:00'));

    expect(await manager.count(loom, 500)).toMatchObject(refused(409, 'no_shift_running'));
  });
});
