import { clamp } from 'es-toolkit';

import type { Member } from './contracts/members';
import { COUNT_GRACE, MAX_OPERATOR_WRITE_AGE, MAX_WRITE_AGE } from './limits';
import type { OperatorPeriod } from './operatorPeriods';
import { Refusal } from './refusal';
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

/** The time for which an operator has a loom, or had it until less than an hour before. */
export const recentPeriodOf = <Period extends OperatorPeriod>(
  actor: Actor,
  periods: readonly Period[],
  at: number,
) =>
  periods
    .filter(
      ({ operatorId, startAt, endAt }) =>
        operatorId === actor.userId && startAt <= at && at < endAt + COUNT_GRACE,
    )
    .pop();

/**
 * The instant in a run at which a count made at that time stands, or `null` if it is not allowed.
 * One made after the bell stands at the bell, and an outgoing operator's at the handover.
 */
export const countTimeIn = (
  actor: Actor,
  run: Span,
  periods: readonly OperatorPeriod[],
  at: number,
) => {
  const own = canSupervise(actor) ? run : recentPeriodOf(actor, periods, at);
  return own ? clamp(at, own.startAt, own.endAt) : null;
};

/** An operator may void or correct their own count or quality issue for as long as they may count. */
export const canCorrect = (
  actor: Actor,
  record: { enteredBy: string | null },
  periods: readonly OperatorPeriod[],
  at: number,
) =>
  canSupervise(actor) ||
  (record.enteredBy === actor.userId && recentPeriodOf(actor, periods, at) !== undefined);

/** After leaving a loom, an operator has an hour to explain the stops from their own time. */
export const canExplain = (
  actor: Actor,
  stoppageStartAt: number,
  periods: readonly OperatorPeriod[],
  at: number,
) => {
  const own = recentPeriodOf(actor, periods, at);
  return canSupervise(actor) || (own !== undefined && stoppageStartAt < own.endAt);
};

/** An operator may give a stoppage its first reason, but not change one. */
export const canSetReason = (actor: Actor, stoppage: { reasonId: string | null }) =>
  canSupervise(actor) || stoppage.reasonId === null;

/** How old a write may be when it arrives. */
export const maxWriteAge = (actor: HasRole) =>
  canSupervise(actor) ? MAX_WRITE_AGE : MAX_OPERATOR_WRITE_AGE;

/** Only these can be given looms, a join code or a PIN. */
export const worksLooms = ({ role, active }: Pick<Member, 'role' | 'active'>) =>
  role === 'operator' && active;

/** A manager sees everyone's, an operator their own, and a supervisor none. */
export const canSeeEarnings = ({ role }: HasRole) => role !== 'supervisor';

/** The operator whose earnings are shown to someone who asks. `undefined` stands for everyone. */
export const whoseEarnings = (actor: Actor, askedFor?: string) => {
  if (canManage(actor)) return askedFor;
  if (askedFor && askedFor !== actor.userId) throw new Refusal('not_allowed');
  return actor.userId;
};

/** Taking and ending any loom's breakdown, and seeing its alert. */
export const canRepair = (member: HasRole & Pick<Member, 'fitter'>) =>
  member.fitter || canSupervise(member);
