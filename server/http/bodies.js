/** Reads JSON bodies, and takes an empty one as none: many clients send the header on every call. */
export function acceptJson(app) {
  const parse = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parse(request, body, done),
  );
  app.addHook("preValidation", (request, reply, done) => {
    request.body ??= {};
    done();
  });
}

/** Hands a plugin's routes their bodies unparsed, as a webhook's signature needs. */
export function acceptRawText(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "string" }, (request, body, done) => done(null, body));
}
