import { Button, Group } from "@mantine/core";
import Notice from "./Notice.jsx";

/** Says what someone else changed first. Saving is refused until the agent has pressed its button. */
export default function StaleNotice({ onSeen, children }) {
  const action = (
    <Group w="100%" justify="flex-end">
      <Button variant="default" onClick={onSeen}>
        I have seen it
      </Button>
    </Group>
  );
  return <Notice action={action}>{`${children} What you typed is kept.`}</Notice>;
}
