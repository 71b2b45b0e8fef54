import type { CountSetting, RunCount } from '@weftwatch/domain/contracts/floor';
import { isClosingTime } from '@weftwatch/domain/counts';
import { dialStepOf, takesAmountAt, type DialReading } from '@weftwatch/domain/dialReadings';
import type { OperatorPeriod } from '@weftwatch/domain/operatorPeriods';
import { parseSpan, type Span } from '@weftwatch/domain/spans';
import { MINUTE } from '@weftwatch/domain/time';
import { clamp, compact, partition, pick, sumBy } from 'es-toolkit';

import { placeOfCount } from '@/services/floor/predictCounts';
import type { FloorRun } from '@/services/floor/runs';
import type { LoomView } from '@/services/floor/selectors';
import type { Author } from '@/services/outbox/writes';

import type { Unit } from './amounts';

const JUST_NOW = 15 * MINUTE;

/** What a new count is checked against: a loom's records in one run. */
export interface CountBasis extends Pick<
  RunCount,
  'picks' | 'capacity' | 'counts' | 'lastCountAt'
> {
  run: Span;
  /** Where in the run the new count will stand. */
  at: number;
  madeAt: number;
  picksPerMetre: number;
  /** The picks in one step of the dial that the loom had then. */
  multiplier: number | null;
  readings: (DialReading & { id: string })[];
  gatewayGap: Span | null;
  running: Span[];
  operators: (OperatorPeriod & { operatorName: string })[];
}

const parseReadings = (readings: CountSetting['dialReadings'] = []) =>
  readings.map((reading) => ({
    ...reading,
    at: Date.parse(reading.at),
    madeAt: Date.parse(reading.madeAt),
  }));

/** For one of the two runs that a tile knows. A tile does not say when its loom stood. */
export const basisFromTile = (
  loom: LoomView,
  run: FloorRun,
  count: RunCount,
  { author, madeAt }: { author: Author | null; madeAt: number },
): CountBasis => ({
  ...pick(count, ['picks', 'capacity', 'counts', 'lastCountAt']),
  run,
  at: placeOfCount(author, run, loom.id, madeAt),
  madeAt,
  picksPerMetre: loom.picksPerMetre,
  multiplier: dialStepOf(loom),
  readings: parseReadings(loom.byHand?.dialReadings),
  gatewayGap: null,
  running: [run],
  operators: run.operatorPeriods[loom.id] ?? [],
});

export const basisFromServer = (setting: CountSetting, madeAt: number): CountBasis => {
  const run = parseSpan(setting.run);
  return {
    ...pick(setting, ['picks', 'capacity', 'counts', 'lastCountAt', 'picksPerMetre']),
    run,
    at: clamp(madeAt, run.startAt, run.endAt),
    madeAt,
    multiplier: setting.counterMultiplier,
    readings: parseReadings(setting.dialReadings),
    gatewayGap: setting.gatewayGap && parseSpan(setting.gatewayGap),
    running: setting.running.map(parseSpan),
    operators: setting.operators.map((period) => ({ ...period, ...parseSpan(period) })),
  };
};

/** Without the counts that the new one takes the place of. */
export const basisWithout = (basis: CountBasis, ids: (string | undefined)[]): CountBasis => {
  const [replaced, counts] = partition(basis.counts, ({ id }) => ids.includes(id));
  return {
    ...basis,
    counts,
    picks: basis.picks - sumBy(replaced, ({ picks }) => picks),
    readings: basis.readings.filter(({ id }) => !ids.includes(id)),
  };
};

/** From when new picks or metres count: the last count, or a gateway's last pick. `null` for the run's start. */
export const countedUntil = ({ run, at, counts, gatewayGap }: CountBasis) => {
  const times = compact([gatewayGap?.startAt, ...counts.map((count) => Date.parse(count.at))]);
  const earlier = times.filter((time) => run.startAt < time && time < at);
  return earlier.length > 0 ? Math.max(...earlier) : null;
};

export const hasClosingCount = (run: Span, { counts }: Pick<RunCount, 'counts'>) =>
  counts.some(({ at }) => isClosingTime(run, Date.parse(at)));

/** A count so soon after the last is more likely the same one again. */
export const wasJustCounted = ({ counts }: CountBasis, at: number) =>
  counts.some((count) => Date.parse(count.at) > at - JUST_NOW);

/** The ways in which a loom can be counted at that time, the usual one first. */
export const unitsFor = (loom: LoomView, basis: CountBasis | undefined): Unit[] => {
  const amounts: Unit[] = ['picks', 'metres'];
  if (basis ? basis.multiplier : dialStepOf(loom)) {
    const takesAmount =
      basis && takesAmountAt(basis.readings, basis.at, basis.at === basis.run.endAt);
    if (!takesAmount) return ['reading'];
    return basis.readings.length > 0 ? [...amounts, 'reading'] : ['reading', ...amounts];
  }
  return loom.countedByPanel && (!basis || isClosingTime(basis.run, basis.at))
    ? ['panel', ...amounts]
    : amounts;
};
