import { Burger, Group } from "@mantine/core";
import { ModalsProvider } from "@mantine/modals";
import { Notifications } from "@mantine/notifications";
import { useState, useSyncExternalStore } from "react";
import { Outlet, ScrollRestoration, useLocation } from "react-router";
import { colors } from "../../../app/constants/theme.js";
import { readToken, watchToken } from "../api/session.js";
import SignInPage from "../pages/SignInPage.jsx";
import Brand from "./Brand.jsx";
import Menu from "./Menu.jsx";
import styles from "./Shell.module.css";

export default function Shell() {
  const token = useSyncExternalStore(watchToken, readToken);
  const { pathname } = useLocation();
  const [menuOpenAt, setMenuOpenAt] = useState(null);
  const menuOpen = menuOpenAt === pathname;
  if (!token) return <SignInPage />;

  return (
    <ModalsProvider key={token}>
      <div className={styles.shell}>
        <aside className={styles.side} data-open={menuOpen}>
          <Group justify="space-between" px="xs">
            <Brand />
            <Burger
              hiddenFrom="md"
              aria-label="Menu"
              aria-expanded={menuOpen}
              color={colors.onDark}
              opened={menuOpen}
              onClick={() => setMenuOpenAt(menuOpen ? null : pathname)}
            />
          </Group>
          <Menu />
        </aside>
        {/* The key keeps what was typed about one record from showing on the next. */}
        <main className={styles.main} key={pathname}>
          <Outlet />
        </main>
      </div>
      <Notifications position="bottom-center" />
      <ScrollRestoration />
    </ModalsProvider>
  );
}
