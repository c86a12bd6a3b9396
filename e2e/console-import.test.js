import assert from "node:assert/strict";
import { test } from "node:test";
import { startWebsite } from "./support/browser.js";
import { chooseFile, consoleOpener } from "./support/console.js";
import { review } from "./support/console-review.js";
import { button, field, seen } from "./support/locators.js";

const { server, open } = await startWebsite();
const openConsole = consoleOpener(open);

test("a dealer's file is explained in the preview, which shows old beside new", async (t) => {
  const [{ vin, monthlyCents, mileage }] = await server.guest.all("/vehicles?marketId=dallas");
  const page = await openConsole(t, "/import");
  const file = `VIN,Make,Model,Year,Clock,Body,Upfront,Monthly,Shade\n${vin},Kia,Soul,2022,1,Box,0,777,Teal`;
  await chooseFile(page, "Choose a file", "feed.csv", Buffer.from(file));
  await field(page, "Column for Mileage").selectOption("Clock");
  await field(page, "Market").selectOption("Denver");
  await field(page, "Lot").selectOption("RiNo");
  await field(page, "Body type “Box”").selectOption("wagon");
  await button(page, "Import 1 car").waitFor();
  await field(page, "Columns not read (1)").selectOption("Shade");
  await field(page, "Read it as").selectOption("Color");
  await seen(page, /→ Teal/);
  await seen(page, `Monthly: $${monthlyCents / 100} → $777`);
  await seen(page, /the file's 1 mi is lower/);
  await review(page, "import-explained");
  await button(page, "Import 1 car").dblclick();
  await seen(page, "Imported: 0 new cars, 1 changed");
  const [car] = await server.staff.all(`/staff/vehicles?q=${vin}`);
  assert.deepEqual([car.marketId, car.bodyType, car.mileage], ["denver", "wagon", mileage]);
});
