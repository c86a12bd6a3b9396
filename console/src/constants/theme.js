import { createTheme, defaultVariantColorsResolver } from "@mantine/core";
import { colors, radii, shadows, space, type } from "../../../app/constants/theme.js";

const FONT = "Montserrat, system-ui, sans-serif";

const rem = (pixels) => `${pixels / 16}rem`;
const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value)]));

const heading = ({ fontSize, lineHeight }) => ({
  fontSize: rem(fontSize),
  lineHeight: rem(lineHeight),
});

const look = (background, color, edge = colors.clear) => ({
  background,
  color,
  border: `1px solid ${edge}`,
  hover: `color-mix(in srgb, ${background}, ${colors.text} 4%)`,
});

const VARIANTS = {
  filled: look(colors.accent, colors.onAccent),
  light: look(colors.accentWash, colors.accentText),
  dark: look(colors.dark, colors.onDark),
  default: look(colors.card, colors.text, colors.lineStrong),
  danger: look(colors.danger, colors.onDark),
  caution: look(colors.card, colors.danger, colors.lineStrong),
};

const withDefaults = (defaultProps) => ({ defaultProps });
const field = withDefaults({
  size: "md",
  inputWrapperOrder: ["label", "input", "error", "description"],
});

export const theme = createTheme({
  fontFamily: FONT,
  black: colors.text,
  primaryColor: "accent",
  colors: { accent: Array(10).fill(colors.accent) },
  variantColorResolver: (input) => VARIANTS[input.variant] ?? defaultVariantColorsResolver(input),
  respectReducedMotion: true,
  cursorType: "pointer",
  defaultRadius: "md",
  radius: mapValues({ sm: radii.tag, md: radii.input, lg: radii.panel, xl: radii.dialog }, rem),
  spacing: mapValues(
    { xs: space.sm, sm: space.md, md: space.lg, lg: space.xl, xl: space.xxl },
    (pixels) => `${pixels}px`,
  ),
  fontSizes: mapValues(
    { xs: type.caption, sm: type.support, md: type.body, lg: type.input },
    ({ fontSize }) => rem(fontSize),
  ),
  headings: {
    fontFamily: FONT,
    fontWeight: "800",
    sizes: mapValues({ h1: type.pageTitle, h2: type.cardTitle, h3: type.strong }, heading),
  },
  components: {
    Button: withDefaults({ size: "md", radius: "lg" }),
    Checkbox: withDefaults({ size: "md", radius: 6, iconColor: colors.onAccent }),
    Radio: withDefaults({ size: "md", iconColor: colors.onAccent }),
    Loader: withDefaults({ role: "progressbar", "aria-label": "Loading" }),
    Modal: withDefaults({
      centered: true,
      radius: "xl",
      padding: "xl",
      closeOnClickOutside: false,
      closeButtonProps: { "aria-label": "Close", size: "xl" },
    }),
    Notification: withDefaults({
      radius: "lg",
      closeButtonProps: { "aria-label": "Dismiss", size: "xl" },
    }),
    NativeSelect: field,
    PasswordInput: withDefaults({
      ...field.defaultProps,
      rightSectionWidth: 46,
      visibilityToggleButtonProps: { "aria-label": "Show the password", tabIndex: 0 },
    }),
    Textarea: field,
    TextInput: field,
  },
});

const prefixed = (prefix, table) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [`--${prefix}-${name}`, value]));

/** The app's tokens as CSS variables, and Mantine's greys darkened to the app's. */
export const cssVariables = () => ({
  variables: {
    ...prefixed("color", colors),
    ...prefixed("shadow", shadows),
    ...prefixed("radius", mapValues(radii, rem)),
  },
  light: prefixed("mantine-color", {
    dimmed: colors.textMuted,
    placeholder: colors.textMuted,
    anchor: colors.accentText,
    error: colors.danger,
  }),
  dark: {},
});
