import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamilies } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    background: colors.surface,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.neutralContainer,
    onSurfaceVariant: colors.muted,
    outline: colors.fieldBorder,
    outlineVariant: colors.border,
    error: colors.error,
    errorContainer: colors.errorContainer,
    backdrop: colors.backdrop,
  },
};
