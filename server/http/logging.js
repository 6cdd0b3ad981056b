// Drivers and plugins quote addresses, URLs and refused values in their messages.
const PRIVATE_PARTS = [
  [/[^\s<>/]+@[^\s<>/]+/g, '[address]'],
  [/\?\S+/g, '?[query]'],
  [/(?<=: |value |, |\.\.\.)".*"/g, '[value]'],
];

const scrub = text =>
  PRIVATE_PARTS.reduce(
    (rest, [part, label]) => rest.replace(part, label),
    String(text),
  );

/** Fastify's logger, kept free of coordinates, codes, tokens, addresses and message text. */
export const loggerOptions = ({ logLevel }, stream) => ({
  level: logLevel,
  stream,
  // The socket plugin logs the whole URL of a handshake on a wrong path.
  redact: { paths: ['path'], remove: true },
  serializers: {
    msg: scrub,
    // The route's pattern, since a real URL can hold any of those.
    req: request => ({
      method: request.method,
      route: request.routeOptions?.url,
    }),
    res: reply => ({ statusCode: reply.statusCode }),
    // Drivers attach the failing row or the recipient to their errors.
    err: error => ({
      type: error.name,
      code: error.code,
      stack: error.stack && scrub(error.stack),
    }),
  },
});
