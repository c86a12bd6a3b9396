import http from "node:http";
import https from "node:https";
import { text } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";

const IDLE_CONNECTION_MS = 4000;

/**
 * The adapter for a provider that speaks the stand-in's HTTP API. docs/payments.md says what each
 * function must do; `PAYMENTS_ADAPTER` names another file with the same default export.
 */
export default function createPaymentsAdapter(config) {
  const webhooks = new Webhook(config.paymentsWebhookSecret, { format: "raw" });
  // Not fetch, which is too slow for a billing day.
  const { Agent, request } = new URL(config.paymentsUrl).protocol === "https:" ? https : http;
  const agent = new Agent({ keepAlive: true, timeout: IDLE_CONNECTION_MS });

  async function call(method, path, { key, body } = {}) {
    const options = {
      method,
      agent,
      headers: {
        authorization: `Bearer ${config.paymentsApiKey}`,
        "content-type": "application/json",
        ...(key && { "idempotency-key": key }),
      },
      signal: AbortSignal.timeout(config.paymentsTimeoutMs),
    };
    const response = await new Promise((resolve, reject) =>
      request(`${config.paymentsUrl}/v1/${path}`, options, resolve)
        .on("error", reject)
        .end(body && JSON.stringify(body)),
    );
    const answer = await text(response);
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
    close: () => agent.destroy(),
  };
}
