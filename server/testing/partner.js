import { signWebhook } from "../../demo/webhooks.js";

const MANUAL = { redirect: "manual" };

const nextAddress = (response) => new URL(response.headers.get("location"), response.url);

/** Submits the stand-in's consent page, and answers the address that it sends the browser to. */
export async function answerConsentPage(url, credentials, decision = "allow") {
  const body = new URLSearchParams({ ...credentials, decision });
  return nextAddress(await fetch(url, { method: "POST", body, ...MANUAL }));
}

/** The address that a GET redirects to. */
export const redirectOf = async (url) => nextAddress(await fetch(url, MANUAL));

export const paramsOf = (url) => Object.fromEntries(url.searchParams);

/** A customer's whole visit to the consent page. Answers the address where they land. */
export async function visitConsent(customer, credentials, { decision, returnTo } = {}) {
  const { url } = await customer.post("/driver-link/consent", { returnTo });
  return redirectOf(await answerConsentPage(url, credentials, decision));
}

/** A signed webhook that says the account is revoked. Call what it answers to deliver it. */
export function revocationWebhook({ ctx, guest }, accountId, secret) {
  const { body, headers } = signWebhook(secret ?? ctx.config.partnerWebhookSecret, {
    timestamp: ctx.clock.now().toISOString(),
    data: { sub: accountId, driver_status: "revoked" },
  });
  return (sent = body) => guest.send("POST", "/webhooks/partner", sent, headers);
}

export const linkStatus = async (customer) => (await customer.get("/driver-link")).status;

export const linkNotices = async (customer) =>
  (await customer.all("/notifications")).filter(({ kind }) => kind.startsWith("driver_link"));

/** The cheapest available car with an offer, as this linked driver sees it. */
export const offeredCar = async (driver, marketId = "chicago") =>
  (await driver.get(`/vehicles?marketId=${marketId}&driverOffer=true&limit=1`)).items[0];
