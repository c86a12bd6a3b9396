import { useEffect } from "react";
import { resetTo } from "../../navigation/navigate";
import { watchUserLeaving } from "../../stores/session";
import useMe from "./useMe";

const POLL_MS = 15_000;

/** Keeps the user fresh, and leaves none of their screens behind when their session ends. */
export default function useSessionWatch() {
  useMe({ refetchInterval: POLL_MS });

  useEffect(() => watchUserLeaving((nextId) => resetTo(nextId ? "Browse" : "Welcome")), []);
}
