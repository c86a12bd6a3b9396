const PERMISSIONS = { granted: "granted", default: "ask", denied: "blocked" };

let watcher = null;

export const alertPermission = async () =>
  PERMISSIONS[window.Notification?.permission] ?? "unsupported";

export const askForAlerts = () => Notification.requestPermission();

export async function raiseAlert({ id, kind, title, body }) {
  if (!watcher) return;
  const { shown, onOpen } = watcher;
  // With a tag, several open tabs raise it once.
  const alert = new Notification(title, { body, tag: id });
  alert.onclick = () => {
    window.focus();
    onOpen(kind);
  };
  shown.push(alert);
}

export function watchAlerts(onOpen) {
  const shown = [];
  watcher = { shown, onOpen };
  return () => {
    watcher = null;
    shown.forEach((alert) => alert.close());
  };
}
