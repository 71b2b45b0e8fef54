import { summarySchema } from '@weftwatch/domain/contracts/reports';
import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const TWO_MONDAYS_ON = '2027-01-25';

/** L01 weaves 30,000 picks on a Monday, 2,000 on the Sunday, and 100 in the week after. */
const afterTwoWeeks = async () => {
  const { manager, loom, shifts } = await backend.aMill({
    shifts: [{ name: 'A', start: '06:00', end: '14:00' }],
  });
  const first = await ok(manager.count(loom, 30_000));
  await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:15') }));
  backend.setTime(at('07:00', TWO_MONDAYS_ON));
  await ok(manager.count(loom, 2000, { shiftId: shifts.A.id, date: '2027-01-17' }));
  await ok(manager.count(loom, 100, { shiftId: shifts.A.id, date: '2027-01-18' }));

  const ranking = async (filters?) =>
    (await manager.report({ from: TODAY, ...filters }, '/reports/looms')).looms;
  return { manager, loom, first, ranking };
};

describe('a ranking that holds whole weeks', () => {
  it('equals the loom’s report, which is summed run by run', async () => {
    const { manager, loom, ranking } = await afterTwoWeeks();
    const report = await manager.report({ from: TODAY, loomId: loom.id });

    expect(await ranking()).toMatchObject([
      {
        ...summarySchema.parse(report),
        topReason: omit(report.reasons[0], ['lostPicks', 'lostPct']),
      },
    ]);
  });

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

  it('follows a day off', async () => {
    const { manager, ranking } = await afterTwoWeeks();
    const [{ lostMetres }] = await ranking();

    await ok(manager.post('/days-off', { date: '2027-01-13', label: 'Festival' }));

    expect((await ranking())[0].lostMetres).toBeCloseTo(lostMetres - 144);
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
