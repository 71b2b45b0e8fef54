import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { refused } from '../../../test/person';

const backend = backendForFile();

const aDial = async (counterMultiplier) => {
  const { manager, addLoom } = await backend.aMill();
  const loom = await addLoom('D01', { counterMultiplier });
  const read = (reading, more?) =>
    ok(manager.write('/production', { loomId: loom.id, reading, ...more }));
  return { manager, loom, read };
};

describe('a dial reading is compared with its neighbours at its own time', () => {
  it('when it replaces the middle one of three', async () => {
    const { manager, loom, read } = await aDial(1);
    await read(100_000, { at: at('06:00') });
    const { id } = await read(112_700, { at: at('06:45') });
    backend.setTime(at('07:30'));
    await read(154_000);

    const replacement = await read(127_000, { replaces: id });

    expect(replacement.picks).toBe(27_000);
    expect((await manager.detail(loom)).picks).toBe(54_000);
  });

  it('with the multiplier that the loom had then', async () => {
    const { manager, loom, read } = await aDial(100);
    await read(5300, { at: at('06:00') });
    await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: 1000 }));

    expect((await read(5600, { at: at('06:55') })).picks).toBe(30_000);
  });
});

describe('a dial’s first reading that arrives after its shift was counted as an amount', () => {
  const aCountedShift = async () => {
    const { manager, addLoom, shifts } = await backend.aMill();
    const loom = await addLoom('D01', { counterMultiplier: 100 });
    backend.setTime(at('14:10'));
    await ok(manager.count(loom, 200_000, { shiftId: shifts.A.id, date: TODAY }));
    return (more) => manager.write('/production', { loomId: loom.id, reading: 5000, ...more });
  };

  it('is questioned, so that the shift is not counted twice', async () => {
    const read = await aCountedShift();

    expect(await read({ at: at('06:05') })).toMatchObject(refused(409, 'already_counted'));
  });

  it('is taken if it was made after that shift', async () => {
    const read = await aCountedShift();

    expect(await ok(read({ at: at('14:05') }))).toMatchObject({ baseline: true });
  });
});

it('takes a late first reading of a dial that was given up before the amounts began', async () => {
  const { manager, loom, read } = await aDial(100);
  await ok(manager.patch(`/looms/${loom.id}`, { counterMultiplier: null }));
  backend.setTime(at('16:00'));
  await ok(manager.count(loom, 50_000));

  expect(await read(5000, { at: at('06:05') })).toMatchObject({ baseline: true });
});

it('makes a loom new again when a void leaves its dial with only a baseline', async () => {
  const { manager, loom, read } = await aDial(100);
  const first = await read(5000, { at: at('06:05') });
  await read(5300);

  await ok(manager.void('production', first));

  expect(await manager.detail(loom)).toMatchObject({ isNew: true, capacity: 0 });
});
