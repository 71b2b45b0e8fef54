import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { span, time } from '../../test/clock';
import { seeded } from '../../test/seeded';
import { Refusal } from '../refusal';
import { OPEN, overlap } from '../spans';
import { MINUTE } from '../time';
import { applyChanges } from './changes';
import { NEVER, timelineOf } from './history';
import * as rules from './rules';
import * as stoppageRules from './stoppageRules';

const running = { wokeAt: time('06:00'), stoppages: [], periods: [] };
const aStop = (start, end?) => ({
  id: start,
  kind: 'stoppage',
  ...span(start, end),
  breakdownAt: null,
  enteredBy: 'asha',
  endedBy: null,
});
const stopped = (start, end?) => ({ ...running, stoppages: [aStop(start, end)] });
const idle = (start) => ({ ...running, periods: [{ id: 'idle', kind: 'idle', ...span(start) }] });

// Each of these gives the history as its rule leaves it.
const { countLoom, idleLoom, resumeLoom, retireLoom, startLoom, stopLoom } = mapValues(
  { ...rules, ...stoppageRules },
  (rule) =>
    (history, ...more) =>
      applyChanges(history, rule(history, ...more)),
);

const moment = (clock) => ({
  at: time(clock),
  wakeFrom: time('06:00'),
  runEndAt: time('14:00'),
  weavingAgainBy: null,
});
const stop = (history, clock) => stopLoom(history, moment(clock), aStop(clock));

describe('a stoppage', () => {
  it('wakes a new loom from the start of the run', () => {
    expect(stop({ ...running, wokeAt: NEVER }, '07:00').wokeAt).toBe(time('06:00'));
  });

  it('cannot start inside one that has ended', () => {
    expect(() => stop(stopped('07:00', '07:30'), '07:10')).toThrow('Loom already stopped');
  });

  it('can start at the instant when another ends', () => {
    expect(stop(stopped('07:00', '07:30'), '07:30').stoppages).toHaveLength(2);
  });

  it('that arrives late ends where the next one starts', () => {
    expect(stop(stopped('08:00'), '07:00').stoppages[1]).toMatchObject(span('07:00', '08:00'));
  });

  it('that arrives late ends where the loom was set idle', () => {
    expect(stop(idle('08:00'), '07:00').stoppages).toMatchObject([span('07:00', '08:00')]);
  });

  it('that arrives late does not stop a loom that has since reported running', () => {
    const late = { ...moment('07:00'), weavingAgainBy: time('07:05') };

    expect(stopLoom(running, late, aStop('07:00')).stoppages[0].endAt).toBe(time('07:05'));
  });

  it('is refused on a loom that a person set idle', () => {
    expect(() => stop(idle('07:00'), '07:10')).toThrow('The loom is idle');
  });

  it.each([
    ['07:10', '07:10'],
    ['07:40', '07:30'],
  ])('that ended at 07:30 and is ended again at %s keeps %s', (again, kept) => {
    const history = resumeLoom(stopped('07:00', '07:30'), '07:00', time(again));

    expect(history.stoppages[0].endAt).toBe(time(kept));
  });

  it('ends when the loom is set idle', () => {
    expect(
      idleLoom(stopped('07:00'), moment('07:20'), idle('07:20').periods[0]).stoppages[0].endAt,
    ).toBe(time('07:20'));
  });

  it('ends when the loom is retired', () => {
    expect(retireLoom(stopped('07:00'), time('07:20')).stoppages[0].endAt).toBe(time('07:20'));
  });

  it('cannot be ended by Start', () => {
    expect(() => startLoom(stopped('07:00'), moment('07:10'))).toThrow('The loom is stopped');
  });
});

describe('a count', () => {
  it('is refused for a run that the loom sat out', () => {
    expect(() => countLoom(idle('13:00'), span('14:00', '15:00'))).toThrow('idle for the whole');
  });

  it('does not wake a loom that a person set idle', () => {
    expect(countLoom(idle('13:00'), span('06:00', '14:00'))).toEqual(idle('13:00'));
  });
});

describe('the history', () => {
  it('lets offline cover a stoppage without ending it', () => {
    const history = {
      ...stopped('07:00', '08:00'),
      periods: [{ kind: 'offline', ...span('07:10', '07:20') }],
    };

    const statuses = timelineOf(history, span('06:00', '09:00')).map(({ status }) => status);

    expect(statuses).toEqual(['running', 'stopped', 'offline', 'stopped', 'running']);
  });

  it('never holds overlapping records, in whatever order starts with no end arrive', () => {
    const moves = fc.constantFrom(
      startLoom,
      (history, when, id) =>
        idleLoom(history, when, { id, kind: 'idle', startAt: when.at, endAt: OPEN }),
      (history, when, id) =>
        stopLoom(history, when, { id, kind: 'stoppage', startAt: when.at, endAt: OPEN }),
    );
    const property = fc.property(fc.array(fc.tuple(moves, fc.nat(20))), (steps) => {
      let history = running;
      for (const [move, minute] of steps) {
        try {
          const when = { ...moment('07:00'), at: time('07:00') + minute * MINUTE };
          history = move(history, when, randomUUID());
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }

      const records = [...history.stoppages, ...history.periods];
      expect(records.filter((a) => records.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    });
    fc.assert(property, seeded(300));
  });
});
