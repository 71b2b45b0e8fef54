import type { crewEndpoints } from '@weftwatch/domain/endpoints/crew';
import { compact } from 'es-toolkit';

import { setRotation, stopRotation } from '../commands/assignments/saveRotation';
import { makeJoinCode, signInByCode } from '../commands/crew/joinCodes';
import { setPin, signInByPin } from '../commands/crew/pins';
import { editDevice, shareDevice } from '../commands/crew/saveDevice';
import { addOperator, addOperators } from '../commands/members/addOperators';
import { catchUpFactory } from '../commands/schedule/catchUpFactory';
import { listAccessGrants } from '../queries/crew/listAccessGrants';
import { listDevices } from '../queries/crew/listDevices';
import { readCrew } from '../queries/crew/readCrew';
import { command, inFactory, type Handlers } from './handlers';

export const crewRoutes: Handlers<typeof crewEndpoints> = {
  'POST /members': command((context, { input }) => addOperator(context, input)),
  'POST /members/batch': command((context, { input }) => addOperators(context, input.operators)),
  'POST /members/:id/join-code': command((context, { services, id }) =>
    makeJoinCode(services, context, id),
  ),
  'POST /auth/join': ({ services, input, address }) => signInByCode(services, input.code, address),
  'PUT /members/:id/pin': command((context, { services, id, input }) =>
    setPin(services, context, id, input.pin),
  ),
  'POST /auth/pin': ({ services, input }) => signInByPin(services, input),
  'GET /members/:id/access': inFactory((context, { id }) => listAccessGrants(context, id)),

  'GET /devices': inFactory((context) => listDevices(context)),
  'POST /devices': command((context, { input }) => shareDevice(context, input.name)),
  'PATCH /devices/:id': command((context, { id, input }) => editDevice(context, id, input)),
  'GET /crew': async ({ services, device }) =>
    readCrew(await catchUpFactory(services, device), device),

  'GET /rotations': inFactory(({ factory }) => compact([factory.rotation])),
  'POST /rotations': command((context, { input }) => setRotation(context, input)),
  'DELETE /rotations/:id': command((context, { id }) => stopRotation(context, id)),
};
