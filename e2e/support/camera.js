// Chromium's fake camera plays a file, which it reads anew each time a page opens the camera.
import { randomInt } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { drawSampleLicense } from "../../demo/sample-license.js";
import { photograph } from "../../server/testing/photograph.js";

const FOLDER = mkdtempSync(path.join(tmpdir(), "camera-"));
const FEED = path.join(FOLDER, "feed.mjpeg");
process.on("exit", () => rmSync(FOLDER, { recursive: true }));

/** For `chromium.launch`. Each test process has one feed, so its scans take turns. */
export const CAMERA_ARGS = [
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${FEED}`,
];

/** The back of a sample license with a number that no account holds, unless `fields` gives one. */
export const licenseBack = (fields) =>
  drawSampleLicense("back", { licenseNumber: `T${randomInt(1e10, 1e11)}`, ...fields });

/** Holds a card before an upright phone, a little askew, and lets the page use the camera. */
export async function showToCamera(page, card) {
  await writeFile(FEED, await photograph(card, { width: 1080, height: 1920, fill: 0.86, turn: 5 }));
  await page.context().grantPermissions(["camera"]);
}

/** On Approval: photographs the front and lets the camera scan the barcode. */
export async function captureLicense(page, fields) {
  await showToCamera(page, await licenseBack(fields));
  await page.getByRole("button", { name: "Scan your license" }).click();
  await page.getByRole("button", { name: "Take photo of the front" }).click();
  await page.getByRole("button", { name: "Retake the back" }).waitFor();
}

/** On Approval: captures a license, submits it and waits for the decision. */
export async function scanLicense(page, fields) {
  await captureLicense(page, fields);
  await page.getByRole("button", { name: "Submit for approval" }).click();
  await page.getByText("Valid through", { exact: true }).waitFor();
}
