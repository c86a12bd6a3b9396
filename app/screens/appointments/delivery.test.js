import { screen } from "@testing-library/react-native";
import { reach } from "../../testing/reach";
import { expectText, fake, fillIn, press, renderApp } from "../../testing/renderApp";

test("a delivery needs an address, and then starts the timeline", async () => {
  const subscription = await reach("paid");
  await renderApp(`/delivery/${subscription.id}`);
  await press("Delivery", "tab");
  await expectText("9:00 AM");
  await press("Book delivery");
  await expectText("Enter the number and street.");
  await fillIn("Street address", "1 Main St");
  await fillIn("City", "Chicago");
  await fillIn("ZIP code", "60606");
  await press("Book delivery");
  await screen.findByLabelText("Scheduled: current");
  expect(subscription.appointments).toMatchObject([
    { kind: "delivery", address: "1 Main St, Chicago 60606" },
  ]);
  await press("Change delivery");
  expect(await screen.findByLabelText("ZIP code")).toHaveDisplayValue("60606");
});

test("a slot that was just taken is refused, and the next one offered", async () => {
  const subscription = await reach("paid");
  await renderApp(`/delivery/${subscription.id}`);
  await expectText("9:00 AM");
  fake.world.fullSlots.add("2027-03-02T15:00:00.000Z");
  await press("Book pickup");
  await expectText(/Someone has just booked that time/);
  await expectText("11:00 AM");
  expect(subscription.state).toBe("paid");
  await press("Book pickup");
  await expectText(/Tue, Mar 2.*11:00.AM CST/);
});

test("an agent's mark moves the timeline to ready", async () => {
  const subscription = await reach("scheduled");
  subscription.readyAt = fake.world.now;
  await renderApp(`/delivery/${subscription.id}`);
  expect(await screen.findByLabelText("Ready: current")).toBeOnTheScreen();
});

test("Back from changing a booking asks before it drops a typed address", async () => {
  const { id } = await reach("scheduled");
  await renderApp(`/delivery/${id}`);
  await press("Change pickup");
  await press("Delivery", "tab");
  await fillIn("Street address", "1 Main St");
  await press("Back");
  await press("Stay");
  expect(screen.getByLabelText("Street address")).toHaveDisplayValue("1 Main St");

  await press("Back");
  await press("Leave");
  await screen.findByLabelText("Scheduled: current");
});

test("an unpaid car has nothing to arrange", async () => {
  const { id } = await reach("draft");
  await renderApp(`/delivery/${id}`);
  await expectText("Nothing to arrange");
});

test("a missed appointment asks for another time", async () => {
  const subscription = await reach("scheduled");
  subscription.appointments[0].missed = true;
  await renderApp("/my-car");
  await expectText("This time has passed");
  await press("Rebook pickup");
  await screen.findByRole("button", { name: "Book pickup" });
});

test("a car whose lot has been retired is booked at another", async () => {
  const subscription = await reach("paid");
  subscription.vehicle = { ...subscription.vehicle, lotId: "retired" };
  await renderApp(`/delivery/${subscription.id}`);
  await expectText("9:00 AM");
  await press("Book pickup");
  await screen.findByLabelText("Scheduled: current");
  expect(fake.world.lots.map(({ id }) => id)).toContain(subscription.appointments[0].lotId);
});
