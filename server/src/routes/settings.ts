import type { settingsEndpoints } from '@weftwatch/domain/endpoints/settings';

import { addGateway, editGateway } from '../commands/gateways/saveGateway';
import { addLoom, addLooms } from '../commands/looms/addLooms';
import { editLoom } from '../commands/looms/editLoom';
import { renameHall } from '../commands/looms/renameHall';
import { addStarterList } from '../commands/settings/addStarterList';
import { createFactory } from '../commands/settings/createFactory';
import { editFactory } from '../commands/settings/editFactory';
import { addDefectType, editDefectType } from '../commands/settings/saveDefectType';
import { addStopReason, editStopReason } from '../commands/settings/saveStopReason';
import { listGateways } from '../queries/gateways/listGateways';
import { listGatewayLooms } from '../queries/gateways/loadGatewayStates';
import { listLooms, presentLoom } from '../queries/looms/listLooms';
import { listDefectTypes, presentDefectType } from '../queries/settings/listDefectTypes';
import { listStopReasons, presentStopReason } from '../queries/settings/listStopReasons';
import { presentAlertRules, presentFactory } from '../queries/settings/presentFactory';
import { listTimeZones } from '../queries/settings/timeZones';
import { command, inFactory, type Handlers } from './handlers';

export const settingsRoutes: Handlers<typeof settingsEndpoints> = {
  'GET /time-zones': ({ services }) => listTimeZones(services.clock.now()),
  'GET /factory': inFactory(({ factory }) => presentFactory(factory)),
  'POST /factory': ({ services, caller, input }) => createFactory(services, caller, input),
  'PATCH /factory': command(async (context, { input }) =>
    presentFactory(await editFactory(context, input)),
  ),

  'GET /looms': inFactory(async (context) => (await listLooms(context)).map(presentLoom)),
  'POST /looms': command((context, { input }) => addLoom(context, input)),
  'POST /looms/batch': command((context, { input }) => addLooms(context, input)),
  'PATCH /looms/:id': command((context, { id, input }) => editLoom(context, id, input)),

  'PATCH /halls': command((context, { input }) => renameHall(context, input)),
  'POST /starter-lists': command((context, { input }) => addStarterList(context, input)),

  'GET /stop-reasons': inFactory(async (context) =>
    (await listStopReasons(context)).map(presentStopReason),
  ),
  'POST /stop-reasons': command((context, { input }) => addStopReason(context, input)),
  'PATCH /stop-reasons/:id': command((context, { id, input }) =>
    editStopReason(context, id, input),
  ),

  'GET /defect-types': inFactory(async (context) =>
    (await listDefectTypes(context)).map(presentDefectType),
  ),
  'POST /defect-types': command((context, { input }) => addDefectType(context, input)),
  'PATCH /defect-types/:id': command((context, { id, input }) =>
    editDefectType(context, id, input),
  ),

  'GET /alert-rules': inFactory(({ factory }) => presentAlertRules(factory)),
  'PATCH /alert-rules': command(async (context, { input }) =>
    presentAlertRules(await editFactory(context, input)),
  ),

  'GET /gateways': inFactory((context) => listGateways(context)),
  'GET /gateways/:id/looms': inFactory((context, { id }) => listGatewayLooms(context, id)),
  'POST /gateways': command((context, { input }) => addGateway(context, input.name)),
  'PATCH /gateways/:id': command((context, { id, input }) => editGateway(context, id, input)),
};
