// Jest lays nothing out, so these play the layout and keyboard events that a phone would send.
import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
} from "react-native";
import { reach } from "../testing/reach";
import { fillIn, press, renderApp, signInAs } from "../testing/renderApp";

const WINDOW = 800;
const KEYBOARD = 300;

const layoutOf = (height) => ({ persist() {}, nativeEvent: { layout: { y: 0, height } } });
const ancestors = ({ parent }) => (parent ? [parent, ...ancestors(parent)] : []);
const nearest = (type, element) => ancestors(element).find((it) => it.type === type);
const hostOf = (element) => element.find(({ type }) => typeof type === "string");

async function moveKeyboard(change, height) {
  const event = { endCoordinates: { screenY: WINDOW - height, height } };
  for (const when of Platform.OS === "ios" ? ["Will", "Did"] : ["Did"]) {
    await act(async () => DeviceEventEmitter.emit(`keyboard${when}${change}`, event));
  }
}

/** Raises the keyboard for a field whose screen is this tall. Answers the view that makes way. */
async function typeIn(label, height = WINDOW) {
  const space = nearest(KeyboardAvoidingView, await screen.findByLabelText(label));
  await act(async () => hostOf(space).props.onLayout(layoutOf(height)));
  await moveKeyboard("Show", KEYBOARD);
  return space;
}

afterEach(() => moveKeyboard("Hide", 0));

test.each([
  { url: "/sign-in", label: "Password", name: "Sign in" },
  { url: "/reset-password", label: "Email", name: "Send code" },
  { url: "/profile/details", label: "Phone", name: "Save" },
  { url: "/chat", label: "Message", name: "Send" },
  { url: "/cars?market=chicago", opener: "Filters", label: "Maximum ($)", name: "Show cars" },
  { url: "/offers", opener: /^Link with email/, label: /account password/, name: "Link account" },
  { url: "/my-car", opener: /^Roadside/, label: /^What happened/, name: "Share my location" },
])("at $url, $name stays above the keyboard", async ({ url, opener, label, name }) => {
  await reach("active");
  await renderApp(url);
  if (opener) await press(opener);
  const space = await typeIn(label);

  expect(hostOf(space)).toHaveStyle({ paddingBottom: KEYBOARD });
  const around = ancestors(screen.getByRole("button", { name }));
  expect(around.find(({ type }) => type === ScrollView || type === KeyboardAvoidingView)).toBe(
    space,
  );
});

test("the tab bar gives way to the keyboard, and comes back", async () => {
  await signInAs();
  await renderApp("/chat");
  const space = await typeIn("Message");
  expect(screen.queryByRole("tab", { name: "Browse" })).toBeNull();

  await moveKeyboard("Hide", 0);
  expect(screen.getByRole("tab", { name: "Browse" })).toBeOnTheScreen();
  expect(hostOf(space)).toHaveStyle({ paddingBottom: 0 });
});

test("on a tablet, whose tabs are at the top, the composer still clears the keyboard", async () => {
  const window = Dimensions.get("window");
  Dimensions.set({ window: { ...window, width: 1100, height: WINDOW } });
  try {
    await signInAs();
    await renderApp("/chat");
    expect(hostOf(await typeIn("Message", WINDOW - 64))).toHaveStyle({ paddingBottom: KEYBOARD });
  } finally {
    await act(async () => Dimensions.set({ window }));
  }
});

test("a focused field is centred in the room that the keyboard leaves", async () => {
  await renderApp("/market");
  const scroller = nearest(ScrollView, await screen.findByLabelText("Your city"));
  const { scrollTo } = scroller.instance;
  const target = { measureLayout: (_, answer) => answer(0, 1000, 300, 50) };
  fireEvent(scroller, "layout", layoutOf(700));
  fireEvent(scroller, "focus", { target, stopPropagation() {} });
  fireEvent(scroller, "layout", layoutOf(450));
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 800, animated: false });

  scrollTo.mockClear();
  fireEvent(scroller, "blur", { target });
  fireEvent(scroller, "keyboardDidShow");
  expect(scrollTo).not.toHaveBeenCalled();
});

test("a dialog puts the keyboard away", async () => {
  await signInAs();
  await renderApp("/profile/details");
  await fillIn("Name", "Dana Cruz");
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await press("Back");
  await screen.findByText("Leave without saving?");
  expect(dismiss).toHaveBeenCalled();
});
