import { SECOND } from '@weftwatch/domain/time';
import { clamp } from 'es-toolkit';

/** How soon open lists and reports follow a change. The more looms, the more they cost to fetch. */
export const followPaceFor = (looms: number) => clamp(looms * 30, SECOND, 30 * SECOND);
