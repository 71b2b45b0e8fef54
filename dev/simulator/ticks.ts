import type { Span } from '@weftwatch/domain/spans';
import { range } from 'es-toolkit';

/** The beats of a fixed rhythm that fall in a span. However time is cut up, each comes once. */
export const ticksIn = ({ startAt, endAt }: Span, every: number, offset = 0) =>
  range(Math.ceil((startAt - offset) / every) * every + offset, endAt, every);
