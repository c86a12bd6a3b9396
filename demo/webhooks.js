import { randomUUID } from "node:crypto";
import { Webhook } from "standardwebhooks";

const TIMEOUT_MS = 5000;

/** A body and headers signed as the Standard Webhooks specification says. */
export function signWebhook(secret, payload) {
  const id = `msg_${randomUUID()}`;
  const sentAt = new Date();
  const body = JSON.stringify(payload);
  const headers = {
    "content-type": "application/json",
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt / 1000)),
    "webhook-signature": new Webhook(secret, { format: "raw" }).sign(id, sentAt, body),
  };
  return { body, headers };
}

/** Sends a webhook once. The server's sweep makes up for any that are lost. */
export async function sendWebhook({ url, secret, log }, payload) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  await fetch(url, { method: "POST", ...signWebhook(secret, payload), signal })
    .then((response) => response.arrayBuffer())
    .catch((err) => log.warn({ err }, "a stand-in's webhook was not delivered"));
}
