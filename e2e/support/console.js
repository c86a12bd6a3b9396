import { drawSampleLicense, SAMPLE_FIELDS } from "../../demo/sample-license.js";
import { licenseScan } from "../../server/testing/journeys.js";
import { STAFF } from "../../server/testing/server.js";
import { submitSignIn, WIDE } from "./browser.js";
import { button, field } from "./locators.js";

export const dialog = (page) => page.getByRole("dialog");

export const card = (page, name) => page.getByRole("region", { name, exact: true });

export const link = (scope, name) => scope.getByRole("link", { name }).first();

export const goTo = (page, name) =>
  link(page.getByRole("navigation", { name: "Console" }), name).click();

/** Presses the open dialog's button, and waits for the dialog to close. */
export async function confirm(page, name) {
  await button(dialog(page), name).click();
  await dialog(page).waitFor({ state: "hidden" });
}

export async function chooseFile(page, buttonName, name, content) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
}

/** Makes `openConsole(t, path)`: a page of the console on a new device, signed in as staff. */
export const consoleOpener =
  (open) =>
  async (t, path = "/", options) => {
    const page = await open(t, `/console${path}`, { viewport: WIDE, ...options });
    await submitSignIn(page, STAFF);
    return page;
  };

/** Sends a license with real pictures whose confirmed number differs from its barcode's. */
export async function sendPendingLicense(customer) {
  const upload = async (side) => (await customer.upload(await drawSampleLicense(side))).body.ref;
  return customer.post("/license-scans", {
    ...(await licenseScan(customer, SAMPLE_FIELDS)),
    licenseNumber: `S${customer.id.slice(0, 8).toUpperCase()}`,
    frontImageRef: await upload("front"),
    backImageRef: await upload("back"),
  });
}

/** From a scheduled subscription's page. */
export async function handOver(page) {
  await button(page, "Hand over").click();
  await field(page, "The card and the person match this photo").check();
  await confirm(page, "Confirm handover");
}
