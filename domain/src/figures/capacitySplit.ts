import type { Output } from '../efficiency';
import { shareOut } from './shareOut';

/**
 * Divides capacity, in whole picks, into woven, lost to each reason, not counted yet and unexplained.
 * Looms that run above their rated speed win some downtime back; the losses shrink to fit.
 */
export const splitCapacity = <T extends { lostPicks: number }>(
  output: Output,
  reasons: readonly T[],
  uncountedRunningCapacity = 0,
) => {
  const total = Math.round(output.capacity);
  const woven = Math.min(output.picks, total);
  const stopped = Math.round(reasons.reduce((sum, reason) => sum + reason.lostPicks, 0));
  const lost = Math.min(stopped, total - woven);
  const notCounted = Math.min(Math.round(uncountedRunningCapacity), total - woven - lost);
  return {
    capacity: { total, woven, notCounted, unexplained: total - woven - lost - notCounted },
    reasons: shareOut(lost, reasons, (reason) => reason.lostPicks).map(({ item, picks }) => ({
      ...item,
      lostPicks: picks,
    })),
  };
};
