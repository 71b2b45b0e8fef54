import { pickBy, range } from 'es-toolkit';
import { expect } from 'vitest';

import { ok } from '../backend';
import { OPENING, operatorOf, redrawSetups, stoppageAt, wokeAtOf } from './ledger';

// Each event is sent to the server and written into the ledger.

const GATEWAY_SPEED = 400;

const oneOf = (items, dice) => items[dice % items.length];

/** The server must take the call exactly when the ledger would. */
const takenIf = async (isAllowed, pending) => {
  const { status, body } = await pending;
  expect(status, JSON.stringify(body)).toBeOneOf(isAllowed ? [200, 201] : [400, 409]);
  return isAllowed && body;
};

/** Replaces the state of a minute for as long as it lasts. */
const overwrite = ({ state }, from, next) => {
  const old = state[from];
  for (let minute = from; state[minute] === old; minute += 1) state[minute] = next;
};

const isOff = (loom, minute) => loom.state[minute] !== 'running';

/** A manual loom that wakes in a run has capacity from the start of it. */
const wakesAt = (ledger, minute) => ledger.runAt(minute)?.minutes[0] ?? minute;

/** A late stop with no end lasts until the next stop, the next idle time, or the end of its run. */
const guessedEnd = (ledger, loom, start) => {
  const laterRunStarts = loom.counts
    .map(({ run }) => run.minutes[0])
    .filter((minute) => minute > start);
  const ownRunEnd = (ledger.runAt(start)?.minutes.at(-1) ?? Infinity) + 1;
  return Math.min(
    ...loom.stoppages.map((other) => other.start).filter((minute) => minute > start),
    range(start, ledger.now + 1).find((minute) => isOff(loom, minute)) ?? Infinity,
    ...laterRunStarts,
    laterRunStarts.length > 0 ? ownRunEnd : Infinity,
  );
};

const stop = async ({ ledger, loom, manager, reasons }, { then, dice }, end?) => {
  const { id: reasonId, label: reason } = oneOf(reasons, dice);
  const times = { at: ledger.iso(then), endAt: end && ledger.iso(end) };
  const isAllowed = end
    ? loom.state[then] !== 'retired' && range(then, end).some((minute) => !isOff(loom, minute))
    : !isOff(loom, then) && !stoppageAt(loom, then);
  const stored = await takenIf(isAllowed, manager.startStoppage(loom, { reasonId, ...times }));
  if (!stored) return;
  loom.stoppages.push({
    id: stored.id,
    start: then,
    end: end ?? guessedEnd(ledger, loom, then),
    wasGivenEnd: end !== undefined,
    reasonId,
    reason,
    wakesAt: wakesAt(ledger, then),
  });
};

const endStoppagesAt = ({ stoppages }, now) => {
  for (const stoppage of stoppages) stoppage.end = Math.min(stoppage.end, now);
};

const count = async ({ ledger, loom, manager, shifts }, { then, dice }, { by, namesRun }) => {
  const run = ledger.runAt(then);
  const elapsed = run?.minutes.filter((minute) => minute <= ledger.now) ?? [];
  const hasWorked = elapsed.some((minute) => !isOff(loom, minute));
  const minute = run && namesRun ? Math.min(ledger.now, run.minutes.at(-1) + 1) : then;
  const isRetired = [minute, namesRun ? elapsed[0] : minute].every(
    (one) => loom.state[one] === 'retired',
  );
  const picks = 1 + dice * 37;
  const when =
    run && namesRun ? { shiftId: shifts[run.shift].id, date: run.date } : { at: ledger.iso(then) };
  const stored = await takenIf(hasWorked && !isRetired, (by ?? manager).count(loom, picks, when));
  if (!stored) return;
  loom.counts.push({ id: stored.id, run, minute, by, picks, wakesAt: run.minutes[0] });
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
    const wasEndedByIdling = stoppage.end <= ledger.now && isOff(loom, stoppage.end);
    const hasTrueEnd = stoppage.wasGivenEnd || wasEndedByIdling;
    if (isTaken && (then <= stoppage.end || !hasTrueEnd))
      Object.assign(stoppage, { end: then, wasGivenEnd: true });
  },

  changeReason: async ({ loom, manager, reasons }, { dice }) => {
    const stoppage = oneOf(loom.stoppages, dice);
    if (!stoppage) return;
    await ok(manager.patch(`/stoppages/${stoppage.id}`, { reasonId: reasons[0].id }));
    Object.assign(stoppage, { reasonId: reasons[0].id, reason: reasons[0].label });
  },

  voidStop: async ({ loom, manager }, { dice }) => {
    const [stoppage] = loom.stoppages.splice(dice % loom.stoppages.length, 1);
    if (stoppage) await ok(manager.void('stoppages', stoppage));
  },

  idle: async ({ ledger: { now }, loom, manager }) => {
    if (!(await takenIf(loom.state[now] !== 'retired', manager.idle(loom)))) return;
    overwrite(loom, now, 'idle');
    endStoppagesAt(loom, now);
  },

  start: async ({ ledger, loom, manager }) => {
    const { now } = ledger;
    if (
      !(await takenIf(loom.state[now] !== 'retired' && !stoppageAt(loom, now), manager.start(loom)))
    )
      return;
    overwrite(loom, now, 'running');
    loom.starts.push({ wakesAt: wakesAt(ledger, now) });
  },

  retireOrBringBack: async ({ ledger: { now }, loom, manager }, { dice }) => {
    const retired = loom.state[now] !== 'retired';
    if (retired && dice % 3 > 0) return;
    await ok(manager.patch(`/looms/${loom.id}`, { retired }));
    // A loom that never worked comes back new, which its lack of records already says.
    const back = wokeAtOf(loom) > now && !loom.wasIdle ? 'running' : 'idle';
    if (retired) loom.wasIdle = loom.state[now] === 'idle';
    overwrite(loom, now, retired ? 'retired' : back);
    endStoppagesAt(loom, now);
  },

  changeRates: async ({ ledger: { now, looms }, manager }, { dice }) => {
    const loom = oneOf(looms, dice);
    const rates = { ratedPicksPerMin: 450 + dice, picksPerMetre: oneOf([1000, 2500], dice) };
    await ok(manager.patch(`/looms/${loom.id}`, rates));
    // An edit holds only what it changes.
    const values = pickBy(
      { rate: rates.ratedPicksPerMin, density: rates.picksPerMetre },
      (value, field) => value !== loom[field][now],
    );
    loom.setups.push({ minute: now, ...values });
    redrawSetups(loom);
  },

  changeStyle: async ({ ledger, manager, styles }, { then, dice }) => {
    const looms = ledger.looms.slice(dice % 3);
    const { id: styleId, name, picksPerMetre, ratedPicksPerMin: rate } = oneOf(styles, dice);
    const { id } = await ok(
      manager.write('/style-changes', {
        styleId,
        loomIds: looms.map((loom) => loom.id),
        at: ledger.iso(then),
      }),
    );
    for (const loom of looms) {
      loom.setups.push({
        id,
        minute: then,
        style: name,
        density: picksPerMetre,
        ...(rate && { rate }),
      });
      redrawSetups(loom);
    }
  },

  voidStyleChange: async ({ ledger: { looms }, manager }, { dice }) => {
    const change = oneOf(
      looms[2].setups.filter(({ id }) => id),
      dice,
    );
    if (!change) return;
    await ok(manager.void('style-changes', change));
    for (const loom of looms) {
      loom.setups = loom.setups.filter(({ id }) => id !== change.id);
      redrawSetups(loom);
    }
  },

  count: (mill, step) => count(mill, step, {}),
  countNamedRun: (mill, step) => count(mill, step, { namesRun: true }),
  countAsOperator: (mill, step) => {
    const run = mill.ledger.runAt(step.then);
    return count(mill, step, { by: run && operatorOf(mill.loom, run, step.then) });
  },

  voidCount: async ({ loom, manager }, { dice }) => {
    const [entry] = loom.counts.splice(dice % loom.counts.length, 1);
    if (entry) await ok(manager.void('production', entry));
  },

  correctCount: async ({ loom, manager }, { dice }) => {
    const entry = oneOf(loom.counts, dice);
    if (!entry) return;
    entry.picks = 1 + dice * 41;
    entry.id = (await ok(manager.count(loom, entry.picks, { replaces: entry.id }))).id;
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
    const hasCounts = ledger.looms.some(({ counts }) =>
      counts.some(({ run }) => run.date === date),
    );
    const stored = await takenIf(!hasCounts, manager.post('/days-off', { date, label: 'Closed' }));
    if (stored) ledger.daysOff.set(date, stored.id);
  },

  reading: async ({ ledger, wired: loom, gateway }, { then, dice }) => {
    if (then <= (loom.readAt ?? OPENING)) return;
    const gap = range(loom.readAt ?? then, then);
    const inRuns = gap.filter(ledger.runAt);
    for (const minute of inRuns.length > 0 ? inRuns : gap)
      loom.gatewayPicks[minute] = GATEWAY_SPEED;
    const counter = loom.gatewayPicks.reduce((sum, picks) => sum + picks);
    const status = loom.readAt ? oneOf(['running', 'stopped'], dice) : 'running';
    await ok(gateway.send([{ loom: loom.code, status, counter, at: ledger.iso(then) }]));

    loom.readAt = then;
    loom.starts.push({ wakesAt: then });
    if (status === 'running') endStoppagesAt(loom, then);
    else if (!stoppageAt(loom, then))
      loom.stoppages.push({ start: then, end: Infinity, reason: 'Unassigned' });
  },
};
