import { Text } from "@mantine/core";
import { modals } from "@mantine/modals";
import { useEffect, useEffectEvent } from "react";
import { useBeforeUnload, useBlocker } from "react-router";

/** Asks before leaving the page while a form has changes that were not saved. */
export default function LeaveGuard({ form, onLeave }) {
  const blocker = useBlocker(() => form.isDirty());
  useBeforeUnload((event) => form.isDirty() && event.preventDefault());

  const leave = useEffectEvent(() => {
    onLeave?.();
    blocker.proceed();
  });

  useEffect(() => {
    if (blocker.state !== "blocked") return;
    modals.openConfirmModal({
      title: "Leave without saving?",
      children: <Text>What you changed on this page will be lost.</Text>,
      labels: { confirm: "Leave", cancel: "Stay" },
      confirmProps: { variant: "danger" },
      withCloseButton: false,
      closeOnEscape: false,
      onConfirm: () => leave(),
      onCancel: blocker.reset,
    });
  }, [blocker]);

  return null;
}
