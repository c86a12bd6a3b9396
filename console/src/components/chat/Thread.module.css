.scroller {
  display: flex;
  flex-direction: column-reverse;
  height: max(16rem, 100dvh - 22rem);
  overflow-y: auto;
}

.messages {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}

.bubble {
  align-self: flex-start;
  max-width: min(100%, max(72%, 14rem));
  padding: 12px;
  border-radius: 1.125rem 1.125rem 1.125rem 0.25rem;
  background: var(--color-page);
}

.bubble[data-own="true"] {
  align-self: flex-end;
  border-radius: 1.125rem 1.125rem 0.25rem;
  background: var(--color-accent);
  color: var(--color-onAccent);
}
