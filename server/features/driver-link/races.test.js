import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { ON_POSTGRES } from "../../testing/database.js";
import { linkNotices, linkStatus, offeredCar } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const ROUNDS = 12;

describe("two servers on one PostgreSQL", ON_POSTGRES, () => {
  let first;
  let second;
  before(async () => {
    first = await startServer();
    second = await startServer(first.env);
  });
  after(async () => {
    await second.close();
    await first.close();
  });
  const onSecond = ({ token }) => second.callerFor(token);

  test("a revocation racing Start gives a whole driver-priced hold or none", async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const driver = await first.linked();
      const car = await offeredCar(driver);
      const seen = { vehicleId: car.id, monthlyCents: car.driverMonthlyCents };
      // The head start moves from Start to the revocation as the rounds go by.
      const [start] = await Promise.all([
        setTimeout(round * 3).then(() => driver.send("POST", "/subscriptions", seen)),
        setTimeout((ROUNDS - round) * 3).then(() =>
          second.setPartnerAccount(driver.partner.email, { status: "revoked" }),
        ),
      ]);

      const { status, changedAt } = await driver.get("/driver-link");
      assert.equal(status, "revoked");
      assert.equal((await linkNotices(driver)).length, 1);
      const drafts = await driver.all("/subscriptions");
      const vehicle = await driver.get(`/vehicles/${car.id}`);
      assert.equal(vehicle.shownMonthlyCents, car.monthlyCents);
      if (start.status === 200) {
        assert.deepEqual([drafts[0].monthlyCents, vehicle.status], [seen.monthlyCents, "held"]);
        assert.ok(drafts[0].createdAt <= changedAt);
        await driver.post(`/subscriptions/${drafts[0].id}/cancel`);
      } else {
        assert.equal(start.body.error.code, "price_changed");
        assert.deepEqual([drafts, vehicle.status], [[], "available"]);
      }
    }
  });

  test("of several users racing for one partner account, one gets it", async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => first.signUp()));
    const callers = users.map((user, index) => (index % 2 ? onSecond(user) : user));
    for (let round = 0; round < ROUNDS; round += 1) {
      const credentials = await first.partnerAccount();
      const answers = await Promise.all(
        callers.map((caller) => caller.send("POST", "/driver-link", credentials)),
      );
      const statuses = answers.map(({ status }) => status);
      assert.deepEqual(statuses.toSorted(), [200, 409, 409, 409]);
      for (const [index, user] of users.entries()) {
        assert.equal((await user.get("/me")).driverLinked, statuses[index] === 200);
      }
      await users[statuses.indexOf(200)].delete("/driver-link");
    }
  });

  test("an account never backs one user's hold and another's link", async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const [holder, other] = await Promise.all([first.linked(), first.signUp()]);
      const { id: vehicleId } = await offeredCar(holder);
      const [draft, , link] = await Promise.all([
        holder.post("/subscriptions", { vehicleId }),
        setTimeout(round * 4).then(() => onSecond(holder).delete("/driver-link")),
        setTimeout(round * 3).then(() => other.send("POST", "/driver-link", holder.partner)),
      ]);
      assert.ok([200, 409].includes(link.status));
      assert.ok(draft.priceBasis === "standard" || link.status === 409);
      await holder.post(`/subscriptions/${draft.id}/cancel`);
    }
  });

  test("servers that find a token expired at once refresh it once", async (t) => {
    const driver = await first.linked();
    const { driverAccountId } = await driver.get("/me");
    const refreshes = [first, second].map(({ ctx }) =>
      t.mock.method(ctx.providers.partner, "refresh"),
    );
    for (let round = 1; round <= ROUNDS; round += 1) {
      await first.ctx.db
        .updateTable("partnerGrants")
        .set({ expiresAt: new Date(0) })
        .where("accountId", "=", driverAccountId)
        .execute();
      const callers = [driver, onSecond(driver), driver, onSecond(driver)];
      await Promise.all(callers.map((caller) => caller.post("/driver-link/check")));
      assert.equal(await linkStatus(driver), "active");
      assert.equal(refreshes[0].mock.callCount() + refreshes[1].mock.callCount(), round);
    }
  });
});
