import { useEffect } from "react";
import { resetTo } from "../../navigation/navigate";
import { useSession } from "../../stores/session";
import useMe from "./useMe";

const POLL_MS = 15_000;

/** Keeps the user fresh, and leaves none of their screens behind when their session ends. */
export default function useSessionWatch() {
  useMe({ refetchInterval: POLL_MS });

  useEffect(
    () =>
      useSession.subscribe(({ userId }, before) => {
        if (before.userId && userId !== before.userId) resetTo(userId ? "Browse" : "Welcome");
      }),
    [],
  );
}
