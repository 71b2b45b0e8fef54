import { isEqual } from 'es-toolkit';

import { isOpen, OPEN } from '../spans';
import type { Cause, Changes, FullHistory, StoppageRecord } from '../status/changes';
import { baseStatusAt, periodAt } from '../status/history';
import { isFromGateway, reportedCauseOf } from '../status/reasons';
import { endAtIdleOrGuess } from '../status/steps';

// What a status that a gateway reports does to its loom's history.

/** The gateway has not yet said that this stop is over. */
const isStillReported = (stoppage: StoppageRecord) =>
  isFromGateway(stoppage) && (isOpen(stoppage) || stoppage.endedBy === 'guess');

/** It ends a person's stoppage or idle time too, unless they gave that an end themselves. */
export const reportRunning = (history: FullHistory, at: number): Changes => {
  const hasNoEndOfItsOwn = (stoppage: StoppageRecord) =>
    isFromGateway(stoppage) || isOpen(stoppage) || stoppage.endedBy !== null;
  const ended = history.stoppages
    .filter((stoppage) => stoppage.startAt < at)
    .filter(
      (stoppage) =>
        isStillReported(stoppage) || (at < stoppage.endAt && hasNoEndOfItsOwn(stoppage)),
    )
    .map((stoppage) => ({ ...stoppage, endAt: at, endedBy: null }));
  const idle = periodAt(history, 'idle', at);
  const endedIdle =
    idle && (isOpen(idle) || idle.endedBy) ? [{ ...idle, endAt: at, endedBy: null }] : [];
  const woken = at < history.wokeAt ? { wokeAt: at, startedAt: at } : {};
  return { changed: [...ended, ...endedIdle], ...woken };
};

/** A loom has one open stoppage. If a person has opened a later one, the gateway's waits for its end. */
const endOfReportedStop = (history: FullHistory, id: string, startAt: number) => {
  const otherOpen = history.stoppages.find((stoppage) => isOpen(stoppage) && stoppage.id !== id);
  return endAtIdleOrGuess(history, startAt, otherOpen?.startAt ?? OPEN);
};

const withCause = (stoppage: StoppageRecord, { reasonId, breakdownAt }: Cause): StoppageRecord => {
  const known = reportedCauseOf(stoppage);
  const reported = {
    reasonId: known.reasonId ?? reasonId,
    breakdownAt: known.breakdownAt ?? breakdownAt,
  };
  if (isEqual(reported, known)) return stoppage;
  return {
    ...stoppage,
    reported,
    reasonId: stoppage.reasonId ?? reasonId,
    breakdownAt: stoppage.breakdownAt ?? breakdownAt,
  };
};

/**
 * A person may end a stop before the loom has been started. The wait for that keeps the stop's
 * reason, and is no second breakdown, whatever code the loom still shows.
 */
const asWaitAfter = (ended: StoppageRecord, stoppage: StoppageRecord): StoppageRecord => ({
  ...stoppage,
  reported: reportedCauseOf(stoppage),
  reasonId: ended.reasonId ?? stoppage.reasonId,
  breakdownAt: ended.breakdownAt === null ? stoppage.breakdownAt : null,
});

/** If the reading before said stopped too, `stoodSince` is when the loom last reported running. */
export const reportStopped = (
  history: FullHistory,
  { at, stoodSince }: { at: number; stoodSince: number | null },
  cause: Cause,
  newId: () => string,
): Changes => {
  if (baseStatusAt(history, at) === 'idle') return {};

  const underWay = history.stoppages.find((stoppage) => isOpen(stoppage) && stoppage.startAt <= at);
  if (underWay) {
    const known = withCause(underWay, cause);
    return isEqual(known, underWay) ? {} : { changed: [known] };
  }

  const waiting = history.stoppages.find(isStillReported);
  if (waiting) {
    return {
      changed: [
        {
          ...withCause(waiting, cause),
          ...endOfReportedStop(history, waiting.id, waiting.startAt),
        },
      ],
    };
  }

  const id = newId();
  const stoppage: StoppageRecord = {
    id,
    kind: 'stoppage',
    startAt: at,
    note: '',
    enteredBy: null,
    floorStopId: null,
    reported: null,
    explainedBy: null,
    ...cause,
    ...endOfReportedStop(history, id, at),
  };
  const endedByHand = history.stoppages.find(
    ({ endAt, endedBy }) => stoodSince !== null && stoodSince < endAt && endAt <= at && !endedBy,
  );
  return { added: [endedByHand ? asWaitAfter(endedByHand, stoppage) : stoppage] };
};
