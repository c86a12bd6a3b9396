import { screen, waitFor } from "@testing-library/react-native";
import {
  APPROVED,
  currentRoute,
  fake,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

test("it says what is due when, what is included, and the rules", async () => {
  await renderApp("/cars/corolla");
  await screen.findByText(/First charged one month after you get the car, around Apr 1, 2027/);
  for (const text of [
    "$299 today, then",
    "Limited warranty",
    "Routine maintenance",
    "24/7 roadside assistance",
    "1,000 miles a month",
    "Return with 5 days' notice",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  await press("Next photo");
  expect(screen.getByLabelText("Photo 2 of 3")).toBeOnTheScreen();
});

test("Start takes an unapproved user to Approval", async () => {
  await signInAs();
  await renderApp("/cars/corolla");
  await press("Start");
  await waitFor(() =>
    expect(currentRoute()).toMatchObject({ name: "Approval", params: { vehicleId: "corolla" } }),
  );
});

test("over the limit, Start is disabled with the reason and cars that fit", async () => {
  await signInAs(APPROVED);
  await renderApp("/cars/ranger");
  await screen.findByText("This car is $100 a month over your $500 limit.");
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  expect(await screen.findByRole("link", { name: /Forester/ })).toBeOnTheScreen();
});

test("the limit is held against the driver price", async () => {
  await signInAs({ ...APPROVED, driverLinked: true });
  await renderApp("/cars/sienna");
  await screen.findByText("You save $60 a month");
  expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
});

test("a car that someone else holds cannot be started", async () => {
  fake.world.vehicles[1].status = "held";
  await renderApp("/cars/corolla");
  await screen.findByText(/Someone else is signing for this car/);
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});

test("a car seen only in the list opens offline", async () => {
  await renderApp("/cars?market=chicago");
  await screen.findByText("5 cars");
  await setOffline(true);
  await press(/Corolla/, "link");
  await screen.findByRole("heading", { name: "2024 Toyota Corolla" });
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test("an unknown car leads back to Browse", async () => {
  await renderApp("/cars/nothing");
  await press("Browse cars");
  expect(currentRoute().name).toBe("Browse");
});
