import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, spacing } from '@/constants/theme';
import { decimalMark } from '@/utils/numbers';

import { Icon } from './Icon';
import { BACKSPACE_KEY, DECIMAL_KEY, entryAfter } from './keypadEntry';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsShort } from './useIsShort';

const rows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', BACKSPACE_KEY],
];

// A row fewer, with keys that are as tall.
const shortRows = [
  ['1', '2', '3', BACKSPACE_KEY],
  ['4', '5', '6', DECIMAL_KEY],
  ['7', '8', '9', '0'],
];

interface KeypadProps {
  /** Plain digits with at most one decimal mark, which is the phone's own. */
  value: string;
  onChange: (value: string) => void;
  decimal?: boolean;
  /** Its digits are no number, so zeros in front stay. */
  isCode?: boolean;
  maxLength?: number;
}

/** Digits for a gloved hand. Holding backspace clears the number. */
export const Keypad = ({
  value,
  onChange,
  decimal = false,
  isCode = false,
  maxLength = 12,
}: KeypadProps) => {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const spokenNames: Record<string, string> = {
    [DECIMAL_KEY]: t('common.keypad.decimal'),
    [BACKSPACE_KEY]: t('common.keypad.backspace'),
  };

  const press = (key: string) => {
    const entry = entryAfter(value.replace(decimalMark(), DECIMAL_KEY), key, maxLength, isCode);
    onChange(entry.replace(DECIMAL_KEY, decimalMark()));
  };

  const renderKey = (key: string) => {
    if (key === DECIMAL_KEY && !decimal) return <View key={key} style={styles.place} />;

    const isBackspace = key === BACKSPACE_KEY;
    return (
      <Touchable
        key={key}
        haptic
        repeats
        aria-label={spokenNames[key] ?? key}
        onPress={() => press(key)}
        onLongPress={isBackspace ? () => onChange('') : undefined}
        style={[styles.place, styles.key]}
      >
        {isBackspace ? (
          <Icon name="backspace-outline" size={sizes.iconLarge} color={palette.text} />
        ) : (
          <Text variant="figure" maxFontSizeMultiplier={maxFontScales.bar}>
            {key === DECIMAL_KEY ? decimalMark() : key}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <View style={{ gap: isShort ? spacing.sm : spacing.md }}>
      {(isShort ? shortRows : rows).map((keys) => (
        <View key={keys.join()} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  place: { flex: 1, minHeight: sizes.glove },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.track,
  },
});
