import { z } from 'zod';

import { MAX_RANGE_DAYS } from '../limits';
import { problem } from '../messages/catalogue';
import { countDates } from '../time';
import { code, date, flag, id, name, optionalName, personSchema } from './fields';
import { reasonTotalSchema } from './floor';
import { dayOffSchema } from './shifts';

export const dateRangeSchema = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: problem('range_backwards') })
  .refine(({ from, to }) => !(countDates(from, to) > MAX_RANGE_DAYS), {
    path: ['to'],
    error: problem('range_too_long'),
  });
export type Dates = z.infer<typeof dateRangeSchema>;

export const reportQuerySchema = dateRangeSchema.safeExtend({
  shiftId: id.optional(),
  operatorId: id.optional(),
  styleId: id.optional(),
  /** The looms that are in this hall now. */
  hall: optionalName.optional(),
  loomId: id.optional(),
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const summarySchema = z.object({
  efficiencyPct: z.number().nullable(),
  picks: z.number(),
  metres: z.number(),
  /** Capacity less picks, in metres. */
  lostMetres: z.number(),
  downtimeMinutes: z.number(),
  idleMinutes: z.number(),
  stoppageCount: z.number(),
});
export type Summary = z.infer<typeof summarySchema>;

export const reportSchema = summarySchema.extend({
  targetEfficiencyPct: z.number(),
  picksOutsideShifts: z.number(),
  /** In picks. With each reason's `lostPicks`, the parts add up to `total`. */
  capacity: z.object({
    total: z.number(),
    woven: z.number(),
    notCounted: z.number(),
    unexplained: z.number(),
  }),
  reasons: z.array(reasonTotalSchema.extend({ lostPicks: z.number() })),
  /** Work with no operator is a row whose `operatorId` is `null`. */
  operators: z.array(summarySchema.extend({ operatorId: id.nullable(), name })),
  /** Work with no style is a row whose `styleId` is `null`. */
  styles: z.array(summarySchema.extend({ styleId: id.nullable(), name })),
  days: z.array(summarySchema.extend({ date })),
  shifts: z.array(summarySchema.extend({ shiftId: id, name })),
  daysOff: z.array(dayOffSchema),
  defects: z.array(
    z.object({ defectTypeId: id, label: name, count: z.number(), metres: z.number() }),
  ),
  /** How many working manual looms have no count in the run under way. */
  uncountedLooms: z.number(),
  /** How often a loom ran in a finished run without being counted for that time. */
  missingCounts: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export const rankedLoomSchema = summarySchema.extend({
  loomId: id,
  code,
  hall: optionalName,
  /** The names of those that it wove. */
  styles: z.array(name),
  bottleneck: flag,
  topReason: reasonTotalSchema.nullable(),
  stopsPer100kPicks: z.number().nullable(),
  missingCounts: z.number(),
});
export type RankedLoom = z.infer<typeof rankedLoomSchema>;

export const rankingSchema = z.object({
  targetEfficiencyPct: z.number(),
  /** Worst first. */
  looms: z.array(rankedLoomSchema),
  reasons: z.array(reasonTotalSchema),
});
export type Ranking = z.infer<typeof rankingSchema>;

const clothSchema = summarySchema.extend({
  name,
  looms: z.number(),
  stopsPer100kPicks: z.number().nullable(),
  /** The most frequent first. */
  reasons: z.array(
    reasonTotalSchema.omit({ minutes: true }).extend({ per100kPicks: z.number().nullable() }),
  ),
});
export type ClothFigures = z.infer<typeof clothSchema>;

export const styleReportSchema = z.object({
  styles: z.array(clothSchema.extend({ styleId: id.nullable() })),
  /** The one with the most stops for its picks first. */
  warpLots: z.array(clothSchema),
});
export type StyleReport = z.infer<typeof styleReportSchema>;

const repairFiguresSchema = z.object({
  breakdowns: z.number(),
  /** From the breakdown until someone took it. The mean of those that were taken. */
  minutesToCome: z.number().nullable(),
  /** From then, or else from the breakdown, until the loom ran. The mean of those that are over. */
  minutesToRepair: z.number().nullable(),
});
export type RepairFigures = z.infer<typeof repairFiguresSchema>;

export const repairReportSchema = repairFiguresSchema.extend({
  /** The one with the most breakdowns first. */
  looms: z.array(repairFiguresSchema.extend({ loomId: id, code })),
});
export type RepairReport = z.infer<typeof repairReportSchema>;

export const missingCountSchema = z.object({
  loomId: id,
  code,
  hall: optionalName,
  shiftId: id,
  shiftName: name,
  date,
});
export type MissingCount = z.infer<typeof missingCountSchema>;

/** Today's shifts and operators, and any others who worked on the dates. */
export const reportChoicesSchema = z.object({
  shifts: z.array(z.object({ id, name })),
  operators: z.array(personSchema),
  halls: z.array(optionalName),
});
export type ReportChoices = z.infer<typeof reportChoicesSchema>;
