const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const fromRoot = (...parts) => path.join(__dirname, "..", ...parts);

const FULL_IONICONS = /\/(Ionicons\.(?:ttf|json))$/;
const ICON_SUBSET = { "Ionicons.ttf": "ionicons.woff2", "Ionicons.json": "ionicons.json" };

const config = getDefaultConfig(__dirname);

config.watchFolders = [fromRoot("rules"), fromRoot("node_modules")];
config.cacheStores = ({ FileStore }) => [
  new FileStore({ root: fromRoot("node_modules", ".cache", "metro") }),
];
// A module runs when first used, not at start-up, which a slow phone notices.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.resolver.assetExts.push("woff2", "wasm");

// Without it the app would be offline for ever. Xcode does not pass on the shell's variables.
function requireServerAddress() {
  if (process.env.EXPO_PUBLIC_API_URL?.startsWith("https://")) return;
  throw new Error("A release needs EXPO_PUBLIC_API_URL=https://… in app/.env.production.");
}

config.resolver.resolveRequest = (context, name, platform) => {
  if (platform !== "web" && !context.dev) requireServerAddress();
  // In a browser it takes a covered page out of the layout, and a list there then loses its place.
  // The navigators take it as optional, and without it only hide the page.
  if (platform === "web" && name === "react-native-screens") throw new Error("Not for the web");
  const subset = process.env.ICON_SUBSET_DIR && ICON_SUBSET[name.match(FULL_IONICONS)?.[1]];
  const target = subset ? path.join(process.env.ICON_SUBSET_DIR, subset) : name;
  return context.resolveRequest(context, target, platform);
};

module.exports = config;
