import { z } from 'zod';

import {
  JOIN_CODE_DIGITS,
  MAX_OPERATORS_AT_ONCE,
  MAX_PIN_DIGITS,
  MAX_RANGE_DAYS,
  MIN_PIN_DIGITS,
} from '../limits';
import { problem } from '../messages/catalogue';
import { code, date, flag, id, instant, name, personSchema, text, typedDigits } from './fields';
import { languageSchema } from './members';

export const newOperatorSchema = z.object({
  /** It becomes their `userId`, so that a request sent again adds nobody twice. */
  id: id.optional(),
  name,
  /** By default, the next free number. */
  staffNumber: code.optional(),
  language: languageSchema.optional(),
});
export type NewOperator = z.infer<typeof newOperatorSchema>;

export const newOperatorsSchema = z.object({
  operators: z
    .array(newOperatorSchema, problem('no_names'))
    .min(1)
    .max(MAX_OPERATORS_AT_ONCE, problem('too_many_names')),
});

export const joinSchema = z.object({ code: typedDigits('bad_join_code', JOIN_CODE_DIGITS) });
export const joinCodeSchema = z.object({ code: z.string(), expiresAt: instant });
export type JoinCode = z.infer<typeof joinCodeSchema>;

export const pinSchema = z.object({ pin: typedDigits('bad_pin', MIN_PIN_DIGITS, MAX_PIN_DIGITS) });
export const pinSignInSchema = pinSchema.extend({ credential: text, userId: id });
export type PinSignIn = z.infer<typeof pinSignInSchema>;

/** Someone made a join code for an operator, or set their PIN. */
export const accessGrantSchema = z.object({
  id,
  kind: z.enum(['code', 'pin']),
  by: personSchema,
  at: instant,
});
export type AccessGrant = z.infer<typeof accessGrantSchema>;

export const newDeviceSchema = z.object({ name });
export const deviceChangeSchema = z.object({ name, revoked: flag }).partial();
export type DeviceChange = z.infer<typeof deviceChangeSchema>;

export const deviceSchema = deviceChangeSchema
  .required()
  .extend({ id, sharedBy: personSchema, sharedAt: instant });
export type Device = z.infer<typeof deviceSchema>;
export const createdDeviceSchema = deviceSchema.extend({ credential: z.string() });

/** All that a shared device may read before someone gives a PIN. */
export const crewSchema = z.object({
  deviceId: id,
  deviceName: name,
  operators: z.array(
    personSchema.extend({
      language: languageSchema,
      /** When their PIN was set, by which a device knows that its own copy is old. `null` with no PIN. */
      pinSetAt: instant.nullable(),
      pinLockedUntil: instant.nullable(),
      /** When they have looms in the coming 24 hours. */
      works: z.array(z.object({ startAt: instant, endAt: instant })),
    }),
  ),
});
export type Crew = z.infer<typeof crewSchema>;
export type CrewMember = Crew['operators'][number];

export const newRotationSchema = z.object({
  /** Each crew moves to the next shift, and the last to the first. */
  shiftIds: z
    .array(id, problem('bad_rotation'))
    .min(2)
    .max(10)
    .refine((ids) => new Set(ids).size === ids.length, problem('bad_rotation')),
  from: date,
  everyDays: z.int(problem('bad_days')).min(1).max(MAX_RANGE_DAYS),
});
export type NewRotation = z.infer<typeof newRotationSchema>;

export const rotationSchema = newRotationSchema.extend({
  id,
  /** The date of the next swap. */
  nextDate: z.iso.date(),
});
export type Rotation = z.infer<typeof rotationSchema>;
