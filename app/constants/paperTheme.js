// Not MD3LightTheme: Paper's Babel plugin cannot import that name alone, and takes all of Paper.
import { configureFonts, DefaultTheme } from "react-native-paper";
import { colors, fonts } from "./theme";

export default {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: "normal" } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentText,
    primaryContainer: colors.accentWash,
    onPrimaryContainer: colors.accentText,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.line,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    outline: colors.fieldEdge,
    outlineVariant: colors.line,
    error: colors.danger,
  },
};
