import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { api } from "../../api";
import { returnToForeground, signInLinked } from "../../testing/driver";
import { currentRoute, fake, press, renderApp, setOffline } from "../../testing/renderApp";

const DRIVER_PRICE = "driver price $349 a month, down from $399";

const storedCache = () => AsyncStorage.getItem("cache");

test("a revocation shows on returning to the foreground, with why and a way back", async () => {
  const user = await signInLinked();
  await renderApp("/cars/corolla");
  await screen.findAllByLabelText(DRIVER_PRICE);
  await waitFor(async () => expect(await storedCache()).toContain("34900"));

  fake.world.changeLink(user, "revoked", "ineligible");
  await returnToForeground();
  await screen.findByText(/RidePartner no longer lists the account as an active driver/);
  await screen.findAllByLabelText("$399 a month");
  expect(screen.queryByText("Driver offer", { includeHiddenElements: true })).toBeNull();
  await waitFor(async () => expect(await storedCache()).not.toContain("34900"));

  await press("Link again");
  expect(currentRoute().name).toBe("Offers");
});

test("a dismissed banner stays away, until the link is lost once more", async () => {
  const user = await signInLinked();
  fake.world.changeLink(user, "lapsed", "unverified");
  await renderApp("/cars?market=chicago");
  await returnToForeground();
  await screen.findByText("Your driver prices are paused");
  await press("Dismiss");
  await screen.findByText("Drive for a living?");

  fake.world.changeLink(user, "revoked", "staff");
  await returnToForeground();
  await screen.findByText(/Our support team ended the link/);
});

test("unlinking says what goes up and what stays, and then hides the offers", async () => {
  const user = await signInLinked();
  await api.saveVehicle("sienna");
  await api.startSubscription({ vehicleId: "corolla" });
  await renderApp("/offers");
  await press("Unlink");
  await screen.findByText(/You lose 1 driver offer\./);
  expect(screen.getByText("+$60/mo")).toBeOnTheScreen();
  expect(screen.getByText("From $489 to $549, which is over your limit")).toBeOnTheScreen();
  await screen.findByText(/Corolla keeps its driver price of \$349 a month, if .* link again/);
  await press("Keep it linked");
  expect(user.driverLinked).toBe(true);

  await press("Unlink");
  await press("Unlink my account");
  await screen.findByText("Unlinked");
  expect(screen.queryByText(/^Saves/)).toBeNull();
  await press("History");
  await screen.findByText("Ended from the Offers screen.");
  expect(screen.getByText("Signed in with the RidePartner email and password.")).toBeOnTheScreen();
});

test("offline, the offers can be read and the link cannot be ended", async () => {
  const user = await signInLinked();
  await renderApp("/offers");
  await screen.findByLabelText(DRIVER_PRICE);
  await setOffline(true);
  await screen.findByText(/You're offline\. Last updated/);
  await press("Unlink");
  await screen.findByText(/Unlinking needs a connection/);
  expect(user.driverLinked).toBe(true);
});

test("a paused link can be checked at once, and a failed check says so", async () => {
  fake.world.changeLink(await signInLinked(), "lapsed", "unverified");
  await renderApp("/offers");
  await screen.findByText("Paused");
  fake.refuseNext("checkDriverLink", { status: 503, message: "RidePartner is not answering." });
  await press("Check now");
  await screen.findByText("RidePartner is not answering.");
  await press("OK");
  await press("Check now");
  await screen.findByLabelText(DRIVER_PRICE);
});

test.each([
  ["austin", "No driver offers in Austin right now"],
  [null, "Where do you drive?"],
])("a driver whose market is %s is told: %s", async (marketId, title) => {
  await signInLinked({ marketId });
  await renderApp("/offers");
  await screen.findByText(title);
  expect(screen.getByText("Linked")).toBeOnTheScreen();
});
