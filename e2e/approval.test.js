import assert from "node:assert/strict";
import { test } from "node:test";
import { drawSampleLicense } from "../demo/sample-license.js";
import { addDays } from "../rules/days.js";
import { photograph } from "../server/testing/photograph.js";
import { startWebsite } from "./support/browser.js";
import { captureLicense, licenseBack, scanLicense, showToCamera } from "./support/camera.js";
import { button, field } from "./support/locators.js";
import { review } from "./support/review.js";

const { server, open } = await startWebsite();
const front = await drawSampleLicense("front");

const scansOf = async (customer) => (await customer.get("/license-scans")).items;

async function openApproval(t, options) {
  const customer = await server.signUp();
  return { customer, page: await open(t, "/approval", { customer, ...options }) };
}

async function choosePhoto(page, buttonName, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

async function choosePhotos(page, back) {
  await choosePhoto(page, "Choose photo of the front", front);
  // The first photo moves the buttons up.
  await button(page, "Retake the front").waitFor();
  await choosePhoto(page, "Choose photo of the back", back);
}

/** Waits until nothing covers the message, at its top or at its foot. */
async function assertInSight(page, message) {
  await page.waitForFunction(
    (element) => {
      const { x, top, bottom } = element.getBoundingClientRect();
      return [top + 2, bottom - 2].every((y) =>
        element.contains(document.elementFromPoint(x + 2, y)),
      );
    },
    await message.elementHandle(),
  );
}

test("Acceptance check 3: an expired license is blocked at capture", async (t) => {
  const { page, customer } = await openApproval(t);
  const { today } = (await customer.all("/markets")).find(({ id }) => id === "chicago");
  await captureLicense(page, { expiry: addDays(today, -1) });
  await page.getByText("expired license").waitFor();
  assert.ok(await button(page, "Submit for approval").isDisabled());
  assert.deepEqual(await scansOf(customer), []);
  await review(page, "approval-expired");

  await button(page, "Scan another license").click();
  await scanLicense(page, { expiry: today });
  await page.getByText("You're approved").waitFor();
});

test("on a small phone, why a license is blocked shows without scrolling", async (t) => {
  const { page } = await openApproval(t, { viewport: { width: 320, height: 568 } });
  await button(page, "Expired sample").click();
  await button(page, "Submit for approval").waitFor();
  await assertInSight(page, page.getByRole("alert").filter({ hasText: "expired license" }));
});

test("an expired date that was typed is refused in sight", async (t) => {
  const { page } = await openApproval(t, { viewport: { width: 320, height: 568 } });
  await choosePhotos(page, front);
  await button(page, "Type the details instead").click();
  const typed = {
    "Full name": "Jordan Sample",
    "License number": "S1",
    State: "IL",
    "Expiry date": "1/1/2020",
    "Date of birth": "4/17/1990",
  };
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await field(page, "Full name").focus();
  await button(page, "Submit for approval").click();
  await assertInSight(page, page.getByText("This is an expired license."));
});

test("a barcode scanned in the browser is approved, and leads back to the same car", async (t) => {
  const customer = await server.signUp();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/cars/${car.id}`, { customer });
  await button(page, "Start").click();
  await page.getByText("Scan your driver's license").waitFor();
  await review(page, "approval-start");

  await showToCamera(page, await licenseBack({ lastName: "NÚÑEZ", licenseNumber: "N70012345678" }));
  await button(page, "Scan your license").click();
  await page.getByTestId("guide-frame").waitFor();
  await review(page, "approval-camera");
  const track = await page.evaluateHandle(
    () => document.querySelector("video").srcObject.getTracks()[0],
  );
  await button(page, "Take photo of the front").click();
  assert.equal(await field(page, "Full name").inputValue(), "JORDAN NÚÑEZ");
  assert.equal(await field(page, "Date of birth").inputValue(), "04/17/1990");
  assert.equal(await track.evaluate(({ readyState }) => readyState), "ended");
  await review(page, "approval-confirm");

  await button(page, "Submit for approval").dblclick();
  await page.getByText("You're approved").waitFor();
  assert.equal((await scansOf(customer)).length, 1);
});

test("the decision survives a reload, and no license data stays in the browser", async (t) => {
  const customer = await server.signUp();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/approval?vehicleId=${car.id}`, { customer });
  await scanLicense(page, { lastName: "QUILLON", licenseNumber: "Q70012345678" });
  await page.reload();
  await page.getByText("Within your limit", { exact: true }).waitFor();
  await page.getByText("$500", { exact: true }).waitFor();
  await review(page, "approval-approved");
  const stored = await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  assert.match(stored, /approved/);
  assert.doesNotMatch(stored, /QUILLON|Q70012345678|1990-04-17|data:image/);
  await button(page, "Start").click();
  await page.waitForURL(/\/checkout\//);
});

test("with the camera denied, the server reads a tilted photo from the library", async (t) => {
  const { page } = await openApproval(t, { permissions: [] });
  await button(page, "Scan your license").click();
  await page.getByText("Camera access is off").waitFor();
  await review(page, "approval-denied");
  await choosePhoto(page, "Choose from photos", Buffer.from("not a picture"));
  await page.getByText("We couldn't open that picture").waitFor();

  const conditions = { width: 4000, height: 3000, turn: 140, tilt: 28, light: 0.4, blur: 2 };
  await choosePhotos(page, await photograph(await licenseBack(), conditions));
  assert.equal(await field(page, "Full name").inputValue(), "JORDAN SAMPLE");
  await button(page, "Submit for approval").click();
  await page.getByText("You're approved").waitFor();
});

test("typed details wait for an agent, whose decisions appear without a reload", async (t) => {
  const { page, customer } = await openApproval(t);
  await choosePhotos(page, front);
  await button(page, "Type the details instead").waitFor();
  await review(page, "approval-unreadable");
  await button(page, "Type the details instead").click();
  await button(page, "Submit for approval").click();
  await page.getByText("Enter the name as your license prints it").waitFor();
  await review(page, "approval-mistakes");
  for (const text of ["Jordan Sample", "S123-4567", "il", "4/17/1990", "04172060"]) {
    await page.keyboard.type(text);
    await page.keyboard.press(text === "04172060" ? "Enter" : "Tab");
  }
  await page.getByText("We're checking your license").waitFor();
  await review(page, "approval-pending");

  const [scan] = await scansOf(customer);
  assert.deepEqual([scan.dob, scan.expiry, scan.issuingState], ["1990-04-17", "2060-04-17", "IL"]);
  const decide = ({ id }, body) => server.staff.post(`/staff/license-scans/${id}/decision`, body);
  await decide(scan, { decision: "declined", reason: "The photo of the back is missing." });
  await page.getByText("The photo of the back is missing.").waitFor();
  await review(page, "approval-declined");

  await button(page, "Scan again").click();
  await scanLicense(page);
  await page.getByText("We're checking your license").waitFor();
  await decide((await scansOf(customer))[0], { decision: "approved", limitCents: 650_00 });
  await page.getByText("$650", { exact: true }).waitFor();
});

test("a state ID card is not taken for a license", async (t) => {
  const { page } = await openApproval(t);
  await captureLicense(page, { documentType: "ID" });
  await page.getByText("This is an ID card").waitFor();
  assert.ok(await button(page, "Submit for approval").isDisabled());
  await review(page, "approval-id-card");
});

test("a dropped connection, or Back, loses neither the photos nor the details", async (t) => {
  const { page, customer } = await openApproval(t);
  await page.route("**/api/uploads", (route) => route.abort());
  await captureLicense(page);
  await field(page, "Full name").fill("Jordan Lee Sample");
  await page.unroute("**/api/uploads");
  await button(page, "Try again").click();
  await button(page, "Submit for approval").click({ trial: true });
  await page.context().setOffline(true);
  await button(page, "Submit for approval").click();
  await page.getByRole("alert").waitFor();
  await review(page, "approval-failed");
  await button(page, "Back").click();
  await button(page, "Stay").click();

  // The app reads afresh once it has noticed the connection, and takes no writes before that.
  const reconnected = page.waitForResponse(/\/api\/license-scans\?/);
  await page.context().setOffline(false);
  await reconnected;
  await button(page, "Submit for approval").click();
  await page.getByText("You're approved").waitFor();
  assert.equal((await scansOf(customer))[0].fullName, "Jordan Lee Sample");
});

test("the browser's Back button asks before it drops the photos", async (t) => {
  const customer = await server.signUp();
  const car = await server.cheapestCar(customer);
  const page = await open(t, `/cars/${car.id}`, { customer });
  await button(page, "Start").click();
  await choosePhoto(page, "Choose photo of the front", front);
  await button(page, "Retake the front").waitFor();
  await page.goBack();
  await button(page, "Stay").click();
  await button(page, "Add the back").waitFor();
  await page.waitForURL(/\/approval/);
  await page.goBack();
  await button(page, "Leave").click();
  await button(page, "Start").waitFor();
  await page.waitForURL(`/cars/${car.id}`);
});

test("the demo's samples show each outcome with no real license", async (t) => {
  const { page } = await openApproval(t);
  await button(page, "Expired sample").click();
  await page.getByText("expired license").waitFor();
  await button(page, "Under-18 sample").click();
  await button(page, "Submit for approval").click();
  await page.getByText("You must be at least 18").waitFor();
  await button(page, "Scan again").click();
  await button(page, "Use a sample license").click();
  await button(page, "Submit for approval").click();
  await page.getByText("You're approved").waitFor();
});
