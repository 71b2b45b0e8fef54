import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { opacities, palette, radii, sizes, spacing } from '@/constants/theme';

import { BottomAxis } from './BottomAxis';
import { ChartCanvas } from './ChartCanvas';
import { ChartReadout } from './ChartReadout';

/** Positions run from 0 at the left end to 1 at the right. */
interface BandProps {
  pieces: { from: number; to: number; color: string; label: string; value: string }[];
  ticks: { at: number; label: string }[];
  summary: string;
  legend: ReactNode;
}

/** One bar of coloured pieces over an axis. */
export const Band = ({ pieces, ticks, summary, legend }: BandProps) => {
  const clipId = useId();
  const [touchedAt, setTouchedAt] = useState(-1);
  const touched = pieces.find(({ from, to }) => from <= touchedAt && touchedAt < to);

  const draw = (width: number) => (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect width={width} height={sizes.band} rx={radii.tag} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={width} height={sizes.band} fill={palette.page} />
        {pieces.map((piece, index) => (
          <Rect
            key={index}
            x={piece.from * width}
            width={(piece.to - piece.from) * width}
            height={sizes.band}
            fill={piece.color}
            opacity={touched && piece !== touched ? opacities.dimmed : 1}
          />
        ))}
      </G>
      <BottomAxis
        ticks={ticks.map(({ at, label }) => ({ x: at * width, label }))}
        y={sizes.band}
        width={width}
      />
    </>
  );

  return (
    <View style={styles.chart}>
      <ChartReadout reading={touched} />
      <ChartCanvas
        height={sizes.band + sizes.axis}
        summary={summary}
        onTouch={(x, width) => setTouchedAt(x / width)}
        draw={draw}
      />
      {legend}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
});
