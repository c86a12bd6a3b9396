import { Stack, Text, ThemeIcon } from "@mantine/core";
import Icon from "./Icon.jsx";

export default function EmptyState({ icon, title, hint, children }) {
  return (
    <Stack align="center" ta="center" gap="xs" py={48}>
      <ThemeIcon variant="light" size={64} radius="xl" mb="xs">
        <Icon name={icon} size={28} />
      </ThemeIcon>
      <Text size="lg" fw={800}>
        {title}
      </Text>
      <Text c="dimmed" maw={420} mb="xs">
        {hint}
      </Text>
      {children}
    </Stack>
  );
}
