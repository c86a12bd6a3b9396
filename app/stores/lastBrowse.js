// A phone never reloads, so Browse is still there under a car's page.
export const keepBrowseParams = () => {};

export const lastBrowseParams = () => null;
