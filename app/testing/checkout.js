import { act, fireEvent, screen } from "@testing-library/react-native";
import { reach } from "./reach";
import { fake, press, renderApp } from "./renderApp";

/** Opens Checkout for a new user's Corolla, "draft" or "signed". Answers the fake's live record. */
export async function openCheckout(state, user) {
  const subscription = await reach(state, user);
  fake.calls.length = 0;
  await renderApp(`/checkout/${subscription.id}`);
  return subscription;
}

export async function scrollTerms(y) {
  const sizes = { layoutMeasurement: { height: 300 }, contentSize: { height: 1300 } };
  fireEvent.scroll(await screen.findByLabelText("Contract terms"), {
    nativeEvent: { contentOffset: { y }, ...sizes },
  });
}

export async function readAndAgree() {
  await scrollTerms(1000);
  await press(/^I agree to sign/, "checkbox");
}

export const findPad = () => screen.findByLabelText(/^Signature pad/);

export const touchAt = (x, identifier = 0) => ({
  nativeEvent: { identifier, pageX: x + 16, pageY: 500, locationX: x, locationY: 40 },
});

/** Draws one stroke that reports this many points, `step` apart. */
export async function draw(points, step = 3) {
  const pad = await findPad();
  fireEvent(pad, "responderGrant", touchAt(0));
  for (let i = 1; i < points; i += 1) fireEvent(pad, "responderMove", touchAt(i * step));
  fireEvent(pad, "responderRelease");
}

/** Plays the provider's page telling the app that the user has confirmed. */
export async function confirmInSheet() {
  const page = await screen.findByTestId("provider-page");
  const data = JSON.stringify({ type: "payment-sheet", result: "submitted" });
  await act(async () => fireEvent(page, "message", { nativeEvent: { data } }));
}
