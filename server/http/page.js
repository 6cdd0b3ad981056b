const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(sourceOf).join('');
  }
  return String(value || '').replace(/[&<>"']/g, sign => ENTITIES[sign]);
}

/** A template tag that escapes every value but its own results. Empty values are left out. */
export const html = (parts, ...values) =>
  new Markup(String.raw({ raw: parts }, ...values.map(sourceOf)));

/** Route options for a page, which anyone may open and which is no part of the API. */
export const PAGE_ROUTE = {
  config: { access: 'open' },
  schema: { hide: true },
};

/** Answers with `head` and `body` inside the layout of all server-made pages. */
export function sendPage(reply, t, { title, head, body }) {
  const page = html`<!doctype html>
    <html lang="${t.lng}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="stylesheet" href="/page.css" />
        ${head}
      </head>
      <body>
        <header><a href="/app/">${t('common.appName')}</a></header>
        <main>${body}</main>
      </body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(page.source);
}

/** A page of one heading, one sentence and what follows them. */
export const sendNotice = (reply, t, { title, text, children }) =>
  sendPage(reply, t, {
    title,
    body: html`<section class="card">
      <h1>${title}</h1>
      <p>${text}</p>
      ${children}
    </section>`,
  });
