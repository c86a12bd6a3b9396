import { Webhook } from "standardwebhooks";
import { Agent, request } from "undici";

const KEY_IN_USE = 409;
const REFUSED_FOR_GOOD = [400, 402, 404, 422];

/**
 * The adapter for a provider that speaks the stand-in's HTTP API. docs/payments.md says what each
 * function must do; `PAYMENTS_ADAPTER` names another file with the same default export.
 */
export default function createPaymentsAdapter(config) {
  const webhooks = new Webhook(config.paymentsWebhookSecret, { format: "raw" });
  const dispatcher = new Agent();

  async function call(method, path, { key, body } = {}) {
    const response = await request(`${config.paymentsUrl}/v1/${path}`, {
      method,
      dispatcher,
      headers: {
        authorization: `Bearer ${config.paymentsApiKey}`,
        "content-type": "application/json",
        "idempotency-key": key,
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(config.paymentsTimeoutMs),
    });
    const answer = await response.body.text();
    const { statusCode } = response;
    if (statusCode === 200) return JSON.parse(answer);
    throw Object.assign(new Error(`The provider answered ${statusCode}`), { statusCode });
  }

  /** The provider refuses a key that it knows with other parameters, so then its intent is fetched. */
  const add = (path, { key, ...body }) =>
    call("POST", path, { key, body }).catch((error) => {
      if (error.statusCode !== KEY_IN_USE) throw error;
      return call("GET", `keys/${encodeURIComponent(key)}`);
    });

  const charge = (wanted) =>
    add("charges", wanted).catch((error) => {
      if (!REFUSED_FOR_GOOD.includes(error.statusCode)) throw error;
      return {
        status: "failed",
        failureMessage: "Your saved payment method can no longer be used.",
      };
    });

  const intentPath = (ref) => `intents/${encodeURIComponent(ref)}`;

  return {
    createIntent: (wanted) => add("intents", wanted),
    charge,
    get: (ref) => call("GET", intentPath(ref)),
    cancel: (ref) => call("POST", `${intentPath(ref)}/cancel`),
    refund: (ref, key) => call("POST", `${intentPath(ref)}/refund`, { key }),
    changes: (cursor) => call("GET", `changes?after=${encodeURIComponent(cursor ?? 0)}`),
    readWebhook: (body, headers) => webhooks.verify(body, headers),
    close: () => dispatcher.destroy(),
  };
}
