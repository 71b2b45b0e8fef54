import { mostPicksIn } from '@weftwatch/domain/counts';
import {
  lastNumberOf,
  neighboursOf,
  addDialReading,
  timeOfReading,
  type DialReading,
} from '@weftwatch/domain/dialReadings';
import { capacityOf, impliedPct } from '@weftwatch/domain/efficiency';
import { piecesOf, sharesOf, spanOfNextCount } from '@weftwatch/domain/figures/layCounts';
import { shareOut } from '@weftwatch/domain/figures/shareOut';
import { Refusal } from '@weftwatch/domain/refusal';
import { intersect, lengthOf, type Span } from '@weftwatch/domain/spans';
import { MINUTE, toIso } from '@weftwatch/domain/time';
import { attempt, compact, sortBy } from 'es-toolkit';

import type { Question } from '@/components/layout/useQuestion';
import { i18n } from '@/locales';
import { addUpCounts, amountOfCount } from '@/services/floor/predictCounts';
import type { LoomView } from '@/services/floor/selectors';
import { formatPercent } from '@/utils/numbers';
import { describeMetres, joinFacts } from '@/utils/words';

import { unitOf, type Amount, type Unit } from './amounts';
import type { CountBasis } from './countBasis';
import { describeAmount, describeShares } from './countWords';

/** Without a connection, the server's own refusal would come hours later. */
const refusalOf = (picks: number, runMinutes: number, run: Span) => {
  if (runMinutes * MINUTE > lengthOf(run)) return new Refusal('run_time_too_long');
  return picks > mostPicksIn(lengthOf(run)) ? new Refusal('count_too_high') : undefined;
};

// A counter has four digits or more.
const LEAST_LAST_NUMBER = 9999;

/** A counter that has had the time to reach its last number has more likely gone past it than been reset. */
const couldReachItsEnd = (
  loom: LoomView,
  previous: DialReading,
  { multiplier, run, at }: CountBasis,
) => {
  const last = lastNumberOf(previous.reading);
  const time = Math.max(lengthOf(run), at - previous.at);
  return (
    last >= LEAST_LAST_NUMBER &&
    (last - previous.reading) * (multiplier ?? 1) <= capacityOf(loom.ratedPicksPerMin, time)
  );
};

/** What a count says was woven, and what that adds to its run. It throws on an impossible reading. */
const workOut = (loom: LoomView, amount: Amount, basis: CountBasis) => {
  const { reading, runMinutes = 0 } = amount;
  const { readings, run } = basis;

  if (reading === undefined) {
    const own = { id: '', at: toIso(basis.at), ...amountOfCount(amount, basis.picksPerMetre) };
    const after = addUpCounts(basis, sortBy([...basis.counts, own], ['at']));
    const { picks } = after.counts.find(({ id }) => id === own.id) ?? own;
    return {
      picks,
      added: after.picks - basis.picks,
      baseline: false,
      isReset: false,
      refusal: refusalOf(picks, runMinutes, run),
    };
  }

  const place = timeOfReading(basis);
  const { previous } = neighboursOf(readings, place);
  const isLower = previous !== null && reading < previous.reading;
  const rolledOver = isLower && (amount.rolledOver ?? couldReachItsEnd(loom, previous, basis));
  const isReset = isLower && !rolledOver;
  const dial = { multiplier: basis.multiplier ?? 1, runLength: lengthOf(run) };
  const { picks, baseline, next } = addDialReading(
    { reading, ...place, counterReset: isReset, rolledOver },
    readings,
    dial,
  );
  const nextInRun = basis.counts.find(({ id }) => id === next?.id);
  return {
    picks,
    baseline,
    isReset,
    wentPast: rolledOver ? lastNumberOf(previous.reading) : undefined,
    added: next && nextInRun ? picks + next.picks - nextInRun.picks : picks,
  };
};

interface Review {
  summary: string;
  percent: number | null;
  picks: number;
  isReset: boolean;
  /** The counter's last number, if the reading is taken to have gone past it. */
  wentPast?: number;
  questions: Question[];
  refusal?: unknown;
}

/** A count as it was understood, what it implies, and what to ask before saving it. */
export const reviewCount = (
  loom: LoomView,
  amount: Amount,
  basis: CountBasis | undefined,
): Review => {
  const { t } = i18n;
  const unchecked = {
    summary: describeAmount(amount),
    percent: null,
    picks: 0,
    isReset: false,
    questions: [],
  };
  if (!basis) return unchecked;
  const [refusal, result] = attempt(() => workOut(loom, amount, basis));
  if (!result) return { ...unchecked, refusal };
  if (result.baseline)
    return { ...unchecked, summary: joinFacts(unchecked.summary, t('production.baseline')) };

  const { picks, added, isReset, wentPast } = result;
  const unit = unitOf(amount);
  // A count wakes a new loom, which then has had capacity since the run began.
  const capacity =
    basis.capacity || capacityOf(loom.ratedPicksPerMin, basis.at - basis.run.startAt);
  const percent = impliedPct({ picks: basis.picks + added, capacity });
  const inPicks = describeAmount({ picks: unit === 'panel' ? basis.picks + added : picks });
  const equivalent = unit === 'picks' ? describeMetres(picks / basis.picksPerMetre) : inPicks;

  const questions = compact([
    isReset && {
      title: t('production.resetTitle'),
      message: t('production.resetMessage'),
      confirmLabel: t('production.resetConfirm'),
    },
    percent !== null &&
      percent > 100 && {
        title: t('production.sureTitle'),
        message: t('production.sureMessage', {
          amount: inPicks,
          code: loom.code,
          percent: formatPercent(percent),
        }),
        confirmLabel: t('production.sureConfirm'),
      },
  ]);
  const implied = percent !== null && t('production.implies', { percent: formatPercent(percent) });
  return {
    summary: isReset
      ? joinFacts(unchecked.summary, t('production.belowPrevious'))
      : joinFacts(`${unchecked.summary} = ${equivalent}`, implied),
    wentPast,
    percent,
    picks,
    isReset,
    questions,
    refusal: result.refusal,
  };
};

/** How picks will be shared out, if more than one operator had the loom in the time that they cover. */
export const describeComingShares = (
  picks: number,
  { run, at, counts, running, operators }: CountBasis,
  unit: Unit,
) => {
  // A panel count takes the place of an earlier one.
  const standing = counts.filter(({ panelPicks }) => unit !== 'panel' || panelPicks === null);
  const span = spanOfNextCount(
    run,
    standing.map((count) => Date.parse(count.at)),
    at,
    operators,
  );
  const runningInSpan = running
    .map((part) => intersect(part, span))
    .filter((part) => lengthOf(part) > 0);
  const parts = shareOut(picks, piecesOf(span, runningInSpan, operators), lengthOf).map(
    ({ item, ...share }) => ({ ...item, ...share }),
  );
  return describeShares(
    sharesOf(parts, operators, null).map((share) => ({
      name: operators.find(({ operatorId }) => operatorId === share.operatorId)?.operatorName,
      picks: share.picks,
    })),
  );
};
