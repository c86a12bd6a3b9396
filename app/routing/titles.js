// The browser tab's words, which the server and the app must both say.
export const pageTitle = (title, operatorName) => [title, operatorName].filter(Boolean).join(" · ");

export const carsInTitle = (market) => `Cars in ${market.name}`;
