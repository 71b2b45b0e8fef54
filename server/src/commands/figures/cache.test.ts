import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seeded } from '../../../../domain/test/seeded';
import { at, ok, TODAY } from '../../../test/backend';
import { backendForFile } from '../../../test/backendForFile';
import { idsOf } from '../../db/rows';
import { markRunsStale } from '../../db/sql/write/figureCache';
import { runsOnDates } from '../../queries/schedule/storedRuns';
import { catchUpFactory } from '../schedule/catchUpFactory';
import { forgetRuns } from './storeSums';

const backend = backendForFile();

const DATES = { from: TODAY, to: '2027-01-31' };
const SHIFTS = [
  { name: 'A', start: '06:00', end: '14:00' },
  { name: 'B', start: '15:10', end: '02:00' },
];

const withOneOf = async (manager, path, dice, act) => {
  const list = await ok(manager.get(path));
  const records = list.items ?? list;
  return records.length > 0 ? act(records[dice % records.length].id) : { status: 200 };
};
const onStoppage =
  (action) =>
  ({ manager }, { loom, then, dice }) =>
    withOneOf(manager, `/stoppages?loomId=${loom.id}`, dice, (id) =>
      manager.write(`/stoppages/${id}/${action}`, { at: then, note: 'Mistake' }),
    );
const editLoom =
  (changeOf) =>
  (mill, { loom, dice }) =>
    mill.manager.patch(`/looms/${loom.id}`, changeOf(dice, mill));

// Any of these may be refused. None may fail, or leave a cached row behind the records.
const actions = {
  report: ({ manager }) => manager.get(`/reports?${new URLSearchParams(DATES)}`),
  start: ({ manager }, { loom, then }) => manager.start(loom, { at: then }),
  idle: ({ manager }, { loom, then }) => manager.idle(loom, { at: then }),
  stop: ({ manager }, { loom, then }) => manager.startStoppage(loom, { at: then }),
  endStop: onStoppage('end'),
  voidStop: onStoppage('void'),
  cutPower: ({ manager, reason }, { then }) =>
    manager.write('/floor-stops', { reasonId: reason.id, at: then, endAt: backend.now() }),
  count: ({ manager }, { loom, then, counter }) =>
    manager.write('/production', {
      loomId: loom.id,
      at: then,
      ...(loom.counterMultiplier ? { reading: counter } : { picks: 5000 }),
    }),
  voidCount: ({ manager }, { loom, dice }) =>
    withOneOf(manager, `/production?loomId=${loom.id}`, dice, (id) =>
      manager.write(`/production/${id}/void`, { note: 'Mistake' }),
    ),
  reading: ({ gateway, looms }, { then, dice, counter }) => {
    const status = dice % 3 ? 'running' : 'breakdown';
    return gateway.send(looms.map(({ code }) => ({ loom: code, status, counter, at: then })));
  },
  loadBeam: ({ manager }, { loom, then, dice }) =>
    manager.write(`/looms/${loom.id}/beams`, { style: `Style ${dice}`, at: then }),
  changeRate: editLoom((dice) => ({ ratedPicksPerMin: 300 + dice, picksPerMetre: 1500 + dice })),
  retire: editLoom((dice) => ({ retired: dice % 3 === 0 })),
  link: editLoom((dice, { gateway }) => ({ gatewayId: dice % 2 ? gateway.id : null })),
  assign: ({ manager, operator, shifts }, { loom, then, dice }) =>
    manager.put('/assignments', {
      date: then.slice(0, 10),
      shiftId: shifts[dice % 2 ? 'A' : 'B'].id,
      loomIds: [loom.id],
      operatorId: dice % 5 ? operator.userId : null,
      repeat: dice % 3 === 0,
      from: dice % 7 < 3 ? then : undefined,
    }),
  removeOperator: ({ manager, operator }, { dice }) =>
    manager.patch(`/members/${operator.userId}`, { active: dice % 3 > 0 }),
  editShift: ({ manager, shifts }, { dice }) =>
    manager.patch(`/shifts/${shifts.A.id}`, { start: `0${3 + (dice % 6)}:00` }),
  markDayOff: ({ manager }, { then }) =>
    manager.post('/days-off', { date: then.slice(0, 10), label: 'Closed' }),
  undoDayOff: ({ manager }, { dice }) =>
    withOneOf(manager, '/days-off', dice, (id) => manager.call('DELETE', `/days-off/${id}`)),
};

const HOUR = 3_600_000;
const calls = fc.record({
  action: fc.constantFrom(...Object.keys(actions), 'count', 'count', 'reading', 'reading'),
  lateMs: fc.oneof(fc.constant(0), fc.nat(30 * HOUR)),
  loom: fc.nat(2),
  dice: fc.nat(999),
});
const rounds = fc.array(
  fc.tuple(fc.nat(7 * HOUR), fc.array(calls, { minLength: 2, maxLength: 5 })),
  {
    minLength: 10,
    maxLength: 20,
  },
);

const forgetCache = async (manager) => {
  const context = await catchUpFactory(backend.services, manager);
  const runs = await runsOnDates(context, DATES.from, DATES.to);
  await forgetRuns(context, runs);
  await markRunsStale(context, idsOf(runs));
};

it('keeps cached figures equal to recomputed ones, while writes race with reports', async () => {
  const property = fc.asyncProperty(rounds, async (someRounds) => {
    backend.setTime(at('07:00'));
    const built = await backend.aMill({ shifts: SHIFTS });
    const { manager, addLoom, addGateway } = built;
    const looms = [
      built.loom,
      await addLoom('L02'),
      await addLoom('L03', { counterMultiplier: 1 }),
    ];
    const mill = { ...built, looms, gateway: await addGateway([built.loom]) };
    const perform = ({ action, lateMs, loom, dice }) => {
      const time = Date.parse(backend.now()) - lateMs;
      const counter = Math.round((time - Date.parse('2027-01-01')) / 150);
      const then = new Date(time).toISOString();
      return actions[action](mill, { loom: looms[loom], then, dice, counter });
    };
    const figures = () =>
      Promise.all(
        ['/reports', '/reports/looms', '/reports/export.csv'].map((to) =>
          manager.report(DATES, to),
        ),
      );

    for (const [waitMs, someCalls] of someRounds) {
      backend.setTime(new Date(Date.parse(backend.now()) + waitMs).toISOString());
      await manager.freshToken();
      const responses = await Promise.all([actions.report(mill), ...someCalls.map(perform)]);
      expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    }

    const cached = await figures();
    await forgetCache(manager);
    expect(await figures()).toEqual(cached);
  });
  await fc.assert(property, { ...seeded(4), unbiased: true, endOnFailure: true });
});
