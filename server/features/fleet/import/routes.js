import fs from "node:fs/promises";
import { MAX_IMPORT_BYTES } from "../../../../rules/fleet.js";
import * as s from "../../../http/schema.js";
import { StaffVehicle } from "../../catalog/schemas.js";
import { dryRunQuery, isDryRun } from "../schemas.js";
import { importFleet } from "./import.js";

export const SAMPLE_FILE = new URL("../../../../docs/sample-fleet.csv", import.meta.url);

const ImportedVehicle = s.record({
  ...StaffVehicle.properties,
  id: s.nullable(s.id),
  outcome: s.oneOf(["new", "changed", "unchanged"]),
});

export async function importRoutes(app, { ctx }) {
  // Browsers and tools label a CSV file in many ways, so the label is not looked at.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, body, done) => done(null, body));

  app.post(
    "/staff/fleet-imports",
    s.route("Add and update cars from the bytes of a CSV file, all or nothing", {
      consumes: ["text/csv"],
      querystring: dryRunQuery,
      options: { bodyLimit: MAX_IMPORT_BYTES },
      reply: s.record({
        created: s.integer,
        updated: s.integer,
        unchanged: s.integer,
        ignoredColumns: s.arrayOf(s.string),
        vehicles: s.arrayOf(ImportedVehicle),
      }),
    }),
    ({ user, body, query }) =>
      importFleet(ctx, user, Buffer.isBuffer(body) ? body : Buffer.alloc(0), isDryRun(query)),
  );

  app.get(
    "/staff/fleet-imports/sample.csv",
    s.route("A fleet file to start from", { file: "text/csv" }),
    async (request, reply) =>
      reply.type("text/csv; charset=utf-8").send(await fs.readFile(SAMPLE_FILE)),
  );
}
