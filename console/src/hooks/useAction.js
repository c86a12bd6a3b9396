import { notifications } from "@mantine/notifications";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { refreshRecords } from "../api/queryClient.js";

/** A write, after which the page refreshes. `done` is the message to show, or makes it. */
export default function useAction(act, { done, onSuccess, onError } = {}) {
  // A double click's second half arrives before `isPending` is rendered.
  const running = useRef(false);
  const mutation = useMutation({
    mutationFn: (values) => act(values),
    async onSuccess(answer) {
      await refreshRecords();
      if (done) notifications.show({ message: typeof done === "function" ? done(answer) : done });
      onSuccess?.(answer);
    },
    onError(error) {
      // A refusal often means that someone else changed the record.
      if (error.status === 409) refreshRecords();
      onError?.(error);
    },
    onSettled: () => void (running.current = false),
  });

  function mutate(values) {
    if (running.current) return;
    running.current = true;
    mutation.mutate(values);
  }

  return { ...mutation, mutate };
}
