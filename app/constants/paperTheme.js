import { configureFonts, MD3LightTheme } from "react-native-paper";
import { colors, fonts } from "./theme";

export default {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: "normal" } }),
  colors: {
    ...MD3LightTheme.colors,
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
