export const button = (scope, name) => scope.getByRole("button", { name, exact: true });

export const tab = (scope, name) => scope.getByRole("tab", { name, exact: true });

export const field = (scope, label) => scope.getByLabel(label, { exact: true });

/** A row or tile, whose name goes on with its second line. */
export const tile = (page, start) => page.getByRole("button", { name: new RegExp(`^${start}`) });

/** What the user can see: covered screens stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true }).first();

export const seen = (scope, text) => shown(scope, text).waitFor();
