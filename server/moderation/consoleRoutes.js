import { join } from 'node:path';
import serveStatic from '@fastify/static';
import { LOCALES } from '../../rules/locales/index.js';
import { html, PAGE_ROUTE, sendPage } from '../http/page.js';
import { languageOf, translatorFor } from '../translate.js';

/** The console's page and files. They hold no data: that needs a moderator's token. */
export default async function consoleRoutes(app) {
  await app.register(serveStatic, {
    root: join(import.meta.dirname, 'public'),
    serve: false,
  });

  app.get('/moderation', PAGE_ROUTE, (request, reply) =>
    reply.redirect('/moderation/'),
  );

  app.get('/moderation/', PAGE_ROUTE, (request, reply) => {
    const t = translatorFor(languageOf(request));
    return sendPage(reply, t, {
      title: t('report.console.title'),
      head: html`<meta name="robots" content="noindex" />
        <link rel="stylesheet" href="/moderation/files/console.css" />
        <script type="module" src="/moderation/files/main.js"></script>`,
    });
  });

  app.get('/moderation/texts', PAGE_ROUTE, async request => {
    const { auth, common, report } = LOCALES[languageOf(request)];
    return { auth, common, report };
  });

  app.get('/moderation/files/:file', PAGE_ROUTE, ({ params }, reply) =>
    reply.sendFile(params.file),
  );
}
