import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { maxFontScales, palette, radii, sizes, spacing } from '@/constants/theme';

import { showRunTime, type Typed } from './amounts';

interface PanelReadoutsProps {
  typed: Typed;
  /** The one that the keypad types into. */
  field: keyof Typed;
  onChoose: (field: keyof Typed) => void;
}

/** The three numbers that are copied from a loom's panel. */
export const PanelReadouts = ({ typed, field, onChoose }: PanelReadoutsProps) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {(['runTime', 'stops', 'speed'] as const).map((name) => {
        const label = t(`production.panel.${name}`);
        const value = name === 'runTime' ? showRunTime(typed[name]) : typed[name];
        return (
          <Touchable
            key={name}
            haptic
            aria-label={`${label}: ${value}`}
            aria-selected={name === field}
            onPress={() => onChoose(name)}
            style={[styles.box, name === field && styles.chosen]}
          >
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={maxFontScales.bar}>
              {label}
            </Text>
            <Text
              variant="figure"
              tone={value ? 'default' : 'muted'}
              maxFontSizeMultiplier={maxFontScales.bar}
            >
              {value || '–'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.glove,
    borderWidth: sizes.borderStrong,
    borderColor: palette.divider,
    borderRadius: radii.card,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.tint },
});
