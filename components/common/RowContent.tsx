import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  maxFontScales,
  opacities,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** What is wrong, in red under the subtitle. */
  warning?: string | null;
  icon?: IconName;
  iconTone?: Tone;
  value?: string;
  right?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
  /** Strikes the title through. */
  struck?: boolean;
}

/** How a row looks. `ListRow`, `SwitchRow` and the picker's rows add how it acts. */
export const RowContent = ({
  title,
  subtitle,
  warning,
  icon,
  value,
  right,
  chevron,
  destructive,
  disabled,
  struck,
  iconTone = destructive ? tones.error : tones.info,
}: RowContentProps) => {
  // In large text, anything beside the title would squeeze it to a few letters a line.
  const oneLine = useFontScale() <= maxFontScales.bar;

  return (
    <View style={[styles.row, disabled && styles.disabled]}>
      {icon && (
        <View style={[styles.iconBox, { backgroundColor: iconTone.tint }]}>
          <Icon name={icon} color={iconTone.text} />
        </View>
      )}
      <View style={[styles.middle, oneLine && styles.line]}>
        <View style={oneLine && styles.titles}>
          <Text tone={destructive ? 'error' : 'default'} style={struck && styles.struck}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          )}
          {!!warning && (
            <Text variant="smallStrong" tone="error">
              {warning}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="small" tone="muted" style={oneLine && styles.aside}>
            {value}
          </Text>
        )}
        {!!right && <View style={oneLine && styles.aside}>{right}</View>}
      </View>
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  struck: { textDecorationLine: 'line-through' },
  disabled: { opacity: opacities.disabled },
  iconBox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconBox,
    height: sizes.iconBox,
    borderRadius: radii.small,
  },
  middle: { flex: 1, alignItems: 'flex-start', rowGap: spacing.xs, columnGap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  aside: { maxWidth: '45%' },
  chevron: { marginHorizontal: -spacing.xs },
});
