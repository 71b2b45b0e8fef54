import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { palette, radii, sizes } from '@/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** What is progressing, for screen readers. */
  label: string;
  color?: string;
  thin?: boolean;
}

export const ProgressBar = ({
  progress,
  label,
  color = palette.primary,
  thin,
}: ProgressBarProps) => {
  const percent = clamp(progress, 0, 1) * 100;
  const length = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: color, height: thin ? sizes.bar / 2 : sizes.bar },
          length,
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.round, backgroundColor: palette.track },
  fill: { borderRadius: radii.round },
});
