import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TOMORROW = '2027-01-12';
const DAY_AFTER = '2027-01-13';

/** One shift a day, and today's count is 90% of it. */
const aCountedMill = async () => {
  const mill = await backend.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] });
  const entry = await ok(mill.manager.count(mill.loom, 259_200));
  const markOff = (date) => mill.manager.post('/days-off', { date, label: 'Uttarayan' });
  return { ...mill, entry, markOff };
};

describe('a day off', () => {
  it('has no run', async () => {
    const { manager, markOff } = await aCountedMill();
    await ok(markOff(TOMORROW));

    backend.setTime(at('09:00', TOMORROW));

    expect((await manager.floor()).shift).toBeNull();
  });

  it('raises no alert for a stoppage', async () => {
    const { manager, loom, markOff } = await aCountedMill();
    await ok(markOff(TOMORROW));
    backend.setTime(at('09:00', TOMORROW));
    await ok(manager.startStoppage(loom, { at: at('08:00', TOMORROW) }));

    await backend.runRules();

    expect(await manager.alerts()).toEqual([]);
  });

  it('that is marked afterwards leaves the figures', async () => {
    const { manager, markOff } = await aCountedMill();
    backend.setTime(at('15:00', TOMORROW));
    const before = await manager.report({ from: TODAY });

    await ok(markOff(TOMORROW));

    expect(before.efficiencyPct).toBe(45);
    expect((await manager.report({ from: TODAY })).efficiencyPct).toBe(90);
  });

  it('can be undone after it has passed', async () => {
    const { manager, markOff } = await aCountedMill();
    const dayOff = await ok(markOff(TOMORROW));
    backend.setTime(at('15:00', TOMORROW));

    await ok(manager.call('DELETE', `/days-off/${dayOff.id}`));

    expect((await manager.report({ from: TODAY })).efficiencyPct).toBe(45);
  });

  it('passes the count of a stoppage on to the next working run', async () => {
    const { manager, loom, markOff } = await aCountedMill();
    backend.setTime(at('15:00', DAY_AFTER));
    await ok(manager.startStoppage(loom, { at: at('13:00', TOMORROW) }));
    await manager.report({ from: TODAY });

    await ok(markOff(TOMORROW));

    expect(await manager.report({ from: TODAY })).toMatchObject({
      downtimeMinutes: 480,
      stoppageCount: 1,
    });
  });

  it('is refused where something was counted', async () => {
    const { markOff } = await aCountedMill();

    expect(await markOff(TODAY)).toMatchObject(refused(409, 'day_has_counts'));
  });

  it('is allowed once that count is voided', async () => {
    const { manager, entry, markOff } = await aCountedMill();

    await ok(manager.write(`/production/${entry.id}/void`, { note: 'Wrong day' }));

    expect((await markOff(TODAY)).status).toBe(201);
  });
});
