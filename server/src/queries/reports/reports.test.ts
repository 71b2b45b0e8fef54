import { omit } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

describe('a report', () => {
  it("by shift and operator holds only that operator's entries in that shift", async () => {
    const { manager, operator, loom, shifts, addLoom, assign } = await backend.aMill();
    await assign(operator, [loom]);
    await assign(operator, [loom], { shiftId: shifts.B.id });
    await ok(operator.count(loom, 216_000));
    await ok(manager.count(await addLoom('L02'), 5000));
    backend.setTime(at('16:00'));
    await ok(operator.count(loom, 700));

    const report = await manager.report({ shiftId: shifts.A.id, operatorId: operator.userId });

    expect(report).toMatchObject({ picks: 216_000, metres: 108, efficiencyPct: 75 });
  });

  it('is empty where nothing was recorded', async () => {
    const { manager } = await backend.aMill();

    expect(await manager.report()).toMatchObject({
      efficiencyPct: null,
      picks: 0,
      reasons: [],
      operators: [],
    });
  });

  it('splits capacity into woven, lost to each reason, and unexplained', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 27_000));

    await ok(manager.startStoppage(loom, { at: at('06:50') }));

    expect(await manager.report()).toMatchObject({
      capacity: { total: 36_000, woven: 27_000, unexplained: 3000 },
      reasons: [{ label: 'Warp break', lostPicks: 6000 }],
    });
  });

  it('notices finished runs that a working manual loom has no count for', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 0));

    backend.setTime(at('23:00'));

    expect((await manager.report()).missingCounts).toBe(1);
  });

  it('lists the missing counts, the latest run first', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.start(loom));

    backend.setTime(at('23:00'));

    const missing = await ok(manager.get(`/reports/missing-counts?from=${TODAY}&to=${TODAY}`));
    expect(missing).toMatchObject([
      { code: 'L01', shiftName: 'B', date: TODAY },
      { code: 'L01', shiftName: 'A', date: TODAY },
    ]);
  });

  it('sums defects by type, under the date of their run', async () => {
    const { manager, loom } = await backend.aMill();
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
    const issue = { loomId: loom.id, defectTypeId, metres: 1.25 };
    await ok(manager.write('/quality-issues', issue));
    backend.setTime(at('01:00', '2027-01-12'));
    await ok(manager.write('/quality-issues', issue));

    const { defects } = await manager.report({ from: TODAY, to: TODAY });

    expect(defects).toMatchObject([{ label: 'Slub', count: 2, metres: 2.5 }]);
  });

  it('gives an operator the defects of their own part of a run', async () => {
    const { manager, operator, loom, assign, addMember } = await backend.aMill();
    await assign(operator, [loom]);
    await assign(await addMember('operator', 'Relief'), [loom], { from: at('06:30') });
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
    const issue = { loomId: loom.id, defectTypeId };
    await ok(manager.write('/quality-issues', { ...issue, metres: 1, at: at('06:29') }));
    await ok(manager.write('/quality-issues', { ...issue, metres: 2, at: at('06:30') }));

    const { defects } = await manager.report({ operatorId: operator.userId });

    expect(defects).toMatchObject([{ count: 1, metres: 1 }]);
  });

  it('offers retired shifts and removed operators only for the dates they worked', async () => {
    const { manager, operator, loom, shifts, assign } = await backend.aMill();
    await assign(operator, [loom], { repeat: true });
    await ok(operator.count(loom, 500));
    await ok(manager.patch(`/shifts/${shifts.A.id}`, { retired: true }));
    await ok(manager.patch(`/members/${operator.userId}`, { active: false }));
    const names = async (filters?) =>
      Object.values(omit(await manager.report(filters, '/reports/choices'), ['halls']))
        .flat()
        .map(({ name }) => name);

    backend.setTime(at('16:00', '2027-01-12'));

    expect(await names({ from: TODAY })).toEqual(['A', 'B', 'C', 'Test Operator']);
    expect(await names()).toEqual(['B', 'C']);
  });
});

describe('the ranking', () => {
  const ranking = async (person, filters?) =>
    (await person.report(filters, '/reports/looms')).looms;

  it('puts the worst loom first, and flags those below the target', async () => {
    const { manager, loom, shifts, addLoom } = await backend.aMill();
    await ok(manager.count(loom, 244_800));
    await ok(manager.count(await addLoom('L02'), 216_000));

    backend.setTime(at('14:00'));

    expect(await ranking(manager, { shiftId: shifts.A.id })).toMatchObject([
      { code: 'L02', efficiencyPct: 75, bottleneck: true },
      { code: 'L01', efficiencyPct: 85, bottleneck: false },
    ]);
  });

  it('does not flag a manual loom for a run that is under way', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 259_200));

    backend.setTime(at('18:00'));

    expect(await ranking(manager)).toMatchObject([{ efficiencyPct: 90, bottleneck: false }]);
  });

  it('flags a gateway loom during its run', async () => {
    const { manager, send } = await aGatewayLoom(backend);

    await send(reading('06:00', 0), reading('07:00', 27_000));

    expect(await ranking(manager)).toMatchObject([{ efficiencyPct: 75, bottleneck: true }]);
  });

  it('gives each loom its top reason and its stops per 100,000 picks', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 25_000));

    await ok(manager.startStoppage(loom, { at: at('06:50') }));

    expect(await ranking(manager)).toMatchObject([
      { topReason: { label: 'Warp break', minutes: 10 }, stopsPer100kPicks: 4 },
    ]);
  });
});

describe('the CSV', () => {
  const csvOf = async ({ tokens }) => {
    const response = await fetch(`${backend.url}/reports/export.csv?from=${TODAY}&to=${TODAY}`, {
      headers: { authorization: `Bearer ${tokens.accessToken}` },
    });
    // `text()` would drop the byte order mark.
    return Buffer.from(await response.arrayBuffer()).toString();
  };

  it('starts with a byte order mark and its header, even with no rows', async () => {
    const { manager } = await backend.aMill();

    expect(await csvOf(manager)).toMatch(/^\uFEFFDate,Shift,Loom,.*\r\n$/);
  });

  it.each([
    ['રમેશ पटेल', 'રમેશ पटेल'],
    ['Patel, "Ramu"', '"Patel, ""Ramu"""'],
    ['=1+1', "'=1+1"],
    ['@SUM(A1)', "'@SUM(A1)"],
  ])('writes the name %s as the text %s', async (name, cell) => {
    const { manager, operator, loom, assign } = await backend.aMill();
    await ok(operator.patch('/me', { name }));
    await assign(operator, [loom]);
    await ok(operator.count(loom, 27_000));

    const [, row] = (await csvOf(manager)).split('\r\n');

    expect(row).toBe(`${TODAY},A,L01,,${cell},${operator.email},,27000,13.5,75,0,0,0,3`);
  });

  it('has a row for each style that a loom wove in a run', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.write(`/looms/${loom.id}/beams`, { style: 'Poplin', at: at('06:00') }));
    await ok(manager.count(loom, 12_000, { at: at('06:30') }));
    await ok(manager.write(`/looms/${loom.id}/beams`, { style: 'Twill', at: at('06:30') }));
    await ok(manager.count(loom, 9000));

    expect(await csvOf(manager)).toMatch(/,Poplin,12000,6,66.7,.*\r\n.*,Twill,9000,4.5,50,/);
  });
});
