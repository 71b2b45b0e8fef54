import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect } from 'react-native-svg';

import { opacities, palette, radii, sizes, spacing, tones } from '@/constants/theme';

import { AxisLabel, widthOfLabels } from './AxisLabel';
import { BottomAxis } from './BottomAxis';
import { ChartCanvas } from './ChartCanvas';
import { ChartReadout } from './ChartReadout';
import { Legend } from './Legend';
import { valueTicks } from './valueTicks';

const BASELINE = spacing.sm + sizes.plot;
const COLUMN_SHARE_OF_SLOT = 0.7;
const MARK_COLOR = tones.success.edge;

interface ChartColumn {
  label: string;
  /** `null` leaves a gap, which is not the same as 0. */
  value: number | null;
  color?: string;
}

interface ColumnChartProps {
  columns: readonly ChartColumn[];
  /** A line to compare with, such as the rated speed or the target. */
  mark?: { value: number; label: string };
  formatValue: (value: number) => string;
  /** A shorter form for the axis. */
  formatTick: (value: number) => string;
  summary: string;
}

export const ColumnChart = ({
  columns,
  mark,
  formatValue,
  formatTick,
  summary,
}: ColumnChartProps) => {
  const { t } = useTranslation();
  const [touchedIndex, setTouchedIndex] = useState(-1);
  const touched = columns[touchedIndex];

  const ticks = valueTicks(Math.max(mark?.value ?? 0, ...columns.map(({ value }) => value ?? 0)));
  const left = widthOfLabels(ticks.map((tick) => formatTick(tick))) + spacing.md;
  const yOf = (value: number) => BASELINE - (value / Math.max(...ticks)) * sizes.plot;
  const slotIn = (width: number) => (width - left) / columns.length;

  const draw = (width: number) => {
    const middleOf = (index: number) => left + (index + 0.5) * slotIn(width);
    const thickness = Math.min(slotIn(width) * COLUMN_SHARE_OF_SLOT, sizes.band);

    return (
      <>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={left} x2={width} y1={yOf(tick)} y2={yOf(tick)} stroke={palette.divider} />
            <AxisLabel x={left - spacing.sm} y={yOf(tick)} anchor="end" label={formatTick(tick)} />
          </G>
        ))}
        {columns.map(
          ({ value, color = palette.primary }, index) =>
            value !== null && (
              <Rect
                key={index}
                x={middleOf(index) - thickness / 2}
                y={yOf(value)}
                width={thickness}
                height={BASELINE - yOf(value) + sizes.border}
                rx={Math.min(radii.bar, thickness / 3)}
                fill={color}
                opacity={touched && index !== touchedIndex ? opacities.dimmed : 1}
              />
            ),
        )}
        {mark && (
          <Line
            x1={left}
            x2={width}
            y1={yOf(mark.value)}
            y2={yOf(mark.value)}
            stroke={MARK_COLOR}
            strokeWidth={sizes.borderStrong}
            strokeDasharray={[spacing.sm, spacing.xs]}
          />
        )}
        <BottomAxis
          ticks={columns.map(({ label }, index) => ({ x: middleOf(index), label }))}
          y={BASELINE}
          width={width}
        />
      </>
    );
  };

  const reading = touched && {
    label: touched.label,
    value: touched.value === null ? t('common.chart.noValue') : formatValue(touched.value),
  };

  return (
    <View style={styles.chart}>
      <ChartReadout reading={reading} />
      <ChartCanvas
        height={BASELINE + sizes.axis}
        summary={summary}
        onTouch={(x, width) => setTouchedIndex(Math.floor((x - left) / slotIn(width)))}
        draw={draw}
      />
      {mark && <Legend entries={[{ label: mark.label, color: MARK_COLOR, line: true }]} />}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
});
