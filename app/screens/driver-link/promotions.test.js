import { screen } from "@testing-library/react-native";
import { api } from "../../api";
import { expectText, fake, fillIn, press, renderApp, signInAs } from "../../testing/renderApp";
import { returnToForeground, signInLinked } from "../../testing/driver";

const SPRING = { id: "spring", name: "Spring sale", amountOffCents: 100_00, endsOn: "2027-03-31" };
const corolla = () => fake.world.vehicles.find(({ id }) => id === "corolla");
const STAYS = /The price you sign stays after an offer ends/;

test.each(["/cars?market=chicago", "/offers"])(
  "before linking, %s has one true figure",
  async (url) => {
    await signInAs({ marketId: "chicago" });
    fake.world.promote(corolla(), SPRING);
    await renderApp(url);
    await expectText("Drivers save up to $100 a month in Chicago");
    expect(screen.queryByText(/Spring sale|\$299\/mo/)).toBeNull();
  },
);

test("Offers, the car's page and Review name the promotion, and give the week's price", async () => {
  await signInLinked();
  fake.world.promote(corolla(), SPRING);
  await renderApp("/offers");
  await expectText("Start by Mar 31 to keep this price");
  await expectText(STAYS);

  await press(/Spring sale/, "link");
  await expectText(/^Its last day is Mar 31, 2027\. The price you sign stays/);
  await expectText("$69");
  await press("Start");
  await expectText(/even if the promotion or your driver link ends/);
  await expectText("Spring sale");
  await expectText("$69");
});

test("an open screen follows a promotion's end", async () => {
  await signInLinked();
  fake.world.promote(corolla(), SPRING);
  await renderApp("/cars/corolla");
  await screen.findAllByLabelText("driver price $299 a month, down from $399");
  fake.world.promote(corolla());
  await returnToForeground();
  await screen.findAllByLabelText("driver price $349 a month, down from $399");
  expect(screen.queryByText("Spring sale")).toBeNull();
});

test("Offers follows the city being browsed", async () => {
  await signInLinked({ marketId: "austin" });
  await renderApp("/cars?market=chicago");
  await press("Offers", "tab");
  await expectText("Driver prices in Chicago");
});

test("a restart whose offer has gone keeps the hold, and says why", async () => {
  const user = await signInLinked();
  const { id } = await api.startSubscription({ vehicleId: "corolla" });
  fake.world.promote(corolla(), SPRING);
  await renderApp(`/checkout/${id}`);
  await screen.findByRole("button", { name: "Restart at $299/mo" });
  // The partner tells nobody, so it is Start's own check that finds the revocation.
  const { startSubscription } = api;
  jest.spyOn(api, "startSubscription").mockImplementationOnce((choice) => {
    fake.world.changeLink(user, "revoked", "partner_revoked");
    return startSubscription(choice);
  });
  await press("Restart at $299/mo");
  await expectText(/^Your driver link has ended, so \$299 .* stays as it was, at \$349 a month\.$/);
  expect(fake.world.subscriptions.map(({ state }) => state)).toEqual(["draft"]);
});

test("closing the sheet forgets the partner password", async () => {
  await signInAs();
  await renderApp("/offers");
  await press("Link with email and password");
  await fillIn("Driver account password", "drive-safe");
  await press("Close");
  await press("Link with email and password");
  expect(await screen.findByLabelText("Driver account password")).toHaveDisplayValue("");
});

test("with no partner, nothing promises an offer", async () => {
  fake.world.settings.linkMethods = [];
  await signInAs({ marketId: "chicago" });
  await renderApp("/offers");
  await expectText("We have no driver offers");
  await press("Browse cars");
  await expectText("2024 Toyota Corolla");
  expect(screen.queryByText(/drive(r| for)|offers/i)).toBeNull();
  await press("Profile", "tab");
  await expectText("Personal details");
  expect(screen.queryByText("Driver account")).toBeNull();
});
