import type { OperatorPeriod } from '../operatorPeriods';
import type { Span } from '../spans';
import type { History } from '../status/history';

export interface Rate {
  ratedPicksPerMin: number;
  picksPerMetre: number;
}

export interface Rates {
  current: Rate;
  /** Oldest first: what held until each change. */
  past: readonly (Rate & { endAt: number })[];
}

export const rateAt = ({ current, past }: Rates, at: number): Rate =>
  past.find((rate) => at < rate.endAt) ?? current;

/** The instants at which a rate changed, as edges to cut a span at. */
export const rateChangesOf = ({ past }: Rates): Span[] =>
  past.map(({ endAt }) => ({ startAt: endAt, endAt }));

export interface Woven {
  picks: number;
  metres: number;
}

export interface Count extends Woven {
  id: string;
  /** Inside its run: a count made after the bell stands at the bell. */
  at: number;
  /** Set on an operator's own entry. */
  operatorId: string | null;
}

/** A gateway's picks, woven evenly over the span. */
export type Bucket = Span & Woven;

/** Everything recorded about one loom in one run. */
export interface RunRecords {
  history: History;
  rates: Rates;
  operatorPeriods: readonly OperatorPeriod[];
  beams: readonly (Span & { id: string })[];
  /** Oldest first. */
  counts: readonly Count[];
  buckets: readonly Bucket[];
}
