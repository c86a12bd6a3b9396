import { act, screen } from "@testing-library/react-native";
import { openAuthSessionAsync } from "expo-web-browser";
import { Linking, Platform } from "react-native";
import { DRIVER } from "../../api/fake/driverLink";
import {
  APPROVED,
  callsTo,
  currentRoute,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

async function linkByPassword({ email, password } = DRIVER) {
  await press("Link with email and password");
  await fillIn("Driver account email", email);
  await fillIn("Driver account password", password);
  await press("Link account");
}

/** Has the partner's page answer as each platform delivers it: on Android, also as a deep link. */
function answerConsent(answerTo) {
  openAuthSessionAsync.mockImplementationOnce(async (page, returnTo) => {
    const url = `${returnTo}?${answerTo(new URL(page).searchParams.get("state"))}`;
    const [, listener] = Linking.addEventListener.mock.calls.findLast(([type]) => type === "url");
    if (Platform.OS === "android") await act(async () => listener({ url }));
    return { type: "success", url };
  });
}

test("a password links, and the offers come best saving first", async () => {
  await signInAs(APPROVED);
  await renderApp("/offers");
  await linkByPassword();
  const savings = await screen.findAllByText(/^Saves/);
  expect(savings[0]).toHaveTextContent("Saves $60 a month");
  expect(savings[1]).toHaveTextContent("Saves $50 a month");
  expect(screen.getByText("Costs $80.54 a week")).toBeOnTheScreen();
  expect(screen.getByText("This offer brings it within your $500 limit")).toBeOnTheScreen();
  expect(await screen.findByText(/Jordan Sample\s+Last verified Mar/)).toBeOnTheScreen();
});

test("the consent page links, and its code is redeemed once", async () => {
  await signInAs();
  await renderApp("/offers");
  answerConsent((state) => `code=abc&state=${state}`);
  await press("Link with RidePartner");
  await screen.findByText("Linked");
  expect(openAuthSessionAsync.mock.lastCall[1]).toBe("carsubscription://driver-link/return");
  expect(callsTo("linkDriver")).toHaveLength(1);
  expect(currentRoute().name).toBe("Offers");
});

test("closing the consent page changes nothing, and a denial can be tried again", async () => {
  await signInAs();
  await renderApp("/offers");
  await press("Link with RidePartner");
  expect(currentRoute().name).toBe("Offers");

  answerConsent(() => "error=access_denied");
  await press("Link with RidePartner");
  await screen.findByText("You didn't give access");
  expect(callsTo("linkDriver")).toHaveLength(0);

  answerConsent((state) => `code=abc&state=${state}`);
  await press("Try again");
  await screen.findByText("Linked");
});

test.each([
  ["code=abc&state=stale", "That sign-in has expired"],
  ["", "That sign-in has expired"],
  ["error=partner_set_up", "We can't link accounts just now"],
  ["error=Call+this+number", "RidePartner isn't answering"],
])("coming back with ?%s says: %s", async (query, title) => {
  await signInAs();
  await renderApp(`/driver-link/return?${query}`);
  await screen.findByText(title);
  expect(screen.queryByText(/Call.this/)).toBeNull();
  await press("Back to Offers");
  expect(currentRoute().name).toBe("Offers");
});

test.each([
  [422, "partner_rejected", /reset it with RidePartner/],
  [422, "driver_ineligible", /Ask RidePartner to activate it/],
  [409, "partner_account_in_use", /our team can free it/],
  [503, "partner_unavailable", /Try again in a few minutes/],
  [429, "too_many_requests", /The server's words/],
])("%d %s has its own next step, and the form can be sent again", async (status, code, step) => {
  await signInAs();
  await renderApp("/offers");
  fake.refuseNext("linkDriver", { status, code, message: "The server's words" });
  await linkByPassword();
  await screen.findByText(step);
  await press("Link account");
  await screen.findByText("Linked");
});

test("offline, linking is refused with a message and nothing is queued", async () => {
  await signInAs();
  await renderApp("/offers");
  await screen.findByText("What we read from RidePartner");
  await setOffline(true);
  await linkByPassword();
  await screen.findByText(/Linking needs a connection/);
  await setOffline(false);
  expect(callsTo("linkDriver")).toHaveLength(0);
});

test.each([
  ["consent", "Link with RidePartner", "Link with email and password"],
  ["password", "Link with email and password", "Link with RidePartner"],
])("an operator can offer only %s", async (method, offered, withheld) => {
  fake.world.settings.linkMethods = [method];
  await renderApp("/offers");
  await screen.findByRole("button", { name: offered });
  expect(screen.queryByRole("button", { name: withheld })).toBeNull();
});
