// A phone starts from its own bundle, so only the website keeps a picture of Browse.
export function keepLastView() {}
