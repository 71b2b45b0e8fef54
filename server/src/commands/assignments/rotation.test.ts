import { addToDate } from '@weftwatch/domain/time';
import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const day = (offset) => addToDate(TODAY, offset);

/** On L01, Asha has shift A and Bina shift B. */
const aRotatingMill = async ({ names = 'AB', from = day(7) } = {}) => {
  const mill = await backend.aMill();
  const { manager, shifts, loom, assign } = mill;
  const [asha, bina] = [
    await mill.addMember('operator', 'Asha'),
    await ok(manager.post('/members', { name: 'Bina' })),
  ];
  await assign(asha, [loom], { repeat: true });
  await assign(bina, [loom], { repeat: true, shiftId: shifts.B.id });
  const rotation = await ok(
    manager.post('/rotations', {
      shiftIds: [...names].map((name) => shifts[name].id),
      from,
      everyDays: 7,
    }),
  );

  /** Who has the loom in shifts A, B and C. */
  const crewOn = async (date) => {
    const names = [];
    for (const { id } of Object.values(shifts)) {
      const [assignment] = await ok(manager.get(`/assignments?date=${date}&shiftId=${id}`));
      names.push(assignment?.operatorName ?? '-');
    }
    return names.join(' ');
  };
  return { ...mill, asha, bina, rotation, crewOn };
};

describe('a rotation', () => {
  const plans = [
    ['AB', 6, 'Asha Bina -'],
    ['AB', 7, 'Bina Asha -'],
    ['AB', 13, 'Bina Asha -'],
    ['AB', 14, 'Asha Bina -'],
    ['ABC', 7, '- Asha Bina'],
    ['ABC', 14, 'Bina - Asha'],
    ['ABC', 21, 'Asha Bina -'],
  ];

  it.each(plans)('of %s plans day %i as "%s"', async (names, offset, crew) => {
    expect(await (await aRotatingMill({ names })).crewOn(day(offset))).toBe(crew);
  });

  it.each(plans)(
    'of %s has stored day %i as "%s" after a month in which the server was down',
    async (names, offset, crew) => {
      const { crewOn } = await aRotatingMill({ names });
      backend.setTime(at('07:00', day(30)));

      expect(await crewOn(day(offset))).toBe(crew);
    },
  );

  it('credits the crew that it moved', async () => {
    const { manager, loom } = await aRotatingMill();
    backend.setTime(at('07:00', day(7)));
    await ok(manager.count(loom, 30_000));

    expect((await manager.report()).operators).toMatchObject([{ name: 'Bina', picks: 30_000 }]);
  });

  it('never alters a run that has begun', async () => {
    const { crewOn, rotation } = await aRotatingMill({ from: TODAY });

    expect([await crewOn(TODAY), rotation.nextDate]).toEqual(['Asha Bina -', day(7)]);
  });

  it('gives way to a one-day override, which does not move on', async () => {
    const { crewOn, assign, operator, loom } = await aRotatingMill();
    for (const date of [day(6), day(7)]) await assign(operator, [loom], { date });
    backend.setTime(at('07:00', day(8)));

    expect([await crewOn(day(7)), await crewOn(day(8))]).toEqual([
      'Test Operator Asha -',
      'Bina Asha -',
    ]);
  });

  it('moves on whoever took the loom over between two swaps', async () => {
    const { crewOn, assign, operator, loom } = await aRotatingMill();
    await assign(operator, [loom], { date: day(9), repeat: true });

    expect([await crewOn(day(8)), await crewOn(day(14))]).toEqual([
      'Bina Asha -',
      'Asha Test Operator -',
    ]);
  });

  it('leaves out an operator who was removed on the eve of a swap', async () => {
    const { crewOn, manager, asha } = await aRotatingMill();
    backend.setTime(at('15:00', day(6)));
    await ok(manager.patch(`/members/${asha.userId}`, { active: false }));

    expect(await crewOn(day(7))).toBe('Bina - -');
  });

  it('leaves each crew where it is when it is stopped', async () => {
    const { crewOn, manager, rotation } = await aRotatingMill();
    backend.setTime(at('07:00', day(8)));
    await ok(manager.call('DELETE', `/rotations/${rotation.id}`));

    expect(await crewOn(day(14))).toBe('Bina Asha -');
  });

  it('stops when one of its shifts is retired', async () => {
    const { manager, shifts } = await aRotatingMill();
    await ok(manager.patch(`/shifts/${shifts.B.id}`, { retired: true }));

    expect(await ok(manager.get('/rotations'))).toEqual([]);
  });

  it('is in an operator’s plan before it happens', async () => {
    const { asha } = await aRotatingMill({ from: day(2) });
    const { runs } = await ok(asha.get('/floor/plan'));

    expect(
      runs
        .filter(({ crew }) => crew.length > 0)
        .map(({ name }) => name)
        .join(''),
    ).toBe('AABBBBB');
  });
});

describe('a repeating handover on the eve of a swap', () => {
  const toChitraAt = async (time) => {
    const mill = await aRotatingMill();
    const chitra = await ok(mill.manager.post('/members', { name: 'Chitra' }));
    backend.setTime(at('07:00', day(6)));
    await ok(mill.manager.count(mill.loom, 30_000));
    backend.setTime(at(time, day(6)));
    await mill.assign(chitra, [mill.loom], { repeat: true, from: backend.now() });
    return mill;
  };

  it.each(['10:00', '15:00'])('at %s moves the new operator on', async (time) => {
    expect(await (await toChitraAt(time)).crewOn(day(7))).toBe('Bina Chitra -');
  });

  it.each(['10:00', '15:00'])('at %s leaves the work so far with the first', async (time) => {
    const { manager } = await toChitraAt(time);

    expect((await manager.report()).operators[0]).toMatchObject({ name: 'Asha', picks: 30_000 });
  });
});

describe('a rotation, after the clock was briefly a month ahead,', () => {
  const afterTheJump = async () => {
    const mill = await aRotatingMill();
    backend.setTime(at('07:00', day(30)));
    await mill.manager.floor();
    backend.setTime(at('07:01'));
    return mill;
  };

  it('has its first swap still to come', async () => {
    const { manager } = await afterTheJump();

    expect(await ok(manager.get('/rotations'))).toMatchObject([{ nextDate: day(7) }]);
  });

  it('swaps nobody once it is stopped', async () => {
    const { manager, rotation, crewOn } = await afterTheJump();

    await ok(manager.call('DELETE', `/rotations/${rotation.id}`));

    expect([await crewOn(day(7)), await crewOn(day(40))]).toEqual(['Asha Bina -', 'Asha Bina -']);
  });
});

it('a clock that is set back keeps the swap under which a run was counted', async () => {
  const { manager, loom, rotation, crewOn } = await aRotatingMill();
  backend.setTime(at('07:00', day(8)));
  await ok(manager.count(loom, 100));
  backend.setTime(at('07:01'));

  await ok(manager.call('DELETE', `/rotations/${rotation.id}`));

  expect(await crewOn(day(8))).toBe('Bina Asha -');
});
