import { z } from 'zod';

import { toLatinDigits } from '../digits';
import { MAX_CODE_LENGTH, MAX_METRES, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { problem, type ProblemCode } from '../messages/catalogue';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);

export const text = z
  .string(problem('required'))
  .trim()
  .refine(isStorable, problem('bad_characters'));
export const optionalName = text.max(MAX_NAME_LENGTH, problem('name_too_long'));
export const name = optionalName.min(1, problem('required'));
export const note = text.max(MAX_NOTE_LENGTH, problem('note_too_long'));
// A phone and a gateway may compose the same accented letter in different ways.
export const optionalCode = text.normalize().max(MAX_CODE_LENGTH, problem('code_too_long'));
export const code = optionalCode.min(1, problem('required'));

/** A code or a PIN as people type it: in any script, with or without spaces and dashes. */
export const typedDigits = (ifWrong: ProblemCode, least: number, most = least) =>
  z
    .string(ifWrong)
    .overwrite((typed) => toLatinDigits(typed).replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${least},${most}}$`));

export const id = z.guid(problem('bad_id')).toLowerCase();
export const flag = z.boolean(problem('bad_choice'));
export const instant = z.iso.datetime({ offset: true, error: problem('bad_instant') });
export const date = z.iso.date(problem('bad_date')).startsWith('20', problem('bad_date'));
export const metres = z.number(problem('bad_metres')).positive().max(MAX_METRES);

/** What every write from the floor carries: its own id, and the time it was made. */
export const writeSchema = z.object({ id, at: instant.optional() });
export type Write = z.infer<typeof writeSchema>;

/** A position in a list: the sort value and the id of the last row read. */
export const cursor = z
  .string(problem('bad_cursor'))
  .regex(/^-?\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: cursor.nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A namesake's name is followed by their staff number. */
export const personSchema = z.object({ userId: id, name: z.string() });
export type Person = z.infer<typeof personSchema>;
