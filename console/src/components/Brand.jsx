import { Group, Text, ThemeIcon } from "@mantine/core";
import { APP_NAME } from "../../../app/constants/app.js";
import { colors } from "../../../app/constants/theme.js";
import Icon from "./Icon.jsx";

export default function Brand() {
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon size={40} variant="filled">
        <Icon name="car-sport" size={22} />
      </ThemeIcon>
      <div>
        <Text fw={800} lh={1.3} c={colors.onDark}>
          {APP_NAME}
        </Text>
        <Text className="eyebrow" c={colors.onDarkMuted}>
          Console
        </Text>
      </div>
    </Group>
  );
}
