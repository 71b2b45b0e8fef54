import { sumBy } from 'es-toolkit';

import { picksFromPanel } from '../counts';
import { picksFromMetres } from '../efficiency';
import { creditedOperatorAt, type OperatorPeriod } from '../operatorPeriods';
import { setupAt, type Setups } from '../setups';
import { cutAtEdges, lengthOf, overlap, totalLength, type Span } from '../spans';
import { runningTimeIn } from '../status/history';
import { MINUTE } from '../time';
import { creditChangesOf, type Count, type RunRecords, type Woven } from './records';
import { shareOut } from './shareOut';

/** Counts this close together are parts of one count. */
const SHARED_WITHIN = 10 * MINUTE;

/** A count, placed in time. `picks` and `metres` are all that it says was woven. */
export interface LaidCount extends Woven {
  count: Count;
  /** The time that it covers. */
  span: Span;
  /** What it adds to the run, in pieces within which no operator, beam or set-up changes. */
  parts: (Span & Woven)[];
}

type TimedCount = Pick<Count, 'at'> & Partial<Pick<Count, 'baseline' | 'coversFrom'>>;

/** A count covers the time since the one before it, or since the run began. */
const groupBySpan = <Timed extends TimedCount>(
  run: Span,
  counts: readonly Timed[],
  changes: readonly Span[],
) => {
  const baselines = counts.filter(({ baseline }) => baseline).map(({ at }) => at);
  const edges = changes.flatMap(({ startAt, endAt }) => [startAt, endAt]);
  const groups: (Span & { firstAt: number; counts: Timed[] })[] = [];

  for (const count of counts.filter(({ baseline }) => !baseline)) {
    const { at } = count;
    const earliest = Math.max(
      count.coversFrom ?? run.startAt,
      ...baselines.filter((baseline) => baseline < at),
    );
    const previous = groups[groups.length - 1];
    const isShared =
      previous &&
      earliest <= previous.startAt &&
      at - previous.firstAt <= SHARED_WITHIN &&
      !edges.some((edge) => previous.endAt <= edge && edge < at);

    if (isShared) {
      previous.endAt = at;
      previous.counts.push(count);
    } else {
      groups.push({
        startAt: Math.max(earliest, previous?.endAt ?? earliest),
        endAt: at,
        firstAt: at,
        counts: [count],
      });
    }
  }
  return groups;
};

/** The time that a count would cover, among counts made at those other times. */
export const spanOfNextCount = (
  run: Span,
  otherTimes: number[],
  at: number,
  changes: readonly Span[],
): Span => {
  const counts = [...otherTimes.filter((time) => time <= at), at].map((time) => ({ at: time }));
  return groupBySpan(run, counts, changes).pop() ?? run;
};

/** Picks lie evenly over the running time of their span or, if it has none, over all of it. */
export const piecesOf = (span: Span, running: readonly Span[], changes: readonly Span[]) => {
  // A loop, since `flatMap` is slow and every count of a floor comes through here.
  const pieces: Span[] = [];
  for (const part of running.length > 0 ? running : [span])
    pieces.push(...cutAtEdges(part, changes));
  return pieces;
};

/** A count at the very start of what it covers has no time, so its picks lie at its own instant. */
const atLeastAnInstant = (run: Span, span: Span): Span => {
  if (lengthOf(span) > 0) return span;
  const startAt = Math.min(span.endAt, run.endAt - 1);
  return { startAt, endAt: startAt + 1 };
};

/** The picks in a metre, taken over the pieces as a whole. */
const densityOver = (pieces: Span[], setups: Setups) =>
  totalLength(pieces) /
  sumBy(pieces, (piece) => lengthOf(piece) / setupAt(setups, piece.startAt).picksPerMetre);

/** A bucket across the edge of the span is divided by running time, as a count is. */
const gatewayPicksIn = (span: Span, { buckets, history }: RunRecords) =>
  Math.round(
    sumBy(buckets, (bucket) => {
      const pieces = piecesOf(bucket, runningTimeIn(history, bucket), []);
      return (bucket.picks * sumBy(pieces, (piece) => overlap(piece, span))) / totalLength(pieces);
    }),
  );

/** Of the counts that carry the panel's values, the latest stands. */
export const panelCountOf = (counts: readonly Count[]) =>
  counts.filter(({ runMinutes, stops }) => runMinutes !== null || stops !== null).pop();

interface Placement {
  span: Span;
  pieces: Span[];
  density: number;
}

const lay = (
  count: Count,
  { span, pieces, density }: Placement,
  setups: Setups,
  picks: number,
  added: number,
): LaidCount => {
  const parts = shareOut(added, pieces, lengthOf).map(
    ({ item: { startAt, endAt }, picks: share }) => ({
      startAt,
      endAt,
      picks: share,
      metres: share / setupAt(setups, startAt).picksPerMetre,
    }),
  );
  if (count.metres === null || added === 0)
    return { count, span, parts, picks, metres: count.metres ?? picks / density };

  // Its picks were rounded, but a count in metres keeps its metres exactly.
  const scale = (count.metres * (added / picks)) / sumBy(parts, (part) => part.metres);
  const exact = parts.map((part) => ({ ...part, metres: part.metres * scale }));
  return { count, span, parts: exact, picks, metres: count.metres };
};

export const hasAmount = ({ picks, metres }: Count) => picks !== null || metres !== null;

export const addedPicksOf = (laid: LaidCount) => sumBy(laid.parts, (part) => part.picks);

/** Says when each count's picks were woven. Speeds and everyone's credit follow from this. */
export const layCounts = (run: Span, records: RunRecords): LaidCount[] => {
  const { history, setups, counts, buckets } = records;
  if (counts.length === 0) return [];

  // A panel count that a later one has taken the place of covers no time.
  const panel = panelCountOf(counts);
  const inForce = counts.filter((count) => hasAmount(count) || count.id === panel?.id);

  const placed = groupBySpan(run, inForce, creditChangesOf(records)).flatMap((group) => {
    const span = { startAt: group.startAt, endAt: group.endAt };
    const pieces = piecesOf(
      atLeastAnInstant(run, span),
      runningTimeIn(history, span),
      creditChangesOf(records),
    );
    const placement = { span, pieces, density: densityOver(pieces, setups) };
    const picksOf = (count: Count) =>
      count.picks ?? picksFromMetres(count.metres ?? 0, placement.density);

    // Where a gateway has reported picks for the same time, counts add only what exceeds them.
    const surplus = Math.max(0, sumBy(group.counts, picksOf) - gatewayPicksIn(span, records));
    return shareOut(surplus, group.counts, picksOf).map(({ item: count, picks: added }) => ({
      placement,
      laid: lay(count, placement, setups, picksOf(count), added),
    }));
  });

  // A panel count with no amount brings the run's picks up to its run time × its speed.
  return placed.map(({ placement, laid }) => {
    const { count } = laid;
    if (hasAmount(count)) return laid;
    const others =
      sumBy(placed, (other) => addedPicksOf(other.laid)) + sumBy(buckets, (bucket) => bucket.picks);
    const rest = Math.max(
      0,
      picksFromPanel(count.runMinutes ?? 0, count.picksPerMin ?? 0) - others,
    );
    return lay(count, placement, setups, rest, rest);
  });
};

/** Who is credited with a count's parts: their operators, unless the count is one operator's own. */
export const sharesOf = (
  parts: readonly (Span & { picks: number })[],
  periods: readonly OperatorPeriod[],
  ownerId: string | null,
) => {
  const shares = new Map<string | null, number>();
  for (const { startAt, picks } of parts) {
    const operatorId = creditedOperatorAt(periods, startAt, ownerId);
    shares.set(operatorId, (shares.get(operatorId) ?? 0) + picks);
  }
  return [...shares].map(([operatorId, picks]) => ({ operatorId, picks }));
};
