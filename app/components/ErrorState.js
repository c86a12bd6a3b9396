import EmptyState from "./EmptyState";

export default function ErrorState({ error, onRetry, busy, level }) {
  const offline = error.code === "offline";
  return (
    <EmptyState
      icon={offline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={offline ? "You're offline" : "This didn't load"}
      message={error.message}
      level={level}
      action={{ label: "Try again", icon: "refresh", variant: "dark", busy, onPress: onRetry }}
    />
  );
}
