import { groupBy, sumBy, zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { seeded } from '../../../domain/test/seeded';
import { ok } from '../backend';
import { backendForFile } from '../backendForFile';
import { events } from './events';
import { aLedger, aLoomPage, linesOf, OPENING, stoppageAt, totalOf, wokeAtOf } from './ledger';

const backend = backendForFile();

const shiftsAt = (...times) =>
  times.map(([start, end], index) => ({ name: 'ABC'[index], start, end }));

const schedules = fc.constantFrom(
  shiftsAt(['06:00', '14:00'], ['14:00', '22:00'], ['22:00', '06:00']),
  shiftsAt(['08:00', '17:30'], ['20:15', '05:00']),
  shiftsAt(['06:30', '06:30']),
);

const COMMON_EVENTS = [
  'reading',
  'reading',
  'start',
  'stop',
  'endStop',
  'assignRepeating',
  'changeStyle',
];
const steps = fc.array(
  fc.record({
    event: fc.constantFrom(...Object.keys(events), ...COMMON_EVENTS),
    wait: fc.oneof(fc.integer({ min: 1, max: 150 }), fc.constant('until the half hour')),
    late: fc.oneof(fc.constantFrom(0, 0, 30, 60), fc.nat(900)),
    loom: fc.nat(1),
    dice: fc.nat(999),
  }),
  { minLength: 30, maxLength: 60 },
);

const liveThrough = async (setting, someSteps) => {
  backend.setTime(setting.opensAt);
  const built = await backend.aMill(setting);
  const { manager, addLooms, addMember, addGateway } = built;
  const ledger = aLedger(setting);
  ledger.looms = [built.loom, ...(await addLooms(2))].map(aLoomPage);
  ledger.looms[2].isWired = true;
  const dates = { from: ledger.iso(0).slice(0, 10), to: ledger.iso(5 * OPENING).slice(0, 10) };
  const mill = {
    ...built,
    ledger,
    wired: ledger.looms[2],
    gateway: await addGateway([ledger.looms[2]]),
    operators: [built.operator, await addMember('operator', 'Relief')],
    reasons: [built.reason, await ok(manager.post('/stop-reasons', { label: 'Weft break' }))],
    styles: [
      await ok(manager.post('/styles', { name: 'Poplin', picksPerMetre: 1600 })),
      await ok(
        manager.post('/styles', { name: 'Satin', picksPerMetre: 3200, ratedPicksPerMin: 520 }),
      ),
    ],
    read: (path?, filters?) => manager.report({ ...dates, ...filters }, path),
  };

  for (const { event, wait, late, loom, dice } of someSteps) {
    ledger.now += Number(wait) || 30 - (ledger.now % 30);
    backend.setTime(ledger.iso(ledger.now));
    // A report caches the ended runs, which the event may then reach into.
    if (late > 60) await mill.read();
    const then = Math.max(OPENING, ledger.now - late);
    await events[event]({ ...mill, loom: ledger.looms[loom] }, { then, dice });
  }
  return mill;
};

const toATenth = (value) => (value === null ? null : expect.closeTo(value, 0.6));

/** What the server may say for these lines: it shares counts out in whole picks, and rounds to tenths. */
const figuresOf = (lines) => {
  const { picks, metres, efficiencyPct, ...exact } = totalOf(lines);
  return {
    ...exact,
    picks: expect.closeTo(picks, -0.8),
    metres: toATenth(metres),
    efficiencyPct: toATenth(efficiencyPct),
  };
};

const isBlank = (row) => Object.entries(totalOf([])).every(([key, none]) => row[key] === none);

const totalsBy = (lines, keyOf) =>
  Object.values(groupBy(lines, (line) => JSON.stringify(keyOf(line))))
    .filter((group) => !isBlank(totalOf(group)))
    .map((group) => ({ ...keyOf(group[0]), ...figuresOf(group) }));

/** Rows with nothing in them may be listed or left out. */
const expectRows = (rows, expected) => {
  expect(rows).toEqual(expect.arrayContaining(expected.map((row) => expect.objectContaining(row))));
  expect(rows.filter((row) => !isBlank(row))).toHaveLength(expected.length);
};

const checkReports = async ({ read, operator, shifts, styles }, lines) => {
  const report = await read();
  expect(report).toMatchObject({ ...figuresOf(lines), picks: Math.round(totalOf(lines).picks) });
  expectRows(
    report.operators,
    totalsBy(lines, ({ operatorId }) => ({ operatorId })),
  );
  expectRows(
    report.days,
    totalsBy(lines, ({ run }) => ({ date: run.date })),
  );
  expectRows(
    report.shifts,
    totalsBy(lines, ({ run }) => ({ name: run.shift })),
  );
  expectRows(
    (await read('/reports/looms')).looms,
    totalsBy(lines, ({ code }) => ({ code })),
  );

  expectRows(
    report.styles,
    totalsBy(lines, ({ style }) => ({ name: style || 'No style' })),
  );
  expect(sumBy(report.styles, ({ picks }) => picks)).toBe(report.picks);
  expect(await read('/reports', { styleId: styles[1].id })).toMatchObject(
    figuresOf(lines.filter(({ style }) => style === 'Satin')),
  );

  const reasons = totalsBy(lines, ({ reason }) => ({ reason })).filter(({ reason }) => reason);
  expect(report.reasons.map(({ label, minutes, count }) => [label, minutes, count]).sort()).toEqual(
    reasons.map((row) => [row.reason, row.downtimeMinutes, row.stoppageCount]).sort(),
  );

  const { woven, notCounted, unexplained } = report.capacity;
  expect(
    report.reasons.reduce(
      (sum, { lostPicks }) => sum + lostPicks,
      woven + notCounted + unexplained,
    ),
  ).toBe(lines.reduce((sum, { capacity = 0 }) => sum + capacity, 0));

  const filters = { shiftId: shifts.A.id, operatorId: operator.userId };
  expect(await read('/reports', filters)).toMatchObject(
    figuresOf(
      lines.filter((line) => line.run.shift === 'A' && line.operatorId === operator.userId),
    ),
  );
};

const checkCsv = async ({ read, operators }, lines) => {
  const rows = totalsBy(lines, ({ run, code, operatorId, style }) => {
    const { name = 'No operator', email } =
      operators.find((one) => one.userId === operatorId) ?? {};
    return { heading: [run.date, run.shift, code, '', name, email, style].join() };
  });

  const csv = (await read('/reports/export.csv')).split('\r\n').slice(1, -1);
  const names = Object.keys(totalOf([]));
  const parsed = csv.map((line) => {
    const cells = line.split(',');
    const figures = cells
      .slice(7, 7 + names.length)
      .map((cell) => (cell === '' ? null : Number(cell)));
    return { heading: cells.slice(0, 7).join(), ...zipObject(names, figures) };
  });
  expectRows(parsed, rows);
};

const checkFloor = async ({ ledger, manager }, lines) => {
  const current = lines.filter(({ run }) => run === ledger.runAt(ledger.now));
  const floor = await manager.floor();
  expect(floor.efficiencyPct).toEqual(figuresOf(current).efficiencyPct);

  for (const loom of ledger.looms) {
    // A loom's own figure leaves no time out.
    const total = figuresOf(
      current.filter(({ code }) => code === loom.code).map((line) => ({ ...line, uncounted: 0 })),
    );
    const isWorking = wokeAtOf(loom) <= ledger.now && loom.state[ledger.now] === 'running';
    const ifWorking = stoppageAt(loom, ledger.now) ? 'stopped' : 'running';
    const status = isWorking ? ifWorking : 'idle';
    const detail = await manager.detail(loom);
    expect(detail).toMatchObject({ ...total, status });
    expect(detail).toMatchObject(floor.looms.find(({ id }) => id === loom.id) ?? { retired: true });
  }
};

it.each([
  ['Europe/Rome', '2027-03-27T11:00:00Z'],
  ['America/New_York', '2027-11-06T15:00:00Z'],
  ['Asia/Kolkata', '2027-01-11T20:00:00Z'],
])('agrees with a minute-by-minute ledger of a mill in %s from %s', async (timeZone, opensAt) => {
  const property = fc.asyncProperty(schedules, steps, async (shifts, someSteps) => {
    const mill = await liveThrough({ timeZone, opensAt, shifts }, someSteps);

    const lines = linesOf(mill.ledger);
    await checkReports(mill, lines);
    await checkCsv(mill, lines);
    await checkFloor(mill, lines);
  });
  await fc.assert(property, { ...seeded(3, timeZone.length), unbiased: true, endOnFailure: true });
});
