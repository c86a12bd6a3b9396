export const DEMO_SCHEMA = { name: "demo", folder: new URL("migrations/", import.meta.url) };
