import fs from "node:fs/promises";
import { MAX_IMPORT_BYTES } from "../../../../rules/fleet.js";
import { invalid } from "../../../errors.js";
import * as s from "../../../http/schema.js";
import { StaffVehicle } from "../../catalog/schemas.js";
import { dryRunQuery, isDryRun } from "../schemas.js";
import { COLUMNS } from "./cells.js";
import { MAX_HEADER_LENGTH } from "./header.js";
import { importFleet } from "./import.js";

export const SAMPLE_FILE = new URL("../../../../docs/sample-fleet.csv", import.meta.url);

// A car's promotion is known only once the car is written.
const { promotionId, promotionName, promotionMonthlyCents, ...carFields } = StaffVehicle.properties;

const ImportedVehicle = s.record({
  ...carFields,
  id: s.nullable(s.id),
  outcome: s.oneOf(["new", "changed", "unchanged"]),
  before: StaffVehicle,
});

const column = s.oneOf(Object.keys(COLUMNS));
const Choices = s.input(
  {},
  {
    lotId: s.id,
    columns: s.arrayOf(s.input({ header: s.text(MAX_HEADER_LENGTH), name: column })),
    values: s.arrayOf(s.query({ column, text: s.string, meaning: s.text(60) })),
  },
);

// The body is the file, so the choices travel as JSON in the query.
async function parseChoices({ query }) {
  try {
    query.choices &&= JSON.parse(query.choices);
  } catch {
    throw invalid("choices", "choices must be JSON.");
  }
}

export async function importRoutes(app, { ctx }) {
  // Browsers and tools label a CSV file in many ways, so the label is not looked at.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, body, done) => done(null, body));

  app.post(
    "/staff/fleet-imports",
    s.route("Add and update cars from the bytes of a CSV or .xlsx file, all or nothing", {
      consumes: ["text/csv"],
      querystring: s.query(
        {},
        { ...dryRunQuery.properties, choices: Choices, version: s.text(64) },
      ),
      options: { bodyLimit: MAX_IMPORT_BYTES, preValidation: parseChoices },
      reply: s.record({
        created: s.integer,
        updated: s.integer,
        unchanged: s.integer,
        version: s.string,
        warnings: s.arrayOf(s.record({ row: s.integer, message: s.string })),
        ignoredColumns: s.arrayOf(s.string),
        vehicles: s.arrayOf(ImportedVehicle),
      }),
    }),
    ({ user, body, query }) =>
      importFleet(ctx, user, Buffer.isBuffer(body) ? body : Buffer.alloc(0), {
        ...query,
        dryRun: isDryRun(query),
      }),
  );

  app.get(
    "/staff/fleet-imports/sample.csv",
    s.route("A fleet file to start from", { file: "text/csv" }),
    async (request, reply) =>
      reply.type("text/csv; charset=utf-8").send(await fs.readFile(SAMPLE_FILE)),
  );
}
