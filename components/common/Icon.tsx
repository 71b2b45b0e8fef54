import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { palette, sizes } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Screen readers skip it: the word beside it, or its control's label, says the same. */
export const Icon = ({ name, size = sizes.icon, color = palette.muted }: IconProps) => (
  <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
);
