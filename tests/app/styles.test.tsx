import { screen, waitFor } from '@testing-library/react-native';

import { fill, gone, openAs, shown, tap, tile } from './support/app';
import { aWorkingMill, serverForFile } from './support/server';

const server = serverForFile();
const { at, ok } = backend;

const withSatin = async () => {
  const mill = await aWorkingMill(server);
  const satin = await ok(mill.manager.post('/styles', { name: 'Satin', picksPerMetre: 4000 }));
  return { ...mill, satin };
};

const reportBecomes = ({ manager }, figures) =>
  waitFor(async () => expect(await manager.report()).toMatchObject(figures));

it('a manager adds a style with its density per inch', async () => {
  await openAs(server, (await server.aMill()).manager);

  await tap('Settings', 'Styles', 'Add a style');
  await fill({ Name: 'Poplin', 'Pick density': '72' });
  await tap('Save');

  expect(await shown('72 per inch · 0 looms')).toBeOnTheScreen();
});

it('a mill with no styles is not offered a change of style', async () => {
  await openAs(server, (await server.aMill()).supervisor);

  await tap('Actions');

  await shown('Assign looms');
  expect(screen.queryByText('Change style')).toBeNull();
});

describe('a change of style', () => {
  it('takes eight taps on twelve looms', async () => {
    const { supervisor, addLooms, satin } = await withSatin();
    await addLooms(14);
    await openAs(server, supervisor);

    await tap(
      'Actions',
      'Change style',
      'Style',
      'Satin',
      'Range',
      'M1, No style',
      'M12, No style',
      'Change 12 looms',
    );

    await waitFor(async () =>
      expect(
        (await supervisor.floor()).looms.filter(({ styleId }) => styleId === satin.id),
      ).toHaveLength(12),
    );
  });

  it('that is backdated mends the metres that were already counted', async () => {
    const mill = await withSatin();
    await ok(mill.manager.count(mill.loom, 32_000));
    await openAs(server, mill.supervisor);

    await tap(tile('L01'), 'Change style', 'Style', 'Satin', 'Earlier');
    await fill({ Time: '630' });
    await tap('Change 1 loom');

    await reportBecomes(mill, { metres: 8 + 4 });
  });

  it('that is backdated names a loom on which a later one still holds', async () => {
    const { manager, loom } = await withSatin();
    const voile = await ok(manager.post('/styles', { name: 'Voile', picksPerMetre: 3000 }));
    await ok(manager.write('/style-changes', { styleId: voile.id, loomIds: [loom.id] }));
    await openAs(server, manager);

    await tap(tile('L01'), 'Change style', 'Style', 'Satin', 'Earlier');
    await fill({ Time: '630' });
    await tap('Change 1 loom');

    expect(await shown('A later change of style still holds on L01')).toBeOnTheScreen();
  });

  it('shows on its tile with no connection', async () => {
    const { phone } = await openAs(server, (await withSatin()).supervisor);
    phone.goOffline();

    await tap('Actions', 'Change style', 'Style', 'Satin', 'L01, No style', 'Change 1 loom');
    await gone('Change 1 loom');

    expect(await shown('Satin')).toBeOnTheScreen();
  });

  it('can be voided', async () => {
    const mill = await withSatin();
    const { manager, loom, satin } = mill;
    await ok(
      manager.write('/style-changes', { styleId: satin.id, loomIds: [loom.id], at: at('06:00') }),
    );
    await ok(manager.count(loom, 32_000));
    await openAs(server, manager);

    await tap(tile('L01'), 'Counts and stoppages', 'Set-ups', /^Satin · /, 'Void');
    await fill({ 'Why is it wrong?': 'Wrong loom' });
    await tap('Void it');

    await reportBecomes(mill, { metres: 16 });
  });
});

describe('“Save and next” on a beam', () => {
  const walkOnFromL01 = async () => {
    const mill = await withSatin();
    const next = await mill.addLoom('L02');
    await openAs(server, mill.supervisor);
    await tap(tile('L01'), 'Load a beam', 'Earlier');
    await fill({ 'Warp lot': 'Lot 7', Time: '630' });
    await tap('Save and go to the next loom');
    await gone('Save and go to the next loom');
    return { ...mill, next };
  };

  it('saves nothing that was only carried over', async () => {
    await walkOnFromL01();

    expect(await shown('Save')).toBeDisabled();
  });

  it('carries its earlier time over', async () => {
    const { manager, next } = await walkOnFromL01();

    await fill({ 'Beam number': 'B-2' });
    await tap('Save');

    await waitFor(async () =>
      expect((await ok(manager.get(`/looms/${next.id}/beams`))).items).toMatchObject([
        { warpLot: 'Lot 7', loadedAt: at('06:30') },
      ]),
    );
  });
});

it('a supervisor takes up the density of a beam that an operator loaded', async () => {
  const mill = await withSatin();
  const { operator, loom, satin } = mill;
  await ok(operator.write(`/looms/${loom.id}/beams`, { styleId: satin.id, at: at('06:00') }));
  await ok(operator.count(loom, 32_000));
  await openAs(server, mill.supervisor);

  await tap('Actions', 'To check', 'L01 · Density differs', 'Use the style’s density from then');

  await reportBecomes(mill, { metres: 8 });
});

it('Reports compare warp lots by their stops', async () => {
  const { manager, loom, satin } = await withSatin();
  await ok(
    manager.write(`/looms/${loom.id}/beams`, {
      styleId: satin.id,
      warpLot: 'Lot 7',
      at: at('06:00'),
    }),
  );
  await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:15') }));
  await ok(manager.count(loom, 25_000));
  await openAs(server, manager);

  await tap('Reports', 'Compare', 'Warp lots');

  await shown('Lot 7');
  expect(await shown('4.0 stops per 100,000 picks')).toBeOnTheScreen();
});
