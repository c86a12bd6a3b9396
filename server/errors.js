/** A request that the server turns down, with a message fit to show. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

/** Something that the operator must put right. The command prints the message alone. */
export class SetupError extends Error {}

export const invalid = (field, message) =>
  new Refusal(400, "invalid", message, { fields: { [field]: message } });

export const signedOut = () => new Refusal(401, "unauthorized", "Please sign in to continue.");

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const wrongState = (message) => conflict("wrong_state", message);

export const unprocessable = (code, message, details) => new Refusal(422, code, message, details);

export const tooLarge = (message) => new Refusal(413, "too_large", message);

export const tooOften = (message) => new Refusal(429, "too_many_requests", message);

export const busy = (message = "We are busy just now. Please try again in a moment.") =>
  new Refusal(503, "busy", message);

export const diskFull = () =>
  new Refusal(503, "disk_full", "Our server's disk is full. Please try again later.");

export const notFound = (what) => new Refusal(404, "not_found", `We could not find that ${what}.`);

export function found(record, what) {
  if (!record) throw notFound(what);
  return record;
}

/** Someone else's record answers exactly as a missing one does. */
export const ownedBy = (userId, record, what) => found(record?.userId === userId && record, what);
