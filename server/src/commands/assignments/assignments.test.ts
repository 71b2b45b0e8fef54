import { describe, expect, it } from 'vitest';

import { at, ok, refused, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';

const backend = backendForFile();

const WEEK = [TODAY, '2027-01-12', '2027-01-13', '2027-01-14'];
const NOT_THEIRS = refused(403, 'not_your_loom');

const aCrew = async () => {
  const mill = await backend.aMill();
  await ok(mill.operator.patch('/me', { name: 'Asha' }));
  const listed = (date, reader = mill.supervisor) =>
    ok(reader.get(`/assignments?date=${date}&shiftId=${mill.shifts.A.id}`));
  const week = () => Promise.all(WEEK.map(async (date) => (await listed(date))[0]?.operatorName));
  const ravi = await mill.addMember('operator', 'Ravi');
  return { ...mill, asha: mill.operator, ravi, listed, week };
};

describe('an assignment', () => {
  it('is for one date unless it repeats', async () => {
    const { asha, loom, assign, week } = await aCrew();

    await assign(asha, [loom]);

    expect(await week()).toEqual(['Asha', undefined, undefined, undefined]);
  });

  it('that repeats holds until it is changed, and alters no earlier run', async () => {
    const { asha, ravi, loom, assign, week } = await aCrew();

    await assign(asha, [loom], { repeat: true });
    await assign(ravi, [loom], { repeat: true, date: WEEK[2] });

    expect(await week()).toEqual(['Asha', 'Asha', 'Ravi', 'Ravi']);
  });

  it('that repeats gives way to a change that was already planned', async () => {
    const { asha, ravi, loom, assign, week } = await aCrew();

    await assign(ravi, [loom], { repeat: true, date: WEEK[2] });
    await assign(asha, [loom], { repeat: true });

    expect(await week()).toEqual(['Asha', 'Asha', 'Ravi', 'Ravi']);
  });

  it('for a single date overrides a repeating one', async () => {
    const { asha, ravi, loom, assign, week } = await aCrew();

    await assign(ravi, [loom], { date: WEEK[1] });
    await assign(asha, [loom], { repeat: true });
    await assign(null, [loom], { date: WEEK[2] });

    expect(await week()).toEqual(['Asha', 'Ravi', undefined, 'Asha']);
  });

  it('leaves a loom one operator when two are made at once', async () => {
    const { asha, ravi, loom, assign, listed } = await aCrew();

    await Promise.all([asha, ravi].map((operator) => assign(operator, [loom, loom])));

    expect([...(await listed(TODAY, asha)), ...(await listed(TODAY, ravi))]).toHaveLength(1);
  });

  it('is only for an operator', async () => {
    const { supervisor, loom, assign } = await backend.aMill();

    await expect(assign(supervisor, [loom])).rejects.toThrow('not_an_operator');
  });
});

describe('a handover', () => {
  const aHandoverAtTen = async (more?) => {
    const crew = await aCrew();
    await crew.assign(crew.asha, [crew.loom], { repeat: true });
    backend.setTime(at('11:00'));
    await crew.assign(crew.ravi, [crew.loom], { from: at('10:00'), ...more });
    return crew;
  };

  it('gives each operator the capacity of the time that they had the loom', async () => {
    const { manager, asha, ravi, loom } = await aHandoverAtTen();

    await ok(asha.count(loom, 108_000, { at: at('09:59') }));
    await ok(ravi.count(loom, 18_000));

    expect((await manager.report()).operators).toMatchObject([
      { name: 'Asha', efficiencyPct: 75 },
      { name: 'Ravi', efficiencyPct: 50 },
    ]);
  });

  it('splits a stoppage between them, and counts it for the first', async () => {
    const { manager, asha, ravi, loom } = await aHandoverAtTen();

    await ok(manager.startStoppage(loom, { at: at('09:50'), endAt: at('10:20') }));

    const reports = [asha, ravi].map(({ userId }) => manager.report({ operatorId: userId }));
    expect(await Promise.all(reports)).toMatchObject([
      { downtimeMinutes: 10, stoppageCount: 1 },
      { downtimeMinutes: 20, stoppageCount: 0 },
    ]);
  });

  it('ends the outgoing operator’s right to stop the loom at its instant', async () => {
    const { asha, loom } = await aHandoverAtTen();

    expect(await asha.startStoppage(loom, { at: at('10:00') })).toMatchObject(NOT_THEIRS);
  });

  it('gives the incoming operator no right before its instant', async () => {
    const { ravi, loom } = await aHandoverAtTen();

    expect(await ravi.count(loom, 500, { at: at('09:59') })).toMatchObject(NOT_THEIRS);
  });

  it('leaves the outgoing operator an hour for a count, which stands at the handover', async () => {
    const { asha, loom } = await aHandoverAtTen();
    backend.setTime(at('10:59'));

    expect(await ok(asha.count(loom, 500))).toMatchObject({
      operatorId: asha.userId,
      countedAt: at('10:00'),
    });
  });

  it('refuses their count after that hour', async () => {
    const { asha, loom } = await aHandoverAtTen();
    backend.setTime(at('11:00'));

    expect(await asha.count(loom, 500)).toMatchObject(NOT_THEIRS);
  });

  it.each([
    [false, 'Asha'],
    [true, 'Ravi'],
  ])('with repeat %s leaves the next days to %s', async (repeat, name) => {
    const { week } = await aHandoverAtTen({ repeat });

    expect(await week()).toEqual(['Ravi', name, name, name]);
  });

  it('must fall inside its run', async () => {
    const { operator, loom, assign } = await backend.aMill();

    const handover = assign(operator, [loom], { from: at('14:00') });

    await expect(handover).rejects.toThrow('handover_outside_run');
  });
});

describe('credit for a count', () => {
  it('goes to whoever had the loom when a supervisor enters it', async () => {
    const { supervisor, operator, loom, assign } = await backend.aMill();
    await assign(operator, [loom]);

    expect((await ok(supervisor.count(loom, 500))).operatorId).toBe(operator.userId);
  });

  it('follows a correction to the assignment, unless the operator entered it', async () => {
    const { manager, asha, ravi, loom, shifts, assign } = await aCrew();
    await assign(asha, [loom]);
    await ok(asha.count(loom, 900));
    await ok(manager.count(loom, 500));
    backend.setTime(at('16:00'));
    await manager.report();

    await assign(ravi, [loom]);

    expect((await manager.report({ shiftId: shifts.A.id })).operators).toMatchObject([
      { name: 'Asha', picks: 900 },
      { name: 'Ravi', picks: 500 },
    ]);
  });
});
