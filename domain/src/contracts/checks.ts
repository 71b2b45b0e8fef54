import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { cursor, id, instant, name, pageOf } from './fields';
import { runNameSchema } from './shifts';

/** The doubts about one loom's figures in one run. */
export const runCheckKinds = [
  'missing_count',
  'early_count',
  'over_capacity',
  'picks_while_stopped',
  'covers_other_operator',
] as const;
export type RunCheckKind = (typeof runCheckKinds)[number];

/** One row of "To check". */
export const checkSchema = z.object({
  /** The same for as long as the row is listed. */
  id: z.string(),
  kind: z.enum([...runCheckKinds, 'unknown_end', 'density', 'style', 'counter', 'gateway']),
  /** `null` on a row about a whole gateway. */
  loomId: id.nullable(),
  /** The loom's code, or the gateway's name. */
  name: z.string(),
  /** The time that it concerns. With no end, it is still going on. */
  startAt: instant,
  endAt: instant.nullable(),
  run: runNameSchema
    .extend({ shiftName: name, picks: z.number(), capacity: z.number() })
    .optional(),
  stoppageId: id.optional(),
  gatewayId: id.optional(),
  /** A beam whose style has another density or piece rate than its loom had. Densities are in picks per metre. */
  beam: z
    .object({
      id,
      styleId: id,
      styleDensity: z.number(),
      loomDensity: z.number(),
      changesRate: z.boolean(),
    })
    .optional(),
  /** The two values between which a counter broke. */
  counter: z.object({ from: z.number(), to: z.number() }).optional(),
});
export type Check = z.infer<typeof checkSchema>;

export const checksQuerySchema = z.object({
  cursor: cursor.optional(),
  /** Only what concerns the runs of these dates, or began by their end. */
  from: runNameSchema.shape.date.optional(),
  to: runNameSchema.shape.date.optional(),
});
export type ChecksQuery = z.infer<typeof checksQuerySchema>;

export const checkPageSchema = pageOf(checkSchema).extend({ total: z.number() });
export type CheckPage = z.infer<typeof checkPageSchema>;

const ofLoom = z.object({ loomId: id });

/** "It is right". For a run, that holds until its picks change. */
export const confirmationSchema = z.discriminatedUnion(
  'kind',
  [
    ofLoom.extend({
      kind: z.enum(runCheckKinds),
      ...runNameSchema.shape,
      picks: z.int(problem('bad_picks')).min(0),
    }),
    ofLoom.extend({ kind: z.literal('unknown_end'), stoppageId: id }),
    ofLoom.extend({ kind: z.enum(['density', 'style']), beamId: id }),
    ofLoom.extend({ kind: z.literal('counter') }),
  ],
  problem('bad_choice'),
);
export type Confirmation = z.infer<typeof confirmationSchema>;
