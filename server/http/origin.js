/** The address at which the caller reaches this server: the operator's, or the one they used. */
const publicOrigin = (config, request) =>
  config.publicUrl ? new URL(config.publicUrl).origin : `${request.protocol}://${request.host}`;

export const publicUrl = (config, request, path) =>
  new URL(path, publicOrigin(config, request)).href;
