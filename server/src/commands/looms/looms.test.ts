import { describe, expect, it } from 'vitest';

import { at, ok, refused } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const RATES = { ratedPicksPerMin: 600, picksPerMetre: 2000 };
const DUPLICATE = refused(409, 'duplicate_loom_code');
const edit = (manager, loom, change) => ok(manager.patch(`/looms/${loom.id}`, change));

describe('adding looms', () => {
  it('puts idle tiles on the floor, in the natural order of their codes', async () => {
    const { manager } = await backend.aMill();

    await ok(manager.post('/looms/batch', { ...RATES, codes: ['L10', 'L2'] }));

    expect((await manager.floor()).looms).toMatchObject(
      ['L01', 'L2', 'L10'].map((code) => ({ code, status: 'idle', picksPerMin: 0 })),
    );
  });

  it('refuses a code that differs only in case and outer spaces', async () => {
    const { manager } = await backend.aMill();

    expect(await manager.post('/looms', { ...RATES, code: ' l01 ' })).toMatchObject(DUPLICATE);
  });

  it('adds none of a range in which one code is taken', async () => {
    const { manager } = await backend.aMill();

    const response = await manager.post('/looms/batch', { ...RATES, codes: ['L00', 'L01'] });

    expect(response).toMatchObject(DUPLICATE);
    expect(await ok(manager.get('/looms'))).toHaveLength(1);
  });

  it('periods a hall as its other looms do', async () => {
    const { addLoom } = await backend.aMill();
    await addLoom('L02', { hall: 'Hall A' });

    expect((await addLoom('L03', { hall: 'hall a' })).hall).toBe('Hall A');
  });
});

describe('a retired loom', () => {
  const aRetiredLoom = async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.startStoppage(loom, { at: at('06:30') }));
    await edit(manager, loom, { retired: true });
    backend.passMinutes(10);
    return { manager, loom };
  };

  it('keeps its code', async () => {
    const { manager } = await aRetiredLoom();

    expect(await manager.post('/looms', { ...RATES, code: 'L01' })).toMatchObject(DUPLICATE);
  });

  it('takes no new count', async () => {
    const { manager, loom } = await aRetiredLoom();

    expect(await manager.count(loom, 500)).toMatchObject(refused(409, 'loom_retired'));
  });

  it('takes a count that was made before it was retired', async () => {
    const { manager, loom } = await aRetiredLoom();

    expect((await manager.count(loom, 500, { at: at('06:20') })).status).toBe(201);
  });

  it('comes back idle, with its stoppage ended', async () => {
    const { manager, loom } = await aRetiredLoom();

    await edit(manager, loom, { retired: false });

    expect(await manager.detail(loom)).toMatchObject({ status: 'idle', downtimeMinutes: 30 });
  });
});

describe('a new density', () => {
  it('leaves the metres of earlier counts, also of those that arrive after it', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 2000, { at: at('06:30') }));

    await edit(manager, loom, { picksPerMetre: 1000 });
    backend.setTime(at('07:30'));
    await ok(manager.count(loom, 2000, { at: at('07:00') }));
    await ok(manager.count(loom, 2000));

    expect((await manager.detail(loom)).metres).toBe(1 + 1 + 2);
  });
});

describe('setting a status', () => {
  it('counts a new loom from the start of the run in which it is started', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.start(loom));

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', capacity: 36_000 });
  });

  it('does not let a late "idle" swallow a later run that was counted', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.start(loom));
    backend.setTime(at('15:00'));
    await ok(manager.count(loom, 27_000));

    await ok(manager.idle(loom, { at: at('13:00') }));

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', efficiencyPct: 75 });
  });

  it('sets a loom idle that a phone with a fast clock has just stopped', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.startStoppage(loom, { at: at('07:01') }));

    await ok(manager.idle(loom));

    expect(await manager.detail(loom)).toMatchObject({ status: 'idle', openStoppageId: null });
  });
});
