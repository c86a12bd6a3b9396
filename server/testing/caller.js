import assert from "node:assert/strict";

/**
 * Calls the API as one user. `get`, `post` and the rest answer the body and fail on a refusal;
 * `send` answers `{ status, body, headers }`; `refused` answers the error and its status.
 */
export function createCaller(origin, token) {
  async function send(method, path, body, headers) {
    const isJson = body !== undefined && Object.getPrototypeOf(body ?? {}) === Object.prototype;
    const response = await fetch(`${origin}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get("content-type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  const succeeding =
    (method) =>
    async (path, ...rest) => {
      const { status, body } = await send(method, path, ...rest);
      assert.ok(status < 300, `${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    };

  const caller = {
    token,
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    patch: succeeding("PATCH"),
    delete: succeeding("DELETE"),

    /** Asserts a refusal such as "409 over_limit", and answers its error. */
    async refused(expected, ...call) {
      const { status, body } = await send(...call);
      assert.equal(`${status} ${body.error?.code}`, expected, JSON.stringify(body));
      return body.error;
    },

    /** Every item of a list, page by page. */
    async all(path) {
      const items = [];
      let cursor = "";
      do {
        const page = await caller.get(`${path}${path.includes("?") ? "&" : "?"}limit=100${cursor}`);
        items.push(...page.items);
        cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
      } while (cursor);
      return items;
    },

    upload(bytes, path = "/uploads") {
      const form = new FormData();
      form.set("file", new Blob([bytes]), "photo.jpg");
      return send("POST", path, form);
    },
  };
  return caller;
}
