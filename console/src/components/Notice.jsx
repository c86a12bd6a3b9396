import { Group, Text } from "@mantine/core";
import { tones } from "../../../app/constants/theme.js";
import Icon from "./Icon.jsx";

const ICONS = { failed: "alert-circle", waiting: "warning", live: "checkmark-circle" };

export default function Notice({ tone = "failed", action, children }) {
  if (!children) return null;
  const { fill, text } = tones[tone];
  const role = tone === "failed" ? "alert" : "status";
  return (
    <Group role={role} bg={fill} c={text} bdrs="lg" px="md" py="sm" gap="sm">
      <Icon name={ICONS[tone]} />
      <Text fw={600} flex="1 1 10rem" className="as-typed">
        {children}
      </Text>
      {action}
    </Group>
  );
}
