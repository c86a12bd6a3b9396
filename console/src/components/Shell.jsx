import { Burger, Group } from "@mantine/core";
import { modals, ModalsProvider } from "@mantine/modals";
import { Notifications } from "@mantine/notifications";
import { useEffect, useState, useSyncExternalStore } from "react";
import { Outlet, ScrollRestoration, useLocation } from "react-router";
import { colors } from "../../../app/constants/theme.js";
import { readToken, watchToken } from "../api/session.js";
import SignInPage from "../pages/SignInPage.jsx";
import Brand from "./Brand.jsx";
import Menu from "./Menu.jsx";
import styles from "./Shell.module.css";

export default function Shell() {
  const token = useSyncExternalStore(watchToken, readToken);
  const { pathname, key } = useLocation();
  const [menuOpen, setMenuOpen] = useState(false);
  useEffect(() => setMenuOpen(false), [key]);
  // A dialog acts on the page that opened it.
  useEffect(() => modals.closeAll(), [pathname]);
  if (!token) return <SignInPage />;

  return (
    <ModalsProvider key={token}>
      <div className={styles.shell}>
        <aside className={styles.side} data-open={menuOpen}>
          <Group justify="space-between" px="xs" gap={0} wrap="nowrap">
            <Brand />
            <Burger
              className={styles.burger}
              hiddenFrom="md"
              aria-label="Menu"
              aria-expanded={menuOpen}
              color={colors.onDark}
              opened={menuOpen}
              onClick={() => setMenuOpen(!menuOpen)}
            />
          </Group>
          <Menu />
        </aside>
        {/* The key keeps what was typed about one record from showing on the next. */}
        <main className={styles.main} key={pathname}>
          <Outlet />
        </main>
      </div>
      <Notifications className="toasts" position="bottom-center" />
      <ScrollRestoration />
    </ModalsProvider>
  );
}
