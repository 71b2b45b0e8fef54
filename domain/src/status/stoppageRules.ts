import type { Loom } from '../contracts/looms';
import { Refusal } from '../refusal';
import { contains, isOpen, overlap, spanAt, without, type Span } from '../spans';
import { toIso, toIsoOrNull } from '../time';
import {
  applyChanges,
  combine,
  type Changes,
  type FullHistory,
  type StoppageRecord,
} from './changes';
import { inOrderOfStart, timeOffOf, type History } from './history';
import {
  asReported,
  explained,
  explanationOf,
  hasOwnReason,
  isFromGateway,
  withSharedReasons,
  type Explanation,
} from './reasons';
import { endOfLateStop, refuseIfRetired, wake, type Moment } from './steps';

// What a person may do to a loom's stoppages. No rule cuts another stoppage short, so the order of
// arrival does not matter, and voiding one puts everything back.

const refuseIfStopped = (history: FullHistory, at: number) => {
  const stoppage = spanAt(inOrderOfStart(history.stoppages), at);
  if (!stoppage) return;
  const { id, startAt, endAt, breakdownAt } = stoppage;
  throw new Refusal('loom_already_stopped', {
    details: {
      stoppage: {
        id,
        startAt: toIso(startAt),
        endAt: toIsoOrNull(endAt),
        isBreakdown: breakdownAt !== null,
      },
    },
  });
};

/** A stop with no end needs a loom that works at its start, and a past period one that works in it. */
const isIdleFor = (history: History, stoppage: Span) =>
  isOpen(stoppage)
    ? spanAt(timeOffOf(history), stoppage.startAt) !== undefined
    : without(stoppage, timeOffOf(history)).length === 0;

const addStoppage = (history: FullHistory, moment: Moment, stoppage: StoppageRecord) =>
  withSharedReasons(history, {
    added: [isOpen(stoppage) ? { ...stoppage, ...endOfLateStop(history, moment) } : stoppage],
  });

export const stopLoom = (history: FullHistory, moment: Moment, stoppage: StoppageRecord) => {
  refuseIfRetired(history, moment.at);
  if (isIdleFor(history, stoppage)) throw new Refusal('loom_idle');
  if (isOpen(stoppage)) refuseIfStopped(history, moment.at);
  return combine([wake(history, moment.wakeFrom), addStoppage(history, moment, stoppage)]);
};

/** What a floor stop does to one loom: stops it, or leaves it alone because it is idle or stopped. */
export const stopWithFloor = (
  history: FullHistory,
  moment: Moment,
  stoppage: StoppageRecord & { floorStopId: string },
): { changes: Changes; skipped?: 'idle' | 'stopped' } => {
  const { floorStopId } = stoppage;
  const isNew = history.wokeAt >= stoppage.endAt;
  if (isNew || isIdleFor(history, stoppage)) return { changes: {}, skipped: 'idle' };

  const open = history.stoppages.find(isOpen);
  if (!open || !isOpen(stoppage)) return { changes: addStoppage(history, moment, stoppage) };
  if (open.reasonId === null) {
    return {
      changes: {
        changed: [{ ...explained(open, explanationOf(stoppage), floorStopId), floorStopId }],
      },
    };
  }
  if (open.startAt <= moment.at) return { changes: {}, skipped: 'stopped' };
  return { changes: addStoppage(history, moment, stoppage) };
};

/** Ends a stoppage. Of two ends the earlier stands, but any end takes the place of a guess. */
export const resumeLoom = (history: FullHistory, id: string, at: number): Changes => {
  const stoppage = history.stoppages.find((other) => other.id === id);
  if (!stoppage || at < stoppage.startAt) return {};
  if (stoppage.endAt < at && stoppage.endedBy !== 'guess') return {};
  return withSharedReasons(history, { changed: [{ ...stoppage, endAt: at, endedBy: null }] });
};

export const giveReason = (
  history: FullHistory,
  stoppage: StoppageRecord,
  explanation: Explanation,
) => withSharedReasons(history, { changed: [explained(stoppage, explanation, stoppage.id)] });

export const removeStoppage = (history: FullHistory, stoppage: StoppageRecord) =>
  withSharedReasons(history, { voided: [stoppage] });

const partOfFloorStop = (history: FullHistory, floorStopId: string) =>
  history.stoppages.find((stoppage) => stoppage.floorStopId === floorStopId);

/** What the end of a floor stop does to one loom. */
export const resumeWithFloor = (
  history: FullHistory,
  loom: Pick<Loom, 'gatewayId' | 'status'>,
  floorStopId: string,
  at: number,
): Changes => {
  const stoppage = partOfFloorStop(history, floorStopId);
  if (!stoppage) return {};
  // Looms are restarted one by one, and a gateway that reported the stop will report that too.
  const isLeftToGateway =
    isFromGateway(stoppage) && loom.gatewayId !== null && loom.status !== 'offline';
  return isLeftToGateway ? {} : resumeLoom(history, stoppage.id, at);
};

/** Takes back a floor stop from one loom. A stop that its gateway reported only loses the reason. */
export const removeFloorStop = (history: FullHistory, floorStopId: string): Changes => {
  const stoppage = partOfFloorStop(history, floorStopId);
  if (!stoppage) return {};
  if (!isFromGateway(stoppage)) return removeStoppage(history, stoppage);
  return withSharedReasons(history, { changed: [asReported(stoppage)] });
};

/** A corrected floor stop, with one loom's earlier restart, its own reason, and what its gateway said. */
const withOwnFacts = (stoppage: StoppageRecord, part: StoppageRecord, original: Span) => {
  const wasRestartedEarly =
    part.endedBy === null && stoppage.startAt < part.endAt && part.endAt < original.endAt;
  const endAt = wasRestartedEarly ? Math.min(part.endAt, stoppage.endAt) : stoppage.endAt;
  const reported = isFromGateway(part) || overlap(part, stoppage) === 0 ? null : part.reported;
  const own = {
    ...stoppage,
    endAt,
    reported,
    breakdownAt: stoppage.breakdownAt ?? reported?.breakdownAt ?? null,
  };
  return hasOwnReason(part) ? explained(own, explanationOf(part), own.id) : own;
};

const hasOwnTimes = (part: StoppageRecord, original: Span) =>
  part.startAt !== original.startAt || (part.endedBy === null && part.endAt !== original.endAt);

/** What a floor stop's correction does to one loom. */
export const correctWithFloor = (
  history: FullHistory,
  moment: Moment,
  stoppage: StoppageRecord & { floorStopId: string },
  original: Span & { id: string },
): ReturnType<typeof stopWithFloor> => {
  const part = partOfFloorStop(history, original.id);
  if (!part) return stopWithFloor(history, moment, stoppage);
  const { floorStopId } = stoppage;
  if (hasOwnReason(part) && (isFromGateway(part) || hasOwnTimes(part, original))) {
    const endsWithFloor =
      !isFromGateway(part) && part.endAt === original.endAt && contains(part, stoppage.endAt);
    const kept = { ...part, floorStopId, endAt: endsWithFloor ? stoppage.endAt : part.endAt };
    return { changes: { changed: [kept] }, skipped: 'stopped' };
  }

  const removal = removeFloorStop(history, original.id);
  const own = { ...withOwnFacts(stoppage, part, original), floorStopId };
  const result = stopWithFloor(applyChanges(history, removal), moment, own);
  return { ...result, changes: combine([removal, result.changes]) };
};
