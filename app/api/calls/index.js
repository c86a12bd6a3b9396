import accounts from "./accounts.js";
import approval from "./approval.js";
import catalog from "./catalog.js";
import checkout from "./checkout.js";
import driverLink from "./driverLink.js";
import subscriber from "./subscriber.js";

const TOPICS = [accounts, catalog, approval, checkout, driverLink, subscriber];

/** Every call that a customer can make. Lists take `{ limit, cursor }` among their query. */
export function createCalls(request) {
  const http = {
    get: (path, query) => request("GET", path, { query }),
    post: (path, body) => request("POST", path, { body }),
    put: (path, body) => request("PUT", path, { body }),
    patch: (path, body) => request("PATCH", path, { body }),
    remove: (path) => request("DELETE", path),
    upload: (path, imageUri) => request("POST", path, { imageUri }),
  };
  return Object.assign({}, ...TOPICS.map((topic) => topic(http)));
}
