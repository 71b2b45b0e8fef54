import { describe, expect, it } from 'vitest';

import { span, time } from '../../test/clock';
import { efficiencyPct } from '../efficiency';
import { OPEN } from '../spans';
import { HOUR, MINUTE } from '../time';
import { splitCapacity } from './capacitySplit';
import { runFigures } from './runFigures';
import { runOutAt } from './runOut';
import { speedChart } from './speed';

const run = { ...span('06:00', '14:00'), previousEndAt: time('02:00') };
const records = ({ stoppages = [], periods = [], ...more }) => ({
  history: { wokeAt: 0, stoppages, periods },
  setups: { current: { ratedPicksPerMin: 600, picksPerMetre: 2000 }, past: [] },
  operatorPeriods: [],
  beams: [],
  counts: [],
  buckets: [],
  handCountedUntil: OPEN,
  ...more,
});
const figuresOf = (given) => runFigures(run, records(given), time('20:00')).rows;
const noPanel = { runMinutes: null, stops: null, picksPerMin: null };
const count = (clock, picks) => ({
  id: clock,
  at: time(clock),
  picks,
  metres: null,
  operatorId: null,
  ...noPanel,
});
const operatorPeriods = [
  { operatorId: 'asha', ...span('06:00', '10:05') },
  { operatorId: 'ravi', ...span('10:05', '14:00') },
];

describe('the figures of a run', () => {
  it('count a stoppage that began between runs', () => {
    expect(figuresOf({ stoppages: [span('05:00', '06:10')] })).toMatchObject([
      { stoppageCount: 1, downtimeMs: 10 * MINUTE },
    ]);
  });

  it('do not count again one that began in the previous run', () => {
    expect(figuresOf({ stoppages: [span('01:00', '06:10')] })[0].stoppageCount).toBe(0);
  });

  it('keep capacity while a loom is offline', () => {
    const periods = [{ kind: 'offline', ...span('07:00') }];

    expect(figuresOf({ periods })[0].capacity).toBe(480 * 600);
  });

  it('divide a bucket at a handover', () => {
    const buckets = [{ ...span('10:00', '10:15'), picks: 9000 }];

    expect(figuresOf({ operatorPeriods, buckets })).toMatchObject([
      { operatorId: 'asha', picks: 3000, metres: 1.5 },
      { operatorId: 'ravi', picks: 6000, metres: 3 },
    ]);
  });

  it('share a count at the bell between those who had the loom', () => {
    expect(figuresOf({ operatorPeriods, counts: [count('14:00', 480)] })).toMatchObject([
      { operatorId: 'asha', picks: 245 },
      { operatorId: 'ravi', picks: 235 },
    ]);
  });

  it('take two counts within 10 minutes as parts of one', () => {
    const counts = [count('13:55', 480), count('14:00', 480)];

    expect(figuresOf({ operatorPeriods, counts })).toMatchObject([{ picks: 490 }, { picks: 470 }]);
  });

  it('keep them apart where a handover lies between', () => {
    const counts = [count('10:05', 480), count('10:10', 50)];

    expect(figuresOf({ operatorPeriods, counts })).toMatchObject([{ picks: 480 }, { picks: 50 }]);
  });
});

describe('efficiency', () => {
  it('rounds every exact half up', () => {
    const tenths = Array.from({ length: 1000 }, (_, index) => index);

    const rounded = tenths.map((n) => efficiencyPct({ picks: n * 36 + 18, capacity: 36_000 }));

    expect(rounded).toEqual(tenths.map((n) => (n + 1) / 10));
  });
});

describe('the speed chart', () => {
  it('spreads each count back to the one before it', () => {
    const counted = records({ counts: [count('06:30', 15_000), count('06:45', 9000)] });

    const chart = speedChart(
      span('06:00', '07:00'),
      counted,
      runFigures(run, counted, time('07:00')),
    );

    expect(chart.map(({ picksPerMin }) => picksPerMin)).toEqual([500, 500, 600]);
  });
});

describe('the split of capacity', () => {
  it('leaves unexplained what was neither woven nor lost to a reason', () => {
    const { capacity } = splitCapacity({ picks: 700, capacity: 1000 }, [{ lostPicks: 200 }]);

    expect(capacity).toEqual({ total: 1000, woven: 700, notCounted: 0, unexplained: 100 });
  });

  it('shrinks the losses of a loom that ran above its rated speed', () => {
    const losses = [{ lostPicks: 300 }, { lostPicks: 100 }];

    const { reasons } = splitCapacity({ picks: 800, capacity: 1000 }, losses);

    expect(reasons).toEqual([{ lostPicks: 150 }, { lostPicks: 50 }]);
  });
});

describe('a beam', () => {
  it('runs out only during runs', () => {
    const runs = [span('06:00', '14:00'), span('16:00', '22:00')];

    expect(runOutAt(2 * HOUR, time('13:00'), runs)).toBe(time('17:00'));
  });
});
