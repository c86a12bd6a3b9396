import fs from "node:fs";
import path from "node:path";

const FOLDER = process.env.OUTSIDE_CASES_DIR;

/** Test options for cases that are kept outside the project. */
export const WITH_OUTSIDE_CASES = { skip: !FOLDER && "needs OUTSIDE_CASES_DIR" };

export const outsideCases = (file) =>
  fs.readFileSync(path.join(FOLDER, file), "utf8").trim().split("\n").map(JSON.parse);
