import fs from "node:fs";
import path from "node:path";

const FOLDER = process.env.OUTSIDE_CASES_DIR;

/** Test options for cases that are kept outside the project. */
export const WITH_OUTSIDE_CASES = { skip: !FOLDER && "needs OUTSIDE_CASES_DIR" };

export const outsideFile = (file) => fs.readFileSync(path.join(FOLDER, file));

export const outsideCases = (file) => String(outsideFile(file)).trim().split("\n").map(JSON.parse);
