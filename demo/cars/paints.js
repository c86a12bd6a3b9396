// Each paint in full light, as it is, and in shade, with the tint of the backdrop that sets it off.
export const PAINTS = {
  white: {
    label: "Pearl White",
    light: "#ffffff",
    base: "#e7ebf0",
    shade: "#98a3b3",
    tint: "#b4c8de",
  },
  silver: { label: "Silver", light: "#f1f4f7", base: "#b7bfc9", shade: "#6b7583", tint: "#e6d9c8" },
  graphite: {
    label: "Graphite",
    light: "#a3acb8",
    base: "#59616d",
    shade: "#292e36",
    tint: "#f3d9c2",
  },
  black: { label: "Black", light: "#737c8b", base: "#272b33", shade: "#0e1014", tint: "#d5d9e3" },
  red: { label: "Red", light: "#ff7a70", base: "#cf1f2b", shade: "#6f0b16", tint: "#f5d5cf" },
  blue: { label: "Blue", light: "#7db8ff", base: "#1f62c9", shade: "#0d2b68", tint: "#cbdff5" },
  green: {
    label: "Forest Green",
    light: "#86bfa3",
    base: "#2c6e55",
    shade: "#123528",
    tint: "#d3e5d3",
  },
  orange: {
    label: "Sunset Orange",
    light: "#ffbd7a",
    base: "#f0701a",
    shade: "#993505",
    tint: "#fbe2c2",
  },
};

export const TRIM = "#15171b";
export const DARK_METAL = "#343943";
export const CHROME = "#d9dee5";
export const WHITE = "#fff";
export const BLACK = "#000";
