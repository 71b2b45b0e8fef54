import { z } from 'zod';

import { MAX_LOOMS_AT_ONCE } from '../limits';
import { problem } from '../messages/catalogue';
import { code, flag, id, instant, name } from './fields';

// Controllers quote numbers, and leave codes such as 12 unquoted.
const unquoted = (value: unknown) =>
  typeof value === 'string' && /^\s*\d+(\.\d+)?\s*$/.test(value) ? Number(value) : value;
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
  status: z
    .string(problem('bad_signal'))
    .trim()
    .toLowerCase()
    .pipe(z.enum(['running', 'stopped', 'breakdown'], problem('bad_signal'))),
  counter: z.preprocess(unquoted, z.int(problem('bad_counter')).min(0).nullable()),
  at: z.preprocess(unquoted, readingTime).nullish(),
  stopCode: word.nullish(),
  wrapsAt: z.preprocess(unquoted, z.int(problem('bad_wrap')).min(2)).nullish(),
});
export type GatewayReading = z.infer<typeof gatewayReadingSchema>;

/** Each reading is checked on its own, so that a bad one does not fail its batch. */
export const batchSchema = z.object(
  { readings: z.array(z.unknown(), problem('bad_readings')) },
  problem('bad_readings'),
);

const rejectionSchema = z.object({ index: z.number(), code: z.string(), message: z.string() });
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

export const gatewaySchema = gatewayChangeSchema.required().extend({
  id,
  lastSeen: instant.nullable(),
  lastRejection: rejectionSchema.extend({ at: instant }).nullable(),
});
export type Gateway = z.infer<typeof gatewaySchema>;

export const createdGatewaySchema = gatewaySchema.extend({ credential: z.string() });
export type CreatedGateway = z.infer<typeof createdGatewaySchema>;
