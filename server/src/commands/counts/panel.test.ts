import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const PANEL = { runMinutes: 420, stops: 20, picksPerMin: 550 };

const atTheBell = async () => {
  const { manager, loom, shifts } = await backend.aMill();
  await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:35') }));
  backend.setTime(at('14:05'));
  return {
    manager,
    loom,
    copy: (more?) =>
      manager.count(loom, undefined, { ...PANEL, shiftId: shifts.A.id, date: TODAY, ...more }),
    report: () => manager.report({ shiftId: shifts.A.id }),
  };
};

describe('a count from the loom’s panel', () => {
  it('gives the run time × the speed', async () => {
    const { copy, report } = await atTheBell();

    await ok(copy());

    expect((await report()).picks).toBe(420 * 550);
  });

  it('adds only what earlier counts left out', async () => {
    const { manager, loom, copy, report } = await atTheBell();
    await ok(manager.count(loom, 100_000, { at: at('10:00') }));

    await ok(copy());

    expect((await report()).picks).toBe(420 * 550);
  });

  it('makes the time and the stops that nobody logged "Unassigned"', async () => {
    const { copy, report } = await atTheBell();

    await ok(copy());

    expect((await report()).reasons).toMatchObject([
      { label: 'Unassigned', minutes: 35, count: 19 },
      { label: 'Warp break', minutes: 25, count: 1 },
    ]);
  });

  it('takes the place of an earlier one', async () => {
    const { copy, report } = await atTheBell();
    await ok(copy());

    await ok(copy({ runMinutes: 400, stops: 5 }));

    expect(await report()).toMatchObject({
      picks: 400 * 550,
      downtimeMinutes: 80,
      stoppageCount: 5,
    });
  });

  it('keeps an amount that is given with it', async () => {
    const { copy, report } = await atTheBell();

    await ok(copy({ picks: 200_000 }));

    expect(await report()).toMatchObject({ picks: 200_000, downtimeMinutes: 60 });
  });

  it('is refused a run time that is longer than the run', async () => {
    const { copy } = await atTheBell();

    expect(await copy({ runMinutes: 481 })).toMatchObject(refused(400, 'run_time_too_long'));
  });

  it('is refused in the middle of a run', async () => {
    const { manager, loom } = await backend.aMill();

    expect(await manager.count(loom, undefined, { ...PANEL, runMinutes: 50 })).toMatchObject(
      refused(409, 'panel_too_early'),
    );
  });
});

describe('the speed that the next panel count is offered', () => {
  const speedOf = async (manager, loom) => (await manager.detail(loom)).byHand.panelSpeed;

  it('is not that of a voided count', async () => {
    const { manager, loom, copy } = await atTheBell();
    await ok(copy());
    const mistyped = await ok(copy({ picksPerMin: 55 }));

    await ok(manager.void('production', mistyped));

    expect(await speedOf(manager, loom)).toBe(550);
  });

  it('is that of the latest run, whichever was counted last', async () => {
    const { manager, loom, copy } = await atTheBell();
    backend.setTime(at('21:55'));
    await ok(manager.count(loom, undefined, { ...PANEL, picksPerMin: 580 }));

    await ok(copy());

    expect(await speedOf(manager, loom)).toBe(580);
  });
});
