import { id } from '../../rules/schemas/fields.js';
import { findUser } from '../accounts/users.js';
import { html, PAGE_ROUTE, sendNotice, sendPage } from '../http/page.js';
import pageRoutes from '../http/pageRoutes.js';
import { found } from '../refusal.js';
import { languageOf, translatorFor } from '../translate.js';
import { presentListing } from './presentListing.js';
import { listingPage, profilePage } from './sharePage.js';
import { findListing, keepVisible } from './visibility.js';

// The application id in the Android project.
const ANDROID_PACKAGE = 'app.kitegear';

export default async function shareRoutes(app, { ctx }) {
  app.register(pageRoutes);

  const servePage = (path, pageOf) =>
    app.get(path, PAGE_ROUTE, async (request, reply) => {
      const t = translatorFor(languageOf(request));
      const page = await pageOf(id.catch(-1).parse(request.params.id), t);
      return page
        ? sendPage(reply, t, page)
        : sendNotice(reply.code(404), t, {
            title: t('settings.share.goneTitle'),
            text: t('settings.share.goneText'),
            children: html`<a class="button" href="/app/">
              ${t('settings.share.browse')}
            </a>`,
          });
    });

  servePage('/l/:id', async (listingId, t) => {
    const stored = await findListing(ctx, listingId);
    const [row] = await keepVisible(ctx, stored ? [stored] : [], null);
    return row && listingPage(ctx, t, presentListing(ctx, row));
  });

  servePage('/u/:id', async (userId, t) => {
    const user = await findUser(ctx, userId);
    return (
      user?.status === 'active' &&
      user.display_name &&
      profilePage(ctx, t, user)
    );
  });

  // Phones read these two before they open this host's links in the app.
  const { appleAppId, androidFingerprints } = ctx.config.appLinks;

  app.get('/.well-known/apple-app-site-association', PAGE_ROUTE, async () => ({
    applinks: {
      details: [
        {
          appIDs: [found(appleAppId)],
          components: [{ '/': '/l/*' }, { '/': '/u/*' }],
        },
      ],
    },
  }));

  app.get('/.well-known/assetlinks.json', PAGE_ROUTE, async () => {
    found(androidFingerprints.length > 0);
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ];
  });
}
