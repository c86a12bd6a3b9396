import { screen, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { currentRoute, fake, fillIn, press, renderApp, signInAs } from "../../testing/renderApp";

function standAt(latitude, longitude) {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude, longitude } });
}

test("a coming-soon market shows the waitlist, which a guest joins after signing in", async () => {
  fake.world.addUser({ marketId: null });
  await renderApp();
  await press("Choose your city");
  await press("Austin", "radio");
  await press("Notify me", "switch");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "correct horse");
  await press("Sign in");

  await screen.findByRole("switch", { name: "Notify me", checked: true });
  expect(fake.world.waitlist).toMatchObject([{ marketId: "austin" }]);
  expect(screen.queryAllByRole("link")).toEqual([]);

  await press("Notify me", "switch");
  await screen.findByRole("switch", { name: "Notify me", checked: false });
  expect(fake.world.waitlist).toEqual([]);
});

test("location suggests a market but leaves the choice to the user", async () => {
  const user = await signInAs({ marketId: null });
  standAt(41.9, -87.7);
  await renderApp("/market");
  await press("Use my location");
  await screen.findByText("You're near Chicago");
  expect(user.marketId).toBe(null);

  await press(/You're near Chicago/);
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: "Browse", params: { market: "chicago" } }),
  );
  expect(user.marketId).toBe("chicago");
});

test("with location denied the list is still there", async () => {
  await renderApp("/market");
  await press("Use my location");
  await screen.findByText(/Location is turned off/);
  expect(screen.getByRole("radio", { name: "Chicago" })).toBeEnabled();
});

test("a place outside every market is waitlisted under the name typed", async () => {
  await signInAs();
  standAt(43.6, -116.2);
  await renderApp("/market");
  await press("Use my location");
  await screen.findByText(/not in your area yet/);
  await press("Notify me", "switch");
  await screen.findByText("Enter the name of your city.");

  await fillIn("Your city", " Boise ");
  await press("Notify me", "switch");
  await screen.findByRole("switch", { name: "Notify me", checked: true });
  expect(fake.world.waitlist).toMatchObject([{ marketId: null, area: "Boise" }]);
});

test("typing a live city leads to its cars, not to a waitlist", async () => {
  await signInAs({ marketId: null });
  await renderApp("/market");
  await fillIn("Your city", "chicago, IL");
  expect(screen.queryByRole("switch", { name: "Notify me" })).toBe(null);
  await press(/We're already in Chicago/);
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: "Browse", params: { market: "chicago" } }),
  );
});
