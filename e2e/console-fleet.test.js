import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { blankPhoto } from "../server/testing/journeys.js";
import { startWebsite } from "./support/browser.js";
import { card, chooseFile, confirm, consoleOpener, dialog, goTo, link } from "./support/console.js";
import { review, reviewAndConfirm } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

test("a car is added with a photo, and edited without undoing another agent's change", async (t) => {
  const page = await openConsole(t, "/cars");
  await button(page, "Next").waitFor();
  await review(page, "cars");
  await button(page, "Next").click();
  await seen(page, "Page 2");
  await link(page, "Add a car").click();
  await button(page, "Add car").click();
  await seen(page, "A VIN has 17 letters and digits");
  await review(page, "car-new");

  const [other] = (await server.staff.get("/staff/vehicles?limit=1")).items;
  await fill(page, {
    VIN: other.vin,
    Make: "Škoda",
    Model: "Octavia",
    Year: "2024",
    Mileage: "1200",
  });
  await fill(page, { Upfront: "1,299", Monthly: "459.90" });
  await field(page, "Body type").selectOption("Wagon");
  await field(page, "Market").selectOption("Chicago");
  await field(page, "Lot").selectOption("Midway");
  await chooseFile(page, "Add photos", "notes.jpg", "not a photo");
  await seen(page, "notes.jpg: That file is not a JPEG");
  await chooseFile(page, "Add photos", "side.jpg", await blankPhoto(1200, 750));
  await page.getByAltText("Photo 1").waitFor();
  await review(page, "car-photos");
  await button(page, "Add car").click();
  await seen(page, "Another car has this VIN.");
  await goTo(page, "Lots");
  await reviewAndConfirm(page, "Stay");
  await field(page, "VIN").fill("tmbjj7ne5r0123456");
  await button(page, "Add car").click();
  await seen(card(page, "Staff activity"), "Vehicle added");

  const [added] = await server.staff.all("/staff/vehicles?q=skoda");
  assert.deepEqual(
    [added.vin, added.lotName, added.upfrontCents, added.monthlyCents, added.photos.length],
    ["TMBJJ7NE5R0123456", "Midway", 1299_00, 459_90, 1],
  );
  await server.staff.patch(`/staff/vehicles/${added.id}`, { mileage: 1500 });
  await field(page, "Monthly").fill("449");
  await button(page, "Save changes").click();
  await seen(card(page, "Staff activity"), "Monthly $449");
  await button(page, "Send to service").click();
  await button(page, "Make available").waitFor();
  const { mileage, monthlyCents, status } = await server.staff.get(`/staff/vehicles/${added.id}`);
  assert.deepEqual([mileage, monthlyCents, status], [1500, 449_00, "in_service"]);
});

test("the sample file is downloaded, broken, fixed, previewed and imported", async (t) => {
  const imported = () => server.staff.all("/staff/vehicles?q=7001");
  const page = await openConsole(t, "/import");
  await button(page, "Choose a file").waitFor();
  await review(page, "import");
  const downloading = page.waitForEvent("download");
  await button(page, "Sample file").click();
  const sample = fs.readFileSync(await (await downloading).path(), "utf8");

  const broken = sample.replace("1099.00", "1.099").replace("Logan Square", "Loop");
  await chooseFile(page, "Choose a file", "fleet.csv", broken);
  await seen(page, "Row 3. lot is “Loop”.");
  await seen(page, "Row 5. upfront is “1.099”.");
  await review(page, "import-problems");

  await chooseFile(page, "Choose another file", "fleet.csv", sample);
  await button(page, "Import 6 cars").waitFor();
  await review(page, "import-preview");
  assert.equal((await imported()).length, 0);
  await button(page, "Import 6 cars").click();
  await seen(page, "Imported: 6 new cars");
  assert.equal((await imported()).length, 6);
});

test("a market gets a lot with hours, goes live and tells its waitlist", async (t) => {
  const customer = await server.signUp();
  await customer.post("/waitlist", { marketId: "austin" });
  const page = await openConsole(t, "/markets");
  await link(page, "Add a lot first").click();
  await button(page, "Add a lot").click();
  await fill(dialog(page), { Name: "South Congress", Address: "1500 S Congress Ave, Austin, TX" });
  await fill(dialog(page), { Latitude: "30.2489", Longitude: "-97.7501" });
  await field(page, "Closes").selectOption("8 AM");
  await button(page, "Add lot").click();
  await seen(page, "A lot closes after it opens.");
  await review(page, "lot-new");
  await field(page, "Closes").selectOption("8 PM");
  await confirm(page, "Add lot");
  await button(page, "Edit South Congress").click();
  await seen(dialog(page), "Lot added");
  await field(page, "Opens").selectOption("7 AM");
  await reviewAndConfirm(page, "Save changes");
  await seen(page, "Daily 7 AM – 8 PM");
  await review(page, "lots");

  await goTo(page, "Markets");
  await button(page, "Go live").waitFor();
  await review(page, "markets");
  await button(page, "Go live").click();
  await reviewAndConfirm(page, "Go live and notify");
  assert.equal((await customer.all("/notifications"))[0].kind, "market_live");
  assert.equal((await customer.all("/lots?marketId=austin"))[0].lng, -97.7501);
});

test("new terms are published, and the old version stays readable", async (t) => {
  const { customer, subscription } = await server.reach("signed");
  const page = await openConsole(t, "/terms");
  await button(page, "Write a new version").waitFor();
  await review(page, "terms");
  await button(page, "Write a new version").click();
  await field(page, "Text").fill("# Care\n\nKeep the car clean.");
  await review(page, "terms-editor");
  await button(page, "Publish").click();
  await reviewAndConfirm(page, "Publish terms");
  await seen(page, "Version 2, in force");
  assert.equal((await customer.get(`/subscriptions/${subscription.id}`)).state, "draft");
  await button(page, "Older").click();
  await seen(page, "These terms are a sample.");
});
