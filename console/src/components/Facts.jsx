import { Group, Stack, Text } from "@mantine/core";

/** Labels and values from an object. A fact with no value is left out. */
export default function Facts({ facts }) {
  const known = Object.entries(facts).filter(([, value]) => value || value === 0);
  return (
    <Stack component="dl" gap="xs" m={0}>
      {known.map(([label, value]) => (
        <Group key={label} justify="space-between" align="baseline" style={{ rowGap: 0 }}>
          <Text component="dt" c="dimmed">
            {label}
          </Text>
          <Text component="dd" className="as-typed" fw={600} ta="right" ml="auto">
            {value}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}
