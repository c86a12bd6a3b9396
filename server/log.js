import pino from "pino";

// Only these fields are ever logged. Queries, headers, bodies and a database error's `detail` can
// all hold private data.
const serializers = {
  req: (request) => ({ method: request.method, path: request.url.split("?")[0] }),
  res: (reply) => ({ statusCode: reply.statusCode }),
  err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
};

export const createLog = ({ logLevel, production }) =>
  pino({ level: logLevel ?? (production ? "info" : "warn"), serializers });
