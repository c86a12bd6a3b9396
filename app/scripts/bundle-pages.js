import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { build } from "rolldown";
import { APP_DIR } from "./expo.js";

const ASSET = /\.(webp|png|ttf|woff2)$/;
const FULL_IONICONS = /\/Ionicons\.(ttf|json)$/;
const TWINS = [".ssr", ".web", ""].flatMap((twin) =>
  [".js", ".ts", ".tsx"].map((type) => twin + type),
);

/** Gives each picture and font the address that Metro gave it, which holds a hash of its bytes. */
const sameAssets = ({ urls, icons }) => ({
  name: "same-assets",
  resolveId: {
    filter: { id: FULL_IONICONS },
    handler: (id) => path.join(icons, id.endsWith(".ttf") ? "ionicons.woff2" : "ionicons.json"),
  },
  load: {
    filter: { id: ASSET },
    async handler(file) {
      const hash = createHash("md5")
        .update(await readFile(file))
        .digest("hex");
      const url = urls.find((candidate) => candidate.includes(hash));
      return { code: `export default ${JSON.stringify(url)}`, moduleType: "js" };
    },
  },
});

// What the app loads later is loaded by effects, and no effect runs on the server.
const nothingLater = {
  name: "nothing-later",
  resolveId: (id, importer, { kind }) => (kind === "dynamic-import" ? false : null),
};

/** Bundles site/render.js, with React and the app's first screens, into one file for Node. */
export const bundlePages = ({ file, ...assets }) =>
  build({
    input: path.join(APP_DIR, "site", "render.js"),
    platform: "node",
    // Some of Expo's sources import types as if they were values.
    shimMissingExports: true,
    logLevel: "silent",
    plugins: [sameAssets(assets), nothingLater],
    moduleTypes: { ".js": "jsx" },
    resolve: {
      alias: { "react-native": "react-native-web" },
      extensions: TWINS,
      mainFields: ["module", "main"],
    },
    transform: {
      jsx: { runtime: "automatic" },
      define: {
        __DEV__: "false",
        "process.env.NODE_ENV": '"production"',
        "process.env.EXPO_OS": '"web"',
      },
    },
    output: { file, format: "esm" },
  });
