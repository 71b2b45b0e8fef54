import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

describe('a count', () => {
  it('of 27,000 picks, an hour into the shift, is 75.0%', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 27_000));

    expect(await manager.detail(loom)).toMatchObject({ efficiencyPct: 75, metres: 13.5 });
  });

  it('in metres becomes the nearest whole picks', async () => {
    const { manager, addLoom } = await backend.aMill();
    const loom = await addLoom('L02', { picksPerMetre: 2362.2 });

    const entry = await ok(manager.write('/production', { loomId: loom.id, metres: 12.5 }));

    expect(entry).toMatchObject({ picks: 29_528, metres: 12.5 });
  });

  it('of 0 picks differs from no count', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 0));

    expect(await manager.detail(loom)).toMatchObject({ picks: 0, lastCountAt: at('07:00') });
  });

  it.each([
    [960_000, { status: 201 }],
    [960_001, refused(400, 'count_too_high')],
  ])('of %i is held to 2,000 picks for each minute of the run', async (picks, response) => {
    const { manager, loom } = await backend.aMill();

    expect(await manager.count(loom, picks)).toMatchObject(response);
  });

  it('may not give both picks and metres', async () => {
    const { manager, loom } = await backend.aMill();

    expect((await manager.count(loom, 500, { metres: 1 })).status).toBe(400);
  });

  it('from a supervisor may name a run of last week', async () => {
    const { supervisor, loom, shifts } = await backend.aMill();
    backend.setTime(at('07:00', '2027-01-19'));

    await ok(supervisor.count(loom, 216_000, { shiftId: shifts.A.id, date: TODAY }));

    const report = await supervisor.report({ from: TODAY, to: TODAY, shiftId: shifts.A.id });
    expect(report.efficiencyPct).toBe(75);
  });

  it('may not name a run that has not begun', async () => {
    const { supervisor, loom, shifts } = await backend.aMill();

    const response = await supervisor.count(loom, 500, { shiftId: shifts.B.id, date: TODAY });

    expect(response).toMatchObject(refused(409, 'no_shift_running'));
  });

  it('may name the run in which its loom was retired', async () => {
    const { manager, loom, shifts } = await backend.aMill();
    await ok(manager.start(loom));
    await ok(manager.patch(`/looms/${loom.id}`, { retired: true }));
    backend.setTime(at('14:10'));

    await ok(manager.count(loom, 27_000, { shiftId: shifts.A.id, date: TODAY }));

    expect(await manager.report()).toMatchObject({ efficiencyPct: 75, missingCounts: 0 });
  });

  it('is refused for a run that the loom sat out', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.idle(loom));

    backend.setTime(at('15:00'));

    expect(await manager.count(loom, 500)).toMatchObject(refused(409, 'loom_sat_out'));
  });
});

describe('voiding a count', () => {
  const aCountBy = async (role) => {
    const mill = await backend.aMill();
    await mill.assign(mill.operator, [mill.loom]);
    const { id } = await ok(mill[role].count(mill.loom, 270_000));
    const voidAs = (person, note = 'Extra zero') =>
      person.write(`/production/${id}/void`, { note });
    return { ...mill, voidAs };
  };

  it('takes it out of a run that has ended', async () => {
    const { supervisor, loom, voidAs } = await aCountBy('operator');
    await ok(supervisor.start(loom));
    backend.setTime(at('16:00'));
    await supervisor.report();

    await ok(voidAs(supervisor));

    expect(await supervisor.report()).toMatchObject({ picks: 0, metres: 0, missingCounts: 1 });
  });

  it('keeps it listed under the first note', async () => {
    const { manager, supervisor, loom, voidAs } = await aCountBy('operator');

    await ok(voidAs(supervisor));
    await ok(voidAs(manager, 'Again'));

    expect((await ok(manager.get(`/production?loomId=${loom.id}`))).items).toMatchObject([
      { picks: 270_000, voided: { by: { name: 'Test Supervisor' }, note: 'Extra zero' } },
    ]);
  });

  it.each([
    ['14:59', 200],
    ['15:00', 403],
  ])('of their own at %s gets an operator %i', async (time, status) => {
    const { operator, voidAs } = await aCountBy('operator');

    backend.setTime(at(time));

    expect((await voidAs(operator)).status).toBe(status);
  });

  it('of someone else is refused to an operator', async () => {
    const { operator, voidAs } = await aCountBy('supervisor');

    expect(await voidAs(operator)).toMatchObject(refused(403, 'not_your_count'));
  });
});
