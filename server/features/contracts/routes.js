import { MINUTE } from "../../clock.js";
import { findRow } from "../../db/rows.js";
import { found } from "../../errors.js";
import { publicUrl } from "../../http/origin.js";
import * as s from "../../http/schema.js";
import { sameSecret, signText } from "../../secrets.js";
import { findOwnSubscription } from "../subscriptions/subscriptions.js";
import { contractOf, findSignature, sendPdf, signedPdf } from "./contracts.js";
import { currentTerms } from "./terms.js";

const LINK_LIFE_MS = 5 * MINUTE;

const EXPIRED_PAGE = `<!doctype html><html lang="en"><title>Link expired</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<main style="font-family: system-ui; max-width: 30em; margin: 15vh auto; padding: 1em">
<h1>This link has expired</h1>
<p>A contract's link works for five minutes. Open it again from <a href="/payments">Payments</a>.`;

export const Contract = s.record({
  termsVersion: s.string,
  text: s.string,
  textHash: s.string,
  consent: s.string,
  signedAt: s.nullable(s.instant),
  summary: s.arrayOf(s.record({ label: s.string, value: s.string })),
});

export async function contractRoutes(app, { ctx }) {
  const { db, config, clock } = ctx;
  const own = ({ user, params }) => findOwnSubscription(db, user.id, params.id);
  const linkProof = (id, expires) => signText(config.appSecret, `contract ${id} ${expires}`);

  app.get(
    "/terms",
    s.route("The terms that a contract signed now would hold", {
      open: true,
      reply: s.record({ termsVersion: s.string, text: s.string, publishedAt: s.instant }),
    }),
    async () => {
      const terms = await currentTerms(db);
      return { ...terms, termsVersion: String(terms.version) };
    },
  );

  app.get(
    "/subscriptions/:id/contract",
    s.route("The contract: as signed, or as it would be signed now", {
      params: s.idParams,
      reply: Contract,
    }),
    async (request) =>
      contractOf(ctx, await own(request), await findRow(db, "users", request.user.id)),
  );

  app.get(
    "/subscriptions/:id/contract.pdf",
    s.route("The signed copy", { params: s.idParams, file: "application/pdf" }),
    async (request, reply) => sendPdf(reply, await signedPdf(ctx, await own(request))),
  );

  app.post(
    "/subscriptions/:id/contract-link",
    s.route("An address that opens the signed copy without a token, for five minutes", {
      params: s.idParams,
      reply: s.record({ url: s.string }),
    }),
    async (request) => {
      const subscription = await own(request);
      await findSignature(db, subscription);
      const { id } = subscription;
      const expires = clock.now().getTime() + LINK_LIFE_MS;
      const path = `/api/contract-links/${id}?expires=${expires}&proof=${linkProof(id, expires)}`;
      return { url: publicUrl(config, request, path) };
    },
  );

  app.get(
    "/contract-links/:id",
    s.route("The signed copy, by a short-lived link", {
      open: true,
      params: s.idParams,
      querystring: s.query({ expires: s.integer, proof: s.text(64) }),
      file: "application/pdf",
    }),
    async ({ params: { id }, query: { expires, proof }, headers }, reply) => {
      const holds = expires > clock.now() && sameSecret(proof, linkProof(id, expires));
      if (!holds && headers.accept?.includes("text/html")) {
        return reply.status(404).type("text/html; charset=utf-8").send(EXPIRED_PAGE);
      }
      const subscription = found(holds && (await findRow(db, "subscriptions", id)), "link");
      return sendPdf(reply, await signedPdf(ctx, subscription));
    },
  );
}
