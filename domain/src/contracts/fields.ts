import { z } from 'zod';

import { MAX_CODE_LENGTH, MAX_METRES, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { problems } from '../messages/general';

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const isStorable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);

export const text = z.string(problems.required).trim().refine(isStorable, problems.badCharacters);
export const optionalName = text.max(MAX_NAME_LENGTH, problems.nameTooLong);
export const name = optionalName.min(1, problems.required);
export const note = text.max(MAX_NOTE_LENGTH, problems.noteTooLong);
// A phone and a gateway may compose the same accented letter in different ways.
export const optionalCode = text.normalize().max(MAX_CODE_LENGTH, problems.codeTooLong);
export const code = optionalCode.min(1, problems.required);

export const id = z.guid(problems.badId).toLowerCase();
export const flag = z.boolean(problems.badChoice);
export const instant = z.iso.datetime({ offset: true, error: problems.badInstant });
export const date = z.iso.date(problems.badDate).startsWith('20', problems.badDate);
export const metres = z.number(problems.badMetres).positive().max(MAX_METRES);

/** What every write from the floor carries: its own id, and the time it was made. */
export const writeSchema = z.object({ id, at: instant.optional() });
export type Write = z.infer<typeof writeSchema>;

/** A position in a list: the sort value and the id of the last row read. */
export const cursor = z
  .string(problems.badCursor)
  .regex(/^-?\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: cursor.nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const personSchema = z.object({ userId: id, name });
export type Person = z.infer<typeof personSchema>;
