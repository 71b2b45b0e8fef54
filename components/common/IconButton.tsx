import { StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';

import { palette, radii, sizes } from '@/constants/theme';

import type { IconName } from './Icon';
import { isSecondTap } from './secondTap';
import { useSinglePress, type PressHandler } from './useSinglePress';

interface IconButtonProps {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  onPress: PressHandler;
  color?: string;
  disabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = palette.primary,
  disabled,
}: IconButtonProps) => {
  const { press, busy } = useSinglePress(onPress);

  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      iconColor={color}
      size={sizes.iconLarge}
      loading={busy}
      disabled={disabled}
      onPress={(event) => {
        if (!isSecondTap(event)) press();
      }}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { width: sizes.touch, height: sizes.touch, margin: 0, borderRadius: radii.round },
});
