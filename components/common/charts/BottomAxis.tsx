import { clamp } from 'es-toolkit';
import { G, Line } from 'react-native-svg';

import { palette, sizes, spacing } from '@/constants/theme';

import { AxisLabel, widthOfLabels } from './AxisLabel';

interface BottomAxisProps {
  /** Evenly spaced, from left to right. As many are drawn as have room. */
  ticks: { x: number; label: string }[];
  y: number;
  width: number;
}

export const BottomAxis = ({ ticks, y, width }: BottomAxisProps) => {
  const labelWidth = widthOfLabels(ticks.map(({ label }) => label));
  const [first, second] = ticks;
  const distance = first && second ? second.x - first.x : width;
  // A label at an edge is pushed in by half its width, so each one is given half as much again.
  const leastStride = Math.ceil((1.5 * labelWidth) / distance);
  // In fours, quarter hours land on whole hours.
  const stride = leastStride > 2 ? 4 * Math.ceil(leastStride / 4) : leastStride;

  return ticks
    .filter((_, index) => index % stride === 0)
    .map(({ x, label }) => (
      <G key={x}>
        <Line x1={x} x2={x} y1={y} y2={y + spacing.xs} stroke={palette.outline} />
        <AxisLabel
          x={clamp(x, labelWidth / 2, width - labelWidth / 2)}
          y={y + (sizes.axis + spacing.xs) / 2}
          label={label}
        />
      </G>
    ));
};
