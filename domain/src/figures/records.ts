import type { OperatorPeriod } from '../operatorPeriods';
import { setupChangesOf, type Setups } from '../setups';
import type { Span } from '../spans';
import type { History } from '../status/history';

export interface Woven {
  picks: number;
  metres: number;
}

export interface Count {
  id: string;
  /** Inside its run: a count made after the bell stands at the bell. */
  at: number;
  /** Set on picks or metres that an operator entered, which stay wholly theirs. */
  operatorId: string | null;
  /** One of these two, as entered. With neither, its picks come from the panel's values. */
  picks: number | null;
  metres: number | null;
  /** A dial's first reading. It counts nothing, and the next reading counts from it. */
  baseline: boolean;
  /** What the loom's own panel showed for the run. */
  runMinutes: number | null;
  stops: number | null;
  picksPerMin: number | null;
  /** Set where a gateway had counted the loom until then. */
  coversFrom: number | null;
}

/** A gateway's picks, woven evenly over the span. */
export type Bucket = Span & { picks: number };

/** Everything recorded about one loom in one run. */
export interface RunRecords {
  history: History;
  setups: Setups;
  operatorPeriods: readonly OperatorPeriod[];
  beams: readonly (Span & { id: string })[];
  /** Oldest first. */
  counts: readonly Count[];
  buckets: readonly Bucket[];
  /** People count the loom until this instant, and its gateway after it. */
  handCountedUntil: number;
}

/** Whatever changes who or what is credited with a loom's work: operators, beams and set-ups. */
export const creditChangesOf = ({ operatorPeriods, beams, setups }: RunRecords): Span[] => [
  ...operatorPeriods,
  ...beams,
  ...setupChangesOf(setups),
];
