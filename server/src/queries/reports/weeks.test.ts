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
  return { manager, shifts, first, ranking };
};

describe('a ranking that holds whole weeks', () => {
  it('equals one that is summed run by run', async () => {
    const { shifts, ranking } = await afterTwoWeeks();

    expect(await ranking()).toEqual(await ranking({ shiftId: shifts.A.id }));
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
