import { dateAt, instantOf } from '@weftwatch/domain/schedule/zones';
import { addToDate, DAY, MINUTE } from '@weftwatch/domain/time';

import { stopCodes, type Stop } from '../simulator/stops';
import { DAY_STARTS, factory } from './layout';

const HISTORY_DAYS = 14;

/** What is not left to chance, timed so that the first start has some of everything to show. */
export const storyAround = (firstStartAt: number) => {
  const { timeZone } = factory;
  const daysBefore = (days: number) => addToDate(dateAt(timeZone, firstStartAt), -days);
  const lasting = (length: number, startAt: number) => ({ startAt, endAt: startAt + length });

  const dayOff = daysBefore(9);
  const powerCut = lasting(47 * MINUTE, instantOf(timeZone, daysBefore(3), '15:20'));
  const outOfWarp = lasting(DAY, firstStartAt - 95 * MINUTE);
  const closures: Stop[] = [
    { ...lasting(DAY, instantOf(timeZone, dayOff, DAY_STARTS)), status: 'off' },
    { ...powerCut, status: 'off' },
  ];
  const stopsUnderWay: Record<string, Stop> = {
    A03: {
      ...lasting(40 * MINUTE, firstStartAt - 12 * MINUTE),
      status: 'stopped',
      code: stopCodes.warpTangle,
      byHand: true,
    },
    A06: {
      ...lasting(110 * MINUTE, firstStartAt - 52 * MINUTE),
      status: 'breakdown',
      code: stopCodes.waterPump,
    },
    C12: { ...outOfWarp, status: 'off' },
  };

  return {
    firstStartAt,
    foundedAt: instantOf(timeZone, daysBefore(HISTORY_DAYS), DAY_STARTS),
    dayOff,
    powerCut,
    firstPayPeriod: { from: daysBefore(HISTORY_DAYS), to: daysBefore(8) },
    payDayAt: instantOf(timeZone, daysBefore(6), DAY_STARTS),
    /** This count gets a zero too many, and is corrected. */
    slip: { code: 'C05', at: firstStartAt - 70 * MINUTE },
    /** Nobody enters this one. */
    forgotten: { code: 'C06', at: instantOf(timeZone, daysBefore(2), DAY_STARTS) },
    outOfWarp: { code: 'C12', ...outOfWarp },
    plannedStopsOf: (code: string) => closures.concat(stopsUnderWay[code] ?? []),
  };
};
