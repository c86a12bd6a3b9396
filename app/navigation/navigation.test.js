import { screen } from "@testing-library/react-native";
import { currentRoute, press, renderApp, signInAs } from "../testing/renderApp";

test("a fresh install opens Welcome", async () => {
  await renderApp();
  expect(currentRoute().name).toBe("Welcome");
});

test("a guest is asked to sign in where an account is needed", async () => {
  await renderApp("/payments");
  await press("Sign in or sign up");
  expect(currentRoute().name).toBe("SignIn");
});

test("Back from a linked car leads to the tabs", async () => {
  await signInAs();
  await renderApp("/cars/corolla");
  await screen.findByRole("button", { name: "Start" });
  await press("Back");
  expect(currentRoute().name).toBe("Browse");
});
