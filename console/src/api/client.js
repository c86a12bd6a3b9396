import { readToken, writeToken } from "./session.js";

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 180_000;

let serverAheadMs = 0;

/** The server's clock, which the demo can move. */
export const serverNow = () => Date.now() + serverAheadMs;

const failure = (details) => Object.assign(new Error(details.message), details);

export function withQuery(path, query = {}) {
  const given = Object.entries(query).filter(([, value]) => value != null && value !== "");
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** Answers JSON, a Blob or nothing. Throws an Error with the API's `code`, `fields` and `status`. */
export async function call(method, path, body, { token = readToken(), slow = false } = {}) {
  const isFile = body instanceof Blob || body instanceof FormData;
  const response = await fetch(`/api${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && !isFile && { "content-type": "application/json" }),
    },
    body: isFile ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(isFile || slow ? FILE_TIMEOUT_MS : TIMEOUT_MS),
  }).catch(() => {
    throw failure({ message: "The server did not answer. Check the connection and try again." });
  });

  const { ok, status, headers } = response;
  const serverTime = headers.get("x-server-time");
  if (serverTime) serverAheadMs = Date.parse(serverTime) - Date.now();
  if (status === 401 && token && token === readToken()) writeToken(null);
  if (status === 204) return null;
  const answer = await (headers.get("content-type")?.includes("json")
    ? response.json()
    : response.blob());
  if (ok) return answer;
  throw failure({ status, message: "The server is not available. Try again.", ...answer.error });
}

export const get = (path) => call("GET", path);
export const post = (path, body, options) => call("POST", path, body, options);
export const put = (path, body) => call("PUT", path, body);
export const patch = (path, body) => call("PATCH", path, body);

export const PHOTO_TYPES = "image/jpeg,image/png,image/webp";

export function uploadPhoto(path, file) {
  const form = new FormData();
  form.set("file", file);
  return post(path, form);
}

export async function download(path, name) {
  const url = URL.createObjectURL(await call("GET", path, undefined, { slow: true }));
  Object.assign(document.createElement("a"), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), TIMEOUT_MS);
}

export async function signIn(credentials) {
  const { token, user } = await post("/auth/login", credentials);
  if (user.role === "staff") return writeToken(token);
  await post("/auth/logout", undefined, { token });
  throw failure({ message: "This is a customer's account. The console is for staff only." });
}

export function signOut() {
  // The token is forgotten here even if the server cannot be told.
  post("/auth/logout").catch(() => {});
  writeToken(null);
}
