import { Webhook } from "standardwebhooks";
import { Agent, request } from "undici";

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
    if (response.statusCode !== 200)
      throw new Error(`The provider answered ${response.statusCode}`);
    return JSON.parse(answer);
  }

  const intentPath = (ref) => `intents/${encodeURIComponent(ref)}`;

  return {
    createIntent: ({ key, ...body }) => call("POST", "intents", { key, body }),
    charge: ({ key, ...body }) => call("POST", "charges", { key, body }),
    get: (ref) => call("GET", intentPath(ref)),
    cancel: (ref) => call("POST", `${intentPath(ref)}/cancel`),
    refund: (ref) => call("POST", `${intentPath(ref)}/refund`),
    readWebhook: (body, headers) => ({ key: webhooks.verify(body, headers).key }),
    close: () => dispatcher.destroy(),
  };
}
