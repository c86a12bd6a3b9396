/** A failed call. `message` is fit to show; `status` is 0 when the server never answered. */
export class ApiError extends Error {
  constructor({ status = 0, code, message, fields = {}, ...extras }) {
    super(message);
    Object.assign(this, { name: "ApiError", status, code, fields, extras });
  }
}

export const offlineError = (
  message = "We can't reach the server. Check your connection and try again.",
) => new ApiError({ code: "offline", message });

export const timeoutError = () =>
  new ApiError({ code: "timeout", message: "The server is taking too long to answer. Try again." });

export const unknownOutcomeError = () =>
  new ApiError({
    code: "unknown_outcome",
    message: "No answer came, so this may have gone through. You'll see as soon as we know.",
  });

/** No answer came, or a proxy's in its place. */
export const mayHaveArrived = (error) => error.status === 0 || error.code === "unexpected";

/** A wrong password is a 401 too, but says nothing about the session. */
export const endsSession = (error) => error.status === 401 && error.code !== "wrong_credentials";

/** A malformed id is refused as invalid, which to a visitor is the same as not found. */
export const isNotFound = (error) => [400, 404].includes(error?.status);
