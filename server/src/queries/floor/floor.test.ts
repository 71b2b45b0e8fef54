import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const aCountedLoom = async () => {
  const mill = await backend.aMill();
  await ok(mill.manager.count(mill.loom, 27_000));
  return { ...mill, tile: async () => (await mill.manager.floor()).looms[0] };
};

describe('the tile of a manual loom', () => {
  it('keeps its speed between counts, while its efficiency sinks', async () => {
    const { tile } = await aCountedLoom();

    backend.setTime(at('07:30'));

    expect(await tile()).toMatchObject({ picksPerMin: 450, efficiencyPct: 50 });
  });

  it('has no speed unless the loom is running', async () => {
    const { manager, loom, tile } = await aCountedLoom();

    await ok(manager.startStoppage(loom));

    expect((await tile()).picksPerMin).toBe(0);
  });

  it('starts afresh at the bell, with the ended run beside it', async () => {
    const { tile } = await aCountedLoom();

    backend.setTime(at('14:59'));

    expect(await tile()).toMatchObject({ picks: 0, endedRun: { picks: 27_000 } });
  });

  it('drops the ended run after an hour', async () => {
    const { tile } = await aCountedLoom();

    backend.setTime(at('15:00'));

    expect((await tile()).endedRun).toBeNull();
  });

  it('comes with the reply to a write, at a higher revision', async () => {
    const { manager, loom, tile } = await aCountedLoom();
    const before = await tile();

    const { tiles } = await ok(manager.startStoppage(loom));

    expect(tiles).toEqual([await tile()]);
    expect(tiles[0].revision).toBeGreaterThan(before.revision);
  });
});

describe('loom detail', () => {
  it('has the timeline of the run so far', async () => {
    const { manager, loom } = await aCountedLoom();
    await ok(manager.startStoppage(loom, { kind: 'breakdown', at: at('06:20') }));

    await ok(manager.idle(loom, { at: at('06:40') }));

    expect((await manager.detail(loom)).timeline).toEqual([
      { status: 'running', startAt: at('06:00'), endAt: at('06:20') },
      { status: 'breakdown', startAt: at('06:20'), endAt: at('06:40') },
      { status: 'idle', startAt: at('06:40'), endAt: at('07:00') },
    ]);
  });

  it.each([
    ['2027-01-17', [{ minutes: 10, count: 1 }]],
    ['2027-01-18', []],
  ])('on %s has the top stop reasons of the last 7 days', async (date, topReasons) => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.startStoppage(loom, { at: at('06:20'), endAt: at('06:30') }));

    backend.setTime(at('07:00', date));

    expect((await manager.detail(loom)).topReasons).toMatchObject(topReasons);
  });
});

describe('the plan', () => {
  const planOf = (person) => ok(person.get('/floor/plan'));

  it('holds the run that just ended and those of the coming week', async () => {
    const { manager } = await backend.aMill();

    backend.setTime(at('14:30'));

    expect((await planOf(manager)).runs.map(({ name }) => name).join('')).toBe(
      'ABC'.repeat(7) + 'AB',
    );
  });

  it('leaves out a coming day off', async () => {
    const { manager } = await backend.aMill();
    await ok(manager.post('/days-off', { date: '2027-01-12', label: 'Holiday' }));

    const { runs } = await ok(manager.get('/floor/plan'));

    expect(uniq(runs.map(({ date }) => date)).slice(0, 2)).toEqual([TODAY, '2027-01-13']);
  });

  it('shows an operator only their own part of a run', async () => {
    const { operator, loom, assign, addMember } = await backend.aMill();
    await assign(operator, [loom]);

    await assign(await addMember('operator', 'Relief'), [loom], { from: at('10:00') });

    expect((await planOf(operator)).runs[0].crew).toMatchObject([
      { startAt: at('06:00'), endAt: at('10:00'), loomIds: [loom.id] },
    ]);
  });

  it('tells an operator when their next run with looms begins', async () => {
    const { operator, loom, shifts, assign } = await backend.aMill();

    await assign(operator, [loom], { date: '2027-01-15', shiftId: shifts.C.id });

    expect((await planOf(operator)).nextAssignedRun.startAt).toBe(at('22:00', '2027-01-15'));
  });
});
