import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { goBack, navigationRef } from "../../routing/navigate";
import {
  draw,
  findPad,
  openCheckout,
  readAndAgree,
  scrollTerms,
  touchAt,
} from "../../testing/checkout";
import { callsTo, fake, press, setOffline } from "../../testing/renderApp";

const accept = () => screen.getByRole("button", { name: "Accept and sign" });

async function fillInAll(user) {
  const subscription = await openCheckout("draft", user);
  await readAndAgree();
  await draw(30);
  return subscription;
}

test("the summary has the amounts, the date, what is included and the locked driver price", async () => {
  await openCheckout("draft", { driverLinked: true });
  await screen.findByText(/driver price is locked and saves \$50 a month on the standard \$399/);
  for (const text of [
    "2024 Toyota Corolla",
    "$349",
    "Apr 1, 2027",
    "Limited warranty",
    "1,000 mi a month",
    "Return any time with 5 days' notice",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("Accept needs the terms read, consent, and 20 points in any number of strokes", async () => {
  const subscription = await openCheckout("draft");
  await scrollTerms(500);
  await draw(30);
  expect(await findPad()).toHaveAccessibleName("Signature pad, locked");
  await scrollTerms(1000);
  expect(await findPad()).toHaveAccessibleName("Signature pad, empty");

  await draw(30, 0);
  await draw(18);
  expect(screen.getByText("That mark is too short. Sign in full.")).toBeOnTheScreen();
  await draw(1);
  expect(screen.getByText("Tick the box above the pad to agree.")).toBeOnTheScreen();
  expect(accept()).toBeDisabled();
  await press(/^I agree/, "checkbox");
  await press("Accept and sign");
  await screen.findByText("Payment Setup");
  expect(subscription.state).toBe("signed");
  const [{ args }] = callsTo("signContract");
  expect(args[1].strokes.map((stroke) => stroke.length)).toEqual([1, 18, 1]);
  expect(args[1].strokes[1][2]).toMatchObject({ x: 6, y: 40 });
});

test("the page holds still under a finger, and cannot be swiped back", async () => {
  await fillInAll();
  const scrolls = () => screen.UNSAFE_getAllByType(ScrollView).map((v) => v.props.scrollEnabled);
  fireEvent(await findPad(), "responderGrant", touchAt(0));
  expect(scrolls()).toContain(false);
  fireEvent(await findPad(), "responderTerminate");
  expect(scrolls()).not.toContain(false);
  expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  await press("Clear");
  expect(accept()).toBeDisabled();
});

test("a second finger leaves no ink", async () => {
  await openCheckout("draft");
  await readAndAgree();
  const pad = await findPad();
  fireEvent(pad, "responderGrant", touchAt(0));
  for (let x = 1; x < 30; x += 1) fireEvent(pad, "responderMove", touchAt(x, 1));
  fireEvent(pad, "responderRelease");
  expect(screen.getByText("That mark is too short. Sign in full.")).toBeOnTheScreen();
});

test("the signature outlives being offline, a timeout, and going back", async () => {
  const subscription = await fillInAll();
  await setOffline(true);
  await press("Accept and sign");
  await screen.findByText(/Your signature stays on the pad/);
  await press("OK");
  await setOffline(false);

  fake.refuseNext("signContract", { code: "timeout", message: "The server is slow." });
  await press("Accept and sign");
  await screen.findByText("The server is slow.");
  await press("OK");

  await act(async () => goBack());
  await press(/is on hold/);
  expect(await findPad()).toHaveAccessibleName("Signature pad, signed");
  await press("Accept and sign");
  await waitFor(() => expect(subscription.state).toBe("signed"));
});

test("terms that change under the pen must be read and signed afresh", async () => {
  const subscription = await fillInAll();
  fake.world.publishTerms("Pets ride free.");
  await press("Accept and sign");
  await screen.findByText("Our terms have changed");
  expect(screen.getByText("Pets ride free.")).toBeOnTheScreen();
  expect(await findPad()).toHaveAccessibleName("Signature pad, locked");
  expect(screen.getByRole("checkbox")).not.toBeChecked();
  expect(subscription.state).toBe("draft");
});

test("a license that expired since Start leads to a new scan", async () => {
  await fillInAll();
  fake.refuseNext("signContract", { status: 409, code: "license_expired", message: "Expired." });
  await press("Accept and sign");
  await press("Scan a license");
  await screen.findByText("Get approved");
});

test("the countdown warns at five minutes, and an ended hold can be made again", async () => {
  await openCheckout("draft");
  await screen.findByText("Held for you");
  fake.world.passMinutes(26);
  await screen.findByText("Under 5 minutes left");
  fake.world.passMinutes(4);
  await screen.findByText("Your hold has ended");
  await press("Hold this car again");
  await screen.findByText("Held for you");
  expect(fake.world.subscriptions.map(({ state }) => state)).toEqual(["cancelled", "draft"]);
});
