import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { securityHeaders } from './securityHeaders.js';

// react-native-web writes its styles at run time, and picked photos are blobs.
const APP_POLICY = {
  defaultSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  fontSrc: ["'self'", 'data:'],
  connectSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

const PAGE = {
  config: { access: 'open', rateLimit: false },
  schema: { hide: true },
};

export default async function webAppRoutes(app, { ctx }) {
  const { webDir } = ctx.config;
  app.addHook('onRequest', securityHeaders(ctx.config, APP_POLICY));
  await app.register(serveStatic, { serve: false, preCompressed: true });

  for (const path of ['/', '/app']) {
    app.get(path, PAGE, (request, reply) => reply.redirect('/app/'));
  }

  // The names of assets change with their content.
  app.get('/app/assets/:file', PAGE, ({ params }, reply) =>
    reply
      .header('vary', 'accept-encoding')
      .sendFile(params.file, join(webDir, 'assets'), {
        maxAge: '1y',
        immutable: true,
      }),
  );

  // The Feed's address is /app, just outside the worker's own folder.
  app.get('/app/serviceWorker.js', PAGE, (request, reply) =>
    reply
      .header('service-worker-allowed', '/app')
      .sendFile('serviceWorker.js', webDir, { maxAge: 0 }),
  );

  // Every other path is a screen, which the app finds by itself.
  app.get('/app/*', PAGE, (request, reply) =>
    reply.sendFile('index.html', webDir, { maxAge: 0 }),
  );
}
