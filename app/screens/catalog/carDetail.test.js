import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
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
    /no charge for extra miles/,
    /doesn't come back when you return the car/,
    "Insurance",
    "Fuel, tolls and parking",
    "No credit check",
    /The usual limit is \$500 a month/,
    "West Loop, Chicago",
    "Earliest pickup Tue, Mar 2, 9:00 AM",
    "Return with 5 days' notice",
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(
    screen.getByLabelText("6 months cost $2,693, which is $448.83 a month or $103.58 a week"),
  ).toBeOnTheScreen();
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

test.each([
  ["before approval", {}, "$100 a month over the usual limit"],
  ["once approved", APPROVED, "This car is $100 a month over your $500 limit."],
])("%s, a dear car offers to ask for more, named in the chat", async (_, user, warning) => {
  await signInAs(user);
  await renderApp("/cars/ranger");
  await screen.findByText(warning);
  await press("Ask for a higher limit");
  await screen.findByDisplayValue(/raise my limit.*2024 Ford Ranger at \$600 a month/);
});

test("Share hands the car's address to the phone's sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  await renderApp("/cars/corolla");
  await press("Share");
  expect(JSON.stringify(share.mock.calls)).toMatch(/2024 Toyota Corolla.*\/cars\/corolla/);
});

test("a guest reads the terms and the privacy page", async () => {
  await renderApp("/cars/corolla");
  await press("Terms", "link");
  await screen.findByText("You may drive for ride-hailing apps.");
  await press("Privacy", "link");
  await screen.findByRole("heading", { name: "What is erased" });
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
