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

.card {
  min-width: 0;
  padding: 1.25rem;
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-control);
}

.inset {
  padding: 1rem;
  border: 1px solid var(--color-line);
  border-radius: var(--radius-panel);
  background: var(--color-panel);
}

.as-typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.mantine-Button-root {
  --button-height: 2.75rem !important;
  font-weight: 800;
}

.mantine-Input-wrapper {
  --input-height: 2.75rem !important;
}

.mantine-Input-wrapper:not([data-error], :focus-within) {
  --input-bd: var(--color-fieldEdge) !important;
}

/* A 44-point target around a line of text, which takes no room. */
.mantine-Anchor-root,
.mantine-Checkbox-label,
.mantine-Radio-label,
.mantine-Switch-label {
  position: relative;
  margin-block: -0.8125rem;
  border-block: 0.8125rem solid transparent;
}

/* The whole row already leads there, and the line under the link stays selectable. */
td:first-child .mantine-Anchor-root {
  position: static;
}

.mantine-Checkbox-input:not(:checked, [data-error]),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--color-fieldEdge);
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
