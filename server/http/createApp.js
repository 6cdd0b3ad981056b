import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { MINUTE } from '../../rules/limits.js';
import { VERSION } from '../config.js';
import { Refusal } from '../refusal.js';
import { guardRoutes } from './access.js';
import { answerError, answerUnreadable } from './errors.js';
import { loggerOptions } from './logging.js';
import { securityHeaders } from './securityHeaders.js';

const MAX_BODY_BYTES = 64 * 1024;
const REQUESTS_PER_MINUTE = 1200;

export function createFastify(config, logStream) {
  return Fastify({
    logger: loggerOptions(config, logStream),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: answerError,
    clientErrorHandler: answerUnreadable,
    // Requests that arrive while draining are still answered.
    return503OnClosing: false,
  });
}

function readBodiesAndQueries(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  // Many clients name JSON on a PUT or DELETE that has no body.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );
  app.setValidatorCompiler(({ schema }) => input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler(() => JSON.stringify);
}

/** Everything that all routes share: headers, limits, sign-in, validation and errors. */
export async function prepareApp(app, ctx) {
  readBodiesAndQueries(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) =>
    answerError(new Refusal('not_found'), request, reply),
  );
  app.addHook('onRequest', securityHeaders(ctx.config));
  await app.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
  });
  if (ctx.config.limitsRates) {
    await app.register(rateLimit, {
      max: REQUESTS_PER_MINUTE,
      timeWindow: MINUTE,
      // A beach bar's Wi-Fi is one address for many riders.
      keyGenerator: request => request.userId ?? request.ip,
      errorResponseBuilder: (request, { ttl }) =>
        new Refusal('limit', { retryAt: ctx.clock.now() + ttl }),
    });
  }
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kite Gear', version: VERSION },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(document) {
      const { url, schema } = jsonSchemaTransform(document);
      const { access } = document.route.config ?? {};
      const security = { open: [], public: [{}, { bearer: [] }] }[access] ?? [
        { bearer: [] },
      ];
      return { url, schema: { ...schema, security } };
    },
  });
  guardRoutes(app, ctx);
}
