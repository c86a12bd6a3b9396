import { createHash } from "node:crypto";
import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { APP_DIR, exportApp } from "./expo.js";
import { subsetIcons } from "./subset-icons.js";

const DESTINATION = path.join(APP_DIR, "..", "dist", "web");
const GENERATED = path.join(APP_DIR, "assets", "generated");
const FIRST_PAINT_FONT = /(montserrat-latin-\d+-normal|ionicons)\.\w+\.woff2$/;
const NEEDED_OFFLINE = /\/(index|__[\w-]+|LaterScreen)-\w+\.js$|\.(css|webp)$/;

/** Fonts then download beside the script, not after it, and text never shifts. */
async function preloadFonts(fonts) {
  const links = fonts.map((url) => `<link rel="preload" href="${url}" as="font" crossorigin>`);
  const page = path.join(DESTINATION, "index.html");
  const html = await readFile(page, "utf8");
  await writeFile(page, html.replace("</head>", `${links.join("\n")}\n</head>`));
}

async function writeServiceWorker(files) {
  const version = createHash("sha256").update(files.join()).digest("hex").slice(0, 12);
  const worker = await readFile(new URL("service-worker.browser.js", import.meta.url), "utf8");
  const build = `const BUILD = ${JSON.stringify({ version, files })};\n`;
  await writeFile(path.join(DESTINATION, "service-worker.js"), build + worker);
}

await subsetIcons(GENERATED);
exportApp({
  args: ["--platform", "web"],
  env: { ICON_SUBSET_DIR: GENERATED },
  destination: DESTINATION,
});

const urls = (await readdir(DESTINATION, { recursive: true })).map(
  (file) => `/${file.replaceAll(path.sep, "/")}`,
);
const fonts = urls.filter((url) => FIRST_PAINT_FONT.test(url));
await preloadFonts(fonts);
await writeServiceWorker(["/", ...fonts, ...urls.filter((url) => NEEDED_OFFLINE.test(url))]);
