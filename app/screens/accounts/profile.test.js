import * as Sentry from "@sentry/react-native";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { refreshQueries } from "../../stores/queryCache";
import { accountKey } from "../../stores/queryKeys";
import { reach } from "../../testing/reach";
import {
  currentRoute,
  expectText,
  fake,
  fillIn,
  press,
  renderApp,
  signInAs,
} from "../../testing/renderApp";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), setUser: jest.fn() }));

beforeEach(() => Notifications.scheduleNotificationAsync.mockClear());

async function tryDeleting() {
  await renderApp("/profile");
  await press("Delete account");
  await press("Delete for good");
}

test.each([
  ["active", /Return your car before deleting/, "Go to My Car", "MyCar"],
  ["returned", /Choose Pay now in Payments/, "Go to Payments", "Payments"],
])("deletion is refused when %s, with the way on", async (state, reason, label, name) => {
  await reach(state);
  await tryDeleting();
  await expectText(reason);
  await press(label);
  await waitFor(() => expect(currentRoute().name).toBe(name));
  expect(fake.world.users).toHaveLength(1);
});

test("deletion ends at Welcome", async () => {
  await signInAs();
  await tryDeleting();
  await expectText("Your account is deleted");
  expect([currentRoute().name, fake.world.users]).toEqual(["Welcome", []]);
});

test("details are saved, and unsaved ones are not dropped unasked", async () => {
  const user = await signInAs();
  await renderApp("/profile/details");
  await fillIn("Name", "Dana Cruz");
  await press("Back");
  await press("Stay");
  await press("Save");
  await expectText("Your details are saved.");
  expect(user.name).toBe("Dana Cruz");
});

describe("notifications", () => {
  async function arrive(user, title) {
    fake.world.notify(user, { kind: "payment_failed", title, body: "Change your card." });
    await act(() => refreshQueries(accountKey("notifications")));
  }
  const raised = () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);

  test("only a new one is raised, and tapping it opens its screen", async () => {
    const user = await signInAs();
    await arrive(user, "Old");
    await renderApp("/profile");
    await expectText("1 new");
    await arrive(user, "Fresh");
    await waitFor(() => expect(raised()).toEqual(["Fresh"]));
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await act(async () => onTap({ notification: { request } }));
    expect(currentRoute().name).toBe("Payments");
  });

  test("the call to choose a pickup time opens My Car", async () => {
    const user = await signInAs();
    fake.world.notify(user, { kind: "payment_succeeded", title: "It's yours", body: "Choose." });
    await renderApp("/notifications");
    await press(/It's yours/);
    expect(currentRoute().name).toBe("MyCar");
  });

  test("switched off, one is listed and read but not raised", async () => {
    const user = await signInAs();
    await renderApp("/notifications");
    await press("On my devices", "switch");
    await waitFor(() =>
      expect(screen.getByRole("switch", { name: "On my devices" })).not.toBeChecked(),
    );
    await arrive(user, "Quiet");
    await expectText("Quiet");
    await waitFor(() =>
      expect(fake.calls.map(({ name }) => name)).toContain("markNotificationsRead"),
    );
    expect([user.notifyOnDevice, raised()]).toEqual([false, []]);
  });

  test("a phone that blocks them leads to Settings", async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
    await signInAs();
    await renderApp("/notifications");
    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });
});

test("crash reports start only with a DSN, and follow the user's id", async () => {
  expect(Sentry.init).not.toHaveBeenCalled();
  process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@collector.test/1";
  const { id } = await signInAs();
  await renderApp("/profile");
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
  await waitFor(() => expect(Sentry.setUser).toHaveBeenCalledWith({ id }));
  expect(Sentry.init.mock.lastCall[0]).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
});

test("a paused driver link is called paused", async () => {
  await signInAs({ driverLinkStatus: "lapsed" });
  await renderApp("/profile");
  await screen.findByText("Paused");
});
