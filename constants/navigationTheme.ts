import type { Theme } from '@react-navigation/native';

import { fonts, palette } from './theme';

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: palette.primary,
    background: palette.page,
    card: palette.surface,
    text: palette.text,
    border: palette.divider,
    notification: palette.destructive,
  },
  fonts: {
    regular: { fontFamily: fonts.regular, fontWeight: '400' },
    medium: { fontFamily: fonts.medium, fontWeight: '400' },
    bold: { fontFamily: fonts.bold, fontWeight: '400' },
    heavy: { fontFamily: fonts.bold, fontWeight: '400' },
  },
};
