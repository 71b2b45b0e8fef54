import { date, id, note } from '@weftwatch/domain/contracts/fields';
import type { NewStoppage } from '@weftwatch/domain/contracts/stoppages';
import { stoppageKindSchema } from '@weftwatch/domain/contracts/stopReasons';
import { addToDate, toIso } from '@weftwatch/domain/time';
import { z } from 'zod';

import type { factoryTime } from '@/utils/factoryTime';
import { unlessBlank, typedTime } from '@/utils/typedFields';

type FactoryTime = ReturnType<typeof factoryTime>;

export type EnteredStoppage = Omit<NewStoppage, 'id'>;

const fields = z.object({
  reasonId: id,
  kind: stoppageKindSchema,
  note,
  date,
  from: z.string(),
  until: z.string(),
});

export const stoppageFormSchema = z.discriminatedUnion('when', [
  fields.extend({ when: z.literal('now') }),
  fields.extend({ when: z.literal('earlier'), from: typedTime, until: unlessBlank(typedTime) }),
]);

export type StoppageValues = z.input<typeof stoppageFormSchema>;
export type ParsedStoppage = z.output<typeof stoppageFormSchema>;

/** An end that is earlier in the day than the start falls on the next day. */
export const periodOf = (
  { when, date: day, from, until }: ParsedStoppage,
  { instantOf }: FactoryTime,
) =>
  when === 'now'
    ? {}
    : {
        at: toIso(instantOf(day, from)),
        endAt: until ? toIso(instantOf(until < from ? addToDate(day, 1) : day, until)) : undefined,
      };

export const stoppageFormValues = (
  { reasonId = '', kind = 'stop', note: text = '', at, endAt }: Partial<EnteredStoppage>,
  { dateOf, timeOf, today }: FactoryTime & { today: string },
): StoppageValues => ({
  reasonId,
  kind,
  note: text,
  when: at ? 'earlier' : 'now',
  date: at ? dateOf(at) : today,
  from: at ? timeOf(at) : '',
  until: endAt ? timeOf(endAt) : '',
});

/** A refused write as the form's first values. One made on the spot keeps its own exact time. */
export const reopened = (refused?: { at: string; body: Partial<EnteredStoppage> }) => ({
  ...refused?.body,
  at: refused?.body.endAt && refused.at,
});
