// Fills a database through the API and keeps its backup, which every later release must open.
import fs from "node:fs";
import path from "node:path";
import { writeBackup } from "../server/db/backup.js";
import { blankPhoto, METHODS } from "../server/testing/journeys.js";
import { startServer } from "../server/testing/server.js";
import { ROOT } from "./run.js";

const { version } = JSON.parse(fs.readFileSync(path.join(ROOT, "package.json"), "utf8"));
const server = await startServer({ DEMO_NOW: "2027-01-31T16:00:00Z", RATE_LIMITS: "on" });
const { staff, ctx } = server;
await ctx.db.deleteFrom("vehicles").where("marketId", "<>", "chicago").execute();

const driver = await server.linked(await server.approved({ email: "driver@example.com" }));
const [vehicle] = await driver.all("/vehicles?marketId=chicago&driverOffer=true");
const { subscription } = await server.reach("active", { customer: driver, vehicle });
await driver.get(`/subscriptions/${subscription.id}/contract.pdf`);
await driver.put(`/saved-vehicles/${vehicle.id}`);
await driver.post("/waitlist", { marketId: "austin" });
await driver.post("/roadside", {
  subscriptionId: subscription.id,
  lat: 41.9,
  lng: -87.6,
  note: "Flat",
});
await driver.post("/chat", { clientId: "a", body: "Dzień dobry 🚗" });
await staff.post(`/staff/chats/${driver.id}`, { body: "Hello" });
await staff.upload(await blankPhoto(), "/staff/photos");

await server.reach("active", { method: METHODS.failsMonthly });
await server.reach("returned");
await server.reach("draft");
await server.advance({ days: 32 });
for (const state of ["returning", "scheduled", "paid"]) await server.reach(state);
const debtor = await server.reach("signed");
await server.pay(debtor.customer, debtor.subscription, METHODS.goodBank);
await driver.post("/payment-method-setups");
await driver.post("/driver-link/consent");
await server.guest.post("/auth/password-reset", { email: driver.email });

const file = path.join(ROOT, "server/db/releases", `${version}.backup`);
fs.mkdirSync(path.dirname(file), { recursive: true });
await writeBackup(ctx.db, file);
await server.close();
