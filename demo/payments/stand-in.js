import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { Refusal } from "../../server/errors.js";
import * as s from "../../server/http/schema.js";
import { sameSecret } from "../../server/secrets.js";
import { sendWebhook } from "../webhooks.js";
import { createBooks, DISPUTE_STATUSES } from "./books.js";
import { methodByRef } from "./test-methods.js";

const SHEET_FOLDER = fileURLToPath(new URL("sheet/", import.meta.url));
const typed = s.text(40);
const owed = { customerKey: s.text(100), amountCents: s.cents };
const secret = { clientSecret: s.text(100) };

const hidden = (body, headers) => ({
  schema: { hide: true, ...(body && { body }), ...(headers && { headers }) },
});
const dispute = s.input({ status: s.oneOf(DISPUTE_STATUSES) });
const keyed = (body) => hidden(body, s.query({ "idempotency-key": s.filledText(200) }));

/**
 * A payment provider for the demo and tests: a real HTTP service with its own books, sheet,
 * idempotency keys and signed webhooks. `deliver` replaces how a webhook's payload is sent.
 */
export function createPaymentsStandIn({ db, clock, log, config, origin, deliver }) {
  const books = createBooks({ db, clock });
  const target = {
    url: `${origin}/api/webhooks/payments`,
    secret: config.paymentsWebhookSecret,
    log,
  };
  const send = deliver ?? ((payload) => sendWebhook(target, payload));

  async function announce(intent) {
    await send({ key: intent.idempotencyKey, ref: intent.id, status: intent.status });
    return intent;
  }

  const decideDispute = async (ref, status) => announce(await books.decideDispute(ref, status));

  function present({
    id,
    idempotencyKey,
    status,
    amountCents,
    failureMessage,
    customerKey,
    clientSecret,
    methodRef,
  }) {
    const method = methodByRef(methodRef);
    return {
      ref: id,
      key: idempotencyKey,
      status,
      amountCents,
      failureMessage,
      customerKey,
      customerRef: `cus_${customerKey}`,
      clientSecret,
      // In the fragment, the secret stays out of logs and referrers.
      sheetUrl: clientSecret && `/stand-ins/payments/sheet/#${clientSecret}`,
      method: method && { ref: method.ref, kind: method.kind, label: method.label },
    };
  }

  async function merchantApi(app) {
    app.addHook("onRequest", async ({ headers }) => {
      if (!sameSecret(headers.authorization ?? "", `Bearer ${config.paymentsApiKey}`)) {
        throw new Refusal(401, "bad_key", "The API key is wrong.");
      }
    });
    const adding = (add) => async (request) =>
      present(await add(request.headers["idempotency-key"], request.body));
    const onIntent = (act) => async (request) => present(await act(request.params.ref));
    const methods = s.arrayOf(s.oneOf(["card", "bank"]));

    app.post("/intents", keyed(s.input({ ...owed, methods })), adding(books.create));
    app.post(
      "/charges",
      keyed(s.input({ ...owed, methodRef: s.nullable(typed) })),
      adding(books.charge),
    );
    app.get("/intents/:ref", hidden(), onIntent(books.get));
    app.post("/intents/:ref/cancel", hidden(), onIntent(books.cancel));
    app.post("/intents/:ref/refund", hidden(), async ({ params, headers }) =>
      present(await books.refund(params.ref, headers["idempotency-key"] ?? "")),
    );
    app.get("/keys/:key", hidden(), async ({ params }) => present(await books.byKey(params.key)));
    app.get(
      "/changes",
      { schema: { hide: true, querystring: s.query({ after: s.integer }) } },
      async ({ query }) => {
        const changed = await books.changesAfter(query.after);
        return {
          items: changed.map(present),
          cursor: String(changed.at(-1)?.changeSeq ?? query.after),
        };
      },
    );

    // What banks do, for tests.
    app.put("/intents/:ref/dispute", hidden(dispute), async ({ params, body }) =>
      present(await decideDispute(params.ref, body.status)),
    );
    app.post("/intents/:ref/detach-method", hidden(), onIntent(books.detachMethod));
  }

  async function routes(app) {
    await app.register(merchantApi, { prefix: "/v1" });
    await app.register(fastifyStatic, {
      root: SHEET_FOLDER,
      prefix: "/sheet/",
      decorateReply: false,
    });

    app.post("/describe", hidden(s.input(secret)), async ({ body }) => {
      const { amountCents, methods, status } = await books.bySecret(body.clientSecret);
      return { amountCents, methods, status };
    });

    const entered = {
      card: s.input({ number: typed, expiry: typed, cvc: typed }),
      bank: s.input({ routingNumber: typed, accountNumber: typed }),
      bankPrompt: s.oneOf(["show", "approve", "deny"]),
    };
    app.post("/confirm", hidden(s.input(secret, entered)), async ({ body }) => {
      const { status, failureMessage } = await announce(await books.confirm(body));
      if (status === "failed") throw new Refusal(402, "card_declined", failureMessage);
      return { status };
    });
  }

  const settle = async (ctx, id) => announce(await books.get(id));
  const jobs = [{ table: "providerIntents", column: "settleDueAt", run: settle }];
  return { routes, jobs, decideDispute };
}
