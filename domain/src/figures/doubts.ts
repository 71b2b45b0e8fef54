import { compact, sumBy } from 'es-toolkit';

import type { RunCheckKind } from '../contracts/checks';
import { isLikely, mostPicksIn } from '../counts';
import { MOST_LIKELY_PCT } from '../limits';
import { setupAt } from '../setups';
import { lengthOf, spanAround, spanAt, totalLength, type Span } from '../spans';
import { runningTimeIn } from '../status/history';
import { HOUR, MINUTE } from '../time';
import type { Gap } from './gaps';
import { addedPicksOf } from './layCounts';
import type { RunRecords } from './records';
import type { RunFigures } from './runFigures';
import { sumTotals } from './totals';

/** A gap with more running time than this is a missing count. */
const LONGEST_GAP = 15 * MINUTE;

/** More is allowed after a manual loom's last count, since rounds begin before the bell. */
const LONGEST_AFTER_LAST_COUNT = HOUR;

/** An operator's count may reach this far into a colleague's time. */
const LONGEST_OF_ANOTHER = 10 * MINUTE;

/** The times that people give a stop may be out by this much. */
const STOP_TIME_LEEWAY = 5 * MINUTE;

/** An outage's picks are spread evenly, over its short stops too. */
const LONGEST_WHILE_STOPPED = 30 * MINUTE;

/** Something that makes one loom's figures in one run doubtful, and the time that it concerns. */
export interface Doubt extends Span {
  kind: RunCheckKind;
}

const doubtOf = (kind: RunCheckKind, { startAt, endAt }: Span): Doubt => ({ kind, startAt, endAt });

const doubtAboutGaps = (run: Span, records: RunRecords, { counts, gaps }: RunFigures) => {
  const isManual = records.handCountedUntil >= run.endAt;
  if (isManual && counts.length === 0 && records.buckets.length === 0) {
    return gaps.slice(0, 1).map((gap) => doubtOf('missing_count', gap));
  }

  const isAfterLastCount = (gap: Gap) => isManual && counts.length > 0 && gap.endAt === run.endAt;
  const early = gaps.find(
    (gap) => isAfterLastCount(gap) && gap.runningMs > LONGEST_AFTER_LAST_COUNT,
  );
  const missing = gaps.find((gap) => !isAfterLastCount(gap) && gap.runningMs > LONGEST_GAP);
  return compact([
    missing && doubtOf('missing_count', missing),
    early && doubtOf('early_count', early),
  ]);
};

/** The time of the counts and buckets that hold more than the loom could weave between its stops. */
const wovenWhileStopped = ({ history, setups, buckets }: RunRecords, { counts }: RunFigures) =>
  [...counts.map(({ span, picks }) => ({ ...span, picks })), ...buckets].filter((woven) => {
    const setup = setupAt(setups, woven.startAt);
    const runningMs = totalLength(runningTimeIn(history, woven));
    return (
      isLikely(woven.picks, lengthOf(woven), setup) &&
      !isLikely(woven.picks, runningMs + STOP_TIME_LEEWAY, setup)
    );
  });

const doubtAboutPicks = (elapsed: Span, records: RunRecords, figures: RunFigures) => {
  const { rows, counts } = figures;
  const { picks, capacity } = sumTotals(rows);
  // A gateway also counts the few picks with which a fitter inches a stopped loom.
  const hasWoven = sumBy(counts, addedPicksOf) > 0 || picks > mostPicksIn(MINUTE);
  if (!hasWoven) return [];
  if (runningTimeIn(records.history, elapsed).length === 0)
    return [doubtOf('picks_while_stopped', elapsed)];
  if (picks * 100 > capacity * MOST_LIKELY_PCT) return [doubtOf('over_capacity', elapsed)];
  const whileStopped = wovenWhileStopped(records, figures);
  return totalLength(whileStopped) > LONGEST_WHILE_STOPPED
    ? [doubtOf('picks_while_stopped', spanAround(whileStopped))]
    : [];
};

const doubtAboutCredit = ({ operatorPeriods }: RunRecords, { counts }: RunFigures) => {
  const doubtful = counts.find(({ count, parts, picks }) => {
    if (count.operatorId === null || picks === 0) return false;
    const others = operatorPeriods.filter(({ operatorId }) => operatorId !== count.operatorId);
    return totalLength(parts.filter((part) => spanAt(others, part.startAt))) > LONGEST_OF_ANOTHER;
  });
  return doubtful ? [doubtOf('covers_other_operator', doubtful.span)] : [];
};

/** What a supervisor should look at. While a run is under way, only counts can be doubted. */
export const doubtsOf = (
  run: Span,
  records: RunRecords,
  figures: RunFigures,
  now: number,
): Doubt[] => {
  const isEnded = run.endAt <= now;
  if (!isEnded && figures.counts.length === 0) return [];
  return [
    ...(isEnded ? doubtAboutGaps(run, records, figures) : []),
    ...doubtAboutPicks(
      { startAt: run.startAt, endAt: Math.min(run.endAt, now + 1) },
      records,
      figures,
    ),
    ...doubtAboutCredit(records, figures),
  ];
};
