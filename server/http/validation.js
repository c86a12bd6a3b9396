import Ajv from "ajv";
import addFormats from "ajv-formats";
import { isDay } from "../../rules/days.js";
import { cleanField, tooLongMessage } from "../../rules/fields.js";
import { notFound, Refusal } from "../errors.js";
import { ID_PATTERN } from "./schema.js";

function createAjv(options) {
  const ajv = new Ajv({ useDefaults: true, verbose: true, ...options });
  addFormats(ajv, ["date-time", "binary"]);
  // Narrower than the standard formats, to what the database and Date both accept.
  ajv.addFormat("uuid", ID_PATTERN);
  ajv.addFormat("date", isDay);
  const isDateTime = ajv.formats["date-time"].validate;
  ajv.addFormat("date-time", (text) => isDateTime(text) && !Number.isNaN(Date.parse(text)));
  ajv.addKeyword({
    keyword: "x-cleaned-as",
    type: "string",
    before: "maxLength",
    modifying: true,
    validate(field, typed, schema, { parentData, parentDataProperty }) {
      parentData[parentDataProperty] = cleanField(field, typed);
      return true;
    },
  });
  return ajv;
}

// Coercing a body would turn null into 0 and true into 1.
const exact = createAjv({ coerceTypes: false });
const coercing = createAjv({ coerceTypes: true });

/** Compiles on first use, which keeps a hundred routes' schemas out of the start-up time. */
export function compileValidator({ schema, httpPart }) {
  let validate;
  return (data) => {
    validate ??= (httpPart === "body" ? exact : coercing).compile(schema);
    return validate(data ?? {}) || { error: refusalFor(validate.errors[0], httpPart) };
  };
}

const FORMAT_NAMES = {
  uuid: "an id",
  date: "a real day, as YYYY-MM-DD",
  "date-time": "an ISO time",
};

function describe({ keyword, params, message, parentSchema }, name) {
  if (keyword === "maxLength") return tooLongMessage(params.limit);
  if (keyword === "additionalProperties") return `${name} is not a field of this call.`;
  if (keyword === "required") {
    return parentSchema.properties[params.missingProperty].description ?? `${name} is required.`;
  }
  if (parentSchema.description) return parentSchema.description;
  if (keyword === "enum") return `${name} must be one of: ${params.allowedValues.join(", ")}.`;
  if (keyword === "format") return `${name} must be ${FORMAT_NAMES[params.format]}.`;
  if (keyword === "pattern" && params.pattern === "\\S") return `${name} must not be empty.`;
  return `${name} ${message}.`;
}

function refusalFor(problem, httpPart) {
  if (httpPart === "params") return notFound("record");
  const { missingProperty, additionalProperty } = problem.params;
  const path = [...problem.instancePath.split("/"), missingProperty ?? additionalProperty];
  const name = path.filter(Boolean).join(".").slice(0, 80) || httpPart;
  const message = describe(problem, name);
  return new Refusal(400, "invalid", message, { fields: { [name]: message } });
}
