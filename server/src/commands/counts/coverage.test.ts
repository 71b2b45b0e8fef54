import { describe, expect, it } from 'vitest';

import { at, ok, refused, statusesOf, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { aGatewayLoom, reading } from '../../../test/readings';

const backend = backendForFile();

const barsOf = ({ speed }) => speed.map(({ picksPerMin }) => picksPerMin);

describe('a count lies over the running time that it covers', () => {
  it('so the speed chart shows nothing woven during a stop', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.startStoppage(loom, { at: at('06:15'), endAt: at('06:30') }));

    await ok(manager.count(loom, 27_000));

    expect(barsOf(await manager.detail(loom))).toEqual([600, 0, 600, 600]);
  });

  it('so idle time does not lower the speed', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.idle(loom, { at: at('06:00') }));
    await ok(manager.start(loom));
    backend.setTime(at('08:00'));

    await ok(manager.count(loom, 27_000));

    expect((await manager.detail(loom)).picksPerMin).toBe(450);
  });

  it('so the chart ends with the count, at its true speed', async () => {
    const { manager, loom } = await backend.aMill();
    backend.setTime(at('10:00'));

    await ok(manager.count(loom, 212 * 500, { at: at('09:32') }));

    expect(barsOf(await manager.detail(loom))).toEqual(Array(15).fill(500));
  });

  const aHandoverAtOne = async () => {
    const mill = await backend.aMill();
    const relief = await mill.addMember('operator', 'Relief');
    await mill.assign(mill.operator, [mill.loom]);
    await mill.assign(relief, [mill.loom], { from: at('13:00') });
    backend.setTime(at('14:05'));
    return {
      ...mill,
      relief,
      countAs: (person) =>
        ok(person.count(mill.loom, 240_000, { shiftId: mill.shifts.A.id, date: TODAY })),
    };
  };

  it('so a supervisor’s count is shared between the operators', async () => {
    const { supervisor, countAs } = await aHandoverAtOne();

    const { shares } = await countAs(supervisor);

    expect(shares.map(({ operator, picks }) => [operator.name, picks])).toEqual([
      ['Test Operator', 210_000],
      ['Relief', 30_000],
    ]);
  });

  it('but an operator’s own count stays theirs, and goes to To check if it covers another’s time', async () => {
    const { supervisor, relief, countAs } = await aHandoverAtOne();

    const { shares } = await countAs(relief);

    expect(shares).toMatchObject([{ operator: { name: 'Relief' }, picks: 240_000 }]);
    expect(await supervisor.checks()).toMatchObject([{ kind: 'covers_other_operator' }]);
  });

  it('so both beams of a run have its efficiency', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.write(`/looms/${loom.id}/beams`, { style: 'Twill', at: at('06:20') }));

    await ok(manager.count(loom, 32_040));

    const rows = (await manager.report({}, '/reports/export.csv')).split('\r\n').slice(1, -1);
    expect(rows.map((row) => row.split(',')[9])).toEqual(['89', '89']);
  });
});

describe('time that is not counted yet', () => {
  /** One gateway loom at 89%, and two manual looms that are running with no count. */
  const aMixedFloor = async () => {
    const mill = await aGatewayLoom(backend);
    await mill.send(reading('06:00', 0), reading('07:00', 32_040));
    const manual = await mill.addLooms(2);
    for (const loom of manual) await ok(mill.manager.start(loom));
    return { ...mill, manual };
  };

  it('is left out of the floor’s efficiency', async () => {
    const { manager } = await aMixedFloor();

    expect(await manager.floor()).toMatchObject({ efficiencyPct: 89, uncountedLooms: 2 });
  });

  it('is a part of its own in a report’s capacity', async () => {
    const { manager } = await aMixedFloor();

    expect(await manager.report()).toMatchObject({
      efficiencyPct: 89,
      uncountedLooms: 2,
      capacity: { notCounted: 72_000, unexplained: 3960 },
    });
  });

  it('leaves the floor with no figure when nothing is counted', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.start(loom));

    expect((await manager.floor()).efficiencyPct).toBeNull();
  });

  it('still lowers a loom’s own figure', async () => {
    const { manager, loom } = await backend.aMill();

    await ok(manager.count(loom, 18_000, { at: at('06:30') }));

    expect(await manager.floor()).toMatchObject({
      efficiencyPct: 100,
      looms: [{ efficiencyPct: 50 }],
    });
  });

  it('does not include that of a loom which has stood since its count', async () => {
    const { manager, loom } = await backend.aMill();
    await ok(manager.count(loom, 18_000, { at: at('06:30') }));

    await ok(manager.startStoppage(loom, { at: at('06:30') }));

    expect((await manager.floor()).efficiencyPct).toBe(50);
  });
});

describe('a second count', () => {
  const aCountedLoom = async () => {
    const mill = await backend.aMill();
    await ok(mill.supervisor.count(mill.loom, 25_000, { seenPicks: 0 }));
    return mill;
  };

  it('from someone who had not seen the first is refused, naming who entered what', async () => {
    const { manager, loom } = await aCountedLoom();

    const response = await manager.count(loom, 25_000, { seenPicks: 0 });

    expect(response).toMatchObject(refused(409, 'already_counted'));
    expect(response.body.details).toMatchObject({
      picks: 25_000,
      counts: [{ name: 'Test Supervisor', picks: 25_000 }],
    });
  });

  it('from someone who has seen it is added', async () => {
    const { manager, loom } = await aCountedLoom();

    await ok(manager.count(loom, 500, { seenPicks: 25_000 }));

    expect((await manager.detail(loom)).picks).toBe(25_500);
  });

  it('is caught when both arrive at once', async () => {
    const { manager, supervisor, loom } = await backend.aMill();

    const counts = [manager, supervisor].map((person) =>
      person.count(loom, 25_000, { seenPicks: 0 }),
    );

    expect(await statusesOf(counts)).toEqual([201, 409]);
  });
});
