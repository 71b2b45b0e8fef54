import type { recordEndpoints } from '@weftwatch/domain/endpoints/records';

import { logProduction } from '../commands/counts/logProduction';
import { voidCount } from '../commands/counts/voidCount';
import { fillFigures } from '../commands/figures/fillFigures';
import { loadBeam } from '../commands/looms/loadBeam';
import { setStatus } from '../commands/looms/setStatus';
import { raiseQualityIssue } from '../commands/quality/raiseQualityIssue';
import { changeReason } from '../commands/stoppages/changeReason';
import { endStoppage } from '../commands/stoppages/endStoppage';
import { resumeFloor } from '../commands/stoppages/resumeFloor';
import { startStoppage } from '../commands/stoppages/startStoppage';
import { stopFloor } from '../commands/stoppages/stopFloor';
import { voidStoppage } from '../commands/stoppages/voidStoppage';
import { listRunningOut } from '../queries/beams/listBeams';
import { listEntries } from '../queries/records/listEntries';
import { listStoppages } from '../queries/records/listStoppages';
import { floorWrite, inFactory, type Handlers } from './handlers';

export const recordRoutes: Handlers<typeof recordEndpoints> = {
  'POST /looms/:id/status': floorWrite('setStatus', (context, { id, input }) =>
    setStatus(context, id, input),
  ),

  'GET /beams': inFactory(async (context) => {
    await fillFigures(context);
    return listRunningOut(context);
  }),
  'POST /looms/:id/beams': floorWrite('loadBeam', (context, { id, input }) =>
    loadBeam(context, id, input),
  ),

  'GET /stoppages': inFactory((context, { input }) => listStoppages(context, input)),
  'POST /looms/:id/stoppages': floorWrite('startStoppage', (context, { id, input }) =>
    startStoppage(context, id, input),
  ),
  'PATCH /stoppages/:id': floorWrite('changeReason', (context, { id, input }) =>
    changeReason(context, id, input),
  ),
  'POST /stoppages/:id/end': floorWrite('endStoppage', (context, { id }) =>
    endStoppage(context, id),
  ),
  'POST /stoppages/:id/void': floorWrite('voidStoppage', (context, { id, input }) =>
    voidStoppage(context, id, input.note),
  ),

  'POST /floor-stops': floorWrite('stopFloor', (context, { input }) => stopFloor(context, input)),
  'POST /floor-stops/:id/end': floorWrite('resumeFloor', (context, { id }) =>
    resumeFloor(context, id),
  ),

  'GET /production': inFactory((context, { input }) => listEntries(context, input)),
  'POST /production': floorWrite('logProduction', (context, { input }) =>
    logProduction(context, input),
  ),
  'POST /production/:id/void': floorWrite('voidCount', (context, { id, input }) =>
    voidCount(context, id, input.note),
  ),

  'POST /quality-issues': floorWrite('raiseIssue', (context, { input }) =>
    raiseQualityIssue(context, input),
  ),
};
