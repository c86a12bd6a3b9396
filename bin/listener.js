import { once } from "node:events";
import http from "node:http";
import { SetupError } from "../server/errors.js";

const KEEP_ALIVE_MS = 72_000;
const DRAIN_MS = 10_000;
const EVERY_ADDRESS = ["0.0.0.0", "::"];

/**
 * Takes the port before anything slow happens, since the demo needs its own address and a port in
 * use should fail at once. Requests wait until `answerWith` is called.
 */
export async function listen({ host, port }) {
  const server = http.createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const early = [];
  let handle = (...exchange) => early.push(exchange);
  server.on("request", (request, response) => handle(request, response));
  await once(server.listen(port, host), "listening").catch((error) => {
    throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Set PORT or HOST.`);
  });

  const ownHost = EVERY_ADDRESS.includes(host) ? "127.0.0.1" : host;
  return {
    origin: `http://${ownHost.includes(":") ? `[${ownHost}]` : ownHost}:${server.address().port}`,
    answerWith(handler) {
      handle = handler;
      for (const exchange of early.splice(0)) handler(...exchange);
    },
    /** Lets the requests in hand finish, for a while. */
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      for (const [request] of early) request.destroy();
      const closing = setInterval(() => server.closeIdleConnections(), 20);
      const cutOff = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await closed;
      clearInterval(closing);
      clearTimeout(cutOff);
    },
  };
}
