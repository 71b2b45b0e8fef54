import { StyleSheet, View } from 'react-native';

import { palette, radii, shadows, spacing, tones, widths, type ToneName } from '@/constants/theme';

import { toneIcons } from './icons';
import { RowContent } from './RowContent';

interface ToastCardProps {
  tone: ToneName;
  message: string;
  detail?: string;
  /** A toast that has left stays mounted above the screen, where it must not be read out. */
  visible: boolean;
}

export const ToastCard = ({ tone, message, detail, visible }: ToastCardProps) => (
  <View aria-hidden={!visible} style={styles.gutter}>
    <View accessible role="alert" style={styles.card}>
      <RowContent icon={toneIcons[tone]} iconTone={tones[tone]} title={message} subtitle={detail} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  gutter: { width: '100%', maxWidth: widths.sheet, paddingHorizontal: spacing.lg },
  card: { borderRadius: radii.card, backgroundColor: palette.surface, boxShadow: shadows.floating },
});
