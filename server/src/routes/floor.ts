import type { floorEndpoints } from '@weftwatch/domain/endpoints/floor';
import { memoize } from 'es-toolkit';

import { moveAlert, moveAlertGroup } from '../commands/alerts/moveAlert';
import { fillFigures } from '../commands/figures/fillFigures';
import { readingStoreOf } from '../commands/gateways/readingStore';
import { takeReadings } from '../commands/gateways/takeReadings';
import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import { PackedJson } from '../http/packedJson';
import { sharedReads } from '../http/sharedReads';
import { listAlerts, readAlert } from '../queries/alerts/listAlerts';
import { readFloor } from '../queries/floor/readFloor';
import { readLoomDetail } from '../queries/floor/readLoomDetail';
import { readPlan } from '../queries/floor/readPlan';
import { readRunCount } from '../queries/floor/readRunCount';
import type { Services } from '../services';
import { command, inFactory, type Handlers } from './handlers';

export const floorRoutes = (
  services: Services,
): Omit<Handlers<typeof floorEndpoints>, 'GET /health'> => {
  // When a shift begins or a server restarts, every phone asks for the same floor at once.
  const floorOf = sharedReads(
    async (factoryId) =>
      new PackedJson(await readFloor(await catchUpFactory(services, { factoryId }))),
  );

  const storeOf = memoize((factoryId: string) => readingStoreOf(services, factoryId));

  return {
    'GET /floor': ({ member }) => floorOf(member.factoryId),
    'GET /floor/plan': inFactory(readPlan),
    'GET /looms/:id': inFactory(async (context, { id, input }) => {
      await fillFigures(context, { loomIds: [id] });
      return readLoomDetail(context, id, input);
    }),
    'GET /looms/:id/count': inFactory((context, { id, input }) => readRunCount(context, id, input)),

    'POST /gateway/readings': ({ gateway, body }) =>
      takeReadings(storeOf(gateway.factoryId), gateway, body, services.clock.now()),

    'GET /alerts': inFactory((context, { input }) => listAlerts(context, input)),
    'GET /alerts/:id': inFactory((context, { id }) => readAlert(context, id)),
    'PATCH /alert-groups/:id': command((context, { id, input }) =>
      moveAlertGroup(context, id, input.state),
    ),
    'PATCH /alerts/:id': command((context, { id, input }) => moveAlert(context, id, input.state)),
  };
};
