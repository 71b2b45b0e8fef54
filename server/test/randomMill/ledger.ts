import { range, sortBy } from 'es-toolkit';

// A mill as a clerk would keep it: one line for each loom and minute.
// It shares no code with the server, so that it can be the judge of the server's figures.

const DAY = 24 * 60;
const MINUTES = Array.from({ length: 9 * DAY }, (_, minute) => minute);

/** The minute at which the factory is created. The run under way may have begun before it. */
export const OPENING = 2 * DAY;

const dayBefore = (date) => new Date(Date.parse(date) - 1).toISOString().slice(0, 10);

const runsByMinute = (timeZone, shifts, instantOf) => {
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const runs = {};
  const byMinute = MINUTES.map((minute) => {
    const [today, time] = clock.format(instantOf(minute)).split(' ');
    const shift = shifts.find(({ start, end }) =>
      start < end ? start <= time && time < end : start <= time || time < end,
    );
    if (!shift) return undefined;
    const date = time >= shift.start ? today : dayBefore(today);
    const run = (runs[date + shift.name] ??= { date, shift: shift.name, minutes: [] });
    run.minutes.push(minute);
    return run;
  });
  return byMinute.map((run) => (run?.minutes.at(-1) >= OPENING ? run : undefined));
};

export const aLedger = ({ timeZone, opensAt, shifts }) => {
  const instantOf = (minute) => new Date(Date.parse(opensAt) + (minute - OPENING) * 60_000);
  const runs = runsByMinute(timeZone, shifts, instantOf);
  const daysOff = new Map();
  return {
    now: OPENING,
    looms: [],
    daysOff,
    iso: (minute) => instantOf(minute).toISOString(),
    scheduledAt: (minute) => runs[minute],
    runAt: (minute) => (daysOff.has(runs[minute]?.date) ? undefined : runs[minute]),
  };
};

export const aLoomPage = ({ id, code }) => ({
  id,
  code,
  /** When it was started, by hand or by its gateway. */
  starts: [],
  /** Each minute holds 'running', 'idle' or 'retired'. Stoppages are kept apart, as they were entered. */
  state: MINUTES.map(() => 'running'),
  /** Edits and style changes, as they were entered. `redrawSetups` makes the next three of them. */
  setups: [],
  rate: MINUTES.map(() => 600),
  density: MINUTES.map(() => 2000),
  style: MINUTES.map(() => ''),
  gatewayPicks: MINUTES.map(() => 0),
  /** Where this is undefined, the repeating assignments decide. */
  standIn: MINUTES.map(() => undefined),
  repeating: [],
  counts: [],
  stoppages: [],
});

export const redrawSetups = (loom) => {
  for (const { minute, ...values } of [
    { minute: 0, rate: 600, density: 2000, style: '' },
    ...sortBy(loom.setups, ['minute']),
  ]) {
    for (const field of ['rate', 'density', 'style'])
      if (field in values) loom[field].fill(values[field], minute);
  }
};

export const operatorOf = (loom, run, minute) =>
  loom.standIn[minute] !== undefined
    ? loom.standIn[minute]
    : loom.repeating
        .filter(({ shift, date }) => shift === run.shift && date <= run.date)
        .toSorted((a, b) => a.date.localeCompare(b.date))
        .at(-1)?.operator;

export const wokeAtOf = ({ starts, counts, stoppages }) =>
  Math.min(...[...starts, ...counts, ...stoppages].map(({ wakesAt }) => wakesAt ?? Infinity));

/** Of the stoppages that hold a minute, the one that began first. */
export const stoppageAt = ({ stoppages }, minute) =>
  stoppages
    .filter(({ start, end }) => start <= minute && minute < end)
    .sort(
      (a, b) =>
        a.start - b.start ||
        b.end - a.end ||
        `${b.reasonId} ${b.id}`.localeCompare(`${a.reasonId} ${a.id}`),
    )[0];

const isRunning = (loom, minute) =>
  minute >= wokeAtOf(loom) && loom.state[minute] === 'running' && !stoppageAt(loom, minute);

/** A run's counts, with those that are parts of one count together. */
const countGroupsOf = (loom, run) => {
  const creditAt = (minute) =>
    [
      operatorOf(loom, run, minute)?.userId,
      loom.rate[minute],
      loom.density[minute],
      loom.style[minute],
    ].join();
  const changesBetween = (from, to) =>
    range(from, to).some((minute) => creditAt(minute) !== creditAt(minute - 1));
  const groups = [];
  for (const count of sortBy(
    loom.counts.filter((other) => other.run === run),
    ['minute'],
  )) {
    const last = groups.at(-1);
    if (
      last &&
      count.minute - last.counts[0].minute <= 10 &&
      !changesBetween(last.end, count.minute)
    ) {
      last.end = count.minute;
      last.counts.push(count);
    } else {
      groups.push({ start: last?.end ?? run.minutes[0], end: count.minute, counts: [count] });
    }
  }
  return groups;
};

const minutesWovenIn = (loom, run, { start, end }) => {
  if (start === end) return [Math.min(end, run.minutes.at(-1))];
  const running = range(start, end).filter((minute) => isRunning(loom, minute));
  return running.length > 0 ? running : range(start, end);
};

/** The first minute of the run under way that is not counted yet. */
const uncountedFrom = (ledger, loom) => {
  const run = ledger.runAt(ledger.now);
  if (!run || loom.isWired) return Infinity;
  const from = countGroupsOf(loom, run).at(-1)?.end ?? run.minutes[0];
  return range(from, ledger.now + 1).some((minute) => isRunning(loom, minute)) ? from : Infinity;
};

const linesOfLoom = (ledger, loom) => {
  const lines = [];
  const add = (minute, operator, figures) =>
    lines.push({
      run: ledger.runAt(minute),
      style: loom.style[minute],
      code: loom.code,
      operatorId: operator?.userId ?? null,
      ...figures,
    });
  const counted = new Set();
  const firstUncounted = uncountedFrom(ledger, loom);

  for (const minute of MINUTES.slice(wokeAtOf(loom), ledger.now + 1)) {
    const [run, state] = [ledger.runAt(minute), loom.state[minute]];
    if (!run || state === 'retired') continue;
    const operator = operatorOf(loom, run, minute);
    const stoppage = state === 'running' && stoppageAt(loom, minute);
    if (stoppage && !counted.has(stoppage))
      add(minute, operator, { stops: 1, reason: stoppage.reason });
    counted.add(stoppage);
    if (minute === ledger.now) break;

    const capacity = loom.rate[minute];
    add(
      minute,
      operator,
      state === 'idle'
        ? { idle: 1 }
        : { capacity, uncounted: minute >= firstUncounted && capacity },
    );
    if (stoppage) add(minute, operator, { down: 1, reason: stoppage.reason });
    const picks = loom.gatewayPicks[minute];
    if (picks) add(minute, operator, { picks, density: loom.density[minute] });
  }

  for (const run of new Set(loom.counts.map((count) => count.run))) {
    for (const group of countGroupsOf(loom, run)) {
      const minutes = minutesWovenIn(loom, run, group);
      for (const { by, picks } of group.counts) {
        for (const minute of minutes) {
          add(minute, by ?? operatorOf(loom, run, minute), {
            picks: picks / minutes.length,
            density: loom.density[minute],
          });
        }
      }
    }
  }
  return lines;
};

export const linesOf = (ledger) => ledger.looms.flatMap((loom) => linesOfLoom(ledger, loom));

/** Unrounded. The ledger splits picks into fractions, where the server keeps them whole. */
export const totalOf = (lines) => {
  const sum = (valueOf) => lines.reduce((total, line) => total + (valueOf(line) || 0), 0);
  const [picks, uncounted] = [sum((line) => line.picks), sum((line) => line.uncounted)];
  const capacity = sum((line) => line.capacity) - uncounted;
  const isUnknown = capacity === 0 || (picks === 0 && uncounted > 0);
  return {
    picks,
    metres: sum((line) => line.picks / line.density),
    efficiencyPct: isUnknown ? null : Math.min(100, (100 * picks) / capacity),
    downtimeMinutes: sum((line) => line.down),
    idleMinutes: sum((line) => line.idle),
    stoppageCount: sum((line) => line.stops),
  };
};
