import { Text, UnstyledButton } from "@mantine/core";
import { Link, useLocation } from "react-router";
import { QUEUE_COUNT_CAP } from "../../../rules/count-caps.js";
import { colors } from "../../../app/constants/theme.js";
import { signOut } from "../api/client.js";
import useRecord from "../hooks/useRecord.js";
import useSettings from "../hooks/useSettings.js";
import { cappedCount } from "../utils/format.js";
import Icon from "./Icon.jsx";
import styles from "./Shell.module.css";

const total = (counts) => Object.values(counts).reduce((sum, count) => sum + count, 0);

const GROUPS = {
  Support: [
    { label: "Queues", icon: "file-tray-full", to: "/", at: /^\/(queues|licenses)/, count: total },
    { label: "Chats", icon: "chatbubbles", to: "/chats", count: ({ chats }) => chats },
    { label: "Customers", icon: "people", to: "/customers" },
    { label: "Subscriptions", icon: "key", to: "/subscriptions" },
    { label: "Payments", icon: "card", to: "/payments" },
  ],
  "Ride-hailing": [
    { label: "Drivers", icon: "link", to: "/drivers" },
    { label: "Promotions", icon: "pricetag", to: "/promotions" },
  ],
  Fleet: [
    { label: "Cars", icon: "car-sport", to: "/cars" },
    { label: "Import", icon: "cloud-upload", to: "/import" },
    { label: "Lots", icon: "location", to: "/lots" },
    { label: "Markets", icon: "map", to: "/markets" },
  ],
  Business: [
    { label: "Terms", icon: "document-text", to: "/terms" },
    { label: "Activity", icon: "time", to: "/activity" },
    { label: "Demo", icon: "flask", to: "/demo", demoOnly: true },
  ],
};

function MenuLink({ label, icon, to, at, waiting }) {
  const { pathname } = useLocation();
  const isCurrent = at ? at.test(pathname) : pathname.startsWith(to);
  return (
    <Link to={to} className={styles.link} aria-current={isCurrent ? "page" : undefined}>
      <Icon name={icon} size={18} />
      {label}
      {waiting > 0 && <span className={styles.count}>{cappedCount(waiting, QUEUE_COUNT_CAP)}</span>}
    </Link>
  );
}

export default function Menu() {
  const counts = useRecord("/staff/queues").data;
  const me = useRecord("/me", { refetchInterval: false }).data;
  const isDemo = useSettings()?.demo;
  return (
    <nav className={styles.menu} aria-label="Console">
      {Object.entries(GROUPS).map(([heading, links]) => (
        <div key={heading}>
          <Text className="eyebrow" c={colors.onDarkMuted} px="sm" mb={4}>
            {heading}
          </Text>
          {links
            .filter(({ demoOnly }) => isDemo || !demoOnly)
            .map(({ count, ...link }) => (
              <MenuLink key={link.to} {...link} waiting={counts && count?.(counts)} />
            ))}
        </div>
      ))}
      <div className={styles.account}>
        <Text size="xs" c={colors.onDarkMuted} px="sm">
          {me?.email}
        </Text>
        <UnstyledButton className={styles.link} w="100%" onClick={signOut}>
          <Icon name="log-out-outline" size={18} />
          Sign out
        </UnstyledButton>
      </div>
    </nav>
  );
}
