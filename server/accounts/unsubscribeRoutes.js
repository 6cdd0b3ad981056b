import { z } from 'zod';
import { NOTIFICATION_KINDS } from '../../rules/schemas/account.js';
import { html, PAGE_ROUTE, sendNotice } from '../http/page.js';
import { isSigned } from '../signing.js';
import { languageOf, translatorFor } from '../translate.js';
import { updateUser } from './users.js';

const linkSchema = z.object({
  user: z.string(),
  kinds: z.string(),
  signature: z.string(),
});

function readLink(ctx, query) {
  const { data: link } = linkSchema.safeParse(query);
  return (
    link &&
    isSigned(ctx, link.signature, 'unsubscribe', link.user, link.kinds) && {
      userId: Number(link.user),
      kinds: NOTIFICATION_KINDS.filter(kind =>
        link.kinds.split(',').includes(kind),
      ),
    }
  );
}

const listOf = (kinds, t) =>
  html`<ul>
    ${kinds.map(kind => html`<li>${t(`settings.mail.${kind}`)}</li>`)}
  </ul>`;

export default async function unsubscribeRoutes(app, { ctx }) {
  // Mail programs post a form in either encoding, and the link alone says what to do.
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => null);

  const withLink = noticeFor => async (request, reply) => {
    const t = translatorFor(languageOf(request));
    const link = readLink(ctx, request.query);
    return link
      ? sendNotice(reply, t, await noticeFor(link, t))
      : sendNotice(reply.code(400), t, {
          title: t('settings.unsubscribe.brokenTitle'),
          text: t('settings.unsubscribe.brokenText'),
        });
  };

  // Mail scanners open every link, so opening it changes nothing.
  app.get(
    '/unsubscribe',
    PAGE_ROUTE,
    withLink(({ kinds }, t) => ({
      title: t('settings.unsubscribe.title'),
      text: t('settings.unsubscribe.text'),
      children: html`${listOf(kinds, t)}
        <form method="post" class="stack">
          <button>${t('settings.unsubscribe.confirm')}</button>
        </form>`,
    })),
  );

  app.post(
    '/unsubscribe',
    PAGE_ROUTE,
    withLink(async ({ userId, kinds }, t) => {
      await updateUser(
        ctx,
        userId,
        Object.fromEntries(kinds.map(kind => [`notify_${kind}`, 0])),
      );
      return {
        title: t('settings.unsubscribe.doneTitle'),
        text: t('settings.unsubscribe.doneText'),
        children: listOf(kinds, t),
      };
    }),
  );
}
