import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const aMillWithSatin = async (mill?) => {
  mill ??= await backend.aMill();
  const { manager, supervisor, loom } = mill;
  const satin = await ok(
    manager.post('/styles', { name: 'Satin 75D', picksPerMetre: 3000, ratedPicksPerMin: 500 }),
  );
  return {
    ...mill,
    satin,
    change: (more?) =>
      supervisor.write('/style-changes', { styleId: satin.id, loomIds: [loom.id], ...more }),
    load: (person, beam, onLoom = loom) => ok(person.write(`/looms/${onLoom.id}/beams`, beam)),
  };
};

describe('a style', () => {
  it('is unique whatever its case and spacing', async () => {
    const { manager } = await aMillWithSatin();

    expect(await manager.post('/styles', { name: 'SATIN 75 d', picksPerMetre: 1 })).toMatchObject(
      refused(409, 'duplicate_name'),
    );
  });

  it('changes no figure when it is edited', async () => {
    const { manager, loom, satin, change } = await aMillWithSatin();
    await ok(change({ at: at('06:00') }));
    await ok(manager.count(loom, 30_000));
    await ok(manager.patch(`/styles/${satin.id}`, { picksPerMetre: 1000 }));

    expect((await manager.report()).metres).toBe(10);
  });

  it('cannot be chosen once it is retired', async () => {
    const { manager, satin, change } = await aMillWithSatin();
    await ok(manager.patch(`/styles/${satin.id}`, { active: false }));

    expect(await change()).toMatchObject(refused(409, 'choice_retired'));
  });
});

describe('a backdated style change', () => {
  it('mends the metres of a gateway’s picks, on the tile too', async () => {
    const { send, change, manager } = await aMillWithSatin(await aGatewayLoom(backend));
    await send(reading('06:00', 0), reading('06:30', 6000), reading('07:00', 24_000));
    await ok(change({ at: at('06:30') }));

    expect((await manager.floor()).looms).toMatchObject([{ metres: 3 + 6 }]);
  });

  it('keeps the metres of a count that was entered in metres', async () => {
    const { manager, loom, change } = await aMillWithSatin();
    await ok(manager.count(loom, undefined, { metres: 9 }));
    await ok(change({ at: at('06:00') }));

    expect(await manager.report()).toMatchObject({ metres: 9, picks: 27_000 });
  });

  it('leaves a later edit of the speed standing', async () => {
    const { manager, loom, change } = await aMillWithSatin();
    await ok(manager.patch(`/looms/${loom.id}`, { ratedPicksPerMin: 650 }));
    await ok(change({ at: at('06:00') }));

    expect(await manager.detail(loom)).toMatchObject({
      ratedPicksPerMin: 650,
      picksPerMetre: 3000,
    });
  });

  it('can be voided on one of its looms', async () => {
    const { manager, loom, addLoom, change } = await aMillWithSatin();
    const { id } = await ok(change({ loomIds: [loom.id, (await addLoom('L02')).id] }));
    await ok(manager.write(`/style-changes/${id}/void`, { loomId: loom.id, note: 'Not this one' }));

    expect((await manager.floor()).looms).toMatchObject([
      { picksPerMetre: 2000, styleId: null },
      { picksPerMetre: 3000 },
    ]);
  });
});

describe('a beam', () => {
  const loadedByOperator = async () => {
    const mill = await aMillWithSatin();
    await mill.assign(mill.operator, [mill.loom]);
    return { ...mill, beam: await mill.load(mill.operator, { styleId: mill.satin.id }) };
  };

  it('brings its style’s density and speed when a supervisor loads it', async () => {
    const { supervisor, satin, load } = await aMillWithSatin();

    expect((await load(supervisor, { styleId: satin.id })).tiles).toMatchObject([
      { picksPerMetre: 3000, ratedPicksPerMin: 500 },
    ]);
  });

  it('brings only the style when it names that as text', async () => {
    const { manager, satin, load } = await aMillWithSatin();

    expect((await load(manager, { style: 'satin  75d' })).tiles).toMatchObject([
      { styleId: satin.id, picksPerMetre: 2000 },
    ]);
  });

  it('adds a style that it names, with its loom’s density', async () => {
    const { manager, load } = await aMillWithSatin();
    await load(manager, { style: 'Voile' });

    expect((await ok(manager.get('/styles'))).at(-1)).toMatchObject({
      name: 'Voile',
      picksPerMetre: 2000,
    });
  });

  it('goes to To check when an operator loads a style of another density', async () => {
    const { manager } = await loadedByOperator();

    expect(await manager.checks()).toMatchObject([
      { kind: 'density', beam: { styleDensity: 3000, loomDensity: 2000 } },
    ]);
  });

  it.each([
    ['another rate', '4', [{ kind: 'style' }]],
    ['the same rate', '1.85', []],
  ])(
    'of the loom’s density and %s is checked only if it changes the pay',
    async (_, amount, checks) => {
      const { manager, operator, loom, assign, load } = await aMillWithSatin();
      await assign(operator, [loom]);
      const dobby = await ok(manager.post('/styles', { name: 'Dobby', picksPerMetre: 2000 }));
      const rate = { per: 'metre', from: TODAY };
      await ok(manager.post('/piece-rates', { ...rate, styleId: null, amount: '1.85' }));
      await ok(manager.post('/piece-rates', { ...rate, styleId: dobby.id, amount }));

      await load(operator, { styleId: dobby.id });

      expect(await manager.checks()).toMatchObject(checks);
    },
  );

  it('leaves To check once the density is changed from its time', async () => {
    const { manager, change, beam } = await loadedByOperator();
    backend.passMinutes(30);
    await ok(change({ at: beam.loadedAt }));

    expect(await manager.checks()).toEqual([]);
  });

  it('leaves To check once the loom’s density is said to be right', async () => {
    const { manager, loom, beam } = await loadedByOperator();
    await ok(
      manager.post('/checks/confirm', { kind: 'density', loomId: loom.id, beamId: beam.id }),
    );

    expect(await manager.checks()).toEqual([]);
  });
});

describe.each([
  ['under way', '07:00'],
  ['that has ended', '15:00'],
])('in a run %s', (_when, time) => {
  /** L01 weaves Satin from lot 7 and stops twice. L02, in the North hall, has no style. */
  const twoLooms = async () => {
    const mill = await aMillWithSatin(
      await backend.aMill({ shifts: [{ name: 'A', start: '06:00', end: '14:00' }] }),
    );
    const { manager, loom, satin, load } = mill;
    const north = await mill.addLoom('L02', { hall: 'North' });
    await load(manager, { styleId: satin.id, warpLot: 'Lot 7', at: at('06:00') });
    await load(manager, { warpLot: 'Lot 8', at: at('06:00') }, north);
    for (const minute of [1, 2])
      await ok(
        manager.startStoppage(loom, { at: at(`06:${minute}0`), endAt: at(`06:${minute}2`) }),
      );
    await ok(manager.count(loom, 25_000));
    await ok(manager.count(north, 30_000));
    backend.setTime(at(time));
    return mill;
  };

  it('a bad warp lot comes first', async () => {
    const { warpLots } = await (await twoLooms()).manager.report({}, '/reports/styles');

    expect(warpLots).toMatchObject([
      { name: 'Lot 7', looms: 1, reasons: [{ label: 'Warp break', per100kPicks: 8 }] },
      { name: 'Lot 8', stopsPer100kPicks: 0 },
    ]);
  });

  it('the ranking is filtered by style', async () => {
    const { manager, satin } = await twoLooms();

    expect((await manager.report({ styleId: satin.id }, '/reports/looms')).looms).toMatchObject([
      { code: 'L01', styles: ['Satin 75D'] },
    ]);
  });

  it('the report is filtered by hall, however that is typed', async () => {
    expect(await (await twoLooms()).manager.report({ hall: ' north' })).toMatchObject({
      picks: 30_000,
      stoppageCount: 0,
    });
  });

  it('the export is filtered by hall', async () => {
    expect(
      (await (await twoLooms()).manager.report({ hall: 'North' }, '/reports/export.csv')).match(
        /L0\d/g,
      ),
    ).toEqual(['L02']);
  });
});
