import { describe, expect, it } from 'vitest';

import { at, TODAY } from './backend';
import { backendForFile } from './backendForFile';
import { ok, refused, statusesOf } from './person';

const backend = backendForFile();

const aRunningLoom = async () => {
  const mill = await backend.aMill();
  await mill.assign(mill.operator, [mill.loom]);
  await ok(mill.manager.start(mill.loom));
  return mill;
};

describe('a stoppage’s replacement', () => {
  it('keeps the original’s times, however long it was', async () => {
    const { manager, loom } = await aRunningLoom();
    const endAt = at('08:10', '2027-01-13');
    backend.setTime(endAt);
    const { id } = await ok(manager.startStoppage(loom, { at: at('07:00'), endAt }));

    await ok(manager.startStoppage(loom, { replaces: id, note: 'Gearbox' }));

    expect(await manager.report({ from: TODAY })).toMatchObject({
      downtimeMinutes: 49 * 60 + 10,
      stoppageCount: 1,
    });
  });

  it('may start in the minute in which the stop before it ended', async () => {
    const { manager, loom } = await aRunningLoom();
    await ok(manager.startStoppage(loom, { at: at('06:10'), endAt: at('06:12:20') }));
    const { id } = await ok(
      manager.startStoppage(loom, { at: at('06:12:45'), endAt: at('06:20') }),
    );

    await ok(manager.startStoppage(loom, { replaces: id, at: at('06:12'), endAt: at('06:30') }));

    expect(await manager.report()).toMatchObject({ downtimeMinutes: 20, stoppageCount: 2 });
  });

  it('that is refused leaves the original standing', async () => {
    const { manager, loom } = await aRunningLoom();
    await ok(manager.startStoppage(loom, { at: at('06:00'), endAt: at('06:05') }));
    const { id } = await ok(manager.startStoppage(loom, { at: at('06:50') }));

    const response = await manager.startStoppage(loom, { replaces: id, at: at('06:02') });

    expect(response).toMatchObject(refused(409, 'loom_already_stopped'));
    expect(await manager.detail(loom)).toMatchObject({ openStoppageId: id, downtimeMinutes: 15 });
  });

  it('keeps the original’s alert', async () => {
    const { manager, loom } = await aRunningLoom();
    const { id } = await ok(manager.startStoppage(loom, { kind: 'breakdown' }));
    const [alert] = await manager.alerts();

    await ok(manager.startStoppage(loom, { replaces: id, kind: 'breakdown', at: at('06:40') }));

    expect(await manager.alerts()).toMatchObject([{ id: alert.id, state: 'open' }]);
  });

  it('is refused to an operator', async () => {
    const { operator, loom } = await aRunningLoom();
    const { id } = await ok(operator.startStoppage(loom));

    expect(await operator.startStoppage(loom, { replaces: id })).toMatchObject(
      refused(403, 'not_allowed'),
    );
  });
});

describe('a count’s replacement', () => {
  const aCountAtSeven = async () => {
    const mill = await aRunningLoom();
    const { id: replaces } = await ok(mill.operator.count(mill.loom, 106_000));
    backend.setTime(at('16:00'));
    return { ...mill, replaceBy: (picks) => mill.manager.count(mill.loom, picks, { replaces }) };
  };

  it('keeps the original’s time, run and operator', async () => {
    const { operator, shifts, replaceBy } = await aCountAtSeven();

    expect(await ok(replaceBy(30_000))).toMatchObject({
      at: at('07:00'),
      shiftId: shifts.A.id,
      operatorId: operator.userId,
    });
  });

  it('takes the original out of the totals', async () => {
    const { manager, replaceBy } = await aCountAtSeven();

    await ok(replaceBy(96_000));

    expect((await manager.report()).picks).toBe(96_000);
  });

  it('that is refused leaves the original standing', async () => {
    const { manager, replaceBy } = await aCountAtSeven();

    expect(await replaceBy(9_600_000)).toMatchObject(refused(400, 'count_too_high'));
    expect((await manager.report()).picks).toBe(106_000);
  });

  it('is taken from only one of two people who correct it at once', async () => {
    const { replaceBy } = await aCountAtSeven();

    expect(await statusesOf([replaceBy(96_000), replaceBy(95_000)])).toEqual([201, 409]);
  });
});

describe('idle time', () => {
  const aPastIdlePeriod = async () => {
    const mill = await aRunningLoom();
    return {
      ...mill,
      period: await ok(mill.manager.idle(mill.loom, { at: at('06:10'), endAt: at('06:30') })),
    };
  };

  it('can be entered afterwards, and leaves the loom running', async () => {
    const { manager, loom } = await aPastIdlePeriod();

    expect(await manager.detail(loom)).toMatchObject({ status: 'running', idleMinutes: 20 });
  });

  it('can be corrected', async () => {
    const { manager, loom, period } = await aPastIdlePeriod();

    await ok(manager.idle(loom, { replaces: period.id, endAt: at('06:15') }));

    expect((await manager.detail(loom)).idleMinutes).toBe(5);
  });

  it('that is moved away from a breakdown gives back its alert', async () => {
    const { manager, loom } = await aRunningLoom();
    await ok(manager.startStoppage(loom, { kind: 'breakdown', at: at('06:57') }));
    const period = await ok(manager.idle(loom, { at: at('06:59') }));

    await ok(manager.idle(loom, { replaces: period.id, at: at('06:10'), endAt: at('06:30') }));

    expect(await manager.alerts()).toMatchObject([{ type: 'breakdown', state: 'open' }]);
  });

  it('that is corrected and still ends a breakdown leaves its alert resolved', async () => {
    const { manager, loom } = await aRunningLoom();
    await ok(manager.startStoppage(loom, { kind: 'breakdown', at: at('06:57') }));
    const period = await ok(manager.idle(loom, { at: at('06:59') }));

    await ok(manager.idle(loom, { replaces: period.id, at: at('06:58') }));

    expect(await manager.alerts()).toEqual([]);
  });

  it('that is voided gives back the stoppage that it had ended', async () => {
    const { manager, loom } = await aRunningLoom();
    await ok(manager.startStoppage(loom, { at: at('06:30') }));
    const period = await ok(manager.idle(loom, { at: at('06:40') }));

    await ok(manager.void('idle-periods', period));

    expect(await manager.detail(loom)).toMatchObject({
      status: 'stopped',
      downtimeMinutes: 30,
      idleMinutes: 0,
    });
  });
});

it('replaces a hall stop on all of its looms', async () => {
  const { manager, reason, addLoom } = await aRunningLoom();
  await ok(manager.start(await addLoom('L02')));
  const { id } = await ok(
    manager.write('/floor-stops', { reasonId: reason.id, at: at('06:00'), endAt: at('06:50') }),
  );

  await ok(
    manager.write('/floor-stops', { reasonId: reason.id, replaces: id, endAt: at('06:05') }),
  );

  expect(await manager.report()).toMatchObject({ downtimeMinutes: 10, stoppageCount: 2 });
});

describe('a quality issue', () => {
  const anIssue = async () => {
    const { manager, operator, loom } = await aRunningLoom();
    const { id: defectTypeId } = await ok(manager.post('/defect-types', { label: 'Slub' }));
    const raise = (more) =>
      ok(operator.write('/quality-issues', { loomId: loom.id, defectTypeId, ...more }));
    return { manager, operator, raise, issue: await raise({ metres: 25_000 }) };
  };

  it('that is voided leaves the report and the alerts', async () => {
    const { manager, operator, issue } = await anIssue();

    await ok(operator.void('quality-issues', issue));

    expect((await manager.report()).defects).toEqual([]);
    expect(await manager.alerts()).toEqual([]);
  });

  it('that is corrected keeps its one alert', async () => {
    const { manager, raise, issue } = await anIssue();

    await raise({ metres: 2.5, replaces: issue.id });

    expect((await manager.report()).defects).toMatchObject([{ count: 1, metres: 2.5 }]);
    expect(await manager.alerts()).toMatchObject([{ metres: 2.5 }]);
  });
});

it.each([
  ['production', ({ manager, loom }) => manager.count(loom, 500)],
  ['stoppages', ({ manager, loom }) => manager.startStoppage(loom)],
])('makes a loom new again when its only record, in /%s, is voided', async (records, write) => {
  const mill = await backend.aMill();
  const record = await ok(write(mill));

  await ok(mill.manager.void(records, record));

  expect(await mill.manager.detail(mill.loom)).toMatchObject({
    status: 'idle',
    isNew: true,
    capacity: 0,
  });
});
