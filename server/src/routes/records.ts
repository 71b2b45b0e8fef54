import type { recordEndpoints } from '@weftwatch/domain/endpoints/records';

import { logProduction } from '../commands/counts/logProduction';
import { voidCount } from '../commands/counts/voidCount';
import { fillLatestFigures } from '../commands/figures/fillFigures';
import { setStatus, voidIdlePeriod } from '../commands/looms/setStatus';
import { writeHandoverNote } from '../commands/looms/writeHandoverNote';
import { raiseQualityIssue } from '../commands/quality/raiseQualityIssue';
import { voidQualityIssue } from '../commands/quality/voidQualityIssue';
import { changeReason } from '../commands/stoppages/changeReason';
import { correctStoppage } from '../commands/stoppages/correctStoppage';
import { endStoppage } from '../commands/stoppages/endStoppage';
import { repairBreakdown, takeBreakdown } from '../commands/stoppages/repairs';
import { resumeFloor } from '../commands/stoppages/resumeFloor';
import { startStoppage } from '../commands/stoppages/startStoppage';
import { stopFloor } from '../commands/stoppages/stopFloor';
import { voidFloorStop } from '../commands/stoppages/voidFloorStop';
import { voidStoppage } from '../commands/stoppages/voidStoppage';
import { loadBeam } from '../commands/styles/loadBeam';
import { listRunningOut } from '../queries/beams/listBeams';
import { listEntries } from '../queries/records/listEntries';
import { readFloorStop } from '../queries/records/listFloorStops';
import { listIdlePeriods } from '../queries/records/listIdlePeriods';
import { listQualityIssues } from '../queries/records/listQualityIssues';
import { listStoppages } from '../queries/records/listStoppages';
import { readStoppage } from '../queries/records/presentStoppages';
import { floorWrite, inFactory, type Handlers } from './handlers';

export const recordRoutes: Handlers<typeof recordEndpoints> = {
  'POST /looms/:id/status': floorWrite('setStatus', (context, { id, input }) =>
    setStatus(context, id, input),
  ),

  'GET /idle-periods': inFactory((context, { input }) => listIdlePeriods(context, input)),
  'POST /idle-periods/:id/void': floorWrite('voidIdle', (context, { id, input }) =>
    voidIdlePeriod(context, id, input.note),
  ),

  'GET /beams': inFactory(async (context) => {
    await fillLatestFigures(context);
    return listRunningOut(context);
  }),
  'POST /looms/:id/beams': floorWrite('loadBeam', (context, { id, input }) =>
    loadBeam(context, id, input),
  ),

  'GET /stoppages': inFactory((context, { input }) => listStoppages(context, input)),
  'GET /stoppages/:id': inFactory((context, { id }) => readStoppage(context, id)),
  'POST /looms/:id/stoppages': floorWrite('startStoppage', (context, { id, input }) =>
    input.replaces
      ? correctStoppage(context, id, input.replaces, input)
      : startStoppage(context, id, input),
  ),
  'PATCH /stoppages/:id': floorWrite('changeReason', (context, { id, input }) =>
    changeReason(context, id, input),
  ),
  'POST /stoppages/:id/end': floorWrite('endStoppage', (context, { id }) =>
    endStoppage(context, id),
  ),
  'POST /stoppages/:id/take': floorWrite('takeBreakdown', (context, { id }) =>
    takeBreakdown(context, id),
  ),
  'POST /stoppages/:id/repair': floorWrite('repairBreakdown', (context, { id, input }) =>
    repairBreakdown(context, id, input),
  ),
  'POST /stoppages/:id/void': floorWrite('voidStoppage', (context, { id, input }) =>
    voidStoppage(context, id, input.note),
  ),

  'GET /floor-stops/:id': inFactory((context, { id }) => readFloorStop(context, id)),
  'POST /floor-stops/:id/void': floorWrite('voidFloorStop', (context, { id, input }) =>
    voidFloorStop(context, id, input.note),
  ),
  'POST /floor-stops': floorWrite('stopFloor', (context, { input }) => stopFloor(context, input)),
  'POST /floor-stops/:id/end': floorWrite('resumeFloor', (context, { id }) =>
    resumeFloor(context, id),
  ),

  'POST /handover-notes': floorWrite('writeHandoverNote', (context, { input }) =>
    writeHandoverNote(context, input),
  ),

  'GET /production': inFactory((context, { input }) => listEntries(context, input)),
  'POST /production': floorWrite('logProduction', (context, { input }) =>
    logProduction(context, input),
  ),
  'POST /production/:id/void': floorWrite('voidCount', (context, { id, input }) =>
    voidCount(context, id, input.note),
  ),

  'GET /quality-issues': inFactory((context, { input }) => listQualityIssues(context, input)),
  'POST /quality-issues/:id/void': floorWrite('voidIssue', (context, { id, input }) =>
    voidQualityIssue(context, id, input.note),
  ),
  'POST /quality-issues': floorWrite('raiseIssue', (context, { input }) =>
    raiseQualityIssue(context, input),
  ),
};
