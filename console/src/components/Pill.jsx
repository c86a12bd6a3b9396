import { Badge, Box } from "@mantine/core";
import { tones } from "../../../app/constants/theme.js";
import { STATUSES } from "../constants/statuses.js";

export default function Pill({ status, from = STATUSES }) {
  const { tone, label } = from[status];
  const { fill, text, dot } = tones[tone];
  const mark = <Box component="span" w={8} h={8} bdrs={8} bg={dot} />;
  return (
    <Badge component="span" bg={fill} c={text} fw={800} h={24} miw="max-content" leftSection={mark}>
      {label}
    </Badge>
  );
}
