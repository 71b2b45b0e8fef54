import { z } from 'zod';

import { MAX_LOOMS_AT_ONCE } from '../limits';
import { problem } from '../messages/catalogue';
import { code, flag, id, instant, name } from './fields';

const PLAIN_NUMBER = /^\s*-?\d+(\.\d+)?\s*$/;
// "27.001" is twenty-seven in some countries, and twenty-seven thousand in others.
const MAYBE_THOUSANDS = /^\s*-?[1-9]\d{0,2}\.(?!000)\d{3}\s*$/;

// Controllers quote numbers, and leave codes such as 12 unquoted.
const unquoted = (value: unknown) =>
  typeof value === 'string' && PLAIN_NUMBER.test(value) && !MAYBE_THOUSANDS.test(value)
    ? Number(value)
    : value;
const word = z.union([z.string(), z.number()], problem('required')).transform(String);

// As seconds, this is the year 5138; as milliseconds, 1973.
const FIRST_MILLISECONDS = 1e11;

const readingTime = z.union(
  [
    z.number().transform((time) => Math.round(time < FIRST_MILLISECONDS ? time * 1000 : time)),
    z
      .string()
      .trim()
      .toUpperCase()
      // As Python and strftime write it: "2027-01-11 06:00:10+0530".
      .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
      .pipe(instant)
      .transform((time) => Date.parse(time)),
  ],
  problem('bad_reading_time'),
);

export const gatewayReadingSchema = z.object({
  loom: word.pipe(code),
  /** `null` if it could not be read. */
  status: z
    .string(problem('bad_signal'))
    .trim()
    .toLowerCase()
    .pipe(z.enum(['running', 'stopped', 'breakdown'], problem('bad_signal')))
    .nullable(),
  /** It is rounded. A negative one needs `wrapsAt`. */
  counter: z.preprocess(
    unquoted,
    z.number(problem('bad_counter')).max(Number.MAX_SAFE_INTEGER).nullable(),
  ),
  at: z.preprocess(unquoted, readingTime).nullish(),
  stopCode: word.nullish(),
  wrapsAt: z.preprocess(unquoted, z.int(problem('bad_wrap')).min(2)).nullish(),
  /** The loom restarts its counter with each shift. */
  perShift: z.union([z.boolean(), word.pipe(z.stringbool())], problem('bad_choice')).nullish(),
});
export type GatewayReading = z.infer<typeof gatewayReadingSchema>;

/** The readings of a body in any of its shapes. Each is then checked on its own. */
export const batchSchema = z.union(
  [
    z.object({ readings: z.array(z.unknown()) }).transform(({ readings }) => readings),
    z.array(z.unknown()),
    z.looseObject({ loom: word }).transform((reading) => [reading]),
  ],
  problem('bad_readings'),
);

const rejectionSchema = z.object({
  index: z.number(),
  code: z.string(),
  message: z.string(),
  /** Only the fields that the message names were left out. The rest of the reading was used. */
  partly: flag.optional(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const batchResultSchema = z.object({
  accepted: z.number(),
  skipped: z.number(),
  rejected: z.array(rejectionSchema),
});
export type BatchResult = z.infer<typeof batchResultSchema>;

export const newGatewaySchema = z.object({ name });

export const gatewayChangeSchema = z
  .object({
    name,
    revoked: flag,
    /** All of its looms. Any other loom that it had is unlinked. */
    loomIds: z.array(id, problem('no_looms')).max(MAX_LOOMS_AT_ONCE, problem('too_many_looms')),
  })
  .partial();
export type GatewayChange = z.infer<typeof gatewayChangeSchema>;

/** What was wrong with a gateway's latest request. */
const gatewayProblemSchema = z.object({
  kind: z.enum([
    'unreadable',
    'too_large',
    'clock_fast',
    'clock_slow',
    'unknown_loom',
    'bad_field',
  ]),
  /** How far its clock is out. */
  minutes: z.number().optional(),
  /** What the gateway was told, in English. */
  message: z.string(),
});
export type GatewayProblem = z.infer<typeof gatewayProblemSchema>;

export const gatewaySchema = gatewayChangeSchema.required().extend({
  id,
  lastSeen: instant.nullable(),
  lastRejection: rejectionSchema.extend({ at: instant }).nullable(),
  problem: gatewayProblemSchema.nullable(),
  /** It has looms, and has sent nothing for `offlineMinutes`. */
  silent: flag,
  /** How many of its looms have a counter that is not believed. */
  doubtfulLooms: z.number(),
});
export type Gateway = z.infer<typeof gatewaySchema>;

export const createdGatewaySchema = gatewaySchema.extend({ credential: z.string() });
export type CreatedGateway = z.infer<typeof createdGatewaySchema>;

/** The last that a gateway said about one loom. */
export const gatewayLoomSchema = z.object({
  loomId: id,
  code,
  readingAt: instant.nullable(),
  status: z.enum(['running', 'stopped', 'breakdown']).nullable(),
  counter: z.number().nullable(),
  /** The last value that was believed. */
  believed: z.number().nullable(),
  problem: z
    .enum(['silent', 'no_status', 'failed_read', 'dropped', 'jumped', 'no_picks', 'broke'])
    .nullable(),
  counterBreak: z.object({ from: z.number(), to: z.number(), at: instant }).nullable(),
});
export type GatewayLoom = z.infer<typeof gatewayLoomSchema>;
