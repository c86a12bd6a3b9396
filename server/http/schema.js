import { FIELDS } from "../../rules/fields.js";
import { MAX_PRICE_CENTS } from "../../rules/money.js";

export const MAX_PAGE_SIZE = 100;
export const ID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

export const string = { type: "string" };
export const boolean = { type: "boolean" };
export const integer = { type: "integer" };
export const number = { type: "number" };
export const id = { type: "string", format: "uuid" };
export const marketId = { type: "string", maxLength: 64, pattern: "^[^\\x00]*$" };
export const day = { type: "string", format: "date" };
export const instant = { type: "string", format: "date-time" };
export const cents = { type: "integer", minimum: 0, maximum: MAX_PRICE_CENTS };
export const positiveCents = { ...cents, minimum: 1 };
export const miles = { type: "integer", minimum: 0, maximum: 2_000_000 };
export const latitude = { type: "number", minimum: -90, maximum: 90 };
export const longitude = { type: "number", minimum: -180, maximum: 180 };

export const text = (maxLength) => ({ type: "string", maxLength });
export const filledText = (maxLength) => ({ ...text(maxLength), pattern: "\\S" });
export const oneOf = (values) => ({ type: "string", enum: values });
export const arrayOf = (items, limits) => ({ type: "array", items, ...limits });
export const nullable = (schema) => ({
  ...schema,
  nullable: true,
  ...(schema.enum && { enum: [...schema.enum, null] }),
});

/** The schema of something that people type. Its description is the message for a bad value. */
export function field(name) {
  const { message, clean, ...limits } = FIELDS[name];
  return {
    type: "string",
    ...limits,
    ...(clean && { "x-cleaned-as": name }),
    description: message,
  };
}

/** A request's object: the first fields are required, the second optional, and no others are taken. */
export const input = (required, optional = {}) => ({
  type: "object",
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

/** A reply's object. Only the fields that it names leave the server. */
export const record = (properties) => ({ type: "object", properties });

export const listOf = (item, extra) =>
  record({ items: arrayOf(item), nextCursor: nullable(string), ...extra });

export const query = (required, optional) => ({
  ...input(required, optional),
  additionalProperties: true,
});

export const listQuery = (required = {}, optional = {}) =>
  query(required, {
    ...optional,
    limit: { type: "integer", minimum: 1, maximum: MAX_PAGE_SIZE, default: 50 },
    cursor: text(100),
  });

/** Fields of a record as the agent saw them, for `requireUnchanged`. */
export const seen = (names) => input({}, Object.fromEntries(names.map((name) => [name, {}])));

/** Why staff did something that the customer is told of. */
export const reason = { ...filledText(500), description: "Give the reason." };

export const idParams = input({ id });

const answerNoContent = (request, reply, done) => {
  reply.status(204);
  done();
};

/**
 * Route options. A route needs a signed-in user unless it is `open`, and staff if it is under
 * /staff or /demo. One with no `reply` or `file` (a media type) answers 204.
 */
export function route(summary, { reply, file, open = false, options, ...schema } = {}) {
  const answer = file
    ? { content: { [file]: { schema: { ...string, format: "binary" } } } }
    : reply;
  return {
    ...options,
    ...(!answer && { preHandler: answerNoContent }),
    config: { open, ...options?.config },
    schema: {
      summary,
      ...(open && { security: [] }),
      response: answer ? { 200: answer } : { 204: { type: "null", description: "Done" } },
      ...schema,
    },
  };
}
