import { spanAt, type Span } from '../spans';

/**
 * When the present unbroken stretch of runs began, or `null` between runs.
 * Alerts count their minutes from here, so a handover delays none and a night off raises none.
 */
export const workingSince = (runs: readonly Span[], now: number) => {
  let since: number | null = null;
  for (let run = spanAt(runs, now); run; run = spanAt(runs, run.startAt - 1)) since = run.startAt;
  return since;
};
