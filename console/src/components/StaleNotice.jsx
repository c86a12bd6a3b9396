import { Button } from "@mantine/core";
import Notice from "./Notice.jsx";

/** Says what someone else changed first. Saving is refused until the agent has pressed its button. */
export default function StaleNotice({ onSeen, children }) {
  const action = (
    <Button variant="default" flex="none" onClick={onSeen}>
      I have seen it
    </Button>
  );
  return <Notice action={action}>{`${children} What you typed is kept.`}</Notice>;
}
