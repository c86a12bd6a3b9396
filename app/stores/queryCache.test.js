import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { refreshMe } from "../hooks/accounts/me";
import { endSession } from "../hooks/accounts/session";
import { refreshCars } from "../hooks/catalog/vehicles";
import { currentRoute, fake, press, renderApp, signInAs } from "../testing/renderApp";
import { queryClient } from "./queryCache";
import { acceptUser, currentUser } from "./user";

const DRIVER_PRICE = "34900";

const stored = async () => (await AsyncStorage.getItem("cache")) ?? "";
const inMemory = () => JSON.stringify(queryClient.getQueriesData({}));

async function browseAsDriver() {
  const user = await signInAs({ driverLinked: true, linkRevision: 1 });
  await renderApp("/cars");
  await waitFor(async () => expect(await stored()).toContain(DRIVER_PRICE));
  return user;
}

test("cars and the profile open from storage after a restart with no connection", async () => {
  await browseAsDriver();
  screen.unmount();
  queryClient.clear();
  fake.offline = true;

  await renderApp("/cars");
  await screen.findByText("2024 Toyota Corolla");
  await screen.findByText(/You're offline. Last updated/);
  expect(currentUser().name).toBe("Dana Reyes");
});

test("a slow answer from before an unlink cannot bring a driver price back", async () => {
  const user = await browseAsDriver();
  const before = { ...user };
  fake.delayMs = 400;
  const slow = refreshCars();
  await act(() => new Promise(setImmediate));
  fake.delayMs = 0;

  Object.assign(user, { driverLinked: false, linkRevision: 2 });
  await act(refreshMe);
  await act(() => Promise.all([slow, new Promise((resolve) => setTimeout(resolve, 500))]));

  expect(acceptUser(before)).toBe(false);
  await screen.findByLabelText("$399 a month");
  expect(inMemory()).not.toContain(DRIVER_PRICE);
  await waitFor(async () => expect(await stored()).not.toContain(DRIVER_PRICE));
});

test("signing out, even offline, leaves nothing of the user", async () => {
  const user = await browseAsDriver();
  fake.offline = true;
  await act(endSession);

  expect(currentRoute().name).toBe("Welcome");
  expect(await getItemAsync("session")).toBe(null);
  expect(inMemory()).not.toContain(user.id);
  await waitFor(async () => expect(await stored()).not.toContain(user.id));
});

test("a dead session closes its dialog, returns to Welcome and says why", async () => {
  await browseAsDriver();
  fake.refuseNext("saveVehicle", {
    status: 409,
    code: "too_many",
    message: "Dana saved too many.",
  });
  await press("Save 2024 Honda Fit");
  await screen.findByText("Dana saved too many.");
  fake.world.sessions.clear();
  await act(refreshMe);

  await screen.findByText(/Your session has ended/);
  expect(screen.queryByText("Dana saved too many.")).toBeNull();
  expect(await getItemAsync("session")).toBe(null);
});
