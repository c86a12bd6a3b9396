.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 0.75rem;
}

.tile {
  padding: 1rem;
  border-radius: var(--radius-button);
  background: var(--color-card);
  box-shadow: var(--shadow-control);
  color: var(--color-textMuted);
  text-decoration: none;
}

.tile[data-waiting="true"] {
  color: var(--color-text);
}

.tile[data-waiting="true"] :global(.icon) {
  color: var(--color-accent);
}

.tile:hover {
  box-shadow: var(--shadow-card);
}

.tile[aria-current] {
  background: var(--color-dark);
  color: var(--color-onDark);
}
