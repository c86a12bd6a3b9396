import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { npm, ROOT } from "./run.js";

const BUNDLES = [
  { label: "website", workspace: "app", out: "dist/web", sources: ["app", "rules"] },
  {
    label: "console",
    workspace: "console",
    out: "dist/console",
    sources: ["console", "rules", "app"],
  },
];
const NOT_SOURCE = /^(node_modules|ios|android|generated|testing|\..*|.*\.test\.jsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|svg|wasm|ttf|ico)$/;
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 11 } };

function filesIn(folder, skip) {
  return fs.readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    if (skip?.test(entry.name)) return [];
    const location = path.join(folder, entry.name);
    return entry.isDirectory() ? filesIn(location, skip) : [location];
  });
}

function fingerprint({ sources }) {
  const hash = createHash("sha256");
  const files = sources.flatMap((folder) => filesIn(path.join(ROOT, folder), NOT_SOURCE));
  for (const file of [path.join(ROOT, "package-lock.json"), ...files]) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  // Expo writes these settings into the bundle.
  const baked = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(baked)).digest("hex");
}

async function precompress(file) {
  const bytes = fs.readFileSync(file);
  fs.writeFileSync(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
  fs.writeFileSync(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
}

/** Builds the website and the console, each only if its sources have changed. */
export async function ensureBuilt() {
  for (const bundle of BUNDLES) {
    const out = path.join(ROOT, bundle.out);
    const stamp = path.join(out, ".sources");
    const sources = fingerprint(bundle);
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === sources) continue;
    console.log(`Building the ${bundle.label}…`);
    fs.rmSync(out, { recursive: true, force: true });
    await npm(["run", "build", "--if-present", "--workspace", bundle.workspace]);
    fs.mkdirSync(out, { recursive: true });
    await Promise.all(
      filesIn(out)
        .filter((file) => COMPRESSIBLE.test(file))
        .map(precompress),
    );
    fs.writeFileSync(stamp, sources);
  }
}
