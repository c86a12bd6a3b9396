import { isIP } from "node:net";
import { SetupError } from "./errors.js";

const kind = (expects, read) => ({ expects, read });
const TEXT = kind("text", (value) => value);
const LIST = kind("names with commas between", (value) => value.split(/\s*,\s*/));
const URL_TEXT = kind("a URL", (value) => (URL.canParse(value) ? value : undefined));
const isOnLoopback = (url) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);
// Keys, passwords and tokens travel to these.
const SECURE_URL = kind("an https URL, unless it is on this machine", (value) =>
  URL.canParse(value) && (/^https:/.test(value) || (/^http:/.test(value) && isOnLoopback(value)))
    ? value
    : undefined,
);
const SENDER = kind("an email address at your own domain", (value) =>
  /@[^\s@.]+(\.[^\s@.]+)+$/.test(value) ? value : undefined,
);
const SECRET = kind("at least 32 characters", (value) => (value.length >= 32 ? value : undefined));
const INSTANT = kind("an ISO 8601 time", (value) =>
  Number.isNaN(Date.parse(value)) ? undefined : new Date(value),
);
const whole = (min, max) =>
  kind(`a whole number from ${min} to ${max}`, (value) =>
    /^\d+$/.test(value) && value >= min && value <= max ? Number(value) : undefined,
  );
const oneOf = (...choices) =>
  kind(choices.join(" or "), (value) => choices.find((choice) => choice === value));
const someOf = (...choices) =>
  kind(`a comma-separated choice of ${choices.join(", ")}`, (value) => {
    const chosen = value.split(",").map((choice) => choice.trim());
    return chosen.every((choice) => choices.includes(choice)) ? chosen : undefined;
  });
// No default is safe: trusting too much lets callers pick their address, and trusting too little
// makes everyone behind a proxy share one rate limit.
const PROXIES = kind("none, loopback, or the proxies' addresses or CIDR ranges", (value) => {
  if (value === "none") return false;
  const proxies = value.split(",").map((proxy) => proxy.trim());
  const known = (proxy) => proxy === "loopback" || isIP(proxy.replace(/\/\d+$/, ""));
  return proxies.every(known) ? proxies : undefined;
});

// Production must set these; the demo fills them in itself.
const REQUIRED = Symbol("required in production");

// Name, kind and default. docs/settings.md explains each; `APP_SECRET` is read as `config.appSecret`.
const SETTINGS = [
  // A misspelt "production" must not start the demo.
  ["NODE_ENV", oneOf("production", "development", "test")],
  ["PORT", whole(0, 65535), 3000],
  ["HOST", TEXT, "127.0.0.1"],
  ["PUBLIC_URL", URL_TEXT, REQUIRED],
  ["TRUST_PROXY", PROXIES, REQUIRED],
  ["DATA_DIR", TEXT, "./data"],
  ["DATABASE_URL", TEXT],
  ["APP_SECRET", SECRET, REQUIRED],
  ["STAFF_EMAIL", TEXT],
  ["STAFF_PASSWORD", TEXT],
  ["LOG_LEVEL", oneOf("debug", "info", "warn", "error", "silent")],
  ["SWEEP_EVERY_MS", whole(50, 86_400_000), 2000],
  ["OPERATOR_NAME", TEXT, "Car Subscription"],
  ["HOTLINE", TEXT, REQUIRED],
  ["APPROVAL_LIMIT_CENTS", whole(1, 100_000_00), 500_00],
  ["MILEAGE_ALLOWANCE", whole(1, 100_000), 1500],
  ["SLOT_CAPACITY", whole(1, 1000), 1],
  ["MAP_TILE_URL", URL_TEXT],
  ["MAP_TILE_ATTRIBUTION", TEXT],
  ["SENTRY_DSN", URL_TEXT],
  ["SMTP_URL", URL_TEXT, REQUIRED],
  ["MAIL_FROM", SENDER, REQUIRED],
  ["PAYMENTS_ADAPTER", TEXT],
  ["PAYMENTS_URL", SECURE_URL, REQUIRED],
  ["PAYMENTS_SHEET_ORIGIN", SECURE_URL],
  ["PAYMENTS_API_KEY", TEXT, REQUIRED],
  ["PAYMENTS_WEBHOOK_SECRET", TEXT, REQUIRED],
  ["PAYMENTS_TIMEOUT_MS", whole(100, 60_000), 6000],
  ["PARTNER_NAME", TEXT, "Ride Partner"],
  ["PARTNER_LINK_METHODS", someOf("password", "consent")],
  ["PARTNER_URL", SECURE_URL],
  ["PARTNER_AUTHORIZE_URL", SECURE_URL],
  ["PARTNER_TOKEN_URL", SECURE_URL],
  ["PARTNER_PROFILE_URL", SECURE_URL],
  ["PARTNER_REVOKE_URL", SECURE_URL],
  ["PARTNER_CLIENT_ID", TEXT],
  ["PARTNER_CLIENT_SECRET", TEXT],
  ["PARTNER_WEBHOOK_SECRET", TEXT],
  ["PARTNER_SCOPE", TEXT, "profile driver_status offline_access"],
  ["PARTNER_ID_CLAIM", TEXT, "sub"],
  ["PARTNER_NAME_CLAIMS", LIST, ["name"]],
  ["PARTNER_STATUS_CLAIM", TEXT, "driver_status"],
  ["PARTNER_TIMEOUT_MS", whole(100, 60_000), 4000],
  ["APP_SCHEME", TEXT, "carsubscription"],
];

const DEMO_SETTINGS = [
  ["DEMO_NOW", INSTANT],
  ["RATE_LIMITS", oneOf("on", "off"), "on"],
];

const camelCase = (name) => name.toLowerCase().replace(/_(.)/g, (_, first) => first.toUpperCase());

const PARTNER_CLIENT = ["PARTNER_CLIENT_ID", "PARTNER_CLIENT_SECRET"];
const PARTNER_ADDRESSES = ["PARTNER_AUTHORIZE_URL", "PARTNER_TOKEN_URL", "PARTNER_PROFILE_URL"];

// An operator may have no partner, but not half of one.
function missingPartnerSettings(env, production) {
  const isSet = (name) => Boolean(env[name]?.trim());
  const fixed = PARTNER_ADDRESSES.slice(0, 2).some(isSet);
  const addresses = fixed ? PARTNER_ADDRESSES : ["PARTNER_URL"];
  const needed = production ? [...addresses, ...PARTNER_CLIENT] : addresses;
  return needed.some(isSet) ? needed.filter((name) => !isSet(name)) : [];
}

// The demo's clock can be moved, and months of charges would follow it to a real provider.
function realServicesInDemo(config) {
  const real = SETTINGS.filter(([name, type]) => {
    const url = config[camelCase(name)];
    return type === SECURE_URL && url && !isOnLoopback(url);
  }).map(([name]) => name);
  if (config.paymentsAdapter && !config.paymentsUrl) real.push("PAYMENTS_ADAPTER");
  return real;
}

/** Reads the settings, or refuses with every one that is missing or misshapen. */
export function readConfig(env) {
  const production = env.NODE_ENV?.trim() === "production";
  const config = { production, rateLimits: "on" };
  const problems = [];

  for (const [name, { expects, read }, fallback] of [
    ...SETTINGS,
    ...(production ? [] : DEMO_SETTINGS),
  ]) {
    const given = env[name]?.trim();
    const value = given ? read(given) : fallback;
    if (given && value === undefined) problems.push(`${name} must be ${expects}.`);
    if (value === REQUIRED && production) problems.push(`${name} is not set.`);
    config[camelCase(name)] = value === REQUIRED ? undefined : value;
  }
  if (production && !config.staffEmail !== !config.staffPassword) {
    problems.push("STAFF_EMAIL and STAFF_PASSWORD must be set together.");
  }
  for (const name of missingPartnerSettings(env, production)) {
    problems.push(`${name} is not set, and the partner's other settings need it.`);
  }
  for (const name of production ? [] : realServicesInDemo(config)) {
    problems.push(
      `${name} may lead off this machine, which the demo refuses. Set NODE_ENV=production.`,
    );
  }
  // RFC 9700 forbids the password grant, so an operator has to ask for it.
  config.partnerLinkMethods ??= production ? ["consent"] : ["password", "consent"];
  if (production && !config.partnerClientId) config.partnerLinkMethods = [];

  if (problems.length > 0) {
    throw new SetupError(
      ["Cannot start until these settings are right:", ...problems].join("\n  "),
    );
  }
  return config;
}

/** Where the data is, for commands that need no other setting. */
export const readStorageConfig = ({ DATA_DIR, DATABASE_URL }) =>
  readConfig({ DATA_DIR, DATABASE_URL });
