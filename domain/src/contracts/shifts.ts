import { z } from 'zod';

import { problem } from '../messages/catalogue';
import { date, flag, id, instant, name } from './fields';

export const clockTime = z
  .string(problem('bad_clock_time'))
  .trim()
  .overwrite((value) => value.replace('.', ':').replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export const newShiftSchema = z.object({
  name,
  start: clockTime,
  end: clockTime,
  /** The days on which it starts; 0 is Sunday. */
  weekdays: z
    .array(z.int(problem('bad_choice')).min(0).max(6), problem('no_weekdays'))
    .min(1)
    .max(7)
    .optional(),
  retired: flag.optional(),
});
export type NewShift = z.infer<typeof newShiftSchema>;

export const shiftChangeSchema = newShiftSchema.partial();
export type ShiftChange = z.infer<typeof shiftChangeSchema>;

/** Several shifts changed together, so that they need not fit one another in between. */
export const shiftChangesSchema = z.object({
  shifts: z.array(shiftChangeSchema.extend({ id }), problem('required')).min(1).max(100),
});
export type ShiftChanges = z.infer<typeof shiftChangesSchema>;

export const shiftSchema = newShiftSchema.required().extend({ id });
export type Shift = z.infer<typeof shiftSchema>;

/** One dated occurrence of a shift. `id` and `name` are the shift's. */
export const shiftRunSchema = z.object({ id, name, date, startAt: instant, endAt: instant });
export type ShiftRun = z.infer<typeof shiftRunSchema>;

export const runNameSchema = z.object({ shiftId: id, date });
export type RunName = z.infer<typeof runNameSchema>;

export const runsQuerySchema = z.object({ date });

export const newDayOffSchema = z.object({ date, label: name });
export type NewDayOff = z.infer<typeof newDayOffSchema>;

export const dayOffSchema = newDayOffSchema.extend({ id });
export type DayOff = z.infer<typeof dayOffSchema>;

/** With neither field, the latest run that suits. */
export const optionalRunSchema = z
  .object({ shiftId: id.optional(), date: date.optional() })
  .refine((run) => (run.shiftId === undefined) === (run.date === undefined), {
    path: ['date'],
    error: problem('half_a_run'),
  });
