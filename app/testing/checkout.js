import { act, fireEvent, screen } from "@testing-library/react-native";
import { api } from "../api";
import { APPROVED, fake, press, renderApp, signInAs } from "./renderApp";

export const callsTo = (name) => fake.calls.filter((call) => call.name === name);

/** Opens Checkout for a new user's Corolla, "draft" or "signed". Answers the fake's live record. */
export async function openCheckout(state, user) {
  await signInAs({ ...APPROVED, ...user });
  const { id } = await api.startSubscription({ vehicleId: "corolla" });
  if (state === "signed") {
    const strokes = [Array(20).fill({ x: 0, y: 0, t: 0 })];
    await api.signContract(id, { strokes, termsVersion: "1", consent: true });
  }
  fake.calls.length = 0;
  await renderApp(`/checkout/${id}`);
  return fake.world.subscriptions.at(-1);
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
