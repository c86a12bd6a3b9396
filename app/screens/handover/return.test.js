import { screen, waitFor } from "@testing-library/react-native";
import { reach } from "../../testing/reach";
import { expectText, fake, press, renderApp, setOffline } from "../../testing/renderApp";

test("day 6 is the earliest, and the last bill shows before notice is given", async () => {
  const subscription = await reach("active");
  await renderApp("/return");
  expect(await screen.findByRole("radio", { name: "Mar 5, 2027" })).toBeDisabled();
  expect(screen.getByRole("radio", { name: "Mar 6, 2027" })).toBeChecked();
  await press("Next month");
  await press("Apr 11, 2027", "radio");
  await expectText("$133.00");
  await expectText("$532.00");
  await press("Give notice");
  expect(subscription.state).toBe("active");
  await press("Confirm return");
  await expectText("Notice given for Apr 11, 2027");

  await press("Cancel notice");
  await press("Keep the car");
  await waitFor(() => expect(subscription.state).toBe("active"));
});

test("offline, notice is refused and not sent later", async () => {
  const subscription = await reach("active");
  await renderApp("/return");
  await expectText("$64.35");
  await setOffline(true);
  await press("Give notice");
  await expectText(/Return notice needs a connection/);
  await press("OK");
  await setOffline(false);
  await expectText("Still to be billed");
  expect(subscription.state).toBe("active");
});

test("when the day turns before confirming, the earliest date moves on", async () => {
  await reach("active");
  await renderApp("/return");
  await expectText("$64.35");
  await press("Give notice");
  fake.world.passMinutes(24 * 60);
  await press("Confirm return");
  await expectText("We need 5 days' notice.");
  await press("OK");
  await expectText("Earliest return: Mar 7, 2027");
});

test.each([
  [4, "Notice given for Mar 6, 2027"],
  [7, "It was due back on Mar 6, 2027"],
])("%i days into the notice it can't be cancelled", async (days, title) => {
  await reach("returning");
  fake.world.passMinutes(days * 24 * 60);
  await renderApp("/return");
  await expectText(title);
  await expectText(/too late to cancel/);
  expect(screen.queryByRole("button", { name: "Cancel notice" })).toBeNull();
});
