import { useEffect } from "react";
import { useOnline } from "../../stores/connection";
import { eraseOthersMessages, useOutbox } from "../../stores/outbox";
import sendOutbox from "./sendOutbox";

const RETRY_MS = 5000;

/** Sends the signed-in user's waiting messages whenever it can, on whichever screen. */
export default function useOutboxWatch() {
  const online = useOnline();
  const waiting = useOutbox(({ messages }) => messages.filter(({ refusal }) => !refusal).length);

  useEffect(() => {
    eraseOthersMessages();
  }, []);

  useEffect(() => {
    if (!online || waiting === 0) return undefined;
    sendOutbox();
    const timer = setInterval(sendOutbox, RETRY_MS);
    return () => clearInterval(timer);
  }, [online, waiting]);
}
