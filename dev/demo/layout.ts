import type { NewFactory } from '@weftwatch/domain/contracts/factory';
import type { NewLoom } from '@weftwatch/domain/contracts/looms';
import type { NewShift } from '@weftwatch/domain/contracts/shifts';
import type { NewStopReason } from '@weftwatch/domain/contracts/stopReasons';
import { range } from 'es-toolkit';

import type { CounterFault } from '../simulator/faults';
import type { LoomProfile } from '../simulator/loom';
import { seededRandom } from '../simulator/random';
import { stopCodes } from '../simulator/stops';

export const factory: NewFactory = {
  name: 'Demo Mill',
  timeZone: 'Asia/Kolkata',
  targetEfficiencyPct: 80,
};

export const DAY_STARTS = '06:00';

export const shifts: NewShift[] = [
  { name: 'Morning', start: DAY_STARTS, end: '14:00' },
  { name: 'Evening', start: '14:00', end: '22:00' },
  { name: 'Night', start: '22:00', end: DAY_STARTS },
];

export const POWER_CUT_CODE = '40';

export const stopReasons: NewStopReason[] = [
  { label: 'Weft break', code: stopCodes.weftBreak },
  { label: 'Warp break', code: stopCodes.warpBreak },
  { label: 'Selvedge break', code: stopCodes.selvedge },
  { label: 'Weft package change', code: stopCodes.packageChange },
  { label: 'Cloth doffing', code: stopCodes.clothDoffing, stopMinutes: 15 },
  { label: 'Warp tangle', code: stopCodes.warpTangle },
  { label: 'Power cut', code: POWER_CUT_CODE },
  { label: 'Mechanical fault', code: stopCodes.mechanical, kind: 'breakdown' },
  { label: 'Electrical fault', code: stopCodes.electrical, kind: 'breakdown' },
  { label: 'Water pump fault', code: stopCodes.waterPump, kind: 'breakdown' },
];

export const defects = [
  { label: 'Broken end', note: 'Runs along the left selvedge' },
  { label: 'Missing pick', note: 'Every few metres' },
  { label: 'Starting mark', note: 'After each restart' },
  { label: 'Oil stain', note: 'Near the right temple' },
  { label: 'Reed mark', note: 'Down the middle of the cloth' },
];

/** `codes('A', 1, 3)` is A01, A02 and A03. */
export const codes = (hall: string, first: number, last: number) =>
  range(first, last + 1).map((number) => hall + String(number).padStart(2, '0'));

type Setting = Omit<NewLoom, 'code'> & { style: string };

const row = (hall: string, first: number, last: number, setting: Setting) =>
  codes(hall, first, last).map((code) => ({ code, hall: `Hall ${hall}`, ...setting }));

const lining = { style: 'Lining 170T', ratedPicksPerMin: 550, picksPerMetre: 2400 };

export const looms = [
  ...row('A', 1, 10, { style: 'Taffeta 190T', ratedPicksPerMin: 700, picksPerMetre: 2800 }),
  ...row('A', 11, 18, { style: 'Satin 75D', ratedPicksPerMin: 660, picksPerMetre: 3150 }),
  ...row('B', 1, 10, { style: 'Georgette 60g', ratedPicksPerMin: 620, picksPerMetre: 2680 }),
  ...row('B', 11, 18, { style: 'Chiffon 50D', ratedPicksPerMin: 600, picksPerMetre: 2520 }),
  ...row('C', 1, 2, lining),
  ...row('C', 3, 4, { ...lining, countedByPanel: true }),
  ...row('C', 5, 6, lining),
  ...row('C', 7, 12, { ...lining, counterMultiplier: 100 }),
];

/** Hall C has none: people count it. */
export const gateways = [
  { name: 'Hall A (simulated)', codes: codes('A', 1, 18), weakLink: false },
  { name: 'Hall B (simulated)', codes: codes('B', 1, 16), weakLink: false },
  { name: 'Hall B annexe (simulated)', codes: codes('B', 17, 18), weakLink: true },
];

const TROUBLESOME = ['A03', 'A14', 'B07', 'B12', 'C02'];

const CHEAP_COUNTERS = codes('B', 11, 18);

/** The troublesome looms share one lot of yarn, which the report by warp lot then points to. */
export const warpLotOf = ({ code }: NewLoom) =>
  TROUBLESOME.includes(code) ? 'Lot 2291' : `Lot 21${code.charCodeAt(0)}`;

export const profileOf = ({ code, ratedPicksPerMin }: NewLoom): LoomProfile => {
  const random = seededRandom('profile', code);
  const habits = TROUBLESOME.includes(code)
    ? { stopsPerHour: random.between(4.8, 6), shareByHand: 0.1 }
    : { stopsPerHour: random.between(2, 3.5), shareByHand: 0.005 };
  const faults: CounterFault[] = CHEAP_COUNTERS.includes(code)
    ? ['glitch', 'jump', 'oldValue', 'asleep']
    : [];
  return { code, picksPerMin: ratedPicksPerMin * random.between(0.982, 0.998), faults, ...habits };
};

/** In rupees a metre. The other styles take the default rate. */
export const ratesByStyle: Record<string, string> = { 'Satin 75D': '0.58', 'Lining 170T': '0.90' };
