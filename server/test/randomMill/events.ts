import { expect } from 'vitest';

import { ok } from '../backend';
import { OPENING, operatorOf } from './ledger';

// Each event is sent to the server and written into the ledger.

const GATEWAY_SPEED = 400;

const oneOf = (items, dice) => items[dice % items.length];
const between = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

/** The server must take the call exactly when the ledger would. */
const takenIf = async (isAllowed, pending) => {
  const { status, body } = await pending;
  expect(status, JSON.stringify(body)).toBeOneOf(isAllowed ? [200, 201] : [400, 409]);
  return isAllowed && body;
};

/** Replaces the state of a minute for as long as it lasts. */
const overwrite = ({ state }, from, next, until = state.length) => {
  const old = state[from];
  for (let minute = from; minute < until && state[minute] === old; minute += 1)
    state[minute] = next;
};

const wake = (loom, run, minute) => {
  if (minute < loom.wokeAt) loom.wokeAt = run?.minutes[0] ?? minute;
};

const stop = async ({ ledger, loom, manager, reasons }, { then, dice }, end?) => {
  const { id: reasonId, label } = oneOf(reasons, dice);
  const times = { at: ledger.iso(then), endAt: end && ledger.iso(end) };
  const call = manager.startStoppage(loom, { reasonId, ...times });
  const stored = await takenIf(loom.state[then] === 'running', call);
  if (!stored) return;
  const stoppage = { id: stored.id, start: then, reason: label };
  loom.stoppages.push(stoppage);
  overwrite(loom, then, stoppage, end);
  wake(loom, ledger.runAt(then), then);
};

const count = async ({ ledger, loom, manager, shifts }, { then, dice }, { by, namesRun }) => {
  const run = ledger.runAt(then);
  const elapsed = run?.minutes.filter((minute) => minute <= ledger.now) ?? [];
  const hasWorked = elapsed.some((minute) => !['idle', 'retired'].includes(loom.state[minute]));
  const isRetired = loom.state[namesRun ? elapsed[0] : then] === 'retired';
  const picks = 1 + dice * 37;
  const when =
    run && namesRun ? { shiftId: shifts[run.shift].id, date: run.date } : { at: ledger.iso(then) };
  const stored = await takenIf(hasWorked && !isRetired, (by ?? manager).count(loom, picks, when));
  if (!stored) return;
  const minute = namesRun ? Math.min(ledger.now, run.minutes.at(-1) + 1) : then;
  loom.counts.push({ id: stored.id, run, minute, by, picks, density: loom.density[minute] });
  wake(loom, run, run.minutes[0]);
};

const assignment =
  (more, write) =>
  async (mill, { then, dice }) => {
    const { ledger, shifts, operators, assign } = mill;
    const [loom, run] = [oneOf(ledger.looms, dice), ledger.runAt(then)];
    if (!run) return;
    const operator = oneOf([...operators, ...operators, null], dice);
    const name = { shiftId: shifts[run.shift].id, date: run.date };
    await assign(operator, [loom], { ...name, ...more(ledger.iso(then)) });
    write({ loom, run, operator, then, start: run.minutes[0], end: run.minutes.at(-1) + 1 });
  };

export const events = {
  stop,
  pastStop: (mill, step) =>
    step.then < mill.ledger.now &&
    stop(mill, step, Math.min(mill.ledger.now, step.then + 1 + (step.dice % 200))),

  endStop: async ({ ledger, loom, manager }, { then }) => {
    const stoppage = loom.stoppages.at(-1);
    if (!stoppage) return;
    const call = manager.endStoppage(stoppage, { at: ledger.iso(then) });
    const isTaken = await takenIf(then > stoppage.start, call);
    if (isTaken && loom.state[then] === stoppage) overwrite(loom, then, 'running');
  },

  changeReason: async ({ loom, manager, reasons }, { dice }) => {
    const stoppage = oneOf(loom.stoppages, dice);
    if (!stoppage) return;
    await ok(manager.patch(`/stoppages/${stoppage.id}`, { reasonId: reasons[0].id }));
    stoppage.reason = reasons[0].label;
  },

  voidStop: async ({ loom, manager }, { dice }) => {
    const [stoppage] = loom.stoppages.splice(dice % loom.stoppages.length, 1);
    if (!stoppage) return;
    await ok(manager.write(`/stoppages/${stoppage.id}/void`, { note: 'Mistake' }));
    overwrite(loom, stoppage.start, 'running');
  },

  idle: async ({ ledger: { now }, loom, manager }) => {
    const isTaken = await takenIf(loom.state[now] !== 'retired', manager.idle(loom));
    if (isTaken) overwrite(loom, now, 'idle');
  },

  start: async ({ ledger: { now, runAt }, loom, manager }) => {
    if (!(await takenIf(['running', 'idle'].includes(loom.state[now]), manager.start(loom))))
      return;
    overwrite(loom, now, 'running');
    wake(loom, runAt(now), now);
  },

  retireOrBringBack: async ({ ledger: { now }, loom, manager }, { dice }) => {
    const retired = loom.state[now] !== 'retired';
    if (retired && dice % 3 > 0) return;
    await ok(manager.patch(`/looms/${loom.id}`, { retired }));
    // A loom that never worked comes back new, which `wokeAt` already says.
    const back = loom.wokeAt > now && !loom.wasIdle ? 'running' : 'idle';
    if (retired) loom.wasIdle = loom.state[now] === 'idle';
    overwrite(loom, now, retired ? 'retired' : back);
  },

  changeRates: async ({ ledger: { now, looms }, manager }, { dice }) => {
    const loom = oneOf(looms, dice);
    const rates = { ratedPicksPerMin: 450 + dice, picksPerMetre: oneOf([1000, 2500], dice) };
    await ok(manager.patch(`/looms/${loom.id}`, rates));
    loom.rate.fill(rates.ratedPicksPerMin, now);
    loom.density.fill(rates.picksPerMetre, now);
  },

  count: (mill, step) => count(mill, step, {}),
  countNamedRun: (mill, step) => count(mill, step, { namesRun: true }),
  countAsOperator: (mill, step) => {
    const run = mill.ledger.runAt(step.then);
    return count(mill, step, { by: run && operatorOf(mill.loom, run, step.then) });
  },

  voidCount: async ({ loom, manager }, { dice }) => {
    const [entry] = loom.counts.splice(dice % loom.counts.length, 1);
    if (entry) await ok(manager.write(`/production/${entry.id}/void`, { note: 'Mistake' }));
  },

  assignOnce: assignment(
    () => ({}),
    ({ loom, operator, start, end }) => loom.standIn.fill(operator, start, end),
  ),
  handOver: assignment(
    (from) => ({ from }),
    ({ loom, operator, then, end }) => loom.standIn.fill(operator, then, end),
  ),
  assignRepeating: assignment(
    () => ({ repeat: true }),
    ({ loom, run, operator, start, end }) => {
      loom.standIn.fill(undefined, start, end);
      loom.repeating.push({ ...run, operator });
    },
  ),

  markOrUndoDayOff: async ({ ledger, manager }, { then }) => {
    const date = ledger.scheduledAt(then)?.date;
    if (!date) return;
    if (ledger.daysOff.has(date)) {
      await ok(manager.call('DELETE', `/days-off/${ledger.daysOff.get(date)}`));
      ledger.daysOff.delete(date);
      return;
    }
    const hasPicks = ledger.looms.some(
      ({ counts, gatewayPicks }) =>
        counts.some(({ run }) => run.date === date) ||
        gatewayPicks.some((picks, minute) => picks && ledger.runAt(minute)?.date === date),
    );
    const stored = await takenIf(!hasPicks, manager.post('/days-off', { date, label: 'Closed' }));
    if (stored) ledger.daysOff.set(date, stored.id);
  },

  reading: async ({ ledger, wired: loom, gateway }, { then, dice }) => {
    if (then <= (loom.readAt ?? OPENING)) return;
    const gap = between(loom.readAt ?? then, then);
    const inRuns = gap.filter(ledger.runAt);
    for (const minute of inRuns.length > 0 ? inRuns : gap)
      loom.gatewayPicks[minute] = GATEWAY_SPEED;
    const counter = loom.gatewayPicks.reduce((sum, picks) => sum + picks);
    const status = loom.readAt ? oneOf(['running', 'stopped'], dice) : 'running';
    await ok(gateway.send([{ loom: loom.code, status, counter, at: ledger.iso(then) }]));

    loom.readAt = then;
    wake(loom, undefined, then);
    if (status === 'running') overwrite(loom, then, 'running');
    else if (loom.state[then] === 'running') overwrite(loom, then, { reason: 'Unassigned' });
  },
};
