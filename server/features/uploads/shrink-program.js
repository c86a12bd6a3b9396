import { shrink } from "./shrink.js";

process.stdout.write(await shrink(process.argv[2]));
