import { screen, waitFor } from "@testing-library/react-native";
import {
  APPROVED,
  currentRoute,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

const CHICAGO = "/cars?market=chicago";

async function expectCars(...models) {
  const shown = () =>
    screen.queryAllByText(/^2024 /).map(({ props }) => props.children.split(" ").at(-1));
  await waitFor(() => expect(shown()).toEqual(models));
}

test("a guest sees standard prices, cheapest first", async () => {
  await renderApp(CHICAGO);
  await expectCars("Fit", "Corolla", "Forester", "Sienna", "Ranger");
  expect(screen.getByText("5 cars")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: /Corolla/ })).toHaveTextContent(
    /\$399\/mo.*\$299 upfront.*18,400 mi · Gasoline/,
  );
  expect(screen.queryByText("Driver offer")).toBeNull();
});

test("filters narrow the list, are kept in the route, and can be cleared", async () => {
  await renderApp(`${CHICAGO}&sort=price_desc`);
  await press("Filters");
  await fillIn("Minimum ($)", "399");
  await fillIn("Maximum ($)", "300");
  await press("Show cars");
  await screen.findByText("Must not be below the minimum.");
  await fillIn("Maximum ($)", "$479");
  await press("Show cars");
  await expectCars("Forester", "Corolla");

  await press("Truck", "radio");
  await screen.findByText("No cars match");
  expect(currentRoute().params).toMatchObject({ body: "truck", min: "399", max: "479" });

  await press("Clear filters");
  await expectCars("Ranger", "Sienna", "Forester", "Corolla", "Fit");
});

test("search, fuel and seats narrow the list, and each can be removed", async () => {
  await renderApp(CHICAGO);
  await fillIn("Search by make or model", "toy ");
  await expectCars("Corolla", "Sienna");
  await press("Filters");
  await press("Hybrid", "radio");
  await press("7+ seats", "radio");
  await press("Show cars");
  await expectCars("Sienna");
  expect(currentRoute().params).toMatchObject({ q: "toy", fuel: "hybrid", seats: "7" });

  await press("Remove the filter Hybrid");
  await press("Remove the filter 7+ seats");
  await expectCars("Corolla", "Sienna");
  await press("Clear filters");
  await screen.findByText("5 cars");
  expect(screen.getByLabelText("Search by make or model")).toHaveDisplayValue("");
});

test("after signing up with a filter on, all the cars can be read offline", async () => {
  await renderApp(`${CHICAGO}&body=suv`);
  await press("Save 2024 Subaru Forester");
  await press("Sign up", "tab");
  await fillIn("Name", "Dana");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "correct horse");
  await press("Create account");
  await screen.findByRole("button", { name: "Remove 2024 Subaru Forester from saved" });
  await setOffline(true);
  await press("Clear filters");
  await expectCars("Fit", "Corolla", "Forester", "Sienna", "Ranger");
});

test("the limit and offer filters follow the driver price", async () => {
  await signInAs({ ...APPROVED, driverLinked: true });
  await renderApp(CHICAGO);
  await press("Filters");
  await press(/Within my limit/, "switch");
  await press("Show cars");
  await expectCars("Fit", "Corolla", "Forester", "Sienna");
  await press("Driver offers", "checkbox");
  await expectCars("Corolla", "Sienna");
  expect(screen.getByLabelText("driver price $489 a month, down from $549")).toBeOnTheScreen();
});

test("to someone unlinked the offer filter is a prompt to link", async () => {
  await renderApp(CHICAGO);
  await press("Driver offers", "checkbox");
  await press("Link my account");
  await waitFor(() => expect(currentRoute().name).toBe("Offers"));
});

test("choosing a lot lists its cars", async () => {
  await renderApp(CHICAGO);
  await press("Map", "checkbox");
  await press(/Midway/, "radio");
  await expectCars("Fit", "Sienna");
});

test("loading, failure, an empty market and stale cars look different", async () => {
  fake.delayMs = 300;
  fake.refuseNext("listVehicles", { status: 429, code: "too_often", message: "Slow down." });
  fake.world.vehicles = [];
  await renderApp(CHICAGO);
  await screen.findByLabelText("Loading cars");
  await screen.findByText("Slow down.");

  await press("Try again");
  await screen.findByText("No cars in your area yet");

  await setOffline(true);
  await screen.findByText(/You're offline. Last updated/);
});

test("a guest's Save goes through sign-in, and a taken car stays in Saved", async () => {
  fake.world.addUser();
  await renderApp(CHICAGO);
  await press("Save 2024 Honda Fit");
  await fillIn("Email", "dana@example.com");
  await fillIn("Password", "correct horse");
  await press("Sign in");
  await screen.findByRole("button", { name: "Remove 2024 Honda Fit from saved" });

  fake.world.vehicles[0].status = "subscribed";
  await press("Saved cars");
  await screen.findByText("Unavailable");
  await press("Remove 2024 Honda Fit from saved");
  await screen.findByText("No saved cars yet");
});

test("a save that fails is undone and explained", async () => {
  await signInAs();
  await renderApp(CHICAGO);
  fake.refuseNext("saveVehicle", { status: 409, code: "too_many", message: "That's 100 already." });
  await press("Save 2024 Honda Fit");
  await screen.findByText("That's 100 already.");
  await press("OK");
  expect(await screen.findByRole("button", { name: "Save 2024 Honda Fit" })).toBeOnTheScreen();
});
