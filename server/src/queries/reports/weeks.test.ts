import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TWO_MONDAYS_ON = '2027-01-25';

/** L01 weaves 30,000 picks on a Monday, 2,000 on the Sunday, and 100 in the week after. */
const afterTwoWeeks = async () => {
  const { manager, operator, loom, shifts, assign } = await backend.aMill({
    shifts: [{ name: 'A', start: '06:00', end: '14:00' }],
  });
  await assign(operator, [loom], { repeat: true });
  // It is below this target only if its missing counts are taken as nothing woven.
  await ok(manager.patch('/factory', { targetEfficiencyPct: 2 }));
  const first = await ok(manager.count(loom, 30_000));
  await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:15') }));
  backend.setTime(at('07:00', TWO_MONDAYS_ON));
  await ok(manager.count(loom, 2000, { shiftId: shifts.A.id, date: '2027-01-17' }));
  await ok(manager.count(loom, 100, { shiftId: shifts.A.id, date: '2027-01-18' }));

  const ranking = async (filters?) =>
    (await manager.report({ from: TODAY, ...filters }, '/reports/looms')).looms;
  return { manager, operator, shifts, first, ranking };
};

describe('a ranking that holds whole weeks', () => {
  it.each(['all shifts', 'A'])(
    'of %s equals its operator’s, which is summed run by run',
    async (name) => {
      const { operator, shifts, ranking } = await afterTwoWeeks();
      const shiftId = shifts[name]?.id;

      expect(await ranking(shiftId && { shiftId })).toEqual(
        await ranking({ operatorId: operator.userId }),
      );
    },
  );

  it.each([
    [TODAY, '2027-01-17', 32_000],
    [TODAY, '2027-01-16', 30_000],
    ['2027-01-12', TWO_MONDAYS_ON, 2100],
  ])('from %s to %s has %i picks', async (from, to, picks) => {
    const { ranking } = await afterTwoWeeks();

    expect(await ranking({ from, to })).toMatchObject([{ picks }]);
  });

  it('follows a void', async () => {
    const { manager, first, ranking } = await afterTwoWeeks();
    await ranking();

    await ok(manager.void('production', first));

    expect(await ranking()).toMatchObject([{ picks: 2100 }]);
  });

  it.each(['all shifts', 'A'])('of %s follows a day off', async (name) => {
    const { manager, shifts, ranking } = await afterTwoWeeks();
    const shiftId = shifts[name]?.id;
    const [{ lostMetres }] = await ranking(shiftId && { shiftId });

    await ok(manager.post('/days-off', { date: '2027-01-13', label: 'Festival' }));

    expect((await ranking(shiftId && { shiftId }))[0].lostMetres).toBeCloseTo(lostMetres - 144);
  });
});

describe('a whole week’s ranking of one shift', () => {
  const aWeekOfTwoShifts = async () => {
    const { manager, loom, shifts } = await backend.aMill();
    await ok(manager.count(loom, 30_000));
    backend.setTime(at('07:00', '2027-01-18'));
    const ofB = await ok(manager.count(loom, 2000, { shiftId: shifts.B.id, date: '2027-01-17' }));
    const picksOf = async (name) => {
      const query = { from: TODAY, to: '2027-01-17', shiftId: shifts[name].id };
      return (await manager.report(query, '/reports/looms')).looms[0].picks;
    };
    return { manager, ofB, picksOf };
  };

  it('has only that shift’s picks', async () => {
    const { picksOf } = await aWeekOfTwoShifts();

    expect([await picksOf('A'), await picksOf('B')]).toEqual([30_000, 2000]);
  });

  it('follows a void', async () => {
    const { manager, ofB, picksOf } = await aWeekOfTwoShifts();
    await picksOf('B');

    await ok(manager.void('production', ofB));

    expect(await picksOf('B')).toBe(0);
  });
});

it('a week’s ranking counts Sunday’s night shift once while it is under way', async () => {
  const { manager, loom } = await backend.aMill();
  await ok(manager.count(loom, 30_000));
  backend.setTime(at('02:00', '2027-01-18'));
  await ok(manager.count(loom, 2000));

  const { looms } = await manager.report({ from: TODAY, to: '2027-01-17' }, '/reports/looms');

  expect(looms).toMatchObject([{ picks: 32_000 }]);
});
