import { screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { RESET_CODE } from "../../api/fake/accounts";
import {
  callsTo,
  currentRoute,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
} from "../../testing/renderApp";

async function fillInSignUp(email) {
  await fillIn("Name", "Nguyễn Łukasz");
  await fillIn("Email", email);
  await fillIn("Password", "long enough");
}

test("signing up keeps the token in the secure store and goes on to choose a city", async () => {
  await renderApp();
  await press("Sign up");
  await fillInSignUp("new@example.com ");
  await press("Create account");

  await waitFor(() => expect(currentRoute().name).toBe("Market"));
  const { token } = JSON.parse(await getItemAsync("session"));
  expect(fake.world.sessions.get(token)).toMatchObject({ name: "Nguyễn Łukasz" });
});

test("bad input is named beside its field, and nothing is sent", async () => {
  await renderApp("/sign-in?mode=sign-up");
  await fillInSignUp("no at sign");
  await fillIn("Password", "short");
  await press("Create account");

  await screen.findByText(/Enter an email address/);
  expect(screen.getByText(/Use a password of at least 8/)).toBeOnTheScreen();
  expect(callsTo("signUp")).toEqual([]);
});

test("a taken email keeps what was typed, also on switching to sign in", async () => {
  fake.world.addUser({ password: "long enough" });
  await renderApp("/sign-in?mode=sign-up");
  await fillInSignUp("DANA@example.com");
  await press("Create account");
  await screen.findByText("That email already has an account.");

  await fillIn("Name", "");
  await press("Sign in", "tab");
  await press("Sign in");
  await waitFor(() => expect(currentRoute().name).toBe("Browse"));
});

test("a wrong password and a lost connection each say so", async () => {
  await renderApp("/sign-in");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "wrong");
  await press("Sign in");
  await screen.findByText("That email and password don't match.");

  await setOffline(true);
  await press("Sign in");
  await screen.findByText("You're offline. Signing in needs a connection.");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("dana@example.com");
});

test("a reset code sets a new password and signs in", async () => {
  fake.world.addUser();
  await renderApp("/sign-in");
  await press("Forgot your password?");
  await fillIn("Email", "dana@example.com");
  await press("Send code");
  await fillIn("Code", "00000000");
  await fillIn("New password", "a new password");
  await press("Set password and sign in");
  await screen.findByText("That code is wrong or has expired.");

  await fillIn("Code", RESET_CODE);
  await press("Set password and sign in");
  await waitFor(() => expect(currentRoute().name).toBe("Browse"));
  expect(fake.world.sessions.size).toBe(1);
});
