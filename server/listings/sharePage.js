import { formatPrice } from '../../rules/money/formatPrice.js';
import { html } from '../http/page.js';

/** The page behind a shared link: a preview for chat apps, and the ways into the app. */
function sharePage({ config }, t, { path, title, summary, photo, details }) {
  const tags = {
    'og:site_name': t('common.appName'),
    'og:type': 'website',
    'og:title': title,
    'og:description': summary,
    'og:url': `${config.publicUrl}/${path}`,
    ...(photo && { 'og:image': config.publicUrl + photo }),
  };
  return {
    title,
    head: Object.entries(tags).map(
      ([name, value]) => html`<meta property="${name}" content="${value}" />`,
    ),
    body: html`${photo && html`<img class="cover" src="${photo}" alt="" />`}
      <section class="card">
        <h1>${title}</h1>
        ${details}
      </section>
      <a class="button" href="/app/${path}">
        ${t('settings.share.openBrowser')}
      </a>
      <a class="button secondary" href="kitegear://${path}">
        ${t('settings.share.openApp')}
      </a>`,
  };
}

const joined = (...parts) => parts.filter(Boolean).join(' · ');

function priceOf({ price, currency, type }, t) {
  const amount = price && formatPrice(price, currency, t.lng);
  return amount && type === 'wanted'
    ? t('common.upTo', { price: amount })
    : amount;
}

/** For a listing as a visitor gets it. */
export function listingPage(ctx, t, listing) {
  const offer =
    listing.status === 'sold'
      ? t('common.status.sold', { context: listing.type })
      : priceOf(listing, t);
  const facts = joined(
    listing.type === 'wanted' && t('gear.type.wanted'),
    listing.size,
    listing.condition && t(`gear.condition.${listing.condition}`),
    listing.location.name,
  );
  return sharePage(ctx, t, {
    path: `l/${listing.id}`,
    title: listing.title,
    summary: joined(offer, facts),
    photo: listing.photos[0]?.url,
    details: html`${offer && html`<p class="price">${offer}</p>`}
      <p class="muted">${facts}</p>`,
  });
}

/** For a `users` row. */
export function profilePage(ctx, t, user) {
  const summary = joined(t(`gear.kind.${user.kind}`), user.business_city);
  return sharePage(ctx, t, {
    path: `u/${user.id}`,
    title: user.display_name,
    summary,
    details: html`<p class="muted">${summary}</p>`,
  });
}
