import { screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { reach } from "../../testing/reach";
import {
  currentRoute,
  expectText,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
} from "../../testing/renderApp";

test.each([
  ["draft", "Your 2024 Toyota Corolla is on hold"],
  ["paid", "Choose pickup or delivery"],
  ["scheduled", "We're getting your car ready"],
  ["active", "on Apr 1, 2027"],
  ["returning", "Due back Mar 6, 2027"],
  ["returned", "$64.35"],
])("when %s it says %s", async (state, text) => {
  await reach(state);
  await renderApp("/my-car");
  await expectText(text);
  expect(screen.queryByText(/is unpaid|driver price/)).toBeNull();
});

test.each(["paid", "active"])("when %s it shows the plate", async (state) => {
  (await reach(state)).vehicle.plate = "7KQB-418";
  await renderApp("/my-car");
  await expectText("7KQB-418");
});

test("a driver price stays locked after the link has ended", async () => {
  await reach("active", { driverLinked: true });
  fake.world.users[0].driverLinked = false;
  await renderApp("/my-car");
  await expectText(/locked and saves \$50 a month/);
});

test("signing in with a car opens My Car", async () => {
  await reach("active");
  await renderApp("/profile");
  await press("Sign out");
  await press("Sign in");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "correct horse");
  await press("Sign in");
  await waitFor(() => expect(currentRoute().name).toBe("MyCar"));
});

test("offline the hotline is called, and a request is refused with its note kept", async () => {
  await reach("active");
  await renderApp("/my-car");
  await press(/^Roadside Help/);
  await setOffline(true);
  await press("Call +1 800 555 0199");
  expect(openURL).toHaveBeenCalledWith("tel:+18005550199");
  await fillIn("What happened? (optional)", "Flat tire");
  await press("Share my location");
  await expectText(/Call the hotline instead/);
  expect(screen.getByDisplayValue("Flat tire")).toBeOnTheScreen();
});

test("a roadside request carries a precise position", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 1, longitude: 2 } });
  await reach("active");
  await renderApp("/my-car");
  await press(/^Roadside Help/);
  await press("Share my location");
  await expectText("We have your location");
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: 4, maximumAge: 0 });
  expect(fake.world.roadsideRequests).toMatchObject([{ lat: 1, lng: 2 }]);
});

test("an approximate position is sent as one, and My Car keeps the open request", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 1, longitude: 2, accuracy: 3218.4 },
  });
  await reach("active");
  await renderApp("/my-car");
  await press(/^Roadside Help/);
  await press("Share my location");
  await expectText(/only within about 2.0 mi/);
  expect(fake.world.roadsideRequests).toMatchObject([{ accuracyMeters: 3218 }]);
  await press("Close");
  await expectText("We know roughly where you are");
});

test("with location denied, a request goes only when the user says so", async () => {
  await reach("active");
  await renderApp("/my-car");
  await press(/^Roadside Help/);
  await press("Share my location");
  await fillIn("Where are you, and what happened?", "Exit 45");
  expect(fake.world.roadsideRequests).toEqual([]);
  await press("Send without location");
  await expectText("We have your request");
  expect(fake.world.roadsideRequests).toMatchObject([{ lat: null, note: "Exit 45" }]);
});

test("maintenance is booked at the chosen lot, and cancelled", async () => {
  const subscription = await reach("active");
  await renderApp("/my-car");
  await press(/^Book Maintenance/);
  await press(/^Midway/, "radio");
  await expectText("9:00 AM");
  await press("Book service");
  await expectText("You're booked");
  await press("Done");
  await expectText("Midway, 5500 S Cicero Ave");
  await press(/^Book Maintenance/);
  await expectText("This replaces your booking");
  await press("Close");
  await press("Cancel maintenance");
  await press("Cancel it");
  await waitFor(() => expect(subscription.appointments).toEqual([]));
});
