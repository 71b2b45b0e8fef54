import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

describe('efficiency', () => {
  it('rounds 27,018 of 36,000 up to 75.1 on the tile, the detail and the report', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 27_018));

    expect((await manager.floor()).looms[0].efficiencyPct).toBe(75.1);
    expect((await manager.detail(loom)).efficiencyPct).toBe(75.1);
    expect((await manager.report()).efficiencyPct).toBe(75.1);
  });

  it('sums picks and capacity for a group, and does not average percentages', async () => {
    const { manager, loom, addLoom } = await backend.aMill();
    const slow = await addLoom('L02', { ratedPicksPerMin: 100 });

    await ok(manager.count(loom, 27_000));
    await ok(manager.count(slow, 3000));

    expect((await manager.floor()).efficiencyPct).toBe(71.4);
  });

  it('leaves idle time out of capacity', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.start(loom, { at: at('06:00') }));
    await ok(manager.idle(loom, { at: at('06:20') }));
    await ok(manager.start(loom, { at: at('06:40') }));

    await ok(manager.count(loom, 18_000));

    expect(await manager.detail(loom)).toMatchObject({ efficiencyPct: 75, idleMinutes: 20 });
  });

  it('is capped at 100', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 40_000));

    expect((await manager.detail(loom)).efficiencyPct).toBe(100);
  });

  it('is null on a new loom, which has no capacity', async () => {
    const { manager, loom } = await backend.aMill();

    expect(await manager.detail(loom)).toMatchObject({ status: 'idle', efficiencyPct: null });
  });

  it('keeps yesterday as it was when the rate changes today', async () => {
    const { manager, loom, shifts } = await backend.aMill();
    await ok(manager.count(loom, 216_000));
    backend.setTime(at('09:00', '2027-01-12'));

    await ok(manager.patch(`/looms/${loom.id}`, { ratedPicksPerMin: 800 }));

    const yesterday = await manager.report({ from: TODAY, to: TODAY, shiftId: shifts.A.id });
    expect(yesterday.efficiencyPct).toBe(75);
  });

  it('applies a new rate from the moment of the change', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.start(loom));

    await ok(manager.patch(`/looms/${loom.id}`, { ratedPicksPerMin: 800 }));
    backend.setTime(at('08:00'));

    expect((await manager.detail(loom)).capacity).toBe(60 * 600 + 60 * 800);
  });

  it('counts a retired loom until it was retired', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 27_000));

    await ok(manager.patch(`/looms/${loom.id}`, { retired: true }));
    backend.setTime(at('12:00'));

    expect(await manager.report()).toMatchObject({ efficiencyPct: 75, idleMinutes: 0 });
    expect(await manager.floor()).toMatchObject({ efficiencyPct: 75, looms: [] });
  });
});

describe('downtime', () => {
  it('splits a stop at the handover, and counts it once', async () => {
    const { manager, loom, shifts } = await backend.aMill();
    backend.setTime(at('15:00'));

    await ok(manager.startStoppage(loom, { at: at('13:50'), endAt: at('14:20') }));

    expect(await manager.report({ shiftId: shifts.A.id })).toMatchObject({
      downtimeMinutes: 10,
      stoppageCount: 1,
    });
    expect(await manager.report({ shiftId: shifts.B.id })).toMatchObject({
      downtimeMinutes: 20,
      stoppageCount: 0,
    });
    expect(await manager.report()).toMatchObject({ downtimeMinutes: 30, stoppageCount: 1 });
  });

  it('keeps a stop that arrives after a later one', async () => {
    const { manager, loom } = await backend.aMill();
    backend.setTime(at('10:30'));
    await ok(manager.startStoppage(loom, { at: at('10:10') }));

    const late = await ok(manager.startStoppage(loom, { at: at('10:00') }));
    await ok(manager.endStoppage(late, { at: at('10:05') }));

    expect(await manager.stoppages(loom)).toMatchObject([
      { startAt: at('10:10'), endAt: null },
      { startAt: at('10:00'), endAt: at('10:05') },
    ]);
  });

  it('counts an open stoppage up to now', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.startStoppage(loom));

    backend.passMinutes(12);

    expect((await manager.detail(loom)).downtimeMinutes).toBe(12);
  });

  it('follows a write that reaches into a run that was already cached', async () => {
    const { manager, loom, shifts } = await backend.aMill();
    await ok(manager.start(loom));
    backend.setTime(at('16:00'));
    await manager.report();

    await ok(manager.startStoppage(loom, { at: at('09:00'), endAt: at('09:30') }));

    expect((await manager.report({ shiftId: shifts.A.id })).downtimeMinutes).toBe(30);
  });
});

describe('large totals', () => {
  const wholeDays = { shifts: [{ name: 'Day', start: '00:00', end: '00:00' }] };

  const weave = async ({ addGateway }, looms, picks, until) => {
    const gateway = await addGateway(looms);
    const readings = (counter) =>
      looms.map(({ code }) => ({ loom: code, status: 'running', counter }));
    await ok(gateway.send(readings(0)));
    backend.setTime(until);
    await ok(gateway.send(readings(picks)));
  };

  it('rounds metres last: 50 looms at 60 picks an inch weave 55,016.4 m in 5 days', async () => {
    backend.setTime(at('00:00'));
    const mill = await backend.aMill(wholeDays);
    const looms = await mill.addLooms(50, { ratedPicksPerMin: 380, picksPerMetre: 60 / 0.0254 });

    await weave(mill, looms, 380 * 0.95 * 5 * 1440, at('00:00', '2027-01-16'));

    const report = await mill.manager.report({ from: TODAY, to: '2027-01-15' });
    expect(report).toMatchObject({ metres: 55_016.4, efficiencyPct: 95 });
  });

  it('gives 2,225,664,000 picks, which is over 32 bits, as a number', async () => {
    backend.setTime(at('00:00'));
    const mill = await backend.aMill(wholeDays);

    await weave(mill, await mill.addLooms(28), 600 * 92 * 1440, at('00:00', '2027-04-13'));

    expect((await mill.manager.report({ from: TODAY, to: '2027-04-12' })).picks).toBe(
      2_225_664_000,
    );
  });
});
