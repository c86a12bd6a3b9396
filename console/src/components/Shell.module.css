.side {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  padding: 16px 12px;
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--color-dark);
}

.burger {
  display: grid;
  flex: none;
  place-content: center;
  width: max(44px, 1.75rem);
  height: 2.75rem;
  padding: 0;
}

.menu {
  display: none;
  flex: 1;
  flex-direction: column;
  gap: 0.75rem;
}

.side[data-open="true"] .menu {
  display: flex;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  padding: 0 0.75rem;
  border-radius: var(--radius-row);
  color: var(--color-onDark);
  font-size: var(--mantine-font-size-md);
  font-weight: 600;
  text-decoration: none;
}

.link :global(.icon) {
  color: var(--color-onDarkMuted);
}

.link:hover,
.link[aria-current] {
  background: var(--color-darkRaised);
}

.link[aria-current] :global(.icon) {
  color: var(--color-accent);
}

.count {
  min-width: 1.5rem;
  margin-left: auto;
  padding: 0.125rem 0.5rem;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-onAccent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 800;
  text-align: center;
}

.account {
  margin-top: auto;
}

.main {
  width: 100%;
  min-width: 0;
  max-width: 84rem;
  margin: 0 auto;
  padding: 20px 16px;
}

@media (min-width: 62em) {
  .shell {
    display: grid;
    grid-template-columns: 15rem minmax(0, 1fr);
  }

  .side {
    position: sticky;
    top: 0;
    height: 100dvh;
    overflow-y: auto;
    scroll-padding-bottom: 5.5rem;
    padding-top: 1.5rem;
    border-radius: 0 var(--radius-header) var(--radius-header) 0;
    scrollbar-color: var(--color-darkRaised) var(--color-dark);
  }

  .menu {
    display: flex;
  }

  /* Stays in sight when the links are taller than the window. */
  .account {
    position: sticky;
    bottom: -16px;
    margin-bottom: -16px;
    padding-block: 0.5rem;
    border-top: 1px solid var(--color-darkRaised);
    background: var(--color-dark);
  }

  .main {
    padding: 1.75rem 2rem;
  }
}
