import { totalLength, without, type Span } from '../spans';
import { baseStatusAt, runningTimeIn, type History } from '../status/history';

/** Time that neither a count nor a gateway's picks account for. */
export interface Gap extends Span {
  runningMs: number;
}

/** A loom that has stood ever since it was last counted wove nothing, so that is no gap. */
export const gapsIn = (
  span: Span,
  history: History,
  accountedFor: readonly Span[],
  now: number,
): Gap[] =>
  without(span, accountedFor)
    .map((gap) => ({ runningMs: totalLength(runningTimeIn(history, gap)), ...gap }))
    .filter(
      ({ runningMs, endAt }) =>
        runningMs > 0 || (endAt > now && baseStatusAt(history, now) === 'running'),
    );
