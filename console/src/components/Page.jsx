import { Group, Stack, Text, Title } from "@mantine/core";
import TabTitle from "./TabTitle.jsx";

export default function Page({ kind, title, status, note, actions, children }) {
  return (
    <Stack gap="lg">
      <TabTitle page={title} />
      <Group justify="space-between" align="flex-end">
        <Stack gap={4} miw={0}>
          {kind && <Text className="eyebrow">{kind}</Text>}
          <Group gap="sm">
            <Title order={1}>{title}</Title>
            {status}
          </Group>
          {note && <Text c="dimmed">{note}</Text>}
        </Stack>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
