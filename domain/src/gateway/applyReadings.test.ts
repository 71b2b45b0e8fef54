import { describe, expect, it } from 'vitest';

import { span, time } from '../../test/clock';
import { applyChanges } from '../status/changes';
import { NEVER } from '../status/history';
import { applyCounters, applyStatuses, freshReadings } from './applyReadings';

const setups = { current: { ratedPicksPerMin: 600, picksPerMetre: 2000 }, past: [] };
const state = {
  status: null,
  readingAt: null,
  runningAt: null,
  picksPerMin: 0,
  counter: { good: null, suspect: null, last: null },
};

const reading = (status, clock, more?) => ({ status, at: time(clock), counter: null, ...more });

const apply = (readings, records?) => {
  const history = { wokeAt: time('06:00'), stoppages: [], periods: [], ...records };
  return {
    ...applyCounters(state, readings, { setups, runs: [], now: time('08:00') }),
    history: applyChanges(
      history,
      applyStatuses(history, readings, () => 'new', state),
    ),
  };
};

const stopped = {
  stoppages: [
    {
      id: 'old',
      kind: 'stoppage',
      ...span('07:00'),
      breakdownAt: null,
      reasonId: 'warp',
      enteredBy: 'asha',
    },
  ],
};
const idle = { periods: [{ kind: 'idle', ...span('07:00') }] };

describe('a running reading', () => {
  it('wakes a new loom from its own time', () => {
    const readings = [reading('stopped', '07:00'), reading('running', '07:01')];

    expect(apply(readings, { wokeAt: NEVER }).history.wokeAt).toBe(time('07:01'));
  });

  it('wakes an idle loom', () => {
    const { history } = apply([reading('running', '07:05')], idle);

    expect(history.periods).toMatchObject([span('07:00', '07:05')]);
  });

  it('ends a stoppage that began before it', () => {
    const { history } = apply([reading('running', '07:05')], stopped);

    expect(history.stoppages).toMatchObject([span('07:00', '07:05')]);
  });

  it.each(['06:59', '07:00'])('from %s leaves a stoppage that began at 07:00', (clock) => {
    expect(apply([reading('running', clock)], stopped).history).toMatchObject(stopped);
  });
});

describe('a stopped reading', () => {
  it('opens one stoppage, however often it comes', () => {
    const { history } = apply([reading('stopped', '07:00'), reading('stopped', '07:01')]);

    expect(history.stoppages).toMatchObject([{ ...span('07:00'), reasonId: null }]);
  });

  it('opens none on an idle loom', () => {
    expect(apply([reading('stopped', '07:05')], idle).history.stoppages).toEqual([]);
  });

  it('keeps the reason that a person gave', () => {
    const { history } = apply(
      [reading('stopped', '07:05', { reason: { id: 'weft', kind: 'stop' } })],
      stopped,
    );

    expect(history).toMatchObject(stopped);
  });
});

describe('readings', () => {
  it('upgrade an open stop to a breakdown, and never back', () => {
    const readings = [reading('breakdown', '07:05'), reading('stopped', '07:06')];

    expect(apply(readings, stopped).history.stoppages).toMatchObject([
      { ...span('07:00'), breakdownAt: time('07:05') },
    ]);
  });

  it('give the rate between the last two', () => {
    const readings = [
      reading('running', '07:00', { counter: 0 }),
      reading('running', '07:01', { counter: 600 }),
      reading('running', '07:03', { counter: 1700 }),
    ];

    expect(apply(readings).state.picksPerMin).toBe(550);
  });

  it('give the rate between the last two different values of a counter that is slow to move', () => {
    const readings = [0, 0, 0, 1800].map((counter, minute) =>
      reading('running', `07:0${minute}`, { counter }),
    );

    expect(apply(readings).state.picksPerMin).toBe(600);
  });

  it('count across a failed read', () => {
    const readings = [
      reading('running', '07:00', { counter: 0 }),
      reading('running', '07:01'),
      reading('running', '07:02', { counter: 1200 }),
    ];

    expect(apply(readings).rises).toEqual([{ ...span('07:00', '07:02'), picks: 1200 }]);
  });

  it('are put in time order, without those that are not newer than the last', () => {
    const sent = ['07:03', '07:00', '07:01', '07:03'].map((clock) => reading('running', clock));

    const fresh = freshReadings({ ...state, readingAt: time('07:00') }, sent);

    expect(fresh.map(({ at }) => at)).toEqual([time('07:01'), time('07:03')]);
  });
});
