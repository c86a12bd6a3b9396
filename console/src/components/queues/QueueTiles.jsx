import { Group, Text } from "@mantine/core";
import { NavLink } from "react-router";
import { QUEUE_COUNT_CAP } from "../../../../rules/count-caps.js";
import useRecord from "../../hooks/useRecord.js";
import { cappedCount } from "../../utils/format.js";
import Icon from "../Icon.jsx";
import { QUEUES } from "./queues.jsx";
import styles from "./QueueTiles.module.css";

export default function QueueTiles() {
  const counts = useRecord("/staff/queues").data;
  return (
    <nav className={styles.tiles} aria-label="Queues">
      {Object.entries(QUEUES).map(([name, { label, icon }]) => (
        <NavLink
          key={name}
          to={`/queues/${name}`}
          className={styles.tile}
          data-waiting={counts?.[name] > 0}
        >
          <Group justify="space-between" wrap="nowrap">
            <Text fz={28} fw={800} lh={1.2}>
              {counts ? cappedCount(counts[name], QUEUE_COUNT_CAP) : "–"}
            </Text>
            <Icon name={icon} />
          </Group>
          <Text size="sm" fw={600}>
            {label}
          </Text>
        </NavLink>
      ))}
    </nav>
  );
}
