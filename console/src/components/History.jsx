import { Box, Text, Timeline } from "@mantine/core";
import { colors } from "../../../app/constants/theme.js";

/** Events on a line. Each is `{ title, lines }`; the one at `current` has the accent. */
export default function History({ events, current = 0 }) {
  const dot = (index) => (
    <Box w={12} h={12} bdrs={12} bg={index === current ? colors.accent : colors.lineStrong} />
  );
  return (
    <Timeline bulletSize={12} lineWidth={2} styles={{ itemBullet: { border: 0 } }}>
      {events.map(({ title, lines }, index) => (
        <Timeline.Item key={index} bullet={dot(index)} mt={index > 0 ? "md" : 0}>
          <Text fw={700} lh={1} mb={4}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line) => (
            <Text key={line} size="xs" c="dimmed" className="as-typed">
              {line}
            </Text>
          ))}
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
