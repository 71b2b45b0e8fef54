import { tokensSchema } from '../contracts/accounts';
import {
  accessGrantSchema,
  createdDeviceSchema,
  crewSchema,
  deviceChangeSchema,
  deviceSchema,
  joinCodeSchema,
  joinSchema,
  newDeviceSchema,
  newOperatorSchema,
  newOperatorsSchema,
  newRotationSchema,
  pinSchema,
  pinSignInSchema,
  rotationSchema,
} from '../contracts/crew';
import { memberSchema } from '../contracts/members';
import type { Endpoints } from './endpoint';

export const crewEndpoints = {
  'POST /members': {
    caller: 'manager',
    summary: 'Add an operator by name',
    input: newOperatorSchema,
    status: 201,
    output: memberSchema,
  },
  'POST /members/batch': {
    caller: 'manager',
    summary: 'Add several operators by name: all of them, or none',
    input: newOperatorsSchema,
    status: 201,
    output: memberSchema.array(),
  },
  'POST /members/:id/join-code': {
    caller: 'supervisor',
    summary: 'Make the code that signs an operator in on their own phone',
    status: 201,
    output: joinCodeSchema,
  },
  'POST /auth/join': {
    caller: 'anyone',
    summary: 'Sign in with a join code',
    input: joinSchema,
    output: tokensSchema,
  },
  'PUT /members/:id/pin': {
    caller: 'supervisor',
    summary: 'Set an operator’s PIN for shared devices',
    input: pinSchema,
    output: memberSchema,
  },
  'POST /auth/pin': {
    caller: 'anyone',
    summary: 'Sign in on a shared device',
    input: pinSignInSchema,
    output: tokensSchema,
  },
  'GET /members/:id/access': {
    caller: 'operator',
    summary: 'List who made join codes and PINs for a member. An operator reads only their own',
    output: accessGrantSchema.array(),
  },
  'GET /devices': {
    caller: 'supervisor',
    summary: 'List shared devices',
    output: deviceSchema.array(),
  },
  'POST /devices': {
    caller: 'supervisor',
    summary: 'Share a device. Its credential is shown only here',
    input: newDeviceSchema,
    status: 201,
    output: createdDeviceSchema,
  },
  'PATCH /devices/:id': {
    caller: 'supervisor',
    summary: 'Rename or revoke a shared device',
    input: deviceChangeSchema,
    output: deviceSchema,
  },
  'GET /crew': {
    caller: 'device',
    summary: 'List the names that a shared device shows',
    output: crewSchema,
  },
  'GET /rotations': {
    caller: 'supervisor',
    summary: 'List the factory’s rotation, if it has one',
    output: rotationSchema.array(),
  },
  'POST /rotations': {
    caller: 'supervisor',
    summary: 'Swap crews every so many days. It replaces any earlier rotation',
    input: newRotationSchema,
    status: 201,
    output: rotationSchema,
  },
  'DELETE /rotations/:id': { caller: 'supervisor', summary: 'Stop swapping crews', status: 204 },
} satisfies Endpoints;
