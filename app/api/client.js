import { ApiError, endsSession, offlineError, timeoutError } from "./ApiError.js";
import { createCalls } from "./calls/index.js";

const TIMEOUT_MS = 15_000;
const UNEXPECTED = { code: "unexpected", message: "Something went wrong on our side. Try again." };

function queryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value != null)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length ? `?${pairs.join("&")}` : "";
}

function parseAnswer({ ok, status }, text) {
  let answer;
  try {
    answer = text ? JSON.parse(text) : null;
  } catch {
    throw new ApiError({ ...UNEXPECTED, status });
  }
  if (!ok) throw new ApiError({ ...UNEXPECTED, ...answer?.error, status });
  return answer;
}

/** On the web, the Blob behind a `blob:` or `data:` address. */
export const readBlob = async (uri) => (await fetch(uri)).blob();

/** On the web, whether the server says that it no longer has one of the website's files. */
export const isGone = (url) =>
  fetch(url, { method: "HEAD", cache: "no-store" }).then(
    ({ status }) => status === 404,
    () => false,
  );

/**
 * The server's calls as functions. It imports nothing of React Native: the token, the way to read
 * an image, and whoever wants to hear of the connection or of a dead session are all handed in.
 */
export function createClient({
  origin,
  getToken,
  onSessionEnd,
  onContact,
  readImage = readBlob,
  timeoutMs = TIMEOUT_MS,
}) {
  async function exchange(url, options) {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const response = await fetch(url, { ...options, signal: deadline.signal });
      const text = await response.text();
      onContact?.({ reached: true, serverTime: response.headers.get("x-server-time") });
      return { response, text };
    } catch {
      if (deadline.signal.aborted) throw timeoutError();
      onContact?.({ reached: false });
      throw offlineError();
    } finally {
      clearTimeout(timer);
    }
  }

  async function request(method, path, { query, body, imageUri } = {}) {
    const token = getToken();
    const options = { method, headers: token ? { authorization: `Bearer ${token}` } : {} };
    if (imageUri) {
      options.body = new FormData();
      options.body.append("file", await readImage(imageUri));
    } else if (body) {
      options.headers["content-type"] = "application/json";
      options.body = JSON.stringify(body);
    }
    const { response, text } = await exchange(`${origin}/api${path}${queryString(query)}`, options);
    try {
      return parseAnswer(response, text);
    } catch (error) {
      if (token && endsSession(error)) onSessionEnd?.(token);
      throw error;
    }
  }

  return createCalls(request);
}
