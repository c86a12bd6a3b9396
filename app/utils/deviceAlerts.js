import * as Notifications from "expo-notifications";

const CHANNEL = "updates";

// Without a handler, a phone shows nothing while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: "Your car and payments",
    importance: Notifications.AndroidImportance.HIGH,
  });

/** "granted", "ask" or "blocked". The website's twin also has "unsupported". */
export async function alertPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "ask" : "blocked";
}

export async function askForAlerts() {
  // Android 13 asks the user only once a channel exists.
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

export async function raiseAlert({ id, kind, title, body }) {
  await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { kind } },
    trigger: { channelId: CHANNEL },
  });
}

/** Calls `onOpen(kind)` for each alert tapped. Stopping it also clears the alerts still shown. */
export function watchAlerts(onOpen) {
  const listener = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
    onOpen(notification.request.content.data.kind),
  );
  return () => {
    listener.remove();
    Notifications.dismissAllNotificationsAsync();
  };
}
