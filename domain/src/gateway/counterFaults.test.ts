import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { time } from '../../test/clock';
import { seeded } from '../../test/seeded';
import { MINUTE } from '../time';
import { applyCounters, freshReadings } from './applyReadings';
import { readBatch } from './readBatch';

const SPEED = 600;
const setups = { current: { ratedPicksPerMin: SPEED, picksPerMetre: 2000 }, past: [] };

/** A loom, its gateway, and what the server makes of their readings. */
const aGatewayLoom = () => {
  let state = { readingAt: null, counter: { good: null, suspect: null, last: null } };
  const loom = {
    now: time('06:00'),
    clockError: 0,
    counter: 100_000,
    woven: 0,
    hidden: 0,
    stored: 0,
    sent: [],
  };

  const read = (more?) => ({
    loom: 'L01',
    status: 'running',
    counter: loom.counter,
    at: loom.now + loom.clockError,
    ...more,
  });
  const send = (readings) => {
    const { now } = loom;
    const fresh = freshReadings(state, readBatch(readings, now).readings);
    const result = applyCounters(state, fresh, { setups, runs: [], now });
    state = result.state;
    loom.stored += sumBy(result.rises, (rise) => rise.picks);
    loom.sent.push(...readings);
  };
  const weave = (picks) => {
    loom.now += MINUTE;
    loom.counter += picks;
    loom.woven += picks;
  };
  /** One reading after each of these minutes. */
  const run = (minutes, more?) => {
    for (let minute = 0; minute < minutes; minute += 1) {
      weave(more?.status === 'stopped' ? 0 : SPEED);
      send([read(more)]);
    }
  };

  send([read()]);
  return Object.assign(loom, { read, send, weave, run });
};

// Each takes a size from 1 to 30.
const faults = {
  glitchToZero: (loom, size) => loom.run(size, { counter: 0 }),
  glitchUp: (loom, size) => loom.run(size, { counter: loom.counter + 5_000_000 }),
  oldValue: (loom, size) => loom.run(size, { counter: Math.floor(loom.counter / 2) }),
  asleep: (loom, size) => loom.run(size, { status: 'stopped', counter: 65_535 }),
  wrongWhileStopped: (loom, size) =>
    loom.run(size, { status: 'stopped', counter: loom.counter + 45_000 }),
  stale: (loom, size) => loom.run(size, { counter: loom.counter }),
  reset: (loom, size) => {
    loom.weave(SPEED);
    loom.counter = size * 20;
    loom.hidden += SPEED - loom.counter;
    loom.send([loom.read()]);
  },
  wrap: (loom, size) => {
    const wrapsAt = loom.counter + size * 20;
    loom.weave(SPEED);
    loom.counter -= wrapsAt;
    loom.send([loom.read({ wrapsAt })]);
  },
  resend: (loom, size) => loom.send(loom.sent.slice(-size)),
  outage: (loom, size) => {
    const backlog = range(size * 5).map(() => {
      loom.weave(SPEED);
      return loom.read();
    });
    loom.send(backlog);
  },
  outageWithoutBacklog: (loom, size) => range(size * 5).forEach(() => loom.weave(SPEED)),
  clockStep: (loom, size) => {
    loom.clockError = (size % 2 ? size : -size) * MINUTE;
    loom.run(size + 5);
    loom.clockError = 0;
  },
};

const someFaults = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(faults)), fc.integer({ min: 1, max: 30 })),
  { minLength: 1 },
);

it.each([1, 2, 3])(
  'stores what was woven through any faults, less what a reset hid (seed %d)',
  (seed) => {
    const property = fc.property(someFaults, (steps) => {
      const loom = aGatewayLoom();

      for (const [fault, size] of steps) {
        loom.run(4);
        faults[fault](loom, size);
      }
      loom.run(4);

      expect(loom.stored).toBe(loom.woven - loom.hidden);
    });

    fc.assert(property, seeded(100, seed));
  },
);
