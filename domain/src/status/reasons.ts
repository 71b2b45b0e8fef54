import { isEqual, partition, pick } from 'es-toolkit';

import { covers, overlap } from '../spans';
import {
  andThen,
  type Cause,
  type Changes,
  type FullHistory,
  type StoppageRecord,
} from './changes';
import { inOrderOfStart } from './history';

export const isFromGateway = (stoppage: StoppageRecord) => stoppage.enteredBy === null;

export const hasOwnReason = (stoppage: StoppageRecord) => stoppage.explainedBy === stoppage.id;

const NO_CAUSE: Cause = { reasonId: null, breakdownAt: null };

/** What a gateway itself said about a stoppage. */
export const reportedCauseOf = (stoppage: StoppageRecord): Cause =>
  stoppage.reported ??
  (isFromGateway(stoppage) ? pick(stoppage, ['reasonId', 'breakdownAt']) : NO_CAUSE);

export interface Explanation {
  reasonId: string | null;
  isBreakdown: boolean;
  note: string;
}

export const explanationOf = ({ reasonId, breakdownAt, note }: StoppageRecord): Explanation => ({
  reasonId,
  isBreakdown: breakdownAt !== null,
  note,
});

/** A stoppage with a person's reason, kind and note. A gateway's breakdown stays a breakdown. */
export const explained = (
  stoppage: StoppageRecord,
  { reasonId, isBreakdown, note }: Explanation,
  explainedBy: string,
): StoppageRecord => {
  const reported = reportedCauseOf(stoppage);
  const byGateway = stoppage.breakdownAt === null ? null : reported.breakdownAt;
  const breakdownAt = byGateway ?? (isBreakdown ? stoppage.startAt : null);
  return { ...stoppage, reasonId, note, breakdownAt, reported, explainedBy };
};

/** A gateway's stoppage as it was before a person explained it. */
export const asReported = (stoppage: StoppageRecord): StoppageRecord => ({
  ...stoppage,
  ...reportedCauseOf(stoppage),
  note: '',
  floorStopId: null,
  reported: null,
  explainedBy: null,
});

/** A person's stop inside a gateway's is the same stop. One that only meets it fills in a reason. */
const explains = (entered: StoppageRecord, reported: StoppageRecord) =>
  overlap(entered, reported) > 0 &&
  (covers(reported, entered) || reportedCauseOf(reported).reasonId === null);

/** Adds to some changes what they mean for the reasons that gateways' stops take from people's. */
export const withSharedReasons = (history: FullHistory, changes: Changes) =>
  andThen(history, changes, ({ stoppages }) => {
    const [reported, entered] = partition(inOrderOfStart(stoppages), isFromGateway);
    // A reason given directly stays, and so does one from a stop before this part of the history.
    const sourceIds = [...entered, ...(changes.voided ?? [])].map(({ id }) => id);
    const changed = reported
      .filter(({ explainedBy }) => explainedBy === null || sourceIds.includes(explainedBy))
      .flatMap((stoppage) => {
        const source = entered.find((other) => explains(other, stoppage));
        if (!source) return stoppage.explainedBy === null ? [] : [asReported(stoppage)];
        const next = explained(stoppage, explanationOf(source), source.id);
        return isEqual(next, stoppage) ? [] : [next];
      });
    return { changed };
  });
