import { Text } from 'react-native-svg';

import { palette, typeScale } from '@/constants/theme';

const { fontFamily, fontSize } = typeScale.caption;

/** SVG text cannot be measured before it is drawn, so this errs on the wide side. */
export const widthOfLabels = (labels: string[]) =>
  Math.max(0, ...labels.map((label) => label.length)) * fontSize * 0.62;

interface AxisLabelProps {
  x: number;
  /** The middle of the line of text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  label: string;
}

export const AxisLabel = ({ x, y, anchor = 'middle', label }: AxisLabelProps) => (
  <Text
    x={x}
    y={y + fontSize / 3}
    textAnchor={anchor}
    fontFamily={fontFamily}
    fontSize={fontSize}
    fill={palette.muted}
  >
    {label}
  </Text>
);
