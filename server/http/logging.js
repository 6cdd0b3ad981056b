/** Fastify's logger, kept free of coordinates, codes, tokens, addresses and message text. */
export const loggerOptions = ({ logLevel }, stream) => ({
  level: logLevel,
  stream,
  serializers: {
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
      stack: error.stack?.replace(/[^\s<>/]+@[^\s<>/]+/g, '[address]'),
    }),
  },
});
