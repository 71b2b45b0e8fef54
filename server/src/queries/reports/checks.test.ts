import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

/** L01 runs through the only shift. `during` happens at 13:30, and the mill is then seen at 16:00. */
const afterTheShift = async (during?) => {
  const mill = await backend.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] });
  const { manager, loom, shifts } = mill;
  const run = { shiftId: shifts.A.id, date: TODAY };
  await ok(manager.start(loom));
  backend.setTime(at('13:30'));
  await during?.(mill);
  backend.setTime(at('16:00'));
  return {
    ...mill,
    run,
    edit: (change) => ok(manager.patch(`/looms/${loom.id}`, change)),
    count: (picks, more?) => ok(manager.count(loom, picks, { ...run, ...more })),
    kinds: async () => (await manager.checks()).map(({ kind }) => kind),
  };
};

describe('a missing count', () => {
  const laterChanges = [
    ['as it is', () => {}],
    ['since retired', ({ edit }) => edit({ retired: true })],
    ['since put on a dial', ({ edit }) => edit({ counterMultiplier: 100 })],
    ['since linked to a gateway', ({ addGateway, loom }) => addGateway([loom])],
  ];

  it.each(laterChanges)('is listed on a loom %s', async (_name, change) => {
    const mill = await afterTheShift();

    await change(mill);

    expect(await mill.manager.checks()).toMatchObject([
      { kind: 'missing_count', loomId: mill.loom.id, run: mill.run },
    ]);
  });

  it.each(laterChanges)('can be entered on a loom %s', async (_name, change) => {
    const mill = await afterTheShift();
    await change(mill);

    await mill.count(250_000);

    expect(await mill.kinds()).toEqual([]);
  });

  it('can be entered as 0', async () => {
    const { count, kinds } = await afterTheShift();

    await count(0);

    expect(await kinds()).toEqual([]);
  });

  it('can be entered in picks where a dial’s first reading came at the bell', async () => {
    const { count, kinds } = await afterTheShift(({ manager, loom }) =>
      ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 100 })),
    );
    await count(undefined, { reading: 4000 });

    await count(250_000);

    expect(await kinds()).toEqual([]);
  });

  it('alone never makes a loom a bottleneck', async () => {
    const { manager } = await afterTheShift();

    expect((await manager.report({}, '/reports/looms')).looms).toMatchObject([
      { bottleneck: false, missingCounts: 1 },
    ]);
  });
});

describe('To check lists', () => {
  it.each([
    ['12:59', ['early_count']],
    ['13:00', []],
  ])('a run whose last count came at %s as %j', async (time, expected) => {
    const { count, kinds } = await afterTheShift();

    await count(200_000, { at: at(time) });

    expect(await kinds()).toEqual(expected);
  });

  it.each([
    [302_401, ['over_capacity']],
    [302_400, []],
  ])('a run of %d picks, out of 288,000, as %j', async (picks, expected) => {
    const { count, kinds } = await afterTheShift();

    await count(picks);

    expect(await kinds()).toEqual(expected);
  });

  it('picks on a loom that stood throughout', async () => {
    const { manager, loom, count, kinds } = await afterTheShift();
    await ok(manager.startStoppage(loom, { at: at('06:00') }));

    await count(250_000);

    expect(await kinds()).toEqual(['picks_while_stopped']);
  });

  it('a count that is too high while its run is still under way', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 270_000));

    expect(await manager.checks()).toMatchObject([{ kind: 'over_capacity' }]);
  });

  it('every row once, a page at a time', async () => {
    const { manager } = await afterTheShift(async (mill) => {
      for (const loom of await mill.addLooms(55)) await ok(mill.manager.start(loom));
    });

    const first = await ok(manager.get('/checks'));
    const second = await ok(manager.get(`/checks?cursor=${first.nextCursor}`));

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(56);
    expect(second.nextCursor).toBeNull();
  });
});

describe('"It is right"', () => {
  const aConfirmedRun = async () => {
    const mill = await afterTheShift();
    await mill.count(310_000);
    await ok(
      mill.manager.post('/checks/confirm', {
        kind: 'over_capacity',
        loomId: mill.loom.id,
        picks: 310_000,
        ...mill.run,
      }),
    );
    return mill;
  };

  it('takes the row off the list', async () => {
    const { kinds } = await aConfirmedRun();

    expect(await kinds()).toEqual([]);
  });

  it('no longer holds once the run’s picks change', async () => {
    const { count, kinds } = await aConfirmedRun();

    await count(310_000);

    expect(await kinds()).toEqual(['over_capacity']);
  });
});
