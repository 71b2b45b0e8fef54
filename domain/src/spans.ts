import { sumBy } from 'es-toolkit';

import { toIso } from './time';

/** A half-open stretch of time in epoch milliseconds: it holds its start but not its end. */
export interface Span {
  startAt: number;
  endAt: number;
}

/** The end of a span that has not ended. */
export const OPEN = Infinity;

export const isOpen = (span: Span) => span.endAt === OPEN;

export const lengthOf = (span: Span) => Math.max(0, span.endAt - span.startAt);

export const contains = (span: Span, at: number) => span.startAt <= at && at < span.endAt;

export const spanAt = <T extends Span>(spans: readonly T[], at: number) =>
  spans.find((span) => contains(span, at));

export const intersect = (a: Span, b: Span): Span => ({
  startAt: Math.max(a.startAt, b.startAt),
  endAt: Math.min(a.endAt, b.endAt),
});

export const overlap = (a: Span, b: Span) =>
  Math.max(0, Math.min(a.endAt, b.endAt) - Math.max(a.startAt, b.startAt));

const isInside = (span: Span, at: number) => span.startAt < at && at < span.endAt;

/** Cuts a span wherever one of the others starts or ends, so that nothing changes in a piece. */
export const cutAtEdges = (whole: Span, others: readonly Span[]): Span[] => {
  const edges = [whole.endAt];
  for (const { startAt, endAt } of others) {
    if (isInside(whole, startAt)) edges.push(startAt);
    if (isInside(whole, endAt)) edges.push(endAt);
  }

  // Most spans have nothing to be cut at, and sorting is the slow part.
  if (edges.length === 1 && lengthOf(whole) > 0)
    return [{ startAt: whole.startAt, endAt: whole.endAt }];

  const pieces: Span[] = [];
  let startAt = whole.startAt;
  for (const endAt of edges.sort((a, b) => a - b)) {
    if (endAt > startAt) pieces.push({ startAt, endAt });
    startAt = endAt;
  }
  return pieces;
};

/** Reads the API's form of a span. */
export const parseSpan = (span: { startAt: string; endAt: string | null }): Span => ({
  startAt: Date.parse(span.startAt),
  endAt: span.endAt === null ? OPEN : Date.parse(span.endAt),
});

export const presentSpan = ({ startAt, endAt }: Span) => ({
  startAt: toIso(startAt),
  endAt: toIso(endAt),
});

export const covers = (outer: Span, inner: Span) =>
  outer.startAt <= inner.startAt && inner.endAt <= outer.endAt;

/** The parts of a span that none of the others covers, in time order. */
export const without = (whole: Span, others: readonly Span[]) => {
  const parts: Span[] = [];
  let { startAt } = whole;
  for (const other of others
    .filter((span) => overlap(span, whole) > 0)
    .sort((a, b) => a.startAt - b.startAt)) {
    if (other.startAt > startAt) parts.push({ startAt, endAt: other.startAt });
    startAt = Math.max(startAt, other.endAt);
  }
  if (whole.endAt > startAt) parts.push({ startAt, endAt: whole.endAt });
  return parts;
};

export const totalLength = (spans: readonly Span[]) => sumBy(spans, lengthOf);

/** From the earliest start to the latest end. */
export const spanAround = (spans: readonly Span[]): Span => ({
  startAt: Math.min(...spans.map((span) => span.startAt)),
  endAt: Math.max(...spans.map((span) => span.endAt)),
});
