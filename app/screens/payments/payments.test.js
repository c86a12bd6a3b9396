import { screen, waitFor } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { confirmInSheet } from "../../testing/checkout";
import { reach } from "../../testing/reach";
import { callsTo, expectText, fake, press, renderApp, setOffline } from "../../testing/renderApp";

async function openInDebt() {
  const subscription = await reach("active");
  fake.world.declining = true;
  fake.world.chargeMonth(subscription);
  await renderApp("/my-car");
  await press(/^\$399 is unpaid/);
}

test("Pay now says when it fails, and a new method settles the debt", async () => {
  await openInDebt();
  await expectText("For Mar 1 to Mar 31, 2027");
  await press("Pay now");
  await expectText("That payment didn't go through");
  await press("Change method");
  await screen.findByTestId("provider-page");
  fake.world.settleSetup("Visa ending in 1111");
  await confirmInSheet();
  await expectText("Your new method is saved");
  await expectText("Visa ending in 1111");
  expect(screen.queryByRole("button", { name: "Pay now" })).toBeNull();
});

test("a new method that cannot pay the debt says so, and is not asked about again", async () => {
  await openInDebt();
  await press("Change method");
  await screen.findByTestId("provider-page");
  fake.world.settleSetup("Visa ending in 0341", { declining: true });
  await confirmInSheet();
  await expectText("Your new method is saved, but it couldn't pay");
  expect(screen.queryByText("Your new method is saved")).toBeNull();

  fake.calls.length = 0;
  await waitFor(() => expect(callsTo("getStanding").length).toBeGreaterThan(2));
  expect(callsTo("getMethodSetup")).toEqual([]);
  await press("Pay another way");
  await expectText("You're all paid up");
});

test("offline the history is readable and paying is refused", async () => {
  await openInDebt();
  await expectText("Your card was declined.");
  await setOffline(true);
  await expectText(/Last updated/);
  await press("Pay now");
  await expectText(/Paying needs a connection/);
});

test("a returned car's last bill is paid early, and its contract still opens", async () => {
  const { id } = await reach("returned");
  await renderApp("/payments");
  await press("Pay now");
  await expectText("You're all paid up");
  await press(/^2024 Toyota Corolla/);
  await waitFor(() => expect(openBrowserAsync.mock.lastCall[0]).toContain(id));
});
