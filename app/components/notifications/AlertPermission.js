import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import Button from "../Button";
import Notice from "../Notice";

const MESSAGES = {
  ask: "Allow notifications on this device to hear when your car is ready or a payment fails.",
  blocked: Platform.select({
    web: "This browser blocks our notifications. Allow them in its site settings.",
    default: "Notifications are off for this app in Settings.",
  }),
  unsupported: "This browser can't show notifications. You'll find them all on this page.",
};

/** What stands between the user and alerts on this device, if anything does. */
export default function AlertPermission({ permission: { status, ask } }) {
  if (!MESSAGES[status]) return null;
  return (
    <Notice icon="notifications-outline" message={MESSAGES[status]}>
      {status === "ask" && (
        <Button small variant="dark" label="Allow notifications" onPress={ask} />
      )}
      {status === "blocked" && Platform.OS !== "web" && (
        <Button small variant="dark" label="Open Settings" onPress={openSettings} />
      )}
    </Notice>
  );
}
