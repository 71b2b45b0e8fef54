import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { markThreads, markViewBox, THREAD_RADIUS } from '@/constants/mark';
import { palette, sizes } from '@/constants/theme';

const MARGIN = 30;

export const Mark = () => {
  const size = sizes.emblem;
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      style={[styles.tile, { width: size, borderRadius: size / 4 }]}
    >
      <Svg width={size} height={size} viewBox={markViewBox(MARGIN)}>
        {markThreads.map((thread) => (
          <Rect key={`${thread.x},${thread.y}`} rx={THREAD_RADIUS} {...thread} />
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { backgroundColor: palette.primary },
});
