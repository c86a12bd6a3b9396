import useAnnouncement from "../hooks/device/useAnnouncement";
import EmptyState from "./EmptyState";

export default function ErrorState({ error, onRetry }) {
  const offline = error.code === "offline";
  useAnnouncement(error.message);
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "You're offline" : "This didn't load"}
      message={error.message}
      action={{ label: "Try again", icon: "refresh", variant: "dark", onPress: onRetry }}
    />
  );
}
