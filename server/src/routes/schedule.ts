import type { scheduleEndpoints } from '@weftwatch/domain/endpoints/schedule';

import { assignLooms } from '../commands/assignments/assignLooms';
import { markDayOff, undoDayOff } from '../commands/schedule/markDayOff';
import { addShift, editShift, editShifts } from '../commands/schedule/saveShift';
import { listAssignments } from '../queries/schedule/listAssignments';
import { listDaysOff } from '../queries/schedule/listDaysOff';
import { listShifts, presentShift } from '../queries/schedule/listShifts';
import { runsOfDate } from '../queries/schedule/plannedRuns';
import { presentRun } from '../queries/schedule/storedRuns';
import { command, inFactory, type Handlers } from './handlers';

export const scheduleRoutes: Handlers<typeof scheduleEndpoints> = {
  'GET /shifts': inFactory(async (context) => (await listShifts(context)).map(presentShift)),
  'POST /shifts': command((context, { input }) => addShift(context, input)),
  'PATCH /shifts': command((context, { input }) => editShifts(context, input.shifts)),
  'PATCH /shifts/:id': command((context, { id, input }) => editShift(context, id, input)),
  'GET /runs': inFactory(async (context, { input }) =>
    (await runsOfDate(context, input.date)).map(presentRun),
  ),

  'GET /days-off': inFactory((context) => listDaysOff(context)),
  'POST /days-off': command((context, { input }) => markDayOff(context, input)),
  'DELETE /days-off/:id': command((context, { id }) => undoDayOff(context, id)),

  'GET /assignments': inFactory((context, { input }) => listAssignments(context, input)),
  'PUT /assignments': command((context, { input }) => assignLooms(context, input)),
};
