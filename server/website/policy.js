import { createHash } from "node:crypto";

const originsOf = (...urls) => urls.filter(Boolean).map((url) => new URL(url).origin);

const inlineScripts = (html) =>
  [...html.matchAll(/<script>(.*?)<\/script>/gs)].map(
    ([, script]) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  );

/** The website's security headers, for helmet. The only inline script allowed is the shell's own. */
export function securityPolicy(config, shell) {
  const { paymentsSheetOrigin, paymentsUrl, sentryDsn, mapTileUrl, publicUrl } = config;
  const tiles = originsOf(mapTileUrl).map((origin) => origin.replace("{s}", "*"));
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        scriptSrcElem: ["'self'", ...inlineScripts(shell)],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A fleet file may point at photos on the operator's own image host.
        imgSrc: ["'self'", "data:", "blob:", "https:", ...tiles],
        connectSrc: ["'self'", "data:", "blob:", ...originsOf(sentryDsn)],
        frameSrc: ["'self'", ...originsOf(paymentsSheetOrigin ?? paymentsUrl)],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
      },
    },
    // Both break plain HTTP on a LAN, or the partner's consent window.
    strictTransportSecurity: Boolean(publicUrl?.startsWith("https:")),
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: "strict-origin" },
  };
}
