import type * as Api from '@weftwatch/domain/contracts/types';
import { COUNT_GRACE, MAX_OPERATOR_WRITE_AGE } from '@weftwatch/domain/limits';
import { operatorPeriodsIn, type AssignmentRecord } from '@weftwatch/domain/operatorPeriods';
import { canSupervise } from '@weftwatch/domain/permissions';
import type { ScheduledRun } from '@weftwatch/domain/schedule/runs';
import { dateAt, utcOffsetsAround } from '@weftwatch/domain/schedule/zones';
import { addToDate, DAY, toIso } from '@weftwatch/domain/time';
import { compact } from 'es-toolkit';

import type { Context, MemberContext } from '../../db/context';
import { loadNames, presentPerson, type Names } from '../accounts/loadNames';
import { listOpenFloorStops } from '../records/listFloorStops';
import { listDaysOff } from '../schedule/listDaysOff';
import { listHandoverNotes } from '../schedule/listHandoverNotes';
import { hasShifts } from '../schedule/listShifts';
import { loadAssignments, loomsAssignedTo } from '../schedule/loadAssignments';
import { runsAround } from '../schedule/plannedRuns';
import { lastRunEndedBy, presentRun, runAt } from '../schedule/storedRuns';
import { listDefectTypes, presentDefectType } from '../settings/listDefectTypes';
import { listStopReasons, presentStopReason } from '../settings/listStopReasons';
import { listStyles, presentStyle } from '../settings/listStyles';
import { presentFactory } from '../settings/presentFactory';
import { findFeaturesInUse } from './findFeaturesInUse';

const OFFLINE_REACH = MAX_OPERATOR_WRITE_AGE;
// A week of a large floor's assignments would not fit on a phone, and a supervisor can do without them.
const WHOLE_CREW_REACH = DAY;
const NEXT_SHIFT_REACH = 14 * DAY;

type AssignmentsByLoom = Map<string, AssignmentRecord[]>;

/** For an operator, only the looms that are assigned to them. */
const assignmentsFor = async (context: Context, member: Api.Member, runs: ScheduledRun[]) => {
  const [firstRun] = runs;
  if (canSupervise(member) || !firstRun) {
    return loadAssignments(
      context,
      runs.filter((run) => run.startAt < context.now + WHOLE_CREW_REACH),
    );
  }
  return loadAssignments(
    context,
    runs,
    await loomsAssignedTo(context, member.userId, firstRun.date),
  );
};

const crewOf = (run: ScheduledRun, assignments: AssignmentsByLoom, names: Names) => {
  const crew = new Map<string, Api.PlannedRun['crew'][number]>();
  for (const [loomId, ofLoom] of assignments) {
    for (const { operatorId, startAt, endAt } of operatorPeriodsIn(run, ofLoom)) {
      const key = `${operatorId} ${startAt - run.startAt} ${endAt - run.startAt}`;
      const post = crew.get(key) ?? {
        operatorId,
        operatorName: presentPerson(names, operatorId).name,
        startAt: toIso(startAt),
        endAt: toIso(endAt),
        loomIds: [],
      };
      post.loomIds.push(loomId);
      crew.set(key, post);
    }
  }
  return [...crew.values()];
};

const readComingRuns = async (context: MemberContext) => {
  const { member, now } = context;
  const isOperator = !canSupervise(member);
  const runs = await runsAround(context, {
    startAt: now - COUNT_GRACE,
    endAt: now + (isOperator ? NEXT_SHIFT_REACH : OFFLINE_REACH),
  });
  const assignments = await assignmentsFor(context, member, runs);
  const operatorIds = [...assignments.values()].flatMap((rows) =>
    rows.map((row) => row.operatorId),
  );
  const names = await loadNames(context, operatorIds);
  const visibleCrew = (run: ScheduledRun) => {
    if (isOperator)
      return crewOf(run, assignments, names).filter((post) => post.operatorId === member.userId);
    return run.startAt < now + WHOLE_CREW_REACH ? crewOf(run, assignments, names) : [];
  };
  const nextAssigned =
    isOperator && runs.find((run) => run.startAt > now && visibleCrew(run).length > 0);
  return {
    runs: runs
      .filter((run) => run.startAt < now + OFFLINE_REACH)
      .map((run) => ({ ...presentRun(run), crew: visibleCrew(run) })),
    nextAssignedRun: nextAssigned ? presentRun(nextAssigned) : null,
  };
};

const readHandover = async (context: MemberContext) => {
  const { member, now } = context;
  if (!canSupervise(member)) return { lastEndedRun: null, handoverNotes: [] };
  const [lastEnded, current] = await Promise.all([
    lastRunEndedBy(context, now),
    runAt(context, now),
  ]);
  return {
    lastEndedRun: lastEnded ? presentRun(lastEnded) : null,
    handoverNotes: await listHandoverNotes(context, compact([lastEnded, current])),
  };
};

const readLists = async (context: Context) => ({
  hasShifts: await hasShifts(context),
  styles: (await listStyles(context)).map(presentStyle),
  stopReasons: (await listStopReasons(context)).map(presentStopReason),
  defectTypes: (await listDefectTypes(context)).map(presentDefectType),
});

export const readPlan = async (context: MemberContext): Promise<Api.FloorPlan> => {
  const { factory, now } = context;
  const today = dateAt(factory.timeZone, now);
  const [runs, handover, features, lists, daysOff, floorStops] = await Promise.all([
    readComingRuns(context),
    readHandover(context),
    findFeaturesInUse(context),
    readLists(context),
    listDaysOff(context, { from: addToDate(today, -1), to: addToDate(today, OFFLINE_REACH / DAY) }),
    listOpenFloorStops(context),
  ]);
  return {
    factory: presentFactory(factory),
    utcOffsets: utcOffsetsAround(factory.timeZone, now),
    daysOff,
    floorStops,
    ...runs,
    ...handover,
    ...features,
    ...lists,
  };
};
