import { HOUR } from '@weftwatch/domain/time';
import { clamp, range, uniqBy } from 'es-toolkit';

import { Band } from './Band';
import { Legend } from './Legend';

/** Times are epoch milliseconds. What no span covers, such as the rest of the shift, stays blank. */
interface TimelineBarProps {
  start: number;
  end: number;
  spans: readonly { start: number; end: number; label: string; color: string }[];
  formatTime: (instant: number) => string;
  summary: string;
}

export const TimelineBar = ({ start, end, spans, formatTime, summary }: TimelineBarProps) => {
  const positionOf = (instant: number) => clamp((instant - start) / (end - start), 0, 1);

  const pieces = spans.map((span) => ({
    from: positionOf(span.start),
    to: positionOf(span.end),
    color: span.color,
    label: `${formatTime(span.start)} – ${formatTime(span.end)}`,
    value: span.label,
  }));
  const ticks = range(start, end + 1, HOUR).map((hour) => ({
    at: positionOf(hour),
    label: formatTime(hour),
  }));

  return (
    <Band
      pieces={pieces}
      ticks={ticks}
      summary={summary}
      legend={<Legend entries={uniqBy(spans, ({ label }) => label)} />}
    />
  );
};
