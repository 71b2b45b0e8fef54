import { SECOND } from '@weftwatch/domain/time';

const LONGEST_WAIT = 30 * SECOND;

/** Tries again after ever longer waits, spread at random so that a mill's phones take turns. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  schedule(retry: () => void) {
    clearTimeout(this.timer);
    const wait = Math.min(LONGEST_WAIT, SECOND * 2 ** this.failures);
    this.failures += 1;
    this.timer = setTimeout(retry, wait * (0.5 + Math.random() / 2));
  }

  reset() {
    clearTimeout(this.timer);
    this.failures = 0;
  }
}
