/* Colours, radii and shadows are the app's tokens; constants/theme.js declares them. */
@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf");
}

body {
  background: var(--color-page);
  overflow-wrap: break-word;
}

h1,
h2 {
  letter-spacing: -0.02em;
  overflow-wrap: anywhere;
}

.icon {
  flex: none;
  width: 1em;
  font-family: Ionicons;
  font-weight: 400;
  line-height: 1;
  user-select: none;
}

.eyebrow {
  color: var(--color-textMuted);
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

/* Margins are in pixels, so that larger text does not also get less room. */
.card {
  min-width: 0;
  padding: 20px;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-control);
}

.inset {
  padding: 16px;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

.as-typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* A picture and its lines, which go under it if they must. A table scrolls instead. */
.pictured {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--mantine-spacing-sm);
}

.pictured > :last-child {
  flex: 1 1 7rem;
  min-width: 7rem;
}

td .pictured {
  flex-wrap: nowrap;
}

td .pictured > :last-child {
  min-width: 9.75rem;
}

.linked-row {
  cursor: pointer;
}

.mantine-Button-root {
  --button-padding-x: 22px !important;
  display: inline-grid;
  align-items: center;
  max-width: 100%;
  height: auto;
  min-height: 2.75rem;
  padding-block: 8px;
  font-weight: 800;
  line-height: 1.2;
}

.mantine-Button-label:not(td *) {
  white-space: normal;
}

.mantine-Input-wrapper {
  --input-height: 2.75rem !important;
}

/* The field inside covers the border too, which makes up its 44 points. */
.mantine-PasswordInput-input {
  overflow: visible;
}

.mantine-PasswordInput-visibilityToggle {
  --psi-button-size: 44px;
}

.mantine-PasswordInput-innerInput {
  inset-block: -1px;
  height: auto;
}

.mantine-Input-wrapper:not([data-error], :focus-within) {
  --input-bd: var(--color-fieldEdge) !important;
}

/* A 44-point target around a line of text, which takes no room. */
.mantine-Anchor-root,
.mantine-Checkbox-label,
.mantine-Radio-label {
  position: relative;
  margin-block: -0.8125rem;
  border-block: 0.8125rem solid transparent;
}

/* The label's target also goes around its box. */
.mantine-Checkbox-label,
.mantine-Radio-label {
  margin-left: -2.125rem;
  border-left: 2.125rem solid transparent;
}

.mantine-Checkbox-inner,
.mantine-Radio-inner {
  z-index: 1;
}

/* The whole row already leads there, and the line under the link stays selectable. */
.linked-row td:first-child .mantine-Anchor-root {
  position: static;
}

.mantine-Checkbox-input:not(:checked, [data-error]),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--color-fieldEdge);
}

.mantine-Switch-input {
  inset: 0;
  cursor: pointer;
}

.mantine-Switch-input:not(:checked) + .mantine-Switch-track {
  background: var(--color-fieldEdge);
}

.mantine-Switch-body {
  flex-wrap: wrap;
}

.mantine-Switch-labelWrapper {
  flex: 1 1 8rem;
}

.mantine-SegmentedControl-root {
  flex-wrap: wrap;
}

.mantine-SegmentedControl-label {
  color: var(--color-text);
  font-weight: 700;
  line-height: 2.25rem;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-weight: 600;
}

.mantine-Modal-title {
  font-size: 1.25rem;
  font-weight: 800;
}

.mantine-Table-table {
  --table-border-color: var(--color-line) !important;
  --table-hover-color: var(--color-panel) !important;
}

.mantine-Timeline-root {
  --item-border-color: var(--color-line);
}

/* Mantine's own setting leaves out its fields, buttons and spinner. */
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
