import type { AlertRules } from '../contracts/alerts';
import { LATE_AFTER } from '../limits';
import { MINUTE } from '../time';

// A stop that arrives late may be the start of a backlog, with its end close behind.
const WAIT_FOR_PHONE = MINUTE;
const WAIT_FOR_GATEWAY = 10 * MINUTE;

export interface OpenStoppage {
  startAt: number;
  receivedAt: number;
  isBreakdown: boolean;
  /** Its reason's own. */
  stopMinutes: number | null;
  /** On a gateway's stop: how old its loom's last reading was when it arrived. */
  readingLag: number | null;
  /** When that reading arrived. */
  heardAt: number;
}

const awaitsBacklog = ({ startAt, receivedAt, readingLag, heardAt }: OpenStoppage, now: number) => {
  const cameLate = receivedAt - startAt > LATE_AFTER;
  if (readingLag === null) return cameLate && now < receivedAt + WAIT_FOR_PHONE;
  // A gateway with a slow clock never catches up, so a late stop waits from its own arrival.
  return readingLag > LATE_AFTER && now < (cameLate ? receivedAt : heardAt) + WAIT_FOR_GATEWAY;
};

/** `workingSince` is `null` between runs, when only a breakdown can be due. */
export const isAlertDue = (
  stoppage: OpenStoppage,
  rules: AlertRules,
  { now, workingSince }: { now: number; workingSince: number | null },
) => {
  if (awaitsBacklog(stoppage, now)) return false;
  if (stoppage.isBreakdown && rules.breakdownImmediate) return true;
  if (workingSince === null) return false;
  return (
    now - Math.max(stoppage.startAt, workingSince) >=
    (stoppage.stopMinutes ?? rules.stopMinutes) * MINUTE
  );
};
