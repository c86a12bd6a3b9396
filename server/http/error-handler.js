import { busy, diskFull, Refusal, tooLarge } from "../errors.js";

// PostgreSQL's codes for text that it cannot store, such as a NUL.
const UNSTORABLE_TEXT = ["22021", "22P05"];
// And for a lock or a statement that ran out of time.
const TIMED_OUT = ["55P03", "57014"];
const NO_SPACE = ["53100", "ENOSPC"];

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = request.routeOptions.bodyLimit / 2 ** 20;
    return tooLarge(`That is too large. The limit is ${megabytes} MB.`);
  }
  if (UNSTORABLE_TEXT.includes(error.code)) {
    return new Refusal(400, "invalid", "The text holds a character that cannot be stored.");
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(400, "invalid", `The request could not be read: ${error.message}`);
  }
  request.log.error({ err: error }, "request failed");
  if (TIMED_OUT.includes(error.code)) return busy();
  if (NO_SPACE.includes(error.code)) return diskFull();
  return new Refusal(500, "server_error", "Something went wrong on our side. Please try again.");
}

export function handleError(error, request, reply) {
  const { status, code, message, details } = asRefusal(error, request);
  reply
    .status(status)
    .type("application/json")
    .send({ error: { code, message, ...details } });
}
