import { describe, expect, it } from 'vitest';

import { at, ok } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const MORNINGS = { shifts: [{ name: 'A', start: '06:00', end: '14:00' }] };
const load = (person, loom, lengthMetres, time = '06:00') =>
  ok(person.write(`/looms/${loom.id}/beams`, { style: 'Poplin', lengthMetres, at: at(time) }));

/** It weaves 15 metres an hour. */
const aWeavingLoom = async (lengthMetres) => {
  const mill = await backend.aMill(MORNINGS);
  await load(mill.manager, mill.loom, lengthMetres);
  await ok(mill.manager.count(mill.loom, 30_000));
  return { ...mill, beam: async () => (await mill.manager.detail(mill.loom)).beam };
};

describe('a beam', () => {
  it('runs out at the pace of its loom, over the coming runs', async () => {
    const { beam } = await aWeavingLoom(150);

    expect(await beam()).toMatchObject({ metresLeft: 135, runOutAt: at('08:00', '2027-01-12') });
  });

  it('keeps its run-out while its loom waits for the next count', async () => {
    const { beam } = await aWeavingLoom(150);

    backend.passMinutes(120);

    expect((await beam()).runOutAt).toBe(at('08:00', '2027-01-12'));
  });

  it('runs out later by the time that its loom has been idle', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);
    await ok(manager.idle(loom));
    backend.passMinutes(50);
    await ok(manager.start(loom));

    expect((await beam()).runOutAt).toBe(at('08:50', '2027-01-12'));
  });

  it('does not fall due while its loom is broken down', async () => {
    const { manager, loom, beam } = await aWeavingLoom(45);
    await ok(manager.startStoppage(loom, { kind: 'breakdown' }));
    backend.setTime(at('11:00'));

    expect((await beam()).runOutAt).toBe(at('13:00'));
  });

  it('keeps its run-out at the bell', async () => {
    const { beam } = await aWeavingLoom(150);
    backend.setTime(at('14:05'));

    expect((await beam()).runOutAt).toBe(at('08:00', '2027-01-12'));
  });

  it('is back on its loom when the next one is voided', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);
    await ok(manager.void('beams', await load(manager, loom, 900, '06:30')));

    expect((await beam()).metresLeft).toBe(135);
  });

  it('keeps its time when it is corrected', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);
    await ok(
      manager.write(`/looms/${loom.id}/beams`, { replaces: (await beam()).id, lengthMetres: 1500 }),
    );

    expect(await beam()).toMatchObject({ loadedAt: at('06:00'), metresLeft: 1485 });
  });

  it('is listed with its metres and stops after it has come off', async () => {
    const { manager, loom } = await aWeavingLoom(150);
    await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:40') }));
    await load(manager, loom, 900, '06:40');
    backend.setTime(at('15:00'));

    expect((await ok(manager.get(`/looms/${loom.id}/beams`))).items).toMatchObject([
      { metres: 10, stoppageCount: 0, removedAt: null },
      { metres: 5, stoppageCount: 1, removedAt: at('06:40') },
    ]);
  });

  it('has no run-out while its loom is idle', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);

    await ok(manager.idle(loom));

    expect((await beam()).runOutAt).toBeNull();
  });

  it('never has less than nothing left', async () => {
    expect((await (await aWeavingLoom(10)).beam()).metresLeft).toBe(0);
  });

  it('starts full after another', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);
    backend.setTime(at('16:00'));

    await load(manager, loom, 900, '08:00');

    expect((await beam()).metresLeft).toBe(900);
  });

  it('stays on its loom when an earlier one is entered late', async () => {
    const { manager, loom, beam } = await aWeavingLoom(150);

    await load(manager, loom, 900, '05:00');

    expect((await beam()).metresLeft).toBe(135);
  });

  it('is also used up by picks outside shifts', async () => {
    const { manager, loom, send, detail } = await aGatewayLoom(backend, MORNINGS);
    await load(manager, loom, 150);
    backend.setTime(at('16:00'));

    await send(reading('15:00', 0), reading('16:00', 30_000));

    expect((await detail()).beam.metresLeft).toBe(135);
  });
});

describe('the list of beams', () => {
  it('puts the soonest to run out first, and leaves out those of unknown length', async () => {
    const { manager, addLooms } = await aWeavingLoom(150);
    const [short, unknown] = await addLooms(2);
    await load(manager, short, 30);
    await load(manager, unknown, undefined);
    await ok(manager.count(short, 30_000));

    expect(await ok(manager.get('/beams'))).toMatchObject([
      { loomCode: 'M1' },
      { loomCode: 'L01' },
    ]);
  });
});
