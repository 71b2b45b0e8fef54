import type { FloorPlan, PlannedRun } from '@weftwatch/domain/contracts/floor';
import type { Member } from '@weftwatch/domain/contracts/members';
import { holdingsIn, type AssignmentRecord } from '@weftwatch/domain/holdings';
import { COUNT_GRACE } from '@weftwatch/domain/limits';
import { canSupervise } from '@weftwatch/domain/permissions';
import type { Run } from '@weftwatch/domain/schedule/runs';
import { utcOffsetsAround } from '@weftwatch/domain/schedule/zones';
import { DAY, toIso } from '@weftwatch/domain/time';

import { loadAssignments, loomsAssignedTo } from '../assignments/loadHoldings';
import type { Scope } from '../db/scope';
import { listDefectTypes, presentDefectType } from '../defectTypes/listDefectTypes';
import { presentFactory } from '../factory/presentFactory';
import { listOpenFloorStops } from '../floorStops/listFloorStops';
import { loadPeople, type PersonOf } from '../members/loadPeople';
import { runsAround } from '../runs/plannedRuns';
import { presentRun } from '../runs/storedRuns';
import { hasShifts } from '../shifts/listShifts';
import { listStopReasons, presentStopReason } from '../stopReasons/listStopReasons';

const OFFLINE_REACH = DAY;
const NEXT_SHIFT_REACH = 14 * DAY;

type AssignmentsByLoom = Record<string, AssignmentRecord[]>;

/** For an operator, only the looms on which their name stands. */
const assignmentsFor = async (scope: Scope, member: Member, runs: Run[]) => {
  const [firstRun] = runs;
  if (canSupervise(member) || !firstRun) return loadAssignments(scope, runs);
  return loadAssignments(scope, runs, await loomsAssignedTo(scope, member.userId, firstRun.date));
};

const crewOf = (run: Run, assignments: AssignmentsByLoom, personOf: PersonOf) => {
  const crew = new Map<string, PlannedRun['crew'][number]>();
  for (const [loomId, ofLoom] of Object.entries(assignments)) {
    for (const { operatorId, startAt, endAt } of holdingsIn(run, ofLoom)) {
      const key = `${operatorId} ${startAt - run.startAt} ${endAt - run.startAt}`;
      const post = crew.get(key) ?? {
        operatorId,
        operatorName: personOf(operatorId).name,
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

export const readPlan = async (scope: Scope, member: Member): Promise<FloorPlan> => {
  const { factory, now } = scope;
  const isOperator = !canSupervise(member);
  const runs = await runsAround(scope, {
    startAt: now - COUNT_GRACE,
    endAt: now + (isOperator ? NEXT_SHIFT_REACH : OFFLINE_REACH),
  });
  const assignments = await assignmentsFor(scope, member, runs);
  const operatorIds = Object.values(assignments).flatMap((rows) =>
    rows.map((row) => row.operatorId),
  );
  const personOf = await loadPeople(scope, operatorIds);
  const visibleCrew = (run: Run) =>
    crewOf(run, assignments, personOf).filter(
      (post) => !isOperator || post.operatorId === member.userId,
    );

  const nextAssigned =
    isOperator && runs.find((run) => run.startAt > now && visibleCrew(run).length > 0);
  return {
    factory: presentFactory(factory),
    utcOffsets: utcOffsetsAround(factory.timeZone, now),
    runs: runs
      .filter((run) => run.startAt < now + OFFLINE_REACH)
      .map((run) => ({ ...presentRun(run), crew: visibleCrew(run) })),
    nextAssignedRun: nextAssigned ? presentRun(nextAssigned) : null,
    hasShifts: await hasShifts(scope),
    stopReasons: (await listStopReasons(scope)).map(presentStopReason),
    defectTypes: (await listDefectTypes(scope)).map(presentDefectType),
    floorStops: await listOpenFloorStops(scope),
  };
};
