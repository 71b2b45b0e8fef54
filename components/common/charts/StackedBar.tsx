import { sumBy } from 'es-toolkit';

import { Band } from './Band';
import { Legend } from './Legend';

const ticks = [0, 25, 50, 75, 100].map((percent) => ({ at: percent / 100, label: `${percent}%` }));

interface Part {
  label: string;
  value: number;
  color: string;
}

const totalOf = (parts: readonly Part[]) => sumBy(parts, ({ value }) => value);

interface StackedBarProps {
  parts: readonly Part[];
  formatValue: (value: number) => string;
  summary: string;
}

/** The parts of one whole. */
export const StackedBar = ({ parts, formatValue, summary }: StackedBarProps) => {
  const whole = totalOf(parts);
  const shareOfFirst = (count: number) => (whole > 0 ? totalOf(parts.slice(0, count)) / whole : 0);

  const pieces = parts.map(({ label, value, color }, index) => ({
    from: shareOfFirst(index),
    to: shareOfFirst(index + 1),
    color,
    label,
    value: formatValue(value),
  }));

  return (
    <Band pieces={pieces} ticks={ticks} summary={summary} legend={<Legend entries={pieces} />} />
  );
};
