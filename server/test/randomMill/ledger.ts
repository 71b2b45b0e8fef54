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
  wokeAt: Infinity,
  /** Each minute holds 'running', 'idle', 'retired' or a stoppage. */
  state: MINUTES.map(() => 'running'),
  rate: MINUTES.map(() => 600),
  density: MINUTES.map(() => 2000),
  gatewayPicks: MINUTES.map(() => 0),
  /** Where this is undefined, the repeating assignments decide. */
  standIn: MINUTES.map(() => undefined),
  repeating: [],
  counts: [],
  stoppages: [],
});

export const operatorOf = (loom, run, minute) =>
  loom.standIn[minute] !== undefined
    ? loom.standIn[minute]
    : loom.repeating
        .filter(({ shift, date }) => shift === run.shift && date <= run.date)
        .toSorted((a, b) => a.date.localeCompare(b.date))
        .at(-1)?.operator;

const linesOfLoom = (ledger, loom) => {
  const lines = [];
  const add = (run, operator, figures) =>
    lines.push({ run, code: loom.code, operatorId: operator?.userId ?? null, ...figures });
  const counted = new Set();

  for (const minute of MINUTES.slice(loom.wokeAt, ledger.now + 1)) {
    const [run, state] = [ledger.runAt(minute), loom.state[minute]];
    if (!run || state === 'retired') continue;
    const operator = operatorOf(loom, run, minute);
    if (state.reason && !counted.has(state)) add(run, operator, { stops: 1, reason: state.reason });
    counted.add(state);
    if (minute === ledger.now) break;

    add(run, operator, state === 'idle' ? { idle: 1 } : { capacity: loom.rate[minute] });
    if (state.reason) add(run, operator, { down: 1, reason: state.reason });
    const picks = loom.gatewayPicks[minute];
    if (picks) add(run, operator, { picks, density: loom.density[minute] });
  }

  for (const { run, minute, by, picks, density } of loom.counts) {
    const moments = run.minutes.includes(minute) ? [minute] : run.minutes;
    const holder = moments.map((moment) => operatorOf(loom, run, moment)).findLast(Boolean);
    add(run, by ?? holder, { picks, density });
  }
  return lines;
};

export const linesOf = (ledger) => ledger.looms.flatMap((loom) => linesOfLoom(ledger, loom));

/** In whole numbers throughout, so that halves round exactly. Every density divides 10,000. */
export const totalOf = (lines) => {
  const sum = (valueOf) => lines.reduce((total, line) => total + (valueOf(line) || 0), 0);
  const tenths = (over, under) => Math.floor((20 * over + under) / (2 * under)) / 10;
  const [picks, capacity] = [sum((line) => line.picks), sum((line) => line.capacity)];
  const tenThousandths = sum((line) => (line.picks * 10_000) / line.density);
  return {
    picks,
    metres: tenths(tenThousandths, 10_000),
    efficiencyPct: capacity ? Math.min(100, tenths(100 * picks, capacity)) : null,
    downtimeMinutes: sum((line) => line.down),
    idleMinutes: sum((line) => line.idle),
    stoppageCount: sum((line) => line.stops),
  };
};
