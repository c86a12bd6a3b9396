import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import subsetFont from "subset-font";
import { APP_DIR, resolvePackageFile } from "./expo.js";

const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_FOLDERS = [
  "components",
  "constants",
  "context",
  "hooks",
  "navigation",
  "routing",
  "screens",
  "utils",
];

async function quotedWords() {
  const folders = await Promise.all(
    SOURCE_FOLDERS.map((folder) =>
      readdir(path.join(APP_DIR, folder), { recursive: true, withFileTypes: true }),
    ),
  );
  const sources = await Promise.all(
    folders
      .flat()
      .filter((entry) => entry.isFile())
      .map((entry) => readFile(path.join(entry.parentPath, entry.name), "utf8")),
  );
  return new Set(sources.join("\n").match(/(?<=")[a-z-]+(?=")/g));
}

/** Writes a font and a glyph map of just the Ionicons whose names the app has in quotes. */
export async function subsetIcons(folder) {
  const used = await quotedWords();
  const all = JSON.parse(await readFile(resolvePackageFile(`${VENDOR}/glyphmaps/Ionicons.json`)));
  const glyphs = Object.fromEntries(Object.entries(all).filter(([name]) => used.has(name)));
  const font = await subsetFont(
    await readFile(resolvePackageFile(`${VENDOR}/Fonts/Ionicons.ttf`)),
    String.fromCodePoint(...Object.values(glyphs)),
    { targetFormat: "woff2" },
  );
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, "ionicons.woff2"), font);
  await writeFile(path.join(folder, "ionicons.json"), JSON.stringify(glyphs));
}
