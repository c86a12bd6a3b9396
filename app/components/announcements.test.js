import { NavigationContext } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { expectText, fillIn, press, renderApp } from "../testing/renderApp";
import AppText from "./AppText";
import Notice from "./Notice";
import Spinner from "./Spinner";

const { announceForAccessibilityWithOptions: announce } = AccessibilityInfo;
const said = () => announce.mock.calls.map(([text]) => text);
const onIos = (sentences) => (Platform.OS === "ios" ? sentences : []);

beforeEach(() => announce.mockClear());

test("a field's error and a refusal are heard", async () => {
  await renderApp("/sign-in");
  await fillIn("Password", "not the password");
  await press("Sign in");
  const error = await screen.findByRole("alert");
  expect(error).toHaveProp("accessibilityLiveRegion", "assertive");
  expect(said()).toEqual(onIos([error.props.children]));

  await fillIn("Email", "nobody@example.com");
  await press("Sign in");
  await expectText(/email and password don't match/);
  expect(said().slice(1)).toEqual(onIos([expect.stringMatching(/email and password don't match/)]));
});

test("a hint is heard each time that it changes, and only then", () => {
  const hint = (words) => <AppText aria-live="polite">{words}</AppText>;
  render(hint("Move closer"));
  screen.rerender(hint("Move closer"));
  screen.rerender(hint("Hold still"));
  expect(said()).toEqual(onIos(["Move closer", "Hold still"]));
  expect(screen.getByText("Hold still")).toHaveProp("accessibilityLiveRegion", "polite");
});

test("a screen that is covered says nothing", () => {
  render(
    <NavigationContext value={{ isFocused: () => false }}>
      <Notice tone="failed" message="Not sent" />
    </NavigationContext>,
  );
  expect(said()).toEqual([]);
});

test("a spinner's label is on a view that takes one", () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  render(<Spinner label="Starting the camera" />);
  expect(screen.getByRole("progressbar", { name: "Starting the camera" }).type).toBe("View");
});
