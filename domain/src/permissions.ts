import type { Member } from './contracts/members';
import type { OperatorPeriod } from './operatorPeriods';
import { COUNT_GRACE, MAX_OPERATOR_WRITE_AGE, MAX_WRITE_AGE } from './limits';
import { spanAt, type Span } from './spans';

// The server refuses by these functions, and the app hides by them.

type HasRole = Pick<Member, 'role'>;
export type Actor = Pick<Member, 'userId' | 'role'>;

/** Changing settings, members and gateways. */
export const canManage = ({ role }: HasRole) => role === 'manager';

/** Writing to any loom, assigning, correcting, handling alerts, reading reports and members. */
export const canSupervise = ({ role }: HasRole) => role === 'manager' || role === 'supervisor';

/** Stopping, starting and raising issues. `operatorPeriods` are the loom's. */
export const canWriteToLoom = (
  actor: Actor,
  operatorPeriods: readonly OperatorPeriod[],
  at: number,
) => canSupervise(actor) || spanAt(operatorPeriods, at)?.operatorId === actor.userId;

/** Whoever has the loom at the bell may still count that run for an hour. */
export const canCountRun = (
  actor: Actor,
  run: Span,
  operatorPeriods: readonly OperatorPeriod[],
  at: number,
) =>
  canSupervise(actor) ||
  (run.startAt <= at &&
    at < run.endAt + COUNT_GRACE &&
    canWriteToLoom(actor, operatorPeriods, Math.min(at, run.endAt - 1)));

export const canVoidCount = (
  actor: Actor,
  count: { enteredBy: string | null; run: Span },
  operatorPeriods: readonly OperatorPeriod[],
  at: number,
) =>
  canSupervise(actor) ||
  (count.enteredBy === actor.userId && canCountRun(actor, count.run, operatorPeriods, at));

/** An operator may give a stoppage its first reason, but not change one. */
export const canSetReason = (actor: Actor, stoppage: { reasonId: string | null }) =>
  canSupervise(actor) || stoppage.reasonId === null;

/** How old a write may be when it arrives. */
export const maxWriteAge = (actor: HasRole) =>
  canSupervise(actor) ? MAX_WRITE_AGE : MAX_OPERATOR_WRITE_AGE;
