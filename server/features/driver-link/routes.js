import { isLive } from "../../../rules/driver-link.js";
import { pageOf } from "../../db/paging.js";
import * as s from "../../http/schema.js";
import { webhookRoute } from "../../http/webhook.js";
import { addressOf, countAttempt } from "../accounts/attempts.js";
import { createCatalogCache } from "../catalog/cache.js";
import { vehicleFilters } from "../catalog/schemas.js";
import { checkLink, hearFromPartner } from "./checks.js";
import { CALLBACK_PATH, returnAddress, startConsent } from "./consent.js";
import { linkAccount } from "./linking.js";
import { countOffers, listOffers, previewUnlink } from "./offers.js";
import { findLink, historyOf, presentLink } from "./records.js";
import { partnerUnavailable } from "./refusals.js";
import { DriverLink, LinkEvent, Offer, UnlinkPreview } from "./schemas.js";
import { unlink } from "./status.js";

const grant = { code: s.text(4000), state: s.text(200) };

export async function driverLinkRoutes(app, { ctx }) {
  const { db } = ctx;
  const remember = createCatalogCache();
  const describeLink = async ({ user }) => presentLink(await findLink(db, user.id));

  await app.register(webhookRoute, {
    path: "/webhooks/partner",
    summary: "The partner's signed webhook",
    read: ctx.providers.partner.readWebhook,
    handle: (event) => hearFromPartner(ctx, event),
  });

  app.get("/driver-link", s.route("My driver link", { reply: DriverLink }), describeLink);

  app.post(
    "/driver-link",
    s.route("Link a partner account, by its email and password or by a consent's code and state", {
      body: s.input(
        {},
        { email: s.field("email"), password: s.field("partnerPassword"), ...grant },
      ),
      reply: DriverLink,
    }),
    async (request) =>
      presentLink(await linkAccount(ctx, request.user.id, request.body, addressOf(request))),
  );

  app.delete(
    "/driver-link",
    s.route("Unlink. A draft or contract keeps its price", { reply: DriverLink }),
    async ({ user }) => presentLink(await unlink(ctx, user.id)),
  );

  app.post(
    "/driver-link/consent",
    s.route("The address of the partner's consent page. A phone says where to return to", {
      body: s.input({}, { returnTo: s.text(200) }),
      reply: s.record({ url: s.string }),
    }),
    (request) => startConsent(ctx, request),
  );

  app.get(
    CALLBACK_PATH,
    s.route("Where the partner sends the browser back. Redirects to the website or the app", {
      open: true,
      querystring: s.query({}, { ...grant, error: s.text(100) }),
      response: { 302: { type: "null", description: "On to /driver-link/return" } },
    }),
    async ({ query }, reply) => reply.redirect(await returnAddress(ctx, query), 302),
  );

  app.post(
    "/driver-link/check",
    s.route("Ask the partner about my link now", { reply: DriverLink }),
    async (request) => {
      await countAttempt(ctx, `link check by ${request.user.id}`, { max: 10, minutes: 15 });
      const link = await findLink(db, request.user.id);
      if (isLive(link?.status) && !(await checkLink(ctx, link))) {
        throw partnerUnavailable(ctx.config);
      }
      return describeLink(request);
    },
  );

  app.get(
    "/driver-link/history",
    s.route("Every change to my link, newest first", {
      querystring: s.listQuery(),
      reply: s.listOf(LinkEvent),
    }),
    ({ user, query }) => pageOf(historyOf(db, user.id), query),
  );

  app.get(
    "/driver-link/unlink-preview",
    s.route("What unlinking would change, and what it would not", { reply: UnlinkPreview }),
    ({ user }) => previewUnlink(db, user.id),
  );

  app.get(
    "/driver-offers/revision",
    s.route("A number that changes whenever an offer may have, for an open app to watch", {
      reply: s.record({ revision: s.integer }),
    }),
    async ({ catalogVersion }) => ({ revision: catalogVersion }),
  );

  app.get(
    "/driver-offers",
    s.route("A market's offers, those within my limit first. Empty unless linked", {
      querystring: s.listQuery({ marketId: s.marketId }, { maxCents: vehicleFilters.maxCents }),
      reply: s.listOf(Offer, { total: s.integer }),
    }),
    async (request) => {
      const { user, query } = request;
      const [page, total] = await Promise.all([
        listOffers(db, user, query),
        remember(request, `${query.maxCents} ${query.marketId}`, (driverLinked) =>
          countOffers(db, query, driverLinked),
        ),
      ]);
      return { ...page, total };
    },
  );
}
