import helmet from 'helmet';

const STRICT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  imgSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/**
 * An `onRequest` hook that sets Helmet's headers with a content security policy.
 * Fastify's own plugin would build them anew for every request.
 */
export function securityHeaders({ local }, directives = STRICT_POLICY) {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: !local,
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, done);
}
