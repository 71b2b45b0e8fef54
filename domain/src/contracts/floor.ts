import { z } from 'zod';

import { beamSchema } from './beams';
import { factorySchema } from './factory';
import { flag, id, instant, personSchema } from './fields';
import { floorStopSchema } from './floorStops';
import { handoverNoteSchema } from './handoverNotes';
import { loomSchema, loomStatusSchema } from './looms';
import { defectTypeSchema } from './quality';
import { dayOffSchema, runNameSchema, shiftRunSchema } from './shifts';
import { stopReasonSchema } from './stopReasons';
import { styleSchema } from './styles';

/** One loom's count in one run. `capacity` is in picks, unrounded, so that groups can be summed. */
export const runCountSchema = z.object({
  picks: z.number(),
  capacity: z.number(),
  /** The part of it that is not counted yet. It is 0 once the run has ended. */
  uncountedCapacity: z.number(),
  lastCountAt: instant.nullable(),
  /** The standing counts that people entered, oldest first. */
  counts: z.array(
    z.object({
      id,
      at: instant,
      picks: z.number(),
      /** Run time × speed, if it was copied from a panel. The latest one brings the run's picks up to this. */
      panelPicks: z.number().nullable(),
    }),
  ),
});
export type RunCount = z.infer<typeof runCountSchema>;

/** A dial's standing readings in time order, with the one before them and any one after. */
const dialReadings = z.array(
  z.object({
    id,
    at: instant,
    opensRun: flag,
    madeAt: instant,
    reading: z.number(),
    rolledOver: flag.optional(),
  }),
);

const span = z.object({ startAt: instant, endAt: instant });

export const runCountQuerySchema = runNameSchema.extend({ at: instant.optional() });

/** What a phone needs to check a count for any run before it is saved. */
export const countSettingSchema = runCountSchema.extend({
  run: span,
  /** The dial and the density that the loom had at `at`, or else at the end of the run. */
  counterMultiplier: z.number().nullable(),
  picksPerMetre: z.number(),
  dialReadings,
  /** On a gateway loom, the time for which a count would stand in. */
  gatewayGap: span.nullable(),
  /** When it ran, and will run if its status stays as it is. */
  running: z.array(span),
  operators: z.array(span.extend({ operatorId: id, operatorName: z.string() })),
});
export type CountSetting = z.infer<typeof countSettingSchema>;

export const tileSchema = loomSchema
  .extend(runCountSchema.shape)
  .extend({
    /** Rises with each write to the loom. Of two tiles with one revision, the later `asOf` is newer. */
    revision: z.number(),
    /** When the tile was read. Its figures are those of the run under way then. */
    asOf: instant,
    /** The status that it would have if it were not offline. Capacity grows unless it is `idle`. */
    baseStatus: loomStatusSchema.exclude(['offline']),
    /** Idle only because it is new, so that a count or a stoppage wakes it. */
    isNew: flag,
    efficiencyPct: z.number().nullable(),
    picksPerMin: z.number(),
    metres: z.number(),
    openStoppageId: id.nullable(),
    openReasonId: id.nullable(),
    /** Who entered that stoppage. They may end it, whoever has the loom. */
    openStoppageBy: id.nullable(),
    /** Who has taken its breakdown. */
    fitterName: z.string().nullable(),
    lastReading: z.number().nullable(),
    /** Only on a loom that people count. */
    byHand: z
      .object({
        /** Its speed by its counts, whether or not it is running now. */
        picksPerMin: z.number(),
        /** How long it has run in this run, or since its dial's first reading. */
        runningMs: z.number(),
        /** The speed in its last count from the panel. */
        panelSpeed: z.number().nullable(),
        dialReadings,
      })
      .optional(),
    /** On a manual loom, for the hour in which the run that just ended still takes counts. */
    endedRun: runCountSchema.nullable(),
  })
  .meta({ id: 'Tile' });
export type Tile = z.infer<typeof tileSchema>;

/** The reply to a write from the floor: its record, and the tiles as the write left them. */
export const withTiles = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>) =>
  record.extend({ tiles: z.array(tileSchema) });

/** The factory's offset from UTC, from an instant on. Phones do no zone maths of their own. */
export const utcOffsetSchema = z.object({ from: instant, minutes: z.number() });
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

export const floorSchema = z.object({
  serverTime: instant,
  shift: shiftRunSchema.nullable(),
  efficiencyPct: z.number().nullable(),
  /** How many working manual looms have no count in this run. */
  uncountedLooms: z.number(),
  /** In the natural order of their codes. Retired looms are left out. */
  looms: z.array(tileSchema),
  /** What looms retired during this run add to the floor's figure. */
  retired: runCountSchema.pick({ picks: true, capacity: true, uncountedCapacity: true }),
});
export type Floor = z.infer<typeof floorSchema>;

export const plannedRunSchema = shiftRunSchema.extend({
  /** Who has which looms, and when. An operator gets their own, and others the coming 24 hours'. */
  crew: z.array(
    z.object({
      operatorId: id,
      operatorName: z.string(),
      startAt: instant,
      endAt: instant,
      loomIds: z.array(id),
    }),
  ),
});
export type PlannedRun = z.infer<typeof plannedRunSchema>;

/** What a phone needs, beside the tiles, to work for a week without a connection. */
export const floorPlanSchema = z.object({
  factory: factorySchema,
  /** Oldest first, from a year back to a year ahead. */
  utcOffsets: z.array(utcOffsetSchema),
  /** In time order, from those that ended in the last hour to those of the coming 7 days. */
  runs: z.array(plannedRunSchema),
  /** An operator's next run with looms that has not begun, up to 14 days ahead. */
  nextAssignedRun: shiftRunSchema.nullable(),
  hasShifts: flag,
  /** The app offers little or nothing of a feature that the factory does not use. */
  hasPieceRates: flag,
  hasBeams: flag,
  hasGateways: flag,
  hasRepairs: flag,

  /** From yesterday to a week ahead. */
  daysOff: z.array(dayOffSchema),
  /** For supervisors and managers: those on the run under way, and on the last that ended. */
  handoverNotes: z.array(handoverNoteSchema),
  lastEndedRun: shiftRunSchema.nullable(),
  styles: z.array(styleSchema),
  stopReasons: z.array(stopReasonSchema),
  defectTypes: z.array(defectTypeSchema),
  floorStops: z.array(floorStopSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;

/** Downtime for one reason. With no reason, `reasonId` is `null` and the label "Unassigned". */
export const reasonTotalSchema = z.object({
  reasonId: id.nullable(),
  label: z.string(),
  minutes: z.number(),
  count: z.number(),
});
export type ReasonTotal = z.infer<typeof reasonTotalSchema>;

export const loomDetailSchema = tileSchema.extend({
  shift: shiftRunSchema.nullable(),
  previous: runNameSchema.nullable(),
  next: runNameSchema.nullable(),
  lostMetres: z.number(),
  downtimeMinutes: z.number(),
  idleMinutes: z.number(),
  stoppageCount: z.number(),
  operator: personSchema.nullable(),
  timeline: z.array(z.object({ status: loomStatusSchema, startAt: instant, endAt: instant })),
  speed: z.array(z.object({ startAt: instant, picksPerMin: z.number() })),
  topReasons: z.array(reasonTotalSchema),
  beam: beamSchema.nullable(),
});
export type LoomDetail = z.infer<typeof loomDetailSchema>;
