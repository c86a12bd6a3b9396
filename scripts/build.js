import { ensureBuilt } from "./bundles.js";
import { ensureInstalled } from "./install.js";

await ensureInstalled();
await ensureBuilt();
