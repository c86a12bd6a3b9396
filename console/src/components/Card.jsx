import { Group, Stack, Title } from "@mantine/core";

export default function Card({ title, action, children }) {
  return (
    <Stack component="section" className="card" aria-label={title}>
      {title && (
        <Group justify="space-between" gap="xs">
          <Title order={2}>{title}</Title>
          {action}
        </Group>
      )}
      {children}
    </Stack>
  );
}
