import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors } from './tokens';

/** Maps the Material roles that have no token of their own, so that no Paper default shows. */
function buildPaperColors(colors) {
  const { primary, onPrimary, primaryContainer, surface } = colors;
  return {
    onPrimaryContainer: primary,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: primaryContainer,
    onSecondaryContainer: primary,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: primaryContainer,
    onTertiaryContainer: primary,
    onError: onPrimary,
    onErrorContainer: colors.error,
    surfaceVariant: colors.background,
    surfaceDisabled: colors.outlineVariant,
    onSurfaceDisabled: colors.onSurfaceVariant,
    inverseSurface: colors.onBackground,
    inverseOnSurface: colors.background,
    inversePrimary: primaryContainer,
    scrim: colors.backdrop,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

function buildNavigationTheme(colors, isDark) {
  const getFont = (fontFamily) => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onBackground,
      border: colors.outlineVariant,
      notification: colors.primary,
    },
    fonts: {
      regular: getFont(fontFamilies.regular),
      medium: getFont(fontFamilies.semiBold),
      bold: getFont(fontFamilies.bold),
      heavy: getFont(fontFamilies.bold),
    },
  };
}

function buildTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    colors: { ...buildPaperColors(colors), ...colors },
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    navigation: buildNavigationTheme(colors, paperTheme.dark),
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors);
