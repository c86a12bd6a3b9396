import { render, screen, waitFor, within } from "@testing-library/react-native";
import { Modal, Platform, Text } from "react-native";
import { reach } from "../testing/reach";
import { expectText, fillIn, press, renderApp } from "../testing/renderApp";
import Overlay from "./Overlay";

const nativeModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
const STACKED = Platform.select({ ios: 1, android: 2 });

test("a dialog over a sheet needs no second native modal on iOS, so both can close at once", async () => {
  await reach("active");
  await renderApp("/my-car");
  await press(/^Roadside Help/);
  await fillIn(/^What happened/, "Flat tire");
  await press("Close");
  await expectText("Close without sending?");
  expect(nativeModals()).toHaveLength(STACKED);
  if (Platform.OS === "ios") expect(screen.queryByLabelText(/^What happened/)).toBeNull();

  await press("Stay");
  expect(await screen.findByLabelText(/^What happened/)).toHaveDisplayValue("Flat tire");
  await press("Close");
  await press("Close it");
  await waitFor(() => expect(nativeModals()).toEqual([]));
  await press(/^Roadside Help/);
  await screen.findByLabelText(/^What happened/);
});

if (Platform.OS === "ios") {
  test("a picker in a sheet is drawn in that sheet's modal", async () => {
    await reach("active");
    await renderApp("/my-car");
    await press(/^Book Maintenance/);
    await press("Time");
    await screen.findByRole("button", { name: "Done" });
    expect(nativeModals()).toHaveLength(1);
    await press("Done");
    await screen.findByRole("button", { name: "Book service" });
  });

  test("an overlay that opens as another closes waits until that one has gone", async () => {
    const showing = (open) =>
      ["First", "Second"].map((name) => (
        <Overlay key={name} visible={name === open}>
          <Text>{name}</Text>
        </Overlay>
      ));
    render(<>{showing("First")}</>);
    await screen.findByText("First");
    screen.rerender(<>{showing("Second")}</>);
    expect(screen.queryByText("Second")).toBeNull();
    await screen.findByText("Second");
    await waitFor(() => expect(nativeModals()).toHaveLength(1));
    expect(within(nativeModals()[0]).getByText("Second")).toBeOnTheScreen();
  });
}
