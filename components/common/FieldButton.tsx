import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { palette, radii, sizes, spacing } from '@/constants/theme';

import { Field, type FieldWords } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useFieldBox } from './useFieldBox';

interface FieldButtonProps extends FieldWords {
  /** What is chosen now, in words. */
  text?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens the sheet in which its value is chosen. */
export const FieldButton = ({
  text,
  icon = 'chevron-down',
  onPress,
  ...words
}: FieldButtonProps) => {
  const { t } = useTranslation();
  const { backgroundColor, height } = useFieldBox();
  const shown = text ?? t('common.choose');

  return (
    <Field {...words}>
      <Touchable
        aria-label={words.label}
        aria-valuetext={shown}
        onPress={onPress}
        style={[
          styles.box,
          { backgroundColor, minHeight: height },
          !!words.error && styles.invalid,
        ]}
      >
        <Text tone={text ? 'default' : 'muted'} style={styles.text}>
          {shown}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: palette.outline,
  },
  invalid: { borderWidth: sizes.borderStrong, borderColor: palette.destructive },
  text: { flex: 1 },
});
