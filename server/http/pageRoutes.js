import { readFile } from 'node:fs/promises';
import { PAGE_ROUTE } from './page.js';

export default async function pageRoutes(app) {
  const stylesheet = await readFile(new URL('page.css', import.meta.url));
  app.get('/page.css', PAGE_ROUTE, (request, reply) =>
    reply
      .type('text/css; charset=utf-8')
      .header('cache-control', 'public, max-age=3600')
      .send(stylesheet),
  );
}
