import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { APP_DIR, exportApp } from "./expo.js";
import { subsetIcons } from "./subset-icons.js";

const DESTINATION = path.join(APP_DIR, "..", "dist", "web");
const GENERATED = path.join(APP_DIR, "assets", "generated");
const FIRST_PAINT_FONT = /(montserrat-latin-\d+-normal|ionicons)\.\w+\.woff2$/;

/** Fonts then download beside the script, not after it, and text never shifts. */
async function preloadFonts() {
  const links = (await readdir(DESTINATION, { recursive: true }))
    .filter((file) => FIRST_PAINT_FONT.test(file))
    .map((file) => file.replaceAll(path.sep, "/"))
    .map((file) => `<link rel="preload" href="/${file}" as="font" type="font/woff2" crossorigin>`);
  const page = path.join(DESTINATION, "index.html");
  const html = await readFile(page, "utf8");
  await writeFile(page, html.replace("</head>", `${links.join("\n")}\n</head>`));
}

await subsetIcons(GENERATED);
exportApp({
  args: ["--platform", "web"],
  env: { ICON_SUBSET_DIR: GENERATED },
  destination: DESTINATION,
});
await preloadFonts();
