import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openBrowserAsync } from "expo-web-browser";
import { noteContact } from "../../stores/connection";
import { confirmInSheet, openCheckout } from "../../testing/checkout";
import { reach } from "../../testing/reach";
import {
  callsTo,
  currentRoute,
  fake,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

async function openSheet() {
  const subscription = await openCheckout("signed");
  await press("Pay now");
  await screen.findByTestId("provider-page");
  return subscription;
}

test("a decline shows the provider's message, and a retry pays and leads to Delivery", async () => {
  const { id } = await openSheet();
  fake.world.settleUpfront("failed", "Your card was declined.");
  await confirmInSheet();
  await screen.findByText("Your card was declined.");

  await press("Try again");
  await waitFor(() => expect(screen.queryByText("Your card was declined.")).toBeNull());
  fake.world.settleUpfront("succeeded");
  await confirmInSheet();
  await press("Choose pickup or delivery");
  expect(currentRoute()).toMatchObject({ name: "Delivery", params: { subscriptionId: id } });
  expect(fake.world.payments.map(({ status }) => status)).toEqual(["failed", "succeeded"]);
});

test("the sheet's word is only a hint: a timeout reads checking until the server knows", async () => {
  await openSheet();
  fireEvent(screen.getByTestId("provider-page"), "message", { nativeEvent: { data: "hello" } });
  expect(screen.queryByText("Checking your payment")).toBeNull();
  fake.refuseNext("getPayment", { code: "timeout", message: "The server is slow." });
  await confirmInSheet();
  await waitFor(() => expect(callsTo("getPayment").length).toBeGreaterThan(2));
  expect(screen.getByText("Checking your payment")).toBeOnTheScreen();
  expect(screen.queryByText(/slow|is yours|Cancel this hold/)).toBeNull();
  fake.world.settleUpfront("succeeded");
  await screen.findByText("The Corolla is yours");
});

test("a sheet that says nothing still ends when the payment does", async () => {
  await openSheet();
  fake.world.settleUpfront("succeeded");
  await screen.findByText("The Corolla is yours");
});

test("a window that the provider's page opens goes to the browser, and the sheet stays", async () => {
  await openSheet();
  const open = (targetUrl) =>
    fireEvent(screen.getByTestId("provider-page"), "openWindow", { nativeEvent: { targetUrl } });
  Linking.openURL.mockClear();
  open("about:blank");
  open("carsubscription://profile");
  open("https://bank.example/sign-in");
  expect(Linking.openURL.mock.calls).toEqual([["https://bank.example/sign-in"]]);
  expect(screen.getByTestId("provider-page")).toBeOnTheScreen();
});

test("a payment page that fails to load can be tried again", async () => {
  await openSheet();
  fireEvent(screen.getByTestId("provider-page"), "httpError");
  await screen.findByText(/payment page did not arrive/);
  await press("Try again");
  await screen.findByTestId("provider-page");
});

test("a fee of nothing is not called received", async () => {
  fake.world.vehicles.find(({ id }) => id === "corolla").upfrontCents = 0;
  await openCheckout("paid");
  await screen.findByText("We saved your payment method for the monthly charges.");
});

test("an ended hold is held again from Browse, or its news is dismissed", async () => {
  await reach("draft");
  fake.world.passMinutes(31);
  await renderApp("/cars");
  await screen.findByText("Your hold on the 2024 Toyota Corolla has ended");
  await press("Hold it again");
  await screen.findByText("Accept and sign");
  fake.world.passMinutes(31);
  await press("Browse cars");
  await press("Dismiss");
  expect(screen.queryByText(/Corolla has ended/)).toBeNull();
});

test("a deadline that passes offline is not called lost before the server says", async () => {
  const { holdExpiresAt } = await openSheet();
  await setOffline(true);
  fake.world.settleUpfront("succeeded");
  await act(async () => noteContact({ reached: false, serverTime: holdExpiresAt }));
  await screen.findByText(/If you paid in time, the car is yours.*back online/);
  await setOffline(false);
  await screen.findByText("The Corolla is yours");
});

test("a bank debit that fails within the hold leaves paying by card", async () => {
  await openSheet();
  fake.world.settleUpfront("processing");
  await confirmInSheet();
  await screen.findByText(/Banks take a few days/);
  fake.world.settleUpfront("failed", "Insufficient funds.");
  await screen.findByText("Insufficient funds.");
  expect(screen.getByText("Pay by card")).toBeOnTheScreen();
});

test("offline, or with the provider down, the sheet stays shut and says why", async () => {
  await openCheckout("signed");
  await screen.findByText("Pay now");
  await setOffline(true);
  await press("Pay now");
  await screen.findByText("Paying needs a connection. Reconnect and try again.");
  await press("OK");
  await setOffline(false);
  const outage = { status: 503, code: "provider_unavailable", message: "The provider is down." };
  fake.refuseNext("createPaymentIntent", outage);
  await press("Pay now");
  await screen.findByText(outage.message);
  expect(screen.queryByTestId("provider-page")).toBeNull();
});

test("the contract opens, and cancelling asks first and frees the car", async () => {
  const subscription = await openCheckout("signed");
  await press(/Your signed contract/);
  expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringContaining(subscription.id));
  await press("Cancel this hold");
  await press("Keep my hold");
  expect(subscription.state).toBe("signed");
  await press("Cancel this hold");
  await press("Give it up");
  await screen.findByText("Your hold is cancelled");
  await press("Browse cars");
  await screen.findByText("2024 Toyota Corolla");
  expect(screen.queryByText(/is on hold/)).toBeNull();
});

test("a checkout that is not this user's is not found", async () => {
  await signInAs();
  await renderApp("/checkout/subscription-99");
  await screen.findByText("We couldn't find this checkout");
});
