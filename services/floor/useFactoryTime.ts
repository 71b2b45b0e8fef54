import { useMemo } from 'react';

import { factoryTime, type Instant } from '@/utils/factoryTime';
import { describeDay } from '@/utils/words';

import { useAppSelector } from '../redux/hooks';

/** Dates and times as the factory's clocks show them. */
export const useFactoryTime = () => {
  const offsets = useAppSelector((state) => state.snapshot.plan?.utcOffsets);
  const clock = useMemo(() => factoryTime(offsets ?? []), [offsets]);
  const today = useAppSelector((state) => clock.dateOf(state.clock.now));
  const { dateOf, timeOf } = clock;

  return {
    ...clock,
    today,
    /** The time, with the day in front unless it is today. */
    whenOf: (at: Instant) =>
      dateOf(at) === today ? timeOf(at) : `${describeDay(dateOf(at))}, ${timeOf(at)}`,
    hoursOf: (span: { startAt: Instant; endAt: Instant }) =>
      `${timeOf(span.startAt)}–${timeOf(span.endAt)}`,
  };
};
