// Plain data with no React Native import: the agents' console reads it too. LOOK.md explains it.
export const colors = {
  accent: "#FA6205",
  accentText: "#C2410C",
  accentWash: "#FDEEE2",
  accentLine: "rgba(250, 98, 5, 0.3)",
  accentOnDark: "rgba(250, 98, 5, 0.15)",
  onAccent: "#1C1C1E",
  text: "#1C1C1E",
  textMuted: "#66666E",
  dark: "#1C1C1E",
  darkRaised: "#2C2C2F",
  onDark: "#FFFFFF",
  onDarkMuted: "#A1A1AA",
  card: "#FFFFFF",
  panel: "#FAFAFA",
  page: "#F4F4F5",
  track: "#EAEAED",
  line: "#E4E4E7",
  lineStrong: "#D4D4D8",
  fieldEdge: "#8A8A93",
  danger: "#B91C1C",
  success: "#047857",
  flag: "#FFD700",
  promo: "#FFF8E1",
  peach: "#FFF5EC",
  water: "#DCE8F5",
  land: "#F7F5F0",
  scrim: "rgba(0, 0, 0, 0.45)",
  overPhoto: "rgba(0, 0, 0, 0.55)",
  clear: "transparent",
};

export const tones = {
  waiting: { fill: "#FFFBEB", text: "#B45309", dot: "#F59E0B" },
  accepted: { fill: "#FDEEE2", text: "#C2410C", dot: "#FA6205" },
  planned: { fill: "#EEF2FF", text: "#4338CA", dot: "#6366F1" },
  live: { fill: "#ECFDF5", text: "#047857", dot: "#10B981" },
  finished: { fill: "#F4F4F5", text: "#52525B", dot: "#A1A1AA" },
  failed: { fill: "#FEF2F2", text: "#B91C1C", dot: "#EF4444" },
};

/** Each weight is its own family, as phones need. */
export const fontNames = {
  regular: "Montserrat_400Regular",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
  heavy: "Montserrat_800ExtraBold",
};

// The server draws pages for a browser with no document at hand.
const FOR_BROWSER = typeof document !== "undefined" || process.env.EXPO_OS === "web";
const FALLBACK = FOR_BROWSER ? ", system-ui, sans-serif" : "";

export const fonts = Object.fromEntries(
  Object.entries(fontNames).map(([weight, name]) => [weight, name + FALLBACK]),
);

const face = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const type = {
  hero: face(fonts.bold, 32, 38, -0.64),
  pageTitle: face(fonts.heavy, 28, 32, -0.5),
  title: face(fonts.heavy, 24, 29, -0.5),
  price: face(fonts.heavy, 19, 24, -0.5),
  heading: face(fonts.bold, 18, 24),
  cardTitle: face(fonts.heavy, 16, 21, -0.3),
  button: face(fonts.heavy, 16, 20, 0.2),
  input: face(fonts.regular, 16, 22),
  body: face(fonts.regular, 14, 21),
  label: face(fonts.semibold, 14, 20),
  strong: face(fonts.bold, 14, 20),
  support: face(fonts.semibold, 13, 18),
  caption: face(fonts.semibold, 12, 16),
  tiny: face(fonts.semibold, 11, 14),
  eyebrow: { ...face(fonts.heavy, 11, 14, 0.9), textTransform: "uppercase" },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 };

export const radii = {
  tag: 8,
  input: 12,
  row: 14,
  panel: 16,
  button: 20,
  dialog: 24,
  card: 26,
  header: 28,
  sheet: 32,
  pill: 999,
};

/** Values for `boxShadow`. */
export const shadows = {
  card: "0 10px 30px rgba(0, 0, 0, 0.08)",
  control: "0 2px 8px rgba(0, 0, 0, 0.06)",
  dialog: "0 8px 24px rgba(0, 0, 0, 0.15)",
  bar: "0 -4px 12px rgba(0, 0, 0, 0.06)",
  glow: "0 6px 14px rgba(250, 98, 5, 0.35)",
};

export const layout = {
  target: 44,
  column: 640,
  site: 1200,
  wideFrom: 900,
  tabBar: 64,
  tabLift: 22,
  photoRatio: 1200 / 750,
};

export const motion = { pressed: 0.7, pressedCard: 0.95, sheetMs: 400, fadeMs: 200, pulseMs: 800 };
