import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { launchCameraAsync } from "expo-image-picker";
import { api } from "../../api";
import { useOutbox } from "../../stores/outbox";
import { expireSession, useSession } from "../../stores/session";
import { openSession } from "../../stores/user";
import {
  expectText,
  fake,
  fillIn,
  press,
  renderApp,
  setOffline,
  signInAs,
} from "../../testing/renderApp";

const bodies = () => fake.world.messages.map(({ body }) => body);
const queuedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => /^outbox/.test(key));

async function openChat() {
  const user = await signInAs();
  await renderApp("/chat");
  await expectText("How can we help?");
  return user;
}

async function say(text) {
  await fillIn("Message", text);
  await press("Send");
  await screen.findByText(text);
}

async function attach() {
  launchCameraAsync.mockResolvedValueOnce({ assets: [{ uri: "cache/dent.jpg" }] });
  await press("Take a photo");
}

test("the queue outlives a restart, sends its own copy of a photo, and then erases it", async () => {
  await openChat();
  await setOffline(true);
  await attach();
  await say("one");
  await say("two");
  screen.unmount();
  useOutbox.setState({ messages: [] });
  await renderApp("/chat");
  await waitFor(() => expect(screen.getAllByText("Queued")).toHaveLength(2));

  await setOffline(false);
  await waitFor(() => expect(screen.getAllByText("Sent")).toHaveLength(2));
  expect(bodies()).toEqual(["one", "two"]);
  const [{ uri, ref }] = fake.world.uploads;
  expect([uri, fake.world.messages[0].attachmentRef]).toEqual([
    expect.stringMatching(/^documents\//),
    ref,
  ]);
  await waitFor(async () => expect(await queuedKeys()).toEqual([]));
  expect(new File(uri).exists).toBe(false);
});

test("a busy server holds the whole queue back, in order", async () => {
  await openChat();
  await setOffline(true);
  await say("one");
  await say("two");
  fake.refuseNext("sendChat", { status: 429, message: "Too many requests." });
  await setOffline(false);
  await waitFor(() => expect(bodies()).toEqual(["one", "two"]));
});

test("a refused message is passed by, and stays until it is deleted", async () => {
  await openChat();
  fake.refuseNext("sendChat", { status: 400, message: "We can't take that." });
  await say("one");
  await say("two");
  await expectText("Sent");
  await expectText("We can't take that.");
  expect(bodies()).toEqual(["two"]);
  await press("Delete");
  await waitFor(() => expect(screen.queryByText("one")).toBeNull());
});

test("a message that is too long, or that can't be stored, stays in the field", async () => {
  await openChat();
  await fillIn("Message", "x".repeat(4001));
  await expectText("Use at most 4,000 characters.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();

  const store = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (key.startsWith("outbox")) throw new Error("Full");
    return store(key, value);
  });
  await fillIn("Message", "Hello");
  await press("Send");
  await expectText(/no room to keep the message/);
  AsyncStorage.setItem.mockImplementation(store);
  expect(screen.getByDisplayValue("Hello")).toBeOnTheScreen();
});

test("a reply arrives unasked, and both sides read each other", async () => {
  const user = await openChat();
  await say("Hello");
  await expectText("Sent");
  fake.world.reply(user, "Hi Dana");
  await expectText("Hi Dana");
  await expectText("Read");
  await waitFor(() => expect(fake.world.messages[1].status).toBe("read"));
});

describe("when the session ends with a message queued", () => {
  async function expireWithQueue() {
    const user = await openChat();
    await setOffline(true);
    await say("Private");
    await act(async () => expireSession(useSession.getState().token));
    await setOffline(false);
    return user;
  }

  test("it is sent once the same user is back", async () => {
    const user = await expireWithQueue();
    await act(() => openSession(fake.world.openSession(user)));
    await waitFor(() => expect(bodies()).toEqual(["Private"]));
  });

  test("it is erased when someone else signs in", async () => {
    await expireWithQueue();
    await act(() => signInAs({ email: "sam@example.com" }));
    await waitFor(async () => expect(await queuedKeys()).toEqual([]));
    expect(bodies()).toEqual([]);
  });
});

test("a change of user during an upload sends nothing as the new one", async () => {
  await openChat();
  let finishUpload;
  const upload = jest
    .spyOn(api, "uploadImage")
    .mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await attach();
  await say("Private");
  await waitFor(() => expect(upload).toHaveBeenCalled());
  await act(() => signInAs({ email: "sam@example.com" }));
  await act(async () => finishUpload({ ref: null }));
  await waitFor(() => expect(useOutbox.getState().sendingId).toBeNull());
  expect(bodies()).toEqual([]);
});

test("a reply marks the Chat tab until it is read", async () => {
  fake.world.reply(await signInAs(), "Hello");
  await renderApp("/profile");
  await press("Chat, new reply", "tab");
  await screen.findByText("Hello");
  await press("Profile", "tab");
  await screen.findByRole("tab", { name: "Chat" });
});
