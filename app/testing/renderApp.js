import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { api } from "../api";
import App from "../App";
import { navigationRef } from "../routing/navigate";
import { openSession } from "../stores/user";

/** The fake server's controls: see api/fake/index.js. It is reset before each test. */
export const { fake } = api;

export const callsTo = (name) => fake.calls.filter((call) => call.name === name);

export const APPROVED = { approvalStatus: "approved", approvedMonthlyLimitCents: 500_00 };

/** Makes a user with these fields and signs them in. Returns the fake's own, live record. */
export async function signInAs(fields) {
  const user = fake.world.addUser(fields);
  await openSession({ ...fake.world.openSession(user), user: { ...user } });
  return user;
}

/** Mounts the whole app at a URL such as "/cars/corolla". */
export async function renderApp(url = "/") {
  Linking.getInitialURL.mockResolvedValue(`carsubscription:/${url}`);
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export const currentRoute = () => navigationRef.getCurrentRoute();

export const expectText = async (text) =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export async function press(name, role = "button") {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function fillIn(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Cuts or restores the connection, and lets the app notice. */
export async function setOffline(offline) {
  fake.offline = offline;
  await act(() => api.checkHealth().catch(() => {}));
}
