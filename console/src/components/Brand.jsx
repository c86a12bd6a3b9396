import { Group, Text, ThemeIcon } from "@mantine/core";
import { colors } from "../../../app/constants/theme.js";
import useSettings from "../hooks/useSettings.js";
import Icon from "./Icon.jsx";

export default function Brand() {
  const operatorName = useSettings()?.operatorName;
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon size={40} variant="filled">
        <Icon name="car-sport" size={22} />
      </ThemeIcon>
      <div>
        <Text fw={800} lh={1.3} c={colors.onDark}>
          {operatorName}
        </Text>
        <Text className="eyebrow" c={colors.onDarkMuted}>
          Console
        </Text>
      </div>
    </Group>
  );
}
