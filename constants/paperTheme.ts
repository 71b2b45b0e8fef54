import { configureFonts, type MD3Theme } from 'react-native-paper';

import { fonts, palette, spacing, tones, typeScale } from './theme';

const regularFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
});

/**
 * Every colour is set, because each of Paper's own has some purple in it.
 * Its provider fills in the rest: importing its base theme would bring every control into a release.
 */
export const paperTheme: Partial<MD3Theme> = {
  dark: false,
  roundness: spacing.xs,
  fonts: {
    ...regularFonts,
    default: { ...regularFonts.default, fontFamily: fonts.regular },
    labelLarge: { ...regularFonts.labelLarge, ...typeScale.smallStrong },
    titleSmall: { ...regularFonts.titleSmall, ...typeScale.smallStrong },
    titleMedium: { ...regularFonts.titleMedium, ...typeScale.bodyStrong },
  },
  colors: {
    primary: palette.primary,
    onPrimary: palette.onPrimary,
    primaryContainer: palette.tintStrong,
    onPrimaryContainer: palette.primary,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.tint,
    onSecondaryContainer: palette.primary,
    tertiary: palette.link,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.tint,
    onTertiaryContainer: palette.primary,
    error: palette.destructive,
    onError: palette.onPrimary,
    errorContainer: tones.error.tint,
    onErrorContainer: tones.error.text,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.page,
    onSurfaceVariant: palette.muted,
    surfaceDisabled: palette.track,
    onSurfaceDisabled: tones.neutral.edge,
    outline: palette.outline,
    outlineVariant: palette.divider,
    inverseSurface: palette.text,
    inverseOnSurface: palette.surface,
    inversePrimary: palette.tintStrong,
    shadow: palette.scrim,
    scrim: palette.scrim,
    backdrop: 'rgba(0, 0, 0, 0.4)',
    elevation: {
      level0: palette.clear,
      level1: palette.surface,
      level2: palette.surface,
      level3: palette.surface,
      level4: palette.surface,
      level5: palette.surface,
    },
  },
};
