import compress from "@fastify/compress";
import { migrate } from "../server/db/migrate.js";
import { randomPassword, randomToken, signText } from "../server/secrets.js";
import { carPictureRoutes } from "./car-picture-routes.js";
import { openDemoClock } from "./clock.js";
import { seedPartnerAccounts } from "./partner/accounts.js";
import { partnerControls } from "./partner/controls.js";
import { createPartnerStandIn } from "./partner/stand-in.js";
import { paymentControls } from "./payments/controls.js";
import { createPaymentsStandIn } from "./payments/stand-in.js";
import { demoRoutes } from "./routes.js";
import { sampleLicenseRoutes } from "./sample-license-routes.js";
import { DEMO_SCHEMA } from "./schema.js";
import { seedFleet } from "./seed.js";

const terminalMail = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
};

async function loadState(db, { demoNow }) {
  await migrate(db, DEMO_SCHEMA);
  await db
    .insertInto("demoState")
    .values({
      clockOffsetMs: demoNow ? demoNow - Date.now() : 0,
      secret: randomToken(),
      staffPassword: randomPassword(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db.selectFrom("demoState").selectAll().executeTakeFirstOrThrow();
}

// What production makes the operator set. A setting that is given wins.
function withDemoDefaults(given, origin, { secret, staffPassword }) {
  const defaults = {
    appSecret: secret,
    staffEmail: "staff@example.com",
    staffPassword,
    hotline: "+1 800 555 0199",
    mailFrom: "no-reply@localhost",
    paymentsUrl: `${origin}/stand-ins/payments`,
    paymentsApiKey: signText(secret, "payments key"),
    paymentsWebhookSecret: signText(secret, "payments webhooks"),
    partnerUrl: `${origin}/stand-ins/partner`,
    partnerClientId: "car-subscription",
    partnerClientSecret: signText(secret, "partner client"),
    partnerWebhookSecret: signText(secret, "partner webhooks"),
    standInOrigin: origin,
  };
  const filled = Object.entries(defaults).map(([name, value]) => [name, given[name] ?? value]);
  return { ...given, ...Object.fromEntries(filled) };
}

/**
 * Everything that the demo adds to a server listening at `origin`: settings, a clock that can be
 * moved, the stand-ins, the sample fleet and the controls.
 */
export async function openDemo({ db, log, origin, config: given }) {
  const config = withDemoDefaults(given, origin, await loadState(db, given));
  const clock = await openDemoClock(db, config.databaseUrl);
  await seedFleet(db);
  await seedPartnerAccounts(db);
  const partner = createPartnerStandIn({ db, clock, log, config, origin });
  const payments = createPaymentsStandIn({ db, clock, log, config, origin });

  async function pages(app) {
    await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
    await app.register(payments.routes, { prefix: "/stand-ins/payments" });
    await app.register(partner.routes, { prefix: "/stand-ins/partner" });
    await app.register(carPictureRoutes);
    await app.register(sampleLicenseRoutes);
  }

  return {
    config,
    clock,
    mail: terminalMail,
    // A stand-in that runs elsewhere does its own timed work.
    jobs: given.paymentsUrl ? [] : payments.jobs,
    apiRoutes: [demoRoutes, partnerControls(partner), paymentControls(payments)],
    pages,
    close: clock.close,
  };
}
