import { contains, type Span } from '@weftwatch/domain/spans';
import { sortBy } from 'es-toolkit';

import { unlessRefused } from './mill';

/** Something that a person in the mill does at a certain moment. */
export interface Chore {
  at: number;
  perform(at: number): Promise<unknown>;
}

/** Does those that fall in the span, in time order. */
export const doChores = async (span: Span, chores: Chore[]) => {
  for (const { at, perform } of sortBy(chores, ['at'])) {
    if (contains(span, at)) await unlessRefused(perform(at));
  }
};
