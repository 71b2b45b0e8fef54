import { useMemo } from 'react';

import { i18n } from '@/locales';
import { factoryTime, type Instant } from '@/utils/factoryTime';
import { describeDay } from '@/utils/words';

import { useAppSelector } from '../redux/hooks';

/** Dates and times as the factory's clocks show them. */
export const useFactoryTime = () => {
  const offsets = useAppSelector((state) => state.snapshot.plan?.utcOffsets);
  const clock = useMemo(() => factoryTime(offsets ?? []), [offsets]);
  const today = useAppSelector((state) => clock.dateOf(state.clock.now));
  const { dateOf, timeOf } = clock;

  const withDay = (at: Instant) => `${describeDay(dateOf(at))}, ${timeOf(at)}`;
  /** The time, with the day in front unless it is today. */
  const whenOf = (at: Instant) => (dateOf(at) === today ? timeOf(at) : withDay(at));

  return {
    ...clock,
    today,
    whenOf,
    /** The whole date and the time, for paper. */
    stampOf: (at: Instant) => `${describeDay(dateOf(at))} ${dateOf(at).slice(0, 4)}, ${timeOf(at)}`,
    /** From when until when. One that ends on another day shows both days. */
    periodOf: ({ startAt, endAt }: { startAt: Instant; endAt: Instant | null }) => {
      if (!endAt) return i18n.t('stoppages.since', { time: whenOf(startAt) });
      return dateOf(startAt) === dateOf(endAt)
        ? `${whenOf(startAt)}–${timeOf(endAt)}`
        : `${withDay(startAt)} – ${withDay(endAt)}`;
    },
    hoursOf: (span: { startAt: Instant; endAt: Instant }) =>
      `${timeOf(span.startAt)}–${timeOf(span.endAt)}`,
  };
};
