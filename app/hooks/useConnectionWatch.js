import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { api } from "../api";
import { noteContact, useOnline } from "../stores/connection";
import { watchNetwork } from "../utils/watchNetwork";

const PROBE_MS = 3000;

// The client notes whether any call got through, so the probe has nothing to do with its answer.
const probe = () => api.checkHealth().catch(() => {});

/** Tracks whether the server can be reached, and refetches on reconnect and on foreground. */
export default function useConnectionWatch() {
  const online = useOnline();

  useEffect(
    () => watchNetwork((connected) => (connected ? probe() : noteContact({ reached: false }))),
    [],
  );

  useEffect(() => {
    onlineManager.setOnline(online);
    if (online) return undefined;
    const timer = setInterval(probe, PROBE_MS);
    return () => clearInterval(timer);
  }, [online]);

  useEffect(() => {
    const listener = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => listener.remove();
  }, []);
}
