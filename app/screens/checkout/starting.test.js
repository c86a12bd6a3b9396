import { screen } from "@testing-library/react-native";
import { api } from "../../api";
import {
  APPROVED,
  callsTo,
  currentRoute,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

const corolla = () => fake.world.vehicles.find(({ id }) => id === "corolla");
const holds = () => fake.world.subscriptions.map(({ vehicleId, state }) => `${vehicleId} ${state}`);

async function openCorolla() {
  await renderApp("/cars/corolla");
  await screen.findByText(/around Apr 1/);
}

test("a guest signs in, and Start carries on", async () => {
  fake.world.addUser(APPROVED);
  await openCorolla();
  await press("Start");
  await screen.findByRole("heading", { name: "Create your account" });
  await press("Sign in", "tab");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "correct horse");
  await press("Sign in");
  await screen.findByText("Review & Sign");
  expect(holds()).toEqual(["corolla draft"]);
});

describe("an approved user", () => {
  let user;
  beforeEach(async () => {
    user = await signInAs(APPROVED);
  });

  test("is asked before one hold is swapped for another", async () => {
    await api.startSubscription({ vehicleId: "fit" });
    await openCorolla();
    await press("Start");
    await screen.findByText(/give up your hold on the 2024 Honda Fit/);
    await press("Keep my hold");
    expect(holds()).toEqual(["fit draft"]);
    await press("Start");
    await press("Switch cars");
    await screen.findByText("Review & Sign");
    expect(holds()).toEqual(["fit cancelled", "corolla draft"]);
  });

  test("sees the old and the new price, and holds nothing without agreeing", async () => {
    await openCorolla();
    Object.assign(corolla(), { monthlyCents: 429_00 });
    await press("Start");
    await screen.findByText("Was $399, now $429");
    expect(screen.getByText("Still $299")).toBeOnTheScreen();
    expect(holds()).toEqual([]);
    await press("Start at $429/mo");
    await screen.findByText("Review & Sign");
    expect(fake.world.subscriptions[0].monthlyCents).toBe(429_00);
  });

  test("is told when the new price is over the limit, and the page then shows it", async () => {
    await openCorolla();
    Object.assign(corolla(), { monthlyCents: 520_00 });
    await press("Start");
    await screen.findByText(/standard price is \$20 a month over your limit/);
    await press("OK");
    await screen.findByText("This car is $20 a month over your $500 limit.");
    expect(holds()).toEqual([]);
  });

  test("is told when the car was just taken", async () => {
    await openCorolla();
    corolla().status = "held";
    await press("Start");
    await screen.findByText("This car was just taken");
    await press("OK");
    await screen.findByText(/Someone else is signing for this car/);
  });

  test("goes to Approval, with the car, if the license expired or approval was withdrawn", async () => {
    await openCorolla();
    fake.refuseNext("startSubscription", { status: 409, code: "license_expired", message: "Old." });
    await press("Start");
    await press("Not now");
    user.approvalStatus = "declined";
    await press("Start");
    await screen.findByText("Get approved");
    expect(currentRoute().params).toEqual({ vehicleId: "corolla" });
  });

  test("is told of the daily limit on holds, and of being offline", async () => {
    for (let i = 0; i < 10; i += 1) {
      await api.cancelSubscription((await api.startSubscription({ vehicleId: "fit" })).id);
    }
    await openCorolla();
    await press("Start");
    await screen.findByText("You have held 10 cars in 24 hours.");
    await press("OK");
    await setOffline(true);
    await press("Start");
    await screen.findByText(/Holding a car needs a connection/);
    expect(callsTo("startSubscription")).toHaveLength(11);
  });
});
