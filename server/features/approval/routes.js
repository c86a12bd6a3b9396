import * as s from "../../http/schema.js";
import { listScans, readLicense, submitScan } from "./scans.js";
import { licenseFields, OwnScan } from "./schemas.js";

const ignored = (maxLength, why) => ({
  ...s.nullable(s.text(maxLength)),
  description: `Ignored, ${why}.`,
});
const namePart = ignored(200, "so that a read can be sent back whole");

export async function approvalRoutes(app, { ctx }) {
  app.post(
    "/license-scans/read",
    s.route("Read a license's fields from a photo of its barcode", {
      body: s.input({ imageRef: s.id }),
      reply: s.record({ firstName: s.string, lastName: s.string, ...licenseFields }),
    }),
    ({ user, body }) => readLicense(ctx, user.id, body.imageRef),
  );

  app.post(
    "/license-scans",
    s.route("Send a license for a decision", {
      body: s.input(
        { frontImageRef: s.id, backImageRef: s.id, ...licenseFields },
        {
          keepApproval: {
            ...s.boolean,
            description: "If I am approved by now, answer that scan instead.",
          },
          barcode: ignored(8000, "since only the photo of the back decides"),
          firstName: namePart,
          lastName: namePart,
        },
      ),
      reply: OwnScan,
    }),
    ({ user, body: { barcode, firstName, lastName, ...scan } }) => submitScan(ctx, user.id, scan),
  );

  app.get(
    "/license-scans",
    s.route("My scans, newest first", { querystring: s.listQuery(), reply: s.listOf(OwnScan) }),
    ({ user, query }) => listScans(ctx, user.id, query),
  );
}
