import { Refusal } from "../errors.js";
import * as s from "./schema.js";

const Settings = s.record({
  demo: s.boolean,
  operatorName: s.string,
  hotline: s.string,
  mileageAllowance: s.integer,
  approvalLimitCents: s.integer,
  mapTileUrl: s.nullable(s.string),
  mapTileAttribution: s.nullable(s.string),
  sentryDsn: s.nullable(s.string),
  passwordReset: s.boolean,
  partnerName: s.string,
  linkMethods: s.arrayOf(s.string),
});

/** The operator's words, or else the tile server's name, which OpenStreetMap wants said its own way. */
function tileAttribution({ mapTileUrl, mapTileAttribution }) {
  if (!mapTileUrl) return null;
  const host = new URL(mapTileUrl).hostname.replace("{s}.", "");
  const owner = /(^|\.)openstreetmap\.\w+$/.test(host) ? "OpenStreetMap contributors" : host;
  return mapTileAttribution ?? `© ${owner}`;
}

export async function serviceRoutes(app, { ctx }) {
  const { config, providers } = ctx;

  app.get(
    "/health",
    s.route("Answers while the server and its database can serve, and timed work runs", {
      open: true,
      reply: s.record({ status: s.string }),
    }),
    async () => {
      ctx.pool.requireRoom?.("serve");
      if (ctx.sweeper.isStalled()) {
        throw new Refusal(503, "timed_work_stalled", "Timed work has stalled. See the log.");
      }
      return { status: "ok" };
    },
  );

  app.get(
    "/settings",
    s.route("The operator's settings that apps need", { open: true, reply: Settings }),
    async () => ({
      demo: !config.production,
      operatorName: config.operatorName,
      hotline: config.hotline,
      mileageAllowance: config.mileageAllowance,
      approvalLimitCents: config.approvalLimitCents,
      mapTileUrl: config.mapTileUrl ?? null,
      mapTileAttribution: tileAttribution(config),
      sentryDsn: config.sentryDsn ?? null,
      passwordReset: Boolean(providers.mail),
      partnerName: config.partnerName,
      linkMethods: config.partnerLinkMethods,
    }),
  );

  app.get("/openapi.json", { config: { open: true }, schema: { hide: true } }, async () =>
    app.swagger(),
  );
}
