import { pathToFileURL } from "node:url";
import { createSmtpMail } from "./mail.js";
import { createPartnerAdapter } from "./partner.js";

const BUILT_IN_PAYMENTS = new URL("payments.js", import.meta.url);

export async function createProviders(config, fallbackMail) {
  const adapter = config.paymentsAdapter
    ? pathToFileURL(config.paymentsAdapter)
    : BUILT_IN_PAYMENTS;
  const { default: createPayments } = await import(adapter);
  return {
    payments: await createPayments(config),
    partner: createPartnerAdapter(config),
    mail: config.smtpUrl ? await createSmtpMail(config) : fallbackMail,
  };
}
