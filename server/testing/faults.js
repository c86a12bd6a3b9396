/** Makes some of a provider adapter's calls fail for the rest of a test, or until undone. */
export function breakProvider(
  t,
  provider,
  calls = ["createIntent", "charge", "get", "cancel", "refund", "changes"],
) {
  const mocks = calls.map((call) =>
    t.mock.method(provider, call, () => Promise.reject(new Error("down"))),
  );
  return () => mocks.forEach(({ mock }) => mock.restore());
}

/** Drops the payment provider's webhooks for the rest of a test. */
export const dropWebhooks = (t, { ctx }) =>
  t.mock.method(ctx.providers.payments, "readWebhook", () => ({}));

async function actAsBank({ ctx: { config } }, method, path, body) {
  const response = await fetch(`${config.paymentsUrl}/v1/intents/${path}`, {
    method,
    headers: {
      authorization: `Bearer ${config.paymentsApiKey}`,
      "content-type": "application/json",
    },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Has the customer's bank take a payment back. */
export const reversePayment = (server, { providerRef }) =>
  actAsBank(server, "PUT", `${providerRef}/dispute`, { status: "reversed" });

/** Has the bank give a reversed payment back to the operator. */
export const winDispute = (server, { providerRef }) =>
  actAsBank(server, "PUT", `${providerRef}/dispute`, { status: "succeeded" });

/** Ends the saved method that made a payment, until its customer enters it again. */
export const detachMethod = (server, { providerRef }) =>
  actAsBank(server, "POST", `${providerRef}/detach-method`, {});

/** The provider's own status for a payment. */
export async function providerStatus({ staff }, { providerRef }) {
  const charges = await staff.all("/demo/provider-charges");
  return charges.find((charge) => charge.providerRef === providerRef).status;
}

/** Makes some of an adapter's calls hang until `release` or the test's end, and then go through. */
export function hangProvider(t, provider, calls) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  t.after(() => release());
  const mocks = calls.map((call) => {
    const real = provider[call];
    const hang = t.mock.fn(() => released);
    t.mock.method(provider, call, (...given) => hang().then(() => real(...given)));
    return hang.mock;
  });
  return { release, isAsked: () => mocks.some((mock) => mock.callCount() > 0) };
}
